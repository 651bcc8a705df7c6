import type { CancelTimer, Clock } from "../clock";
import { TIMEOUT_MS } from "../office/exchange";

/** Counts time without progress, in the foreground only: a suspended app hears of no progress. */
export class StallWatch {
  /** Whether the app has been in the background since the watch started. */
  sawBackground = false;
  private isWatching = false;
  private limitMs = TIMEOUT_MS;
  private cancelTimer: CancelTimer | undefined;

  constructor(
    private readonly clock: Clock,
    private foreground: boolean,
    private readonly onStall: (afterMs: number) => void,
  ) {}

  start(): void {
    this.isWatching = true;
    this.countAnew(TIMEOUT_MS);
  }

  stop(): void {
    this.isWatching = false;
    this.cancelTimer?.();
  }

  setForeground(foreground: boolean): void {
    if (foreground === this.foreground) return;
    this.foreground = foreground;
    this.countAnew(this.limitMs);
  }

  countAnew(limitMs: number): void {
    if (!this.isWatching) return;
    this.limitMs = limitMs;
    this.cancelTimer?.();
    if (this.foreground) this.cancelTimer = this.clock.after(limitMs, () => this.onStall(limitMs));
    else this.sawBackground = true;
  }
}
