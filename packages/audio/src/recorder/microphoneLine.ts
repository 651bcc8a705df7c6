import type { Microphone, MicrophoneLoss } from "../devices";
import { startWatchdog } from "./watchdog";

const IDLE_MS = 30_000;
const FIRST_AUDIO_MS = 2800;
/** iOS reports no interruption: the samples just stop. */
const STALL_MS = 1200;
const LAST_BUFFER_MS = 300;
/** People begin to speak as they press. With the device's own delay this stays under 0.1 s. */
const BEFORE_PRESS_MS = 50;
/** Longer than a press can wait for its turn. */
const REMEMBER_MS = 10_000;

/** `at` is when it arrived, which is when its last sample was heard. */
export interface HeardBuffer {
  samples: Int16Array;
  sampleRate: number;
  at: number;
}

/**
 * Keeps the microphone open between takes, and its last buffers in memory. So a take begins at
 * the press and ends at the release, however long the disk keeps either waiting.
 */
export class MicrophoneLine {
  /** Why it closed by itself, until it is opened again. */
  loss: MicrophoneLoss | "stalled" | null = null;

  private need: "none" | "ready" | "take" = "none";
  private isSpeakerBusy = false;
  private switchOff: (() => void) | null = null;
  private isFlowing = false;
  private buffers: HeardBuffer[] = [];
  /** When the running take begins, until its first buffer has been handed out. */
  private takeFrom: number | null = null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private onBuffer = (): void => {};

  constructor(
    private readonly microphone: Microphone,
    private readonly sampleRate: number,
  ) {}

  /** Has it open for the next 30 s, except while the speaker needs it closed. */
  getReady(): void {
    this.setNeed("ready");
    this.idleTimer = setTimeout(() => this.close(), IDLE_MS);
  }

  close(): void {
    this.setNeed("none");
  }

  setSpeakerBusy(isBusy: boolean): void {
    this.isSpeakerBusy = isBusy;
    this.switchAsNeeded();
  }

  beginTake(pressedAt: number): void {
    this.takeFrom = pressedAt - BEFORE_PRESS_MS;
    this.isSpeakerBusy = false;
    this.setNeed("take");
  }

  /** Hands out the take's buffers that had arrived by `time`, each once. */
  drain(time: number): HeardBuffer[] {
    const { takeFrom } = this;
    const due = this.buffers.filter(({ at }) => at <= time && at > (takeFrom ?? -Infinity));
    this.buffers = this.buffers.filter(({ at }) => at > time);
    const [first] = due;
    if (first && takeFrom !== null) {
      const count = Math.ceil(((first.at - takeFrom) * first.sampleRate) / 1000);
      due[0] = { ...first, samples: first.samples.subarray(-count) };
      this.takeFrom = null;
    }
    return due;
  }

  /** The syllable spoken at release is still on its way. Resolves to the time to drain up to. */
  async endTake(releasedAt: number): Promise<number> {
    const lastBuffer = (): HeardBuffer | undefined =>
      this.buffers.find(({ at }) => at >= releasedAt);
    if (this.isFlowing && !lastBuffer()) {
      await new Promise<void>((resolve) => {
        this.onBuffer = resolve;
        setTimeout(resolve, LAST_BUFFER_MS);
      });
    }
    if (this.isFlowing) this.getReady();
    else this.close();
    return lastBuffer()?.at ?? releasedAt;
  }

  private setNeed(need: typeof this.need): void {
    clearTimeout(this.idleTimer);
    this.need = need;
    this.switchAsNeeded();
  }

  private switchAsNeeded(): void {
    if (this.need === "none" || (this.isSpeakerBusy && this.microphone.blocksPlayback)) {
      this.switchOff?.();
      this.switchOff = null;
      this.isFlowing = false;
    } else {
      this.switchOff ??= this.switchOn();
    }
  }

  private switchOn(): () => void {
    this.loss = null;
    this.buffers = [];
    const onLost = (loss: MicrophoneLine["loss"]): void => {
      this.loss = loss;
      this.close();
    };
    const watchdog = startWatchdog(FIRST_AUDIO_MS, () => onLost("stalled"));
    const close = this.microphone.open(this.sampleRate, {
      onLost,
      onSamples: (samples, sampleRate) => {
        watchdog.feed(STALL_MS);
        this.remember({ samples, sampleRate, at: performance.now() });
      },
    });
    return () => {
      watchdog.stop();
      close();
    };
  }

  private remember(buffer: HeardBuffer): void {
    this.isFlowing = true;
    this.buffers.push(buffer);
    if (this.need !== "take" && this.buffers[0]!.at < buffer.at - REMEMBER_MS) this.buffers.shift();
    this.onBuffer();
  }
}
