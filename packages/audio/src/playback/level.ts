/** Brings speech to one loudness. The gain at a sample depends on the envelope near it alone. */

import type { Range } from "../edit/editList";
import type { Envelope } from "../waveform/envelope";
import { BYTE, DECIBEL, PEAKS_PER_SECOND } from "../waveform/measure";
import { foundAround } from "../waveform/sounds";
import { CEILING, gainsIn, type PhraseGain } from "./phraseGains";

/** A phrase's gain reaches this many peaks into a pause, for the soft sounds that noise hides. */
const MARGIN = 0.25 * PEAKS_PER_SECOND;
/** A longer pause is left as it is. */
const LONGEST_LEVELLED_PAUSE = 10 * PEAKS_PER_SECOND;
/** Factors are whole numbers over 2¹⁴, because without a JIT every fraction costs an allocation. */
const UNITY = 1 << 14;

/** Levels `samples`, which are the recording from `from` on, in place. */
export function level(envelope: Envelope, from: number, samples: Int16Array): void {
  const span = envelope.samplesPerPeak;
  const { length } = samples;
  // The gain is set at the start of every peak, and runs straight from each to the next.
  const peaks = { from: Math.floor(from / span), to: Math.ceil((from + length) / span) + 1 };
  const phrases = foundAround(envelope, peaks, gainsIn).found;
  if (phrases.every(({ gain }) => gain === 0)) return;
  const gains = spread(phrases, peaks, envelope.peakCount);
  limit(gains, peaks, envelope);

  for (let i = 0, last = gains.length - 1, next = 1; i < last; i = next++) {
    const gain = gains[i]!;
    const isFlat = gains[next] === gain;
    while (isFlat && next < last && gains[next + 1] === gain) next++;
    const start = (peaks.from + i) * span - from;
    const piece = samples.subarray(Math.max(0, start), start + (next - i) * span);
    if (!isFlat) slide(piece, Math.max(0, -start), span, factorOf(gain), factorOf(gains[next]!));
    else if (gain !== 0) scale(piece, factorOf(gain));
  }
}

/** A pause gets the lower gain of its two sides, so it is never louder than under the speech. */
function spread(phrases: PhraseGain[], peaks: Range, end: number): Int8Array {
  const gains = new Int8Array(peaks.to - peaks.from);
  const fill = (gain: number, from: number, to: number): unknown =>
    gains.fill(gain, Math.max(0, from - peaks.from), Math.max(0, to - peaks.from));
  for (let i = 0; i <= phrases.length; i++) {
    const [before, after] = [phrases[i - 1], phrases[i]];
    const [from, to] = [before?.to ?? 0, after?.from ?? end + 1];
    const margin = Math.min(MARGIN, Math.floor((to - from) / 2));
    if (before) fill(before.gain, from, from + margin);
    if (after) fill(after.gain, to - margin, after.to);
    const lower = Math.min(before?.gain ?? Infinity, after?.gain ?? Infinity);
    // It takes one peak from each side, so that even with no pause the louder side is not raised.
    fill(
      to - from > LONGEST_LEVELLED_PAUSE ? 0 : lower,
      before ? from + margin - 1 : 0,
      after ? to - margin + 1 : to,
    );
  }
  return gains;
}

/** Dips the gain for as long as a knock or a cough would pass the ceiling. */
function limit(gains: Int8Array, { from, to }: Range, envelope: Envelope): void {
  const span = envelope.samplesPerPeak;
  // After an edit, a take's peaks lie across the recording's, so each reaches one further each way.
  const dip = (peak: number, raw: number): void => {
    for (let i = Math.max(from, peak - 1) - from; i < Math.min(to, peak + 2) - from; i++)
      gains[i] = Math.min(gains[i]!, Math.max(0, CEILING - raw));
  };
  const raws = envelope.levels(BYTE.raw, from - 1, to + 1);
  const safe = CEILING - gains.slice().sort().at(-1)!;
  for (let i = raws.length - 1; i >= 0; i--) if (raws[i]! > safe) dip(from - 1 + i, raws[i]!);
  const joins = envelope.joinsBetween((from - 2) * span, (to + 2) * span);
  for (const join of [...joins, envelope.length])
    for (const at of [join - 1, join]) dip(Math.floor(at / span), envelope.peakAt(at));
}

function factorOf(gain: number): number {
  return Math.round(UNITY * 10 ** (gain / DECIBEL / 20));
}

/** `piece` begins `skipped` samples into a slide that is `span` long. */
function slide(piece: Int16Array, skipped: number, span: number, from: number, to: number): void {
  for (let i = 0; i < piece.length; i++)
    piece[i] = (piece[i]! * (from + ((to - from) * (skipped + i)) / span)) >> 14;
}

/** Unrolled, since without a JIT the loop costs as much as the arithmetic. */
function scale(piece: Int16Array, factor: number): void {
  let i = piece.length;
  while (i % 8 > 0) piece[--i] = (piece[i]! * factor) >> 14;
  while (i > 0) {
    piece[--i] = (piece[i]! * factor) >> 14;
    piece[--i] = (piece[i]! * factor) >> 14;
    piece[--i] = (piece[i]! * factor) >> 14;
    piece[--i] = (piece[i]! * factor) >> 14;
    piece[--i] = (piece[i]! * factor) >> 14;
    piece[--i] = (piece[i]! * factor) >> 14;
    piece[--i] = (piece[i]! * factor) >> 14;
    piece[--i] = (piece[i]! * factor) >> 14;
  }
}
