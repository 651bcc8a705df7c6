/** Turns an edit list into samples, for the speaker and for the office alike. */

import { lengthOf, locate, type EditList } from "../edit/editList";
import { bytesOf, wavHeader } from "../formats/wav";
import { readTake, type RecordingPlace } from "../takes/takeFiles";

const RAMP_SECONDS = 0.005;
const CHUNK_SAMPLES = 256 * 1024;

/** Fills `target` with the recording from `from` on. A sample's value does not depend on the window. */
export async function render(
  place: RecordingPlace,
  list: EditList,
  from: number,
  target: Int16Array,
): Promise<void> {
  const ramp = Math.floor(RAMP_SECONDS * place.sampleRate);
  let { index, offset } = locate(list, from);
  for (let filled = 0; filled < target.length; index++, offset = 0) {
    const { take, start, length } = list[index]!;
    const piece = target.subarray(filled, filled + length - offset);
    await readTake(place, take, start + offset, piece);
    // Both sides of a join fall to silence, so that it cannot click.
    for (let step = 0; step < ramp; step++) {
      const gain = (step + 0.5) / ramp;
      if (index > 0) soften(piece, step - offset, gain);
      if (index < list.length - 1) soften(piece, length - 1 - step - offset, gain);
    }
    filled += piece.length;
  }
}

function soften(samples: Int16Array, index: number, gain: number): void {
  if (index >= 0 && index < samples.length) samples[index]! *= gain;
}

export interface RenderWatch {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Writes the whole recording to a new WAV file, in constant memory. */
export async function renderWav(
  place: RecordingPlace,
  list: EditList,
  path: string,
  { signal, onProgress }: RenderWatch = {},
): Promise<void> {
  const length = lengthOf(list);
  const buffer = new Int16Array(Math.min(length, CHUNK_SAMPLES));
  await place.disk.append(path, wavHeader(place.sampleRate, length));
  for (let from = 0; from < length; from += buffer.length) {
    if (signal?.aborted) throw new Error("Rendering was stopped.");
    const chunk = buffer.subarray(0, length - from);
    await render(place, list, from, chunk);
    await place.disk.append(path, bytesOf(chunk));
    onProgress?.((from + chunk.length) / length);
  }
}
