/** Turns each answer of the office into a value or an `OfficeError`. */

import {
  type ErrorReply,
  errorReplySchema,
  type PairReply,
  pairReplySchema,
  type Receipt,
  receiptSchema,
  type StatusReply,
  statusReplySchema,
  type UploadMetadata,
} from "@dictation/protocol";
import { parseJson } from "@dictation/storage";
import { type Reply, successOf } from "./exchange";
import { OfficeError, strangeAnswer } from "./officeError";

/** The office's words are stored in a record and shown in a row, so their length is bounded. */
const MESSAGE_LENGTH = 500;

const PAIRING_MESSAGES = new Map([
  ["profile_not_found", "Profile not found. Ask your office to set this account up as an author."],
  ["server_too_old", "Server too old. Ask your office to update its dictation server."],
]);

export function isRefusal({ status }: Reply): boolean {
  return status === 401 || status === 403;
}

export function readPairing(reply: Reply): PairReply {
  const pairing = successOf(pairReplySchema, reply);
  if (!pairing) throw shortRequestError(reply);
  return pairing;
}

export function readStatus(reply: Reply, serverId: string): StatusReply {
  const status = successOf(statusReplySchema, reply);
  if (status?.serverId === serverId) return status;
  // The office is there, so trouble with this one dictation must not end the asking for the others.
  if (successOf(statusReplySchema.pick({ serverId: true }), reply)) {
    throw new OfficeError(
      "rejected",
      "The office reported a status that this app cannot read. Ask your office about this dictation.",
    );
  }
  throw shortRequestError(reply);
}

export function readReceipt(reply: Reply, { id, audio }: UploadMetadata): Receipt {
  const receipt = successOf(receiptSchema, reply);
  if (receipt?.id === id && receipt.audioSha256 === audio.sha256) return receipt;
  if (!isRejection(reply)) {
    throw new OfficeError(
      "unconfirmed",
      `The office did not confirm that it has this dictation (HTTP ${reply.status}). Try again later.`,
    );
  }
  const explanation = parseJson(reply.body, errorReplySchema);
  throw new OfficeError(
    reply.status === 409 ? "conflict" : "rejected",
    messageOf(reply, explanation),
  );
}

/** A 4xx without the protocol's body comes from something other than the office. */
function shortRequestError(reply: Reply): OfficeError {
  const explanation = isRejection(reply) && parseJson(reply.body, errorReplySchema);
  return explanation ? new OfficeError("rejected", messageOf(reply, explanation)) : strangeAnswer();
}

function isRejection({ status }: Reply): boolean {
  return status >= 400 && status < 500 && status !== 408;
}

function messageOf({ status }: Reply, explanation: ErrorReply | null): string {
  return (
    PAIRING_MESSAGES.get(explanation?.error ?? "") ||
    explanation?.message.trim().slice(0, MESSAGE_LENGTH) ||
    `The office turned this down without a reason (HTTP ${status}). Ask your office why.`
  );
}
