import type { Dictation } from "@dictation/delivery";
import {
  NewerFormatError,
  openRevisions,
  type Disk,
  type Reading,
  type Revisions,
} from "@dictation/storage";
import type { KeyValues } from "../../services/storage/contracts";
import { reportProblem } from "../session/problems";
import { isOpen } from "./listOrder";
import { RecordCopies, recordFormat, type StoredRecord } from "./recordCopies";
import { RecordIndex, entriesOf, isAmong, type Entry } from "./recordIndex";
import { lossNotice, salvage } from "./salvage";

const SAVE_FAILED =
  "Your change could not be saved. Check that there is free storage, then try again.";
/** While a draft is being edited, its copy may lag by this much. */
const DRAFT_COPY_MS = 5000;

interface Opened {
  dictation: Dictation;
  revisions: Revisions<StoredRecord>;
  /** Those that the index is known to have. */
  entries: Entry[];
  copiedAt: number;
}

/**
 * One account's records. A save is committed by one new file in the dictation's folder. Its index
 * entries come before that and its copy after, so a kill at any point hides nothing.
 * Calls for one id must not overlap.
 */
export class RecordStore {
  readonly index: RecordIndex;
  readonly copies: RecordCopies;
  /** Open dictations change often, so their folders are read only once. */
  private readonly kept = new Map<string, Opened>();
  private readonly salvaged = new Map<string, Dictation>();

  constructor(
    keys: KeyValues,
    readonly disk: Disk,
    readonly root: string,
  ) {
    this.index = new RecordIndex(disk, `${root}/index`);
    this.copies = new RecordCopies(keys, root);
  }

  folderOf(id: string): string {
    return `${this.root}/${id}`;
  }

  /**
   * Null if there is no such dictation. Rejects, and changes nothing, if it cannot be read now or a
   * newer app wrote it. For a list, a copy that says done will do, since no state follows that.
   */
  async read(id: string, purpose?: "list"): Promise<Dictation | null> {
    const copy = await this.copyOf(id);
    if (purpose === "list" && copy?.value?.dictation.state === "done") return copy.value.dictation;
    return (this.kept.get(id) ?? (await this.open(id, copy)))?.dictation ?? null;
  }

  /** `fill` puts files in its folder first. The dictation can be found from then on. */
  async add(dictation: Dictation, fill?: () => Promise<void>): Promise<void> {
    const entries = entriesOf(dictation);
    const revisions = await this.revisionsOf(dictation.id).catch(failSave);
    try {
      await this.index.add(entries).catch(failSave);
      await fill?.();
      await this.save({ dictation, revisions, entries, copiedAt: 0 }, dictation).catch(failSave);
    } catch (error) {
      await Promise.allSettled([this.erase(dictation.id, entries)]);
      throw error;
    }
  }

  async update(id: string, change: (current: Dictation) => Dictation): Promise<Dictation | null> {
    const opened = this.kept.get(id) ?? (await this.open(id, await this.copyOf(id)));
    if (!opened) return null;
    const next = change(opened.dictation);
    if (next !== opened.dictation) await this.save(opened, next).catch(failSave);
    return next;
  }

  async remove(id: string): Promise<void> {
    await this.erase(id, entriesOf(await this.read(id)));
  }

  private async erase(id: string, entries: Entry[]): Promise<void> {
    this.kept.delete(id);
    await this.disk.remove(this.folderOf(id));
    await Promise.allSettled([this.copies.remove([id]), this.index.remove(entries)]);
  }

  private async save(opened: Opened, dictation: Dictation): Promise<void> {
    const before = { ...opened };
    const entries = entriesOf(dictation);
    await this.index.add(entries.filter((it) => !isAmong(before.entries, it)));
    await opened.revisions.save({ dictation });
    this.keep(Object.assign(opened, { dictation, entries }));

    const isEdit = before.dictation.state === "draft" && dictation.state === "draft";
    if (isEdit && Math.abs(Date.now() - before.copiedAt) < DRAFT_COPY_MS) return;
    const outdated = before.entries.filter((it) => !isAmong(entries, it));
    await Promise.allSettled([this.copy(opened), this.index.remove(outdated)]);
  }

  private async open(id: string, reading: Reading<StoredRecord> | null): Promise<Opened | null> {
    const copy = reading?.value;
    const folder = this.folderOf(id);
    const revisions = await this.revisionsOf(id, copy?.revision);
    if (!revisions.found) {
      if ((await this.disk.list(folder)).length === 0) return null;
      if (!reading) throw new Error("This dictation cannot be read just now.");
    }
    const last = lastOf(revisions, copy);
    const isLost = last?.revision !== revisions.newest;
    const dictation = isLost
      ? await salvage(this.disk, { id, folder }, last?.dictation)
      : last.dictation;
    if (isLost) reportProblem(lossNotice([...this.salvaged.set(id, dictation).values()]));

    const isIntact = revisions.found !== null && !revisions.fellBack;
    const entries = isIntact ? entriesOf(dictation) : [];
    const opened = this.keep({ dictation, revisions, entries, copiedAt: 0 });
    const needsCopy = copy?.revision !== undefined || isOpen(dictation);
    // On a full disk it opens all the same, and the next opening comes to the same result.
    if (!isIntact) await Promise.allSettled([this.save(opened, dictation)]);
    else if (needsCopy && copy?.revision !== revisions.lastGood)
      await Promise.allSettled([this.copy(opened)]);
    return opened;
  }

  private keep(opened: Opened): Opened {
    const { dictation } = opened;
    if (isOpen(dictation)) this.kept.set(dictation.id, opened);
    else this.kept.delete(dictation.id);
    return opened;
  }

  private copy(opened: Opened): Promise<void> {
    opened.copiedAt = Date.now();
    return this.copies.write({ dictation: opened.dictation, revision: opened.revisions.lastGood });
  }

  /** Null if the key store does not answer. */
  private async copyOf(id: string): Promise<Reading<StoredRecord> | null> {
    const reading = await this.copies.read(id).catch(() => null);
    if (reading?.kind === "newer") throw new NewerFormatError();
    return reading;
  }

  private revisionsOf(id: string, known?: number): Promise<Revisions<StoredRecord>> {
    return openRevisions(this.disk, `${this.folderOf(id)}/record`, recordFormat, known);
  }
}

/** The later of the folder's record and the copy. */
function lastOf(
  { found, lastGood, newest }: Revisions<StoredRecord>,
  copy: StoredRecord | undefined,
): Required<StoredRecord> | null {
  const inFolder = found && { dictation: found.dictation, revision: lastGood };
  if (!copy) return inFolder;
  // Version 0.1 copied every save, so its copy is the newest unless its date shows otherwise.
  const isOlder = found !== null && copy.dictation.updatedAt < found.dictation.updatedAt;
  const revision = copy.revision ?? (isOlder ? 0 : newest);
  return inFolder && lastGood >= revision ? inFolder : { ...copy, revision };
}

export function failSave(cause: unknown): never {
  throw new Error(SAVE_FAILED, { cause });
}
