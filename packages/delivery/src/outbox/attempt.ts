/** One step for one dictation: a probe of the office, then either the encoding or the upload. */

import { messageOf, usableCodecs } from "@dictation/protocol";
import type { Clock } from "../clock";
import { type DeviceState, uploadBlocker } from "../deviceState";
import type { Dictation } from "../dictation";
import type { DictationStore } from "../dictationStore";
import { type OfficeApi, uploadOf } from "../office/officeApi";
import { OfficeError, signInRefused } from "../office/officeError";
import { StallWatch } from "./stallWatch";
import { acknowledged, afterFailure, attempted, interrupted } from "./transitions";

/** Renders, encodes and checks the audio. It rejects with a sentence for the author. */
export type PrepareAudio = (
  dictation: Dictation,
  job: { codecs: string[]; signal: AbortSignal; onProgress(fraction: number): void },
) => Promise<NonNullable<Dictation["audio"]>>;

export interface AttemptOptions {
  api: OfficeApi;
  store: DictationStore;
  clock: Clock;
  authorCode: string;
  prepareAudio: PrepareAudio;
}

/** What an attempt means for the queue. With "recorded", the record says all there is to say. */
export type Outcome =
  | "recorded"
  | "brokeInBackground"
  | "unreachable"
  | "secretsLocked"
  | "refused";

const STALLED = "The upload made no progress for 30 seconds. Check your network and try again.";
const WRONG_CODEC =
  "Your office does not take this audio format. Ask it to accept Opus, or dictate on a phone.";

export class Attempt {
  readonly dictation: Dictation;
  /** Null until the office has answered the probe. */
  progress: { kind: "preparing" | "uploading"; fraction: number } | null = null;
  private readonly options: AttemptOptions;
  private readonly onProgress: () => void;
  private readonly controller = new AbortController();
  private readonly stallWatch: StallWatch;

  constructor(
    dictation: Dictation,
    options: AttemptOptions,
    device: DeviceState,
    onProgress: () => void,
  ) {
    this.dictation = dictation;
    this.options = options;
    this.onProgress = onProgress;
    this.stallWatch = new StallWatch(options.clock, device.foreground, () =>
      this.controller.abort(new OfficeError("broken", STALLED)),
    );
  }

  /** Rejects only with trouble that is not the office's, such as a failed save. */
  async run(): Promise<Outcome> {
    const { api, authorCode } = this.options;
    const { signal } = this.controller;
    try {
      const { profile, codecs } = await api.pair(signal);
      if (profile.authorCode !== authorCode) throw signInRefused();
      signal.throwIfAborted();
      // Encoding can take minutes, so the upload gets a probe and a turn in the queue of its own.
      await (this.dictation.audio ? this.upload(codecs) : this.prepare(codecs));
      return "recorded";
    } catch (caught) {
      const error: unknown = signal.aborted ? signal.reason : caught;
      if (error instanceof OfficeError) return this.recordFailure(error);
      if (!signal.aborted) throw error;
      if (this.options.store.get(this.dictation.id)) await this.update(interrupted);
      return "recorded";
    }
  }

  cancel(): void {
    this.controller.abort();
  }

  setDeviceState(device: DeviceState): void {
    this.stallWatch.setForeground(device.foreground);
    if (uploadBlocker(device) && this.progress?.kind !== "preparing") this.cancel();
  }

  private async prepare(codecs: string[]): Promise<void> {
    const { prepareAudio, store } = this.options;
    const job = {
      codecs,
      signal: this.controller.signal,
      onProgress: this.beginPhase("preparing"),
    };
    const audio = await prepareAudio(this.dictation, job).catch((cause: unknown) => {
      throw new OfficeError("local", messageOf(cause), cause);
    });
    try {
      await this.updateUnlessCancelled((current) => ({ ...current, audio }));
    } catch (error) {
      await store.removeFile(audio.path);
      throw error;
    }
  }

  private async upload(codecs: string[]): Promise<void> {
    const { api, authorCode, clock } = this.options;
    const upload = uploadOf(this.dictation, authorCode);
    if (!usableCodecs(codecs).includes(upload.audio.codec))
      throw new OfficeError("local", WRONG_CODEC);
    const report = this.beginPhase("uploading");
    const transfer = api.upload(upload, {
      signal: this.controller.signal,
      beforeFirstByte: async () => {
        await this.updateUnlessCancelled(attempted);
        this.stallWatch.start();
      },
      onProgress: (fraction) => {
        this.stallWatch.countAnew();
        report(fraction);
      },
    });
    const { serverId } = await transfer.finally(() => this.stallWatch.stop());
    await this.update((current) => acknowledged(current, serverId, clock.now()));
  }

  private async recordFailure(error: OfficeError): Promise<Outcome> {
    const { clock, store } = this.options;
    const { kind } = error;
    if (kind === "broken" && this.stallWatch.sawBackground) {
      await this.update(interrupted);
      return "brokeInBackground";
    }
    await this.update((current) => afterFailure(current, this.dictation, error, clock.now()));
    const { audio } = this.dictation;
    if (kind === "damagedAudio" && audio) await store.removeFile(audio.path);
    return kind === "unreachable" || kind === "secretsLocked" || kind === "refused"
      ? kind
      : "recorded";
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
