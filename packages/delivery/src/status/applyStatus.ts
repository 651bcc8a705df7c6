/** Writes what the office says of a dictation into the store. */

import { officeStateSchema, type StatusReply } from "@dictation/protocol";
import { timestamp } from "../clock";
import { logOf, withLog } from "../deliveryLog";
import type { Dictation, DictationState } from "../dictation";
import type { DictationStore } from "../dictationStore";

export async function applyStatus(
  store: DictationStore,
  id: string,
  status: StatusReply,
  now: number,
): Promise<void> {
  const before = store.get(id);
  if (!before || rank(status.state) < rank(before.state)) return;
  // The text comes first: a done dictation is no longer polled, so a crash must not separate them.
  if (status.recognizedText) await store.saveText(id, status.recognizedText);
  await store.update(id, (current) => withStatus(current, status, timestamp(now)));
  if (status.state === "done" && before.state !== "done") await store.removeTakes(id);
}

function withStatus(current: Dictation, status: StatusReply, now: string): Dictation {
  const { state } = status;
  const events = historyOf(current, status, now);
  const hasText = current.hasText || Boolean(status.recognizedText);
  const isSame =
    state === current.state &&
    hasText === current.hasText &&
    JSON.stringify(events) === JSON.stringify(current.events);
  if (isSame) return current;
  const doneSeenAt = logOf(current).doneSeenAt ?? (state === "done" ? now : null);
  return withLog({ ...current, state, events, hasText, updatedAt: now }, { doneSeenAt });
}

/** The office's times replace the phone's. The two clocks may differ, so the order is by state. */
function historyOf(current: Dictation, status: StatusReply, now: string): Dictation["events"] {
  const reported = new Set<DictationState>(status.events.map(({ state }) => state));
  const events = [...current.events.filter(({ state }) => !reported.has(state)), ...status.events];
  if (!events.some(({ state }) => state === status.state))
    events.push({ state: status.state, at: now });
  return events.sort((a, b) => rank(a.state) - rank(b.state));
}

/** The phone's own states all rank below the office's. */
function rank(state: DictationState): number {
  return officeStateSchema.options.findIndex((officeState) => officeState === state);
}
