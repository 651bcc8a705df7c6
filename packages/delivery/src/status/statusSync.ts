/** Follows sent dictations through the office while the app is in the foreground. */

import AsyncLock from "async-lock";
import { millisecondsInHour } from "date-fns/constants";
import type { CancelTimer, Clock } from "../clock";
import { type DeviceState, isWorthRetryingNow } from "../deviceState";
import type { DictationStore } from "../dictationStore";
import type { OfficeApi } from "../office/officeApi";
import { isOfficeError, OfficeError } from "../office/officeError";
import { applyStatus, dropped } from "./applyStatus";
import { removeAudio, withExpiredAudio } from "./cleanUp";
import { isSent, POLL_MS, PollPlan, type SentDictation, worthRefreshing } from "./pollPlan";

const REQUESTS_AT_ONCE = 4;
const OFFLINE = "You are offline.";
const NOT_SAVED = "A new status could not be saved on this phone. Free some space and try again.";

export interface StatusSyncOptions {
  api: OfficeApi;
  store: DictationStore;
  clock: Clock;
  device: DeviceState;
  /** The sign-in was refused, and polling has stopped. */
  onRefused(reason: string): void;
  /** A poll or the clean-up could not write to the phone. An office that does not answer is no error. */
  onError(error: unknown): void;
}

export class StatusSync {
  private readonly plan = new PollPlan();
  /** One round at a time, so that an older answer never lands on a newer one. */
  private readonly lock = new AsyncLock();
  private readonly refreshes = new Set<AbortController>();
  private readonly watchedIds = new Set<string>();
  private poll: AbortController | null = null;
  private device: DeviceState;
  private isRunning = false;
  private cleanedAt = -Infinity;
  private warnedAt = -Infinity;
  private cancelTimer: CancelTimer | undefined;

  constructor(private readonly options: StatusSyncOptions) {
    this.device = options.device;
  }

  start(): void {
    this.isRunning = true;
    void this.tick();
  }

  /** Resolves once nothing more will be asked or saved. */
  stop(): Promise<void> {
    this.isRunning = false;
    this.cancelTimer?.();
    this.poll?.abort();
    for (const refresh of this.refreshes) refresh.abort();
    return this.lock.acquire("round", () => Promise.resolve());
  }

  setDeviceState(device: DeviceState): void {
    const askNow = isWorthRetryingNow(this.device, device);
    this.device = device;
    if (!askNow) return;
    this.plan.rotateNext();
    void this.tick();
  }

  /** Asks about one dictation of any age, now and in every poll, until the result is called. */
  watch(id: string): () => void {
    this.watchedIds.add(id);
    void this.tick();
    return () => void this.watchedIds.delete(id);
  }

  /**
   * Asks about all that may have changed, and about `shownIds` at any age. It saves every answer
   * that it gets, then rejects with an `OfficeError` if one was missing.
   */
  async refresh(shownIds: readonly string[] = []): Promise<void> {
    if (this.device.connection === "offline") throw new OfficeError("unreachable", OFFLINE);
    const { store, clock } = this.options;
    const refresh = new AbortController();
    this.refreshes.add(refresh);
    this.poll?.abort();
    const [failure] = await this.lock.acquire("round", async () =>
      this.askAbout(shownIds, await worthRefreshing(store, clock.now()), refresh.signal),
    );
    this.refreshes.delete(refresh);
    if (failure) throw failure;
  }

  private async tick(): Promise<void> {
    this.cancelTimer?.();
    if (!this.isRunning || !this.device.foreground || this.poll) return;
    const { store, clock, onError } = this.options;
    const { signal } = (this.poll = new AbortController());
    await this.lock
      .acquire("round", async () => {
        await this.cleanUp(signal);
        if (this.device.connection === "offline") return;
        const due = await this.plan.next(store, clock.now());
        const failures = await this.askAbout([...this.watchedIds], due, signal);
        const unsaved = failures.find(({ kind }) => kind === "local");
        // A full disk fails every poll, and the author need not hear of it every few seconds.
        if (unsaved && isAnHourFrom(this.warnedAt, clock.now())) {
          this.warnedAt = clock.now();
          onError(unsaved);
        }
      })
      .catch(onError);
    this.poll = null;
    if (this.isRunning) this.cancelTimer = clock.after(POLL_MS, () => void this.tick());
  }

  private async cleanUp(signal: AbortSignal): Promise<void> {
    const { store, clock, onError } = this.options;
    const now = clock.now();
    if (!isAnHourFrom(this.cleanedAt, now)) return;
    for (const { id } of await withExpiredAudio(store, now)) {
      if (signal.aborted) return;
      await removeAudio(store, id).catch(onError);
    }
    this.cleanedAt = now;
  }

  private async askAbout(
    ids: readonly string[],
    others: SentDictation[],
    signal: AbortSignal,
  ): Promise<OfficeError[]> {
    const { store, onRefused } = this.options;
    const waiting = ids
      .map((id) => store.get(id))
      .filter(isSent)
      .concat(others.filter(({ id }) => !ids.includes(id)));
    const failures: OfficeError[] = [];
    const askInSequence = async (): Promise<void> => {
      for (let next = waiting.shift(); next && !signal.aborted; next = waiting.shift()) {
        try {
          await this.ask(next, signal);
        } catch (error) {
          if (signal.aborted) return;
          const isItsOwn = isOfficeError(error, "rejected");
          // The office may have archived a done dictation, or the author removed it meanwhile.
          if ((isItsOwn && next.state === "done") || !store.get(next.id)) continue;
          failures.push(
            error instanceof OfficeError
              ? error
              : new OfficeError("local", NOT_SAVED, { cause: error }),
          );
          // Any other failure would most likely meet all that are waiting too.
          if (!isItsOwn) return;
        }
      }
    };
    await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, askInSequence));
    const refusal = failures.find(({ kind }) => kind === "refused");
    if (refusal && !signal.aborted) {
      void this.stop();
      onRefused(refusal.message);
    }
    return failures;
  }

  private async ask({ id, serverId }: SentDictation, signal: AbortSignal): Promise<void> {
    const { api, store, clock } = this.options;
    this.plan.noteAsked(id, clock.now());
    try {
      await applyStatus(store, id, await api.getStatus(serverId, signal), clock.now());
    } catch (error) {
      if (!(error instanceof OfficeError && error.kind === "dropped")) throw error;
      await store.update(id, (current) => dropped(current, error, clock.now()));
    }
  }
}

/** Either way round, since the phone's clock can be set back. */
function isAnHourFrom(then: number, now: number): boolean {
  return Math.abs(now - then) >= millisecondsInHour;
}
