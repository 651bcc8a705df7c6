import type { Dictation } from "./dictation";

/** One account's dictations. The app implements it. */
export interface DictationStore {
  /** Those in memory, which every draft and every undelivered dictation is. */
  all(): readonly Dictation[];
  get(id: string): Dictation | undefined;
  /** Brings more of those that are delivered and not done into memory, newest first, up to a bound. */
  loadWaiting(more: number): Promise<void>;
  /** Brings into memory those that still have their audio and were seen done before that time. */
  loadWithAudio(doneBefore: string): Promise<void>;
  /**
   * Runs one change at a time per id. It resolves once saved, and only then do `all` and `get` show
   * it. Returning `current` itself writes nothing. It rejects, changing nothing, if the save fails,
   * `change` throws or the id is gone.
   */
  update(id: string, change: (current: Dictation) => Dictation): Promise<Dictation>;
  /** Writes nothing if the text is unchanged. The caller sets `hasText`. */
  saveText(id: string, recognizedText: string): Promise<void>;
  removeTakes(id: string): Promise<void>;
  removeFile(path: string): Promise<void>;
}
