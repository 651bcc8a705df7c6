/** Where a block stands out from its room. Lengths here are counted in peaks. */

import type { Range } from "../edit/editList";
import { remembered } from "./envelope";
import { DECIBEL, PEAKS_PER_SECOND, PEAKS_PER_STEP } from "./measure";
import { BLOCK, STEPS_PER_STRETCH, levelsAround, levelsIn, roomAt, type Room } from "./room";

/** Longer than the silence inside a word, such as the one before a "p" or a "t". */
export const SHORTEST_PAUSE = 0.25 * PEAKS_PER_SECOND;
/** Noise hides the soft sounds on both sides of that silence too. */
const SHORTEST_PAUSE_IN_NOISE = 0.45 * PEAKS_PER_SECOND;
// How far the voice is above the threshold when no soft sound is hidden, and when all are.
const QUIET = 26 * DECIBEL;
const NOISY = 18 * DECIBEL;
const LEAST_BELOW_VOICE = 9.5 * DECIBEL;
/** This far below the speech on both its sides, a sound is breath or echo. */
const BREATH = 30 * DECIBEL;

function thresholdOf({ noise, unrest, voice }: Room): number {
  return Math.max(noise, Math.min(noise + 0.7 * unrest, voice - LEAST_BELOW_VOICE)) + DECIBEL / 2;
}

/** A sound reaches down to the threshold, but only counts if it also rises above this. */
export function clearLevelOf(room: Room): number {
  return Math.floor(thresholdOf(room) + (room.unrest + DECIBEL) / 2);
}

export function shortestPauseIn(room: Room): number {
  const hidden = (QUIET - (room.voice - thresholdOf(room))) / (QUIET - NOISY);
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
  const clear = clearLevelOf(room);
  const { steps: sorted, stretches } = levelsAround(envelope, block);
  const loudestBreath = Math.ceil(sorted.at(-1)! - BREATH);
  const earlier = levelsIn(envelope, block - 1).steps.length;

  const runs: Range[] = [];
  for (let i = 0, start = 0, isClear = false; i <= count; i++) {
    const level = i < count ? steps[i]! : 0;
    const isSound =
      level > least &&
      (level > loudestBreath || level > speechAround(stretches, earlier + i) - BREATH);
    if (isSound) {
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
function speechAround(stretches: number[], step: number): number {
  const at = Math.floor(step / STEPS_PER_STRETCH);
  return Math.min(loudestOfFour(stretches, at - 4), loudestOfFour(stretches, at + 1));
}

function loudestOfFour(all: number[], at: number): number {
  return Math.max(all[at] ?? 0, all[at + 1] ?? 0, all[at + 2] ?? 0, all[at + 3] ?? 0);
}
