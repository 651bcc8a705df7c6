import { useValue } from "@legendapp/state/react";
import { problem$ } from "../state/session/problems";

export function useProblem(): string | null {
  return useValue(problem$);
}
