import { nativeModule } from "./nativeModule";

/** A connection's type does not tell: a VPN hides what carries it, and a hotspot looks like Wi-Fi. */
export function mayUseMobileData(): boolean {
  return nativeModule().isMetered();
}

/** For the changes that expo-network may report before the answer above has changed. */
export function watchMobileData(onChange: () => void): void {
  nativeModule().addListener("onPathChanged", onChange);
}
