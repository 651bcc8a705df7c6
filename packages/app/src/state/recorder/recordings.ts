/** Lends out each dictation's recording to one user at a time: a recorder, the encoder or recovery. */
import { Recorder, Recording } from "@dictation/audio";
import { AUDIO_FORMATS, LIMITS, turnsByKey } from "@dictation/protocol";
import { observable } from "@legendapp/state";
import { microphone } from "../../services/audio/microphone";
import { speaker } from "../../services/audio/speaker";
import { playCue } from "../../services/device/haptics";
import { disk } from "../../services/storage/files";
import type { Dictations } from "../dictations/dictations";
import { foreground$ } from "../session/deviceState";
import { reportProblem } from "../session/problems";
import { settings } from "../session/settings";

const inTurn = turnsByKey();

export const takeRunning$ = observable(false);

/** Opening a recording finishes a take that a kill cut short, so the record is brought up to date. */
export function withRecording<Result>(
  dictations: Dictations,
  id: string,
  job: (recording: Recording) => Promise<Result>,
): Promise<Result> {
  return inTurn(id, async () => {
    const dictation = dictations.require(id);
    const { sampleRate } = AUDIO_FORMATS[dictation.quality];
    const limit = (LIMITS.longestAudioMs[dictation.kind] / 1000) * sampleRate;
    const recording = await Recording.open({
      disk,
      folder: dictations.recordingFolderOf(dictation),
      sampleRate,
      limit,
    });
    await syncRecord(dictations, id, recording);
    return job(recording);
  });
}

export async function recoverDrafts(dictations: Dictations): Promise<void> {
  for (const { id } of dictations.all()) {
    if (dictations.get(id)?.state === "draft")
      await withRecording(dictations, id, async () => {}).catch(reportProblem);
  }
}

export function deleteDictation(dictations: Dictations, id: string): Promise<void> {
  return inTurn(id, () => dictations.remove(id));
}

/** Runs a recorder until `job` resolves. A take that is running then is saved. */
export async function withRecorder(
  dictations: Dictations,
  id: string,
  job: (recorder: Recorder) => Promise<void>,
): Promise<void> {
  await inTurn(id, () => renewIfUnused(dictations, id));
  return withRecording(dictations, id, async (recording) => {
    const recorder = new Recorder(recording, {
      microphone,
      speaker,
      mode: settings.get().defaultMode,
      onCue: playCue,
      onEdited: () => void dictations.editDraft(id, () => factsOf(recording)).catch(reportProblem),
    });
    recorder.subscribe(() =>
      takeRunning$.set(recorder.view.phase === "starting" || recorder.view.take !== null),
    );
    const stopWatching = foreground$.onChange(({ value }) => {
      if (!value) void recorder.send({ type: "background" });
    });
    await job(recorder);
    stopWatching();
    await recorder.send({ type: "close" });
    await syncRecord(dictations, id, recording);
  });
}

/** A draft that was never recorded into, such as the waiting memo, begins now and at today's quality. */
async function renewIfUnused(dictations: Dictations, id: string): Promise<void> {
  const draft = dictations.require(id);
  if (draft.durationMs > 0 || (await disk.list(dictations.recordingFolderOf(draft))).length > 0)
    return;
  await dictations.editDraft(id, () => ({
    quality: settings.get().quality,
    createdAt: new Date().toISOString(),
  }));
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

async function syncRecord(dictations: Dictations, id: string, recording: Recording): Promise<void> {
  const facts = factsOf(recording);
  await dictations.update(id, (it) =>
    it.durationMs === facts.durationMs && it.recovered === facts.recovered
      ? it
      : { ...it, ...facts },
  );
}
