/** The desk's own sign-in. Routes mounted after these are for the secretary only. */

import { Hono } from "hono";
import { deleteCookie, getSignedCookie, setSignedCookie } from "hono/cookie";
import { credentialsMatch, credentialsSchema, SECRETARY, WRONG_CREDENTIALS } from "../accounts";
import { signInPage } from "../pages/signInPage";
import type { Secrets } from "../storage/secrets";
import { DESK_PATH, DESK_TITLE } from "./parts";

const COOKIE = "__Secure-desk";
const COOKIE_OPTIONS = { path: DESK_PATH, secure: true, httpOnly: true, sameSite: "Lax" } as const;
const SIGNED_IN_MS = 12 * 60 * 60_000;

export function deskAccess({ cookieKey, password }: Secrets): Hono {
  // A new password signs the desk out.
  const key = `desk ${cookieKey} ${password}`;
  const routes = new Hono();

  routes.get("/sign-in", (c) => c.html(signInPage({ heading: DESK_TITLE })));
  routes.post("/sign-in", async (c) => {
    const typed = credentialsSchema.parse(await c.req.parseBody());
    const refuse = (error: string): Response | Promise<Response> =>
      c.html(signInPage({ heading: DESK_TITLE, userName: typed.userName, error }), 403);
    if (!credentialsMatch(typed, password)) return refuse(WRONG_CREDENTIALS);
    if (typed.userName !== SECRETARY) return refuse("Only the secretary can use the desk.");
    await setSignedCookie(c, COOKIE, String(Date.now() + SIGNED_IN_MS), key, COOKIE_OPTIONS);
    return c.redirect(DESK_PATH, 303);
  });
  routes.post("/sign-out", (c) => {
    deleteCookie(c, COOKIE, COOKIE_OPTIONS);
    return c.redirect(DESK_PATH, 303);
  });

  routes.use(async (c, next) => {
    const signedInUntil = Number(await getSignedCookie(c, key, COOKIE));
    return signedInUntil > Date.now() ? next() : c.redirect(`${DESK_PATH}/sign-in`, 303);
  });
  return routes;
}
