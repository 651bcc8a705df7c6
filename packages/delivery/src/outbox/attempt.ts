/** One step for one dictation: a probe of the office, then either the encoding or the upload. */

import { type Codec, messageOf } from "@dictation/protocol";
import type { Clock } from "../clock";
import { logOf } from "../deliveryLog";
import { type DeviceState, uploadBlocker } from "../deviceState";
import type { Dictation } from "../dictation";
import type { DictationStore } from "../dictationStore";
import { TIMEOUT_MS } from "../office/exchange";
import { roomForBody } from "../office/multipartBody";
import { type OfficeApi, uploadOf } from "../office/officeApi";
import { OfficeError, signInRefused } from "../office/officeError";
import { StallWatch } from "./stallWatch";
import { acknowledged, afterFailure, attempted, interrupted } from "./transitions";

/** Renders, encodes and checks the audio. It rejects with a sentence for the author. */
export type PrepareAudio = (
  dictation: Dictation,
  job: { codecs: Codec[]; signal: AbortSignal; onProgress(fraction: number): void },
) => Promise<NonNullable<Dictation["audio"]>>;

export interface AttemptOptions {
  api: OfficeApi;
  store: DictationStore;
  clock: Clock;
  authorCode: string;
  prepareAudio: PrepareAudio;
  /** Frees what storage can be spared, until this much is free. */
  makeRoom?(bytes: number): Promise<unknown>;
}

/** How an attempt went wrong, and the record as that left it. */
export interface Failure {
  error: OfficeError;
  dictation: Dictation;
  brokeInBackground: boolean;
}

const WRONG_CODEC =
  "Your office does not take this audio format. Ask it to accept Opus, or dictate on a phone.";

export class Attempt {
  /** Null until the office has answered the probe. */
  progress: { kind: "preparing" | "uploading"; fraction: number } | null = null;
  private readonly controller = new AbortController();
  private readonly stallWatch: StallWatch;

  constructor(
    readonly dictation: Dictation,
    private readonly options: AttemptOptions,
    private device: DeviceState,
    private readonly onProgress: () => void,
  ) {
    this.stallWatch = new StallWatch(options.clock, device.foreground, (afterMs) => {
      const what =
        this.progress?.fraction === 1
          ? "The office did not confirm the upload within"
          : "The upload made no progress for";
      this.controller.abort(new OfficeError("broken", `${what} ${afterMs / 1000} seconds.`));
    });
  }

  /** Rejects only with trouble that is not the office's, such as a failed save. */
  async run(): Promise<Failure | null> {
    const { api, authorCode } = this.options;
    const { signal } = this.controller;
    try {
      const { profile, codecs } = await api.pair(signal);
      if (profile.authorCode !== authorCode) throw signInRefused();
      signal.throwIfAborted();
      // Encoding can take minutes, so the upload gets a probe and a turn in the queue of its own.
      await (this.dictation.audio ? this.upload(codecs) : this.prepare(codecs));
      return null;
    } catch (caught) {
      const error: unknown = signal.aborted ? signal.reason : caught;
      if (error instanceof OfficeError) return this.recordFailure(error);
      if (!signal.aborted) throw error;
      if (this.options.store.get(this.dictation.id)) await this.update(interrupted);
      return null;
    }
  }

  cancel(): void {
    this.controller.abort();
  }

  setDeviceState(device: DeviceState): void {
    this.stallWatch.setForeground(device.foreground);
    // A transfer that began without Wi-Fi only may be one that cannot be stopped in the background.
    const mustEnd = uploadBlocker(device) || (device.wifiOnly && !this.device.wifiOnly);
    if (mustEnd && this.progress?.kind !== "preparing") this.cancel();
    this.device = device;
  }

  private async prepare(codecs: Codec[]): Promise<void> {
    const { prepareAudio, store } = this.options;
    const job = {
      codecs,
      signal: this.controller.signal,
      onProgress: this.beginPhase("preparing"),
    };
    const audio = await prepareAudio(this.dictation, job).catch((cause: unknown) => {
      throw new OfficeError("local", messageOf(cause), { cause });
    });
    try {
      await this.updateUnlessCancelled((current) => ({ ...current, audio }));
    } catch (error) {
      await store.removeFile(audio.path);
      throw error;
    }
  }

  private async upload(codecs: Codec[]): Promise<void> {
    const { api, authorCode, clock, makeRoom } = this.options;
    const upload = uploadOf(this.dictation, authorCode);
    if (!codecs.includes(upload.audio.codec)) throw new OfficeError("local", WRONG_CODEC);
    const report = this.beginPhase("uploading");
    // A slow office gets through in the end: each attempt waits twice as long for the receipt.
    const receiptMs = TIMEOUT_MS * 2 ** logOf(this.dictation).failures;
    await makeRoom?.(roomForBody(upload));
    const transfer = api.upload(upload, {
      signal: this.controller.signal,
      wifiOnly: this.device.wifiOnly,
      beforeFirstByte: async () => {
        await this.updateUnlessCancelled(attempted);
        this.stallWatch.start();
      },
      onProgress: (fraction) => {
        this.stallWatch.countAnew(fraction < 1 ? TIMEOUT_MS : receiptMs);
        report(fraction);
      },
    });
    const { serverId } = await transfer.finally(() => this.stallWatch.stop());
    await this.update((current) => acknowledged(current, serverId, clock.now()));
  }

  private async recordFailure(error: OfficeError): Promise<Failure> {
    const { api, clock, store } = this.options;
    const { kind } = error;
    const { audio } = this.dictation;
    const brokeInBackground = kind === "broken" && this.stallWatch.sawBackground;
    const dictation = await this.update((current) =>
      brokeInBackground
        ? interrupted(current)
        : afterFailure(current, this.dictation, error, clock.now()),
    );
    if (kind === "damagedAudio" && audio) await store.removeFile(audio.path);
    // The recipient may have left, and the author will want today's list to choose another.
    if (kind === "rejected" && this.progress)
      await Promise.allSettled([api.pair(this.controller.signal)]);
    return { error, dictation, brokeInBackground };
  }

  /** Returns the phase's progress reporter, which passes on whole percents only. */
  private beginPhase(kind: "preparing" | "uploading"): (fraction: number) => void {
    const report = (exactFraction: number): void => {
      const fraction = Math.floor(exactFraction * 100) / 100;
      if (fraction === this.progress?.fraction) return;
      this.progress = { kind, fraction };
      this.onProgress();
    };
    report(0);
    return report;
  }

  /** The check runs inside the change, so a return to Drafts cannot slip in between. */
  private updateUnlessCancelled(change: (current: Dictation) => Dictation): Promise<Dictation> {
    return this.update((current) => {
      this.controller.signal.throwIfAborted();
      return change(current);
    });
  }

  private update(change: (current: Dictation) => Dictation): Promise<Dictation> {
    return this.options.store.update(this.dictation.id, change);
  }
}
