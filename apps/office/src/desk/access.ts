/** The desk's own sign-in. Routes mounted after these are for the secretary only. */

import { randomUUID } from "node:crypto";
import { Hono, type Context } from "hono";
import { deleteCookie, getSignedCookie, setSignedCookie } from "hono/cookie";
import { credentialsMatch, credentialsSchema, SECRETARY, WRONG_CREDENTIALS } from "../accounts";
import type { Office } from "../office";
import { signInPage } from "../pages/signInPage";
import { DESK_PATH, DESK_TITLE } from "./parts";

const COOKIE = "__Secure-desk";
const COOKIE_OPTIONS = { path: DESK_PATH, secure: true, httpOnly: true, sameSite: "Lax" } as const;
const SIGNED_IN_SECONDS = 12 * 60 * 60;
const LAPSED = "Your sign-in has ended. Sign in again, and what you typed is saved.";

export function deskAccess({ secrets, deskSignIns }: Office): Hono {
  // A new password signs the desk out.
  const key = `desk ${secrets.cookieKey} ${secrets.password}`;
  const routes = new Hono();
  const signInIdOf = async (c: Context): Promise<string> =>
    (await getSignedCookie(c, key, COOKIE)) || "";

  /** Returns the sign-in page unless the form signs her in. That page keeps the rest of the form. */
  async function signIn(c: Context): Promise<Response | undefined> {
    const { userName, password, ...kept } = await c.req.parseBody();
    const typed = credentialsSchema.parse({ userName, password });
    const refuse = (error: string): Response | Promise<Response> =>
      c.html(signInPage({ heading: DESK_TITLE, userName: typed.userName, error, kept }), 403);
    if (userName === undefined) return refuse(LAPSED);
    if (!credentialsMatch(typed, secrets.password)) return refuse(WRONG_CREDENTIALS);
    if (typed.userName !== SECRETARY) return refuse("Only the secretary can use the desk.");
    const id = randomUUID();
    await deskSignIns.upsert(id, { exp: Date.now() / 1000 + SIGNED_IN_SECONDS }, SIGNED_IN_SECONDS);
    await setSignedCookie(c, COOKIE, id, key, COOKIE_OPTIONS);
  }

  routes.get("/sign-in", (c) => c.html(signInPage({ heading: DESK_TITLE })));
  routes.post("/sign-in", async (c) => (await signIn(c)) ?? c.redirect(DESK_PATH, 303));
  routes.post("/sign-out", async (c) => {
    await deskSignIns.destroy(await signInIdOf(c));
    deleteCookie(c, COOKIE, COOKIE_OPTIONS);
    return c.redirect(DESK_PATH, 303);
  });

  routes.use(async (c, next) => {
    const { exp = 0 } = (await deskSignIns.find(await signInIdOf(c))) ?? {};
    if (exp > Date.now() / 1000) return next();
    if (c.req.method !== "POST") return c.redirect(`${DESK_PATH}/sign-in`, 303);
    return (await signIn(c)) ?? next();
  });
  return routes;
}
