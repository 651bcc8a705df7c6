/** A dictation as the phone keeps it. Paths are relative to the app's data folder. */

import {
  detailsSchema,
  encodedAudioSchema,
  officeStateSchema,
  photoSchema,
  timestampSchema,
} from "@dictation/protocol";
import { z } from "zod";
import { deliveryLogSchema } from "./deliveryLog";

export const qualitySchema = z.enum(["standard", "high"]);
export type Quality = z.infer<typeof qualitySchema>;

const stateSchema = z.enum([
  "draft",
  "queued",
  "uploading",
  "failed",
  ...officeStateSchema.options,
]);
export type DictationState = z.infer<typeof stateSchema>;

export const dictationSchema = detailsSchema.extend({
  // A draft keeps text that is past its limit, so none is lost or cut short. Send refuses it.
  title: z.string(),
  instruction: z.string(),
  barcode: z.string().nullable(),
  fields: z.array(z.object({ label: z.string(), value: z.string() })),
  state: stateSchema,
  /** Fixed from the first take on, since all takes share one sample rate. */
  quality: qualitySchema,
  // Both are kept here because the office may drop the template or the recipient later.
  templateName: z.string(),
  recipientName: z.string().optional(),
  titleTyped: z.boolean(),
  /** Set while the author has yet to be told that audio came back after a crash. */
  recovered: z.boolean(),
  attachments: z.array(photoSchema.extend({ path: z.string() })),
  /** The edit list as it stood at Send, until the office has it. Nothing else is rendered. */
  frozenEdits: z.string().optional(),
  /** The encoded file, made once after Send. Null before that and after the clean-up. */
  audio: encodedAudioSchema.extend({ path: z.string() }).nullable(),
  /** Null for a draft. */
  delivery: deliveryLogSchema.nullable(),
  serverId: z.string().nullable(),
  events: z.array(z.object({ state: stateSchema, at: timestampSchema })),
  /** The text itself lives in the dictation's folder, which keeps records small. */
  hasText: z.boolean(),
  /** Why it failed, or why its last attempt did while it waits for the next. */
  errorMessage: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type Dictation = z.infer<typeof dictationSchema>;
export type Attachment = Dictation["attachments"][number];

/** On its way to the office with no more help from the author. */
export function isInQueue({ state }: Pick<Dictation, "state">): boolean {
  return state === "queued" || state === "uploading";
}

/** Sent by the author, and not yet acknowledged by the office. */
export function isUndelivered(dictation: Pick<Dictation, "state">): boolean {
  return isInQueue(dictation) || dictation.state === "failed";
}
