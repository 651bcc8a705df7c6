/** Turns the office's answer to each call into a value or an `OfficeError`. */

import {
  bare,
  type PairReply,
  pairReplySchema,
  type Receipt,
  receiptSchema,
  type StatusReply,
  statusReplySchema,
  type UploadMetadata,
} from "@dictation/protocol";
import { z } from "zod";
import { OfficeError, type OfficeErrorKind, signInRefused, strangeAnswer } from "./officeError";
import { reasonOf, refusalReasonOf } from "./reasons";
import {
  busyUntilOf,
  errorCodeOf,
  isGatewayBlock,
  isPassingTrouble,
  isRefusal,
  isSuccess,
  type Reply,
  successOf,
} from "./reply";

const UPLOAD_ERRORS: Record<number, OfficeErrorKind> = {
  401: "forbidden",
  403: "forbidden",
  408: "unconfirmed",
  409: "conflict",
  429: "turnedAway",
};

export function readPairing(reply: Reply, now: number): PairReply {
  const pairing = successOf(pairReplySchema, reply);
  if (!pairing) throw shortRequestError(reply, now);
  return pairing;
}

export function readStatus(reply: Reply, serverId: string, now: number): StatusReply {
  const status = successOf(statusReplySchema, reply);
  if (status?.serverId === serverId) return status;
  if (isRefusal(reply) || busyUntilOf(reply, now)) throw shortRequestError(reply, now);
  if ([404, 410].includes(reply.status)) throw droppedByOffice();
  throw new OfficeError(
    "rejected",
    isSuccess(reply)
      ? "The office reported a status that this app cannot read. Ask your office about it."
      : reasonOf(reply),
  );
}

export function droppedByOffice(): OfficeError {
  return new OfficeError(
    "dropped",
    "The office no longer has this dictation. Send it again, or remove it.",
  );
}

export function readReceipt(reply: Reply, { id, audio }: UploadMetadata, now: number): Receipt {
  const receipt = successOf(receiptSchema, reply);
  if (receipt && bare(receipt.id) === bare(id) && isSameHash(receipt.audioSha256, audio.sha256))
    return receipt;
  const { status } = reply;
  if (status < 400)
    throw new OfficeError(
      "unconfirmed",
      `Something answered the upload, but not with the office's receipt (HTTP ${status}).`,
    );
  const kind = isGatewayBlock(reply) ? "turnedAway" : UPLOAD_ERRORS[status];
  throw new OfficeError(kind ?? (status < 500 ? "rejected" : "unconfirmed"), reasonOf(reply), {
    busyUntil: busyUntilOf(reply, now),
  });
}

export function shortRequestError(reply: Reply, now: number): OfficeError {
  if (isRefusal(reply)) return signInRefused(refusalReasonOf(reply));
  if (isPassingTrouble(reply))
    return new OfficeError("unavailable", reasonOf(reply), { busyUntil: busyUntilOf(reply, now) });
  // A 4xx without an error code comes from something other than the office.
  const isFromOffice = reply.status >= 400 && errorCodeOf(reply) !== "";
  return isFromOffice ? new OfficeError("rejected", reasonOf(reply)) : strangeAnswer();
}

/** Stacks that keep a hash as bytes write it in Base64. */
function isSameHash(echoed: string, hex: string): boolean {
  return bare(echoed) === hex || echoed === z.util.uint8ArrayToBase64(z.util.hexToUint8Array(hex));
}
