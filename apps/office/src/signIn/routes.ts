/** The provider's endpoints, and the one page that it sends people to. */

import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import { Hono, type Context } from "hono";
import { errors, type InteractionResults } from "oidc-provider";
import { credentialsMatch, credentialsSchema, WRONG_CREDENTIALS } from "../accounts";
import type { NodeEnv, Office } from "../office";
import { errorPage, formGuard, signInHeaders } from "../pages/guards";
import { signInPage } from "../pages/signInPage";
import { Refusal } from "../refusal";
import { SIGN_IN_PATH } from "./provider";

const PAGE = { heading: "Your office", cancellable: true };
const EXPIRED = "This sign-in has expired. Close this page and sign in again from the app.";

export function signInRoutes({ provider, secrets }: Office): Hono<NodeEnv> {
  const routes = new Hono<NodeEnv>();
  const pagePath = `${SIGN_IN_PATH}/:uid`;

  async function finish(c: Context<NodeEnv>, result: InteractionResults): Promise<Response> {
    const next = await provider.interactionResult(c.env.incoming, c.env.outgoing, result);
    return c.redirect(next, 303);
  }

  routes.use(pagePath, signInHeaders, formGuard);
  routes.get(pagePath, async (c) => {
    await provider.interactionDetails(c.env.incoming, c.env.outgoing);
    return c.html(signInPage(PAGE));
  });
  routes.post(pagePath, async (c) => {
    const { params } = await provider.interactionDetails(c.env.incoming, c.env.outgoing);
    const form = await c.req.parseBody();
    if ("cancel" in form) {
      return finish(c, { error: "access_denied", error_description: "Sign-in was cancelled." });
    }
    const typed = credentialsSchema.parse(form);
    const { userName } = typed;
    if (!credentialsMatch(typed, secrets.password)) {
      return c.html(signInPage({ ...PAGE, userName, error: WRONG_CREDENTIALS }), 403);
    }
    // The app is the office's own, so signing in is consent.
    const grant = new provider.Grant({ accountId: userName, clientId: String(params.client_id) });
    grant.addOIDCScope(String(params.scope));
    return finish(c, {
      login: { accountId: userName, remember: false },
      consent: { grantId: await grant.save() },
    });
  });

  const answer = provider.callback();
  routes.on("ALL", ["/.well-known/openid-configuration", "/oidc/*"], async (c) => {
    await answer(c.env.incoming, c.env.outgoing);
    return RESPONSE_ALREADY_SENT;
  });

  return routes.onError((error, c) =>
    errorPage(
      error instanceof errors.SessionNotFound ? new Refusal(400, "expired", EXPIRED) : error,
      c,
    ),
  );
}
