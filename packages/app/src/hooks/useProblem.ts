import { useValue } from "@legendapp/state/react";
import { problem$ } from "../state/session/problems";

export function useProblem(): string | undefined {
  return useValue(() => problem$.get()?.message);
}
