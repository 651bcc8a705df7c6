/** The words for what the recorder is doing, and for what an edit did. */

import { nextTakeReplaces, type RecorderView, type Report } from "@dictation/audio";
import { spanText } from "../../ui/format";

export const MODES = {
  insert: { value: "insert", label: "Insert", doing: "Inserting", tone: "accent" },
  overwrite: { value: "overwrite", label: "Overwrite", doing: "Overwriting", tone: "caution" },
} as const;

export function phaseText(view: RecorderView): string {
  const { phase, mode, take, cursor, listening } = view;
  if (phase === "starting") return "Starting…";
  if (phase === "saving") return "Saving…";
  if (phase === "leadIn") return "Listen, then say it again";
  if (phase === "awaitingKey") return "Hold the key and say it again";
  if (listening) return "Playing";
  if (nextTakeReplaces(view)) return "A take replaces the marked range";
  if (!take) return `${MODES[mode].label} mode`;
  if (take.placement.replaces) return "Replacing";
  const hasAudioAhead = (mode === "insert" ? take.placement.at : cursor) < take.before.length;
  return hasAudioAhead ? MODES[mode].doing : "Recording";
}

export function reportText({ action, added, removed }: Report, sampleRate: number): string {
  const [came, went] = [added, removed].map((samples) => spanText(samples, sampleRate));
  switch (action) {
    case "record":
      return added > 0 ? `Recorded ${came}` : "Nothing was recorded";
    case "insert":
      return `Inserted ${came}`;
    case "overwrite":
      return added > removed ? `Overwrote ${went} with ${came}` : `Overwrote ${went}`;
    case "replace":
      return `Replaced ${went} with ${came}`;
    case "cut":
      return `Cut ${went}`;
    case "delete":
      return `Deleted ${went}`;
    case "undo":
      return removed > 0 ? `Took back ${went}` : `Brought back ${came}`;
    case "redo":
      return added > 0 ? `Put back ${came}` : `Cut ${went} again`;
  }
}
