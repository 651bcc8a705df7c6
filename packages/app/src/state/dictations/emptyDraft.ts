import { type Dictation, type Quality } from "@dictation/delivery";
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
