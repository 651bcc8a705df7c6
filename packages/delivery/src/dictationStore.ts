import type { Dictation } from "./dictation";

/** One account's dictations. The app implements it. */
export interface DictationStore {
  all(): readonly Dictation[];
  get(id: string): Dictation | undefined;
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
