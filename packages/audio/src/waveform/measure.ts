/** Turns samples into peaks: five bytes for every 10 ms. Four are levels, on one logarithmic scale. */

import { filteredAmplitudes } from "./filters";

export const PEAKS_PER_SECOND = 100;
/** Phrases are sought in steps of this many peaks, which makes an hour cheap without a JIT. */
export const PEAKS_PER_STEP = 5;

/** Where each level lies among the bytes of a peak. */
export const BYTE = {
  /** The loudest sample. */
  raw: 0,
  /** The mean power in the speech band. */
  band: 1,
  /** The median of `band` over the step that ends here. A click leaves no trace in it. */
  step: 2,
  /** The mean power as a loudness meter weighs it. */
  weighted: 3,
  /** How sure the listener is that the author speaks. */
  verdict: 4,
} as const;
export const BYTES_PER_PEAK = 5;
/**
 * How many peaks' worth of earlier samples `measure` is given, where the take has them: the rest of
 * a step, and before that enough for the filters to forget where they began.
 */
export const LEAD_PEAKS = 2 * PEAKS_PER_STEP;

/** Stands for exact zeros. No byte of a peak is ever 0, so a zeroed cache is known by sight. */
export const SILENT_PEAK = 1;
export const LOUDEST_PEAK = 255;
export const NO_VERDICT = 255;
/** One decibel, as a difference between levels. */
export const DECIBEL = (LOUDEST_PEAK - SILENT_PEAK) / (20 * Math.log10(32_768));

/** The level that lies this many decibels from full scale. */
export function levelAt(decibels: number): number {
  return LOUDEST_PEAK + decibels * DECIBEL;
}

/** The peaks of all but the first `lead` samples. */
export function measure(samples: Int16Array, lead: number, sampleRate: number): Uint8Array {
  const span = sampleRate / PEAKS_PER_SECOND;
  const { band, weighted } = filteredAmplitudes(samples, span, sampleRate);
  const peaks = new Uint8Array((band.length - lead / span) * BYTES_PER_PEAK);
  for (let index = lead / span, at = 0; index < band.length; index++, at += BYTES_PER_PEAK) {
    const step = band.slice(Math.max(0, index + 1 - PEAKS_PER_STEP), index + 1).sort();
    peaks[at + BYTE.raw] = levelOf(amplitudeOf(samples.subarray(index * span, (index + 1) * span)));
    peaks[at + BYTE.band] = levelOf(band[index]!);
    peaks[at + BYTE.step] = levelOf(step[step.length >> 1]!);
    peaks[at + BYTE.weighted] = levelOf(weighted[index]!);
    peaks[at + BYTE.verdict] = NO_VERDICT;
  }
  return peaks;
}

export function levelOf(amplitude: number): number {
  if (amplitude < 0.5) return SILENT_PEAK;
  const level = SILENT_PEAK + Math.max(1, Math.round(20 * Math.log10(amplitude) * DECIBEL));
  return Math.min(LOUDEST_PEAK, level);
}

function amplitudeOf(samples: Int16Array): number {
  let lowest = 0;
  let highest = 0;
  for (let i = samples.length - 1; i >= 0; i--) {
    const sample = samples[i]!;
    if (sample > highest) highest = sample;
    else if (sample < lowest) lowest = sample;
  }
  return Math.max(highest, -lowest);
}
