/** Hands the phone's one audio session between the microphone and the players. */

import AsyncLock from "async-lock";
import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

const turns = new AsyncLock();

/** A capture cannot be stopped while it starts, so changes run one by one in the order asked. */
export function changeSession(change: () => Promise<void>): Promise<void> {
  return turns.acquire("session", change);
}

/**
 * Call before any playback: a capture leaves iOS's session record-only, and players silent. On
 * Android `setAudioModeAsync` is not needed, and would switch the speakerphone on.
 */
export async function preparePlayback(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await changeSession(() =>
    setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: "doNotMix",
    }),
  );
}
