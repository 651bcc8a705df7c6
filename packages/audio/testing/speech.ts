/**
 * Human speech from the CMU Sphinx project's test data (BSD-2; Debian's `pocketsphinx-testdata`).
 * Its first reader is from LibriVox's public-domain recording of "Sense and Sensibility".
 */

import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Range } from "../src";
import { WAV_HEADER_BYTES } from "../src/formats/wav";
import { loudnessOf } from "./loudness";
import { joined, seededRandom } from "./signals";

export const SPEECH_RATE = 16_000;
export const SPEECH_FOLDER = process.env.SPEECH_DATA ?? "/usr/share/pocketsphinx/test/data";
/** Whether to skip the tests that need it. In CI they fail instead. */
export const LACKS_SPEECH = !existsSync(SPEECH_FOLDER) && !process.env.CI;

const BOOK = "librivox/sense_and_sensibility_01_austen_64kb";
/** Each clip, and the seconds between which it holds one phrase. */
const PHRASES = [
  [`${BOOK}-0880.wav`, 1.15, 2.78],
  [`${BOOK}-0930.wav`, 0.28, 2.82],
  ["cards/005.wav", 0.2, 3.25],
  [`${BOOK}-0890.wav`, 1.38, 5.02],
  ["goforward.raw", 0.5, 2.1],
  [`${BOOK}-0920.wav`, 0.25, 3.2],
] as const;

export function scaled(samples: ArrayLike<number>, decibels: number): Int16Array {
  const factor = 10 ** (decibels / 20);
  return new Int16Array(samples.length).map((_, i) => clipped(samples[i]! * factor));
}

/** `added` goes in from the sample `at` on. */
export function mixed(samples: Int16Array, added: Int16Array, at: number = 0): Int16Array {
  const sum = samples.slice();
  for (let i = 0; i < added.length; i++) sum[at + i] = clipped(sum[at + i]! + added[i]!);
  return sum;
}

function clipped(sample: number): number {
  return Math.max(-32_768, Math.min(32_767, Math.round(sample)));
}

export function atLoudness(samples: ArrayLike<number>, lufs: number): Int16Array {
  return scaled(samples, lufs - loudnessOf(samples, SPEECH_RATE));
}

/** The `index`th phrase, round and round. */
export function phrase(index: number, lufs: number): Int16Array {
  const [name, from, to] = PHRASES[index % PHRASES.length]!;
  const { buffer } = new Uint8Array(readFileSync(join(SPEECH_FOLDER, name)));
  const samples = new Int16Array(buffer, name.endsWith(".wav") ? WAV_HEADER_BYTES : 0);
  const spoken = samples.subarray(from * SPEECH_RATE, to * SPEECH_RATE);
  const offset = spoken.reduce((sum, sample) => sum + sample) / spoken.length;
  return atLoudness(
    spoken.map((sample) => sample - offset),
    lufs,
  );
}

/** One phrase at each loudness, with 0.5 to 1.2 s of silence around each. */
export function letter(levels: number[]): { samples: Int16Array; phrases: Range[] } {
  const random = seededRandom(levels.length);
  const gap = (): Int16Array => new Int16Array(Math.round((0.5 + 0.7 * random()) * SPEECH_RATE));
  const parts = [gap(), ...levels.flatMap((lufs, index) => [phrase(index, lufs), gap()])];
  let end = 0;
  const ranges = parts.map(({ length }) => ({ from: end, to: (end += length) }));
  return { samples: joined(...parts), phrases: ranges.filter((_, index) => index % 2 === 1) };
}
