/**
 * Hands iOS's one audio session between the microphone and the players. Android needs none of
 * this, and there `setAudioModeAsync` would also switch the speakerphone on.
 */

import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";
import { nativeModule } from "../device/nativeModule";

/** expo-audio shuts the session 100 ms after a capture, even if something has started since. */
const HANDOVER_MS = 200;

let handover: Promise<void> = Promise.resolve();

export function prepareCapture(): Promise<void> {
  return handover;
}

export async function noteCaptureStarted(): Promise<void> {
  if (Platform.OS !== "ios") return;
  // A missing cue is no reason to refuse a dictation.
  await nativeModule()
    .allowHapticsDuringCapture()
    .catch((error: unknown) => console.warn("Haptics stay muted while recording.", error));
}

export function noteCaptureEnded(): void {
  if (Platform.OS !== "ios") return;
  handover = new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
}

/** Call before any playback: a capture leaves the session record-only, and players silent. */
export async function preparePlayback(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await handover;
  await setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: "doNotMix",
  });
}
