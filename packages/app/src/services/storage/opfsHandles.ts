/**
 * Finds and opens the browser's files, for the disk worker. A browser may drop a call whose handle
 * is garbage-collected meanwhile, and its promise then never settles. So each handle is kept
 * reachable while it is in use: a local variable is not enough.
 */

import AsyncLock from "async-lock";

export interface OpenFile {
  getSize(): number;
  read(target: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  close(): void;
}
type FileHandle = FileSystemFileHandle & { createSyncAccessHandle(): Promise<OpenFile> };

const PATIENCE_MS = 10_000;

/** Each step down a path is a call to another process, so folders that were found are kept. */
const folders = new Map<string, FileSystemDirectoryHandle>();
const inUse = new Set<{ handle: unknown }>();
/** The files that are being written in many steps. Reads share them. */
const keptOpen = new Map<string, OpenFile>();
/** A file can be open only once at a time, so calls for one path take turns. */
const turns = new AsyncLock({ maxPending: Infinity });

/** Every call on a handle goes through here. It gives up in the end, to free the path's turn. */
export function ask<Handle, Answer>(
  handle: Handle,
  question: (handle: Handle) => Promise<Answer>,
  onLateAnswer?: (answer: Answer) => void,
): Promise<Answer> {
  const use = { handle };
  inUse.add(use);
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Answer>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error("The storage does not answer.")), PATIENCE_MS);
    question(handle).then((answer) => (inUse.has(use) ? resolve : onLateAnswer)?.(answer), reject);
  }).finally(() => {
    clearTimeout(timer);
    inUse.delete(use);
  });
}

export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  const folder =
    folders.get(path) ??
    (await (path
      ? askParent(path, create, (parent, name) => parent.getDirectoryHandle(name, { create }))
      : ask(navigator.storage, (storage) => storage.getDirectory())));
  folders.set(path, folder);
  return folder;
}

export function fileAt(path: string, create = false): Promise<FileSystemFileHandle> {
  return askParent(path, create, (parent, name) => parent.getFileHandle(name, { create }));
}

export async function snapshotOf(path: string): Promise<File> {
  return ask(await fileAt(path), (file) => file.getFile());
}

export async function sizeOf(path: string): Promise<number> {
  return keptOpen.get(path)?.getSize() ?? (await snapshotOf(path)).size;
}

export function withOpenFile<Result>(
  path: string,
  create: boolean,
  job: (file: OpenFile) => Result,
): Promise<Result> {
  return turns.acquire(path, async () => {
    const file = keptOpen.get(path) ?? (await open(path, create));
    try {
      return job(file);
    } finally {
      if (!keptOpen.has(path)) file.close();
    }
  });
}

/** Slow, since it copies the file. But it needs only that much room, and an open file takes 1 MiB. */
export function writeByCopy(path: string, position: number, data: BufferSource): Promise<void> {
  return turns.acquire(path, async () =>
    ask(await fileAt(path), async (file) => {
      const copy = await file.createWritable({ keepExistingData: true });
      await copy.write({ type: "write", position, data });
      await copy.close();
    }),
  );
}

export function keepOpen(path: string): Promise<void> {
  return withOpenFile(path, true, (file) => void keptOpen.set(path, file));
}

export function close(path: string): Promise<void> {
  return withOpenFile(path, false, () => void keptOpen.delete(path));
}

export async function remove(path: string): Promise<void> {
  try {
    await turns.acquire(path, () =>
      askParent(path, false, (parent, name) => parent.removeEntry(name, { recursive: true })),
    );
  } finally {
    for (const key of folders.keys()) if (`${key}/`.startsWith(`${path}/`)) folders.delete(key);
  }
}

async function open(path: string, create: boolean): Promise<OpenFile> {
  return ask(
    (await fileAt(path, create)) as FileHandle,
    (handle) => handle.createSyncAccessHandle(),
    (late) => late.close(),
  );
}

async function askParent<Answer>(
  path: string,
  create: boolean,
  question: (parent: FileSystemDirectoryHandle, name: string) => Promise<Answer>,
): Promise<Answer> {
  const names = path.split("/");
  const name = names.pop()!;
  return ask(await folderAt(names.join("/"), create), (parent) => question(parent, name));
}
