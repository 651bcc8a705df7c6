/** A tape of phrases that can be told apart: the nth is a tone of its own pitch, and a pause follows. */

import { bytesOf, wavHeader } from "@dictation/audio";
import { DECODE_RATE } from "./media";

const TAPE_RATE = 48_000;
const PHRASES = 40;
export const SPOKEN_SECONDS = 1;
export const PERIOD_SECONDS = 1.8;
const STEP_SECONDS = 0.02;

const hertzOf = (phrase: number): number => 400 + 60 * phrase;

export function phraseTape(): Buffer {
  const samples = new Int16Array(PHRASES * PERIOD_SECONDS * TAPE_RATE).map((_, i) => {
    const t = i / TAPE_RATE;
    const voice = Math.sin(2 * Math.PI * hertzOf(Math.floor(t / PERIOD_SECONDS)) * t);
    return t % PERIOD_SECONDS < SPOKEN_SECONDS ? 5000 * voice : 20 * Math.sin(i * i);
  });
  return Buffer.concat([wavHeader(TAPE_RATE, samples.length), bytesOf(samples)]);
}

export interface HeardPhrase {
  phrase: number;
  from: number;
  seconds: number;
}

export function phrasesIn(samples: number[]): HeardPhrase[] {
  const size = STEP_SECONDS * DECODE_RATE;
  const heard: HeardPhrase[] = [];
  for (let start = 0; start + size <= samples.length; start += size) {
    const window = samples.slice(start, start + size);
    if (Math.max(...window) < 0.02) continue;
    const strengths = Array.from({ length: PHRASES }, (_, it) => strengthOf(window, hertzOf(it)));
    const phrase = strengths.indexOf(Math.max(...strengths));
    const last = heard.at(-1);
    if (last?.phrase === phrase) last.seconds += STEP_SECONDS;
    else heard.push({ phrase, from: start / DECODE_RATE, seconds: STEP_SECONDS });
  }
  // A window at a phrase's edge has no clear pitch.
  return heard.filter(({ seconds }) => seconds > 1.5 * STEP_SECONDS);
}

function strengthOf(window: number[], hertz: number): number {
  const along = (wave: (angle: number) => number): number =>
    window.reduce((sum, it, i) => sum + it * wave((2 * Math.PI * hertz * i) / DECODE_RATE), 0);
  return Math.hypot(along(Math.sin), along(Math.cos));
}
