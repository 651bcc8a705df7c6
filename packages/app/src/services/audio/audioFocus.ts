/**
 * Holds Android's audio focus for the open microphone, so that music stops and a call is noticed.
 * Our own player takes the focus too, and that must not count as an interruption.
 */

import { Platform } from "react-native";
import { nativeModule } from "../device/nativeModule";

let onLost: (() => void) | null = null;
let players = 0;
/** A loss is reported late, so it names the request that it belongs to. */
let currentClaim = 0;

/** Returns the function that gives the focus back to other apps. */
export function holdAudioFocus(listener: () => void): () => void {
  if (Platform.OS !== "android") return () => {};
  const losses = nativeModule().addListener("onAudioFocusLost", ({ claim }) => {
    if (claim === currentClaim) listener();
  });
  onLost = listener;
  renewClaim();
  return () => {
    onLost = null;
    losses.remove();
    nativeModule().releaseAudioFocus();
  };
}

/** Call before a player starts, and the result once it is gone. */
export function lendAudioFocus(): () => void {
  players += 1;
  renewClaim();
  return () => {
    players -= 1;
    renewClaim();
  };
}

/** A call that began while the focus was lent raises no event, but refuses the new request. */
function renewClaim(): void {
  currentClaim += 1;
  if (onLost && players === 0 && !nativeModule().takeAudioFocus(currentClaim)) onLost();
}
