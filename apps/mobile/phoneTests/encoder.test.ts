import { bytesOf, inspectM4a, wavHeader } from "@dictation/audio";
import { beforeEach, expect, jest, test } from "@jest/globals";
import { createAudioPlayer } from "expo-audio";
import { encodeAac } from "../../../packages/app/src/services/audio/encoder";
import { disk, lendFile } from "../../../packages/app/src/services/storage/files";
import { ownModule, signal, storage } from "./fakes";

const JOB = {
  wavPath: "scratch/whole.wav",
  outputPath: "scratch/audio.m4a",
  bitrate: 32_000,
  codecs: ["aac"],
};
const SPEECH = signal(0, 32_000);

beforeEach(async () => {
  await disk.append(JOB.wavPath, wavHeader(16_000, SPEECH.length));
  await disk.append(JOB.wavPath, bytesOf(SPEECH));
});

test("turns the WAV into an AAC file of its length that the player can load", async () => {
  await encodeAac(JOB);
  const { codec, durationMs } = await inspectM4a(disk, JOB.outputPath);

  expect(ownModule.encoded).toMatchObject([{ sampleRate: 16_000, bitrate: 32_000 }]);
  expect(ownModule.encoded[0]?.samples).toEqual(SPEECH);
  expect(codec).toBe("aac");
  expect(Math.abs(durationMs - 2000)).toBeLessThan(250);
  const { uri } = await lendFile(JOB.outputPath);
  expect(createAudioPlayer(uri).duration).toBeCloseTo(durationMs / 1000);
});

test("a full disk rejects and keeps the WAV", async () => {
  storage.freeBytes = 100;
  await expect(encodeAac(JOB)).rejects.toThrow("No space");
  expect(await disk.size(JOB.wavPath)).toBe(44 + SPEECH.byteLength);
});

test("a build without the native module says how to make one with it", async () => {
  jest.resetModules();
  jest.doMock("expo", () => ({ requireOptionalNativeModule: () => null }));
  const { nativeModule } = jest.requireActual<{ nativeModule: () => unknown }>(
    "../../../packages/app/src/services/device/nativeModule",
  );
  jest.dontMock("expo");
  expect(nativeModule).toThrow("npm run ios");
});
