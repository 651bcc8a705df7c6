/** What the outbox remembers about a dictation across restarts. Times are by the phone's clock. */
import { z } from "zod";
import { timestampSchema } from "./domain";

export const deliveryLogSchema = z.object({
  queuedAt: timestampSchema,
  /** Attempts that used up a retry since the author last tapped Send or Retry. */
  failures: z.int().nonnegative(),
  retryAt: timestampSchema.nullable(),
  /** Saved before an attempt's first byte, since the office may store it and its reply get lost. */
  mayBeAtOffice: z.boolean(),
  /** Absent until the office has acknowledged the upload. */
  sentAt: timestampSchema.optional(),
  /** The 30 days until the clean-up count from here. */
  doneSeenAt: timestampSchema.nullable(),
});
export type DeliveryLog = z.infer<typeof deliveryLogSchema>;
