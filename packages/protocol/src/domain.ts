/** The terms that the app and the office have in common. */

import { z } from "zod";
import { LIMITS } from "./limits";

export const timestampSchema = z.iso.datetime({ offset: true });

export const vocabularySchema = z.enum(["none", "law", "medicine", "medical_law"]);
export type Vocabulary = z.infer<typeof vocabularySchema>;

export const VOCABULARY_NAMES: Record<Vocabulary, string> = {
  none: "None",
  law: "Law",
  medicine: "Medicine",
  medical_law: "Medical law",
};

export const codecSchema = z.enum(["aac", "opus"]);
export type Codec = z.infer<typeof codecSchema>;

/** The states that the office decides, in the order that a dictation passes through them. */
export const officeStateSchema = z.enum(["sent", "in_progress", "done"]);
export type OfficeState = z.infer<typeof officeStateSchema>;

export const encodedAudioSchema = z.object({
  codec: codecSchema,
  sizeBytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export const photoSchema = z.object({
  id: z.uuid(),
  type: z.literal("photo"),
  sizeBytes: z.int().positive(),
});

export const barcodeSchema = z
  .string()
  .max(LIMITS.barcodeLength, `A barcode has at most ${LIMITS.barcodeLength} characters.`);

/** What the author says about a dictation. It is stored on the phone and sent as it stands. */
export const detailsSchema = z.object({
  id: z.uuid(),
  kind: z.enum(["dictation", "memo"]),
  templateId: z.string().nullable(),
  title: z
    .string()
    .max(LIMITS.titleLength, `A title has at most ${LIMITS.titleLength} characters.`),
  instruction: z
    .string()
    .max(
      LIMITS.instructionLength,
      `An instruction has at most ${LIMITS.instructionLength} characters.`,
    ),
  recipientId: z.string().nullable(),
  vocabulary: vocabularySchema,
  recognize: z.boolean(),
  priority: z.boolean(),
  barcode: barcodeSchema.nullable(),
  fields: z.array(
    z.object({
      label: z.string(),
      value: z
        .string()
        .max(LIMITS.fieldLength, `A field has at most ${LIMITS.fieldLength} characters.`),
    }),
  ),
  durationMs: z.int().nonnegative(),
  createdAt: timestampSchema,
});

/** The send check. The app runs it before it queues a dictation, the office before it stores one. */
export const sendableSchema = detailsSchema
  .refine((it) => it.durationMs > LIMITS.shortestAudioMs, {
    path: ["durationMs"],
    error: "Record more than 1 second",
  })
  .refine((it) => it.durationMs <= LIMITS.longestAudioMs[it.kind], {
    path: ["durationMs"],
    error: "The recording is past the length limit",
  })
  .refine((it) => it.title.trim() !== "", { path: ["title"], error: "Title required" })
  .refine((it) => it.kind === "memo" || Boolean(it.recipientId), {
    path: ["recipientId"],
    error: "Recipient required",
  })
  .refine((it) => it.kind === "dictation" || (it.recognize && it.recipientId === null), {
    path: ["kind"],
    error: "A memo is sent with recognition on and no recipient",
  });
