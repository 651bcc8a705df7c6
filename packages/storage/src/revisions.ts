import type { z } from "zod";
import type { Disk } from "./disk";
import { parseJson } from "./json";

export async function readWhole(disk: Disk, path: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(await disk.size(path));
  if (bytes.length > 0) await disk.read(path, 0, bytes);
  return bytes;
}

/**
 * One JSON value, saved as numbered files in a folder of its own. A save adds a file and keeps the
 * last good one, so a kill or a power cut in mid-write falls back one step and no further.
 */
export interface Revisions<T> {
  /** The newest value that was whole when the folder was opened. */
  found: T | null;
  /** One call at a time. */
  save(value: T): Promise<void>;
}

/** Rejects if the disk does: a file that cannot be read now is not a damaged one. */
export async function openRevisions<T>(
  disk: Disk,
  folder: string,
  schema: z.ZodType<T>,
): Promise<Revisions<T>> {
  const pathOf = (revision: number): string => `${folder}/${revision}.json`;
  const onDisk = new Set((await numberedFiles(disk, folder)).reverse());
  let newest = Math.max(0, ...onDisk);
  let lastGood = 0;
  let found: T | null = null;
  for (const revision of onDisk) {
    found = parseJson(new TextDecoder().decode(await readWhole(disk, pathOf(revision))), schema);
    if (found === null) continue;
    lastGood = revision;
    break;
  }

  async function save(value: T): Promise<void> {
    for (const revision of onDisk) {
      if (revision === lastGood) continue;
      await disk.remove(pathOf(revision));
      onDisk.delete(revision);
    }
    onDisk.add(++newest);
    await disk.append(pathOf(newest), new TextEncoder().encode(JSON.stringify(value)));
    lastGood = newest;
  }

  return { found, save };
}

/** The numbers that name a folder's files, from low to high. */
export async function numberedFiles(disk: Disk, folder: string): Promise<number[]> {
  const numbers = (await disk.list(folder)).map((name) => Number.parseInt(name, 10));
  return numbers.filter(Number.isInteger).sort((a, b) => a - b);
}
