/** Reading and growing the files of a recording's folder. */

import type { Disk } from "@dictation/storage";
import { BYTES_PER_SAMPLE, byteOffsetOf, bytesOf } from "../formats/wav";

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

/** Rejects rather than leave a silent hole where the file is too short. */
export async function readTake(
  place: RecordingPlace,
  take: number,
  start: number,
  target: Int16Array,
): Promise<void> {
  const count = await place.disk.read(takePath(place, take), byteOffsetOf(start), bytesOf(target));
  if (count < target.length * BYTES_PER_SAMPLE) throw new Error("Part of the audio is missing.");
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
