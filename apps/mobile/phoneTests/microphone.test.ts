import type { Capture } from "@dictation/audio";
import { expect, jest, test } from "@jest/globals";
import { microphone, microphoneAllowed } from "../../../packages/app/src/services/audio/microphone";
import { fileAt } from "../../../packages/app/src/services/storage/dataFolder";
import { pass, settle } from "./clock";
import { audioSystem, isIos, mic, ownModule, readWav, signal, storage } from "./fakes";

jest.useFakeTimers();

const TAKE = "draft/takes/1.wav";

function capture(path: string = TAKE, sampleRate: number = 16_000): Promise<Capture> {
  return settle(microphone.capture(path, sampleRate, () => {}));
}

test.each([16_000, 44_100])(
  "records every sample at %i Hz into a new folder, until it is stopped",
  async (rate) => {
    const take = await capture(TAKE, rate);
    await pass(1000);
    await take.stop();
    await pass(1000);

    expect(readWav(fileAt(TAKE).uri)).toEqual({ sampleRate: rate, samples: signal(0, rate) });
    expect(mic.isOn()).toBe(false);
  },
);

test("a take that follows another at once keeps running", async () => {
  await (await capture("first.wav")).stop();
  const take = await capture();
  await pass(1000);
  await take.stop();

  expect(readWav(fileAt(TAKE).uri).samples).toHaveLength(16_000);
});

test("the header states the rate that the phone really used", async () => {
  mic.refusedRate = 16_000;
  await (await capture()).stop();
  expect(readWav(fileAt(TAKE).uri).sampleRate).toBe(isIos ? 16_000 : 48_000);
});

test("a call shows in the file as a stall on iOS and as zeros on Android", async () => {
  const take = await capture();
  await pass(500);
  audioSystem.startCall();
  await pass(500);
  await take.stop();

  const { samples } = readWav(fileAt(TAKE).uri);
  expect(samples.slice(0, 8000)).toEqual(signal(0, 8000));
  expect(samples.slice(8000)).toEqual(new Int16Array(isIos ? 0 : 8000));
});

test("the microphone goes off when the file cannot be opened", async () => {
  storage.freeBytes = 0;
  await expect(capture()).rejects.toThrow("No space");
  expect(mic.isOn()).toBe(false);
});

test("stopping twice is harmless", async () => {
  const take = await capture();
  await take.stop();
  await expect(take.stop()).resolves.toBeUndefined();
});

if (isIos) {
  test("a failed write rejects the stop, with the microphone off and the audio so far kept", async () => {
    const take = await capture();
    await pass(500);
    storage.freeBytes = 0;
    await pass(500);

    await expect(take.stop()).rejects.toThrow("No space");
    expect(mic.isOn()).toBe(false);
    expect(readWav(fileAt(TAKE).uri).samples).toEqual(signal(0, 8000));
  });

  test("haptics are allowed by the time that capture has begun", async () => {
    await capture();
    expect(ownModule.hapticsAllowed).toBe(true);
  });
}

test("asks for permission only when told to, and only while it is missing", async () => {
  mic.permission = "undetermined";
  expect(await microphoneAllowed(false)).toBe(false);
  expect(mic.requests).toBe(0);
  expect(await microphoneAllowed(true)).toBe(true);
  expect(await microphoneAllowed(true)).toBe(true);
  expect(mic.requests).toBe(1);
});

test("a denied microphone is reported and refuses to capture", async () => {
  mic.permission = "denied";
  expect(await microphoneAllowed(true)).toBe(false);
  await expect(capture()).rejects.toThrow("permission");
});
