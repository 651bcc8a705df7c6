import type { Disk } from "@dictation/storage";
import AsyncLock from "async-lock";
import type { DictationStore } from "../src";
import { type Dictation, dictationSchema } from "../src/dictation";

export class MemoryStore implements DictationStore {
  records = new Map<string, Dictation>();
  texts = new Map<string, string>();
  /** Runs before each save, which it can delay or fail. */
  beforeSave: (next: Dictation) => Promise<unknown> | void = () => {};
  private readonly lock = new AsyncLock();
  private readonly disk: Disk;

  constructor(disk: Disk, dictations: readonly Dictation[] = []) {
    this.disk = disk;
    for (const dictation of dictations) this.add(dictation);
  }

  add(dictation: Dictation): string {
    this.records.set(dictation.id, dictation);
    return dictation.id;
  }

  all(): Dictation[] {
    return [...this.records.values()];
  }

  get(id: string): Dictation | undefined {
    return this.records.get(id);
  }

  async loadWaiting(): Promise<void> {}

  async loadWithAudio(): Promise<void> {}

  update(id: string, change: (current: Dictation) => Dictation): Promise<Dictation> {
    return this.lock.acquire("records", async () => {
      const current = this.records.get(id);
      if (!current) throw new Error(`No dictation ${id}`);
      const changed = change(current);
      if (changed === current) return current;
      const next = dictationSchema.parse(changed);
      await this.beforeSave(next);
      this.add(next);
      return next;
    });
  }

  async saveText(id: string, recognizedText: string): Promise<void> {
    this.texts.set(id, recognizedText);
  }

  removeTakes(id: string): Promise<void> {
    return this.disk.remove(`${id}/takes`);
  }

  removeFile(path: string): Promise<void> {
    return this.disk.remove(path);
  }
}
