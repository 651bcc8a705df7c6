/** The loudness of an edited recording, for drawing it, finding its pauses and levelling it. */

import type { EditList } from "../edit/editList";
import type { Peaks } from "../takes/peaks";
import { BYTE, PEAKS_PER_SECOND } from "./measure";

export interface Envelope {
  length: number;
  samplesPerPeak: number;
  /** The length in peaks. */
  peakCount: number;
  /** Where one piece of a take meets another, in order. */
  joins: number[];
  /** Those after `from`, up to and at `to`. */
  joinsBetween(from: number, to: number): number[];
  /** The raw level at a sample. 0 outside the recording. */
  peakAt(position: number): number;
  /** One byte of every `stride`th peak from `from` up to `to`. 0 outside the recording. */
  levels(byte: number, from: number, to: number, stride?: number): Uint8Array;
  /** What `remembered` functions have found out. */
  memory: Map<unknown, Map<number, unknown>>;
}

export function envelopeOf(list: EditList, peaks: Peaks, sampleRate: number): Envelope {
  const samplesPerPeak = sampleRate / PEAKS_PER_SECOND;
  let length = 0;
  const ends = list.map((segment) => (length += segment.length));
  const joins = ends.slice(0, -1);
  const peakCount = Math.ceil(length / samplesPerPeak);
  // Callers walk along the recording, so the segment they want is at or near the last one.
  let index = 0;

  function walkTo(position: number): number {
    while (index < joins.length && position >= joins[index]!) index++;
    while (index > 0 && position < joins[index - 1]!) index--;
    return index;
  }

  function storedAt(position: number): number {
    const { take, start, length } = list[walkTo(position)]!;
    return take + Math.floor((start + length - (ends[index]! - position)) / samplesPerPeak);
  }

  function levels(byte: number, from: number, to: number, stride: number = 1): Uint8Array {
    const countUpTo = (peak: number): number =>
      Math.max(0, Math.ceil((Math.min(peak, to) - from) / stride));
    const found = new Uint8Array(countUpTo(to));
    for (let filled = countUpTo(0), count = countUpTo(peakCount); filled < count;) {
      const first = storedAt((from + filled * stride) * samplesPerPeak);
      const until = countUpTo(Math.ceil(ends[index]! / samplesPerPeak));
      peaks.copy(byte, first, stride, found, { from: filled, to: until });
      filled = until;
    }
    return found;
  }

  return {
    length,
    samplesPerPeak,
    peakCount,
    joins,
    joinsBetween: (from, to) => joins.slice(walkTo(from), walkTo(to)),
    peakAt: (at) => (at < 0 || at >= length ? 0 : peaks.at(storedAt(at), BYTE.raw)),
    levels,
    memory: new Map(),
  };
}

type Finding<T> = (envelope: Envelope, key: number) => T;

/** An envelope never changes, so `find` need run only once for each key. */
export function remembered<T>(find: Finding<T>): Finding<T> {
  return (envelope, key) => {
    let found = envelope.memory.get(find);
    if (!found) envelope.memory.set(find, (found = new Map()));
    if (!found.has(key)) found.set(key, find(envelope, key));
    return found.get(key) as T;
  };
}
