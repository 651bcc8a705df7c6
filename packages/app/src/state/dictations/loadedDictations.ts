import type { Dictation } from "@dictation/delivery";
import { batch, observable } from "@legendapp/state";
import { isOpen, listOf, listedAt, type ListName } from "./listOrder";
import { positionAt, type Entry, type Shelf } from "./recordIndex";

/** A dictation that is on the device, untouched, and cannot be shown. */
export interface Unreadable {
  entry: Entry;
  needsNewerApp: boolean;
}

/** The position before every other, which a list reaches when it has no older row. */
export const LIST_END = "";
const LIST_OF_SHELF: Partial<Record<Shelf, ListName>> = {
  open: "drafts",
  sent: "sent",
  memos: "memos",
};

/**
 * The dictations in memory. Observers follow a counter for each list, because changing one key of a
 * large observable costs in step with its size. The `watch…` methods are tracked.
 */
export class LoadedDictations {
  readonly byId = new Map<string, Dictation>();
  /** How far back each list is loaded without a gap. Older rows stay out of it. */
  readonly reached$ = observable<Partial<Record<ListName, string>>>({});
  private readonly unreadable = new Map<string, Unreadable>();
  private readonly changes$ = observable({ drafts: 0, sent: 0, memos: 0, memoDrafts: 0 });
  private readonly changedLists = new Set<ListName | undefined>();

  /** Null forgets it. Observers hear of it at the next `announce`. */
  set(id: string, dictation: Dictation | null): void {
    if (dictation === this.byId.get(id)) return;
    this.changedLists.add(this.listHolding(id));
    this.unreadable.delete(id);
    if (dictation) this.byId.set(id, dictation);
    else this.byId.delete(id);
    this.changedLists.add(this.listHolding(id));
  }

  setUnreadable(unreadable: Unreadable): void {
    const { id, shelf } = unreadable.entry;
    if (this.byId.has(id) || !LIST_OF_SHELF[shelf]) return;
    this.unreadable.set(id, unreadable);
    this.changedLists.add(this.listHolding(id));
  }

  announce(): void {
    batch(() => {
      for (const list of this.changedLists) if (list) this.changes$[list].set((count) => count + 1);
      this.changedLists.clear();
    });
  }

  watch(id: string): Dictation | undefined {
    this.changes$.get();
    return this.byId.get(id);
  }

  watchUnreadable(id: string): Unreadable | undefined {
    this.changes$.get();
    return this.unreadable.get(id);
  }

  watchList(list: ListName): Dictation[] {
    this.changes$[list].get();
    return [...this.byId.values()].filter((dictation) => listOf(dictation) === list);
  }

  /** Undelivered ones first, then the newest. */
  watchIds(list: ListName): string[] {
    const reached = this.reached$[list].get() ?? LIST_END;
    const rows = this.watchList(list).map((it) => ({
      id: it.id,
      position: `${isOpen(it) ? "open" : ""}${positionAt(listedAt(it), it.id)}`,
    }));
    for (const { entry } of this.unreadable.values())
      if (LIST_OF_SHELF[entry.shelf] === list) rows.push(entry);
    return rows
      .filter(({ position }) => position >= reached)
      .sort((a, b) => (a.position < b.position ? 1 : -1))
      .map(({ id }) => id);
  }

  private listHolding(id: string): ListName | undefined {
    const dictation = this.byId.get(id);
    const shelf = this.unreadable.get(id)?.entry.shelf;
    return dictation ? listOf(dictation) : shelf && LIST_OF_SHELF[shelf];
  }
}
