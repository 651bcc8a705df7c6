/** The three calls of the office protocol. */

import {
  codecSchema,
  statusReplySchema,
  vocabularySchema,
  type PairReply,
} from "@dictation/protocol";
import { Hono, type Context } from "hono";
import { AUTHORS, type Author } from "../accounts";
import type { NodeEnv, Office } from "../office";
import { Refusal, unknownDictation } from "../refusal";
import { receiveUpload } from "./upload";

const OLDEST_MAJOR_VERSION = 8;

export function apiRoutes(office: Office): Hono<NodeEnv> {
  const { provider, store, version } = office;
  const routes = new Hono<NodeEnv>();

  async function signedInAuthor(c: Context): Promise<Author> {
    const [, bearer] = /^Bearer +(\S+)$/i.exec(c.req.header("Authorization") ?? "") ?? [];
    const token = bearer && (await provider.AccessToken.find(bearer));
    if (!token) {
      throw new Refusal(401, "invalid_token", "The sign-in token is missing, wrong or expired.");
    }
    const author = AUTHORS.find(({ userName }) => userName === token.accountId);
    if (!author) {
      throw new Refusal(404, "profile_not_found", "Profile not found: this account is no author.");
    }
    return author;
  }

  routes.post("/pair", async (c) => {
    const { userName, templates, ...profile } = await signedInAuthor(c);
    if (Number.parseInt(version, 10) < OLDEST_MAJOR_VERSION) {
      const message = `Server too old: it has version ${version}, and the app needs ${OLDEST_MAJOR_VERSION} or later.`;
      throw new Refusal(422, "server_too_old", message);
    }
    return c.json({
      profile: { id: userName, ...profile, serverVersion: version },
      templates,
      vocabularies: vocabularySchema.options,
      codecs: codecSchema.options,
    } satisfies PairReply);
  });

  routes.post("/dictations", async (c) =>
    c.json(await receiveUpload(c.env.incoming, await signedInAuthor(c), office)),
  );

  routes.get("/dictations/:serverId", async (c) => {
    const { authorCode } = await signedInAuthor(c);
    const held = await store.find(c.req.param("serverId"));
    if (held?.authorCode !== authorCode) throw unknownDictation();
    return c.json(statusReplySchema.parse(held), 200, { "Cache-Control": "no-store" });
  });

  return routes;
}
