/** What the author is asked before a step that hides or deletes work. */

import { isUndelivered, type Dictation } from "@dictation/delivery";
import type { Question } from "../../ui/confirmTypes";
import { counted } from "../../ui/format";

export function removeQuestion(dictation: Dictation): Question {
  const atOffice = isUndelivered(dictation)
    ? "The office may have no copy, and this cannot be undone."
    : "The office keeps its copy.";
  return {
    title: "Remove from this device?",
    message: `Its audio, photos and text are deleted here. ${atOffice}`,
    action: "Remove",
  };
}

export function leaveQuestion(action: string, dictations: readonly Dictation[]): Question {
  const unsent = dictations.filter((it) =>
    it.state === "draft" ? it.durationMs > 0 : isUndelivered(it),
  ).length;
  const message = unsent
    ? `You have ${counted(unsent, "unsent dictation")}. Unsent work stays on this device until you return to this office with this account.`
    : "You have no unsent dictations.";
  return { title: `${action}?`, message, action };
}
