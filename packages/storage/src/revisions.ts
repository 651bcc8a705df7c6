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
  /** The newest whole value. */
  readonly found: T | null;
  /** Its number, or 0. */
  readonly lastGood: number;
  /** The number of the last save that was begun. */
  readonly newest: number;
  /** Whether the last save was lost when the folder was opened. The user must hear of it. */
  readonly fellBack: boolean;
  /** One call at a time. A save that rejects is taken back, so it never turns up later. */
  save(value: T): Promise<void>;
}

/**
 * Rejects if the disk does, since a file that cannot be read now is not a damaged one, and with a
 * `NewerFormatError` if a later app wrote the value. `known` is a number that was saved for certain.
 */
export async function openRevisions<T>(
  disk: Disk,
  folder: string,
  format: StoredFormat<T>,
  known = 0,
): Promise<Revisions<T>> {
  const pathOf = (revision: number): string => `${folder}/${revision}.json`;
  const onDisk = new Set((await numberedFiles(disk, folder)).reverse());
  const state = { found: null as T | null, lastGood: 0, newest: Math.max(known, ...onDisk) };
  for (const revision of onDisk) {
    const { kind, value } = format.read(
      new TextDecoder().decode(await readWhole(disk, pathOf(revision))),
    );
    if (kind === "newer") throw new NewerFormatError();
    if (kind !== "whole") continue;
    state.found = value;
    state.lastGood = revision;
    break;
  }

  const newestFound = state.newest;

  async function save(value: T): Promise<void> {
    // A torn file is the only sign of a loss, so it stays until a save has succeeded.
    const kept = [state.lastGood, Math.max(state.lastGood, newestFound)];
    for (const revision of onDisk) {
      if (kept.includes(revision)) continue;
      await disk.remove(pathOf(revision));
      onDisk.delete(revision);
    }
    onDisk.add(++state.newest);
    await writeOrTakeBack(
      disk,
      pathOf(state.newest),
      new TextEncoder().encode(format.write(value)),
    );
    state.found = value;
    state.lastGood = state.newest;
  }

  return Object.assign(state, { fellBack: state.lastGood < state.newest, save });
}

async function writeOrTakeBack(disk: Disk, path: string, bytes: Uint8Array): Promise<void> {
  try {
    await disk.append(path, bytes);
  } catch (error) {
    // A whole file that will not go is read at the next launch, so it counts as saved.
    const [left] = await Promise.allSettled([disk.remove(path).catch(() => disk.size(path))]);
    if (left.status === "rejected" || left.value !== bytes.length) throw error;
  }
}

/** The numbers that name a folder's files, from low to high. */
export async function numberedFiles(disk: Disk, folder: string): Promise<number[]> {
  const numbers = (await disk.list(folder)).map((name) => Number.parseInt(name, 10));
  return numbers.filter(Number.isInteger).sort((a, b) => a - b);
}
