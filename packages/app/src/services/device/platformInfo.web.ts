import { SIGN_IN } from "@dictation/protocol";
import { prepareZXingModule } from "barcode-detector";
import type { PlatformInfo } from "./contracts";

// The camera's barcode decoder would otherwise come from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => "/zxing_reader.wasm" } });

export const platformInfo: PlatformInfo = {
  suggestedAddress: location.origin,
  signInClient: {
    clientId: SIGN_IN.browser.clientId,
    redirectUri: location.origin + SIGN_IN.browser.redirectPath,
  },
  openSettings: () =>
    Promise.reject(
      new Error("A page cannot open the browser's settings. Use the icon beside the address."),
    ),
  permissionHelp: "Allow it in this site's settings, behind the icon beside the address.",
};
