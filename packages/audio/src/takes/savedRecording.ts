/** What a recording's folder holds beside its takes and peaks. */

import { storedFormat } from "@dictation/storage";
import { z } from "zod";
import {
  countSchema,
  editListSchema,
  lengthOf,
  placementSchema,
  takeSplice,
  type Placement,
} from "../edit/editList";
import { EMPTY_HISTORY, edit, historySchema } from "../edit/history";
import type { RecordingPlace } from "./takeFiles";
import type { TakeFollower } from "./takeFollower";

/** More than anyone records in the half minute that a power cut can reach back. */
const RECENT_TAKES = 30;

const savedSchema = z.object({
  history: historySchema,
  /** A take with this number or a higher one has yet to be placed in the list. */
  nextTake: countSchema,
  /** Where take `nextTake` goes, noted before its first sample is written. */
  pending: placementSchema.nullable(),
  /** No list refers to the zeros at the end of one of these, unless damage put them there. */
  recentTakes: editListSchema.default([]),
  // These three last until the author has seen them in the recorder.
  recoveredTo: countSchema.nullable(),
  recoveredLength: countSchema.optional(),
  loss: z.enum(["edit", "take"]).optional(),
});
export type SavedRecording = z.infer<typeof savedSchema>;

export const recordingFormat = storedFormat(1, savedSchema);

export const NOTHING_TO_TELL = { recoveredTo: null, recoveredLength: undefined, loss: undefined };

export const NO_RECORDING: SavedRecording = {
  history: EMPTY_HISTORY,
  nextTake: 0,
  pending: null,
  recentTakes: [],
  ...NOTHING_TO_TELL,
};

/** How long a take may be there. What it replaces does not count against the limit. */
export function roomFor(
  { limit }: RecordingPlace,
  { history }: SavedRecording,
  { mode, at, replaces = 0 }: Placement,
): number {
  return Math.max(0, limit - (mode === "insert" ? lengthOf(history.list) - replaces : at));
}

/** Places the first `length` samples of a take. With none, the list stays as it is. */
export function withTake(
  saved: SavedRecording,
  follower: TakeFollower,
  placement: Placement,
  length: number,
): SavedRecording {
  const { take, peaksEnd, place } = follower;
  const recentTakes = [...saved.recentTakes, { take, start: 0, length: follower.length }].slice(
    -RECENT_TAKES,
  );
  const { history } =
    length > 0
      ? edit(saved.history, takeSplice(placement, take, length), placement.at, place.sampleRate)
      : saved;
  return { ...saved, history, recentTakes, nextTake: peaksEnd + 1, pending: null };
}

/** The takes that the list or its history refers to. */
export function usedTakes({ history: { list, undo, redo } }: SavedRecording): Set<number> {
  const segments = [...undo, ...redo].flatMap((step) => step.segments).concat(list);
  return new Set(segments.map((segment) => segment.take));
}
