/** Serves the browser build of the app. */

import { serveStatic } from "@hono/node-server/serve-static";
import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import { Hono, type Context } from "hono";
import type { DevServer, NodeEnv } from "./office";
import { webAppHeaders } from "./pages/guards";

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export function isPageNavigation(c: Context): boolean {
  return c.req.method === "GET" && Boolean(c.req.header("Accept")?.includes("text/html"));
}

function setCaching(path: string, c: Context): void {
  c.header("Cache-Control", HASHED_NAME.test(path) ? "max-age=31536000, immutable" : "no-cache");
}

export function webAppRoutes(root: string): Hono {
  const serveIndex = serveStatic({ root, path: "index.html", onFound: setCaching });
  return new Hono().get(
    "*",
    webAppHeaders,
    serveStatic({ root, onFound: setCaching }),
    // The app has its own router. A missing script or an unknown API call must not get its page.
    (c, next) => (isPageNavigation(c) ? serveIndex(c, next) : next()),
  );
}

export function devServerRoutes(devServer: DevServer): Hono<NodeEnv> {
  return new Hono<NodeEnv>().all("*", ({ env }) => {
    devServer.answer(env.incoming, env.outgoing);
    return RESPONSE_ALREADY_SENT;
  });
}
