import { beforeEach, expect, test, vi } from "vitest";
import { ACCOUNT, draft, memoryPhone, sent } from "../../../testing/memoryPhone";
import { dismissProblem, problem$ } from "../session/problems";
import { LIST_END } from "./loadedDictations";

beforeEach(dismissProblem);

const HOUR = 3_600_000;
const NOW = Date.parse("2027-01-09T12:00:00Z");
const bytes = (text) => new TextEncoder().encode(text);
const idsOf = (dictations) => dictations.map(({ id }) => id);
/** One an hour, newest first. */
const history = (length, state = "done") =>
  Array.from({ length }, (_, age) => sent(state, NOW - age * HOUR));

async function phoneWith(dictations) {
  const phone = memoryPhone();
  const first = await phone.launch();
  for (const dictation of dictations) await first.add(dictation);
  return phone;
}

async function phoneOfFirstRelease(dictations) {
  const phone = memoryPhone();
  for (const dictation of dictations) {
    const { id, serverId } = dictation;
    const text = JSON.stringify({ version: 1, dictation });
    phone.keys.rows.set(`${ACCOUNT}/${serverId ? "delivered" : "open"}/${id}`, text);
    await phone.disk.append(`${ACCOUNT}/${id}/record/7.json`, bytes(text));
  }
  return phone;
}

async function scrollToEnd({ loaded, loader }) {
  while (loaded.reached$.sent.get() !== LIST_END) await loader.loadOlder("sent");
  return loaded.watchIds("sent");
}

test.each(["done", "sent"])("launch costs no more with 200 %s than with 30", async (state) => {
  const costs = [];
  for (const count of [30, 200]) {
    const { disk, keys, launch } = await phoneWith([draft(), ...history(count, state)]);
    const spies = [vi.spyOn(keys, "getAllKeys"), vi.spyOn(keys, "getItem"), vi.spyOn(disk, "read")];
    const list = vi.spyOn(disk, "list");
    await (await launch()).loadWaiting(20);
    expect(list).not.toHaveBeenCalledWith(ACCOUNT);
    costs.push([...spies, list].map((spy) => spy.mock.calls.length));
  }
  expect(costs[1]).toEqual([0, ...costs[0].slice(1)]);
});

test("of 2,000 with long texts, all load in order, and a damaged one is reported and keeps its audio", async () => {
  const all = history(2000);
  const { disk, keys, launch } = memoryPhone();
  const first = await launch();
  // Listing a folder of the memory disk looks at every file, and these folders are known to be new.
  const list = vi.spyOn(disk, "list").mockResolvedValue([]);
  for (const it of all) await first.saveText((await first.add(it)).id, "ä".repeat(1500));
  list.mockRestore();
  const { id } = all[700];
  await disk.append(`${ACCOUNT}/${id}/audio.m4a`, new Uint8Array(9));
  disk.files.set(`${ACCOUNT}/${id}/record/1.json`, new Uint8Array(20));
  keys.rows.set(`${ACCOUNT}/copy/${id}`, '{"version":1,"dicta');
  keys.rows.set(`${ACCOUNT}/copy/${all[9].id}`, " ".repeat(3e6));

  const next = await launch();
  expect(await scrollToEnd(next)).toEqual([id, ...idsOf(all.toSpliced(700, 1))]);
  expect(problem$.get().message).toMatch("to “Recovered dictation” was lost");
  expect(await next.readText(id, "recognized")).toBe("ä".repeat(1500));
  expect(await disk.size(`${ACCOUNT}/${id}/audio.m4a`)).toBe(9);
});

test("undelivered ones stand first, and a change of status moves no row", async () => {
  const [newest, older, failed, memo] = history(4, "sent");
  const phone = await phoneWith([
    older,
    newest,
    { ...failed, state: "failed" },
    { ...memo, kind: "memo" },
  ]);
  const first = await phone.launch();
  await first.update(older.id, (it) => ({ ...it, updatedAt: "2028-01-01T00:00:00.000Z" }));
  expect(first.loaded.watchIds("sent")).toEqual(idsOf([failed, newest, older]));
  expect(first.loaded.watchIds("memos")).toEqual([memo.id]);
});

