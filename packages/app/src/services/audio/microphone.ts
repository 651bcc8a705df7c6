import type { Microphone, MicrophoneListener, MicrophoneLoss } from "@dictation/audio";
import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { Platform } from "react-native";
import { nativeModule } from "../device/nativeModule";
import { holdAudioFocus } from "./audioFocus";
import { changeSession } from "./audioSession";

export const microphone: Microphone = {
  blocksPlayback: Platform.OS === "ios",

  async isAllowed(ask: boolean): Promise<boolean> {
    if ((await getRecordingPermissionsAsync()).granted) return true;
    // Only now, since on Android a request can pause the activity, which counts as the background.
    return ask && (await requestRecordingPermissionsAsync()).granted;
  },

  open(sampleRate: number, listener: MicrophoneListener): () => void {
    const stream = new AudioModule.AudioStream({ sampleRate, channels: 1, encoding: "int16" });
    let isClosed = false;
    // Never from within `open`, whose caller cannot close it yet.
    const lose = (cause: MicrophoneLoss): void =>
      void Promise.resolve().then(() => isClosed || listener.onLost(cause));
    const subscriptions = [
      nativeModule().addListener("onMicrophoneLost", ({ cause }) => lose(cause)),
      stream.addListener("audioStreamBuffer", (buffer) =>
        listener.onSamples(new Int16Array(buffer.data), buffer.sampleRate),
      ),
    ];
    const releaseFocus = holdAudioFocus(() => lose("interrupted"));

    changeSession(async () => {
      if (isClosed) return;
      await stream.start();
      // A missing cue is no reason to refuse a dictation.
      if (Platform.OS === "ios") nativeModule().allowHapticsDuringCapture().catch(console.warn);
    }).catch(() => lose("failed"));

    return () => {
      isClosed = true;
      for (const subscription of subscriptions) subscription.remove();
      releaseFocus();
      void changeSession(async () => {
        stream.stop();
        stream.release();
      });
    };
  },
};
