/** Failures that have no field or screen of their own to show in. Each goes when its cause does. */

import { messageOf } from "@dictation/protocol";
import { observable } from "@legendapp/state";

/** A request to the office, the saving of a change, or one control's own work. */
export type Cause = "office" | "save" | `task ${string}`;

export const problem$ = observable<{ message: string; cause?: Cause } | null>(null);

/** A problem with no cause stays until it is dismissed or the account is left. */
export function reportProblem(error: unknown, cause?: Cause): void {
  problem$.set({ message: messageOf(error), cause });
}

export function clearProblem(cause: Cause): void {
  if (problem$.peek()?.cause === cause) dismissProblem();
}

export function dismissProblem(): void {
  problem$.set(null);
}

/** Never rejects. A failure is shown until work with the same cause succeeds. */
export function reportOutcome(cause: Cause, work: Promise<unknown>): Promise<void> {
  return work.then(
    () => clearProblem(cause),
    (error: unknown) => reportProblem(error, cause),
  );
}
