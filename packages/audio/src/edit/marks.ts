import type { Range } from "./editList";

export interface Marks {
  start: number | null;
  end: number | null;
}

export const NO_MARKS: Marks = { start: null, end: null };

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

/** What Cut would remove. A start mark alone reaches to the end. */
export function markedRange({ start, end }: Marks, length: number): Range | null {
  const to = end ?? length;
  return start !== null && start < to ? { from: start, to } : null;
}
