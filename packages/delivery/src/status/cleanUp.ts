/** Removes a dictation's audio 30 days after the app first saw it done. */

import { millisecondsInDay } from "date-fns/constants";
import { timestamp } from "../clock";
import type { Dictation } from "../dictation";
import type { DictationStore } from "../dictationStore";

const KEEP_MS = 30 * millisecondsInDay;

/** How long the app has known the dictation as done. Null if it is not done. */
export function doneForMs({ state, delivery, updatedAt }: Dictation, now: number): number | null {
  return state === "done" ? now - Date.parse(delivery?.doneSeenAt ?? updatedAt) : null;
}

function hasExpiredAudio(dictation: Dictation, now: number): boolean {
  return dictation.audio !== null && (doneForMs(dictation, now) ?? 0) >= KEEP_MS;
}

export async function withExpiredAudio(store: DictationStore, now: number): Promise<Dictation[]> {
  await store.loadWithAudio(timestamp(now - KEEP_MS));
  return store.all().filter((dictation) => hasExpiredAudio(dictation, now));
}

/** The record changes last, so a clean-up that a crash cut short is done again. */
export async function removeAudio(store: DictationStore, id: string): Promise<void> {
  const audio = store.get(id)?.audio;
  if (!audio) return;
  // The takes went at `done`, unless the app was killed just then.
  await store.removeTakes(id);
  await store.removeFile(audio.path);
  await store.update(id, (current) => ({ ...current, audio: null }));
}
