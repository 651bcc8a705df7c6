/** From the frozen edit list to the file that the office gets. Only what that list holds is rendered. */

import { byteOffsetOf, frozenAudio, inspectM4a, renderWav } from "@dictation/audio";
import type { PrepareAudio } from "@dictation/delivery";
import { messageOf, AUDIO_FORMATS, LIMITS } from "@dictation/protocol";
import { SCRATCH_FOLDER } from "@dictation/storage";
import { encodeAac } from "../../services/audio/encoder";
import { disk } from "../../services/storage/files";
import type { Dictations } from "../dictations/dictations";
import type { Recordings } from "../recorder/recordings";

/** The encoder reports no progress, so rendering fills only this much of the bar. */
const RENDER_SHARE = 0.5;
const NO_ROOM =
  "There is not enough free storage to prepare this dictation. Free some, then retry.";

export function audioPreparer(dictations: Dictations, recordings: Recordings): PrepareAudio {
  return (dictation, { codecs, signal, onProgress }) =>
    recordings.withRecording(dictation.id, async (recording) => {
      const { id, quality } = dictation;
      const audio = await frozenAudio(recording, dictation);
      const { bitrate, sampleRate } = AUDIO_FORMATS[quality];
      const seconds = audio.envelope.length / sampleRate;
      const wavPath = `${SCRATCH_FOLDER}/${id}.wav`;
      const path = `${dictations.folderOf(id)}/audio.m4a`;
      const neededBytes = byteOffsetOf(audio.envelope.length) + (seconds * bitrate) / 8;

      await Promise.all([disk.remove(path), disk.remove(wavPath)]);
      if (!(await recordings.makeRoom(neededBytes))) throw new Error(NO_ROOM);
      try {
        await renderWav(audio, wavPath, {
          signal,
          onProgress: (fraction) => onProgress(fraction * RENDER_SHARE),
        });
        await encodeAac({ wavPath, outputPath: path, bitrate, codecs });
        const { codec, durationMs } = await inspectM4a(disk, path);
        const isWhole = Math.abs(durationMs - seconds * 1000) <= LIMITS.encoderPaddingMs;
        if (!isWhole) throw new Error("The encoder's file is not as long as the recording.");
        if (!codecs.includes(codec)) throw new Error("The encoder did not write AAC.");
        return { path, codec, sizeBytes: await disk.size(path), sha256: await disk.sha256(path) };
      } catch (cause) {
        await Promise.all([disk.remove(path), disk.remove(wavPath)]);
        const lacksRoom = (await disk.freeBytes()) < neededBytes;
        throw new Error(
          lacksRoom ? NO_ROOM : `The audio could not be prepared. ${messageOf(cause)}`,
          { cause },
        );
      } finally {
        await disk.remove(wavPath);
      }
    });
}
