/** Makes and reads recordings without a microphone or a speaker. */

import { bytesOf, wavHeader, type Recording } from "../src";
import { lengthOf, type Placement } from "../src/edit/editList";
import { assemble } from "../src/playback/assemble";
import { takePath } from "../src/takes/takeFiles";

export async function addTake(
  recording: Recording,
  placement: Placement,
  ...buffers: Int16Array[]
) {
  const { place } = recording;
  const follower = await recording.beginTake(placement);
  const path = takePath(place, follower.captured);
  await place.disk.append(path, wavHeader(place.sampleRate));
  for (const buffer of buffers) await place.disk.append(path, bytesOf(buffer));
  await follower.catchUp(true);
  await recording.finishTake(follower, placement, follower.length);
}

/** As spoken, before levelling. */
export async function samplesOf(recording: Recording, list = recording.history.list) {
  const samples = new Int16Array(lengthOf(list));
  await assemble(recording.place, list, 0, samples);
  return samples;
}
