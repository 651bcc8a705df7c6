/** Finds the pauses between phrases in the stored peaks. No audio is read. */

import type { Range } from "../edit/editList";
import type { Envelope } from "./envelope";
import { LOUDEST_PEAK, PEAKS_PER_SECOND, STEPS_PER_DECIBEL } from "./measure";

// Lengths here are counted in peaks.
/** Longer than the silence inside a word, such as the one before a "p" or a "t". */
const SHORTEST_PAUSE = 0.26 * PEAKS_PER_SECOND;
/** A shorter sound, such as a thumb on the glass, does not end a pause. */
const SHORTEST_SOUND = 0.04 * PEAKS_PER_SECOND;
/** Noise hides a phrase's soft start, so the cursor stops this far ahead of what was heard. */
const LEAD_IN = 0.5 * PEAKS_PER_SECOND;
/** The room's noise is judged anew for each block, since authors walk from room to room. */
const BLOCK = 5 * PEAKS_PER_SECOND;

const LEAST_ABOVE_NOISE = 2 * STEPS_PER_DECIBEL;
const MOST_BELOW_SPEECH = 26 * STEPS_PER_DECIBEL;

/** A silence between two phrases, or before the first or after the last. In samples. */
export interface Pause extends Range {
  /** Where inside it one phrase gives way to the next: at the recording's ends, that end. */
  bound: number;
}

/** The pauses that touch a range, whole and in order. Each is the same whatever range finds it. */
export function pausesBetween(envelope: Envelope, from: number, to: number): Pause[] {
  const { samplesPerPeak, length } = envelope;
  const inSamples = (peak: number): number => Math.min(length, peak * samplesPerPeak);
  return pausesNear(envelope, from / samplesPerPeak, to / samplesPerPeak)
    .map((it) => ({ from: inSamples(it.from), to: inSamples(it.to), bound: inSamples(it.bound) }))
    .filter((pause) => pause.to >= from && pause.from <= to);
}

function pausesNear(envelope: Envelope, from: number, to: number): Pause[] {
  const end = Math.ceil(envelope.length / envelope.samplesPerPeak);
  // Whole blocks with a margin, so that a stop is the same from wherever it is approached.
  const first = Math.max(0, Math.floor(from / BLOCK) - 2) * BLOCK;
  const last = Math.min((Math.ceil(to / BLOCK) + 2) * BLOCK, end);
  const peaks = new Uint8Array(Math.max(0, last - first)).map((_, i) =>
    envelope.peakAt((first + i) * envelope.samplesPerPeak),
  );

  const pauses: Pause[] = [];
  let threshold = 0;
  let quietSince = 0;
  let loudRun = 0;
  for (let i = 0; i < peaks.length; i++) {
    if (i % BLOCK === 0)
      threshold = speechThreshold(peaks.slice(Math.max(0, i - BLOCK), i + 2 * BLOCK));
    loudRun = peaks[i]! > threshold ? loudRun + 1 : 0;
    if (loudRun < SHORTEST_SOUND) continue;
    const onset = i + 1 - loudRun;
    const pause = onset - quietSince;
    const bound = quietSince && first + onset - Math.min(LEAD_IN, Math.floor(pause / 2));
    if (pause >= SHORTEST_PAUSE)
      pauses.push({ from: first + quietSince, to: first + onset, bound });
    quietSince = i + 1;
  }
  if (last === end && peaks.length - quietSince >= SHORTEST_PAUSE)
    pauses.push({ from: first + quietSince, to: end, bound: end });
  return pauses;
}

function speechThreshold(peaks: Uint8Array): number {
  // The quietest stretch is the room. Every pause holds a whole stretch of this length.
  const stretch = SHORTEST_PAUSE / 2;
  let noise = LOUDEST_PEAK;
  for (let from = 0; from + stretch <= peaks.length; from += stretch) {
    let loudest = 0;
    for (let i = from; i < from + stretch; i++) if (peaks[i]! > loudest) loudest = peaks[i]!;
    noise = Math.min(noise, loudest);
  }
  const speech = peaks.sort()[Math.floor(peaks.length * 0.9)]!;
  return Math.max(
    noise + Math.max(LEAST_ABOVE_NOISE, (speech - noise) / 5),
    speech - MOST_BELOW_SPEECH,
  );
}
