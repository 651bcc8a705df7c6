/** Lends out each dictation's recording to one user at a time: a recorder, the encoder or recovery. */
import { Recorder, Recording } from "@dictation/audio";
import { AUDIO_FORMATS, LIMITS, turnsByKey } from "@dictation/protocol";
import { observable } from "@legendapp/state";
import { microphone } from "../../services/audio/microphone";
import { speaker } from "../../services/audio/speaker";
import { playCue } from "../../services/device/haptics";
import { disk } from "../../services/storage/files";
import type { Library } from "../dictations/dictations";
import { foreground$ } from "../session/deviceState";
import { reportProblem } from "../session/problems";
import { settings } from "../session/settings";

const inTurn = turnsByKey();

export const takeRunning$ = observable(false);

/** Opening a recording finishes a take that a kill cut short, so the record is brought up to date. */
export function withRecording<Result>(
  library: Library,
  id: string,
  job: (recording: Recording) => Promise<Result>,
): Promise<Result> {
  return inTurn(id, async () => {
    const dictation = library.require(id);
    const { sampleRate } = AUDIO_FORMATS[dictation.quality];
    const limit = (LIMITS.longestAudioMs[dictation.kind] / 1000) * sampleRate;
    const recording = await Recording.open({
      disk,
      folder: library.recordingFolderOf(dictation),
      sampleRate,
      limit,
    });
    await syncRecord(library, id, recording);
    return job(recording);
  });
}

export async function recoverDrafts(library: Library): Promise<void> {
  for (const { id } of library.all()) {
    if (library.get(id)?.state === "draft")
      await withRecording(library, id, async () => {}).catch(reportProblem);
  }
}

export function deleteDictation(library: Library, id: string): Promise<void> {
  return inTurn(id, () => library.remove(id));
}

/** Runs a recorder until `job` resolves. A take that is running then is saved. */
export async function withRecorder(
  library: Library,
  id: string,
  job: (recorder: Recorder) => Promise<void>,
): Promise<void> {
  await inTurn(id, () => renewIfUnused(library, id));
  return withRecording(library, id, async (recording) => {
    const recorder = new Recorder(recording, {
      microphone,
      speaker,
      mode: settings.get().defaultMode,
      onCue: playCue,
      onEdited: () => void library.editDraft(id, () => factsOf(recording)).catch(reportProblem),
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
    await syncRecord(library, id, recording);
  });
}

/** A draft that was never recorded into, such as the waiting memo, begins now and at today's quality. */
async function renewIfUnused(library: Library, id: string): Promise<void> {
  const draft = library.require(id);
  if (draft.durationMs > 0 || (await disk.list(library.recordingFolderOf(draft))).length > 0)
    return;
  await library.editDraft(id, () => ({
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

async function syncRecord(library: Library, id: string, recording: Recording): Promise<void> {
  const facts = factsOf(recording);
  await library.update(id, (it) =>
    it.durationMs === facts.durationMs && it.recovered === facts.recovered
      ? it
      : { ...it, ...facts },
  );
}
