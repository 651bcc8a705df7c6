/** Writes that survive a power cut, readable by the server's own user only. */

import { randomUUID } from "node:crypto";
import { mkdir, open, readFile, rename, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

export async function makeFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
}

/** A new name is durable only once the folder that holds it is flushed. */
export async function moveDurably(from: string, to: string): Promise<void> {
  await rename(from, to);
  // Windows cannot flush a folder.
  if (process.platform === "win32") return;
  const folder = await open(dirname(to));
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
}

export async function writeDurably(path: string, text: string): Promise<void> {
  const partial = `${path}.${randomUUID()}.partial`;
  await writeFile(partial, text, { mode: 0o600, flush: true });
  await moveDurably(partial, path);
}

export function writeJson(path: string, value: unknown): Promise<void> {
  return writeDurably(path, `${JSON.stringify(value, null, 2)}\n`);
}

/** Undefined only for a missing file, so that a damaged one is never taken for none and replaced. */
export async function readJson<Value>(path: string): Promise<Value | undefined> {
  try {
    return JSON.parse(await readFile(path, "utf8")) as Value;
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    if (code === "ENOENT") return undefined;
    throw new Error(`Cannot read ${path}: ${message}`, { cause });
  }
}
