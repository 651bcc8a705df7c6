import type { Authorization, OfficeAddress } from "@dictation/delivery";
import { SIGN_IN } from "@dictation/protocol";
import { AuthRequest, Prompt } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { platformInfo } from "../device/platformInfo";
import { codeOf } from "./signInResult";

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

/** Shows the office's own sign-in page. It rejects with a sentence for the author. */
export async function showSignInPage(office: OfficeAddress): Promise<Authorization> {
  // The library would put a second "?" behind an endpoint's own query.
  const { origin, pathname, searchParams } = new URL(office.authorizationEndpoint);
  const request = new AuthRequest({
    ...platformInfo.signInClient,
    extraParams: Object.fromEntries(searchParams),
    scopes: [...SIGN_IN.scopes],
    // `login` asks for the password even if the browser remembers someone. OIDC grants a refresh
    // token only with `consent`.
    prompt: [Prompt.Login, Prompt.Consent],
  });
  const result = await request.promptAsync(
    { authorizationEndpoint: origin + pathname },
    { preferEphemeralSession: true },
  );
  return {
    ...platformInfo.signInClient,
    code: codeOf(result),
    codeVerifier: request.codeVerifier!,
  };
}
