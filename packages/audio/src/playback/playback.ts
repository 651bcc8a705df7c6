import type { Speaker, SpeakerQueue } from "../devices";
import { applySplice, lengthOf, removal, type EditList, type Range } from "../edit/editList";
import type { RecordingPlace } from "../takes/takeFiles";
import { render } from "./render";

/** The first window is short, so sound starts at once. Later ones double, so there are few seams. */
const FIRST_WINDOW_SECONDS = 2;
const LONGEST_WINDOW_SECONDS = 16;
const QUEUED_AHEAD_SECONDS = 6;

/** What to play: a range of the recording, less `skip` if the author is trying out a cut. */
export interface Passage extends Range {
  skip?: Range;
}

/** Plays a passage by rendering windows just ahead of the speaker. */
export class Playback {
  private readonly list: EditList;
  private readonly skip: Range;
  private readonly end: number;
  private queue: SpeakerQueue | null = null;
  private queueStart: number;
  private queuedTo: number;
  private windowSeconds = FIRST_WINDOW_SECONDS;
  private isFeeding = false;
  private interrupted = false;
  private failure: { error: unknown } | null = null;

  constructor(
    private readonly speaker: Speaker,
    private readonly place: RecordingPlace,
    list: EditList,
    { from, to, skip = { from: to, to } }: Passage,
  ) {
    this.skip = skip;
    this.list = skip.to > skip.from ? applySplice(list, removal(skip)).list : list;
    this.end = Math.min(to - (skip.to - skip.from), lengthOf(this.list));
    this.queueStart = this.queuedTo = Math.max(0, from);
  }

  /** The place in the recording that is being heard. */
  get cursor(): number {
    const { heard, skip } = this;
    return heard < skip.from ? heard : heard + skip.to - skip.from;
  }

  /** Keeps the speaker fed. False once there is nothing more to hear. */
  async advance(): Promise<boolean> {
    if (this.failure) throw this.failure.error;
    if (this.interrupted || (!this.queue && this.queuedTo >= this.end)) return false;
    const { sampleRate } = this.place;
    const wanted = Math.min(this.end, this.heard + QUEUED_AHEAD_SECONDS * sampleRate);
    if (this.isFeeding || this.queuedTo >= wanted) return true;

    this.queue ??= await this.speaker.open(sampleRate, {
      // Before the end this is an underrun, and the next call goes on with a new queue.
      onDrained: () => this.closeQueueAt(this.queuedTo),
      onInterrupted: () => {
        this.interrupted = true;
        this.stop();
      },
    });
    // Not awaited, so that no tap has to wait for a window that is still being rendered.
    this.isFeeding = true;
    void this.feed(this.queue)
      .catch((error: unknown) => (this.failure = { error }))
      .finally(() => (this.isFeeding = false));
    return true;
  }

  stop(): void {
    this.closeQueueAt(this.heard);
  }

  private get heard(): number {
    return Math.min(this.queuedTo, this.queueStart + Math.round(this.queue?.played() ?? 0));
  }

  private async feed(queue: SpeakerQueue): Promise<void> {
    const window = new Int16Array(
      Math.min(this.windowSeconds * this.place.sampleRate, this.end - this.queuedTo),
    );
    await render(this.place, this.list, this.queuedTo, window);
    if (this.queue === queue) await queue.add(window);
    if (this.queue === queue) this.queuedTo += window.length;
    this.windowSeconds = Math.min(LONGEST_WINDOW_SECONDS, this.windowSeconds * 2);
  }

  private closeQueueAt(position: number): void {
    this.queue?.close();
    this.queue = null;
    this.queueStart = this.queuedTo = position;
  }
}
