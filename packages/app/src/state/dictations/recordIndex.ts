import type { Dictation } from "@dictation/delivery";
import type { Disk } from "@dictation/storage";
import AsyncLock from "async-lock";
import { isOpen, listedAt } from "./listOrder";

/** The lists that grow without end. */
export type PagedList = "sent" | "memos";

/**
 * `open` holds drafts and undelivered dictations. The others are in their list, and also `waiting`
 * until they are done, `withTakes` until their takes go, and then `withAudio` until the clean-up.
 */
export type Shelf = "open" | PagedList | "waiting" | "withTakes" | "withAudio";

export interface Entry {
  id: string;
  shelf: Shelf;
  /** Its path within the shelf. These sort by time. */
  position: string;
}

export interface Search {
  count?: number;
  /** A position. */
  before?: string;
  oldestFirst?: boolean;
}

const ID_LENGTH = 36;
const COMPLETE = "complete";

/** `/2027-01/09/165127123`: a folder for each month and day keeps every listing short. */
export function positionAt(timestamp: string, id = ""): string {
  const time = timestamp.slice(11).replace(/\D/g, "");
  return `/${timestamp.slice(0, 7)}/${timestamp.slice(8, 10)}/${time}-${id}`;
}

export function openEntry(id: string): Entry {
  return { id, shelf: "open", position: `/${id}` };
}

/** The list comes last, so that a dictation which is found there has all its entries. */
export function entriesOf(dictation: Dictation | null): Entry[] {
  if (!dictation) return [];
  const { id, kind, state, audio, delivery, updatedAt } = dictation;
  if (isOpen(dictation)) return [openEntry(id)];
  const on = (shelf: Shelf, at = listedAt(dictation)): Entry => ({
    id,
    shelf,
    position: positionAt(at, id),
  });
  const list = on(kind === "memo" ? "memos" : "sent");
  if (state !== "done") return [on("waiting"), on("withTakes"), list];
  return audio ? [on("withAudio", delivery?.doneSeenAt ?? updatedAt), list] : [list];
}

export function isAmong(entries: Entry[], { shelf, position }: Entry): boolean {
  return entries.some((it) => it.shelf === shelf && it.position === position);
}

/**
 * Finds a few records among many without reading the rest. An entry is an empty file that says all
 * in its name, so a power cut has nothing to tear. It is a hint: the record decides.
 */
export class RecordIndex {
  /** A folder must not gain an entry between being found empty and being removed. */
  private readonly lock = new AsyncLock();

  constructor(
    private readonly disk: Disk,
    private readonly root: string,
  ) {}

  /** False until every record that is older than the index has been entered. */
  async isComplete(): Promise<boolean> {
    return (await this.disk.list(this.root)).includes(COMPLETE);
  }

  markComplete(): Promise<void> {
    return this.touch(COMPLETE);
  }

  async add(entries: Entry[]): Promise<void> {
    for (const { shelf, position } of entries)
      await this.lock.acquire(shelf, () => this.touch(shelf + position));
  }

  async remove(entries: Entry[]): Promise<void> {
    for (const { shelf, position } of entries)
      await this.lock.acquire(shelf, () => this.prune(`${this.root}/${shelf}`, position));
  }

  /** Newest first, unless the search says otherwise. */
  async find(shelf: Shelf, { count, before, oldestFirst }: Search = {}): Promise<Entry[]> {
    const found: Entry[] = [];
    const visit = async (folder: string): Promise<void> => {
      const names = (await this.disk.list(`${this.root}/${shelf}${folder}`)).sort();
      for (const name of oldestFirst ? names : names.reverse()) {
        const position = `${folder}/${name}`;
        if (found.length === count) return;
        if (before !== undefined && position >= before) continue;
        if (name.length < ID_LENGTH) await visit(position);
        else found.push({ id: name.slice(-ID_LENGTH), shelf, position });
      }
    };
    await this.lock.acquire(shelf, () => visit(""));
    return found;
  }

  private touch(path: string): Promise<void> {
    return this.disk.append(`${this.root}/${path}`, new Uint8Array());
  }

  /** Empty folders go too, or a search would visit every day that ever had an entry. */
  private async prune(shelfPath: string, position: string): Promise<void> {
    await this.disk.remove(shelfPath + position);
    const parent = position.slice(0, position.lastIndexOf("/"));
    if (parent && (await this.disk.list(shelfPath + parent)).length === 0)
      await this.prune(shelfPath, parent);
  }
}
