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
import { BLOCK, rankOf, roomAt, stepsBetween, type Room } from "../waveform/room";
import { soundsIn } from "../waveform/sounds";
import { hasRhythm } from "../waveform/speech";

/** Speech of this loudness measures −21 LUFS. */
const TARGET = levelAt(-20.3);
const NEAR_ENOUGH = 2 * DECIBEL;
/** No sample is raised above this, which leaves the encoder room to overshoot. */
export const CEILING = Math.floor(levelAt(-1));
/** A phrase gives up this much gain to stay below the ceiling. What is higher still is dipped alone. */
const MOST_YIELDED = 2 * DECIBEL;
const MOST_GAIN = 36 * DECIBEL;
const LOUDEST_RAISED_NOISE = TARGET - 8 * DECIBEL;
/** A cough or a knock is this much louder than all else in its phrase, and no longer than this. */
const OUTBURST = 7 * DECIBEL;
const OUTBURST_STEPS = 12;
/** What is further above a phrase's vowels is not its voice, however often it comes. */
const MOST_ABOVE_VOWELS = 14 * DECIBEL;
const VOWEL_RANK = 0.75;
/** Neighbours this alike share one gain, which keeps the speaker's own emphasis. */
const ALIKE = 3.5 * DECIBEL;
/** It takes this long to tell a voice's level from the stress on a word. */
const TELLING_LENGTH = 1.5 * PEAKS_PER_SECOND;
/** A shorter piece beside a join is part of a word, and has no level of its own. */
const SHORTEST_PIECE = 0.3 * PEAKS_PER_SECOND;
const JUMP = 5 * DECIBEL;
const BUSY_SHARE = 0.2;

const NEARBY = [-2, -1, 0, 1, 2];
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
  const nearby = NEARBY.flatMap((offset) => phrasesIn(envelope, block + offset));
  // One drawn-out word may be steady too.
  const speech = nearby.every((it) => it.isSteady)
    ? []
    : nearby.filter((it) => !it.isSteady || it.to - it.from < TELLING_LENGTH);
  speech.sort((a, b) => a.loudness - b.loudness);
  return phrases.map((it) => ({ from: it.from, to: it.to, gain: gainOf(envelope, it, speech) }));
});

/** A join parts a sound if the level jumps there, as at a correction spoken closer to the phone. */
const phrasesIn = remembered((envelope, block): Phrase[] => {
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

function gainOf(envelope: Envelope, phrase: Phrase, speech: Phrase[]): number {
  const { from, to } = phrase;
  const room = roomAt(envelope, Math.floor((from + to) / 2 / BLOCK));
  const voice = sameVoice(
    phrase,
    speech,
    room,
    Math.min(envelope.peakCount, NEARBY.length * BLOCK),
  );
  const wanted = TARGET - (medianLoudness(voice) ?? TARGET);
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
