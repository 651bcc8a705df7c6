/** Where in a pause one phrase gives way to the next. Lengths here are counted in peaks. */

import type { Envelope } from "./envelope";
import { BYTE, DECIBEL, PEAKS_PER_SECOND, PEAKS_PER_STEP } from "./measure";
import { verdictAt, verdictOn } from "./verdicts";

/** Noise hides a phrase's soft start, so the cursor stops this many peaks ahead of what was heard. */
const LEAD_IN = 0.5 * PEAKS_PER_SECOND;
/** How far from there a bound may lie, to be in a safer place. */
const FURTHEST_MOVE = 2 * PEAKS_PER_SECOND;
/** Doubt parts no phrase: a missed pause costs a few words said again, and a parted word is lost. */
const SURELY_PAUSE = verdictAt(-1.5);
/** From here down, one place in a pause is as safe as another. */
const BEYOND_DOUBT = verdictAt(-4);

/** The middle of a shorter pause may be a breath, or the soft "s" or "th" that ends a word. */
const SHORT = 0.7 * PEAKS_PER_SECOND;
const DIP_REACH = 0.15 * PEAKS_PER_SECOND;
const CLEAR_OF_SPEECH = Math.round(0.07 * PEAKS_PER_SECOND);
/** A steady room varies by less. */
const SHALLOWEST_DIP = 2 * DECIBEL;

/** Of the safest places, the nearest to the usual one. None if it may all be soft speech. */
export function boundIn(envelope: Envelope, from: number, to: number): number | null {
  const { samplesPerPeak } = envelope;
  const usual = to - Math.min(LEAD_IN, Math.floor((to - from) / 2));
  let bound = usual;
  let safest = Infinity;
  for (let away = 0; away < FURTHEST_MOVE && safest > BEYOND_DOUBT; away += PEAKS_PER_STEP) {
    for (const at of [usual - away, usual + away]) {
      const verdict = at > from && at < to ? verdictOn(envelope, at) : Infinity;
      if (verdict < safest) [bound, safest] = [at, verdict];
    }
  }
  if (safest <= SURELY_PAUSE) return to - from < SHORT ? dipNear(envelope, bound, from, to) : bound;
  // No word goes on across a join.
  const [join] = envelope.joinsBetween(from * samplesPerPeak, to * samplesPerPeak);
  return join === undefined ? null : Math.round(join / samplesPerPeak);
}

function dipNear(envelope: Envelope, near: number, from: number, to: number): number {
  const levels = envelope.levels(BYTE.band, from, to + 1);
  const around = (at: number): number =>
    (levels[at - from - 1]! + levels[at - from]! + levels[at - from + 1]!) / 3;
  let dip = near;
  let lowest = around(near) - SHALLOWEST_DIP;
  const last = Math.min(near + DIP_REACH, to - CLEAR_OF_SPEECH);
  for (let at = Math.max(near - DIP_REACH, from + CLEAR_OF_SPEECH); at <= last; at++)
    if (around(at) < lowest) [dip, lowest] = [at, around(at)];
  return dip;
}
