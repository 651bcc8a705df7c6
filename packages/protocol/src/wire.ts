/** What the app says to an office. `docs/protocol.md` describes it for an office's developers. */

import { z } from "zod";
import { encodedAudioSchema, photoSchema, sendableSchema } from "./domain";
import { LIMITS } from "./limits";

/** The two public OIDC clients that an office registers. */
export const SIGN_IN = {
  scopes: ["openid", "offline_access"],
  phone: { clientId: "dictation-phone", redirectUri: "app.dictationworkflow://signed-in" },
  browser: { clientId: "dictation-browser", redirectPath: "/signed-in" },
} as const;

/** The first part of `POST /dictations`, named `metadata`. Then come `audio` and each `photo`. */
export const uploadMetadataSchema = sendableSchema.safeExtend({
  authorCode: z.string().min(1),
  audio: encodedAudioSchema,
  attachments: z.array(photoSchema).max(LIMITS.photos),
});
export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;
