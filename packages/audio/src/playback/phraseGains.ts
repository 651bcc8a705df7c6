/** Chooses one gain for each phrase, from the stored peaks near it. Lengths here are counted in peaks. */

import type { Range } from "../edit/editList";
import { remembered, type Envelope } from "../waveform/envelope";
import { BYTE, DECIBEL, levelAt } from "../waveform/measure";
import { BLOCK, roomAt, type Room } from "../waveform/room";
import { TELLING_LENGTH, phrasesIn, type Phrase } from "./phraseLoudness";

/** Speech of this loudness measures −21 LUFS. */
const TARGET = levelAt(-20.3);
const NEAR_ENOUGH = 2 * DECIBEL;
/** No sample is raised above this, which leaves the encoder room to overshoot. */
export const CEILING = Math.floor(levelAt(-1));
/** A phrase gives up this much gain to stay below the ceiling. What is higher still is dipped alone. */
const MOST_YIELDED = 2 * DECIBEL;
const MOST_GAIN = 36 * DECIBEL;
const LOUDEST_RAISED_NOISE = TARGET - 8 * DECIBEL;
/** Neighbours this alike share one gain, which keeps the speaker's own emphasis. */
const ALIKE = 3.5 * DECIBEL;
/** The blocks around a phrase that its neighbours come from. */
const NEARBY = [-2, -1, 0, 1, 2];
/** A voice that fills this share of them is the author's, however little it stands out. */
const BUSY_SHARE = 0.2;

export interface PhraseGain extends Range {
  /** A whole number of levels. */
  gain: number;
}

/** For the phrases of the sounds that begin in a block. */
export const gainsIn = remembered((envelope, block): PhraseGain[] => {
  const phrases = phrasesIn(envelope, block);
  if (phrases.length === 0) return [];
  const nearby = NEARBY.flatMap((offset) => phrasesIn(envelope, block + offset));
  // One drawn-out word may be steady too.
  const speech = nearby.every((it) => it.isSteady)
    ? []
    : nearby.filter((it) => !it.isSteady || it.to - it.from < TELLING_LENGTH);
  speech.sort((a, b) => a.loudness - b.loudness);
  return phrases.map((it) => ({ from: it.from, to: it.to, gain: gainOf(envelope, it, speech) }));
});

function gainOf(envelope: Envelope, phrase: Phrase, speech: Phrase[]): number {
  const { from, to } = phrase;
  const room = roomAt(envelope, Math.floor((from + to) / 2 / BLOCK));
  const time = Math.min(envelope.peakCount, NEARBY.length * BLOCK);
  const wanted = TARGET - (medianLoudness(sameVoice(phrase, speech, room, time)) ?? TARGET);
  if (Math.abs(wanted) <= NEAR_ENOUGH) return 0;
  if (wanted < 0) return Math.round(wanted);
  const gain = Math.round(Math.min(wanted, MOST_GAIN, LOUDEST_RAISED_NOISE - room.noise));
  const headroom = CEILING - envelope.levels(BYTE.raw, from, to).sort().at(-1)!;
  return Math.max(0, gain - headroom > MOST_YIELDED ? gain : Math.min(gain, headroom));
}

/** The phrases that set this one's gain, among the speech of `time` peaks. None for noise or a tone. */
function sameVoice(phrase: Phrase, speech: Phrase[], room: Room, time: number): Phrase[] {
  const { vowels } = phrase;
  if (!speech.includes(phrase)) return [];
  const louder = ALIKE * doubtOf(phrase);
  const alike = speech.filter((it) => it.vowels >= vowels - ALIKE && it.vowels <= vowels + louder);
  const isClear = (it: Phrase): boolean =>
    it.vowels > room.murmur + (room.unrest / 2) * doubtOf(it);
  // Other voices rise above their own murmur only now and then. They get the author's gain, or none.
  return isClear(phrase) || timeOf(alike) > BUSY_SHARE * time ? alike : speech.filter(isClear);
}

/** Of phrases that are sorted by it. One with a cough in it cannot move a median far. */
function medianLoudness(phrases: Phrase[]): number | undefined {
  let half = timeOf(phrases) / 2;
  return phrases.find(({ from, to }) => (half -= to - from) <= 0)?.loudness;
}

/** From 1 up. The shorter a phrase, the less its level says about the voice. */
function doubtOf({ from, to }: Range): number {
  return Math.max(1, TELLING_LENGTH / (to - from));
}

function timeOf(phrases: Phrase[]): number {
  return phrases.reduce((sum, { from, to }) => sum + to - from, 0);
}
