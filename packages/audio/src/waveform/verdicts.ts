/** How sure it is that the author speaks, going by the listener and by the levels. */

import { remembered, type Envelope } from "./envelope";
import { BYTE, DECIBEL, NO_VERDICT, PEAKS_PER_STEP } from "./measure";
import { BLOCK, levelsIn, roomAt } from "./room";
import { SHORTEST_PAUSE, shortestPauseIn } from "./runs";
import { foundAround, soundsIn } from "./sounds";

const EVEN = 128;
const PER_LOG_ODDS = 16;
/** In a quiet room, silence and a sound as loud as the voice each weigh this much, whatever the sound is. */
const VOTE = 5 * PER_LOG_ODDS;
const AS_LOUD = 3 * DECIBEL;

/** The byte for these log odds that the author speaks. */
export function verdictAt(odds: number): number {
  return Math.max(1, Math.min(NO_VERDICT - 1, Math.round(EVEN + PER_LOG_ODDS * odds)));
}

/**
 * One for each step of a block. Only a live take is listened to, since no opening may wait for that.
 * In audio that was scanned later, every sound that stands out from the room counts as the author's.
 */
export const verdictsIn = remembered((envelope, block): Uint8ClampedArray => {
  const first = block * BLOCK + (PEAKS_PER_STEP >> 1);
  const verdicts = new Uint8ClampedArray(
    envelope.levels(BYTE.verdict, first, first + BLOCK, PEAKS_PER_STEP),
  );
  const room = roomAt(envelope, block);
  const vote = shortestPauseIn(room) === SHORTEST_PAUSE ? VOTE : 0;
  const loud = Math.floor(room.voice - AS_LOUD);
  const { steps } = levelsIn(envelope, block);
  const stepAt = (peak: number): number =>
    Math.min(verdicts.length, Math.ceil((peak - first) / PEAKS_PER_STEP));
  const sounds = foundAround(envelope, { from: first, to: first }, soundsIn).found;
  let i = 0;
  for (const { from, to } of [...sounds, { from: Infinity, to: Infinity }]) {
    for (const end = stepAt(from); i < end; i++)
      verdicts[i] = verdicts[i] === NO_VERDICT ? 0 : verdicts[i]! - vote;
    for (const end = stepAt(to); i < end; i++) if (steps[i]! > loud) verdicts[i]! += vote;
  }
  return verdicts;
});

export function verdictOn(envelope: Envelope, peak: number): number {
  const step = Math.floor((peak % BLOCK) / PEAKS_PER_STEP);
  return verdictsIn(envelope, Math.floor(peak / BLOCK))[step]!;
}
