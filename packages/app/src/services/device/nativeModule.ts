import type { MicrophoneLoss } from "@dictation/audio";
import { type NativeModule, requireOptionalNativeModule } from "expo";

type DictationNativeEvents = {
  onMicrophoneLost(event: { cause: MicrophoneLoss }): void;
  /** Android only. */
  onAudioFocusLost(event: { claim: number }): void;
  /** iOS only. On Android, expo-network tells of every such change. */
  onPathChanged(): void;
};

/** The local Expo module `dictation-native`. Files are given as `file://` addresses. */
declare class DictationNative extends NativeModule<DictationNativeEvents> {
  encodeAac(wavUri: string, outputUri: string, bitrate: number): Promise<void>;
  /** Makes what was written outlive a power cut. */
  flushFile(uri: string): Promise<void>;
  /** Whether data may be mobile, also under a VPN or through a hotspot. True while unknown. */
  isMetered(): boolean;
  /** Android only. Replaces the request before it. False if refused, as during a call. */
  takeAudioFocus(claim: number): boolean;
  /** Android only. */
  releaseAudioFocus(): void;
  /** iOS only. Android's manifest already keeps all our data out of backups. */
  excludeFromBackup(folderUri: string): Promise<void>;
  /** iOS only. Android does not mute haptics. */
  allowHapticsDuringCapture(): Promise<void>;
  /** iOS only. Android lets a process run on by itself. */
  beginBackgroundTask(name: string): Promise<void>;
  /** iOS only. */
  endBackgroundTask(name: string): Promise<void>;
}

const linked = requireOptionalNativeModule<DictationNative>("DictationNative");

export function nativeModule(): DictationNative {
  if (!linked) {
    throw new Error(
      "This build lacks the app's native module. Build it with npm run ios or npm run android; Expo Go cannot run it.",
    );
  }
  return linked;
}
