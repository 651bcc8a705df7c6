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
  /** The joins at which the author did more than pause and go on. */
  readonly corrections: number[];
  /** The joins after `from`, up to and at `to`. */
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
  let corrections: number[] | undefined;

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
    const found = new Uint8Array(to > from ? Math.ceil((to - from) / stride) : 0);
    const end = Math.min(to, peakCount);
    for (let filled = from < 0 ? Math.ceil(-from / stride) : 0; from + filled * stride < end;) {
      const first = storedAt((from + filled * stride) * samplesPerPeak);
      const until = Math.ceil((Math.min(end, ends[index]! / samplesPerPeak) - from) / stride);
      peaks.copy(byte, first, stride, found, { from: filled, to: until });
      filled = until;
    }
    return found;
  }

  /** Whether a take begins here that was made straight after the whole of the one before. */
  function goesOnAt(join: number): boolean {
    const [before, after] = [list[join]!, list[join + 1]!];
    const end = before.take + Math.ceil((before.start + before.length) / samplesPerPeak);
    // A converted take uses up one number more.
    return after.start === 0 && (after.take === end + 1 || after.take === end + 2);
  }

  return {
    length,
    samplesPerPeak,
    peakCount,
    joins,
    get corrections() {
      return (corrections ??= joins.filter((_, join) => !goesOnAt(join)));
    },
    joinsBetween: (from, to) => joins.slice(walkTo(from), walkTo(to)),
    peakAt: (at) => (at < 0 || at >= length ? 0 : peaks.at(storedAt(at), BYTE.raw)),
    levels,
    memory: new Map(),
  };
}

type Finding<T> = (envelope: Envelope, key: number) => T;

/** An envelope never changes, so `find` need run only once for each key. */
export function remembered<T extends object>(find: Finding<T>): Finding<T> {
  return (envelope, key) => {
    let found = envelope.memory.get(find);
    if (!found) envelope.memory.set(find, (found = new Map()));
    let value = found.get(key) as T | undefined;
    if (!value) found.set(key, (value = find(envelope, key)));
    return value;
  };
}
