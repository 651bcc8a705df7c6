import type { CancelTimer, Clock } from "../clock";
import { TIMEOUT_MS } from "../office/exchange";

/** Counts time without progress, in the foreground only: a suspended app hears of no progress. */
export class StallWatch {
  /** Whether the app has been in the background since the watch started. */
  sawBackground = false;
  private isWatching = false;
  private foreground: boolean;
  private cancelTimer: CancelTimer | undefined;
  private readonly clock: Clock;
  private readonly onStall: () => void;

  constructor(clock: Clock, foreground: boolean, onStall: () => void) {
    this.clock = clock;
    this.foreground = foreground;
    this.onStall = onStall;
  }

  start(): void {
    this.isWatching = true;
    this.countAnew();
  }

  stop(): void {
    this.isWatching = false;
    this.cancelTimer?.();
  }

  setForeground(foreground: boolean): void {
    if (foreground === this.foreground) return;
    this.foreground = foreground;
    this.countAnew();
  }

  countAnew(): void {
    if (!this.isWatching) return;
    this.cancelTimer?.();
    if (this.foreground) this.cancelTimer = this.clock.after(TIMEOUT_MS, this.onStall);
    else this.sawBackground = true;
  }
}