test("an old one opens by its id, leaves no gap in the list, and can change, fail and go", async () => {
  const all = history(60, "sent");
  const { launch } = await phoneWith(all);
  const first = await launch();
  const [changed, dropped, removed] = idsOf(all.slice(50));
  await first.loader.loadById(changed);
  expect(first.get(changed)).toEqual(all[50]);
  await first.update(changed, (it) => ({ ...it, state: "done" }));
  expect(first.loaded.watchIds("sent")).toEqual(idsOf(all.slice(0, 20)));
  await first.update(dropped, (it) => ({ ...it, state: "failed" }));
  await first.remove(removed);

  const next = await launch();
  expect(next.loaded.watchIds("sent")[0]).toBe(dropped);
  expect(await scrollToEnd(next)).toHaveLength(59);
  expect(next.get(changed).state).toBe("done");
});

test("with an office that marks nothing done, only so many are polled", async () => {
  const next = await (await phoneWith(history(410, "sent"))).launch();
  await next.loadWaiting(30);
  expect(next.all()).toHaveLength(30);
  await next.loadWaiting(Infinity);
  expect(next.all()).toHaveLength(400);
});

test("the takes of delivered dictations go oldest first, at both qualities, and no others", async () => {
  const all = history(50, "sent");
  const unsent = sent("queued", NOW - 999 * HOUR);
  const { disk, launch } = await phoneWith([...all, unsent]);
  const next = await launch();
  const takes = () => [...disk.files.keys()].filter((path) => path.endsWith(".wav"));
  for (const { id } of [unsent, all[0], all[48], all[49]])
    for (const quality of ["standard", "high"])
      await disk.append(`${next.recordingFolderOf({ id, quality })}/0.wav`, new Uint8Array(1));
  const spared = takes().slice(0, 4);
  expect(await next.removeTakesUntil(async () => takes().length <= 4)).toBe(true);
  expect(takes()).toEqual(spared);
  expect(await next.removeTakesUntil(async () => false)).toBe(false);
  expect(takes()).toEqual(spared.slice(0, 2));
  expect(await disk.list(`${ACCOUNT}/index/withTakes`)).toEqual([]);
});

test("the clean-up finds the audio that is due, and only that", async () => {
  const audio = { codec: "aac", sizeBytes: 1, sha256: "0".repeat(64), path: "audio.m4a" };
  const all = history(100).map((it, age) => (age < 90 ? { ...it, audio } : it));
  const next = await (await phoneWith(all)).launch();
  await next.loadWithAudio(all[87].delivery.doneSeenAt);
  expect(new Set(next.all().slice(20))).toEqual(new Set(all.slice(88, 90)));
});

test("the key store keeps only the copies in use, and a torn folder is mended before its copy goes", async () => {
  const all = history(80);
  const { disk, keys, launch } = await phoneWith(all);
  disk.files.set(`${ACCOUNT}/${all[70].id}/record/1.json`, new Uint8Array());
  await (await launch()).loader.trimCopies();
  expect(keys.rows.size).toBe(20);
  const next = await launch();
  await scrollToEnd(next);
  expect(new Set(next.all())).toEqual(new Set(all));
});

test("the first release's records are all taken over, wherever a kill or a full disk breaks in", async () => {
  const [open, keyless, ...all] = [draft(), sent("queued"), ...history(130)];
  const { disk, keys, ...phone } = await phoneOfFirstRelease([open, keyless, ...all]);
  keys.rows.delete(`${ACCOUNT}/open/${keyless.id}`);
  const stale = { version: 1, dictation: { ...all[0], state: "uploading" } };
  keys.rows.set(`${ACCOUNT}/open/${all[0].id}`, JSON.stringify(stale));
  keys.rows.delete(`${ACCOUNT}/delivered/${all[0].id}`);
  await disk.append(`${ACCOUNT}/${open.id}/record/8.json`, new Uint8Array(3));

  const append = disk.append.bind(disk);
  let launches = 0;
  for (let isDone = false; !isDone && launches < 9; launches++) {
    let writesLeft = launches * 30;
    disk.append = (...call) => (writesLeft-- > 0 ? append(...call) : Promise.reject(new Error()));
    const next = phone.open();
    await next.loader.loadOpen();
    expect(next.get(open.id)).toEqual(open);
    isDone = (await Promise.allSettled([next.loader.loadRest()]))[0].status === "fulfilled";
    await new Promise(setImmediate);
  }
  expect(launches).toBe(4);
  const next = await phone.launch();
  await next.loader.trimCopies();
  await scrollToEnd(next);
  expect(new Set(next.all())).toEqual(new Set([open, keyless, ...all]));
  expect(problem$.get()).toBeNull();
});
