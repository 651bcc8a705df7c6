import { isUndelivered, type Dictation } from "@dictation/delivery";

export type ListName = "drafts" | "sent" | "memos" | "memoDrafts";

export function listOf({ kind, state }: Dictation): ListName {
  if (kind === "memo") return state === "draft" ? "memoDrafts" : "memos";
  return state === "draft" ? "drafts" : "sent";
}

/** Undelivered ones first, then the newest. A change of status at the office moves no row. */
export function idsIn(list: ListName, dictations: readonly Dictation[]): string[] {
  return dictations
    .filter((dictation) => listOf(dictation) === list)
    .map((it) => ({
      id: it.id,
      rank: `${Number(isUndelivered(it))}${it.delivery?.queuedAt ?? it.updatedAt}`,
    }))
    .sort((a, b) => (a.rank < b.rank ? 1 : -1))
    .map(({ id }) => id);
}
