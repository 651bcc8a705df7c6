import { useValue } from "@legendapp/state/react";
import { useEffect } from "react";
import type { Account } from "../state/session/account";
import { foreground$ } from "../state/session/deviceState";
import { launch$, type LaunchStage } from "../state/session/launch";
import { currentAccount, link, linkProblem$, type Link } from "../state/session/link";
import { linkRequest$ } from "../state/session/linking";

export function useLaunchStage(): LaunchStage {
  return useValue(launch$);
}

export function useLink(): Link {
  return useValue(link.get);
}

export function useLinkProblem(): string | null {
  return useValue(linkProblem$);
}

export function useIsAskingOffice(): boolean {
  return useValue(() => linkRequest$.get() !== null);
}

export function useOpenAccount(): Account | null {
  return useValue(currentAccount);
}

export function useIsForeground(): boolean {
  return useValue(foreground$);
}

/** Runs at once, since in the background a render may never come. */
export function useOnForegroundChange(onChange: () => void): void {
  useEffect(() => foreground$.onChange(onChange), [onChange]);
}
