/** Delivers one author's queued dictations, one at a time. */

import { type Recipient } from "@dictation/protocol";
import AsyncLock from "async-lock";
import type { CancelTimer } from "../clock";
import {
  type SendProgress,
  type DeviceState,
  isWorthRetryingNow,
  uploadBlocker,
} from "../deviceState";
import type { Dictation } from "../dictation";
import { Attempt, type AttemptOptions, type Outcome } from "./attempt";
import { queueOf, Schedule } from "./schedule";
import { frozen, interrupted, retried, returnedToDrafts } from "./transitions";

export interface OutboxOptions extends AttemptOptions {
  device: DeviceState;
  /** The whole picture each time. A dictation that only waits for its turn has no entry. */
  onProgress(byId: Record<string, SendProgress>): void;
  /** The sign-in was refused. The outbox has stopped, and its dictations stay queued. */
  onRefused(): void;
  /** Trouble that no record can show, such as a failed save. The dictation is tried again later. */
  onError(error: unknown): void;
}

export class Outbox {
  private readonly options: OutboxOptions;
  private readonly schedule: Schedule;
  /** A new Send must not begin to encode while the last one's file is still being removed. */
  private readonly lock = new AsyncLock();
  private device: DeviceState;
  private isRunning = false;
  /** Still queued in the store while its return to Drafts is being saved, but not to be tried. */
  private returningId: string | null = null;
  private attempt: Attempt | null = null;
  private attemptEnded: Promise<void> = Promise.resolve();
  private cancelTimer: CancelTimer | undefined;

  constructor(options: OutboxOptions) {
    this.options = options;
    this.device = options.device;
    this.schedule = new Schedule(options.clock);
  }

  /** Requeues what was uploading when the app ended, and begins to send. */
  async start(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    const { store, onError } = this.options;
    await Promise.all(
      queueOf(store.all()).map(({ id }) => store.update(id, interrupted).catch(onError)),
    );
    this.advance();
  }

  /** Resolves once nothing more will be sent or saved. It uses up no retry. */
  async stop(): Promise<void> {
    this.isRunning = false;
    this.attempt?.cancel();
    this.advance();
    await this.attemptEnded;
  }

  setDeviceState(device: DeviceState): void {
    if (isWorthRetryingNow(this.device, device)) this.schedule.endPauses();
    this.device = device;
    this.attempt?.setDeviceState(device);
    this.advance();
  }

  /** Tries an unreachable office again at once. */
  syncNow(): void {
    this.schedule.endPauses();
    this.advance();
  }

  /** Resolves once the dictation is safely queued. Rejects with the send check's problems. */
  send(id: string, recipients: readonly Recipient[], frozenEdits: string): Promise<void> {
    return this.enqueue(id, (draft) =>
      frozen(draft, recipients, frozenEdits, this.options.clock.now()),
    );
  }

  /** Gives a failed dictation a full set of retries, or ends a queued one's wait for its next. */
  retry(id: string): Promise<void> {
    return this.enqueue(id, (dictation) => retried(dictation, this.options.clock.now()));
  }

  /** Rejects if the office may hold the dictation. */
  returnToDrafts(id: string): Promise<void> {
    const { store, clock, onError } = this.options;
    return this.lock.acquire("queue", async () => {
      let encodedPath: string | undefined;
      this.returningId = id;
      try {
        await store.update(id, (current) => {
          const draft = returnedToDrafts(current, clock.now());
          encodedPath = current.audio?.path;
          if (this.attempt?.dictation.id === id) this.attempt.cancel();
          return draft;
        });
      } finally {
        this.returningId = null;
        this.advance();
      }
      if (encodedPath) await store.removeFile(encodedPath).catch(onError);
    });
  }

  private async enqueue(id: string, change: (current: Dictation) => Dictation): Promise<void> {
    await this.lock.acquire("queue", () => this.options.store.update(id, change));
    this.syncNow();
  }

  /** Begins the next attempt, or sets a timer for it. */
  private advance(): void {
    const { store, clock } = this.options;
    this.cancelTimer?.();
    if (this.isRunning && !this.attempt && !uploadBlocker(this.device)) {
      const queue = queueOf(store.all()).filter(({ id }) => id !== this.returningId);
      const times = queue.map((dictation) => this.schedule.notBefore(dictation) ?? 0);
      const next = queue[times.indexOf(0)];
      if (next) this.attemptEnded = this.work(next);
      else if (queue.length > 0) {
        this.cancelTimer = clock.after(Math.min(...times) - clock.now(), () => this.advance());
      }
    }
    this.publish();
  }

  private async work(dictation: Dictation): Promise<void> {
    this.attempt = new Attempt(dictation, this.options, this.device, () => this.publish());
    try {
      this.applyOutcome(await this.attempt.run(), dictation.id);
    } catch (error) {
      this.schedule.pause(dictation.id);
      this.options.onError(error);
    } finally {
      this.attempt = null;
      this.advance();
    }
  }

  private applyOutcome(outcome: Outcome, id: string): void {
    if (outcome === "unreachable" || outcome === "secretsLocked")
      return this.schedule.pauseAll(outcome);
    this.schedule.obstacle = null;
    if (outcome === "brokeInBackground" && !this.device.foreground) this.schedule.pause(id);
    if (outcome === "refused" && this.isRunning) {
      this.isRunning = false;
      this.options.onRefused();
    }
  }

  private publish(): void {
    const byId: Record<string, SendProgress> = {};
    for (const dictation of this.isRunning ? queueOf(this.options.store.all()) : []) {
      const progress = this.progressOf(dictation);
      if (progress) byId[dictation.id] = progress;
    }
    this.options.onProgress(byId);
  }

  private progressOf(dictation: Dictation): SendProgress | null {
    const isCurrent = this.attempt?.dictation.id === dictation.id;
    const progress = this.attempt?.progress;
    if (isCurrent && progress) return progress;
    const reason = uploadBlocker(this.device) ?? (progress ? null : this.schedule.obstacle?.reason);
    if (reason) return { kind: "waiting", reason };
    if (isCurrent) return { kind: dictation.audio ? "uploading" : "preparing", fraction: 0 };
    const at = this.schedule.notBefore(dictation);
    return at === null ? null : { kind: "retrying", at };
  }
}
