/** oidc-provider's storage: one file per grant, token or sign-in under way. */

import { createHash } from "node:crypto";
import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Adapter, AdapterFactory, AdapterPayload } from "oidc-provider";
import { makeFolder, readJson, writeJson } from "./durable";

function nowSeconds(): number {
  return Math.floor(Date.now() / 1000);
}

export async function openTokenStore(dataDir: string): Promise<AdapterFactory> {
  const folder = join(dataDir, "tokens");

  async function removeWhere(matches: (payload: AdapterPayload) => boolean): Promise<void> {
    for (const name of (await readdir(folder)).filter((it) => it.endsWith(".json"))) {
      const payload = await readJson<AdapterPayload>(join(folder, name));
      if (payload && matches(payload)) await rm(join(folder, name), { force: true });
    }
  }

  await makeFolder(folder);
  await removeWhere(({ exp = Infinity }) => exp < nowSeconds());

  return (model: string): Adapter => {
    // An id is the token itself, so only its hash reaches the disk.
    const pathOf = (id: string): string =>
      join(folder, `${model}-${createHash("sha256").update(id).digest("hex")}.json`);
    return {
      async upsert(id, payload): Promise<void> {
        // With no browser session kept, each sign-in asks for the password and needs no logout.
        if (model !== "Session") await writeJson(pathOf(id), { ...payload, jti: undefined });
      },
      async find(id): Promise<AdapterPayload | undefined> {
        const payload = await readJson<AdapterPayload>(pathOf(id));
        return payload && { ...payload, jti: id };
      },
      async consume(id): Promise<void> {
        const payload = await readJson<AdapterPayload>(pathOf(id));
        if (payload) await writeJson(pathOf(id), { ...payload, consumed: nowSeconds() });
      },
      destroy: (id) => rm(pathOf(id), { force: true }),
      revokeByGrantId: (grantId) =>
        removeWhere((payload) => payload.kind === model && payload.grantId === grantId),
      // These look up browser sessions and device codes, and the office has neither.
      findByUid: async () => undefined,
      findByUserCode: async () => undefined,
    };
  };
}
