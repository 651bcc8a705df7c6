/** Failures that have no field or screen of their own to show in. */
import { observable } from "@legendapp/state";

export const problem$ = observable<string | null>(null);

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function reportProblem(error: unknown): void {
  problem$.set(messageOf(error));
}
