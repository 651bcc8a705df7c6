/** What the peaks say about the voice in a stretch of a recording. */

import type { Range } from "../edit/editList";
import type { Envelope } from "./envelope";
import { BYTE, DECIBEL, LOUDEST_PEAK, PEAKS_PER_SECOND, levelAt } from "./measure";
import { BLOCK, LOUDEST_ROOM, roomAt, stepsBetween } from "./room";
import { foundAround, soundsIn } from "./sounds";

const STEPS_PER_SYLLABLE = 3;
/** From one tenth of a second to the next, speech changes by more than this in most places. */
const SWING = 4 * DECIBEL;
const LEAST_SWINGING_SHARE = 0.25;
/** A word of one vowel swings only at its flanks. */
const FLANK = 0.1 * PEAKS_PER_SECOND;
const LEAST_ABOVE_NOISE = 6 * DECIBEL;

const CLIPPED = levelAt(-0.4);
/** A knock clips once, or twice if it bounces. */
const FEWEST_CLIPS = 4;
const PEAKS_PER_CLIP = 0.2 * PEAKS_PER_SECOND;

const METER_EMPTY = levelAt(-70);
const METER_FULL = levelAt(-10);

/** Whether the steps rise and fall as syllables do. Noise and tones do not, however they swell. */
export function hasRhythm(steps: Uint8Array): boolean {
  let needed = Math.max(1, (steps.length - 2) * LEAST_SWINGING_SHARE);
  for (let i = steps.length - 1; i >= 2 && needed > 0; i--)
    if (Math.abs(steps[i]! - steps[i - 2]!) > SWING) needed--;
  return needed <= 0;
}

/** How loud the range is for at least a syllable, in decibels below full scale. */
export function soundLevel(envelope: Envelope, range: Range): number {
  const { from, to } = inPeaks(envelope, range);
  return (syllableLevel(stepsBetween(envelope, from, to)) - LOUDEST_PEAK) / DECIBEL;
}

/** It stops at the first speech. A steady sound that is louder than any room counts too. */
export function hasSpeech(envelope: Envelope, range: Range): boolean {
  const { from, to } = inPeaks(envelope, range);
  const isSpeech = (sound: Range): boolean => {
    const start = Math.max(from, sound.from - FLANK);
    const steps = stepsBetween(envelope, start, Math.min(to, sound.to + FLANK));
    const { noise } = roomAt(envelope, Math.floor(start / BLOCK));
    const least = hasRhythm(steps) ? noise + LEAST_ABOVE_NOISE : LOUDEST_ROOM;
    return syllableLevel(steps) > least;
  };
  if (foundAround(envelope, { from, to: from }, soundsIn).found.some(isSpeech)) return true;
  for (let block = Math.ceil(from / BLOCK); block * BLOCK < to; block++)
    if (soundsIn(envelope, block).some(isSpeech)) return true;
  return false;
}

export function isClipping(envelope: Envelope, range: Range): boolean {
  const { from, to } = inPeaks(envelope, range);
  const peaks = envelope.levels(BYTE.raw, from, to);
  let clips = 0;
  for (let i = 0; i < peaks.length; i += peaks[i]! > CLIPPED ? PEAKS_PER_CLIP : 1)
    if (peaks[i]! > CLIPPED) clips++;
  return clips >= FEWEST_CLIPS;
}

/** For the level meter: how far the voice stood above the room just before `position`, from 0 to 1. */
export function voiceLevel(envelope: Envelope, position: number): number {
  const end = Math.floor(position / envelope.samplesPerPeak);
  const level = Math.max(0, ...stepsBetween(envelope, end - 0.15 * PEAKS_PER_SECOND, end));
  const empty = Math.max(METER_EMPTY, roomAt(envelope, Math.floor(end / BLOCK)).noise);
  return Math.max(0, Math.min(1, (level - empty) / (METER_FULL - empty)));
}

function syllableLevel(steps: Uint8Array): number {
  return steps.slice().sort()[Math.max(0, steps.length - STEPS_PER_SYLLABLE)] ?? 0;
}

/** The peaks that begin inside a range of samples. */
function inPeaks({ samplesPerPeak }: Envelope, { from, to }: Range): Range {
  return { from: Math.ceil(from / samplesPerPeak), to: Math.ceil(to / samplesPerPeak) };
}
