import type { Microphone } from "@dictation/audio";

/** A browser's processing is made for calls: it clips loud speech and gates soft syllables. */
const UNPROCESSED = { autoGainControl: false, noiseSuppression: false, echoCancellation: false };

export const microphone: Microphone = {
  blocksPlayback: false,

  async isAllowed(ask) {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    if (state !== "prompt" || !ask) return state === "granted";
    return navigator.mediaDevices
      .getUserMedia({ audio: true })
      .then(switchOff)
      .then(
        () => true,
        // A microphone that is missing or busy is for `open` to report.
        (error: Error) => error.name !== "NotAllowedError",
      );
  },

  open(sampleRate, listener) {
    const opening = navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
    const context = new AudioContext({ sampleRate });
    let isClosed = false;

    async function connect(): Promise<void> {
      const [stream] = await Promise.all([
        opening,
        workletAddress.then((address) => context.audioWorklet.addModule(address)),
      ]);
      const worklet = new AudioWorkletNode(context, "capture", {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: "explicit",
      });
      worklet.port.onmessage = ({ data }: MessageEvent<Int16Array>) =>
        isClosed || listener.onSamples(data, context.sampleRate);
      context.createMediaStreamSource(stream).connect(worklet);
      for (const track of stream.getTracks()) {
        track.onended = () => isClosed || listener.onLost("unplugged");
        track.onmute = () => isClosed || listener.onLost("interrupted");
      }
      // Without a tap, as after a reload, a context may start only once the page is capturing.
      await context.resume();
    }

    connect().catch(() => isClosed || listener.onLost("failed"));
    return () => {
      isClosed = true;
      void Promise.allSettled([opening.then(switchOff), context.close()]);
    };
  },
};

/** Fetched with the app and kept, because recording must work once the network is gone. */
const workletAddress = fetch("/captureWorklet.js").then(async (reply) =>
  URL.createObjectURL(await reply.blob()),
);

function switchOff(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
