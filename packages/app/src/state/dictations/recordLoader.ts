import type { Dictation } from "@dictation/delivery";
import { NewerFormatError } from "@dictation/storage";
import { observable } from "@legendapp/state";
import type AsyncLock from "async-lock";
import { z } from "zod";
import { isOpen } from "./listOrder";
import { LIST_END, type LoadedDictations } from "./loadedDictations";
import {
  entriesOf,
  isAmong,
  openEntry,
  type Entry,
  type PagedList,
  type Search,
  type Shelf,
} from "./recordIndex";
import type { RecordStore } from "./recordStore";

const NOT_INDEXED =
  "Not all earlier dictations can be listed yet. Check that there is free storage, then open the app again.";
const PAGE = 20;
/** For the jobs that go through many records. */
const BATCH = 50;
const idSchema = z.uuid();

/** Brings records into memory as they are needed, so that nothing waits on how many there are. */
export class RecordLoader {
  /** False while the records of a version that kept no index are being entered. */
  readonly isIndexed$ = observable(false);
  private isStopped = false;

  constructor(
    private readonly store: RecordStore,
    private readonly loaded: LoadedDictations,
    private readonly lock: AsyncLock,
  ) {}

  /** Drafts and undelivered dictations: all that the first screen and the outbox need. */
  async loadOpen(): Promise<void> {
    const { index, copies } = this.store;
    const [isIndexed] = await Promise.all([index.isComplete(), this.loadFrom("open")]);
    this.isIndexed$.set(isIndexed);
    if (!isIndexed) await this.load((await copies.ids(["open"])).map(openEntry));
  }

  /** The top of Sent and of Memos. */
  async loadRest(): Promise<void> {
    await Promise.all([
      this.lock
        .acquire("lists", () => this.completeIndex())
        .catch((cause: unknown) => {
          throw new Error(NOT_INDEXED, { cause });
        }),
      this.loadOlder("sent"),
      this.loadOlder("memos"),
    ]);
  }

  loadOlder(list: PagedList): Promise<void> {
    const reached$ = this.loaded.reached$[list];
    const before = reached$.peek();
    return this.lock.acquire("lists", async () => {
      if (before !== reached$.peek() || this.isStopped) return;
      const page = await this.store.index.find(list, { before, count: PAGE + 1 });
      const older = page.splice(PAGE);
      await this.load(page);
      reached$.set(older.length > 0 ? page.at(-1)!.position : LIST_END);
    });
  }

  async loadFrom(shelf: Shelf, search?: Search): Promise<void> {
    await this.load(await this.store.index.find(shelf, search));
  }

  /** A record that cannot be read keeps no other from loading. */
  async load(entries: Entry[]): Promise<void> {
    await this.inBatches(entries, (some) =>
      Promise.all(some.map((entry) => this.lock.acquire(entry.id, () => this.loadEntry(entry)))),
    );
  }

  /** From its folder, however old it is. `id` may be any text that an address holds. */
  async loadById(id: string): Promise<void> {
    if (!idSchema.safeParse(id).success) return;
    await this.lock.acquire(id, async () => this.loaded.set(id, await this.store.read(id)));
    this.loaded.announce();
  }

  /**
   * Drops the copies of the records that are not in memory. On iOS, the key store reads all its keys
   * at launch and writes them all at each change, so it must not grow with the history.
   */
  trimCopies(): Promise<void> {
    const { store, loaded } = this;
    return this.lock.acquire("trim", async () => {
      if (!this.isIndexed$.peek()) return;
      const spare = (await store.copies.ids()).filter((id) => !loaded.byId.has(id));
      await this.inBatches(spare, async (ids) => {
        // Reading mends a folder that needs its copy.
        const reads = await Promise.allSettled(ids.map((id) => this.inspect(id)));
        await store.copies.remove(ids.filter((_, at) => reads[at]!.status === "fulfilled"));
      });
    });
  }

  /** Resolves once the long jobs have broken off. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.lock.acquire(["lists", "trim"], () => Promise.resolve());
  }

  private async loadEntry(entry: Entry): Promise<void> {
    const { store, loaded } = this;
    const { id, shelf } = entry;
    const purpose = shelf === "sent" || shelf === "memos" ? "list" : undefined;
    try {
      const dictation = loaded.byId.get(id) ?? (await store.read(id, purpose));
      loaded.set(id, dictation);
      const entries = entriesOf(dictation);
      if (isAmong(entries, entry)) return;
      // A kill or a failed save left this entry behind.
      await Promise.allSettled([store.index.add(entries).then(() => store.index.remove([entry]))]);
    } catch (error) {
      loaded.setUnreadable({ entry, needsNewerApp: error instanceof NewerFormatError });
    }
  }

  /** Enters every folder that the lists lack. After a kill, it goes on with those that are left. */
  private async completeIndex(): Promise<void> {
    const { index, disk, root } = this.store;
    if (this.isIndexed$.peek()) return;
    const listed = [...(await index.find("sent")), ...(await index.find("memos"))];
    const ids = new Set((await disk.list(root)).filter((it) => idSchema.safeParse(it).success));
    for (const { id } of listed) ids.delete(id);
    const enter = async (id: string): Promise<void> =>
      // On the open shelf, one that cannot be read is tried again at each launch.
      index.add(await this.inspect(id, "list").then(entriesOf, () => [openEntry(id)]));
    await this.inBatches([...ids], (some) => Promise.all(some.map(enter)));
    if (this.isStopped) return;
    await this.loadFrom("open");
    await index.markComplete();
    this.isIndexed$.set(true);
  }

  /** Reads a record, and keeps it in memory only if it is open. */
  private inspect(id: string, purpose?: "list"): Promise<Dictation | null> {
    return this.lock.acquire(id, async () => {
      const dictation = await this.store.read(id, purpose);
      if (dictation && isOpen(dictation)) this.loaded.set(id, dictation);
      return dictation;
    });
  }

  private async inBatches<T>(items: T[], job: (some: T[]) => Promise<unknown>): Promise<void> {
    for (let from = 0; from < items.length && !this.isStopped; from += BATCH)
      await job(items.slice(from, from + BATCH)).finally(() => this.loaded.announce());
  }
}
