import { randomUUID } from "node:crypto";
import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { expect, test, vi } from "vitest";
import { Dictations } from "./dictations";
import { emptyDraft } from "./emptyDraft";
import { RecordStore } from "./recordStore";

function phone() {
  const rows = new Map();
  const disk = new MemoryDisk();
  const keys = {
    getAllKeys: async () => [...rows.keys()],
    getItem: vi.fn(async (key) => {
      if (rows.get(key)?.length > 2e6) throw new Error("Row too big to fit into CursorWindow");
      return rows.get(key) ?? null;
    }),
    setItem: vi.fn(async (key, value) => void rows.set(key, value)),
    removeItem: vi.fn(async (key) => void rows.delete(key)),
  };
  const open = (root = "accounts/a") => new Dictations(new RecordStore(keys, disk, root));
  async function launch(root) {
    const opened = open(root);
    await opened.loadOpen();
    return Object.assign(opened, { report: await opened.loadRest() });
  }
  return { rows, disk, keys, open, launch };
}

const draft = (quality = "standard") => emptyDraft(randomUUID(), "blank", quality, new Date());
const delivered = () => ({ ...draft(), state: "sent", serverId: randomUUID() });

test("of 2,000 dictations with long texts, launch reads only the open one, and a damaged one is reported and restored", async () => {
  const { rows, disk, keys, open } = phone();
  const sent = Array.from({ length: 1999 }, delivered);
  const first = open();
  // Listing a folder of the memory disk looks at every file, and these folders are known to be new.
  const list = vi.spyOn(disk, "list").mockResolvedValue([]);
  for (const dictation of [...sent, draft()]) {
    await first.add(dictation);
    await first.saveText(dictation.id, "ä".repeat(1500));
  }
  list.mockRestore();
  const { id } = sent[700];
  await disk.append(`accounts/a/${id}/audio.m4a`, new Uint8Array(9));
  rows.set(`accounts/a/delivered/${id}`, '{"version":1,"dicta');

  const second = open();
  await second.loadOpen();
  expect(keys.getItem).toHaveBeenCalledTimes(1);
  expect(await second.loadRest()).toEqual({ damaged: 1, restored: 1 });
  expect(second.all()).toHaveLength(2000);
  expect(second.get(id)).toEqual(sent[700]);
  expect(await second.readText(id, "recognized")).toBe("ä".repeat(1500));
  expect(await disk.size(`accounts/a/${id}/audio.m4a`)).toBe(9);
});

test("when the key store is wiped, each dictation returns as what it was, and a deleted one does not", async () => {
  const { rows, launch } = phone();
  const first = await launch();
  const kept = [draft(), { ...draft(), state: "queued", barcode: "004711" }, delivered()];
  for (const dictation of kept) await first.add(dictation);
  await first.remove((await first.add(draft())).id);
  rows.clear();
  expect((await launch()).all()).toEqual(kept);
});

test("files without any record return as a draft, at their own quality and with their photos", async () => {
  const { rows, disk, launch } = phone();
  const first = await launch();
  const lost = await first.add(draft("high"));
  const photo = `accounts/a/${lost.id}/photos/${randomUUID()}.jpg`;
  await disk.append(`${first.recordingFolderOf(lost)}/takes/0.wav`, new Uint8Array(99));
  await disk.append(photo, new Uint8Array(5));
  await disk.remove(`accounts/a/${lost.id}/record`);
  rows.clear();
  await launch();
  expect((await launch()).all()).toMatchObject([
    { id: lost.id, state: "draft", quality: "high", attachments: [{ path: photo, sizeBytes: 5 }] },
  ]);
});

test("a folder that cannot be read is left as it is, and keeps no other from returning", async () => {
  const { rows, disk, launch } = phone();
  const first = await launch();
  await first.add(draft());
  await first.add(draft());
  rows.clear();
  vi.spyOn(disk, "read").mockRejectedValueOnce(new Error("EIO"));
  expect((await launch()).report).toEqual({ damaged: 2, restored: 1 });
  expect((await launch()).all()).toHaveLength(2);
});

test("a kill while a record moves to the delivered shelf does not queue it again", async () => {
  const { keys, launch } = phone();
  const first = await launch();
  const { id } = await first.add({ ...draft(), state: "uploading" });
  keys.removeItem.mockResolvedValueOnce();
  await first.update(id, (it) => ({ ...it, state: "sent", serverId: "1" }));
  expect((await launch()).all()).toMatchObject([{ state: "sent" }]);
});

test("a change that cannot be saved is reported and not shown", async () => {
  const { keys, launch } = phone();
  const dictations = await launch();
  const { id } = await dictations.add(draft());
  keys.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await expect(dictations.editDraft(id, () => ({ title: "New" }))).rejects.toThrow(
    "could not be saved",
  );
  expect(dictations.get(id).title).toBe("Dictation");
});

test("changes made at once all land, and a sent dictation takes none", async () => {
  const { launch } = phone();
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

test("another account sees nothing", async () => {
  const { launch } = phone();
  await (await launch("accounts/a")).add(draft());
  expect((await launch("accounts/b")).all()).toEqual([]);
});
