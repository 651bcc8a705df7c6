import { Recorder, Recording } from "@dictation/audio";
import { AUDIO_FORMATS, LIMITS } from "@dictation/protocol";
import { observable } from "@legendapp/state";
import AsyncLock from "async-lock";
import { microphone } from "../../services/audio/microphone";
import { speaker } from "../../services/audio/speaker";
import { playCue } from "../../services/device/haptics";
import { disk } from "../../services/storage/files";
import type { Dictations } from "../dictations/dictations";
import { foreground$ } from "../session/deviceState";
import { reportProblem } from "../session/problems";
import type { SavedSettings } from "../session/settings";

/** Lends out each recording of one account to one user at a time: a recorder, the encoder or recovery. */
export class Recordings {
  readonly takeRunning$ = observable(false);
  private readonly lock = new AsyncLock();
  private readonly onScreen = new Map<string, { recorder: Recorder; recording: Recording }>();

  constructor(
    private readonly dictations: Dictations,
    private readonly settings: SavedSettings,
  ) {}

  /** Opening a recording finishes a take that a kill cut short, so the record is brought up to date. */
  withRecording<Result>(
    id: string,
    job: (recording: Recording) => Promise<Result>,
  ): Promise<Result> {
    return this.onceClosed(id, async () => {
      const dictation = this.dictations.require(id);
      const { sampleRate } = AUDIO_FORMATS[dictation.quality];
      const limit = (LIMITS.longestAudioMs[dictation.kind] / 1000) * sampleRate;
      const folder = this.dictations.recordingFolderOf(dictation);
      const recording = await Recording.open({ disk, folder, sampleRate, limit });
      await this.syncRecord(id, recording);
      return job(recording);
    });
  }

  async recover(draftIds: string[]): Promise<void> {
    for (const id of draftIds) {
      if (this.dictations.get(id)?.state === "draft")
        await this.withRecording(id, async () => {}).catch(reportProblem);
    }
  }

  onceClosed<Result>(id: string, job: () => Promise<Result>): Promise<Result> {
    return this.lock.acquire(id, job);
  }

  /** Ends a running take, and returns the edit list for the record to keep. */
  async freeze(id: string): Promise<string> {
    const open = this.onScreen.get(id);
    if (!open) return this.withRecording(id, async ({ history }) => JSON.stringify(history.list));
    await open.recorder.send({ type: "leave" });
    await this.syncRecord(id, open.recording);
    return JSON.stringify(open.recording.history.list);
  }

  /** Runs a recorder until `job` resolves. A take that is running then is saved. */
  async withRecorder(id: string, job: (recorder: Recorder) => Promise<void>): Promise<void> {
    const { dictations, settings } = this;
    await this.onceClosed(id, () => this.renewIfUnused(id));
    return this.withRecording(id, async (recording) => {
      const recorder = new Recorder(recording, {
        microphone,
        speaker,
        mode: settings.get().defaultMode,
        onCue: playCue,
        onEdited: () =>
          void dictations.editDraft(id, () => factsOf(recording)).catch(reportProblem),
      });
      recorder.subscribe(() =>
        this.takeRunning$.set(recorder.view.phase === "starting" || recorder.view.take !== null),
      );
      const stopWatching = foreground$.onChange(({ value }) => {
        if (!value) void recorder.send({ type: "background" });
      });
      this.onScreen.set(id, { recorder, recording });
      await job(recorder);
      this.onScreen.delete(id);
      stopWatching();
      await recorder.send({ type: "close" });
      await this.syncRecord(id, recording);
    });
  }

  /** A draft that was never recorded into, such as the waiting memo, begins now and at today's quality. */
  private async renewIfUnused(id: string): Promise<void> {
    const { dictations, settings } = this;
    const draft = dictations.require(id);
    if (draft.durationMs > 0 || (await disk.list(dictations.recordingFolderOf(draft))).length > 0)
      return;
    await dictations.editDraft(id, () => ({
      quality: settings.get().quality,
      createdAt: new Date().toISOString(),
    }));
  }

  private async syncRecord(id: string, recording: Recording): Promise<void> {
    const facts = factsOf(recording);
    await this.dictations.update(id, (it) =>
      it.durationMs === facts.durationMs && it.recovered === facts.recovered
        ? it
        : { ...it, ...facts },
    );
  }
}

function factsOf({ length, place, recoveredTo }: Recording): {
  durationMs: number;
  recovered: boolean;
} {
  return {
    durationMs: Math.ceil((length * 1000) / place.sampleRate),
    recovered: recoveredTo !== null,
  };
}
