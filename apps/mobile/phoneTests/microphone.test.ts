import { expect, jest, test } from "@jest/globals";
import { microphone } from "../../../packages/app/src/services/audio/microphone";
import { pass } from "./clock";
import { audioSystem, isIos, mic, micStart, ownModule, signal } from "./fakes";

jest.useFakeTimers();

function listen(askedRate: number = 16_000) {
  const heard = { samples: [] as number[], sampleRate: 0, onLost: jest.fn() };
  const close = microphone.open(askedRate, {
    onLost: heard.onLost,
    onSamples(samples, sampleRate) {
      heard.samples.push(...samples);
      heard.sampleRate = sampleRate;
    },
  });
  return Object.assign(heard, { close });
}

test.each([16_000, 44_100])("delivers every sample at %i Hz, until it is closed", async (rate) => {
  const heard = listen(rate);
  await pass(1050);
  expect(audioSystem.silencesOtherApps()).toBe(true);
  heard.close();
  await pass(1000);

  expect(Int16Array.from(heard.samples)).toEqual(signal(0, rate));
  expect([mic.isOn(), audioSystem.silencesOtherApps()]).toEqual([false, false]);
});

test("opened again at once, it delivers without a wait and keeps running", async () => {
  const first = listen();
  await pass(300);
  first.close();
  const second = listen();
  await pass(1050);
  expect(second.samples).toHaveLength(16_000);
});

test("closed while it opens, it tells nothing, and leaves only the last opening on", async () => {
  micStart.shut();
  const abandoned = [1, 2].map(() => {
    const heard = listen();
    heard.close();
    return heard;
  });
  const last = listen();
  await pass(500);
  micStart.open();
  await pass(1050);
  last.close();

  expect(Int16Array.from(last.samples)).toEqual(signal(0, 16_000));
  expect(abandoned.flatMap((it) => [...it.samples, ...it.onLost.mock.calls])).toEqual([]);
  expect(mic.isOn()).toBe(false);
});

test.each([
  ["interrupted", audioSystem.startCall],
  ["unplugged", audioSystem.switchHeadsetOff],
])("says at once that it was %s", async (cause, happen) => {
  const heard = listen();
  await pass(500);
  happen();
  await pass(10);
  expect(heard.onLost.mock.calls).toEqual([[cause]]);
});

test("does not open during a call, and says so only after `open` has returned", async () => {
  audioSystem.startCall();
  await pass(10);
  const heard = listen();
  expect(heard.onLost).not.toHaveBeenCalled();
  await pass(10);
  expect(heard.onLost.mock.calls).toEqual([[isIos ? "failed" : "interrupted"]]);
});

test("states the rate that the phone really used, and allows haptics on iOS", async () => {
  mic.refusedRate = 16_000;
  const heard = listen();
  await pass(500);
  expect(heard.sampleRate).toBe(isIos ? 16_000 : 48_000);
  expect(ownModule.hapticsAllowed).toBe(isIos);
});

test("asks for permission only when told to, and only while it is missing", async () => {
  mic.permission = "undetermined";
  expect(await microphone.isAllowed(false)).toBe(false);
  expect(mic.requests).toBe(0);
  expect(await microphone.isAllowed(true)).toBe(true);
  expect(await microphone.isAllowed(true)).toBe(true);
  expect(mic.requests).toBe(1);
});

test("a denied microphone is reported, and fails to open", async () => {
  mic.permission = "denied";
  expect(await microphone.isAllowed(true)).toBe(false);
  const heard = listen();
  await pass(500);
  expect(heard.onLost.mock.calls).toEqual([["failed"]]);
});
