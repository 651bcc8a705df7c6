/** The network and the foreground, as observables. */

import type { DeviceState, Connection } from "@dictation/delivery";
import { observable } from "@legendapp/state";
import {
  NetworkStateType,
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";
import { AppState } from "react-native";
import { reportProblem } from "./problems";

const connection$ = observable<Connection>("offline");
export const foreground$ = observable(true);

export function currentDeviceState(wifiOnly: boolean): DeviceState {
  return {
    connection: connection$.get(),
    foreground: foreground$.get(),
    wifiOnly,
  };
}

export function watchDeviceState(): void {
  const recheck = (): void => void getNetworkStateAsync().then(noteNetwork, reportProblem);
  addNetworkStateListener(noteNetwork);
  AppState.addEventListener("change", (state) => {
    // iOS is "inactive" under a banner or Control Center, where the microphone runs on.
    foreground$.set(state !== "background");
    if (state === "active") recheck();
  });
  recheck();
}

/** `isInternetReachable` is no guide: it is false on an office network that is closed to the internet. */
function noteNetwork({ type }: NetworkState): void {
  if (type === NetworkStateType.NONE) connection$.set("offline");
  else connection$.set(type === NetworkStateType.CELLULAR ? "cellular" : "other");
}
