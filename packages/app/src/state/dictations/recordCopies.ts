import { dictationSchema } from "@dictation/delivery";
import { storedFormat, type Reading } from "@dictation/storage";
import { z } from "zod";
import type { KeyValues } from "../../services/storage/contracts";

const storedSchema = z.object({
  dictation: dictationSchema,
  /** In a copy, the number of the revision that it repeats. Version 0.1 gave none. */
  revision: z.int().optional(),
});
export type StoredRecord = z.infer<typeof storedSchema>;
export const recordFormat = storedFormat(1, storedSchema);

/** From the newest to the oldest. Only version 0.1 wrote the last two. */
const PREFIXES = ["copy", "delivered", "open"] as const;

/**
 * The key store's copies of recent records. They are quick to read, and outlive a power cut that
 * tears files. They may be stale or gone: Android deletes the whole store if it fails to open once.
 */
export class RecordCopies {
  constructor(
    private readonly keys: KeyValues,
    private readonly root: string,
  ) {}

  /** Not `multiGet`, which joins all callers' requests and fails them all for one bad row. */
  async read(id: string): Promise<Reading<StoredRecord>> {
    let text: string | null = null;
    for (const key of this.keysOf(id)) text ??= await this.keys.getItem(key);
    return recordFormat.read(text ?? "");
  }

  write(copy: Required<StoredRecord>): Promise<void> {
    return this.keys.setItem(this.keysOf(copy.dictation.id)[0]!, recordFormat.write(copy));
  }

  async remove(ids: string[]): Promise<void> {
    await this.keys.multiRemove(ids.flatMap((id) => this.keysOf(id)));
  }

  /** Lists every key, so a usual launch does without it. */
  async ids(prefixes: readonly (typeof PREFIXES)[number][] = PREFIXES): Promise<string[]> {
    const starts = prefixes.map((prefix) => `${this.root}/${prefix}/`);
    const keys = await this.keys.getAllKeys();
    return starts.flatMap((start) =>
      keys.filter((key) => key.startsWith(start)).map((key) => key.slice(start.length)),
    );
  }

  private keysOf(id: string): string[] {
    return PREFIXES.map((prefix) => `${this.root}/${prefix}/${id}`);
  }
}
