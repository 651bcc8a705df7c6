import type { IncomingMessage, ServerResponse } from "node:http";
import type { Duplex } from "node:stream";
import type { HttpBindings } from "@hono/node-server";
import type { Adapter, Provider } from "oidc-provider";
import type { RecognitionQueue } from "./recognition/queue";
import type { DictationStore } from "./storage/dictationStore";
import type { Secrets } from "./storage/secrets";

export interface DevServer {
  answer(request: IncomingMessage, response: ServerResponse): void;
  upgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

/** Where the browser app comes from: the folder of a build, or a server that reloads it. */
export interface WebApp {
  webRoot?: string;
  devServer?: DevServer;
}

/** What the routes of a running office work with. */
export interface Office extends WebApp {
  /** The server's address, which is also the issuer of its tokens. */
  origin: string;
  version: string;
  secrets: Secrets;
  provider: Provider;
  deskSignIns: Adapter;
  store: DictationStore;
  recognition?: RecognitionQueue;
}

export interface NodeEnv {
  Bindings: HttpBindings;
}
