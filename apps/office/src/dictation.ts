/** A dictation as the office keeps it, and how it may change. */

import {
  officeStateSchema,
  type OfficeState,
  type StatusReply,
  type UploadMetadata,
} from "@dictation/protocol";

export interface OfficeDictation extends UploadMetadata, StatusReply {
  receivedAt: string;
  /** Covers the metadata and every file, and so tells a repeat from other content. */
  contentSha256: string;
  recognitionError: string | null;
}

export function arrived(
  metadata: UploadMetadata,
  serverId: string,
  contentSha256: string,
): OfficeDictation {
  const receivedAt = new Date().toISOString();
  return {
    ...metadata,
    serverId,
    receivedAt,
    contentSha256,
    state: "sent",
    events: [{ state: "sent", at: receivedAt }],
    recognizedText: null,
    recognitionError: null,
  };
}

/**
 * The state never goes back, and a blank text keeps the one there is: a desk page may have been
 * opened before recognition finished.
 */
export function advanced(held: OfficeDictation, state: OfficeState, text = ""): OfficeDictation {
  const order = officeStateSchema.options;
  const withText = text.trim() ? { ...held, recognizedText: text } : held;
  if (order.indexOf(state) <= order.indexOf(held.state)) return withText;
  return { ...withText, state, events: [...held.events, { state, at: new Date().toISOString() }] };
}

export function awaitsRecognition(held: OfficeDictation): boolean {
  return (
    held.recognize &&
    held.state !== "done" &&
    held.recognizedText === null &&
    held.recognitionError === null
  );
}

/** A memo is done with its text, and a dictation waits for the secretary, whose text always wins. */
export function recognized(held: OfficeDictation, text: string): OfficeDictation {
  if (!awaitsRecognition(held)) return held;
  return advanced(held, held.kind === "memo" ? "done" : held.state, text);
}
