import { useValue } from "@legendapp/state/react";
import type { Settings } from "../state/session/settings";
import { useAccount } from "./useAccount";

export function useSettings(): Settings {
  return useValue(useAccount().settings.get);
}
