import type { Dictation } from "@dictation/delivery";
import {
  VOCABULARY_NAMES,
  type PairReply,
  type Recipient,
  type Vocabulary,
} from "@dictation/protocol";

export function recipientName(recipients: Recipient[], recipientId: string | null): string {
  if (!recipientId) return "No recipient";
  return recipients.find(({ id }) => id === recipientId)?.name ?? "Former recipient";
}

export function titleOf({ title, templateName }: Dictation): string {
  return title.trim() || templateName;
}

/** Enough of a memo's text to know it by. */
export function firstWords(text: string): string {
  const line = text.trim().replace(/\s+/g, " ");
  const [start] = /^.{0,48}(?= |$)|^.{48}/u.exec(line)!;
  return start === line ? line : `${start}…`;
}

interface Option<Value> {
  value: Value;
  label: string;
}

/** A value that the office has dropped stays listed, or the picker would seem to show another. */
export function optionsFor(
  { recipientId, vocabulary }: Dictation,
  { profile: { recipients }, vocabularies }: PairReply,
): { recipients: Option<string>[]; vocabularies: Option<Vocabulary>[] } {
  const ids = new Set(["", ...recipients.map(({ id }) => id), recipientId ?? ""]);
  const names = new Set<Vocabulary>(["none", ...vocabularies, vocabulary]);
  return {
    recipients: [...ids].map((value) => ({ value, label: recipientName(recipients, value) })),
    vocabularies: [...names].map((value) => ({ value, label: VOCABULARY_NAMES[value] })),
  };
}
