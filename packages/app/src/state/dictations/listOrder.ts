import { isUndelivered, type Dictation } from "@dictation/delivery";

export type ListName = "drafts" | "sent" | "memos" | "memoDrafts";

export function listOf({ kind, state }: Dictation): ListName {
  if (kind === "memo") return state === "draft" ? "memoDrafts" : "memos";
  return state === "draft" ? "drafts" : "sent";
}

/** Whether the author or the outbox still has work to do on it. */
export function isOpen(dictation: Dictation): boolean {
  return dictation.state === "draft" || isUndelivered(dictation);
}

/** A change of status at the office moves no row. */
export function listedAt({ delivery, updatedAt }: Dictation): string {
  return delivery?.queuedAt ?? updatedAt;
}
