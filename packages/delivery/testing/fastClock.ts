import { type Clock, systemClock } from "../src";

/** A phone's time that runs fast, so that its timeouts and retry delays pass quickly. */
export function fastClock(speed: number): Clock {
  const startedAt = Date.now();
  return {
    now: () => startedAt + (Date.now() - startedAt) * speed,
    after: (delayMs, callback) => systemClock.after(delayMs / speed, callback),
  };
}
