import type { ReactNode } from "react";
import { useLeaveTo } from "../../hooks/useLeaveTo";

/** Goes back to a tab, for a screen whose dictation has moved on or is gone. */
export function LeaveTo({ tab }: { tab: "/" | "/sent" | "/memos" }): ReactNode {
  useLeaveTo(tab);
  return null;
}
