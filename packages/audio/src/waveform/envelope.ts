/** The loudness of an edited recording, for drawing it and for finding its pauses. */

import type { EditList } from "../edit/editList";
import type { Peaks } from "../takes/peaks";
import { PEAKS_PER_SECOND } from "./measure";

export interface Envelope {
  length: number;
  samplesPerPeak: number;
  /** Where one piece of a take meets another, in order. */
  joins: number[];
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

  return { length, samplesPerPeak, joins: ends.slice(0, -1), peakAt };
}
