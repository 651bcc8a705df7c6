/** Chooses the dictations to ask about, so that polling costs no more with 2,000 than with 30. */

import { millisecondsInDay } from "date-fns/constants";
import { timestamp } from "../clock";
import { logOf } from "../deliveryLog";
import type { Dictation } from "../dictation";
import { doneForMs } from "./cleanUp";

export const POLL_MS = 5_000;
/** What was just sent is asked about in every poll, since its author may be waiting for the text. */
const JUST_SENT = { forMs: 5 * 60_000, count: 5 };
/** All others take turns. */
const ROTATION = { everyPolls: 6, count: 20 };

export type SentDictation = Dictation & { serverId: string };

export class PollPlan {
  private polls = 0;
  private nextRotation = 0;
  private readonly lastAskedInPoll = new Map<string, number>();

  next(dictations: readonly Dictation[], now: number): SentDictation[] {
    this.polls += 1;
    const open = dictations.filter(isSent).filter(({ state }) => state !== "done");
    const since = timestamp(now - JUST_SENT.forMs);
    const justSent = open.filter((dictation) => sentAt(dictation) > since);
    const chosen = newestFirst(justSent).slice(0, JUST_SENT.count);
    if (this.polls < this.nextRotation) return chosen;
    this.nextRotation = this.polls + ROTATION.everyPolls;
    const lastAsked = ({ id }: Dictation): number => this.lastAskedInPoll.get(id) ?? 0;
    const others = newestFirst(open.filter((dictation) => !chosen.includes(dictation)));
    return [
      ...chosen,
      ...others.sort((a, b) => lastAsked(a) - lastAsked(b)).slice(0, ROTATION.count),
    ];
  }

  noteAsked(id: string): void {
    this.lastAskedInPoll.set(id, this.polls);
  }

  rotateNext(): void {
    this.nextRotation = 0;
  }
}

/** A pull covers all that is open, and what was done in the last day, whose text may still be corrected. */
export function worthRefreshing(dictations: readonly Dictation[], now: number): SentDictation[] {
  const isRecent = (dictation: Dictation): boolean =>
    (doneForMs(dictation, now) ?? 0) < millisecondsInDay;
  return newestFirst(dictations.filter(isSent).filter(isRecent));
}

function isSent(dictation: Dictation): dictation is SentDictation {
  return dictation.serverId !== null;
}

/** The phone writes its times in UTC, so they compare as text, which spares parsing 2,000 each poll. */
function sentAt(dictation: Dictation): string {
  const log = logOf(dictation);
  return log.sentAt ?? log.queuedAt;
}

function newestFirst(dictations: SentDictation[]): SentDictation[] {
  return dictations.sort((a, b) => Number(sentAt(a) < sentAt(b)) - Number(sentAt(a) > sentAt(b)));
}
