/** The changes that need no microphone. */

import { removal, type Range } from "../edit/editList";
import { edit, redo, undo, type Change } from "../edit/history";
import { pauseAt, phraseAt } from "./phrases";
import type { RecorderContext } from "./recorderContext";
import type { Report } from "./recorderTypes";

export async function removeRange(
  context: RecorderContext,
  range: Range,
  action: "cut" | "delete",
): Promise<void> {
  const { recording, view } = context;
  if (range.from === range.to) return;
  const change = edit(recording.history, removal(range), view.cursor, recording.place.sampleRate);
  // The two halves of a pause have become one, and the next phrase begins at its bound.
  const { envelope } = recording.audio(change.history.list);
  const bound = range === view.phrase ? pauseAt(envelope, change.cursor)?.bound : undefined;
  await commit(context, { ...change, cursor: bound ?? change.cursor }, action);
}

export async function stepHistory(
  context: RecorderContext,
  action: "undo" | "redo",
): Promise<void> {
  const change = (action === "undo" ? undo : redo)(context.recording.history);
  if (!change) return;
  await commit(context, change, action);
  context.lookForMissingAudio();
}

async function commit(
  context: RecorderContext,
  { history, cursor, added, removed }: Change,
  action: Report["action"],
): Promise<void> {
  await context.recording.change(history);
  const phrase = phraseAt(context.recording.audio().envelope, cursor);
  context.showEdit({ cursor, phrase, report: { action, added, removed } });
}
