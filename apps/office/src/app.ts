/** Sign-in, the API, the desk and the browser app, all on one origin. */

import type { ErrorReply } from "@dictation/protocol";
import { Hono } from "hono";
import { errorReply } from "./api/errorReply";
import { apiRoutes } from "./api/routes";
import { DESK_PATH } from "./desk/parts";
import { deskRoutes } from "./desk/routes";
import type { NodeEnv, Office } from "./office";
import { signInRoutes } from "./signIn/routes";
import { devServerRoutes, isPageNavigation, webAppRoutes } from "./webApp";

const NOT_FOUND: ErrorReply = { error: "not_found", message: "There is nothing at this address." };

export function createApp(office: Office): Hono<NodeEnv> {
  const app = new Hono<NodeEnv>({ strict: false });

  // Under another host name the app could not sign in, and would keep its drafts apart.
  app.use(async (c, next) => {
    const { origin, pathname, search } = new URL(c.req.url);
    const misplaced = origin !== office.origin && isPageNavigation(c);
    return misplaced ? c.redirect(office.origin + pathname + search) : next();
  });

  app.route("/", signInRoutes(office));
  app.route("/", apiRoutes(office));
  app.route(DESK_PATH, deskRoutes(office));
  if (office.webRoot) app.route("/", webAppRoutes(office.webRoot));
  if (office.devServer) app.route("/", devServerRoutes(office.devServer));

  app.notFound((c) => c.json(NOT_FOUND, 404));
  return app.onError((error, c) => errorReply(error, c.env));
}
