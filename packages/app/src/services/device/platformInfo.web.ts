import { SIGN_IN } from "@dictation/protocol";
import { confirm } from "../../ui/Confirm.web";
import "./browserDecoder";
import type { PlatformInfo } from "./contracts";

export const platformInfo: PlatformInfo = {
  suggestedAddress: location.origin,
  signInClient: {
    clientId: SIGN_IN.browser.clientId,
    redirectUri: location.origin + SIGN_IN.browser.redirectPath,
  },
  // A page cannot open the browser's settings.
  async openSettings() {
    await confirm({
      title: "Allow it in your browser",
      message:
        "Tap the icon beside the page's address. Under Permissions or Site settings, set Microphone or Camera to Allow.",
    });
  },
  permissionHelp: "Allow it in this site's settings, behind the icon beside the address.",
};
