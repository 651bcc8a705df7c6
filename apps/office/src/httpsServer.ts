/** The TLS listener. */

import { once } from "node:events";
import { createServer } from "node:https";
import type { AddressInfo } from "node:net";
import type { Duplex } from "node:stream";
import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";
import type { DevServer, NodeEnv } from "./office";
import type { Certificate } from "./storage/certificate";

const IDLE_MS = 120_000;

export interface HttpsServer {
  port: number;
  /** Requests wait until this is called, since the app can be made only once the port is known. */
  serve(app: Hono<NodeEnv>): void;
  /** Drops every connection, and waits for the requests under way to clean up. */
  close(): Promise<void>;
}

export async function listen(
  certificate: Certificate,
  host: string,
  port: number,
  onUpgrade?: DevServer["upgrade"],
): Promise<HttpsServer> {
  let serve!: HttpsServer["serve"];
  const app = new Promise<Hono<NodeEnv>>((resolve) => (serve = resolve));
  const answer = getRequestListener(async (request, env) => (await app).fetch(request, env), {
    overrideGlobalObjects: false,
  });

  // A slow upload may take as long as it needs. Only a silent connection is ended.
  const server = createServer({ ...certificate, requestTimeout: 0, keepAliveTimeout: IDLE_MS });
  server.setTimeout(IDLE_MS);

  // `closeAllConnections` would miss those still in their TLS handshake.
  const sockets = new Set<Duplex>();
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
  });
  const underWay = new Set<Promise<void>>();
  server.on("request", (request, response) => {
    const answered: Promise<void> = answer(request, response).finally(() =>
      underWay.delete(answered),
    );
    underWay.add(answered);
  });

  if (onUpgrade) server.on("upgrade", onUpgrade);

  await once(server.listen(port, host), "listening").catch((cause: NodeJS.ErrnoException) => {
    const message =
      cause.code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop what uses it, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port} (${cause.code}). Check --host and --port.`;
    throw new Error(message, { cause });
  });

  return {
    port: (server.address() as AddressInfo).port,
    serve,
    async close(): Promise<void> {
      const closed = once(server.close(), "close");
      for (const socket of sockets) socket.destroy();
      await Promise.all([closed, ...underWay]);
    },
  };
}
