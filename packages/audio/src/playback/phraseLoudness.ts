/** How loud each phrase was spoken, going by the stored peaks. Lengths here are counted in peaks. */

import type { Range } from "../edit/editList";
import { remembered, type Envelope } from "../waveform/envelope";
import { BYTE, DECIBEL, LOUDEST_PEAK, PEAKS_PER_SECOND, PEAKS_PER_STEP } from "../waveform/measure";
import { rankOf, stepsBetween } from "../waveform/room";
import { soundsIn } from "../waveform/sounds";
import { hasRhythm } from "../waveform/speech";

/** It takes this long to tell a voice's level from the stress on a word. */
export const TELLING_LENGTH = 1.5 * PEAKS_PER_SECOND;
/** A shorter piece beside a join is part of a word, and has no level of its own. */
const SHORTEST_PIECE = 0.3 * PEAKS_PER_SECOND;
/** A smaller change of level at a join is the rise and fall of one sentence. */
const JUMP = 5 * DECIBEL;
/** A cough or a knock is this much louder than all else in its phrase, and no longer than this. */
const OUTBURST = 7 * DECIBEL;
const OUTBURST_STEPS = 12;
/** What is further above a phrase's vowels is not its voice, however often it comes. */
const MOST_ABOVE_VOWELS = 14 * DECIBEL;
const VOWEL_RANK = 0.75;

const POWERS = Array.from({ length: LOUDEST_PEAK + 1 }, (_, level) => 10 ** (level / DECIBEL / 10));

export interface Phrase extends Range {
  isSteady: boolean;
  /** The level of its usual vowel, by which phrases are compared. */
  vowels: number;
  /** The level of its mean power. */
  loudness: number;
}

/** A join parts a sound if the level jumps there, as at a correction spoken closer to the phone. */
export const phrasesIn = remembered((envelope, block): Phrase[] => {
  const { samplesPerPeak } = envelope;
  const phrases: Phrase[] = [];
  for (let { from, to } of soundsIn(envelope, block)) {
    const joins = envelope
      .joinsBetween(from * samplesPerPeak, to * samplesPerPeak)
      .map((join) => Math.ceil(join / samplesPerPeak));
    for (const [index, at] of joins.entries()) {
      if (Math.min(at - from, to - at) < SHORTEST_PIECE) continue;
      const head = measurePhrase(envelope, from, at);
      const next = Math.min(to, Math.max(at + SHORTEST_PIECE, joins[index + 1] ?? to));
      if (Math.abs(head.vowels - measurePhrase(envelope, at, next).vowels) < JUMP) continue;
      phrases.push(head);
      from = at;
    }
    phrases.push(measurePhrase(envelope, from, to));
  }
  return phrases;
});

function measurePhrase(envelope: Envelope, from: number, to: number): Phrase {
  const levels = withoutOutburst(envelope.levels(BYTE.weighted, from, to, PEAKS_PER_STEP));
  const vowels = rankOf(levels, VOWEL_RANK);
  let count = levels.length;
  while (levels[count - 1]! > vowels + MOST_ABOVE_VOWELS) count--;
  let power = 0;
  for (let i = 0; i < count; i++) power += POWERS[levels[i]!]!;
  const loudness = 10 * Math.log10(power / count) * DECIBEL;
  return { from, to, vowels, loudness, isSteady: !hasRhythm(stepsBetween(envelope, from, to)) };
}

/** Sorted, and less the moments around the loudest if that towers over all the rest. */
function withoutOutburst(levels: Uint8Array): Uint8Array {
  const all = levels.slice().sort();
  // In a few words, one that is stressed towers too.
  if (levels.length < TELLING_LENGTH / PEAKS_PER_STEP) return all;
  const from = Math.max(0, levels.indexOf(all.at(-1)!) - OUTBURST_STEPS / 4);
  const rest = levels.fill(0, from, from + OUTBURST_STEPS).sort();
  return all.at(-1)! - rest.at(-1)! > OUTBURST ? rest.subarray(rest.lastIndexOf(0) + 1) : all;
}
