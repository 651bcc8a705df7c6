import type { Dictation } from "@dictation/delivery";
import type { Recipient } from "@dictation/protocol";

export function recipientName(recipients: Recipient[], recipientId: string | null): string {
  if (!recipientId) return "No recipient";
  return recipients.find(({ id }) => id === recipientId)?.name ?? "Former recipient";
}

export function titleOf({ title, templateName }: Dictation): string {
  return title.trim() || templateName;
}
