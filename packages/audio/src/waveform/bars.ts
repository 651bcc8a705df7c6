/** The heights of the bars that draw a recording. They show the speech band, so rumble is not drawn. */

import { remembered, type Envelope } from "./envelope";
import { BYTE, DECIBEL, PEAKS_PER_SECOND, levelAt } from "./measure";
import {
  BLOCK,
  LOUDEST_ROOM,
  USUAL_CONTRAST,
  rankOf,
  roomAt,
  stepsBetween,
  type Room,
} from "./room";
import { BRIEF, foundAround, soundsIn } from "./sounds";

/** A wide bar is sampled, not scanned, so an hour costs no more to draw than a minute. */
const PROBES_PER_BAR = 16;
/** With more peaks to a bar, a picture holds too many phrases to find them all for one frame. */
const WIDE = 0.4 * PEAKS_PER_SECOND;
/** The voice nearby is drawn this high however soft it is, which leaves room for its stresses. */
const VOICE_HEIGHT = 0.8;
/** Where nobody speaks, this keeps a faint noise from being drawn as the voice. */
const SOFTEST_VOICE = levelAt(-52);
/** A soft phrase is drawn at most this much softer than its neighbours. */
const EMPHASIS = 3 * DECIBEL;

type Scale = Pick<Room, "noise" | "voice">;

/** The height of the `bar`th bar from the start, from 0 to 1. A fixed grid keeps bars steady as they scroll. */
export function barHeight(envelope: Envelope, bar: number, samplesPerBar: number): number {
  const width = samplesPerBar / envelope.samplesPerPeak;
  const from = Math.floor(bar * width);
  const isWide = width > WIDE;
  const level = probes(envelope, isWide ? BYTE.step : BYTE.band, from, width).at(-1)!;
  const { noise, voice } = isWide ? glanceAt(envelope, from, width) : lookAt(envelope, from);
  const full = sizeOf(Math.max(voice, SOFTEST_VOICE, noise + USUAL_CONTRAST));
  const share = (sizeOf(level) - sizeOf(noise)) / (full - sizeOf(noise));
  return Math.max(0, Math.min(1, VOICE_HEIGHT * share));
}

/** Sorted. */
function probes(envelope: Envelope, byte: number, from: number, width: number): Uint8Array {
  const stride = Math.ceil(width / PROBES_PER_BAR);
  return envelope.levels(byte, from, from + Math.ceil(width), stride).sort();
}

function glanceAt(envelope: Envelope, from: number, barWidth: number): Scale {
  const width = Math.min(envelope.peakCount, Math.max(Math.ceil(barWidth), 2 * BLOCK));
  const start = Math.min(from - (from % BLOCK), envelope.peakCount - width);
  const levels = probes(envelope, BYTE.step, start, width);
  return { noise: levels[0]! > LOUDEST_ROOM ? 0 : levels[0]!, voice: levels.at(-1)! };
}

function lookAt(envelope: Envelope, at: number): Scale {
  const block = Math.floor(at / BLOCK);
  const { noise, voice } = roomAt(envelope, block);
  const own = voicesIn(envelope, block).find(({ from, to }) => from <= at && at < to);
  return { noise, voice: Math.min(voice, (own?.voice ?? voice) + EMPHASIS) };
}

const voicesIn = remembered((envelope, block) =>
  foundAround(envelope, { from: block * BLOCK, to: (block + 1) * BLOCK }, soundsIn)
    .found.filter(({ from, to }) => to - from > BRIEF)
    .map((it) => ({ ...it, voice: rankOf(stepsBetween(envelope, it.from, it.to).sort(), 0.9) })),
);

/** A mildly compressed amplitude, which shows soft syllables without swelling every breath. */
function sizeOf(level: number): number {
  return 10 ** (level / DECIBEL / 40);
}
