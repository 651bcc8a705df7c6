import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

/** Keeps the screen from locking while it is mounted. */
export function Awake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
