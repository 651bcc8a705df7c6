import { bytesOf, wavHeader } from "../src";
import { joined, noise, seededRandom } from "./signals";

const BUFFER_MS = 100;

/** Like the phones' stream: a buffer every 100 ms, none drained at stop, and no word of a fault. */
export class FakeMicrophone {
  /** What reached each take's file. */
  takes = [];
  open = 0;
  startDelayMs = 30;
  stalled = false;
  /** A rate to use in place of the one asked for. */
  rate = null;
  random = seededRandom(1);
  source = (length) => noise(length, this.random);

  constructor(disk) {
    this.disk = disk;
  }

  take(index) {
    return joined(...this.takes.at(index));
  }

  async capture(path, askedRate, onLost) {
    await new Promise((resolve) => setTimeout(resolve, this.startDelayMs));
    if (await this.disk.size(path)) throw new Error(`${path} would be appended to`);
    const rate = this.rate ?? askedRate;
    const length = (rate * BUFFER_MS) / 1000;
    await this.disk.append(path, wavHeader(rate, 0));
    const buffers = [];
    let writeError;
    this.takes.push(buffers);
    this.lose = onLost;
    this.open++;
    const timer = setInterval(() => {
      if (this.stalled || writeError) return;
      const buffer = this.source(length, buffers.length * length);
      this.disk.append(path, bytesOf(buffer)).then(
        () => buffers.push(buffer),
        (error) => (writeError = error),
      );
    }, BUFFER_MS);
    return {
      stop: async () => {
        clearInterval(timer);
        this.open--;
        if (writeError) throw writeError;
      },
    };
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

  async open(sampleRate, listener) {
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
          listener.onDrained,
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
