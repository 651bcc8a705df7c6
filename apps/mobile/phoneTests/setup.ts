/** Puts the fakes where the native modules would be, so that each library's own JavaScript runs. */

import { afterAll, afterEach, beforeEach, expect, jest } from "@jest/globals";
import * as phone from "./fakes";
import { ExpoAudio } from "./fakes/audio";
import { ExpoCamera, ExponentImagePicker } from "./fakes/camera";
import { ExpoCrypto } from "./fakes/crypto";
import { DictationNative } from "./fakes/dictationNative";
import { ExpoFetchModule } from "./fakes/fetch";
import { FileSystem } from "./fakes/fileSystem";
import { ExpoHaptics } from "./fakes/haptics";
import { ExpoNetwork } from "./fakes/network";
import { ExpoImageManipulator } from "./fakes/pictures";
import { ExpoSecureStore } from "./fakes/secureStore";
import { ExpoSharing } from "./fakes/sharing";
import {
  Alert,
  AppState,
  ExpoClipboard,
  ExpoFontUtils,
  ExpoKeepAwake,
  Linking,
} from "./fakes/system";
import { ExpoWebBrowser } from "./fakes/webBrowser";

const fakes: Record<string, object> = {
  DictationNative,
  ExpoAudio,
  ExpoCamera,
  ExpoClipboard,
  ExpoCrypto,
  ExpoFetchModule,
  ExpoFontUtils,
  ExpoHaptics,
  ExpoImageManipulator,
  ExpoKeepAwake,
  ExponentImagePicker,
  ExpoNetwork,
  ExpoSecureStore,
  ExpoSharing,
  ExpoWebBrowser,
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

// These instances outlive a reload of the app's modules, which thus relaunches it on the same phone.
jest.doMock("expo-modules-core", () => core);
jest.doMock("@react-native-async-storage/async-storage", () => records);
for (const [name, fake] of Object.entries({ Alert, AppState, Linking })) {
  jest.doMock(`react-native/Libraries/${name}/${name}`, () => ({
    __esModule: true,
    default: fake,
  }));
}

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

beforeEach(async () => {
  for (const part of Object.values(phone))
    if (typeof part === "object" && "reset" in part) part.reset();
  for (const list of [phone.crashes, phone.sharedFiles, phone.trustStore.certificates])
    list.length = 0;
  phone.openHandles.clear();
  phone.storage.reinstall();
  await records.clear();
});

afterEach(() => {
  expect(phone.crashes).toEqual([]);
});

afterAll(() => phone.storage.uninstall());
