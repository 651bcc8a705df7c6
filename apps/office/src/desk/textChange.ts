/** What the text form posts, and how it is applied when the page that posted it may be stale. */

import { createHash } from "node:crypto";
import { officeStateSchema } from "@dictation/protocol";
import { z } from "zod";
import { advanced, type OfficeDictation } from "../dictation";

export function textHash(text: string | null): string {
  return createHash("sha256")
    .update(text ?? "")
    .digest("hex");
}

export const textChangeSchema = z.object({
  state: officeStateSchema.exclude(["sent"]),
  // Forms send every line break as CRLF.
  text: z
    .string()
    .default("")
    .transform((text) => text.replaceAll("\r\n", "\n")),
  /** The hash of the stored text that the page showed. */
  seen: z.string().default(textHash(null)),
});

/** Null if the change would replace a text that the secretary has not seen. */
export function withTextChange(
  held: OfficeDictation,
  { state, text, seen }: z.infer<typeof textChangeSchema>,
): OfficeDictation | null {
  const isNew = text.trim() && text !== held.recognizedText && textHash(text) !== seen;
  if (!isNew) return advanced(held, state);
  return textHash(held.recognizedText) === seen ? advanced(held, state, text) : null;
}
