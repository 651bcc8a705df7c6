import type { Speaker } from "@dictation/audio";
import { createStretcher } from "./timeStretch";

/** Time for the audio thread to pick up the first window, so that its start is not missed. */
const LEAD_SECONDS = 0.03;

export const speaker: Speaker = {
  async open(sampleRate, speed, listener) {
    const context = new AudioContext({ sampleRate });
    const stretch = createStretcher(sampleRate, speed);
    let firstFrame: number | null = null;
    let frames = 0;
    let last: AudioBufferSourceNode | null = null;
    // A headset that goes away would hand the sound to the loudspeaker.
    navigator.mediaDevices.addEventListener("devicechange", listener.onInterrupted);

    return {
      async add(samples) {
        const { sound, tail } = stretch(samples);
        const buffer = context.createBuffer(1, sound.length + tail.length, sampleRate);
        buffer.copyToChannel(sound, 0);
        buffer.copyToChannel(tail, 0, sound.length);
        firstFrame ??= Math.ceil((context.currentTime + LEAD_SECONDS) * sampleRate);
        const seam = (firstFrame + frames) / sampleRate;
        if (last) last.onended = null;
        last?.stop(seam);
        last = new AudioBufferSourceNode(context, { buffer });
        last.onended = listener.onDrained;
        last.connect(context.destination);
        last.start(seam);
        frames += sound.length;
      },
      played: () =>
        speed * Math.max(0, context.currentTime * sampleRate - (firstFrame ?? Infinity)),
      close() {
        navigator.mediaDevices.removeEventListener("devicechange", listener.onInterrupted);
        if (last) last.onended = null;
        void context.close();
      },
    };
  },
};
