/** Reads an upload's first part, and applies the rules that need no file. */

import {
  supportsSelfCorrection,
  uploadMetadataSchema,
  type UploadMetadata,
} from "@dictation/protocol";
import type { Author } from "../accounts";
import { Refusal } from "../refusal";
import { badBody, type Parts } from "./multipart";
import { MAX_BYTES, tooLarge } from "./uploadLimits";

function badMetadata(cause: string): Refusal {
  return new Refusal(400, "bad_metadata", `The metadata is not valid. ${cause}`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw badMetadata("It is not JSON.");
  }
}

export async function readMetadata(parts: Parts, author: Author): Promise<UploadMetadata> {
  const { value: part } = await parts.next();
  if (part?.kind !== "field" || part.name !== "metadata") {
    throw badBody('The first part must be the field "metadata", without a filename.');
  }
  if (part.truncated) throw tooLarge("metadata");
  const { data: metadata, error } = uploadMetadataSchema.safeParse(parseJson(part.value));
  if (error) {
    const causes = error.issues.map((it) => `${it.path.join(".") || "metadata"}: ${it.message}`);
    throw badMetadata(causes.slice(0, 3).join("; "));
  }

  const { authorCode, audio, attachments } = metadata;
  if (authorCode !== author.authorCode) {
    throw new Refusal(403, "wrong_author", "The author code is not that of the signed-in user.");
  }
  if (new Set(attachments.map((photo) => photo.id.toLowerCase())).size < attachments.length) {
    throw badMetadata("Two attachments have the same id.");
  }
  if (audio.sizeBytes > MAX_BYTES.audio) throw tooLarge("audio");
  if (attachments.some((photo) => photo.sizeBytes > MAX_BYTES.photo)) throw tooLarge("photo");
  return metadata;
}

/** These answers can change over time, so they are not for a dictation that is already held. */
export function checkAdmission(metadata: UploadMetadata, author: Author, version: string): void {
  const { kind, recipientId } = metadata;
  if (kind === "memo" && !supportsSelfCorrection(version)) {
    const message = `Memos need a newer office server: version ${version} has no self-correction.`;
    throw new Refusal(422, "self_correction_unsupported", message);
  }
  if (kind === "dictation" && !author.recipients.some(({ id }) => id === recipientId)) {
    throw new Refusal(422, "unknown_recipient", "The recipient is not in your profile.");
  }
}
