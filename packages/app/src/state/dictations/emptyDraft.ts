/** How a draft begins, and the order of the lists. */
import { isUndelivered, type Dictation, type Quality } from "@dictation/delivery";
import { LIMITS, type Template } from "@dictation/protocol";

export type DraftSource = Template | "blank" | "memo";

export function emptyDraft(
  id: string,
  source: DraftSource,
  quality: Quality,
  now: Date,
): Dictation {
  const template = typeof source === "string" ? null : source;
  const name = template?.name ?? (source === "memo" ? "Memo" : "Dictation");
  const vocabulary = template?.defaultVocabulary ?? "none";
  return {
    id,
    kind: source === "memo" ? "memo" : "dictation",
    state: "draft",
    templateId: template?.id ?? null,
    templateName: name,
    title: name.slice(0, LIMITS.titleLength),
    titleTyped: false,
    instruction: "",
    recipientId: template?.defaultRecipientId ?? null,
    vocabulary,
    recognize: source === "memo" || vocabulary !== "none",
    priority: false,
    barcode: null,
    fields: (template?.fields ?? []).map((label) => ({ label, value: "" })),
    attachments: [],
    quality,
    durationMs: 0,
    recovered: false,
    audio: null,
    delivery: null,
    serverId: null,
    events: [],
    hasText: false,
    errorMessage: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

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
