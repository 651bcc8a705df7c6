import type { SpeakerQueue } from "@dictation/audio";
import { SCRATCH_FOLDER } from "@dictation/storage";
import { afterEach, expect, jest, test } from "@jest/globals";
import { microphone } from "../../../packages/app/src/services/audio/microphone";
import { speaker } from "../../../packages/app/src/services/audio/speaker";
import { disk } from "../../../packages/app/src/services/storage/files";
import { pass, settle } from "./clock";
import { audioSystem, isIos, loudspeaker, signal, storage } from "./fakes";

jest.useFakeTimers();

const RATE = 16_000;
const STEP_MS = 50;
const listener = { onDrained: jest.fn(), onInterrupted: jest.fn() };
let queue: SpeakerQueue;

/** Queues the signal in windows that play for one second. */
async function play(seconds: number, speed: number = 1): Promise<void> {
  queue = await settle(speaker.open(RATE, speed, listener));
  const length = speed * RATE;
  for (let second = 0; second < seconds; second++) await queue.add(signal(second * length, length));
}

afterEach(() => {
  queue.close();
  jest.clearAllMocks();
  expect(loudspeaker.players()).toBe(0);
});

test("plays every sample in order, and then says once that it is drained", async () => {
  await play(5);
  await pass(10_000);

  expect(loudspeaker.heard()).toEqual(signal(0, 5 * RATE));
  expect(queue.played()).toBe(5 * RATE);
  expect(listener.onDrained).toHaveBeenCalledTimes(1);
  expect(listener.onInterrupted).not.toHaveBeenCalled();
});

test.each([1, 1.5, 2])(
  "at speed %f it counts what has been heard, across windows",
  async (speed) => {
    await play(4, speed);
    // The fake player loads for one step, and then sounds in whole steps.
    await pass(STEP_MS + 1);
    for (let ms = 30; ms <= 3000; ms += 30) {
      await pass(30);
      expect(queue.played() / RATE).toBeCloseTo((speed * ms) / 1000, 1);
      const ahead = (queue.played() - loudspeaker.heard().length) / RATE;
      expect(Math.abs(ahead)).toBeLessThanOrEqual((speed * STEP_MS) / 1000);
    }
  },
);

test("deletes each window's file once it has been heard", async () => {
  await play(3);
  await pass(1500);
  expect(await disk.list(SCRATCH_FOLDER)).toHaveLength(2);
  await pass(2000);
  expect(await disk.list(SCRATCH_FOLDER)).toEqual([]);
});

test("goes on after an underrun", async () => {
  await play(1);
  await pass(5000);
  await queue.add(signal(RATE, RATE));
  await pass(2000);

  expect(loudspeaker.heard()).toEqual(signal(0, 2 * RATE));
  expect(listener.onDrained).toHaveBeenCalledTimes(2);
});

test("plays a window that is added just after the sound ran out, before that is known", async () => {
  await play(1);
  for (let ms = 0; ms < 2000 && loudspeaker.heard().length < RATE; ms++)
    jest.advanceTimersByTime(1);
  await queue.add(signal(RATE, RATE));
  expect(listener.onDrained).not.toHaveBeenCalled();
  await pass(2000);

  expect(loudspeaker.heard()).toEqual(signal(0, 2 * RATE));
  expect(listener.onDrained).toHaveBeenCalledTimes(1);
});

test.each([
  ["a call", audioSystem.startCall, audioSystem.endCall],
  ["the background", audioSystem.enterBackground, audioSystem.enterForeground],
  ["a headset that is switched off", audioSystem.switchHeadsetOff, audioSystem.enterForeground],
])("%s stops the sound for good, at the place that was reached", async (_, begin, end) => {
  await play(3);
  await pass(1500);
  const reached = loudspeaker.heard().length;
  begin();
  await pass(10);
  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);

  end();
  await queue.add(signal(0, RATE));
  await pass(10_000);
  expect(loudspeaker.heard()).toHaveLength(reached);
  expect(queue.played()).toBe(reached);
  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  expect(await disk.list(SCRATCH_FOLDER)).toEqual([]);
});

test("a start during a call is given up, and does not sound when the call ends", async () => {
  audioSystem.startCall();
  await play(1);
  await pass(10_000);
  audioSystem.endCall();
  await pass(2000);

  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  expect(loudspeaker.heard()).toHaveLength(0);
});

test("a window that cannot be read ends playback", async () => {
  await play(2);
  await pass(500);
  await disk.remove(SCRATCH_FOLDER);
  await pass(10_000);
  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
});

test("closing during an add silences at once, tells nobody and leaves no file", async () => {
  await play(1);
  await pass(500);
  const reached = loudspeaker.heard().length;
  const adding = queue.add(signal(RATE, RATE));
  queue.close();
  await adding;
  await pass(10_000);

  expect(loudspeaker.heard()).toHaveLength(reached);
  expect(listener.onDrained).not.toHaveBeenCalled();
  expect(listener.onInterrupted).not.toHaveBeenCalled();
  expect(await disk.list(SCRATCH_FOLDER)).toEqual([]);
});

test("a full disk rejects the add, and the windows before it still play", async () => {
  await play(1);
  storage.freeBytes = 100;
  await expect(queue.add(signal(RATE, RATE))).rejects.toThrow("No space");
  await pass(2000);
  expect(loudspeaker.heard()).toEqual(signal(0, RATE));
});

test("is audible straight after a take, without switching the speakerphone on", async () => {
  const close = microphone.open(RATE, { onSamples() {}, onLost() {} });
  await pass(500);
  close();
  await pass(70);
  await play(1);
  await pass(2000);

  expect(loudspeaker.heard()).toEqual(signal(0, RATE));
  expect(audioSystem.speakerphone).toBe(false);
});

if (!isIos) {
  test("Android plays beside the open microphone, which only a call interrupts", async () => {
    const onLost = jest.fn();
    let close = microphone.open(RATE, { onSamples() {}, onLost });
    await play(1);
    queue.close();
    await play(2);
    await pass(500);
    close();
    close = microphone.open(RATE, { onSamples() {}, onLost });
    await pass(2000);
    expect(loudspeaker.heard()).toEqual(signal(0, 2 * RATE));
    expect([onLost.mock.calls, audioSystem.silencesOtherApps()]).toEqual([[], true]);

    await queue.add(signal(0, RATE));
    await pass(500);
    audioSystem.startCall();
    await pass(10);
    expect(onLost.mock.calls).toEqual([["interrupted"]]);
    close();
  });
}
