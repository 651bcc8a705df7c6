/** How loud the room and the voice are around a place. Lengths here are counted in peaks. */

import { remembered, type Envelope } from "./envelope";
import { BYTE, DECIBEL, PEAKS_PER_SECOND, PEAKS_PER_STEP, SILENT_PEAK, levelAt } from "./measure";

/** Everything is judged anew for each block, since authors walk from room to room. */
export const BLOCK = 5 * PEAKS_PER_SECOND;
/** Longer than the silence inside a word, so only a pause holds a quiet stretch. */
export const STEPS_PER_STRETCH = 4;
/** A steady sound above this is meant to be heard. */
export const LOUDEST_ROOM = levelAt(-24);
/** Taken for the room when such a sound hides it. */
const USUAL_ROOM = levelAt(-50);
/** At least this share of a dictation is pause, and at least this share is the voice at its full level. */
const SHARE = 0.05;
/** Beyond this, the quiet stretches were soft speech: the author has hardly paused. */
const MOST_ABOVE_FLOOR = 12 * DECIBEL;
const MOST_UNREST = 5 * DECIBEL;
/** How far above the noise a voice is expected where none is heard. */
export const USUAL_CONTRAST = 20 * DECIBEL;

/** Levels in the speech band. */
export interface Room {
  /** What the background reaches in its quieter stretches. */
  noise: number;
  /** How far it swings: hardly at all for a fan, and widely for other voices. */
  unrest: number;
  /** Whatever stays below this may be the background itself. */
  murmur: number;
  voice: number;
}

/** The level of each whole step from `from` up to `to`. */
export function stepsBetween(envelope: Envelope, from: number, to: number): Uint8Array {
  const first = Math.max(0, from) + PEAKS_PER_STEP - 1;
  return envelope.levels(BYTE.step, first, Math.min(to, envelope.peakCount), PEAKS_PER_STEP);
}

/** A block's steps, and the loudest step of each of its stretches. */
export const levelsIn = remembered((envelope, block) => {
  const steps = stepsBetween(envelope, block * BLOCK, (block + 1) * BLOCK);
  const stretches: number[] = [];
  for (let i = 0, last = steps.length - STEPS_PER_STRETCH; i <= last; i += STEPS_PER_STRETCH)
    stretches.push(Math.max(steps[i]!, steps[i + 1]!, steps[i + 2]!, steps[i + 3]!));
  return { steps, stretches };
});

/** The same for a block with its two neighbours, but with the steps sorted. */
export const levelsAround = remembered((envelope, block) => {
  const before = levelsIn(envelope, block - 1);
  const own = levelsIn(envelope, block);
  const after = levelsIn(envelope, block + 1);
  const steps = new Uint8Array(before.steps.length + own.steps.length + after.steps.length);
  steps.set(before.steps);
  steps.set(own.steps, before.steps.length);
  steps.set(after.steps, steps.length - after.steps.length);
  return {
    steps: steps.sort(),
    stretches: before.stretches.concat(own.stretches, after.stretches),
  };
});

const heardAround = remembered((envelope, block) => {
  const { steps, stretches } = levelsAround(envelope, block);
  // The zeros of a microphone that is waking up say nothing about the room.
  const waking =
    block > 1
      ? 0
      : Math.max(
          0,
          levelsIn(envelope, 0).steps.findIndex((it) => it > SILENT_PEAK),
        );
  const floor = rankOf(steps.subarray(waking), SHARE);
  const voice = rankOf(steps, 1 - SHARE);
  if (floor > LOUDEST_ROOM)
    return { floor: 0, noise: USUAL_ROOM, unrest: 0, murmur: USUAL_ROOM, voice };
  const quiet = rankOf(
    new Uint8Array(stretches).subarray(waking / STEPS_PER_STRETCH).sort(),
    SHARE,
  );
  const noise = Math.max(floor, Math.min(quiet, floor + MOST_ABOVE_FLOOR));
  const unrest = Math.min(MOST_UNREST, noise - floor);
  const murmur = noise + 3 * DECIBEL + 1.6 * unrest;
  // Nobody speaks for two blocks at so even a level.
  const isVoiceless = voice < murmur && steps.length * PEAKS_PER_STEP >= 2 * BLOCK;
  return { floor, noise, unrest, murmur, voice: isVoiceless ? noise + USUAL_CONTRAST : voice };
});

/** The noisier side of a block counts, so that the quiet before a car starts hides no pause after it. */
export const roomAt = remembered((envelope, block): Room => {
  const last = Math.round(envelope.peakCount / BLOCK) - 1;
  const near = (offset: number): ReturnType<typeof heardAround> =>
    heardAround(envelope, Math.max(1, block - 1, Math.min(last - 1, block + offset)));
  return { ...near(near(-1).floor > near(1).floor ? -1 : 1), voice: near(0).voice };
});

/** The level that this share of the sorted levels lies below. */
export function rankOf(sorted: Uint8Array, share: number): number {
  return sorted[Math.floor(sorted.length * share)] ?? 0;
}
