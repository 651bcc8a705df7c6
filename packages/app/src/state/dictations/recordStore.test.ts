import { randomUUID } from "node:crypto";
import { beforeEach, expect, test, vi } from "vitest";
import { ACCOUNT, draft, memoryPhone, sent } from "../../../testing/memoryPhone";
import { dismissProblem, problem$ } from "../session/problems";

beforeEach(dismissProblem);

const bytes = (text) => new TextEncoder().encode(text);
const becoming = (state) => (it) => ({ ...sent(state), id: it.id, title: it.title });
const filesIn = (disk, folder) => [...disk.files.keys()].filter((it) => it.includes(folder));
const newestIn = (disk, folder) => filesIn(disk, folder).at(-1);

test("a failed copy is not a failed save, and the stale copy never wins", async () => {
  const { keys, launch } = memoryPhone();
  const first = await launch();
  const { id } = await first.add(draft());
  const setItem = vi.spyOn(keys, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));
  await first.update(id, becoming("queued"));
  expect((await launch()).get(id).state).toBe("queued");
  await first.update(id, becoming("sent"));
  setItem.mockRestore();
  expect((await launch()).all()).toMatchObject([{ state: "sent" }]);
  expect(keys.rows.get(`${ACCOUNT}/copy/${id}`)).toContain(first.get(id).serverId);
  expect(problem$.get()).toBeNull();
});

test("what was called not saved neither shows nor comes back", async () => {
  const { disk, launch } = memoryPhone();
  const dictations = await launch();
  const kept = await dictations.add(draft());
  disk.free = 100;
  await expect(dictations.update(kept.id, becoming("sent"))).rejects.toThrow("could not be saved");
  await expect(dictations.add(draft())).rejects.toThrow("could not be saved");
  expect(dictations.all()).toEqual([kept]);
  expect((await launch()).all()).toEqual([kept]);
  expect(problem$.get()).toBeNull();
});

test("a keystroke is two file operations and no key, and outlives a kill", async () => {
  const { disk, keys, launch } = memoryPhone();
  const dictations = await launch();
  const { id } = await dictations.add(draft());
  const type = (text) =>
    Promise.all([
      dictations.editDraft(id, () => ({ title: text })),
      dictations.saveText(id, text, "edited"),
    ]);
  await type("L");
  await type("Le");
  const spies = [
    ...["list", "size", "read", "append", "remove"].map((call) => vi.spyOn(disk, call)),
    ...["getItem", "setItem"].map((call) => vi.spyOn(keys, call)),
  ];
  await type("Lea");
  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0, 2, 2, 0, 0]);
  const next = await launch();
  expect([next.get(id).title, await next.readText(id, "edited")]).toEqual(["Lea", "Lea"]);
});

test("when the key store is wiped, each dictation returns as what it was, and a deleted one does not", async () => {
  const { disk, keys, launch } = memoryPhone();
  const first = await launch();
  const kept = [draft(), sent("queued"), sent("sent"), { ...sent("done"), kind: "memo" }];
  for (const dictation of kept) await first.add(dictation);
  const { id } = await first.add(sent("done"));
  await first.remove(id);
  expect([...disk.files.keys(), ...keys.rows.keys()].join()).not.toContain(id);
  keys.rows.clear();
  expect(new Set((await launch()).all())).toEqual(new Set(kept));
  expect(problem$.get()).toBeNull();
});

test("a torn Send is mended from its copy, and without one the author is told, once", async () => {
  for (const hasCopy of [true, false]) {
    const { disk, keys, launch } = memoryPhone();
    const first = await launch();
    const { id } = await first.add(draft({ title: "Lease" }));
    await first.update(id, becoming("queued"));
    disk.files.set(newestIn(disk, "/record/"), new Uint8Array());
    if (!hasCopy) keys.rows.clear();
    expect((await launch()).get(id).state).toBe(hasCopy ? "queued" : "draft");
    expect(problem$.get()?.message ?? "").toMatch(hasCopy ? /^$/ : /“Lease” was lost/);
    dismissProblem();
    await launch();
    expect(problem$.get()).toBeNull();
  }
});

test("one that may have been delivered or taken back does not go by itself, even on a full disk", async () => {
  const { disk, keys, launch } = memoryPhone();
  const first = await launch();
  const { id } = await first.add(sent("queued"));
  await first.update(id, becoming("sent"));
  disk.files.set(newestIn(disk, "/record/"), new Uint8Array(900));
  keys.rows.clear();
  disk.free = 0;
  await launch();
  expect((await launch()).all()).toMatchObject([
    { state: "failed", delivery: { mayBeAtOffice: true } },
  ]);
});

