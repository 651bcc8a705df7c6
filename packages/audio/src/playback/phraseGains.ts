/** Chooses one gain for each phrase, from the stored peaks near it. Lengths here are counted in peaks. */

import type { Range } from "../edit/editList";
import { remembered, type Envelope } from "../waveform/envelope";
import {
  BYTE,
  DECIBEL,
  LOUDEST_PEAK,
  PEAKS_PER_SECOND,
  PEAKS_PER_STEP,
  levelAt,
} from "../waveform/measure";
import { BLOCK, rankOf, roomAt, stepsBetween } from "../waveform/room";
import { soundsIn } from "../waveform/sounds";
import { hasRhythm } from "../waveform/speech";

/** Speech of this loudness measures −21 LUFS. */
const TARGET = levelAt(-20.7);
const NEAR_ENOUGH = 2 * DECIBEL;
/** No sample is raised above this, which leaves the encoder room to overshoot. */
export const CEILING = Math.floor(levelAt(-1));
/** A phrase gives up this much gain to stay below the ceiling. What is higher still is dipped alone. */
const MOST_YIELDED = 2 * DECIBEL;
const MOST_GAIN = 36 * DECIBEL;
const LOUDEST_RAISED_NOISE = TARGET - 8 * DECIBEL;
/** This far above a phrase's vowels, a sound is a cough or a knock. */
const OUTBURST = 12 * DECIBEL;
const VOWEL_RANK = 0.7;
/** Neighbours this alike share one gain, which keeps the speaker's own emphasis. */
const ALIKE = 3.5 * DECIBEL;
/** A phrase that is shorter than this may be softer, in proportion, and still be the same voice. */
const TELLING_LENGTH = 1.5 * PEAKS_PER_SECOND;
/** A shorter piece beside a join is part of a word, and has no level of its own. */
const SHORTEST_PIECE = 0.3 * PEAKS_PER_SECOND;

const POWERS = Array.from({ length: LOUDEST_PEAK + 1 }, (_, level) => 10 ** (level / DECIBEL / 10));

interface Phrase extends Range {
  isSteady: boolean;
  vowels: number;
  loudness: number;
}

export interface PhraseGain extends Range {
  /** A whole number of levels. */
  gain: number;
}

/** For the phrases of the sounds that begin in a block. */
export const gainsIn = remembered((envelope, block): PhraseGain[] => {
  const phrases = phrasesIn(envelope, block);
  if (phrases.length === 0) return [];
  const speech = phrases
    .concat(...[-2, -1, 1, 2].map((offset) => phrasesIn(envelope, block + offset)))
    .filter((phrase) => !phrase.isSteady)
    .sort((a, b) => a.loudness - b.loudness);
  return phrases.map((it) => ({ from: it.from, to: it.to, gain: gainOf(envelope, it, speech) }));
});

/** A join parts a sound, since a correction may have been spoken closer to the phone. */
const phrasesIn = remembered((envelope, block): Phrase[] => {
  const { samplesPerPeak } = envelope;
  const phrases: Phrase[] = [];
  for (let { from, to } of soundsIn(envelope, block)) {
    for (const join of envelope.joinsBetween(from * samplesPerPeak, to * samplesPerPeak)) {
      const at = Math.ceil(join / samplesPerPeak);
      if (Math.min(at - from, to - at) < SHORTEST_PIECE) continue;
      phrases.push(measurePhrase(envelope, from, at));
      from = at;
    }
    phrases.push(measurePhrase(envelope, from, to));
  }
  return phrases;
});

function measurePhrase(envelope: Envelope, from: number, to: number): Phrase {
  const levels = envelope.levels(BYTE.weighted, from, to, PEAKS_PER_STEP).sort();
  const vowels = rankOf(levels, VOWEL_RANK);
  let count = levels.length;
  while (levels[count - 1]! > vowels + OUTBURST) count--;
  let power = 0;
  for (let i = 0; i < count; i++) power += POWERS[levels[i]!]!;
  const loudness = 10 * Math.log10(power / count) * DECIBEL;
  return { from, to, vowels, loudness, isSteady: !hasRhythm(stepsBetween(envelope, from, to)) };
}

function gainOf(envelope: Envelope, phrase: Phrase, speech: Phrase[]): number {
  const { from, to } = phrase;
  const wanted = TARGET - (voiceOf(phrase, speech) ?? TARGET);
  if (Math.abs(wanted) <= NEAR_ENOUGH) return 0;
  if (wanted < 0) return Math.round(wanted);
  const { noise } = roomAt(envelope, Math.floor((from + to) / 2 / BLOCK));
  const gain = Math.round(Math.min(wanted, MOST_GAIN, LOUDEST_RAISED_NOISE - noise));
  const headroom = CEILING - envelope.levels(BYTE.raw, from, to).sort().at(-1)!;
  return Math.max(0, gain - headroom > MOST_YIELDED ? gain : Math.min(gain, headroom));
}

/** The median loudness, by time, of the speech that is like this phrase. None for noise or a tone. */
function voiceOf({ from, to, vowels, isSteady }: Phrase, speech: Phrase[]): number | undefined {
  // One syllable may be steady too.
  if (isSteady && to - from > 2 * SHORTEST_PIECE) return undefined;
  const louder = ALIKE * Math.max(1, TELLING_LENGTH / (to - from));
  const alike = speech.filter((it) => it.vowels >= vowels - ALIKE && it.vowels <= vowels + louder);
  let half = alike.reduce((sum, it) => sum + it.to - it.from, 0) / 2;
  return alike.find((it) => (half -= it.to - it.from) <= 0)?.loudness;
}
