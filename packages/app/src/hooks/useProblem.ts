import { useValue } from "@legendapp/state/react";
import { useEffect, useId } from "react";
import { clearProblem, problem$, type Cause } from "../state/session/problems";

export function useProblem(): string | undefined {
  return useValue(() => problem$.get()?.message);
}

/** The cause for one component's own work. Its problem leaves the screen with it. */
export function useOwnCause(): Cause {
  const cause: Cause = `task ${useId()}`;
  useEffect(() => () => clearProblem(cause), [cause]);
  return cause;
}
