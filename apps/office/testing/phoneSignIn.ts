/** The phone client's side of the authorization code flow. */

import { createHash, randomBytes } from "node:crypto";
import { SIGN_IN } from "@dictation/protocol";
import type { Visitor } from "./visitor";

export interface Authorization {
  code: string;
  codeVerifier: string;
  clientId: string;
  redirectUri: string;
}

export interface Tokens {
  access_token: string;
  refresh_token: string;
  expires_in: number;
}

export function authorizationRequest(origin: string): { url: URL; codeVerifier: string } {
  const codeVerifier = randomBytes(32).toString("base64url");
  const query = new URLSearchParams({
    client_id: SIGN_IN.phone.clientId,
    redirect_uri: SIGN_IN.phone.redirectUri,
    response_type: "code",
    scope: SIGN_IN.scopes.join(" "),
    prompt: "login consent",
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
    code_challenge_method: "S256",
  });
  return { url: new URL(`/oidc/auth?${query}`, origin), codeVerifier };
}

export async function walkSignIn(
  visitor: Visitor,
  origin: string,
  credentials: { userName: string; password: string },
): Promise<Authorization> {
  const { url, codeVerifier } = authorizationRequest(origin);
  const signInPage = await visitor.open(url);
  const outcome = await visitor.submit(signInPage.url, credentials);
  const code = outcome.url.searchParams.get("code");
  if (!code) throw new Error(`Sign-in ended with ${outcome.response.status} at ${outcome.url}.`);
  return { code, codeVerifier, ...SIGN_IN.phone };
}

export async function redeem(
  office: { url: string; fetch: typeof fetch },
  { code, codeVerifier, clientId, redirectUri }: Authorization,
): Promise<Tokens> {
  const response = await office.fetch(`${office.url}/oidc/token`, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "authorization_code",
      code,
      code_verifier: codeVerifier,
      client_id: clientId,
      redirect_uri: redirectUri,
    }),
  });
  if (!response.ok) throw new Error(`The code was refused: ${await response.text()}`);
  return (await response.json()) as Tokens;
}
