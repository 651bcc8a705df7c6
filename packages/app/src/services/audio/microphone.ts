import type { Microphone, MicrophoneListener } from "@dictation/audio";
import {
  AudioModule,
  type AudioStream,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { Platform } from "react-native";
import { noteCaptureEnded, noteCaptureStarted, prepareCapture } from "./audioSession";

export const microphone: Microphone = {
  blocksPlayback: Platform.OS === "ios",

  async isAllowed(ask: boolean): Promise<boolean> {
    if ((await getRecordingPermissionsAsync()).granted) return true;
    // Only now, since on Android a request can pause the activity, which counts as the background.
    return ask && (await requestRecordingPermissionsAsync()).granted;
  },

  open(sampleRate: number, listener: MicrophoneListener): () => void {
    const stream = new AudioModule.AudioStream({ sampleRate, channels: 1, encoding: "int16" });
    const buffers = stream.addListener("audioStreamBuffer", (buffer) =>
      listener.onSamples(new Int16Array(buffer.data), buffer.sampleRate),
    );
    let isClosed = false;
    const started = prepareCapture()
      .then(() => stream.start())
      .then(noteCaptureStarted)
      .catch(() => isClosed || listener.onLost("failed"));
    return () => {
      isClosed = true;
      buffers.remove();
      noteCaptureEnded();
      void started.then(() => switchOff(stream));
    };
  },
};

function switchOff(stream: AudioStream): void {
  stream.stop();
  stream.release();
}
