import { bytesOf, wavHeader, type Microphone } from "@dictation/audio";
import { disk } from "../storage/files";
import type { MicrophoneAllowed } from "./contracts";

/** A browser's processing is made for calls: it clips loud speech and gates soft syllables. */
const UNPROCESSED = { autoGainControl: false, noiseSuppression: false, echoCancellation: false };

export const microphone: Microphone = {
  async capture(path, sampleRate, onLost) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
    const context = new AudioContext({ sampleRate });
    // One chain, so that nothing is written after a buffer that failed.
    let written = disk.append(path, wavHeader(context.sampleRate));
    let worklet: AudioWorkletNode | undefined;

    async function stop(): Promise<void> {
      switchOff(stream);
      await context.close();
      worklet?.port.close();
      await written;
    }

    try {
      await Promise.all([
        written,
        workletAddress.then((address) => context.audioWorklet.addModule(address)),
      ]);
      worklet = new AudioWorkletNode(context, "capture", {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: "explicit",
      });
      worklet.port.onmessage = ({ data }: MessageEvent<Int16Array>) => {
        written = written.then(() => disk.append(path, bytesOf(data)));
        written.catch(onLost);
      };
      context.createMediaStreamSource(stream).connect(worklet);
    } catch (error) {
      await stop();
      throw error;
    }
    for (const track of stream.getTracks()) track.onended = track.onmute = onLost;
    return { stop };
  },
};

/** Fetched with the app and kept, because recording must work once the network is gone. */
const workletAddress = fetch("/captureWorklet.js").then(async (reply) =>
  URL.createObjectURL(await reply.blob()),
);

export const microphoneAllowed: MicrophoneAllowed = async (ask) => {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  if (state !== "prompt" || !ask) return state === "granted";
  return navigator.mediaDevices
    .getUserMedia({ audio: true })
    .then(switchOff)
    .then(
      () => true,
      () => false,
    );
};

function switchOff(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
