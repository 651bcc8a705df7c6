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

/** A time further off than any wait means that the phone's clock was set back. */
export function isAhead(time: number, now: number, longestWaitMs: number): boolean {
  return time > now && time <= now + longestWaitMs;
}

/** The phone writes its times in UTC, so they compare as text, which spares parsing thousands. */
export function byTime(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
