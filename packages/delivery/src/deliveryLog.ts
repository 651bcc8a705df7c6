import type { DeliveryLog, Dictation } from "@dictation/protocol";

export function newLog(queuedAt: string): DeliveryLog {
  return { queuedAt, failures: 0, retryAt: null, mayBeAtOffice: false, doneSeenAt: null };
}

/** The log of a dictation that has left Drafts. If it was lost, the office may hold the dictation. */
export function logOf({ delivery, updatedAt }: Dictation): DeliveryLog {
  return delivery ?? { ...newLog(updatedAt), mayBeAtOffice: true };
}

export function withLog(dictation: Dictation, change: Partial<DeliveryLog>): Dictation {
  return { ...dictation, delivery: { ...logOf(dictation), ...change } };
}
