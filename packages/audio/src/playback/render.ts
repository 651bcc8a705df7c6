/** Turns an edit list into samples, for the speaker and for the office alike. */

import type { EditList } from "../edit/editList";
import { bytesOf, wavHeader } from "../formats/wav";
import type { RecordingPlace } from "../takes/takeFiles";
import type { Envelope } from "../waveform/envelope";
import { assemble } from "./assemble";
import { level } from "./level";

const CHUNK_SAMPLES = 256 * 1024;

/** All that it takes to render one edit list. */
export interface EditedAudio {
  place: RecordingPlace;
  list: EditList;
  envelope: Envelope;
}

/** Fills `target` with the recording from `from` on. A sample's value does not depend on the window. */
export async function render(
  { place, list, envelope }: EditedAudio,
  from: number,
  target: Int16Array,
): Promise<void> {
  await assemble(place, list, from, target);
  level(envelope, from, target);
}

export interface RenderWatch {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Writes the whole recording to a new WAV file, in constant memory. */
export async function renderWav(
  audio: EditedAudio,
  path: string,
  { signal, onProgress }: RenderWatch = {},
): Promise<void> {
  const { disk, sampleRate } = audio.place;
  const { length } = audio.envelope;
  const buffer = new Int16Array(Math.min(length, CHUNK_SAMPLES));
  const file = await disk.openToAppend(path);
  try {
    await file.append(wavHeader(sampleRate, length));
    for (let from = 0; from < length; from += buffer.length) {
      if (signal?.aborted) throw new Error("Rendering was stopped.");
      const chunk = buffer.subarray(0, length - from);
      await render(audio, from, chunk);
      await file.append(bytesOf(chunk));
      onProgress?.((from + chunk.length) / length);
    }
  } finally {
    await file.close();
  }
}
