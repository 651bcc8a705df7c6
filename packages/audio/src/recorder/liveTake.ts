import type { Capture, Microphone } from "../devices";
import { applySplice, takeSplice, type EditList, type Placement } from "../edit/editList";
import type { Recording } from "../takes/recording";
import { takePath, type RecordingPlace } from "../takes/takeFiles";
import type { TakeFollower } from "../takes/takeFollower";
import type { Notice } from "./recorderTypes";

/** Android's capture crashes on a full disk, so a take ends well before that. */
export const RESERVE_BYTES = 30_000_000;
const SPACE_CHECK_MS = 1000;
const FIRST_AUDIO_MS = 3000;
/** Phones report no interruption: on iOS the file stops growing, on Android it fills with zeros. */
const STALL_MS = 1200;
const ZEROS_SECONDS = 2.5;
const LAST_BUFFER_MS = 300;
const LAST_BUFFER_POLL_MS = 10;
/** A take this short, ended before the author was cued, is a slip of the thumb. */
const SLIP_SECONDS = 0.25;

export async function isNearlyFull({ disk }: RecordingPlace): Promise<boolean> {
  return (await disk.freeBytes()) < RESERVE_BYTES;
}

/** One press of Record: it runs the microphone, and watches that audio really reaches the file. */
export class LiveTake {
  /** Whether any sound has reached the file. */
  hasSound = false;
  /** How much of the take went into the recording, once it is finished. */
  kept = 0;
  readonly room: number;

  private capture: Capture | null = null;
  private lost = false;
  private grewAt = 0;
  private checkedAt = 0;

  private constructor(
    private readonly recording: Recording,
    private readonly follower: TakeFollower,
    readonly placement: Placement,
  ) {
    this.room = recording.roomFor(placement);
  }

  /** Notes the take on disk. It must be finished, even if the microphone never starts. */
  static async note(recording: Recording, placement: Placement): Promise<LiveTake> {
    return new LiveTake(recording, await recording.beginTake(placement), placement);
  }

  get length(): number {
    return Math.min(this.room, this.follower.length);
  }

  /** The edit list as it would be if the take ended now. */
  get list(): EditList {
    const splice = takeSplice(this.placement, this.follower.take, this.length);
    return applySplice(this.recording.history.list, splice).list;
  }

  async start(microphone: Microphone): Promise<void> {
    const { place } = this.recording;
    const path = takePath(place, this.follower.captured);
    this.capture = await microphone.capture(path, place.sampleRate, () => (this.lost = true));
    this.grewAt = this.checkedAt = performance.now();
  }

  /** Reads what is new, and returns the reason if the take must end. */
  async watch(): Promise<Notice | null> {
    const { follower, recording } = this;
    const before = follower.length;
    const now = performance.now();
    await follower.catchUp(false);
    const soundEnd = follower.soundEnd();
    this.hasSound = soundEnd > 0;
    if (follower.length > before) this.grewAt = now;

    if (follower.length >= this.room) return "limit";
    if (this.lost || now - this.grewAt > (before > 0 ? STALL_MS : FIRST_AUDIO_MS))
      return "microphoneLost";
    if (follower.length - soundEnd >= ZEROS_SECONDS * recording.place.sampleRate)
      return "microphoneSilent";
    if (now - this.checkedAt < SPACE_CHECK_MS) return null;
    this.checkedAt = now;
    if (await isNearlyFull(recording.place)) return "storage";
    // With the peaks on disk, recovering a long take scans only its last second.
    await recording.peaks.save();
    return null;
  }

  /** Stopping drains nothing, so the syllable spoken at release is still on its way to the file. */
  private async awaitLastBuffer(): Promise<void> {
    const { place } = this.recording;
    const path = takePath(place, this.follower.captured);
    const atRelease = await place.disk.size(path);
    for (let waited = 0; waited < LAST_BUFFER_MS; waited += LAST_BUFFER_POLL_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, LAST_BUFFER_POLL_MS));
      if ((await place.disk.size(path)) > atRelease) return;
    }
  }

  /** Turns the microphone off and places what was said, even if stopping reports a fault. */
  async finish(byAuthor: boolean): Promise<void> {
    // In the background timers may not run, so only the author's own stop waits.
    const drained = byAuthor && this.hasSound ? this.awaitLastBuffer() : Promise.resolve();
    try {
      await drained.finally(() => this.capture?.stop());
    } finally {
      await this.follower.catchUp(true);
      this.kept = Math.min(this.room, await this.lengthToKeep(byAuthor));
      await this.recording.finishTake(this.follower, this.placement, this.kept);
    }
  }

  private async lengthToKeep(byAuthor: boolean): Promise<number> {
    const { follower, placement, recording } = this;
    const sound = await follower.exactSoundEnd();
    if (!this.hasSound && sound < SLIP_SECONDS * recording.place.sampleRate) return 0;
    // Zeros at the end may be a microphone that has just died. They never replace speech.
    const zerosCoverAudio =
      placement.mode === "overwrite" && placement.at + sound < recording.length;
    return byAuthor && !zerosCoverAudio ? follower.length : sound;
  }
}
