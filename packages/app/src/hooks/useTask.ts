import { useRef, useState } from "react";
import { reportProblem } from "../state/session/problems";

/** For a button that starts slow work. Taps while it runs are ignored, and a failure is shown. */
export function useTask(): [busy: boolean, run: (task: () => Promise<unknown>) => void] {
  const [busy, setBusy] = useState(false);
  // A second tap can come before the render that disables the button.
  const running = useRef(false);

  function run(task: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void task()
      .catch(reportProblem)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return [busy, run];
}
