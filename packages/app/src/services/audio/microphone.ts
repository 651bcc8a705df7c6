import type { Capture, Microphone } from "@dictation/audio";
import {
  AudioModule,
  type AudioStream,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { writableFileAt } from "../storage/dataFolder";
import { noteCaptureEnded, noteCaptureStarted, prepareCapture } from "./audioSession";
import type { MicrophoneAllowed } from "./contracts";

/** Never calls `onLost`: expo-audio tells a stream of no call and no change of route. */
export const microphone: Microphone = {
  async capture(path: string, sampleRate: number): Promise<Capture> {
    const { uri } = writableFileAt(path);
    await prepareCapture();
    const stream = new AudioModule.AudioStream({ sampleRate, channels: 1, encoding: "int16" });
    try {
      await stream.start();
      await stream.startFileRecordingAsync({ uri, format: "wav" });
      await noteCaptureStarted();
    } catch (error) {
      switchOff(stream);
      throw error;
    }
    let stopped: Promise<void> | undefined;
    return { stop: () => (stopped ??= finish(stream)) };
  },
};

export const microphoneAllowed: MicrophoneAllowed = async (ask) => {
  if ((await getRecordingPermissionsAsync()).granted) return true;
  // Only now, since on Android a request can pause the activity, which counts as the background.
  return ask && (await requestRecordingPermissionsAsync()).granted;
};

async function finish(stream: AudioStream): Promise<void> {
  try {
    // `stop` would close the file too, but hide a failed write.
    await stream.stopFileRecordingAsync();
  } finally {
    switchOff(stream);
  }
}

function switchOff(stream: AudioStream): void {
  stream.stop();
  stream.release();
  noteCaptureEnded();
}
