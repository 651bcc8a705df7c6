/** The words and the colour for where a dictation stands. */

import {
  type SendProgress,
  isInQueue,
  type Dictation,
  type DictationState,
} from "@dictation/delivery";
import { lightFormat } from "date-fns/lightFormat";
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
  secretsLocked: "Your sign-in cannot be read just now. It goes once the phone is unlocked.",
};

export function statusOf({ state, errorMessage }: Dictation, progress?: SendProgress): Status {
  if (state === "failed") return { ...STATES.failed, detail: errorMessage ?? undefined };
  if (!progress || !isInQueue({ state })) return STATES[state];
  switch (progress.kind) {
    case "preparing":
      return {
        label: "Preparing",
        tone: "notice",
        detail: "Keep the app open while the audio is compressed.",
        progress: progress.fraction,
      };
    case "uploading":
      return { ...STATES.uploading, progress: progress.fraction };
    case "retrying":
      return {
        ...STATES.queued,
        detail: `The upload did not get through. Next try at ${lightFormat(progress.at, "HH:mm:ss")}.`,
      };
    case "waiting":
      return {
        label: progress.reason === "secretsLocked" ? STATES.queued.label : "Waiting for network",
        tone: "caution",
        detail: WAITING_REASONS[progress.reason],
      };
  }
}
