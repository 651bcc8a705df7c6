/** The secretary's desk: list, listen, read the details, and set the state and the text. */

import { join } from "node:path";
import { officeStateSchema } from "@dictation/protocol";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { z } from "zod";
import { advanced, type OfficeDictation } from "../dictation";
import type { Office } from "../office";
import { deskHeaders, errorPage, formGuard } from "../pages/guards";
import { Refusal, unknownDictation } from "../refusal";
import { AUDIO_FILE, photoFile } from "../storage/dictationStore";
import { deskAccess } from "./access";
import { dictationPage } from "./dictationPage";
import { listPage } from "./listPage";
import { dictationPath } from "./parts";

const changeSchema = z.object({
  state: officeStateSchema.exclude(["sent"]),
  // Forms send every line break as CRLF.
  text: z
    .string()
    .default("")
    .transform((text) => text.replaceAll("\r\n", "\n")),
});

export function deskRoutes({ store, secrets, recognition }: Office): Hono {
  const routes = new Hono();

  async function held(serverId: string): Promise<OfficeDictation> {
    const dictation = await store.find(serverId);
    if (!dictation) throw unknownDictation();
    return dictation;
  }

  routes.use(deskHeaders, formGuard, (c, next) => {
    c.header("Cache-Control", "no-store");
    return next();
  });
  routes.route("/", deskAccess(secrets));

  routes.get("/", async (c) => {
    const { dictations, damaged } = await store.list();
    return c.html(listPage(dictations, damaged));
  });

  routes.get("/dictations/:serverId", async (c) =>
    c.html(dictationPage(await held(c.req.param("serverId")), Boolean(recognition))),
  );

  routes.post("/dictations/:serverId", async (c) => {
    const dictation = await held(c.req.param("serverId"));
    const { data: change } = changeSchema.safeParse(await c.req.parseBody());
    if (!change) throw new Refusal(400, "bad_form", 'Choose "Set in progress" or "Set done".');
    await store.update(dictation.serverId, (it) => advanced(it, change.state, change.text));
    return c.redirect(dictationPath(dictation), 303);
  });

  routes.get("/dictations/:serverId/:file", async (c, next) => {
    const { serverId, attachments } = await held(c.req.param("serverId"));
    const file = c.req.param("file");
    if (![AUDIO_FILE, ...attachments.map(photoFile)].includes(file)) return next();
    return serveStatic({
      path: join(store.folderOf(serverId), file),
      onFound: () => c.header("Content-Type", file === AUDIO_FILE ? "audio/mp4" : "image/jpeg"),
    })(c, next);
  });

  routes.all("*", () => {
    throw new Refusal(404, "not_found", "The desk has no such page.");
  });
  return routes.onError(errorPage);
}
