import type { Speaker, SpeakerQueue } from "../devices";
import { applySplice, removal, type Range } from "../edit/editList";
import type { Recording } from "../takes/recording";
import { render, type EditedAudio } from "./render";

/** The first window is short, so sound starts at once. Later ones double, so there are few seams. */
const FIRST_WINDOW_SECONDS = 1;
const LONGEST_WINDOW_SECONDS = 16;
const QUEUED_AHEAD_SECONDS = 6;

/** What to play: a range of the recording, less `skip` if the author is trying out a cut. */
export interface Passage extends Range {
  skip?: Range;
}

/** Plays a passage by rendering windows just ahead of the speaker. No call waits for a device. */
export class Playback {
  /** Whether the system stopped the sound before the passage's end. */
  wasInterrupted = false;

  private readonly audio: EditedAudio;
  private readonly skip: Range;
  private readonly end: number;
  private queue: SpeakerQueue | null = null;
  private queueStart: number;
  private queuedTo: number;
  private windowSeconds = FIRST_WINDOW_SECONDS;
  private isFeeding = false;
  private isStopped = false;
  private failure: { error: unknown } | null = null;

  constructor(
    private readonly speaker: Speaker,
    recording: Recording,
    { from, to, skip = { from: to, to } }: Passage,
    private readonly speed: number,
  ) {
    const { list } = recording.history;
    this.skip = skip;
    this.audio = recording.audio(
      skip.to > skip.from ? applySplice(list, removal(skip)).list : list,
    );
    this.end = Math.min(to - (skip.to - skip.from), this.audio.envelope.length);
    this.queueStart = this.queuedTo = Math.max(0, from);
  }

  /** The place in the recording that is being heard. */
  get cursor(): number {
    const { heard, skip } = this;
    return heard < skip.from ? heard : heard + skip.to - skip.from;
  }

  /** Keeps the speaker fed. False once there is nothing more to hear. */
  advance(): boolean {
    if (this.failure) throw this.failure.error;
    if (this.isStopped || (!this.queue && this.queuedTo >= this.end)) return false;
    const ahead = QUEUED_AHEAD_SECONDS * this.speed * this.audio.place.sampleRate;
    if (this.isFeeding || this.queuedTo >= Math.min(this.end, this.heard + ahead)) return true;
    this.isFeeding = true;
    void this.feed()
      .catch((error: unknown) => (this.failure = { error }))
      .finally(() => (this.isFeeding = false));
    return true;
  }

  stop(): void {
    this.isStopped = true;
    this.closeQueueAt(this.heard);
  }

  private get heard(): number {
    return Math.min(this.queuedTo, this.queueStart + Math.round(this.queue?.played() ?? 0));
  }

  private async feed(): Promise<void> {
    const { sampleRate } = this.audio.place;
    const window = new Int16Array(
      Math.min(this.windowSeconds * sampleRate, this.end - this.queuedTo),
    );
    const [queue] = await Promise.all([
      this.openQueue(),
      render(this.audio, this.queuedTo, window),
    ]);
    if (this.queue === queue) await queue.add(window);
    if (this.queue === queue) this.queuedTo += window.length;
    this.windowSeconds = Math.min(LONGEST_WINDOW_SECONDS, this.windowSeconds * 2);
  }

  private async openQueue(): Promise<SpeakerQueue> {
    const queue = (this.queue ??= await this.speaker.open(this.audio.place.sampleRate, this.speed, {
      // Before the end this is an underrun, and the next window goes on with a new queue.
      onDrained: () => this.closeQueueAt(this.queuedTo),
      onInterrupted: () => {
        this.wasInterrupted = true;
        this.stop();
      },
    }));
    if (this.isStopped) this.stop();
    return queue;
  }

  private closeQueueAt(position: number): void {
    this.queue?.close();
    this.queue = null;
    this.queueStart = this.queuedTo = position;
  }
}
