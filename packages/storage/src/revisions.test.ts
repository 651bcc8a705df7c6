import { expect, test, vi } from "vitest";
import { z } from "zod";
import { MemoryDisk } from "../testing/memoryDisk";
import { openRevisions } from "./revisions";
import { NewerFormatError, storedFormat } from "./storedFormat";

const format = storedFormat(1, z.object({ count: z.int() }));
const bytes = (text) => new TextEncoder().encode(text);

async function savedUpTo(last) {
  const disk = new MemoryDisk();
  const open = (known) => openRevisions(disk, "value", format, known);
  const revisions = await open();
  for (let count = 1; count <= last; count++) await revisions.save({ count });
  return { disk, open, revisions };
}

test("the newest of the last two saves is found, by number and not by name", async () => {
  const { disk, open } = await savedUpTo(10);
  expect(await disk.list("value")).toEqual(["9.json", "10.json"]);
  expect(await open()).toMatchObject({ found: { count: 10 }, fellBack: false });
});

test("a torn file falls back one step, and says so until a save succeeds", async () => {
  const { disk, open } = await savedUpTo(3);
  disk.files.set("value/3.json", new Uint8Array(20));
  disk.free = 0;
  await expect((await open()).save({ count: 4 })).rejects.toThrow("ENOSPC");
  expect(await open()).toMatchObject({ found: { count: 2 }, fellBack: true });
  disk.free = 99;
  await (await open()).save({ count: 5 });
  expect(await open()).toMatchObject({ found: { count: 5 }, fellBack: false });
});

test("a known save that left no file counts as lost, and its number is not used again", async () => {
  const revisions = await (await savedUpTo(2)).open(5);
  expect(revisions).toMatchObject({ found: { count: 2 }, fellBack: true });
  await revisions.save({ count: 3 });
  expect(revisions.lastGood).toBe(6);
});

test("a write that fails after its last byte is taken back, or else counts as saved", async () => {
  const { disk, open, revisions } = await savedUpTo(1);
  const append = disk.append.bind(disk);
  disk.append = (...call) => append(...call).then(() => Promise.reject(new Error("EIO")));
  await expect(revisions.save({ count: 2 })).rejects.toThrow("EIO");
  const next = await open();
  expect(next).toMatchObject({ found: { count: 1 }, fellBack: false });
  vi.spyOn(disk, "remove").mockRejectedValue(new Error("EIO"));
  await next.save({ count: 3 });
  expect((await open()).found).toEqual({ count: 3 });
});

test("neither a newer app's file nor one that cannot be read is passed over", async () => {
  const { disk, open } = await savedUpTo(2);
  vi.spyOn(disk, "read").mockRejectedValueOnce(new Error("EIO"));
  await expect(open()).rejects.toThrow("EIO");
  await disk.append("value/3.json", bytes('{"version":2}'));
  await expect(open()).rejects.toThrow(NewerFormatError);
});
