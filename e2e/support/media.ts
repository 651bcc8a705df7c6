/** What the fake microphone hears and the fake camera sees, and how to read the audio back. */

import { bytesOf, wavHeader } from "@dictation/audio";
import { encode } from "uqr";

const TAPE_RATE = 48_000;
const TAPE_SECONDS = 25;
const START_HERTZ = 300;
const HERTZ_PER_SECOND = 150;
export const DECODE_RATE = 16_000;

/** A rising tone on a loop. Its pitch says when a sample was heard. */
export function tapeWav(): Buffer {
  const samples = new Int16Array(TAPE_RATE * TAPE_SECONDS).map((_, i) => {
    const t = i / TAPE_RATE;
    return 12_000 * Math.sin(2 * Math.PI * (START_HERTZ + (HERTZ_PER_SECOND * t) / 2) * t);
  });
  return Buffer.concat([wavHeader(TAPE_RATE, samples.length), bytesOf(samples)]);
}

/** The stretches of tape that the audio is made of, as `[from, to]` in seconds. */
export function piecesIn(samples: number[]): number[][] {
  const step = 0.05;
  const size = step * DECODE_RATE;
  const pieces: [number, number][] = [];
  for (let start = 0; start + size <= samples.length; start += size) {
    const rises = [];
    for (let i = start + 1; i < start + size; i++) {
      const [before, after] = [samples[i - 1]!, samples[i]!];
      if (before < 0 && after >= 0) rises.push(i - after / (after - before));
    }
    const hertz = ((rises.length - 1) * DECODE_RATE) / (rises.at(-1)! - rises[0]!);
    const time = (hertz - START_HERTZ) / HERTZ_PER_SECOND;
    pieces.push([time - step / 2, time + step / 2]);
  }
  // A window that holds a join has no pitch of its own, and so belongs to no run.
  return runsOf(
    runsOf(pieces, 0.04).filter(([from, to]) => to - from > 2.5 * step),
    0.3,
  );
}

/** The shortest way around the tape's loop that comes to the same place. */
export function onTheLoop(seconds: number): number {
  return seconds - TAPE_SECONDS * Math.round(seconds / TAPE_SECONDS);
}

function runsOf(pieces: [number, number][], slack: number): [number, number][] {
  const runs: [number, number][] = [];
  for (const [from, to] of pieces) {
    const last = runs.at(-1);
    const gap = last ? onTheLoop(from - last[1]) : Infinity;
    if (last && Math.abs(gap) < slack) last[1] += gap + to - from;
    else runs.push([from, to]);
  }
  return runs;
}

const [WIDTH, HEIGHT] = [640, 480];

/** One black and white frame, in the format that Chromium's fake camera plays. */
export function stillVideo(isDark: (x: number, y: number) => boolean | undefined): Buffer {
  const luma = new Uint8Array(WIDTH * HEIGHT).map((_, i) =>
    isDark(i % WIDTH, Math.floor(i / WIDTH)) ? 16 : 235,
  );
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

export function qrVideo(text: string): Buffer {
  const dot = 8;
  const { data, size } = encode(text, { border: 4 });
  const cell = (position: number, extent: number): number =>
    Math.floor((position - extent / 2) / dot + size / 2);
  return stillVideo((x, y) => data[cell(y, HEIGHT)]?.[cell(x, WIDTH)]);
}
