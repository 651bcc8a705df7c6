// Runs on the browser's audio thread, which loads it by address and so cannot use the app's bundle.
// It hands the microphone's samples to the page as 16-bit buffers of 50 ms.
registerProcessor(
  "capture",
  class extends AudioWorkletProcessor {
    buffer = new Int16Array(sampleRate / 20);
    filled = 0;

    process([[channel = []]]) {
      for (const sample of channel) {
        this.buffer[this.filled++] = Math.round(Math.max(-1, Math.min(1, sample)) * 32767);
        if (this.filled < this.buffer.length) continue;
        this.port.postMessage(this.buffer);
        this.filled = 0;
      }
      return true;
    }
  },
);
