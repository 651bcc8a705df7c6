/** Reading and growing the files of a recording's folder. */

import type { Disk } from "@dictation/storage";
import { byteOffsetOf, bytesOf, samplesIn } from "../formats/wav";

/** A shorter run of zeros is sound that happens to cross zero. */
const SHORTEST_SILENCE_SECONDS = 0.01;

/** Where a recording lives, and what it was made with. */
export interface RecordingPlace {
  disk: Disk;
  folder: string;
  sampleRate: number;
  /** The longest that the edited recording may be, in samples. */
  limit: number;
}

export function takesFolder({ folder }: RecordingPlace): string {
  return `${folder}/takes`;
}

export function takePath(place: RecordingPlace, take: number): string {
  return `${takesFolder(place)}/${take}.wav`;
}

export async function takeLength(place: RecordingPlace, take: number): Promise<number> {
  return samplesIn(await place.disk.size(takePath(place, take)));
}

/** What the file has lost reads as silence. `MissingAudio` finds those places. */
export async function readTake(
  place: RecordingPlace,
  take: number,
  start: number,
  target: Int16Array,
): Promise<void> {
  const bytes = bytesOf(target);
  const count = await place.disk
    .read(takePath(place, take), byteOffsetOf(start), bytes)
    .catch(async (error: unknown) => {
      if ((await takeLength(place, take)) > 0) throw error;
      return 0;
    });
  bytes.fill(0, count);
}

/** Where the exact zeros at the end of a take's first `length` samples begin. It trusts no peaks. */
export async function soundEndOf(
  place: RecordingPlace,
  take: number,
  length: number,
): Promise<number> {
  const shortest = SHORTEST_SILENCE_SECONDS * place.sampleRate;
  for (let to = length, size = shortest; to > 0; to -= size, size = place.sampleRate) {
    const tail = new Int16Array(Math.min(to, size));
    await readTake(place, take, to - tail.length, tail);
    let zeros = 0;
    while (tail[tail.length - 1 - zeros] === 0) zeros++;
    if (zeros < tail.length) return to === length ? length : to - zeros;
  }
  return 0;
}

/** Writes `bytes` at `offset`, less the part that an interrupted write has put there already. */
export async function appendFrom(
  disk: Disk,
  path: string,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  const missing = bytes.subarray((await disk.size(path)) - offset);
  if (missing.length > 0) await disk.append(path, missing);
}
