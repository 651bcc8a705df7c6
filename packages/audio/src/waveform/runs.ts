/** Where a block stands out from its room. Lengths here are counted in peaks. */

import type { Range } from "../edit/editList";
import { remembered } from "./envelope";
import { DECIBEL, PEAKS_PER_SECOND, PEAKS_PER_STEP } from "./measure";
import { BLOCK, STEPS_PER_STRETCH, levelsIn, roomAt, stretchesAround, type Room } from "./room";

/** Longer than the silence inside a word, such as the one before a "p" or a "t". */
export const SHORTEST_PAUSE = 0.25 * PEAKS_PER_SECOND;
/** Noise hides the soft sounds on both sides of that silence too. */
const SHORTEST_PAUSE_IN_NOISE = 0.45 * PEAKS_PER_SECOND;
// How far the voice is above the threshold when no soft sound is hidden, and when all are.
const CLEAR = 26 * DECIBEL;
const NOISY = 18 * DECIBEL;
const LEAST_BELOW_VOICE = 9.5 * DECIBEL;
/** This far below the speech on both its sides, a sound is breath or echo. */
const BREATH = 30 * DECIBEL;

export function thresholdOf({ noise, unrest, voice }: Room): number {
  return Math.max(noise, Math.min(noise + unrest / 2, voice - LEAST_BELOW_VOICE)) + DECIBEL / 2;
}

export function shortestPauseIn(room: Room): number {
  const hidden = (CLEAR - (room.voice - thresholdOf(room))) / (CLEAR - NOISY);
  return (
    SHORTEST_PAUSE + (SHORTEST_PAUSE_IN_NOISE - SHORTEST_PAUSE) * Math.max(0, Math.min(1, hidden))
  );
}

/** The runs of sound that pauses part, to the nearest step. They stop at the block's edges. */
export const runsIn = remembered((envelope, block): Range[] => {
  const { steps } = levelsIn(envelope, block);
  const count = steps.length;
  if (count === 0) return [];
  const room = roomAt(envelope, block);
  const shortestPause = shortestPauseIn(room);
  const least = Math.floor(thresholdOf(room));
  // A burst reaches down to the threshold, but only counts if it also rises clear of it.
  const clear = Math.floor(thresholdOf(room) + 0.7 * room.unrest + DECIBEL / 2);
  const stretches = stretchesAround(envelope, block);
  let stretch = levelsIn(envelope, block - 1).stretches.length;

  const runs: Range[] = [];
  for (let i = 0, start = 0, threshold = least, isClear = false; i <= count; i++) {
    if (i % STEPS_PER_STRETCH === 0)
      threshold = Math.max(least, speechAround(stretches, stretch++) - BREATH);
    const level = i < count ? steps[i]! : 0;
    if (level > threshold) {
      isClear ||= level > clear;
      continue;
    }
    if (isClear) {
      const from = block * BLOCK + start * PEAKS_PER_STEP;
      const to = block * BLOCK + i * PEAKS_PER_STEP;
      const last = runs.at(-1);
      if (last && from - last.to < shortestPause) last.to = to;
      else runs.push({ from, to });
    }
    isClear = false;
    start = i + 1;
  }
  return runs;
});

/** The softer of the two sides, so that neither a cough nor a louder phrase hides a soft voice. */
function speechAround(stretches: number[], at: number): number {
  return Math.min(loudestOfFour(stretches, at - 4), loudestOfFour(stretches, at + 1));
}

function loudestOfFour(all: number[], at: number): number {
  return Math.max(all[at] ?? 0, all[at + 1] ?? 0, all[at + 2] ?? 0, all[at + 3] ?? 0);
}
