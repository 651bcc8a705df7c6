/** The browser's disk. Only a worker may append to a file in place, so that a kill loses nothing. */

import { expose, transfer } from "comlink";

interface SyncHandle {
  getSize(): number;
  read(target: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  close(): void;
}
type FileHandle = FileSystemFileHandle & { createSyncAccessHandle(): Promise<SyncHandle> };

/** Each step down a path is a call to another process, so folders that were found are kept. */
const folders = new Map<string, FileSystemDirectoryHandle>();

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  const name = names.at(-1);
  if (name === undefined) return navigator.storage.getDirectory();
  const key = `${names.join("/")}/`;
  const folder =
    folders.get(key) ??
    (await (await folderAt(names.slice(0, -1), create)).getDirectoryHandle(name, { create }));
  folders.set(key, folder);
  return folder;
}

/** A file can be open only once at a time, so calls for one path take turns. */
function inParent<T>(
  path: string,
  create: boolean,
  job: (parent: FileSystemDirectoryHandle, name: string) => Promise<T>,
): Promise<T> {
  const names = path.split("/");
  const name = names.pop()!;
  return navigator.locks.request(`file:${path}`, async () =>
    job(await folderAt(names, create), name),
  );
}

/** The files that are being written in many steps. Reads share their handles. */
const keptOpen = new Map<string, SyncHandle>();

async function open(
  parent: FileSystemDirectoryHandle,
  name: string,
  create: boolean,
): Promise<SyncHandle> {
  return ((await parent.getFileHandle(name, { create })) as FileHandle).createSyncAccessHandle();
}

async function withOpenFile<T>(
  path: string,
  create: boolean,
  job: (file: SyncHandle) => T,
): Promise<T> {
  const kept = keptOpen.get(path);
  if (kept) return job(kept);
  return inParent(path, create, async (parent, name) => {
    const file = await open(parent, name, create);
    try {
      return job(file);
    } finally {
      file.close();
    }
  });
}

function ifMissing<T>(result: T): (error: Error) => T {
  return (error) => {
    if (error.name === "NotFoundError") return result;
    throw error;
  };
}

const opfs = {
  file: (path: string): Promise<File> =>
    inParent(path, false, async (parent, name) => (await parent.getFileHandle(name)).getFile()),

  size: async (path: string): Promise<number> =>
    keptOpen.get(path)?.getSize() ?? opfs.file(path).then((file) => file.size, ifMissing(0)),

  keepOpen: (path: string): Promise<void> =>
    inParent(path, true, async (parent, name) => {
      keptOpen.set(path, await open(parent, name, true));
    }),

  async close(path: string): Promise<void> {
    keptOpen.get(path)?.close();
    keptOpen.delete(path);
  },

  read: (path: string, at: number, length: number): Promise<Uint8Array> =>
    withOpenFile(path, false, (file) => {
      const bytes = new Uint8Array(length);
      return transfer(bytes.subarray(0, file.read(bytes, { at })), [bytes.buffer]);
    }),

  append: (path: string, bytes: Uint8Array): Promise<void> =>
    withOpenFile(path, true, (file) => {
      if (file.write(bytes, { at: file.getSize() }) !== bytes.length)
        throw new Error("Storage is full.");
    }),

  list: (path: string): Promise<string[]> =>
    folderAt(path.split("/")).then((folder) => Array.fromAsync(folder.keys()), ifMissing([])),

  remove: (path: string): Promise<void> =>
    inParent(path, false, (parent, name) => parent.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined))
      .finally(() => {
        for (const key of folders.keys()) if (key.startsWith(`${path}/`)) folders.delete(key);
      }),
};

export type Opfs = typeof opfs;
expose(opfs);
