import type { Speaker } from "@dictation/audio";

/** Time for the audio thread to pick up the first window, so that its start is not missed. */
const LEAD_SECONDS = 0.03;

export const speaker: Speaker = {
  async open(sampleRate, _speed, listener) {
    const context = new AudioContext({ sampleRate });
    let firstFrame: number | null = null;
    let added = 0;
    let last: AudioBufferSourceNode | null = null;
    // A headset that goes away would hand the sound to the loudspeaker.
    navigator.mediaDevices.addEventListener("devicechange", listener.onInterrupted);

    return {
      async add(samples) {
        const buffer = context.createBuffer(1, samples.length, sampleRate);
        buffer.copyToChannel(
          new Float32Array(samples).map((sample) => sample / 32_768),
          0,
        );
        firstFrame ??= Math.ceil((context.currentTime + LEAD_SECONDS) * sampleRate);
        if (last) last.onended = null;
        last = new AudioBufferSourceNode(context, { buffer });
        last.onended = listener.onDrained;
        last.connect(context.destination);
        last.start((firstFrame + added) / sampleRate);
        added += samples.length;
      },
      played: () => Math.max(0, context.currentTime * sampleRate - (firstFrame ?? Infinity)),
      close() {
        navigator.mediaDevices.removeEventListener("devicechange", listener.onInterrupted);
        if (last) last.onended = null;
        void context.close();
      },
    };
  },
};
