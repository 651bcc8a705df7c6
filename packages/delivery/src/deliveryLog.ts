/** What the outbox remembers about a dictation across restarts. Times are by the phone's clock. */

import { timestampSchema } from "@dictation/protocol";
import { z } from "zod";
import type { Dictation } from "./dictation";

export const deliveryLogSchema = z.object({
  queuedAt: timestampSchema,
  /** Attempts that used up a retry since the author last tapped Send or Retry. */
  failures: z.int().nonnegative(),
  retryAt: timestampSchema.nullable(),
  /** Saved before an attempt's first byte, since the office may store it and its reply get lost. */
  mayBeAtOffice: z.boolean(),
  /** Set once the author has copied it to Drafts. */
  wasCopied: z.boolean().optional(),
  /** Absent until the office has acknowledged the upload. */
  sentAt: timestampSchema.optional(),
  /** The 30 days until the clean-up count from here. */
  doneSeenAt: timestampSchema.nullable(),
});
export type DeliveryLog = z.infer<typeof deliveryLogSchema>;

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
