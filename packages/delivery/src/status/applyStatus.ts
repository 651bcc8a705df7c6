/** Writes what the office says of a dictation into the store. */

import { officeStateSchema, type StatusReply } from "@dictation/protocol";
import { timestamp } from "../clock";
import { logOf, withLog } from "../deliveryLog";
import type { Dictation, DictationState } from "../dictation";
import type { DictationStore } from "../dictationStore";
import type { OfficeError } from "../office/officeError";
import { afterFailure } from "../outbox/transitions";

export async function applyStatus(
  store: DictationStore,
  id: string,
  status: StatusReply,
  now: number,
): Promise<void> {
  const before = store.get(id);
  // The author may have sent it again meanwhile.
  if (before?.serverId !== status.serverId || rank(status.state) < rank(before.state)) return;
  // The text comes first: a done dictation is no longer polled, so a crash must not separate them.
  if (status.recognizedText) await store.saveText(id, status.recognizedText);
  await store.update(id, (current) => withStatus(current, status, timestamp(now)));
  if (status.state === "done" && before.state !== "done") await store.removeTakes(id);
}

/** It keeps its `serverId`, so it comes right by itself if the office finds it again. */
export function dropped(current: Dictation, error: OfficeError, now: number): Dictation {
  // An office may well archive what is done.
  const isOpen = current.state === "sent" || current.state === "in_progress";
  return isOpen ? afterFailure(current, current, error, now) : current;
}

function withStatus(current: Dictation, status: StatusReply, now: string): Dictation {
  const { state, serverId } = status;
  if (serverId !== current.serverId) return current;
  const events = historyOf(current, status, now);
  const hasText = current.hasText || Boolean(status.recognizedText);
  const isSame =
    state === current.state &&
    hasText === current.hasText &&
    JSON.stringify(events) === JSON.stringify(current.events);
  if (isSame) return current;
  const doneSeenAt = logOf(current).doneSeenAt ?? (state === "done" ? now : null);
  return withLog(
    { ...current, state, events, hasText, errorMessage: null, updatedAt: now },
    { doneSeenAt },
  );
}

/** The office's times replace the phone's. The two clocks may differ, so the order is by state. */
function historyOf(current: Dictation, status: StatusReply, now: string): Dictation["events"] {
  const reported = new Set<DictationState>(status.events.map(({ state }) => state));
  const events = [...current.events.filter(({ state }) => !reported.has(state)), ...status.events];
  if (!events.some(({ state }) => state === status.state))
    events.push({ state: status.state, at: now });
  // One that was sent again starts over.
  return events
    .filter(({ state }) => rank(state) <= rank(status.state))
    .sort((a, b) => rank(a.state) - rank(b.state));
}

/** The phone's own states all rank below the office's. */
function rank(state: DictationState): number {
  return officeStateSchema.options.findIndex((officeState) => officeState === state);
}
