/** Chooses the dictations to ask about: the longer one has been open, the less often. */

import { millisecondsInDay } from "date-fns/constants";
import { byTime, timestamp } from "../clock";
import { logOf } from "../deliveryLog";
import type { Dictation } from "../dictation";
import type { DictationStore } from "../dictationStore";
import { doneForMs } from "./cleanUp";

export const POLL_MS = 5_000;
/** What was just sent is asked about in every poll, since its author may be waiting for the text. */
const JUST_SENT = { forMs: 5 * 60_000, count: 5 };
/** The others take turns, so that polling costs no more with 2,000 than with 200. */
const ROTATION = { everyPolls: 6, count: 20 };
/** After its turn, each rests for this share of its age. */
const REST = { share: 1 / 12, longestMs: 5 * 60_000 };

export type SentDictation = Dictation & { serverId: string };

export class PollPlan {
  private pollsToRotation = 0;
  private readonly askedAt = new Map<string, number>();

  async next(store: DictationStore, now: number): Promise<SentDictation[]> {
    const rotates = --this.pollsToRotation <= 0;
    if (rotates) await store.loadWaiting(ROTATION.count);
    const ageOf = (dictation: Dictation): number => now - Date.parse(sentAt(dictation));
    const since = timestamp(now - JUST_SENT.forMs);
    const open = store
      .all()
      .filter(isSent)
      .filter(({ state }) => state !== "done");
    const justSent = newestFirst(open.filter((it) => sentAt(it) > since))
      .sort((a, b) => Number(b.kind === "memo") - Number(a.kind === "memo"))
      .slice(0, JUST_SENT.count);
    if (!rotates) return justSent;
    this.pollsToRotation = ROTATION.everyPolls;

    // Either way round, since the phone's clock can be set back.
    const restedMs = ({ id }: Dictation): number => Math.abs(now - (this.askedAt.get(id) ?? 0));
    const rested = newestFirst(open)
      .filter((it) => !justSent.includes(it))
      .filter((it) => restedMs(it) >= Math.min(ageOf(it) * REST.share, REST.longestMs))
      .sort((a, b) => restedMs(b) - restedMs(a));
    return [...justSent, ...rested.slice(0, ROTATION.count)];
  }

  noteAsked(id: string, now: number): void {
    this.askedAt.set(id, now);
  }

  rotateNext(): void {
    this.pollsToRotation = 0;
  }
}

/** A pull covers all that is open, and what was done in the last day, whose text may still be corrected. */
export async function worthRefreshing(
  store: DictationStore,
  now: number,
): Promise<SentDictation[]> {
  await store.loadWaiting(Infinity);
  const isRecent = (dictation: Dictation): boolean =>
    (doneForMs(dictation, now) ?? 0) < millisecondsInDay;
  return newestFirst(store.all().filter(isSent).filter(isRecent));
}

export function isSent(dictation?: Dictation): dictation is SentDictation {
  return Boolean(dictation?.serverId);
}

function sentAt(dictation: Dictation): string {
  const log = logOf(dictation);
  return log.sentAt ?? log.queuedAt;
}

function newestFirst(dictations: SentDictation[]): SentDictation[] {
  return dictations.sort((a, b) => byTime(sentAt(b), sentAt(a)));
}
