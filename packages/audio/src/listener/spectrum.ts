/** The colour and the pitch of one step of sound. */

import FFT from "fft.js";
import { levelOf } from "../waveform/measure";

/** A step is read at this many places whatever its rate. That folds an "s" down, but keeps it. */
const POINTS = 512;
/** In bins of 20 Hz. */
const BAND_EDGES = [3, 5, 7, 9, 11, 14, 17, 21, 26, 32, 40, 50, 63, 80, 100, 125, 160, 200, 256];
/** Hann's, through which a microphone's offset reaches no band. */
const WINDOW = Array.from({ length: POINTS }, (_, i) => Math.sin((Math.PI * i) / POINTS) ** 2);
const WINDOW_GAIN = (Math.sqrt(3) / 4) * POINTS;

/** The bins in which a voice's overtones stand clear of each other. */
const OVERTONES = { from: 4, to: 52 };
const OVERTONE_POINTS = 256;
/** How often the overtones repeat in that many bins, for voices from 400 down to 70 Hz. */
const PERIODS = { from: 13, to: 74 };

const ofSound = new FFT(POINTS);
const ofOvertones = new FFT(OVERTONE_POINTS);
const points = new Float64Array(POINTS);
const overtones = new Float64Array(OVERTONE_POINTS);
/** A real and an imaginary part in turn. */
const bins = new Float64Array(2 * POINTS);

export interface Spectrum {
  /** On the peaks' scale. */
  bands: number[];
  /** From 0 for a hiss to 1 for a pure row of overtones. */
  voicing: number;
  /** In octaves below the highest voice. */
  depth: number;
}

export function spectrumOf(step: Int16Array): Spectrum {
  // In whole numbers, because without a JIT every fraction costs an allocation.
  for (let i = 0, place = 0, last = step.length - 1; i < POINTS; i++, place += last) {
    const beyond = place % POINTS;
    const at = (place - beyond) / POINTS;
    points[i] = (step[at]! * (POINTS - beyond) + step[at + 1]! * beyond) * WINDOW[i]!;
  }
  ofSound.realTransform(bins, points);
  const bands = BAND_EDGES.slice(1).map((to, i) => levelOf(amplitudeIn(BAND_EDGES[i]!, to)));

  let total = Number.EPSILON;
  for (let bin = OVERTONES.from; bin < OVERTONES.to; bin++)
    total += overtones[bin] = amplitudeIn(bin, bin + 1);
  ofOvertones.realTransform(bins, overtones);
  let best = PERIODS.from;
  for (let period = best; period < PERIODS.to; period++)
    if (bins[2 * period]! > bins[2 * best]!) best = period;
  return { bands, voicing: bins[2 * best]! / total, depth: Math.log2(best / PERIODS.from) };
}

function amplitudeIn(from: number, to: number): number {
  let energy = 0;
  for (let i = 2 * from, end = 2 * to; i < end; i++) energy += bins[i]! * bins[i]!;
  return Math.sqrt(energy) / POINTS / WINDOW_GAIN;
}
