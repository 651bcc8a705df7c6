import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useHeaderOptions } from "./Header";
import { withProblemBanner } from "./ProblemBanner";

// Metro picks a `.web` twin for a relative import only, not for one through the package's exports.
export { TabBar } from "./TabBar";

/** Native tabs have no headers, so each tab gets a stack of one screen for its large title. */
export function tabStack(title: string): () => ReactNode {
  return () => <TabStack title={title} />;
}

function TabStack({ title }: { title: string }): ReactNode {
  return (
    <Stack screenOptions={{ ...useHeaderOptions("tab"), title }} screenLayout={withProblemBanner} />
  );
}
