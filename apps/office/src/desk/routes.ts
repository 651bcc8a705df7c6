/** The secretary's desk: list, listen, read the details, and set the state and the text. */

import { join } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import type { OfficeDictation } from "../dictation";
import type { Office } from "../office";
import { deskHeaders, errorPage, formGuard } from "../pages/guards";
import { Refusal, unknownDictation } from "../refusal";
import { AUDIO_FILE, photoFile } from "../storage/dictationStore";
import { deskAccess } from "./access";
import { dictationPage } from "./dictationPage";
import { listPage } from "./listPage";
import { dictationPath } from "./parts";
import { SAVE_SCRIPT, SAVE_SCRIPT_FILE } from "./saveScript";
import { textChangeSchema, withTextChange } from "./textChange";

export function deskRoutes(office: Office): Hono {
  const { store } = office;
  const hasRecognizer = Boolean(office.recognition);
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
  routes.route("/", deskAccess(office));

  routes.get("/", async (c) => {
    const { dictations, damaged } = await store.list();
    return c.html(listPage(dictations, damaged));
  });

  routes.get(`/${SAVE_SCRIPT_FILE}`, (c) =>
    c.body(SAVE_SCRIPT, 200, { "Content-Type": "text/javascript" }),
  );

  routes.get("/dictations/:serverId", async (c) =>
    c.html(dictationPage(await held(c.req.param("serverId")), hasRecognizer)),
  );

  routes.post("/dictations/:serverId", async (c) => {
    const dictation = await held(c.req.param("serverId"));
    const { data: change } = textChangeSchema.safeParse(await c.req.parseBody());
    if (!change) throw new Refusal(400, "bad_form", 'Choose "Set in progress" or "Set done".');
    const isSaved = await store.update(dictation.serverId, (it) => withTextChange(it, change));
    if (isSaved) return c.redirect(dictationPath(dictation), 303);
    return c.html(dictationPage(await held(dictation.serverId), hasRecognizer, change.text), 409);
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
