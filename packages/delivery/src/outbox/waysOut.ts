/** What the author can do with a dictation after Send. */

import { logOf } from "../deliveryLog";
import { type Dictation, isUndelivered } from "../dictation";

export type WayOut = "retry" | "backToDrafts" | "copyToDrafts" | "remove";

/** `hasTakes` says whether the audio is still there in the form that can be edited. */
export function waysOut(dictation: Dictation, hasTakes: boolean): WayOut[] {
  if (!isUndelivered(dictation)) return ["remove"];
  const retry: WayOut[] = dictation.state === "failed" ? ["retry"] : [];
  if (canReturnToDrafts(dictation)) return [...retry, "backToDrafts"];
  if (dictation.state !== "failed") return [];
  return hasTakes ? ["retry", "copyToDrafts", "remove"] : ["retry", "remove"];
}

/** Editing a dictation that the office may hold would leave two versions under one id. */
export function canReturnToDrafts(dictation: Dictation): boolean {
  const isAtRest = dictation.state === "queued" || dictation.state === "failed";
  return isAtRest && !logOf(dictation).mayBeAtOffice;
}

/** The office acknowledged it, and has since said that it has no such dictation. */
export function wasDropped({ state, serverId }: Dictation): boolean {
  return state === "failed" && serverId !== null;
}

/** Not what the office may have deleted on purpose, nor what it would get twice. */
export function belongsInRetryAll(dictation: Dictation): boolean {
  return dictation.state === "failed" && !wasDropped(dictation) && !logOf(dictation).wasCopied;
}
