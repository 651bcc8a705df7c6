import type { Notice } from "@dictation/audio";
import type { Dictation } from "@dictation/delivery";
import { LIMITS } from "@dictation/protocol";

export const MODES = {
  insert: { value: "insert", label: "Insert", doing: "Inserting", tone: "accent" },
  overwrite: { value: "overwrite", label: "Overwrite", doing: "Overwriting", tone: "error" },
} as const;

export function noticeText(notice: Notice, kind: Dictation["kind"]): string {
  const limit = `${LIMITS.longestAudioMs[kind] / 60_000}-minute limit`;
  const texts: Record<Notice, string> = {
    recovered: "The app closed while recording. What you said was recovered; Undo takes it out.",
    background: "Paused because you left the app. What you said is saved.",
    microphoneLost: "Paused because the microphone was interrupted. What you said is saved.",
    microphoneSilent: "Paused because the microphone went silent. What you said before is saved.",
    nothingRecorded: "Nothing was recorded: no sound came from the microphone. Is a call using it?",
    storage: "Storage is nearly full. What was recorded is kept. Free some space to go on.",
    limitNear: `Less than a minute is left before the ${limit}.`,
    limit: `The ${limit} is reached. You can still overwrite and cut.`,
    saveFailed: "That could not be saved. Your earlier audio is safe. Try again.",
    playbackFailed: "This part could not be played. If that stays so, cut it and say it again.",
  };
  return texts[notice];
}
