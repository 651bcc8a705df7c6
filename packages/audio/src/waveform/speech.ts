/** What the peaks say about the voice in a stretch of a recording. */

import type { Range } from "../edit/editList";
import type { Envelope } from "./envelope";
import { LOUDEST_PEAK, STEPS_PER_DECIBEL } from "./measure";

const MOST_PROBES = 3000;
const SYLLABLE_PEAKS = 12;

function sortedPeaks(envelope: Envelope, { from, to }: Range): Uint8Array {
  const stride = Math.max(envelope.samplesPerPeak, (to - from) / MOST_PROBES);
  return new Uint8Array(Math.ceil((to - from) / stride))
    .map((_, i) => envelope.peakAt(from + i * stride))
    .sort();
}

/** How loud the range is for at least a syllable, in decibels below full scale. */
export function soundLevel(envelope: Envelope, range: Range): number {
  const peaks = sortedPeaks(envelope, range);
  return ((peaks.at(-SYLLABLE_PEAKS) ?? peaks[0] ?? 0) - LOUDEST_PEAK) / STEPS_PER_DECIBEL;
}

export function hasSpeech(envelope: Envelope, range: Range): boolean {
  return soundLevel(envelope, range) > -50;
}

export function isClipping(envelope: Envelope, range: Range): boolean {
  return soundLevel(envelope, range) === 0;
}

/** For the level meter: how loud the voice was just before `position`, from 0 to 1. */
export function voiceLevel(envelope: Envelope, position: number): number {
  const range = { from: position - 2 * SYLLABLE_PEAKS * envelope.samplesPerPeak, to: position };
  return Math.max(0, 1 + soundLevel(envelope, range) / 60);
}
