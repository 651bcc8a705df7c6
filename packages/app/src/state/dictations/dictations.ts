import type { DictationStore, Dictation } from "@dictation/delivery";
import { openRevisions, storedFormat, type Revisions } from "@dictation/storage";
import { observable } from "@legendapp/state";
import AsyncLock from "async-lock";
import { z } from "zod";
import type { RecordStore, Shelf } from "./recordStore";

const SAVE_FAILED =
  "Your change could not be saved. Check that there is free storage, then try again.";
/** Delivered records load in batches, with a gap for taps between them. */
const BATCH = 100;
const BATCH_GAP_MS = 16;

/** The office's text, and the author's own correction of it. */
export type TextKind = "recognized" | "edited";
const textFormat = storedFormat(1, z.object({ text: z.string() }));

/** One account's dictations in memory. A change shows only once it is saved. */
export class Dictations implements DictationStore {
  readonly records$ = observable<Record<string, Dictation>>({});
  /** False while delivered dictations are still being read. */
  readonly complete$ = observable(false);
  private readonly lock = new AsyncLock();
  private shelves: Record<Shelf, string[]> = { open: [], delivered: [] };
  /** Every id that has been in memory, so that none that was added or deleted meanwhile is restored. */
  private readonly seen = new Set<string>();

  constructor(private readonly store: RecordStore) {}

  /** Drafts and undelivered dictations: all that the first screen and the outbox need. */
  async loadOpen(): Promise<void> {
    this.shelves = await this.store.shelves();
    await this.load("open", this.shelves.open);
  }

  /** Returns how many records were gone or damaged, and how many of those came back from their folders. */
  async loadRest(): Promise<{ damaged: number; restored: number }> {
    const { open, delivered } = this.shelves;
    for (let from = 0; from < delivered.length; from += BATCH) {
      await new Promise<void>((resolve) => setTimeout(resolve, BATCH_GAP_MS));
      await this.load("delivered", delivered.slice(from, from + BATCH));
    }
    const damaged = new Set([...open, ...delivered].filter((id) => !this.seen.has(id)));
    let restored = 0;
    for (const id of new Set([...damaged, ...(await this.store.folderIds())])) {
      if (this.seen.has(id) || !z.uuid().safeParse(id).success) continue;
      try {
        const dictation = await this.store.restore(id);
        if (!dictation) continue;
        this.show([dictation]);
        restored++;
      } catch {
        // It counts as damaged, and its folder is tried again at the next launch.
      }
      damaged.add(id);
    }
    this.complete$.set(true);
    return { damaged: damaged.size, restored };
  }

  all(): Dictation[] {
    return Object.values(this.records$.peek());
  }

  get(id: string): Dictation | undefined {
    return this.records$.peek()[id];
  }

  folderOf(id: string): string {
    return this.store.folderOf(id);
  }

  /** Named by quality, so that the sample rate outlives a lost record. */
  recordingFolderOf({ id, quality }: Dictation): string {
    return `${this.folderOf(id)}/recording-${quality}`;
  }

  require(id: string): Dictation {
    const dictation = this.get(id);
    if (!dictation) throw new Error("This dictation has been deleted.");
    return dictation;
  }

  add(dictation: Dictation): Promise<Dictation> {
    this.seen.add(dictation.id);
    return this.save(dictation);
  }

  update(id: string, change: (current: Dictation) => Dictation): Promise<Dictation> {
    return this.lock.acquire(id, async () => {
      const current = this.require(id);
      const next = change(current);
      return next === current ? current : this.save(next);
    });
  }

  /** The author's own edits, which only a draft takes. */
  editDraft(id: string, change: (draft: Dictation) => Partial<Dictation>): Promise<Dictation> {
    return this.update(id, (draft) => {
      if (draft.state !== "draft") throw new Error("A dictation that was sent cannot be changed.");
      return { ...draft, ...change(draft), updatedAt: new Date().toISOString() };
    });
  }

  remove(id: string): Promise<void> {
    return this.lock.acquire(id, async () => {
      await this.store.remove(id);
      this.records$[id]!.delete();
    });
  }

  readText(id: string, kind: TextKind): Promise<string | null> {
    return this.lock.acquire(id, async () => (await this.textOf(id, kind)).found?.text ?? null);
  }

  saveText(id: string, text: string, kind: TextKind = "recognized"): Promise<void> {
    return this.lock.acquire(id, async () => {
      const stored = await this.textOf(this.require(id).id, kind);
      if (stored.found?.text !== text) await stored.save({ text }).catch(failSave);
    });
  }

  removeTakes(id: string): Promise<void> {
    return this.removeFile(this.recordingFolderOf(this.require(id)));
  }

  removeFile(path: string): Promise<void> {
    return this.store.disk.remove(path);
  }

  private textOf(id: string, kind: TextKind): Promise<Revisions<{ text: string }>> {
    return openRevisions(this.store.disk, `${this.folderOf(id)}/${kind}`, textFormat);
  }

  private async load(shelf: Shelf, ids: string[]): Promise<void> {
    const found = await Promise.all(ids.map((id) => this.store.read(shelf, id)));
    this.show(found.filter((dictation) => dictation !== null));
  }

  private async save(dictation: Dictation): Promise<Dictation> {
    await this.store.write(dictation).catch(failSave);
    this.show([dictation]);
    return dictation;
  }

  private show(dictations: Dictation[]): void {
    for (const { id } of dictations) this.seen.add(id);
    this.records$.assign(Object.fromEntries(dictations.map((it) => [it.id, it])));
  }
}

function failSave(cause: unknown): never {
  throw new Error(SAVE_FAILED, { cause });
}
