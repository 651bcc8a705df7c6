import type { Range } from "./editList";

export interface Marks {
  start: number | null;
  end: number | null;
}

export const NO_MARKS: Marks = { start: null, end: null };

export function hasMark({ start, end }: Marks): boolean {
  return start !== null || end !== null;
}

/** A whole sample inside a recording of that length. */
export function within(position: number, length: number): number {
  return Math.max(0, Math.min(length, Math.round(position)));
}

/** Keeps the marks inside the recording, and swaps them if they are reversed. */
export function tidyMarks(marks: Marks, length: number): Marks {
  const start = marks.start === null ? null : within(marks.start, length);
  const end = marks.end === null ? null : within(marks.end, length);
  return start !== null && end !== null && start > end
    ? { start: end, end: start }
    : { start, end };
}

/** A mark beyond the far end of a range begins a new range. A lone start may be closed backwards. */
export function withMark({ start, end }: Marks, edge: keyof Marks, at: number): Marks {
  if (edge === "start") return { start: at, end: end !== null && at < end ? end : null };
  if (start === null || start < at) return { start, end: at };
  return end === null ? { start: at, end: start } : { start: null, end: at };
}

/** A start mark alone reaches to the end, and an end mark alone from the start. */
export function markedRange(marks: Marks, length: number): Range | null {
  const range = { from: marks.start ?? 0, to: marks.end ?? length };
  return hasMark(marks) && range.from < range.to ? range : null;
}
