/** The heights of the bars that draw a recording. They show the speech band, so rumble is not drawn. */

import type { Envelope } from "./envelope";
import { BYTE, DECIBEL, levelAt } from "./measure";
import { BLOCK, LOUDEST_ROOM, roomAt } from "./room";

/** A wide bar is sampled, not scanned, so an hour costs no more to draw than a minute. */
const PROBES_PER_BAR = 16;
/** The voice nearby is drawn this high however soft it is, which leaves room for its stresses. */
const VOICE_HEIGHT = 0.8;
// Where nobody speaks, these keep the room's noise from being drawn as the voice.
const SOFTEST_VOICE = levelAt(-52);
const LEAST_ABOVE_NOISE = 20 * DECIBEL;

/** The height of the `bar`th bar from the start, from 0 to 1. A fixed grid keeps bars steady as they scroll. */
export function barHeight(envelope: Envelope, bar: number, samplesPerBar: number): number {
  const width = samplesPerBar / envelope.samplesPerPeak;
  const from = Math.floor(bar * width);
  const stride = Math.ceil(width / PROBES_PER_BAR);
  const probes = envelope.levels(BYTE.band, from, from + Math.ceil(width), stride).sort();
  const level = probes.at(-1)!;
  // A bar that is wider than a block holds its own pauses and its own voice.
  const { noise, voice } =
    width > BLOCK
      ? { noise: probes[0]! > LOUDEST_ROOM ? 0 : probes[0]!, voice: level }
      : roomAt(envelope, Math.floor(from / BLOCK));
  const full = sizeOf(Math.max(voice, SOFTEST_VOICE, noise + LEAST_ABOVE_NOISE));
  const share = (sizeOf(level) - sizeOf(noise)) / (full - sizeOf(noise));
  return Math.max(0, Math.min(1, VOICE_HEIGHT * share));
}

/** A mildly compressed amplitude, which shows soft syllables without swelling every breath. */
function sizeOf(level: number): number {
  return 10 ** (level / DECIBEL / 40);
}
