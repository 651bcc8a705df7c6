export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since 1970. The user can set it forward or back. */
  now(): number;
  after(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function timestamp(time: number): string {
  return new Date(time).toISOString();
}
