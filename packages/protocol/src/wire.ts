/** The bodies of the office protocol. `docs/protocol.md` describes them for an office's developers. */

import { z } from "zod";
import {
  encodedAudioSchema,
  officeStateSchema,
  photoSchema,
  recipientSchema,
  sendableSchema,
  templateSchema,
  timestampSchema,
  vocabularySchema,
} from "./domain";
import { LIMITS } from "./limits";

/** The two public OIDC clients that an office registers. */
export const SIGN_IN = {
  scopes: ["openid", "offline_access"],
  phone: { clientId: "dictation-phone", redirectUri: "app.dictationworkflow://signed-in" },
  browser: { clientId: "dictation-browser", redirectPath: "/signed-in" },
} as const;

export const pairReplySchema = z.object({
  profile: z.object({
    id: z.string().min(1),
    displayName: z.string(),
    authorCode: z.string().min(1),
    serverVersion: z.string(),
    recipients: z.array(recipientSchema),
  }),
  templates: z.array(templateSchema),
  vocabularies: z.array(vocabularySchema),
  /** Every office takes AAC. */
  codecs: z.array(z.string()).default(["aac"]),
});
export type PairReply = z.infer<typeof pairReplySchema>;

/** The first part of `POST /dictations`, named `metadata`. Then come `audio` and each `photo`. */
export const uploadMetadataSchema = sendableSchema.safeExtend({
  authorCode: z.string().min(1),
  audio: encodedAudioSchema,
  attachments: z.array(photoSchema).max(LIMITS.photos),
});
export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;

export const receiptSchema = z.object({
  serverId: z.string().min(1),
  id: z.uuid(),
  audioSha256: z.string(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const statusReplySchema = z.object({
  serverId: z.string(),
  state: officeStateSchema,
  events: z.array(z.object({ state: officeStateSchema, at: timestampSchema })),
  recognizedText: z.string().nullable().default(null),
});
export type StatusReply = z.infer<typeof statusReplySchema>;

/** The body of every 4xx. The app acts on the codes `profile_not_found` and `server_too_old`. */
export const errorReplySchema = z.object({ error: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof errorReplySchema>;
