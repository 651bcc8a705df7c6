import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";

/** Goes back to a tab, for a screen whose dictation has moved on or is gone. */
export function LeaveTo({ tab }: { tab: "/" | "/sent" | "/memos" }): ReactNode {
  useFocusEffect(useCallback(() => router.dismissTo(tab), [tab]));
  return null;
}
