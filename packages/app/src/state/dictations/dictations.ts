import { qualitySchema, type DictationStore, type Dictation } from "@dictation/delivery";
import { openRevisions, storedFormat, type Revisions } from "@dictation/storage";
import { observable } from "@legendapp/state";
import AsyncLock from "async-lock";
import { z } from "zod";
import { reportProblem } from "../session/problems";
import { titleOf } from "./labels";
import { isOpen } from "./listOrder";
import { LoadedDictations } from "./loadedDictations";
import { entriesOf, positionAt } from "./recordIndex";
import { RecordLoader } from "./recordLoader";
import { failSave, type RecordStore } from "./recordStore";

/** Two weeks' work. An office may never mark anything done, and older ones load with their rows. */
const MOST_WAITING = 400;

/** The office's text, and the author's own correction of it. */
export type TextKind = "recognized" | "edited";
const textFormat = storedFormat(1, z.object({ text: z.string() }));

/** One account's dictations. A change shows only once it is saved. */
export class Dictations implements DictationStore {
  readonly loaded = new LoadedDictations();
  readonly loader: RecordLoader;
  /** The texts that have been read or saved. One that does not exist is empty. */
  readonly texts$ = observable<Record<string, Partial<Record<TextKind, string>>>>({});
  private readonly lock = new AsyncLock();
  /** Kept for the next keystroke. */
  private lastText?: { folder: string; revisions: Revisions<{ text: string }> };
  private waitingCount = 0;

  constructor(private readonly store: RecordStore) {
    this.loader = new RecordLoader(store, this.loaded, this.lock);
  }

  /** Those in memory, which every draft and every undelivered dictation is. */
  all(): Dictation[] {
    return [...this.loaded.byId.values()];
  }

  get(id: string): Dictation | undefined {
    return this.loaded.byId.get(id);
  }

  require(id: string): Dictation {
    return this.get(id) ?? failDeleted();
  }

  folderOf(id: string): string {
    return this.store.folderOf(id);
  }

  /** Named by quality, so that the sample rate outlives a lost record. */
  recordingFolderOf({ id, quality }: Pick<Dictation, "id" | "quality">): string {
    return `${this.folderOf(id)}/recording-${quality}`;
  }

  loadWaiting(more: number): Promise<void> {
    this.waitingCount = Math.min(this.waitingCount + more, MOST_WAITING);
    return this.loader.loadFrom("waiting", { count: this.waitingCount });
  }

  loadWithAudio(doneBefore: string): Promise<void> {
    return this.loader.loadFrom("withAudio", { before: positionAt(doneBefore) });
  }

  /** `fill` puts files in the new folder. If it or the save fails, nothing is left. */
  add(dictation: Dictation, fill?: () => Promise<void>): Promise<Dictation> {
    return this.change(dictation.id, () => this.store.add(dictation, fill).then(() => dictation));
  }

  async update(id: string, change: (current: Dictation) => Dictation): Promise<Dictation> {
    return (await this.change(id, () => this.store.update(id, change))) ?? failDeleted();
  }

  /** The author's own edits, which only a draft takes. */
  editDraft(id: string, change: (draft: Dictation) => Partial<Dictation>): Promise<Dictation> {
    return this.update(id, (draft) => {
      if (draft.state !== "draft") throw new Error("A dictation that was sent cannot be changed.");
      return { ...draft, ...change(draft), updatedAt: new Date().toISOString() };
    });
  }

  async remove(id: string): Promise<void> {
    await this.change(id, () => this.store.remove(id).then(() => null));
    this.texts$[id]!.delete();
  }

  readText(id: string, kind: TextKind): Promise<string | null> {
    return this.lock.acquire(id, async () => {
      const { found } = await this.textOf(id, kind);
      this.texts$[id]![kind].set(found?.text ?? "");
      return found?.text ?? null;
    });
  }

  saveText(id: string, text: string, kind: TextKind = "recognized"): Promise<void> {
    return this.lock.acquire(id, async () => {
      const stored = await this.textOf(this.require(id).id, kind);
      if (stored.found?.text !== text) await stored.save({ text }).catch(failSave);
      this.texts$[id]![kind].set(text);
    });
  }

  /** A draft that was emptied may have changed its quality, so there can be two folders. */
  async removeTakes(id: string): Promise<void> {
    const entries = entriesOf(this.require(id)).filter(({ shelf }) => shelf === "withTakes");
    for (const quality of qualitySchema.options)
      await this.removeFile(this.recordingFolderOf({ id, quality }));
    await this.store.index.remove(entries);
  }

  /** Removes the takes of dictations that the office has, oldest first. False if that is not enough. */
  async removeTakesUntil(isEnough: () => Promise<boolean>): Promise<boolean> {
    if (await isEnough()) return true;
    for (const entry of await this.store.index.find("withTakes", { oldestFirst: true })) {
      await this.loader.load([entry]);
      const dictation = this.get(entry.id);
      if (dictation && !isOpen(dictation)) await this.removeTakes(entry.id);
      if (await isEnough()) return true;
    }
    return false;
  }

  removeFile(path: string): Promise<void> {
    return this.store.disk.remove(path);
  }

  private change<T extends Dictation | null>(id: string, save: () => Promise<T>): Promise<T> {
    return this.lock.acquire(id, async () => {
      const saved = await save();
      this.loaded.set(id, saved);
      this.loaded.announce();
      return saved;
    });
  }

  private async textOf(id: string, kind: TextKind): Promise<Revisions<{ text: string }>> {
    const folder = `${this.folderOf(id)}/${kind}`;
    if (this.lastText?.folder === folder) return this.lastText.revisions;
    const revisions = await openRevisions(this.store.disk, folder, textFormat);
    if (revisions.fellBack) {
      reportProblem(`The last change to the text of “${titleOf(this.require(id))}” was lost.`);
      if (revisions.found) await Promise.allSettled([revisions.save(revisions.found)]);
    }
    this.lastText = { folder, revisions };
    return revisions;
  }
}

function failDeleted(): never {
  throw new Error("This dictation has been deleted.");
}
