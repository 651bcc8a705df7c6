/** The OpenID Connect provider: authorization code with PKCE, for the app's two public clients. */

import { SIGN_IN } from "@dictation/protocol";
import { Provider, type AdapterFactory } from "oidc-provider";
import { USER_NAMES } from "../accounts";
import { noticePage } from "../pages/layout";
import type { Secrets } from "../storage/secrets";

export const SIGN_IN_PATH = "/oidc/sign-in";

const HOUR_SECONDS = 3600;
const YEAR_SECONDS = 365 * 24 * HOUR_SECONDS;

export function createProvider(
  origin: string,
  secrets: Secrets,
  adapter: AdapterFactory,
  accessTokenSeconds = HOUR_SECONDS,
): Provider {
  const provider = new Provider(origin, {
    adapter,
    clients: [
      {
        client_id: SIGN_IN.phone.clientId,
        application_type: "native",
        redirect_uris: [SIGN_IN.phone.redirectUri],
      },
      {
        client_id: SIGN_IN.browser.clientId,
        redirect_uris: [origin + SIGN_IN.browser.redirectPath],
      },
    ],
    clientDefaults: {
      grant_types: ["authorization_code", "refresh_token"],
      token_endpoint_auth_method: "none",
    },
    clientAuthMethods: ["none"],
    responseTypes: ["code"],
    scopes: [...SIGN_IN.scopes],
    clientBasedCORS: (_context, requestOrigin) => requestOrigin === origin,
    cookies: { keys: [secrets.cookieKey] },
    jwks: { keys: [secrets.signingKey] },
    features: {
      devInteractions: { enabled: false },
      dPoP: { enabled: false },
      pushedAuthorizationRequests: { enabled: false },
      resourceIndicators: { enabled: false },
      rpInitiatedLogout: { enabled: false },
      revocation: {
        enabled: true,
        allowedPolicy: (_context, client, token) => token.clientId === client.clientId,
      },
    },
    routes: {
      authorization: "/oidc/auth",
      token: "/oidc/token",
      revocation: "/oidc/revoke",
      userinfo: "/oidc/userinfo",
      jwks: "/oidc/jwks",
    },
    interactions: { url: (_context, interaction) => `${SIGN_IN_PATH}/${interaction.uid}` },
    findAccount: (_context, accountId) =>
      USER_NAMES.includes(accountId)
        ? { accountId, claims: () => ({ sub: accountId }) }
        : undefined,
    // With rotation, one lost reply would sign the author out.
    rotateRefreshToken: false,
    expiresWithSession: () => false,
    // Tokens are checked by the clock that issued them.
    clockTolerance: 0,
    ttl: {
      AccessToken: accessTokenSeconds,
      IdToken: HOUR_SECONDS,
      Interaction: HOUR_SECONDS,
      Session: HOUR_SECONDS,
      Grant: YEAR_SECONDS,
      RefreshToken: YEAR_SECONDS,
    },
    async renderError(context, { error, error_description }): Promise<void> {
      const advice = `Close this page and sign in again from the app (${error_description ?? error}).`;
      context.type = "html";
      context.body = String(await noticePage("Sign-in failed", advice));
    },
  });
  provider.on("server_error", (_context, error) => console.error(error));
  return provider;
}
