/** Small facts about where the app is running. */

import { SIGN_IN } from "@dictation/protocol";
import { openSettings } from "expo-linking";
import type { PlatformInfo } from "./contracts";

export const platformInfo: PlatformInfo = {
  suggestedAddress: "",
  signInClient: SIGN_IN.phone,
  openSettings,
  permissionHelp: "Allow it for Dictation in your phone's settings.",
};
