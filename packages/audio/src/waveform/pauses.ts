/** Finds the pauses between phrases in the listener's stored verdicts. No audio is read. */

import type { Range } from "../edit/editList";
import { boundIn } from "./bounds";
import { remembered, type Envelope } from "./envelope";
import { PEAKS_PER_STEP } from "./measure";
import { BLOCK } from "./room";
import { SHORTEST_PAUSE } from "./runs";
import { edgeNear, foundAround } from "./sounds";
import { verdictAt, verdictsIn } from "./verdicts";

const SURELY_SPEECH = verdictAt(2.5);
const MAYBE_SPEECH = verdictAt(1.5);

/** A silence between two phrases, or before the first or after the last. In samples. */
export interface Pause extends Range {
  /** Where inside it one phrase gives way to the next: at the recording's ends, that end. */
  bound: number;
}

/**
 * The pauses that touch a range, in order. Each is whole, and the same whatever range finds it,
 * unless it goes on for two minutes beyond the range.
 */
export function pausesBetween(envelope: Envelope, from: number, to: number): Pause[] {
  const { samplesPerPeak, length, peakCount } = envelope;
  const range = { from: from / samplesPerPeak, to: to / samplesPerPeak };
  const { found, searched } = foundAround(envelope, range, speechIn);
  const inSamples = (peak: number): number => Math.min(length, peak * samplesPerPeak);

  const pauses: Pause[] = [];
  for (let i = 0; i <= found.length; i++) {
    const start = found[i - 1]?.to ?? searched.from;
    const end = found[i]?.from ?? searched.to;
    // With nothing on either side of it, it is no pause.
    if (end - start < SHORTEST_PAUSE || end - start === peakCount) continue;
    if (inSamples(end) < from || inSamples(start) > to) continue;
    const bound = start === 0 ? 0 : end === peakCount ? end : boundIn(envelope, start, end);
    if (bound !== null)
      pauses.push({ from: inSamples(start), to: inSamples(end), bound: inSamples(bound) });
  }
  return pauses;
}

/** Where the author speaks, in peaks. What crosses the block's edge is cut off there. */
const speechIn = remembered((envelope, block): Range[] => {
  const verdicts = verdictsIn(envelope, block);
  const isBlockEdge = (step: number): boolean => step % verdicts.length === 0;
  const edgeAt = (step: number, direction: 1 | -1): number => {
    const peak = block * BLOCK + step * PEAKS_PER_STEP;
    // After an edit, a take's steps lie across the recording's.
    return isBlockEdge(step) ? peak : edgeNear(envelope, peak, direction, 2 * PEAKS_PER_STEP + 1);
  };
  const speech: Range[] = [];
  for (let step = 0; step < verdicts.length; step++) {
    if (verdicts[step]! < MAYBE_SPEECH) continue;
    const first = step;
    let isSure = false;
    for (; verdicts[step]! >= MAYBE_SPEECH; step++) isSure ||= verdicts[step]! >= SURELY_SPEECH;
    // Its sure part may lie in the next block.
    if (!isSure && !isBlockEdge(first) && !isBlockEdge(step)) continue;
    const to = Math.min(envelope.peakCount, edgeAt(step, -1));
    speech.push({ from: Math.min(to - 1, edgeAt(first, 1)), to });
  }
  return speech;
});
