import { requireOptionalNativeModule } from "expo";

/** The local Expo module `dictation-native`. Files are given as `file://` addresses. */
export interface DictationNative {
  encodeAac(wavUri: string, outputUri: string, bitrate: number): Promise<void>;
  /** iOS only. Android's manifest already keeps all our data out of backups. */
  excludeFromBackup(folderUri: string): Promise<void>;
  /** iOS only. Android does not mute haptics. */
  allowHapticsDuringCapture(): Promise<void>;
}

const linked = requireOptionalNativeModule<DictationNative>("DictationNative");

export function nativeModule(): DictationNative {
  if (!linked) {
    throw new Error(
      "This build lacks the app's native module. Build it with expo run:ios or expo run:android; Expo Go cannot run it.",
    );
  }
  return linked;
}
