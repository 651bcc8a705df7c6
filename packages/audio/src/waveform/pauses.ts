/** Finds the pauses between phrases in the stored peaks. No audio is read. */

import type { Range } from "../edit/editList";
import type { Envelope } from "./envelope";
import { BYTE, PEAKS_PER_SECOND } from "./measure";
import { BLOCK, roomAt } from "./room";
import { SHORTEST_PAUSE, shortestPauseIn } from "./runs";
import { foundAround, soundsIn } from "./sounds";

/** Noise hides a phrase's soft start, so the cursor stops this many peaks ahead of what was heard. */
const LEAD_IN = 0.5 * PEAKS_PER_SECOND;
/** The middle of a shorter pause may be the soft "f" or "th" that ends a word. */
const SHORT = 0.38 * PEAKS_PER_SECOND;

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
  const { found, searched } = foundAround(envelope, range, soundsIn);
  const inSamples = (peak: number): number => Math.min(length, peak * samplesPerPeak);

  const pauses: Pause[] = [];
  for (let i = 0; i <= found.length; i++) {
    const start = found[i - 1]?.to ?? searched.from;
    const end = found[i]?.from ?? searched.to;
    // With nothing on either side of it, it is no pause.
    if (end - start < SHORTEST_PAUSE || end - start === peakCount) continue;
    const bound = start === 0 ? 0 : end === peakCount ? end : boundIn(envelope, start, end);
    pauses.push({ from: inSamples(start), to: inSamples(end), bound: inSamples(bound) });
  }
  return pauses.filter((pause) => pause.to >= from && pause.from <= to);
}

/** In peaks. Where the pause may hide part of a word, it moves to the quietest moment nearby. */
function boundIn(envelope: Envelope, from: number, to: number): number {
  const lead = Math.min(LEAD_IN, Math.floor((to - from) / 2));
  const isNoisy = shortestPauseIn(roomAt(envelope, Math.floor(to / BLOCK))) > SHORTEST_PAUSE;
  const play = isNoisy || to - from < SHORT ? Math.floor(lead / 2) : 0;
  const levels = envelope.levels(BYTE.band, to - lead - play, to - lead + play + 1);
  return to - lead - play + levels.indexOf(Math.min(...levels));
}
