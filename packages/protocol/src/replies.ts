/**
 * What an office answers. Only what proves identity or delivery is required: any other value that
 * is missing or odd takes its default, and an odd item drops out of its list.
 */

import { z } from "zod";
import { type Codec, codecSchema, officeStateSchema, vocabularySchema } from "./domain";
import { anyCaseEnum, anyCaseObject, anyTimeSchema, looseList } from "./spellings";

const id = z.string().min(1);
const optionalText = z.string().catch("");
const textOrNull = z.string().regex(/\S/).nullable().catch(null);
const vocabulary = anyCaseEnum(vocabularySchema.options);
const state = anyCaseEnum(officeStateSchema.options);

function namedAtLeastById<Item extends { id: string; name: string }>(item: Item): Item {
  return { ...item, name: item.name.trim() || item.id };
}

/** What may go to an office that lists these codecs, best first. Every office takes AAC. */
function usableCodecs(listed: Codec[]): Codec[] {
  return codecSchema.options.filter((codec) => codec === "aac" || listed.includes(codec));
}

const recipientSchema = anyCaseObject({ id, name: optionalText }).transform(namedAtLeastById);
export type Recipient = z.infer<typeof recipientSchema>;

const templateSchema = anyCaseObject({
  id,
  name: optionalText,
  defaultRecipientId: textOrNull,
  defaultVocabulary: vocabulary.catch("none"),
  /** Labels of optional text inputs. */
  fields: looseList(z.string().min(1)),
}).transform(namedAtLeastById);
export type Template = z.infer<typeof templateSchema>;

export const pairReplySchema = anyCaseObject({
  profile: anyCaseObject({
    id: optionalText,
    displayName: optionalText,
    authorCode: id,
    serverVersion: optionalText,
    recipients: looseList(recipientSchema),
  }),
  templates: looseList(templateSchema),
  vocabularies: looseList(vocabulary),
  codecs: looseList(anyCaseEnum(codecSchema.options)).transform(usableCodecs),
});
export type PairReply = z.infer<typeof pairReplySchema>;

export const receiptSchema = anyCaseObject({ serverId: id, id, audioSha256: z.string() });
export type Receipt = z.infer<typeof receiptSchema>;

export const statusReplySchema = anyCaseObject({
  serverId: id,
  state,
  events: looseList(anyCaseObject({ state, at: anyTimeSchema })),
  recognizedText: textOrNull,
});
export type StatusReply = z.infer<typeof statusReplySchema>;

/** The body of every 4xx. The app acts on the codes `profile_not_found` and `server_too_old`. */
export interface ErrorReply {
  error: string;
  message: string;
}
