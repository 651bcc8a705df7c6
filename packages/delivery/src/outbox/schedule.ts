/** The queue's order, and how long each dictation has to wait. */

import type { Clock } from "../clock";
import { logOf } from "../deliveryLog";
import { isInQueue, type Dictation } from "../dictation";
import { RETRY_DELAYS_MS } from "./transitions";

const FIRST_PAUSE_MS = 5_000;
const LONGEST_PAUSE_MS = 30_000;
const LONGEST_WAIT_MS = Math.max(LONGEST_PAUSE_MS, ...RETRY_DELAYS_MS);

/** Priority first, then oldest. It includes `uploading`, which a failed save can leave behind. */
export function queueOf(dictations: readonly Dictation[]): Dictation[] {
  const queuedAt = (dictation: Dictation): number => Date.parse(logOf(dictation).queuedAt);
  return dictations
    .filter(isInQueue)
    .sort((a, b) => Number(b.priority) - Number(a.priority) || queuedAt(a) - queuedAt(b));
}

/** Adds the pauses that use up no retry, and so need not outlive the app, to the stored retry times. */
export class Schedule {
  /** What stopped the last attempt, if it would stop any other too. */
  obstacle: { reason: "unreachable" | "secretsLocked"; pauseMs: number; until: number } | null =
    null;
  private readonly pausedUntil = new Map<string, number>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** When the dictation may next be tried, or null if it may now. */
  notBefore(dictation: Dictation): number | null {
    const now = this.clock.now();
    const { retryAt } = logOf(dictation);
    const times = [
      retryAt ? Date.parse(retryAt) : 0,
      this.pausedUntil.get(dictation.id) ?? 0,
      this.obstacle?.until ?? 0,
    ];
    // A time further off than any wait means that the phone's clock was set back.
    const ahead = times.filter((time) => time > now && time <= now + LONGEST_WAIT_MS);
    return ahead.length > 0 ? Math.max(...ahead) : null;
  }

  pauseAll(reason: "unreachable" | "secretsLocked"): void {
    const pauseMs = this.obstacle
      ? Math.min(this.obstacle.pauseMs * 2, LONGEST_PAUSE_MS)
      : FIRST_PAUSE_MS;
    this.obstacle = { reason, pauseMs, until: this.clock.now() + pauseMs };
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
