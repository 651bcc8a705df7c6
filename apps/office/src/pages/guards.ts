/** What stands between a browser and each page: headers, form checks and errors. */

import { SIGN_IN } from "@dictation/protocol";
import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { every } from "hono/combine";
import { csrf } from "hono/csrf";
import { HTTPException } from "hono/http-exception";
import { secureHeaders } from "hono/secure-headers";
import { Refusal } from "../refusal";
import { noticePage } from "./layout";

type Policy = NonNullable<Parameters<typeof secureHeaders>[0]>["contentSecurityPolicy"];

const SELF = "'self'";
const NONE = "'none'";

function headersWith(policy: Policy): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: [SELF],
      styleSrc: [SELF, "'unsafe-inline'"],
      scriptSrc: [NONE],
      objectSrc: [NONE],
      baseUri: [NONE],
      frameAncestors: [NONE],
      formAction: [SELF],
      ...policy,
    },
    // The sign-in popup must keep its opener.
    crossOriginOpenerPolicy: false,
    // On localhost it would force https on every other local server too.
    strictTransportSecurity: false,
    // Under "no-referrer" a form is posted with `Origin: null`, which the CSRF check cannot use.
    referrerPolicy: "same-origin",
  });
}

export const deskHeaders = headersWith({ scriptSrc: [SELF] });

/** Browsers hold a form's redirects to `form-action`, and the last one leads to the phone app. */
export const signInHeaders = headersWith({
  formAction: [SELF, new URL(SIGN_IN.phone.redirectUri).protocol],
});

const OWN_DATA = [SELF, "blob:", "data:"];

export const webAppHeaders = headersWith({
  // An AudioWorklet counts as a script, and the app keeps its own in a blob to record offline.
  scriptSrc: [SELF, "blob:", "'wasm-unsafe-eval'"],
  workerSrc: [SELF, "blob:"],
  imgSrc: OWN_DATA,
  mediaSrc: OWN_DATA,
  connectSrc: OWN_DATA,
  fontSrc: OWN_DATA,
});

export const formGuard = every(csrf(), bodyLimit({ maxSize: 4_000_000 }));

export function errorPage(error: Error, c: Context): Response | Promise<Response> {
  if (error instanceof HTTPException) return error.getResponse();
  const { status, message } = Refusal.from(error);
  return c.html(noticePage("That did not work", message), status);
}
