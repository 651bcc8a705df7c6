import { numberedFiles, openRevisions, type Revisions } from "@dictation/storage";
import { lengthOf, type EditList, type Placement, type Range } from "../edit/editList";
import type { History } from "../edit/history";
import type { EditedAudio } from "../playback/render";
import { envelopeOf } from "../waveform/envelope";
import { MissingAudio } from "./missingAudio";
import { Peaks } from "./peaks";
import { restorePeaks, withUnplacedTakes } from "./recovery";
import {
  NO_RECORDING,
  NOTHING_TO_TELL,
  recordingFormat,
  roomFor,
  usedTakes,
  withTake,
  type SavedRecording,
} from "./savedRecording";
import { takePath, takesFolder, type RecordingPlace } from "./takeFiles";
import { TakeFollower } from "./takeFollower";

/** What a kill or a power cut did to a recording. The author must hear of it. */
export interface Mishaps {
  /** How many samples of unfinished takes came back. */
  recovered: number;
  /** The last edit, or the whole of an unfinished take. */
  loss: SavedRecording["loss"];
  /** As far as `findMissing` has looked. */
  missing: Range[];
}

/** A recording's folder: its takes, their peaks, and the edit list with its history. One call at a time. */
export class Recording {
  private saved: SavedRecording;
  private readonly missing: MissingAudio;
  /** Kept, because an envelope remembers the pauses that were found in it. */
  private lastAudio: EditedAudio | null = null;

  private constructor(
    readonly place: RecordingPlace,
    readonly peaks: Peaks,
    private readonly revisions: Revisions<SavedRecording>,
  ) {
    this.saved = revisions.found ?? NO_RECORDING;
    this.missing = new MissingAudio(place, this.saved.recentTakes);
  }

  static async open(place: RecordingPlace): Promise<Recording> {
    const [peaks, revisions] = await Promise.all([
      Peaks.load(place),
      openRevisions(place.disk, `${place.folder}/edits`, recordingFormat),
    ]);
    const recording = new Recording(place, peaks, revisions);
    await restorePeaks(place, peaks, recording.saved);
    if (await recording.wasCutShort()) await recording.recover();
    return recording;
  }

  get history(): History {
    return this.saved.history;
  }

  get length(): number {
    return lengthOf(this.history.list);
  }

  /** Where a recovered take ends. */
  get recoveredTo(): number | null {
    return this.saved.recoveredTo;
  }

  /** Whether there is a recovery or a loss that the author has yet to see. */
  get hasNews(): boolean {
    return this.saved.recoveredTo !== null || this.saved.loss !== undefined;
  }

  get mishaps(): Mishaps {
    const { history, recoveredTo, recoveredLength, loss } = this.saved;
    const recovered = recoveredTo === null ? 0 : (recoveredLength ?? history.undo.at(-1)?.length);
    return { recovered: recovered ?? 0, loss, missing: this.missing.known(history.list) };
  }

  audio(list: EditList = this.history.list): EditedAudio {
    const { place, peaks } = this;
    if (this.lastAudio?.list !== list)
      this.lastAudio = { place, list, envelope: envelopeOf(list, peaks, place.sampleRate) };
    return this.lastAudio;
  }

  /** It takes a while with many takes, so opening does not wait for it. */
  findMissing(list: EditList = this.history.list): Promise<Range[]> {
    return this.missing.find(list);
  }

  roomFor(placement: Placement): number {
    return roomFor(this.place, this.saved, placement);
  }

  /** If the save fails, nothing changes. */
  change(history: History): Promise<void> {
    return this.save({ ...this.saved, ...NOTHING_TO_TELL, history });
  }

  async beginTake(pending: Placement): Promise<TakeFollower> {
    await this.save({ ...this.saved, ...NOTHING_TO_TELL, pending });
    return new TakeFollower(this.place, this.peaks, this.saved.nextTake, true);
  }

  /** If the save fails, the take is placed all the same: its note on disk leads to the same list. */
  async finishTake(follower: TakeFollower, placement: Placement, length: number): Promise<void> {
    this.saved = withTake(this.saved, follower, placement, length);
    await this.saveWithPeaks();
  }

  /** For when the author leaves. Removes the takes that neither the list nor its history refers to. */
  async tidy(): Promise<void> {
    const used = usedTakes(this.saved);
    const takes = await numberedFiles(this.place.disk, takesFolder(this.place));
    const unused = takes.filter((take) => take < this.saved.nextTake && !used.has(take));
    if (unused.length === 0 && !this.hasNews) return;
    // The revision before this one may still refer to them; saving again retires it.
    await this.save({ ...this.saved, ...NOTHING_TO_TELL });
    for (const take of unused) await this.place.disk.remove(takePath(this.place, take));
  }

  private async wasCutShort(): Promise<boolean> {
    const { place, peaks, revisions, saved } = this;
    if (!revisions.found || revisions.fellBack || saved.pending) return true;
    return (
      peaks.count > saved.nextTake || (await place.disk.size(takePath(place, saved.nextTake))) > 0
    );
  }

  private async recover(): Promise<void> {
    const before = this.saved;
    this.saved = await withUnplacedTakes(this.place, this.peaks, before);
    // The save that follows a take's note only places that take, which has now been done again.
    if (this.revisions.fellBack && !before.pending) this.saved = { ...this.saved, loss: "edit" };
    if (this.saved === before) return this.peaks.endAt(before.nextTake);
    // On a full disk it opens all the same, and the next opening comes to the same result.
    await Promise.allSettled([this.saveWithPeaks()]);
  }

  private async save(saved: SavedRecording): Promise<void> {
    await this.revisions.save(saved);
    this.saved = saved;
  }

  private async saveWithPeaks(): Promise<void> {
    this.peaks.endAt(this.saved.nextTake);
    await this.save(this.saved);
    await this.peaks.save();
  }
}
