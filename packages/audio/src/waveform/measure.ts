/** Turns samples into peaks: the loudness of every 10 ms, on a logarithmic scale. */

export const PEAKS_PER_SECOND = 100;
/** The first byte of a peak is its loudest sample. */
export const BYTES_PER_PEAK = 1;
/** How many peaks' worth of earlier samples `measure` is given, where the take has them. */
export const LEAD_PEAKS = 0;

/** Stands for exact zeros. No byte of a peak is ever 0, so a zeroed cache is known by sight. */
export const SILENT_PEAK = 1;
export const LOUDEST_PEAK = 255;
export const STEPS_PER_DECIBEL = (LOUDEST_PEAK - 1) / (20 * Math.log10(32_768));

/** The peaks of all but the first `lead` samples. */
export function measure(samples: Int16Array, lead: number, sampleRate: number): Uint8Array {
  const span = sampleRate / PEAKS_PER_SECOND;
  return new Uint8Array(Math.ceil((samples.length - lead) / span)).map((_, index) =>
    peakOf(samples.subarray(lead + index * span, lead + (index + 1) * span)),
  );
}

function peakOf(samples: Int16Array): number {
  let lowest = 0;
  let highest = 0;
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i]!;
    if (sample > highest) highest = sample;
    else if (sample < lowest) lowest = sample;
  }
  const amplitude = Math.max(highest, -lowest);
  if (amplitude === 0) return SILENT_PEAK;
  return SILENT_PEAK + Math.max(1, Math.round(20 * Math.log10(amplitude) * STEPS_PER_DECIBEL));
}
