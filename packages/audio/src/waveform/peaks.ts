/**
 * The loudness of every 10 ms of every take, a byte each, in one file that only grows. A take's
 * number is the place where its peaks begin, so an hour of a thousand takes opens with one read.
 */

import { readWhole, type Disk } from "@dictation/storage";
import { appendFrom } from "../takes/takeFiles";

export const PEAKS_PER_SECOND = 100;
export const LOUDEST_PEAK = 255;
/** Peaks are logarithmic. 0 stands for exact zeros, and 1 for the faintest sound that 16 bits hold. */
export const STEPS_PER_DECIBEL = (LOUDEST_PEAK - 1) / (20 * Math.log10(32_768));

export function peakOf(samples: Int16Array): number {
  let lowest = 0;
  let highest = 0;
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i]!;
    if (sample > highest) highest = sample;
    else if (sample < lowest) lowest = sample;
  }
  const amplitude = Math.max(highest, -lowest);
  return amplitude === 0 ? 0 : 1 + Math.round(20 * Math.log10(amplitude) * STEPS_PER_DECIBEL);
}

export class Peaks {
  count: number;

  private constructor(
    private readonly disk: Disk,
    private readonly path: string,
    private bytes: Uint8Array,
  ) {
    this.count = bytes.length;
  }

  static async load(disk: Disk, path: string): Promise<Peaks> {
    return new Peaks(disk, path, await readWhole(disk, path));
  }

  at(index: number): number {
    return this.bytes[index] ?? 0;
  }

  set(index: number, peak: number): void {
    this.growTo(index + 1);
    this.bytes[index] = peak;
  }

  growTo(count: number): void {
    this.count = Math.max(this.count, count);
    if (count <= this.bytes.length) return;
    const larger = new Uint8Array(count * 2);
    larger.set(this.bytes);
    this.bytes = larger;
  }

  save(): Promise<void> {
    return appendFrom(this.disk, this.path, 0, this.bytes.subarray(0, this.count));
  }
}
