import { numberedFiles, openRevisions, type Revisions } from "@dictation/storage";
import { z } from "zod";
import {
  countSchema,
  lengthOf,
  placementSchema,
  takeSplice,
  type EditList,
  type Placement,
} from "../edit/editList";
import { EMPTY_HISTORY, edit, historySchema, type History } from "../edit/history";
import { envelopeOf, type Envelope } from "../waveform/envelope";
import { Peaks } from "../waveform/peaks";
import { takePath, takesFolder, type RecordingPlace } from "./takeFiles";
import { TakeFollower } from "./takeFollower";

const savedSchema = z.object({
  version: z.literal(1),
  history: historySchema,
  /** A take with this number or a higher one has yet to be placed in the list. */
  nextTake: countSchema,
  /** Where take `nextTake` goes, noted before the microphone starts. */
  pending: placementSchema.nullable(),
  /** Where a recovered take ends, until the author has seen it in the recorder. */
  recoveredTo: countSchema.nullable(),
});
type Saved = z.infer<typeof savedSchema>;

/** A recording's folder: its takes, their peaks, and the edit list with its history. One call at a time. */
export class Recording {
  private saved: Saved;

  private constructor(
    readonly place: RecordingPlace,
    readonly peaks: Peaks,
    private readonly revisions: Revisions<Saved>,
  ) {
    this.saved = revisions.found ?? {
      version: 1,
      history: EMPTY_HISTORY,
      nextTake: 0,
      pending: null,
      recoveredTo: null,
    };
  }

  static async open(place: RecordingPlace): Promise<Recording> {
    const [peaks, revisions] = await Promise.all([
      Peaks.load(place.disk, `${place.folder}/peaks`),
      openRevisions(place.disk, `${place.folder}/edits`, savedSchema),
    ]);
    const recording = new Recording(place, peaks, revisions);
    await recording.restorePeaks();
    const hasUnplacedTake = (await place.disk.size(takePath(place, recording.saved.nextTake))) > 0;
    if (hasUnplacedTake || recording.hasPendingTake || !revisions.found) await recording.recover();
    return recording;
  }

  get history(): History {
    return this.saved.history;
  }

  get length(): number {
    return lengthOf(this.history.list);
  }

  get hasPendingTake(): boolean {
    return this.saved.pending !== null;
  }

  get recoveredTo(): number | null {
    return this.saved.recoveredTo;
  }

  envelope(list: EditList = this.history.list): Envelope {
    return envelopeOf(list, this.peaks, this.place.sampleRate);
  }

  /** How long a take may be there. Overwriting inside a full recording adds no length. */
  roomFor({ mode, at }: Placement): number {
    return Math.max(0, this.place.limit - (mode === "insert" ? this.length : at));
  }

  /** If the save fails, nothing changes. */
  change(history: History): Promise<void> {
    return this.save({ ...this.saved, history, recoveredTo: null });
  }

  async beginTake(pending: Placement): Promise<TakeFollower> {
    const nextTake = Math.max(this.saved.nextTake, this.peaks.count);
    await this.save({ ...this.saved, nextTake, pending, recoveredTo: null });
    return new TakeFollower(this.place, this.peaks, nextTake);
  }

  /** If the save fails, the take is placed all the same: its note on disk leads to the same list. */
  async finishTake(follower: TakeFollower, placement: Placement, length: number): Promise<void> {
    this.placeTake(follower, placement, length);
    await this.saveWithPeaks();
  }

  /** Places every take that the list does not know yet. One whose note is lost goes at the end. */
  async recover(): Promise<void> {
    const before = this.saved;
    for (const take of await numberedFiles(this.place.disk, takesFolder(this.place))) {
      if (take < this.saved.nextTake) continue;
      const follower = await this.follow(take);
      const noted = take === before.nextTake ? before.pending : null;
      const placement = noted ?? { mode: "insert", at: this.length };
      const length = Math.min(
        await follower.exactSoundEnd(),
        noted ? this.roomFor(noted) : Infinity,
      );
      this.placeTake(follower, placement, length);
      if (length > 0) this.saved = { ...this.saved, recoveredTo: placement.at + length };
    }
    if (this.saved.pending)
      this.saved = { ...this.saved, nextTake: this.saved.nextTake + 1, pending: null };
    if (this.saved !== before) await this.saveWithPeaks();
  }

  /** For when the author leaves. Removes the takes that neither the list nor its history refers to. */
  async tidy(): Promise<void> {
    const used = this.usedTakes();
    const takes = await numberedFiles(this.place.disk, takesFolder(this.place));
    const unused = takes.filter((take) => take < this.saved.nextTake && !used.has(take));
    if (unused.length === 0 && this.recoveredTo === null) return;
    // The revision before this one may still refer to them; saving again retires it.
    await this.save({ ...this.saved, recoveredTo: null });
    for (const take of unused) await this.place.disk.remove(takePath(this.place, take));
  }

  private placeTake(follower: TakeFollower, placement: Placement, length: number): void {
    const splice = takeSplice(placement, follower.take, length);
    const history = length > 0 ? edit(this.history, splice, placement.at).history : this.history;
    this.saved = { ...this.saved, history, nextTake: follower.peaksEnd + 1, pending: null };
  }

  private async follow(take: number): Promise<TakeFollower> {
    const follower = new TakeFollower(this.place, this.peaks, take);
    await follower.catchUp(true);
    return follower;
  }

  private async restorePeaks(): Promise<void> {
    if (this.peaks.count >= this.saved.nextTake) return;
    const takes = [...this.usedTakes()].sort((a, b) => a - b);
    const unscanned = takes.filter((_, i) => (takes[i + 1] ?? Infinity) > this.peaks.count);
    for (const take of unscanned) await this.follow(take);
    await this.savePeaks();
  }

  private usedTakes(): Set<number> {
    const { list, undo, redo } = this.history;
    const segments = [...undo, ...redo].flatMap((step) => step.segments).concat(list);
    return new Set(segments.map((segment) => segment.take));
  }

  private async save(saved: Saved): Promise<void> {
    await this.revisions.save(saved);
    this.saved = saved;
  }

  private savePeaks(): Promise<void> {
    this.peaks.growTo(this.saved.nextTake);
    return this.peaks.save();
  }

  private async saveWithPeaks(): Promise<void> {
    await this.save(this.saved);
    await this.savePeaks();
  }
}
