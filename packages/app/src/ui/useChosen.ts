import { startTransition, useOptimistic } from "react";

export type Save<Value> = (value: Value) => Promise<unknown>;

/**
 * Shows a choice while it is being saved, and the saved value after that. A phone's switch or
 * picker springs back unless its value follows in the same render.
 */
export function useChosen<Value extends string | boolean>(
  saved: Value,
  save: Save<Value>,
): [shown: Value, choose: (value: Value) => void] {
  const [shown, show] = useOptimistic(saved);
  function choose(value: Value): void {
    startTransition(async () => {
      show(value);
      await save(value);
    });
  }
  return [shown, choose];
}
