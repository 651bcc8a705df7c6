const BEAT_MS = 100;

export interface Watchdog {
  /** Starts the wait anew. */
  feed(patienceMs: number): void;
  stop(): void;
}

/**
 * Calls `onOverdue` once, unless it is fed in time. It counts beats and not the clock: after the
 * app was busy or suspended, the answer that it waits for may be next in line.
 */
export function startWatchdog(patienceMs: number, onOverdue: () => void): Watchdog {
  let leftMs = patienceMs;
  const stop = (): void => clearInterval(timer);
  const timer = setInterval(() => {
    leftMs -= BEAT_MS;
    if (leftMs > 0) return;
    stop();
    onOverdue();
  }, BEAT_MS);
  return { feed: (ms) => void (leftMs = ms), stop };
}