test("files without any record return at their own quality and with their photos, as a draft unless they were sent", async () => {
  const { disk, keys, launch } = memoryPhone();
  const first = await launch();
  const [lost, encoded] = [draft({ quality: "high" }), sent("uploading")];
  const photo = `${first.folderOf(lost.id)}/photos/${randomUUID()}.jpg`;
  await first.add(lost, () => disk.append(photo, new Uint8Array(5)));
  await disk.append(`${first.recordingFolderOf(lost)}/takes/0.wav`, new Uint8Array(99));
  await first.add(encoded);
  await disk.append(`${first.folderOf(encoded.id)}/audio.m4a`, new Uint8Array(9));
  for (const path of filesIn(disk, "/record/")) disk.files.delete(path);
  keys.rows.clear();
  await launch();
  const next = await launch();
  expect(next.get(encoded.id).state).toBe("failed");
  expect(next.get(lost.id)).toMatchObject({
    state: "draft",
    quality: "high",
    attachments: [{ path: photo, sizeBytes: 5 }],
  });
});

test.each(["folder", "copy"])("a record whose %s a newer app wrote is untouched", async (place) => {
  const { disk, keys, launch } = memoryPhone();
  const { id } = await (await launch()).add(draft());
  const newer = '{"version":2,"note":{}}';
  if (place === "copy") keys.rows.set(`${ACCOUNT}/copy/${id}`, newer);
  else await disk.append(`${ACCOUNT}/${id}/record/2.json`, bytes(newer));
  const before = [new Map(disk.files), new Map(keys.rows)];

  const next = await launch();
  await next.loader.trimCopies();
  await expect(next.remove(id)).rejects.toThrow("newer version");
  await expect(next.editDraft(id, () => ({}))).rejects.toThrow("newer version");
  expect(next.loaded.watchIds("drafts")).toEqual([id]);
  expect(next.loaded.watchUnreadable(id).needsNewerApp).toBe(true);
  expect([disk.files, keys.rows]).toEqual(before);
});

test("a folder that cannot be read is left as it is, keeps no other from loading, and can be tried again", async () => {
  const { disk, launch } = memoryPhone();
  const first = await launch();
  const kept = [await first.add(draft()), await first.add(draft())];
  vi.spyOn(disk, "read").mockRejectedValueOnce(new Error("EIO"));
  const next = await launch();
  const { entry, needsNewerApp } = next.loaded.watchUnreadable(next.loaded.watchIds("drafts")[1]);
  expect([next.all().length, needsNewerApp]).toEqual([1, false]);
  await next.loader.load([entry]);
  expect(new Set(next.all())).toEqual(new Set(kept));
  expect(next.loaded.watchIds("drafts")).toHaveLength(2);
});

test("a torn text falls back with a word said, and a newer app's text is untouched", async () => {
  const { disk, launch } = memoryPhone();
  const first = await launch();
  const { id } = await first.add(sent("done"));
  for (const text of ["Call", "Call the court"]) await first.saveText(id, text, "edited");
  disk.files.set(newestIn(disk, "/edited/"), bytes('{"version":1,"te'));
  await disk.append(`${first.folderOf(id)}/recognized/1.json`, bytes('{"version":2}'));
  const next = await launch();
  expect(await next.readText(id, "edited")).toBe("Call");
  expect(next.texts$[id].get()).toEqual({ edited: "Call" });
  expect(problem$.get().message).toMatch(/text of .* was lost/);
  await expect(next.saveText(id, "New")).rejects.toThrow("newer version");
  expect(filesIn(disk, "/recognized/")).toHaveLength(1);
});

test("changes made at once all land, and a sent dictation takes none", async () => {
  const { launch } = memoryPhone();
  const dictations = await launch();
  const { id } = await dictations.add(draft());
  await Promise.all(
    [{ title: "A" }, { priority: true }, { state: "queued" }].map((change) =>
      dictations.editDraft(id, () => change),
    ),
  );
  await expect(dictations.editDraft(id, () => ({ title: "B" }))).rejects.toThrow(
    "cannot be changed",
  );
  expect((await launch()).get(id)).toMatchObject({ title: "A", priority: true });
});

test("another account sees nothing, not even by an address that leads out of its folder", async () => {
  const { launch } = memoryPhone();
  const { id } = await (await launch("accounts/a")).add(draft());
  const other = await launch("accounts/b");
  for (const address of [id, `../a/${id}`, "index"]) await other.loader.loadById(address);
  expect(other.all()).toEqual([]);
});
