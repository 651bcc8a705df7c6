/** The queue's order, and how long each dictation has to wait. */

import { byTime, type Clock, isAhead } from "../clock";
import { logOf } from "../deliveryLog";
import { isInQueue, type Dictation } from "../dictation";
import type { OfficeError } from "../office/officeError";
import { LONGEST_BUSY_MS } from "../office/reply";

const FIRST_PAUSE_MS = 5_000;
const LONGEST_PAUSE_MS = 30_000;

/** Priority first, then oldest. It includes `uploading`, which a failed save can leave behind. */
export function queueOf(dictations: readonly Dictation[]): Dictation[] {
  return dictations
    .filter(isInQueue)
    .sort(
      (a, b) =>
        Number(b.priority) - Number(a.priority) || byTime(logOf(a).queuedAt, logOf(b).queuedAt),
    );
}

/** Adds the pauses that use up no retry, and so need not outlive the app, to the stored retry times. */
export class Schedule {
  /** What stopped the last attempt, if it would stop any other too. */
  obstacle: { error: OfficeError; pauseMs: number; until: number } | null = null;
  private readonly pausedUntil = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  /** When the dictation may next be tried, or null if it may now. */
  notBefore(dictation: Dictation): number | null {
    const times = [
      retryTimeOf(dictation),
      this.pausedUntil.get(dictation.id) ?? 0,
      this.obstacle?.until ?? 0,
    ];
    const ahead = times.filter((time) => isAhead(time, this.clock.now(), LONGEST_BUSY_MS));
    return ahead.length > 0 ? Math.max(...ahead) : null;
  }

  /** All wait at least as long as the office asks, and as the dictation that met the obstacle must. */
  pauseAll(error: OfficeError, met: Dictation): void {
    const pauseMs = this.obstacle
      ? Math.min(this.obstacle.pauseMs * 2, LONGEST_PAUSE_MS)
      : FIRST_PAUSE_MS;
    const until = Math.max(
      this.clock.now() + pauseMs,
      error.busyUntil ?? 0,
      this.notBefore(met) ?? 0,
    );
    this.obstacle = { error, pauseMs, until };
  }

  pause(id: string): void {
    this.pausedUntil.set(id, this.clock.now() + LONGEST_PAUSE_MS);
  }

  /** The obstacle's reason stays, so that rows do not flicker while the office is probed again. */
  endPauses(): void {
    this.pausedUntil.clear();
    if (this.obstacle) this.obstacle = { ...this.obstacle, pauseMs: FIRST_PAUSE_MS / 2, until: 0 };
  }
}

function retryTimeOf(dictation: Dictation): number {
  const { retryAt } = logOf(dictation);
  return retryAt ? Date.parse(retryAt) : 0;
}
