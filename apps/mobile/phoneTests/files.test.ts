import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterEach, expect, test } from "@jest/globals";
import {
  adoptFile,
  claimStorage,
  discardFile,
  disk,
  lendFile,
} from "../../../packages/app/src/services/storage/files";
import { isIos, openHandles, ownModule, pathOf, storage, uriOf } from "./fakes";

function cachedPhoto(folder: string): string {
  mkdirSync(join(storage.cache, folder));
  const path = join(storage.cache, folder, "photo.jpg");
  writeFileSync(path, "pixels");
  return path;
}

afterEach(() => {
  expect(openHandles.size).toBe(0);
});

test("appends to a new file in new folders, and reads from an offset up to its end", async () => {
  await disk.append("a/b/take", Uint8Array.of(1, 2, 3));
  await disk.append("a/b/take", Uint8Array.of(9, 4, 5, 9).subarray(1, 3));
  const target = new Uint8Array(4);

  expect(await disk.size("a/b/take")).toBe(5);
  expect(await disk.read("a/b/take", 2, target)).toBe(3);
  expect([...target]).toEqual([3, 4, 5, 0]);
  expect(await disk.read("a/b/take", 9, target)).toBe(0);
});

test("a growing file is read while it is open, and flushed when it closes", async () => {
  const take = await disk.openToAppend("a/take");
  await take.append(Uint8Array.of(1, 2));
  await take.append(Uint8Array.of(3));
  const target = new Uint8Array(await disk.size("a/take"));
  await disk.read("a/take", 0, target);
  expect([[...target], ownModule.flushed]).toEqual([[1, 2, 3], []]);

  await take.close();
  expect(ownModule.flushed).toEqual([expect.stringMatching(/a\/take$/)]);
});

test("a missing path is empty and removable, but cannot be read", async () => {
  expect(await disk.size("gone")).toBe(0);
  expect(await disk.list("gone")).toEqual([]);
  await disk.remove("gone");
  await expect(disk.read("gone", 0, new Uint8Array(1))).rejects.toThrow("ENOENT");
});

test("lists names as they were written, and removes files and whole folders", async () => {
  await disk.append("user/https%3A%2F%2Foffice #1/list", Uint8Array.of(1));
  await disk.append("user/Müller", Uint8Array.of(1));
  expect((await disk.list("user")).sort()).toEqual(["Müller", "https%3A%2F%2Foffice #1"]);

  await disk.remove("user/https%3A%2F%2Foffice #1");
  expect(await disk.list("user")).toEqual(["Müller"]);
  await disk.remove("user/Müller");
  expect(await disk.list("user")).toEqual([]);
});

test("hashes a file with SHA-256", async () => {
  await disk.append("text", new TextEncoder().encode("abc"));
  expect(await disk.sha256("text")).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("a full disk rejects an append without a crash, and keeps the earlier bytes", async () => {
  await disk.append("list", Uint8Array.of(1, 2));
  storage.freeBytes = 0;

  expect(await disk.freeBytes()).toBe(0);
  await expect(disk.append("list", Uint8Array.of(3))).rejects.toThrow("No space");
  expect(await disk.size("list")).toBe(2);
});

test("an adopted photo leaves the cache, and is found after the container has moved", async () => {
  const resized = cachedPhoto("ImageManipulator");
  await adoptFile(uriOf(resized), "draft/photos/1.jpg");
  expect(existsSync(resized)).toBe(false);

  storage.moveContainer();
  const { uri } = await lendFile("draft/photos/1.jpg");
  expect(readFileSync(pathOf(uri), "utf8")).toBe("pixels");
});

test("discards the picker's copy, also twice", () => {
  const original = cachedPhoto("ImagePicker");
  discardFile(uriOf(original));
  discardFile(uriOf(original));
  expect(existsSync(original)).toBe(false);
});

test("claiming storage sweeps the photo caches, and nothing else", async () => {
  for (const folder of ["ImagePicker", "ImageManipulator", "Camera", "Other"]) cachedPhoto(folder);
  await disk.append("take", Uint8Array.of(1));
  await claimStorage(() => {});

  expect(readdirSync(storage.cache)).toEqual(["Other"]);
  expect(await disk.size("take")).toBe(1);
});

test("claiming storage keeps the folder with all our files out of iCloud", async () => {
  await claimStorage(() => {});
  await disk.append("take", Uint8Array.of(1));

  const ours = readdirSync(storage.documents).map((name) => join(storage.documents, name));
  expect(ours).toHaveLength(1);
  expect(ownModule.excludedFromBackup).toEqual(isIos ? ours : []);
});
