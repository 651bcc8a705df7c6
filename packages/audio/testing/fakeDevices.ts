import { joined, noise, seededRandom } from "./signals";

const BUFFER_MS = 100;

/** Like the phones' stream: a buffer every 100 ms, none drained at close, and no word of a stall. */
export class FakeMicrophone {
  blocksPlayback = false;
  allowed = true;
  isOn = false;
  startDelayMs = 0;
  stalled = false;
  /** A rate to use in place of the one asked for. */
  rate = null;
  random = seededRandom(1);
  /** `from` counts the samples since it was opened. */
  source = (length) => noise(length, this.random);
  /** Every buffer that it delivered, and when. */
  delivered = [];

  async isAllowed() {
    return this.allowed;
  }

  open(askedRate, listener) {
    if (this.isOn) throw new Error("The microphone is open already.");
    const rate = this.rate ?? askedRate;
    const length = (rate * BUFFER_MS) / 1000;
    let position = 0;
    let timer;
    const deliver = () => {
      timer = setTimeout(deliver, BUFFER_MS);
      if (!this.allowed) return listener.onLost("failed");
      if (this.stalled) return;
      const samples = this.source(length, position);
      position += length;
      this.delivered.push({ samples, at: performance.now() });
      listener.onSamples(samples, rate);
    };
    timer = setTimeout(deliver, this.startDelayMs + BUFFER_MS);
    this.lose = listener.onLost;
    this.isOn = true;
    return () => {
      clearTimeout(timer);
      this.isOn = false;
    };
  }

  /** What it heard between two times of the clock. */
  heard(from, to = Infinity) {
    const parts = this.delivered.map(({ samples, at }) => {
      const index = (time) =>
        Math.max(0, Math.floor(((time - at + BUFFER_MS) * samples.length) / BUFFER_MS));
      return samples.subarray(index(from), index(to));
    });
    return joined(...parts);
  }

  /** Milliseconds until the buffer that is filling arrives. 0 if it has only just begun. */
  untilNextBuffer() {
    const since = performance.now() - (this.delivered.at(-1)?.at ?? -Infinity);
    return this.isOn && since < BUFFER_MS ? (BUFFER_MS - since) % BUFFER_MS : 0;
  }
}

/** Plays in step with the clock, and keeps what was heard. */
export class FakeSpeaker {
  /** What was heard from each queue, once it is closed. */
  runs = [];
  queues = 0;
  addDelayMs = 0;

  get heard() {
    return joined(...this.runs);
  }

  async open(recordedRate, speed, listener) {
    const sampleRate = recordedRate * speed;
    let samples = new Int16Array();
    let since, timer;
    let isClosed = false;
    const played = () =>
      Math.min(
        samples.length,
        Math.floor(((performance.now() - (since ?? 0)) * sampleRate) / 1000),
      );
    this.queues++;
    this.interrupt = listener.onInterrupted;
    return {
      played,
      add: async (window) => {
        if (this.addDelayMs) await new Promise((resolve) => setTimeout(resolve, this.addDelayMs));
        if (isClosed) return;
        since ??= performance.now();
        samples = joined(samples, window);
        clearTimeout(timer);
        timer = setTimeout(
          () => listener.onDrained(),
          Math.ceil(since + (1000 * samples.length) / sampleRate - performance.now()),
        );
      },
      close: () => {
        isClosed = true;
        clearTimeout(timer);
        this.runs.push(samples.subarray(0, played()));
        this.queues--;
      },
    };
  }
}
