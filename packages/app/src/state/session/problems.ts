/** Failures that have no field or screen of their own to show in. */

import { messageOf } from "@dictation/protocol";
import { observable } from "@legendapp/state";

export const problem$ = observable<string | null>(null);

export function reportProblem(error: unknown): void {
  problem$.set(messageOf(error));
}
