/** The heights of the bars that draw a recording. */

import type { Envelope } from "./envelope";
import { LOUDEST_PEAK, SILENT_PEAK, STEPS_PER_DECIBEL } from "./measure";

/** From 0 to 1. A mildly compressed scale shows soft speech without swelling the room's noise. */
function heightOf(peak: number): number {
  return peak <= SILENT_PEAK ? 0 : 10 ** ((peak - LOUDEST_PEAK) / STEPS_PER_DECIBEL / 30);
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
