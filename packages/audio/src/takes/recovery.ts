/** Mends what a kill or a power cut left in a recording's folder. */

import { numberedFiles } from "@dictation/storage";
import { lengthOf } from "../edit/editList";
import type { Peaks } from "./peaks";
import { roomFor, usedTakes, withTake, type SavedRecording } from "./savedRecording";
import { soundEndOf, takesFolder, type RecordingPlace } from "./takeFiles";
import { TakeFollower } from "./takeFollower";

/** Scans the takes whose peaks the cache has lost. */
export async function restorePeaks(
  place: RecordingPlace,
  peaks: Peaks,
  saved: SavedRecording,
): Promise<void> {
  if (peaks.count >= saved.nextTake) return;
  const takes = [...usedTakes(saved)].sort((a, b) => a - b);
  const unscanned = takes.filter((_, i) => (takes[i + 1] ?? Infinity) > peaks.count);
  for (const [index, take] of unscanned.entries()) {
    await new TakeFollower(place, peaks, take).catchUp(true);
    peaks.endAt(unscanned[index + 1] ?? saved.nextTake);
  }
  await peaks.save();
}

/** Places every take that the list does not know yet. One whose note is lost goes at the end. */
export async function withUnplacedTakes(
  place: RecordingPlace,
  peaks: Peaks,
  before: SavedRecording,
): Promise<SavedRecording> {
  let saved = before;
  for (const take of await numberedFiles(place.disk, takesFolder(place))) {
    if (take < saved.nextTake) continue;
    const follower = new TakeFollower(place, peaks, take);
    await follower.catchUp(true);
    const noted = take === before.nextTake ? before.pending : null;
    const placement = noted ?? { mode: "insert", at: lengthOf(saved.history.list) };
    const length = Math.min(
      await soundEndOf(place, follower.take, follower.length),
      noted ? roomFor(place, saved, noted) : Infinity,
    );
    saved = withTake(saved, follower, placement, length);
    if (length === 0) continue;
    const recoveredLength = (saved.recoveredLength ?? 0) + length;
    saved = { ...saved, recoveredTo: placement.at + length, recoveredLength };
  }
  if (saved.pending) saved = { ...saved, nextTake: saved.nextTake + 1, pending: null };
  const isTakeLost = before.pending && saved.history === before.history;
  return isTakeLost ? { ...saved, loss: saved.loss ?? "take" } : saved;
}
