import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { expect, onTestFinished, vi } from "vitest";
import { Recorder, Recording } from "../src";
import { FakeMicrophone, FakeSpeaker } from "./fakeDevices";
import { addTake, samplesOf } from "./recordings";
import { firstDifference, noise, seededRandom } from "./signals";

export const RATE = 16_000;

export const wait = (seconds) => vi.advanceTimersByTimeAsync(Math.round(seconds * 1000));

/** A recorder on a fake clock, disk, microphone and speaker, holding `seconds` of earlier audio. */
export async function dictaphone({
  seconds = 0,
  sampleRate = RATE,
  limitSeconds = 3600,
  disk = new MemoryDisk(),
  original = noise(seconds * sampleRate, seededRandom(7)),
} = {}) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const place = { disk, folder: "draft", sampleRate, limit: limitSeconds * sampleRate };
  if (original.length > 0)
    await addTake(await Recording.open(place), { mode: "insert", at: 0 }, original);

  const microphone = new FakeMicrophone();
  const speaker = new FakeSpeaker();
  const onCue = vi.fn();
  const onEdited = vi.fn();
  const onStorageLow = vi.fn();
  const recorder = await Recorder.open(place, {
    microphone,
    speaker,
    mode: "insert",
    onCue,
    onEdited,
    onStorageLow,
  });
  const { recording } = recorder;

  async function tap(type, more) {
    let isDone = false;
    void recorder.send({ type, ...more }).then(() => (isDone = true));
    for (await wait(0); !isDone;) await wait(0.01);
  }
  const seek = (second) => tap("seek", { to: second * sampleRate });

  return {
    place,
    disk,
    recording,
    recorder,
    microphone,
    speaker,
    onCue,
    onEdited,
    onStorageLow,
    tap,
    seek,
    get view() {
      return recorder.view;
    },
    /** A stretch of the earlier audio, in seconds. */
    old: (from = 0, to = Infinity) =>
      original.subarray(Math.round(from * sampleRate), Math.round(to * sampleRate)),
    /** Records exactly that long: from 50 ms before the press to the end of the last buffer. */
    async speak(duration) {
      await wait(microphone.untilNextBuffer() / 1000);
      const from = performance.now();
      const early = microphone.isOn ? 0.05 : 0;
      await wait(early);
      await tap("record");
      await wait(duration - 0.05 - early);
      await tap("pause");
      return microphone.heard(from);
    },
    async mark(start, end) {
      await seek(start);
      await tap("mark", { edge: "start" });
      await seek(end);
      await tap("mark", { edge: "end" });
    },
    /** Checks the audio as it is now, and as a relaunch would find it. */
    async expectAudio(...parts) {
      for (const it of [recording, await Recording.open({ ...place, disk: disk.snapshot() })]) {
        expect(firstDifference(await samplesOf(it), parts, 0.005 * sampleRate)).toBeNull();
      }
      expect(recorder.view.envelope.length).toBe(recording.length);
    },
  };
}
