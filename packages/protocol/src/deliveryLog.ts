/** What the outbox remembers about a dictation across restarts. */
import { z } from "zod";
import { timestampSchema } from "./domain";

export const deliveryLogSchema = z.object({
  queuedAt: timestampSchema,
  failures: z.int().nonnegative(),
  retryAt: timestampSchema.nullable(),
  mayBeAtOffice: z.boolean(),
  doneSeenAt: timestampSchema.nullable(),
});
export type DeliveryLog = z.infer<typeof deliveryLogSchema>;
