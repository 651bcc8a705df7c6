import type { GrowingFile } from "@dictation/storage";
import { applySplice, takeSplice, type Placement, type Range } from "../edit/editList";
import { bytesOf, wavHeader } from "../formats/wav";
import type { Recording } from "../takes/recording";
import { soundEndOf, takePath } from "../takes/takeFiles";
import type { TakeFollower } from "../takes/takeFollower";
import type { Envelope } from "../waveform/envelope";
import type { HeardBuffer } from "./microphoneLine";

/** A take's file while it is written. All that it reports has been read back from the disk. */
export class LiveTake {
  readonly room: number;
  private file: GrowingFile | null = null;
  private written = 0;

  private constructor(
    private readonly recording: Recording,
    readonly follower: TakeFollower,
    readonly placement: Placement,
  ) {
    this.room = recording.roomFor(placement);
  }

  /** Notes the take on disk. It must be placed, even if no audio ever comes. */
  static async note(recording: Recording, placement: Placement): Promise<LiveTake> {
    return new LiveTake(recording, await recording.beginTake(placement), placement);
  }

  get length(): number {
    return Math.min(this.room, this.follower.length);
  }

  /** Where it lies in `envelope`. */
  get range(): Range {
    return { from: this.placement.at, to: this.placement.at + this.length };
  }

  /** How many exact zeros it ends in, to the nearest peak. */
  get trailingZeros(): number {
    return this.follower.length - this.follower.soundEnd();
  }

  /** The recording as it would be if the take ended now. */
  envelope(): Envelope {
    const splice = takeSplice(this.placement, this.follower.take, this.length);
    return this.recording.audio(applySplice(this.recording.history.list, splice).list).envelope;
  }

  async write(buffers: HeardBuffer[]): Promise<void> {
    const { place } = this.recording;
    for (const { samples, sampleRate } of buffers) {
      if (!this.file) {
        this.file = await place.disk.openToAppend(takePath(place, this.follower.captured));
        await this.file.append(wavHeader(sampleRate));
      }
      await this.file.append(bytesOf(samples));
      this.written += samples.length;
    }
    if (buffers.length > 0 && (await this.follower.catchUp(false)) < this.written)
      throw new Error("The take's file does not grow.");
  }

  /**
   * Returns its length without trailing zeros: those may be a microphone that has just died, and
   * must never replace speech. If the disk fails now, what was read back before still counts.
   */
  async close(): Promise<number> {
    const { follower, recording } = this;
    const soundEnd = await follower
      .catchUp(true)
      .then(() => soundEndOf(recording.place, follower.take, this.length))
      .catch(() => Math.min(this.room, follower.soundEnd()));
    // Every byte is written, so no tap needs to wait for this.
    void Promise.allSettled([this.file?.close()]);
    return soundEnd;
  }

  /** Puts its first `length` samples into the recording. */
  place(length: number): Promise<void> {
    return this.recording.finishTake(this.follower, this.placement, length);
  }
}
