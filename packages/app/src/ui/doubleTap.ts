const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_POINTS = 20;

/** A press by keyboard or screen reader has no point. */
export interface Press {
  control: string;
  time: number;
  x?: number;
  y?: number;
}

/** Whether `next` is a double tap's second half, on a control that the first half put there. */
export function fallsThrough(last: Press | null, next: Press): boolean {
  if (!last?.x || !last.y || !next.x || !next.y || last.control === next.control) return false;
  return (
    next.time - last.time < DOUBLE_TAP_MS &&
    Math.hypot(next.x - last.x, next.y - last.y) < DOUBLE_TAP_POINTS
  );
}
