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

/** The next patient's or client's draft. Only a template that names no recipient takes over the last. */
export function draftAfter(last: Dictation, fresh: Dictation): Dictation {
  return { ...fresh, recipientId: fresh.recipientId ?? last.recipientId };
}

/** Blank if the office has dropped the template. */
export function sourceOf({ templateId }: Dictation, templates: Template[]): DraftSource {
  return templates.find(({ id }) => id === templateId) ?? "blank";
}

/** Whether a dictation's draft holds nothing that a new one from its template would not. */
export function isBlank(draft: Dictation, templates: Template[]): boolean {
  if (draft.state !== "draft" || draft.kind === "memo" || draft.durationMs > 0) return false;
  const fresh = emptyDraft(draft.id, sourceOf(draft, templates), draft.quality, new Date());
  const isUntouched = draft.updatedAt === draft.createdAt;
  const choices = ["recipientId", "vocabulary", "recognize", "priority"] as const;
  const typed = [
    draft.titleTyped ? draft.title : "",
    draft.instruction,
    draft.barcode ?? "",
    ...draft.fields.map(({ value }) => value),
  ];
  return (
    (isUntouched || choices.every((choice) => draft[choice] === fresh[choice])) &&
    typed.every((text) => text.trim() === "") &&
    draft.attachments.length === 0
  );
}
