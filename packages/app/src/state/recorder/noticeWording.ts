/** The words for what went wrong. Each must fit in three short lines on the smallest phone. */

import type { Mishaps, Notice } from "@dictation/audio";
import type { Dictation } from "@dictation/delivery";
import { LIMITS } from "@dictation/protocol";
import { counted, counterTime, spanText } from "../../ui/format";
import type { RecordingReview } from "./recordings";

export function noticeText(notice: Exclude<Notice, "mishaps">, kind: Dictation["kind"]): string {
  const limit = `${LIMITS.longestAudioMs[kind] / 60_000}-minute limit`;
  const texts: Record<typeof notice, string> = {
    needsMarks: "No pause within 30 s shows where this phrase ends. Mark its start and its end.",
    emptyRange: "The marks hold no audio. Move one, or clear them.",
    saveFailed: "That could not be saved. Your earlier audio is safe. Try again.",
    playbackFailed: "The sound could not be played just now. The recording is unchanged.",
    noSignal: "The microphone gives no sound. Is it muted? Recording goes on.",
    noSpeech: "No speech is coming in. Is the microphone covered? Recording goes on.",
    clipping: "Your voice is too loud and distorts. Hold the phone further away.",
    limitNear: `Less than a minute is left before the ${limit}.`,
    background: "Paused because you left the app. What you said is saved.",
    microphoneInterrupted:
      "Paused because a call or another app took over. What you said is saved.",
    microphoneUnplugged: "Paused because the microphone was disconnected. What you said is saved.",
    microphoneStalled: "Paused because the microphone was interrupted. What you said is saved.",
    microphoneSilent: "Paused because the microphone was silent for 30 s. What you said is saved.",
    nothingRecorded: "Nothing was recorded: no sound came from the microphone. Is it in use?",
    nothingSaid: "No speech was heard, so the old words are kept.",
    storage: "Storage is nearly full. What was recorded is kept. Free some space to go on.",
    diskStalled: "The storage stopped answering. What the waveform shows is saved. Try again.",
    writeFailed: "Paused because the storage failed. What the waveform shows is saved.",
    limit: `The ${limit} is reached. You can still replace and cut.`,
  };
  return texts[notice];
}

export function mishapText(mishaps: Mishaps, sampleRate: number): string {
  const recovered = `The app closed while recording. ${spanText(mishaps.recovered, sampleRate)} was recovered; Undo takes it out.`;
  return [...lossTexts(mishaps, sampleRate), ...(mishaps.recovered > 0 ? [recovered] : [])].join(
    " ",
  );
}

export function reviewTexts({ hasSpeech, mishaps, sampleRate }: RecordingReview): string[] {
  const silent = "No speech can be heard in this recording. Listen before you send it.";
  return [...lossTexts(mishaps, sampleRate), ...(hasSpeech ? [] : [silent])];
}

const LOSSES = {
  edit: "Your last edit was lost, so words that you cut may be back. Listen before you send.",
  take: "The app closed while recording, and nothing of that take came back.",
};

function lossTexts({ loss, missing: [first, ...others] }: Mishaps, sampleRate: number): string[] {
  const texts = loss ? [LOSSES[loss]] : [];
  if (first) {
    const where = `${spanText(first.to - first.from, sampleRate)} of audio is missing at ${counterTime(first.from, sampleRate)}`;
    const more = others.length > 0 ? `, and more in ${counted(others.length, "later place")}` : "";
    texts.push(`${where}${more}. It plays as silence.`);
  }
  return texts;
}
