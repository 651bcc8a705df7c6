/** The words and the colour for where a dictation stands. */

import {
  type SendProgress,
  isInQueue,
  wasDropped,
  type Dictation,
  type DictationState,
} from "@dictation/delivery";
import { lightFormat } from "date-fns/lightFormat";
import { counted } from "../../ui/format";
import type { Tone } from "../../ui/palette";

export interface Status {
  label: string;
  tone: Tone;
  detail?: string;
  progress?: number;
}

export const STATES: Record<DictationState, Status> = {
  draft: { label: "Draft", tone: "accent" },
  queued: { label: "Queued", tone: "caution" },
  uploading: { label: "Uploading", tone: "notice" },
  sent: { label: "Sent", tone: "notice" },
  in_progress: { label: "In progress", tone: "notice" },
  done: { label: "Done", tone: "good" },
  failed: { label: "Failed", tone: "error" },
};

const WAITING_REASONS = {
  offline: "You are offline. It goes by itself when you are back.",
  wifiOnly: "Wi-Fi only is on. It goes by itself on Wi-Fi.",
  unreachable: "The office does not answer. It goes by itself when it does.",
};

export function statusOf(dictation: Dictation, progress?: SendProgress): Status {
  const { state, kind, hasText, errorMessage, delivery } = dictation;
  if (state === "failed") {
    return {
      ...STATES.failed,
      ...(wasDropped(dictation) && { label: "Not at the office" }),
      detail: sentences(errorMessage, delivery?.wasCopied && "You have made a copy of it."),
    };
  }
  if (state === "done" && kind === "memo" && !hasText)
    return { ...STATES.done, detail: "The office recognized no text in this memo." };
  return progress && isInQueue(dictation) ? statusInQueue(progress, errorMessage) : STATES[state];
}

/** What has yet to reach the office, and why. Empty if nothing. */
export function backlogOf(
  undelivered: Dictation[],
  progress: Record<string, SendProgress>,
): string {
  const queue = undelivered.filter(isInQueue);
  const failed = undelivered.length - queue.length;
  const why = queue.map((it) => statusOf(it, progress[it.id]).detail).find(Boolean);
  return sentences(
    queue.length > 0 && `${counted(queue.length, "dictation")} still to send.`,
    why,
    failed > 0 && `${counted(failed, "dictation")} failed. Sent or Memos shows why.`,
  );
}

function statusInQueue(progress: SendProgress, lastFailure: string | null): Status {
  switch (progress.kind) {
    case "connecting":
      return { label: "Connecting", tone: "notice" };
    case "preparing":
      return {
        label: "Preparing",
        tone: "notice",
        detail: "Keep the app open while the audio is compressed.",
        progress: progress.fraction,
      };
    case "uploading":
      return {
        ...STATES.uploading,
        detail: progress.fraction === 1 ? "Waiting for the office to confirm." : undefined,
        progress: progress.fraction,
      };
    case "retrying":
      return { ...STATES.queued, detail: sentences(lastFailure, nextTry(progress.at)) };
    case "waiting":
      return progress.reason === "heldUp"
        ? {
            label: "Waiting",
            tone: "caution",
            detail: sentences(progress.message, nextTry(progress.at)),
          }
        : {
            label: "Waiting for network",
            tone: "caution",
            detail: WAITING_REASONS[progress.reason],
          };
  }
}

function nextTry(at: number | null): string {
  return at ? `Next try at ${lightFormat(at, "HH:mm:ss")}.` : "Trying again now.";
}

function sentences(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" ");
}
