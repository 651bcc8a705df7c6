/** Finds the sounds that stand out from the room, block by block. Lengths here are counted in peaks. */

import type { Range } from "../edit/editList";
import { remembered, type Envelope } from "./envelope";
import { BYTE, DECIBEL, PEAKS_PER_SECOND, PEAKS_PER_STEP } from "./measure";
import { BLOCK, roomAt, type Room } from "./room";
import { clearLevelOf, runsIn, shortestPauseIn } from "./runs";

/** A sound that has filled this many blocks is parted, so that nothing waits for its end. */
const ENDLESS_BLOCKS = 4;
/** How far a pause is followed. */
const REACH_BLOCKS = (120 * PEAKS_PER_SECOND) / BLOCK;
/** A shorter sound must be loud to count: a faint one is a breath, or a word from the next desk. */
export const BRIEF = 0.6 * PEAKS_PER_SECOND;
const FAINT = 27 * DECIBEL;
/** A syllable stays near its top for this long. A knock has died away by then. */
const SYLLABLE = 0.08 * PEAKS_PER_SECOND;
const NEAR_TOP = 12 * DECIBEL;
/** How fast a top is forgotten: more slowly than a room's echo fades. */
const FORGOTTEN_PER_PEAK = DECIBEL / 2;

/** The sounds that begin in a block, whole and in order. */
export const soundsIn = remembered((envelope, block): Range[] => {
  const runs = runsIn(envelope, block).slice();
  const last = runs.pop();
  if (!last) return [];
  const isTakenOver = runsInto(envelope, block) && !isPartedAt(envelope, block);
  if (isTakenOver && !runs.shift()) return [];
  runs.push({ from: last.from, to: endOfLastRun(envelope, block) });
  const room = roomAt(envelope, block);
  return runs
    .filter((run) => holdsSyllable(envelope, run, room))
    .map(({ from, to }) => ({ from: edgeNear(envelope, from, 1), to: edgeNear(envelope, to, -1) }));
});

/** What `find` gives for the blocks of a range, and on to the nearest find on either side. */
export function foundAround<T extends Range>(
  envelope: Envelope,
  { from, to }: Range,
  find: (envelope: Envelope, block: number) => T[],
): { found: T[]; searched: Range } {
  const blockOf = (peak: number): number =>
    Math.floor(Math.max(0, Math.min(envelope.peakCount, peak)) / BLOCK);
  const lowest = Math.max(0, blockOf(from) - REACH_BLOCKS);
  const highest = Math.min(blockOf(Infinity), blockOf(to) + REACH_BLOCKS);
  const found: T[] = [];
  let first = blockOf(from);
  let next = first;
  while (next <= highest && (found.at(-1)?.from ?? to) <= to) found.push(...find(envelope, next++));
  while (first > lowest && (found[0]?.from ?? from) >= from)
    found.unshift(...find(envelope, --first));
  return {
    found,
    searched: { from: first * BLOCK, to: Math.min(envelope.peakCount, next * BLOCK) },
  };
}

function runsInto(envelope: Envelope, block: number): boolean {
  const before = runsIn(envelope, block - 1).at(-1);
  const after = runsIn(envelope, block)[0];
  return !!before && !!after && after.from - before.to < shortestPauseIn(roomAt(envelope, block));
}

function isPartedAt(envelope: Envelope, block: number): boolean {
  if (block % ENDLESS_BLOCKS !== 0) return false;
  for (let filled = block - ENDLESS_BLOCKS; filled < block; filled++)
    if (runsIn(envelope, filled).length !== 1 || !runsInto(envelope, filled)) return false;
  return true;
}

function endOfLastRun(envelope: Envelope, block: number): number {
  if (!runsInto(envelope, block + 1)) return runsIn(envelope, block).at(-1)!.to;
  const next = runsIn(envelope, block + 1);
  if (isPartedAt(envelope, block + 1)) return next[0]!.from;
  return next.length > 1 ? next[0]!.to : endOfLastRun(envelope, block + 1);
}

function holdsSyllable(envelope: Envelope, { from, to }: Range, room: Room): boolean {
  const least = to - from > BRIEF ? 0 : Math.max(room.murmur, room.voice - FAINT);
  const clear = clearLevelOf(room);
  let top = 0;
  let held = 0;
  // A little at a time, since speech shows itself at once.
  for (let at = from; at < to; at += 3 * SYLLABLE) {
    const levels = envelope.levels(BYTE.band, at, Math.min(to, at + 3 * SYLLABLE));
    for (let i = 0; i < levels.length; i++) {
      const level = levels[i]!;
      top = Math.max(level, top - FORGOTTEN_PER_PEAK);
      held = Math.max(0, level > clear && level > top - NEAR_TOP ? held + 1 : held - 1);
      if (held >= SYLLABLE && top > least) return true;
    }
  }
  return false;
}

/** The exact peak at which the level rises (1) or falls (-1) the most, among the `span` nearest. */
export function edgeNear(
  envelope: Envelope,
  near: number,
  direction: 1 | -1,
  span: number = PEAKS_PER_STEP,
): number {
  const first = near - Math.ceil(span / 2);
  const levels = envelope.levels(BYTE.band, first, first + span + 1);
  let edge = near;
  for (let i = 1, steepest = 0; i <= span; i++) {
    const change = (levels[i]! - levels[i - 1]!) * direction;
    if (change > steepest) edge = first + i;
    steepest = Math.max(steepest, change);
  }
  return edge;
}
