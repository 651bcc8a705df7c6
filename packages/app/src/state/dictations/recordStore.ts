import { dictationSchema, type Dictation } from "@dictation/delivery";
import { openRevisions, storedFormat, type Disk, type Revisions } from "@dictation/storage";
import { z } from "zod";
import type { KeyValues } from "../../services/storage/contracts";
import { emptyDraft } from "./emptyDraft";

/** The key tells the few records that launch needs from the many that are already at the office. */
export type Shelf = "open" | "delivered";

const recordFormat = storedFormat(1, z.object({ dictation: dictationSchema }));

/**
 * One account's records: a key each, and a copy in the dictation's own folder, because Android
 * deletes the whole key store if it fails to open once. Calls for one id must not overlap.
 */
export class RecordStore {
  constructor(
    private readonly keys: KeyValues,
    readonly disk: Disk,
    private readonly root: string,
  ) {}

  folderOf(id: string): string {
    return `${this.root}/${id}`;
  }

  folderIds(): Promise<string[]> {
    return this.disk.list(this.root);
  }

  async shelves(): Promise<Record<Shelf, string[]>> {
    const keys = await this.keys.getAllKeys();
    const idsOn = (shelf: Shelf): string[] => {
      const prefix = this.keyOf(shelf, "");
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    };
    // A kill while a record changes shelves leaves it on both.
    const delivered = new Set(idsOn("delivered"));
    return { open: idsOn("open").filter((id) => !delivered.has(id)), delivered: [...delivered] };
  }

  /** Null for a record that is damaged or unreadable; `restore` brings it back. */
  async read(shelf: Shelf, id: string): Promise<Dictation | null> {
    const text = await this.keys.getItem(this.keyOf(shelf, id)).catch(() => null);
    return recordFormat.read(text ?? "").value?.dictation ?? null;
  }

  async write(dictation: Dictation): Promise<void> {
    const stored = { dictation };
    await (await this.copiesOf(dictation.id)).save(stored);
    const shelf = dictation.serverId ? "delivered" : "open";
    await this.keys.setItem(this.keyOf(shelf, dictation.id), recordFormat.write(stored));
    if (shelf === "delivered") await this.keys.removeItem(this.keyOf("open", dictation.id));
  }

  /** The folder goes first, or a kill in between would bring the dictation back. */
  async remove(id: string): Promise<void> {
    await this.disk.remove(this.folderOf(id));
    await this.keys.removeItem(this.keyOf("open", id));
    await this.keys.removeItem(this.keyOf("delivered", id));
  }

  /** Writes the record anew from its folder. Null, and the id is forgotten, if the folder holds no work. */
  async restore(id: string): Promise<Dictation | null> {
    const dictation = (await this.copiesOf(id)).found?.dictation ?? (await this.draftFromFiles(id));
    await (dictation ? this.write(dictation) : this.remove(id));
    return dictation;
  }

  private async draftFromFiles(id: string): Promise<Dictation | null> {
    const folder = this.folderOf(id);
    const names = await this.disk.list(folder);
    if (names.every((name) => name === "record")) return null;
    const quality = names.includes("recording-high") ? "high" : "standard";
    const draft = { ...emptyDraft(id, "blank", quality, new Date()), title: "Recovered dictation" };
    for (const name of await this.disk.list(`${folder}/photos`)) {
      const path = `${folder}/photos/${name}`;
      draft.attachments.push({
        id: name.replace(".jpg", ""),
        type: "photo",
        path,
        sizeBytes: await this.disk.size(path),
      });
    }
    return draft;
  }

  private copiesOf(id: string): Promise<Revisions<{ dictation: Dictation }>> {
    return openRevisions(this.disk, `${this.folderOf(id)}/record`, recordFormat);
  }

  private keyOf(shelf: Shelf, id: string): string {
    return `${this.root}/${shelf}/${id}`;
  }
}
