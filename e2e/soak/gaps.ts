/** Finds where a recording of the rising tone does not go on from where it was. */

import { DECODE_RATE, onTheLoop, piecesIn } from "../support/media";

const SLICE_SECONDS = 0.15;
/** The pitch gives the time no more exactly than this, once the audio has been compressed. */
const GRAIN_SECONDS = 0.008;
/** The least that the app can lose is one buffer of 50 ms. */
const LEAST_SKIP_SECONDS = 0.03;
/** A click, as where the tape loops, can spoil two slices. */
const LEAST_BLANK_SECONDS = 2.5 * SLICE_SECONDS;

export interface Gap {
  at: number;
  /** `delayed` is audio that was repeated, or that something was put in front of. */
  kind: "skipped" | "blank" | "delayed";
  seconds: number;
}

export function gapsIn(samples: Float32Array): Gap[] {
  const size = Math.round(SLICE_SECONDS * DECODE_RATE);
  const gaps: Gap[] = [];
  let readTo = 0;
  let tapeAt: number | undefined;

  function resumeAt(time: number, tapeTime?: number): void {
    const unread = time - readTo;
    const skip = tapeAt && tapeTime ? onTheLoop(tapeTime - tapeAt - unread) : 0;
    const blank = unread + Math.min(0, skip);
    if (skip > LEAST_SKIP_SECONDS) gaps.push({ at: readTo, kind: "skipped", seconds: skip });
    if (skip < -LEAST_SKIP_SECONDS) gaps.push({ at: readTo, kind: "delayed", seconds: -skip });
    if (blank > LEAST_BLANK_SECONDS) gaps.push({ at: readTo, kind: "blank", seconds: blank });
  }

  for (let start = 0; start + size <= samples.length; start += size) {
    const [[from = 0, to = 0] = []] = piecesIn([...samples.subarray(start, start + size)]);
    if (Math.abs(to - from - SLICE_SECONDS) > GRAIN_SECONDS) continue;
    resumeAt(start / DECODE_RATE, from);
    readTo = (start + size) / DECODE_RATE;
    tapeAt = to;
  }
  resumeAt(samples.length / DECODE_RATE);
  return gaps;
}
