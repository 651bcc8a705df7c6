import type { Authorization, OfficeAddress } from "@dictation/delivery";
import { SIGN_IN } from "@dictation/protocol";
import { AuthRequest, Prompt } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { platformInfo } from "../device/platformInfo";

/** In the browser, the sign-in popup ends on this app. It hands the code to its opener and is closed. */
export const isSignInPopup: boolean = maybeCompleteAuthSession().type === "success";

/** Android also hands the sign-in's return link to the router, which must stay where it is. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(SIGN_IN.phone.redirectUri)) return path;
  return initial ? "/" : null;
}

/** Shows the office's own sign-in page. Null if the user cancels. */
export async function showSignInPage(office: OfficeAddress): Promise<Authorization | null> {
  const request = new AuthRequest({
    ...platformInfo.signInClient,
    scopes: [...SIGN_IN.scopes],
    // `login` asks for the password even if the browser remembers someone. OIDC grants a refresh
    // token only with `consent`.
    prompt: [Prompt.Login, Prompt.Consent],
  });
  const result = await request.promptAsync(office, { preferEphemeralSession: true });
  if (!("params" in result) || result.params.error === "access_denied") return null;
  const { code } = result.params;
  if (result.type === "error" || !code || !request.codeVerifier) {
    throw new Error("Sign-in failed. Try again, or ask your office.");
  }
  return { ...platformInfo.signInClient, code, codeVerifier: request.codeVerifier };
}
