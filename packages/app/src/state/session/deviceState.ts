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
import { mayUseMobileData, watchMobileData } from "../../services/device/mobileData";
import { clearProblem, reportProblem } from "./problems";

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
  let network: NetworkState = { type: NetworkStateType.NONE };
  const noteNetwork = (latest: NetworkState): void => {
    network = latest;
    connection$.set(connectionOf(network));
  };
  const recheck = (): void => void getNetworkStateAsync().then(noteNetwork).catch(reportProblem);
  connection$.onChange(({ getPrevious }) => getPrevious() === "offline" && clearProblem("office"));
  addNetworkStateListener(noteNetwork);
  watchMobileData(() => noteNetwork(network));
  AppState.addEventListener("change", (state) => {
    // The network may have changed while the app slept, and the foreground starts uploads at once.
    noteNetwork(network);
    // iOS is "inactive" under a banner or Control Center, where the microphone runs on.
    foreground$.set(state !== "background");
    if (state === "active") recheck();
  });
  recheck();
}

/** `isInternetReachable` is no guide: it is false on an office network that is closed to the internet. */
function connectionOf({ type }: NetworkState): Connection {
  if (type === NetworkStateType.NONE) return "offline";
  return type === NetworkStateType.CELLULAR || mayUseMobileData() ? "cellular" : "other";
}
