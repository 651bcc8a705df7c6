/** The loudness of an edited recording, for drawing it and for finding its pauses. */

import type { EditList } from "../edit/editList";
import { LOUDEST_PEAK, PEAKS_PER_SECOND, STEPS_PER_DECIBEL, type Peaks } from "./peaks";

export interface Envelope {
  length: number;
  samplesPerPeak: number;
  /** 0 outside the recording. */
  peakAt(position: number): number;
}

export function envelopeOf(list: EditList, peaks: Peaks, sampleRate: number): Envelope {
  const samplesPerPeak = sampleRate / PEAKS_PER_SECOND;
  let length = 0;
  const ends = list.map((segment) => (length += segment.length));
  // Callers walk along the recording, so the segment they want is at or near the last one.
  let index = 0;

  function peakAt(position: number): number {
    if (position < 0 || position >= length) return 0;
    while (position >= ends[index]!) index++;
    while (index > 0 && position < ends[index - 1]!) index--;
    const segment = list[index]!;
    const inTake = segment.start + segment.length - (ends[index]! - position);
    return peaks.at(segment.take + Math.floor(inTake / samplesPerPeak));
  }

  return { length, samplesPerPeak, peakAt };
}

/** From 0 to 1. A mildly compressed scale shows soft speech without swelling the room's noise. */
function heightOf(peak: number): number {
  return peak === 0 ? 0 : 10 ** ((peak - LOUDEST_PEAK) / STEPS_PER_DECIBEL / 30);
}

/** A wide bar is sampled, not scanned, so an hour costs no more to draw than a minute. */
const PROBES_PER_BAR = 16;

/** The height of the `bar`th bar from the start. A fixed grid keeps bars steady as they scroll. */
export function barHeight(envelope: Envelope, bar: number, samplesPerBar: number): number {
  const stride = Math.max(envelope.samplesPerPeak, samplesPerBar / PROBES_PER_BAR);
  let loudest = 0;
  for (let offset = 0; offset < samplesPerBar; offset += stride) {
    loudest = Math.max(loudest, envelope.peakAt(bar * samplesPerBar + offset));
  }
  return heightOf(loudest);
}
