import type { HttpBindings } from "@hono/node-server";
import type { Adapter, Provider } from "oidc-provider";
import type { RecognitionQueue } from "./recognition/queue";
import type { DictationStore } from "./storage/dictationStore";
import type { Secrets } from "./storage/secrets";

/** What the routes of a running office work with. */
export interface Office {
  /** The server's address, which is also the issuer of its tokens. */
  origin: string;
  version: string;
  secrets: Secrets;
  provider: Provider;
  deskSignIns: Adapter;
  store: DictationStore;
  recognition?: RecognitionQueue;
  webRoot?: string;
}

export interface NodeEnv {
  Bindings: HttpBindings;
}
