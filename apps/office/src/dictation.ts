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

/** The state never goes back, and a blank text keeps the one there is. */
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

/**
 * A memo is done, with its text or without, since no secretary will see to it. A dictation waits
 * for the secretary, whose text always wins.
 */
export function afterRecognition(
  held: OfficeDictation,
  { text, error }: { text?: string; error?: string },
): OfficeDictation {
  if (!awaitsRecognition(held)) return held;
  const state = held.kind === "memo" ? "done" : held.state;
  return { ...advanced(held, state, text), recognitionError: error ?? null };
}
