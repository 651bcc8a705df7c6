/** Puts the fakes where the native modules would be, so that each library's own JavaScript runs. */
import { afterAll, afterEach, beforeEach, expect, jest } from "@jest/globals";
import {
  audioSystem,
  crashes,
  keychain,
  loudspeaker,
  mic,
  openHandles,
  ownModule,
  sharedFiles,
  storage,
  trustStore,
} from "./fakes";
import { ExpoAudio } from "./fakes/audio";
import { ExpoCrypto } from "./fakes/crypto";
import { DictationNative } from "./fakes/dictationNative";
import { FileSystem } from "./fakes/fileSystem";
import { ExpoSecureStore } from "./fakes/secureStore";
import { ExpoSharing } from "./fakes/sharing";

const fakes: Record<string, object> = {
  DictationNative,
  ExpoAudio,
  ExpoCrypto,
  ExpoSecureStore,
  ExpoSharing,
  FileSystem,
};

const core = jest.requireMock<typeof import("expo-modules-core")>("expo-modules-core");
const { requireNativeModule, requireOptionalNativeModule } = core;
Object.assign(core, {
  requireNativeModule: (name: string) => fakes[name] ?? requireNativeModule(name),
  requireOptionalNativeModule: (name: string) => fakes[name] ?? requireOptionalNativeModule(name),
});
const records = jest.requireActual<{ clear(): Promise<void> }>(
  "@react-native-async-storage/async-storage/jest/async-storage-mock",
);

// These instances outlive `jest.resetModules`, which thus relaunches the app on the same phone.
jest.doMock("expo-modules-core", () => core);
jest.doMock("@react-native-async-storage/async-storage", () => records);

beforeEach(async () => {
  for (const part of [mic, audioSystem, loudspeaker, keychain, ownModule]) part.reset();
  for (const list of [crashes, sharedFiles, trustStore.certificates]) list.length = 0;
  openHandles.clear();
  storage.reinstall();
  await records.clear();
});

afterEach(() => {
  expect(crashes).toEqual([]);
});

afterAll(() => storage.uninstall());
