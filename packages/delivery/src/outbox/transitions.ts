/** Every change that the outbox makes to a record, as pure functions. */

import type { Recipient } from "@dictation/protocol";
import { timestamp } from "../clock";
import { logOf, newLog, withLog } from "../deliveryLog";
import type { Dictation, DictationState } from "../dictation";
import type { OfficeError } from "../office/officeError";
import { checkSend, hasOwnTitle } from "./checkSend";

export const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

/** Editing a dictation that the office may hold would leave two versions under one id. */
export function canReturnToDrafts(dictation: Dictation): boolean {
  const isAtRest = dictation.state === "queued" || dictation.state === "failed";
  return isAtRest && !logOf(dictation).mayBeAtOffice;
}

export function frozen(
  draft: Dictation,
  recipients: readonly Recipient[],
  frozenEdits: string,
  now: number,
): Dictation {
  if (draft.state !== "draft") return draft;
  const { title, problems } = checkSend(draft, recipients, new Date(now));
  if (problems.length > 0) throw new Error(problems.map(({ message }) => message).join("\n"));
  return {
    ...entering("queued", draft, now),
    title,
    titleTyped: hasOwnTitle(draft),
    frozenEdits,
    audio: null,
    delivery: newLog(timestamp(now)),
  };
}

export function returnedToDrafts(dictation: Dictation, now: number): Dictation {
  if (dictation.state === "draft") return dictation;
  if (!canReturnToDrafts(dictation)) {
    throw new Error("The office may already have this dictation, so it cannot go back to Drafts.");
  }
  return {
    ...dictation,
    state: "draft",
    frozenEdits: undefined,
    audio: null,
    delivery: null,
    events: [],
    errorMessage: null,
    updatedAt: timestamp(now),
  };
}

export function attempted(dictation: Dictation): Dictation {
  return withLog({ ...dictation, state: "uploading" }, { mayBeAtOffice: true, retryAt: null });
}

export function acknowledged(dictation: Dictation, serverId: string, now: number): Dictation {
  return withLog({ ...entering("sent", dictation, now), serverId }, { sentAt: timestamp(now) });
}

/** Back in the queue without using up a retry. */
export function interrupted(dictation: Dictation): Dictation {
  return dictation.state === "uploading" ? { ...dictation, state: "queued" } : dictation;
}

export function retried(dictation: Dictation, now: number): Dictation {
  if (dictation.state === "failed")
    return withLog(entering("queued", dictation, now), { failures: 0 });
  return dictation.delivery?.retryAt ? withLog(dictation, { retryAt: null }) : dictation;
}

/** `before` is the record as it stood when the attempt began. */
export function afterFailure(
  current: Dictation,
  before: Dictation,
  { kind, message }: OfficeError,
  now: number,
): Dictation {
  if (current.state === "draft") return current;
  // A failure before the first byte, or after a 4xx, left nothing at the office. Earlier attempts may have.
  const notStored = withLog(current, { mayBeAtOffice: logOf(before).mayBeAtOffice });
  switch (kind) {
    case "unreachable":
    case "secretsLocked":
    case "refused":
      return current.state === "uploading" ? interrupted(notStored) : current;
    case "broken":
    case "unconfirmed":
      return withRetryUsed(current, message, now);
    case "conflict":
      return failed(current, message, now);
    case "rejected":
    case "local":
      return failed(notStored, message, now);
    case "damagedAudio":
      return failed({ ...notStored, audio: null }, message, now);
  }
}

/** Uses up a retry, or fails if none is left. */
function withRetryUsed(dictation: Dictation, message: string, now: number): Dictation {
  const { failures } = logOf(dictation);
  const delay = RETRY_DELAYS_MS[failures];
  const counted = withLog(dictation, { failures: failures + 1 });
  if (delay === undefined) return failed(counted, message, now);
  return withLog(interrupted(counted), { retryAt: timestamp(now + delay) });
}

function failed(dictation: Dictation, errorMessage: string, now: number): Dictation {
  return withLog({ ...entering("failed", dictation, now), errorMessage }, { retryAt: null });
}

/** Single attempts stay out of the history, which would otherwise grow without end on a bad network. */
function entering(state: DictationState, dictation: Dictation, now: number): Dictation {
  const at = timestamp(now);
  return {
    ...dictation,
    state,
    events: [...dictation.events, { state, at }],
    errorMessage: null,
    updatedAt: at,
  };
}
