/** At Send the edit list goes into the record, so that no damage to the folder can change what is sent. */

import { storedFormat } from "@dictation/storage";
import { z } from "zod";
import { countSchema, editListSchema, type EditList } from "../edit/editList";
import type { EditedAudio } from "../playback/render";
import type { Recording } from "./recording";

/** `missing` counts the samples that were gone at Send, which the author was told. */
const frozenFormat = storedFormat(1, z.object({ list: editListSchema, missing: countSchema }));

const CHECK_IT = "Take it back to Drafts and listen before you send it again.";

export function durationMsOf({ length, place }: Recording): number {
  return Math.ceil((length * 1000) / place.sampleRate);
}

export async function freezeEdits(recording: Recording): Promise<string> {
  const { list } = recording.history;
  return frozenFormat.write({ list, missing: await countMissing(recording, list) });
}

/** Exactly the audio that the author sent. Rejects, with the reason, if that cannot be had. */
export async function frozenAudio(
  recording: Recording,
  { frozenEdits, durationMs }: { frozenEdits?: string; durationMs: number },
): Promise<EditedAudio> {
  const frozen =
    frozenEdits === undefined
      ? frozenByLength(recording, durationMs)
      : frozenFormat.read(frozenEdits).value;
  if (!frozen) throw new Error(`Its last edit was lost after you sent it. ${CHECK_IT}`);
  if ((await countMissing(recording, frozen.list)) > frozen.missing)
    throw new Error(`Part of its audio was lost after you sent it. ${CHECK_IT}`);
  return recording.audio(frozen.list);
}

/** For a record that holds only the length that was sent. */
function frozenByLength(
  recording: Recording,
  durationMs: number,
): { list: EditList; missing: number } | null {
  const isUnchanged = durationMsOf(recording) === durationMs && recording.mishaps.loss !== "edit";
  return isUnchanged ? { list: recording.history.list, missing: 0 } : null;
}

async function countMissing(recording: Recording, list: EditList): Promise<number> {
  const missing = await recording.findMissing(list);
  return missing.reduce((sum, { from, to }) => sum + to - from, 0);
}
