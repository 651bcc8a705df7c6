/** What the network is told of each step of a take. Any change here calls for new weights. */

import { BYTE, BYTES_PER_PEAK, DECIBEL, levelAt } from "../waveform/measure";
import { spectrumOf } from "./spectrum";

// For each step.
const LOUDEST_SINKS = 0.025 * DECIBEL;
const FLOOR_RISES = 0.1 * DECIBEL;
const SMOOTHING = 0.3;
const STEPS_IN_MEAN = 80;

const DEEPEST = 60 * DECIBEL;
const HIGHEST_ABOVE_FLOOR = 30 * DECIBEL;

/** Levels are told against the loudest of late and against the room, so a soft voice reads like a loud one. */
export class Cues {
  private count = 0;
  private loudest = 0;
  private mean = 0;
  private readonly smoothed: number[] = [];
  private readonly floors: number[] = [];

  /** For the samples and the peaks of the next step. Each cue lies between about -1 and 1. */
  next(samples: Int16Array, peaks: Uint8Array): number[] {
    const { bands, voicing, depth } = spectrumOf(samples);
    const level = peaks[peaks.length - BYTES_PER_PEAK + BYTE.step]!;
    const loudest = (this.loudest = Math.max(level, this.loudest - LOUDEST_SINKS));
    this.mean += (level - this.mean) / Math.min(++this.count, STEPS_IN_MEAN);

    const levels = [this.mean, ...bands];
    for (let at = BYTE.band; at < peaks.length; at += BYTES_PER_PEAK) levels.push(peaks[at]!);
    return [3 * voicing - 1, depth - 1.2, (loudest - levelAt(-30)) / (DEEPEST / 2)].concat(
      levels.map((it) => 1 - (2.5 * Math.min(DEEPEST, loudest - it)) / DEEPEST),
      bands.map((it, band) => (2 * this.aboveFloor(it, band)) / HIGHEST_ABOVE_FLOOR - 0.6),
    );
  }

  private aboveFloor(level: number, band: number): number {
    const { smoothed, floors } = this;
    const before = smoothed[band] ?? level;
    smoothed[band] = before + SMOOTHING * (level - before);
    floors[band] = Math.min(smoothed[band], (floors[band] ?? level) + FLOOR_RISES);
    return Math.max(-HIGHEST_ABOVE_FLOOR, Math.min(HIGHEST_ABOVE_FLOOR, level - floors[band]));
  }
}
