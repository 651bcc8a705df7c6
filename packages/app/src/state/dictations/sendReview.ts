/** What the Send screen says before and after the tap. */

import { checkSend, isInQueue, type Dictation, type SendProgress } from "@dictation/delivery";
import { supportsSelfCorrection, type PairReply } from "@dictation/protocol";

export const TOO_OLD_FOR_MEMOS = "Needs a newer office server";

export function reviewOf(
  draft: Dictation,
  { recipients, serverVersion }: PairReply["profile"],
  now: Date,
): { title: string; problems: string[]; needsDetails: boolean } {
  const { title, problems } = checkSend(draft, recipients, now);
  const messages = new Set(problems.map(({ message }) => message));
  if (draft.kind === "memo" && !supportsSelfCorrection(serverVersion))
    messages.add(TOO_OLD_FOR_MEMOS);
  return {
    title,
    problems: [...messages],
    needsDetails: problems.some(({ field }) => field !== "durationMs"),
  };
}

export function isMoving(dictation: Dictation, progress?: SendProgress): boolean {
  return isInQueue(dictation) && progress?.kind !== "waiting" && progress?.kind !== "retrying";
}
