/** Small facts about where the app is running. */
import { SIGN_IN } from "@dictation/protocol";
import { openSettings } from "expo-linking";
import type { Host } from "../contracts";

export const host: Host = {
  suggestedAddress: "",
  signInClient: SIGN_IN.phone,
  openSettings,
  permissionHelp: "Allow it for Dictation in your phone's settings.",
};
