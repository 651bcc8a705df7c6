import type { Disk } from "./disk";
import { NewerFormatError, type StoredFormat } from "./storedFormat";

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
  /** Whether a later save than that was torn. The user must hear of it. */
  fellBack: boolean;
  /** One call at a time. A save that rejects is taken back, so it never turns up later. */
  save(value: T): Promise<void>;
}

/**
 * Rejects if the disk does, since a file that cannot be read now is not a damaged one, and with a
 * `NewerFormatError` if a later app wrote the value.
 */
export async function openRevisions<T>(
  disk: Disk,
  folder: string,
  format: StoredFormat<T>,
): Promise<Revisions<T>> {
  const pathOf = (revision: number): string => `${folder}/${revision}.json`;
  const onDisk = new Set((await numberedFiles(disk, folder)).reverse());
  let newest = Math.max(0, ...onDisk);
  let lastGood = 0;
  let found: T | null = null;
  for (const revision of onDisk) {
    const { kind, value } = format.read(
      new TextDecoder().decode(await readWhole(disk, pathOf(revision))),
    );
    if (kind === "newer") throw new NewerFormatError();
    if (kind !== "whole") continue;
    found = value;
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
    try {
      await disk.append(pathOf(newest), new TextEncoder().encode(format.write(value)));
    } catch (error) {
      // If this fails too, the next save tries again.
      await Promise.allSettled([disk.remove(pathOf(newest))]);
      throw error;
    }
    lastGood = newest;
  }

  return { found, fellBack: lastGood < newest, save };
}

/** The numbers that name a folder's files, from low to high. */
export async function numberedFiles(disk: Disk, folder: string): Promise<number[]> {
  const numbers = (await disk.list(folder)).map((name) => Number.parseInt(name, 10));
  return numbers.filter(Number.isInteger).sort((a, b) => a - b);
}
