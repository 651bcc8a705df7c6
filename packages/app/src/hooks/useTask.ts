import { useRef, useState } from "react";
import { reportOutcome, type Cause } from "../state/session/problems";
import { useOwnCause } from "./useProblem";

/**
 * For a button that starts slow work. Taps while it runs are ignored, and a failure is shown until
 * the work succeeds. Unless it has a wider `cause`, the failure also leaves with the button.
 */
export function useTask(
  cause?: Cause,
): [busy: boolean, run: (task: () => Promise<unknown>) => void] {
  const [busy, setBusy] = useState(false);
  // A second tap can come before the render that disables the button.
  const running = useRef(false);
  const own = useOwnCause();

  function run(task: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void reportOutcome(cause ?? own, task()).then(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return [busy, run];
}
