/** What a microphone hears besides the author. */

import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { Recording } from "../src";
import { addTake } from "./recordings";
import { joined, noise, seededRandom, tone } from "./signals";
import { SPEECH_RATE, atLoudness, mixed, phrase, scaled } from "./speech";

function lowPassed(samples: Int16Array, hertz: number): Int16Array {
  const share = 1 - Math.exp((-2 * Math.PI * hertz) / SPEECH_RATE);
  let last = 0;
  return samples.map((sample) => (last += share * (sample - last)));
}

const hiss = (length: number): Int16Array => noise(length, seededRandom(3), 30_000);

/** Each begins that many seconds into the same talk. */
function talkers(length: number, starts: number[]): Int16Array {
  const talk = joined(...[0, 1, 2, 3, 4, 5].map((index) => phrase(index, -35))).reverse();
  const talker = (start: number): Int16Array =>
    new Int16Array(length).map((_, i) => talk[(i + start * SPEECH_RATE) % talk.length]!);
  return starts.map(talker).reduce((crowd, one) => mixed(crowd, one));
}

const ROOMS = {
  hiss,
  fan: (length: number) => lowPassed(hiss(length), 500),
  hum: (length: number) => tone(length, 50, SPEECH_RATE),
  car: (length: number) => lowPassed(lowPassed(lowPassed(hiss(length), 90), 90), 90),
  neighbour: (length: number) => talkers(length, [5]),
  voices: (length: number) => talkers(length, [0, 3, 7, 12, 17]),
};

export function inRoom(samples: Int16Array, room: keyof typeof ROOMS, lufs: number): Int16Array {
  return mixed(samples, atLoudness(ROOMS[room](samples.length), lufs));
}

/** A burst that falls by 8.7 dB every `seconds`, from `decibels` below full scale. */
export function burst(seconds: number, decibels: number): Int16Array {
  const fading = noise(Math.round(8 * seconds * SPEECH_RATE), seededRandom(4), 32_767).map(
    (sample, i) => sample * Math.exp(-i / seconds / SPEECH_RATE),
  );
  return scaled(fading, decibels);
}

/** A recording in memory, with these takes one after the other. */
export async function recordingOf(...takes: Int16Array[]): Promise<Recording> {
  const place = {
    disk: new MemoryDisk(),
    folder: "draft",
    sampleRate: SPEECH_RATE,
    limit: Infinity,
  };
  const recording = await Recording.open(place);
  for (const take of takes)
    await addTake(recording, { mode: "insert", at: recording.length }, take);
  return recording;
}
