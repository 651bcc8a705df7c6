import {
  LOW_STORAGE_BYTES,
  Recorder,
  Recording,
  durationMsOf,
  freezeEdits,
  hasSpeech,
  type Mishaps,
  type RecorderOptions,
  type RecordingPlace,
} from "@dictation/audio";
import type { Dictation } from "@dictation/delivery";
import { AUDIO_FORMATS, LIMITS, messageOf } from "@dictation/protocol";
import type { Disk } from "@dictation/storage";
import { observable } from "@legendapp/state";
import AsyncLock from "async-lock";
import type { Dictations } from "../dictations/dictations";
import { clearProblem, reportOutcome, reportProblem } from "../session/problems";
import type { SavedSettings } from "../session/settings";

export interface RecordingDevices extends Pick<
  RecorderOptions,
  "microphone" | "speaker" | "onCue"
> {
  disk: Disk;
}

/** What the author should know about a recording before sending it. */
export interface RecordingReview {
  hasSpeech: boolean;
  mishaps: Mishaps;
  sampleRate: number;
}

/** Lends out each recording of one account to one user at a time: a recorder, the encoder or recovery. */
export class Recordings {
  readonly takeRunning$ = observable(false);
  readonly playing$ = observable(false);
  private readonly lock = new AsyncLock();
  private readonly onScreen = new Map<string, Recorder>();

  constructor(
    private readonly dictations: Dictations,
    private readonly settings: SavedSettings,
    private readonly devices: RecordingDevices,
  ) {}

  withRecording<Result>(
    id: string,
    job: (recording: Recording) => Promise<Result>,
  ): Promise<Result> {
    return this.onceClosed(id, async () => job(await this.open(id)));
  }

  /** Does nothing if the draft has been sent or deleted by the time that its turn comes. */
  withDraft(id: string, job?: (recording: Recording) => Promise<void>): Promise<void> {
    return this.onceClosed(id, async () => {
      if (this.dictations.get(id)?.state !== "draft") return;
      const recording = await this.open(id);
      await job?.(recording);
    });
  }

  async recover(draftIds: string[]): Promise<void> {
    for (const id of draftIds)
      await this.withDraft(id).catch((error: unknown) =>
        reportProblem(`A draft could not be opened. ${messageOf(error)}`, `task open ${id}`),
      );
  }

  onceClosed<Result>(id: string, job: () => Promise<Result>): Promise<Result> {
    return this.lock.acquire(id, job);
  }

  review(id: string): Promise<RecordingReview> {
    return this.atRest(id, async (recording) => {
      await recording.findMissing();
      const { envelope, place } = recording.audio();
      return {
        hasSpeech: hasSpeech(envelope, { from: 0, to: envelope.length }),
        mishaps: recording.mishaps,
        sampleRate: place.sampleRate,
      };
    });
  }

  /** Returns the edit list for the record to keep. */
  freeze(id: string): Promise<string> {
    return this.atRest(id, freezeEdits);
  }

  /** Runs a recorder until `job` resolves. A take that is running then is saved. */
  withRecorder(id: string, job: (recorder: Recorder) => Promise<void>): Promise<void> {
    return this.onceClosed(id, async () => {
      await this.renewIfEmpty(id);
      const recorder = await Recorder.open(this.placeOf(id), {
        ...this.devices,
        mode: this.settings.get().defaultMode,
        onEdited: () =>
          void reportOutcome(
            "save",
            this.dictations.editDraft(id, () => factsOf(recorder.recording)),
          ),
        onStorageLow: () => void this.makeRoom(LOW_STORAGE_BYTES).catch(reportProblem),
      });
      clearProblem(`task open ${id}`);
      recorder.subscribe(() => {
        const { phase, take, listening } = recorder.view;
        this.takeRunning$.set(phase === "starting" || take !== null);
        this.playing$.set(phase === "leadIn" || listening);
      });
      // A record that cannot be saved is no reason to keep the author from the audio.
      this.syncRecord(id, recorder.recording).catch((error) => reportProblem(error, "save"));
      this.onScreen.set(id, recorder);
      await job(recorder);
      this.onScreen.delete(id);
      await recorder.send({ type: "close" });
      await this.syncRecord(id, recorder.recording);
    });
  }

  /** Removes the takes of dictations that the office has, oldest first. False if that is not enough. */
  makeRoom(bytes: number): Promise<boolean> {
    const hasRoom = async (): Promise<boolean> => (await this.devices.disk.freeBytes()) >= bytes;
    return this.lock.acquire("room", () => this.dictations.removeTakesUntil(hasRoom));
  }

  /** Like `withRecording`, but a recorder that is open is stopped and shared, not waited for. */
  private async atRest<Result>(
    id: string,
    job: (recording: Recording) => Promise<Result>,
  ): Promise<Result> {
    const recorder = this.onScreen.get(id);
    if (!recorder) return this.withRecording(id, job);
    await recorder.send({ type: "leave" });
    await this.syncRecord(id, recorder.recording);
    return job(recorder.recording);
  }

  /** Opening finishes a take that a kill cut short, so the record is brought up to date. */
  private async open(id: string): Promise<Recording> {
    const recording = await Recording.open(this.placeOf(id));
    await this.syncRecord(id, recording);
    return recording;
  }

  private placeOf(id: string): RecordingPlace {
    const dictation = this.dictations.require(id);
    const { sampleRate } = AUDIO_FORMATS[dictation.quality];
    return {
      disk: this.devices.disk,
      folder: this.dictations.recordingFolderOf(dictation),
      sampleRate,
      limit: (LIMITS.longestAudioMs[dictation.kind] / 1000) * sampleRate,
    };
  }

  /**
   * A draft with no audio takes today's quality. Each quality has a folder of its own, so deleted
   * audio can still be undone at the old one. The waiting memo also takes today's date.
   */
  private async renewIfEmpty(id: string): Promise<void> {
    const { quality } = this.settings.get();
    const draft = this.dictations.require(id);
    if (draft.durationMs > 0 || (draft.quality === quality && draft.kind !== "memo")) return;
    if ((await Recording.open(this.placeOf(id))).length > 0) return;
    await this.dictations.editDraft(id, () => ({ quality, createdAt: new Date().toISOString() }));
  }

  private async syncRecord(id: string, recording: Recording): Promise<void> {
    await this.dictations.update(id, (it) => {
      const facts = factsOf(recording);
      const isCurrent = it.durationMs === facts.durationMs && it.recovered === facts.recovered;
      return isCurrent || it.state !== "draft" ? it : { ...it, ...facts };
    });
  }
}

function factsOf(recording: Recording): Pick<Dictation, "durationMs" | "recovered"> {
  return { durationMs: durationMsOf(recording), recovered: recording.recoveredTo !== null };
}
