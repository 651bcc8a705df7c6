import fc from "fast-check";
import { expect, test } from "vitest";
import { draft, memoryPhone, sent } from "../../../testing/memoryPhone";
import { dismissProblem, problem$ } from "../session/problems";

const NEXT_STATES = {
  draft: ["draft", "queued", "queued"],
  queued: ["draft", "uploading", "uploading"],
  uploading: ["sent", "sent", "failed"],
  failed: ["queued", "draft", "sent"],
  sent: ["in_progress", "done", "failed"],
  in_progress: ["done", "done", "failed"],
  done: ["done", "done", "done"],
};
const FILE_DAMAGE = [
  (file) => file,
  () => new Uint8Array(),
  (file) => file.subarray(0, file.length / 2),
  (file) => new Uint8Array(file.length),
];
const KEY_DAMAGE = [
  (text) => text,
  (text) => text,
  () => undefined,
  () => "",
  (text) => text.slice(0, 50),
  (text) => "\0".repeat(text.length),
];

const step = fc.record({
  choice: fc.nat(2),
  fault: fc.constantFrom("none", "none", "none", "keys", "disk"),
});

/** Runs the steps, and returns what was stored after each single write, with what the app had said by then. */
async function momentsOf(steps) {
  const { disk, keys, launch } = memoryPhone();
  const dictations = await launch();
  const saved = [await dictations.add(draft({ title: "first" }))];
  const { id } = saved[0];
  const take = `${dictations.recordingFolderOf(saved[0])}/takes/0.wav`;
  await disk.append(take, new Uint8Array(9));

  const moments = [];
  let underWay, fault;
  const note = () =>
    moments.push({ disk: disk.snapshot(), rows: new Map(keys.rows), saved: [...saved], underWay });
  for (const [store, call] of [
    [disk, "append"],
    [disk, "remove"],
    [keys, "setItem"],
  ]) {
    const real = store[call].bind(store);
    store[call] = async (...values) => {
      if (store === keys && fault === "keys") throw new Error("SQLITE_FULL");
      await real(...values).finally(note);
    };
  }
  for (const [count, it] of steps.entries()) {
    const state = NEXT_STATES[saved.at(-1).state][it.choice];
    const next = { ...(state === "draft" ? draft() : sent(state)), id, title: `step ${count}` };
    fault = it.fault;
    underWay = fault === "disk" ? undefined : next;
    disk.free = fault === "disk" ? 40 : 2 ** 40;
    await dictations
      .update(id, () => next)
      .then(
        () => saved.push(next),
        () => expect(fault).toBe("disk"),
      );
    note();
  }
  return { id, take, moments };
}

test("after a power cut, a record is the last one saved, or else the author is told and nothing is sent", async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 1, maxLength: 9 }),
    fc.infiniteStream(fc.noBias(fc.nat())),
    async (steps, numbers) => {
      const pick = (options) => options[numbers.next().value % options.length];
      const { id, take, moments } = await momentsOf(steps);
      const cut = pick(moments);
      const { disk, keys, launch } = memoryPhone(cut.disk);
      const earlier = pick(moments.slice(0, moments.indexOf(cut) + 1));
      for (const [path, file] of disk.files)
        if (path !== take) disk.files.set(path, pick(FILE_DAMAGE)(file));
      for (const [key, text] of pick([cut, earlier]).rows)
        keys.rows.set(key, pick(KEY_DAMAGE)(text));

      dismissProblem();
      const next = await launch();
      const listed = next.get(id);
      // The row of a done dictation may come from its copy, until it is opened.
      if (listed.state === "done") await next.loader.loadById(id);
      const found = next.get(id);
      if (problem$.get()) {
        expect(["queued", "uploading"]).not.toContain(found.state);
        expect(["Recovered dictation", ...cut.saved.map((it) => it.title)]).toContain(found.title);
      } else expect([cut.saved.at(-1), cut.underWay]).toContainEqual(found);
      expect(await disk.size(take)).toBe(9);

      dismissProblem();
      expect((await launch()).all()).toEqual([found]);
      expect(problem$.get()).toBeNull();
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 400 });
});

test("a folder that a power cut set back is brought up to its copy", async () => {
  const steps = fc.array(fc.record({ choice: fc.nat(2) }), { minLength: 1, maxLength: 9 });
  const property = fc.asyncProperty(steps, fc.nat(), async (chosen, back) => {
    const { id, moments } = await momentsOf(chosen);
    const { rows, saved } = moments.at(-1);
    const { keys, launch } = memoryPhone(moments[back % moments.length].disk);
    keys.rows = rows;
    const next = await launch();
    expect(next.get(id).state).toBe(saved.at(-1).state);
    await next.loader.loadById(id);
    keys.rows.clear();
    expect((await launch()).get(id).state).toBe(saved.at(-1).state);
  });
  await fc.assert(property, { seed: 2027, numRuns: 100 });
});
