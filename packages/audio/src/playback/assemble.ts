import { locate, type EditList } from "../edit/editList";
import { readTake, type RecordingPlace } from "../takes/takeFiles";

const RAMP_SECONDS = 0.005;

/** Fills `target` with the list's pieces from `from` on, as they were spoken and with soft joins. */
export async function assemble(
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
