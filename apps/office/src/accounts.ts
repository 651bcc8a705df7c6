/** The stand-in's staff. All of them share one password. */

import { createHash, timingSafeEqual } from "node:crypto";
import type { Recipient, Template } from "@dictation/protocol";
import { z } from "zod";

export interface Author {
  userName: string;
  displayName: string;
  authorCode: string;
  recipients: Recipient[];
  templates: Template[];
}

const TYPING_POOL: Recipient = { id: "typing-pool", name: "Typing pool" };
const NOTE: Template = {
  id: "note",
  name: "Note",
  defaultRecipientId: null,
  defaultVocabulary: "none",
  fields: [],
};

export const AUTHORS: Author[] = [
  {
    userName: "lawyer",
    displayName: "Helen Marsh",
    authorCode: "HMA",
    recipients: [
      { id: "nora-quinn", name: "Nora Quinn" },
      { id: "tom-adeyemi", name: "Tom Adeyemi" },
      TYPING_POOL,
    ],
    templates: [
      {
        id: "letter",
        name: "Letter",
        defaultRecipientId: "nora-quinn",
        defaultVocabulary: "law",
        fields: ["Client", "File number"],
      },
      NOTE,
      {
        id: "pleading",
        name: "Pleading",
        defaultRecipientId: "tom-adeyemi",
        defaultVocabulary: "law",
        fields: ["Court", "Case number"],
      },
    ],
  },
  {
    userName: "doctor",
    displayName: "Dr. Imran Vale",
    authorCode: "IVA",
    recipients: [{ id: "rosa-lind", name: "Rosa Lind" }, TYPING_POOL],
    templates: [
      {
        id: "letter",
        name: "Letter",
        defaultRecipientId: "rosa-lind",
        defaultVocabulary: "medicine",
        fields: ["Patient"],
      },
      NOTE,
      {
        id: "expert-opinion",
        name: "Expert opinion",
        defaultRecipientId: TYPING_POOL.id,
        defaultVocabulary: "medical_law",
        fields: ["Patient", "Case number"],
      },
    ],
  },
];

export const SECRETARY = "secretary";
export const USER_NAMES = [...AUTHORS.map((author) => author.userName), SECRETARY];
export const WRONG_CREDENTIALS = "The user name or the password is wrong.";

export const credentialsSchema = z.object({
  userName: z.string().trim().toLowerCase().catch(""),
  password: z.string().catch(""),
});

export function credentialsMatch(
  typed: z.infer<typeof credentialsSchema>,
  password: string,
): boolean {
  // Digests have the equal lengths that a constant-time comparison needs.
  const digest = (text: string): Buffer => createHash("sha256").update(text).digest();
  return (
    timingSafeEqual(digest(typed.password), digest(password)) && USER_NAMES.includes(typed.userName)
  );
}
