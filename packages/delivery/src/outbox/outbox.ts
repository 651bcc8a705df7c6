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
import { type Dictation, isInQueue } from "../dictation";
import { Attempt, type AttemptOptions, type Failure } from "./attempt";
import { CONSEQUENCES } from "./consequences";
import { queueOf, Schedule } from "./schedule";
import { frozen, interrupted, retried, returnedToDrafts } from "./transitions";

export interface OutboxOptions extends AttemptOptions {
  device: DeviceState;
  /** Keeps the app from being suspended while `job` runs, as far as the system allows. */
  withBackgroundTime?<Result>(job: () => Promise<Result>): Promise<Result>;
  /** The whole picture each time. A dictation that only waits for its turn has no entry. */
  onProgress(byId: Record<string, SendProgress>): void;
  /** The sign-in was refused. The outbox has stopped, and its dictations stay queued. */
  onRefused(reason: string): void;
  /** Trouble that no record can show, such as a failed save. The dictation is tried again later. */
  onError(error: unknown): void;
}

export class Outbox {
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

  constructor(private readonly options: OutboxOptions) {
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

  /** Ends every wait, but for one that the office asked for. */
  syncNow(): void {
    const { store, onError } = this.options;
    this.retry(...queueOf(store.all()).map(({ id }) => id)).catch(onError);
  }

  /** Resolves once the dictation is safely queued. Rejects with the send check's problems. */
  send(id: string, recipients: readonly Recipient[], frozenEdits: string): Promise<void> {
    return this.enqueue([id], (draft) =>
      frozen(draft, recipients, frozenEdits, this.options.clock.now()),
    );
  }

  /** Gives a failed dictation a full set of retries, or ends a queued one's wait for its next. */
  retry(...ids: string[]): Promise<void> {
    return this.enqueue(ids, (dictation) => retried(dictation, this.options.clock.now()));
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

  private async enqueue(ids: string[], change: (current: Dictation) => Dictation): Promise<void> {
    try {
      for (const id of ids)
        await this.lock.acquire("queue", () => this.options.store.update(id, change));
    } finally {
      this.schedule.endPauses();
      this.advance();
    }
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
    const { withBackgroundTime = (job) => job() } = this.options;
    const attempt = new Attempt(dictation, this.options, this.device, () => this.publish());
    this.attempt = attempt;
    try {
      const failure = await withBackgroundTime(() => attempt.run());
      if (failure) this.applyFailure(failure);
      else this.schedule.obstacle = null;
    } catch (error) {
      this.schedule.pause(dictation.id);
      this.options.onError(error);
    } finally {
      this.attempt = null;
      this.advance();
    }
  }

  private applyFailure({ error, dictation, brokeInBackground }: Failure): void {
    const { queue } = CONSEQUENCES[error.kind];
    if (queue === "waits" || error.busyUntil) return this.schedule.pauseAll(error, dictation);
    this.schedule.obstacle = null;
    if (brokeInBackground && !this.device.foreground) this.schedule.pause(dictation.id);
    if (queue === "needsSignIn" && this.isRunning) {
      this.isRunning = false;
      this.options.onRefused(error.message);
    }
  }

  private publish(): void {
    const byId: Record<string, SendProgress> = {};
    for (const dictation of this.isRunning ? this.options.store.all().filter(isInQueue) : []) {
      const progress = this.progressOf(dictation);
      if (progress) byId[dictation.id] = progress;
    }
    this.options.onProgress(byId);
  }

  private progressOf(dictation: Dictation): SendProgress | null {
    const isCurrent = this.attempt?.dictation.id === dictation.id;
    const progress = this.attempt?.progress;
    if (isCurrent && progress) return progress;
    const blocker = uploadBlocker(this.device);
    if (blocker) return { kind: "waiting", reason: blocker };
    const obstacle = progress ? null : this.schedule.obstacle?.error;
    const at = this.schedule.notBefore(dictation);
    if (obstacle?.kind === "unreachable") return { kind: "waiting", reason: "unreachable" };
    if (obstacle) return { kind: "waiting", reason: "heldUp", message: obstacle.message, at };
    if (isCurrent) return { kind: "connecting" };
    return at === null ? null : { kind: "retrying", at };
  }
}
