/** Every change that the outbox makes to a record, as pure functions. */

import type { Recipient } from "@dictation/protocol";
import { timestamp } from "../clock";
import { logOf, newLog, withLog } from "../deliveryLog";
import type { Dictation, DictationState } from "../dictation";
import type { OfficeError } from "../office/officeError";
import { checkSend, hasOwnTitle } from "./checkSend";
import { CONSEQUENCES } from "./consequences";
import { canReturnToDrafts } from "./waysOut";

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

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
    recipientName: recipients.find(({ id }) => id === draft.recipientId)?.name,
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
  return asDraft(dictation, now);
}

/** Keeps what the author made, and nothing that came of sending it. */
export function asDraft(dictation: Dictation, now: number): Dictation {
  return {
    ...dictation,
    state: "draft",
    serverId: null,
    hasText: false,
    recipientName: undefined,
    frozenEdits: undefined,
    audio: null,
    delivery: null,
    events: [],
    errorMessage: null,
    updatedAt: timestamp(now),
  };
}

export function attempted(dictation: Dictation): Dictation {
  return withLog(
    { ...dictation, state: "uploading", errorMessage: null },
    { mayBeAtOffice: true, retryAt: null },
  );
}

export function acknowledged(dictation: Dictation, serverId: string, now: number): Dictation {
  const sent = { ...entering("sent", dictation, now), serverId, frozenEdits: undefined };
  return withLog(sent, { sentAt: timestamp(now) });
}

/** Back in the queue without using up a retry. */
export function interrupted(dictation: Dictation): Dictation {
  return dictation.state === "uploading" ? { ...dictation, state: "queued" } : dictation;
}

export function retried(dictation: Dictation, now: number): Dictation {
  if (dictation.state === "failed")
    return withLog({ ...entering("queued", dictation, now), serverId: null }, { failures: 0 });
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
  const consequence = CONSEQUENCES[kind];
  const mayBeAtOffice = consequence.mayHaveArrived || logOf(before).mayBeAtOffice;
  const audio = kind === "damagedAudio" ? null : current.audio;
  const next = withLog({ ...current, audio }, { mayBeAtOffice });
  switch (consequence.dictation) {
    case "waits":
      return current.state === "uploading" ? interrupted(next) : current;
    case "retries":
      return withRetryUsed(next, message, now);
    case "fails":
      return failed(next, message, now);
  }
}

/** Uses up a retry, or fails if none is left. */
function withRetryUsed(dictation: Dictation, message: string, now: number): Dictation {
  const { failures } = logOf(dictation);
  const delay = RETRY_DELAYS_MS[failures];
  const counted = withLog(dictation, { failures: failures + 1 });
  if (delay === undefined) return failed(counted, message, now);
  return withLog(
    { ...interrupted(counted), errorMessage: message },
    { retryAt: timestamp(now + delay) },
  );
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
