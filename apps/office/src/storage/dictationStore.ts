/** One folder per dictation. It is filled under `incoming/` and renamed into place when whole. */

import { createHash } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { type UploadMetadata } from "@dictation/protocol";
import AsyncLock from "async-lock";
import { arrived, type OfficeDictation } from "../dictation";
import { makeFolder, moveDurably, readJson, writeJson } from "./durable";

export const AUDIO_FILE = "audio.m4a";
const METADATA_FILE = "metadata.json";
const SERVER_ID = /^[0-9a-f]{32}$/;

export function photoFile(photo: { id: string }): string {
  return `${photo.id}.jpg`;
}

/** Derived from the idempotency key, so that no crash or race can give one dictation two folders. */
export function serverIdFor({ authorCode, id }: UploadMetadata): string {
  const key = `${authorCode}/${id.toLowerCase()}`;
  return createHash("sha256").update(key).digest("hex").slice(0, 32);
}

export class DictationStore {
  readonly #root: string;
  readonly #incoming: string;
  /** Changes to one dictation run one at a time, since each reads before it writes. */
  readonly #lock = new AsyncLock();

  private constructor(dataDir: string) {
    this.#root = join(dataDir, "dictations");
    this.#incoming = join(dataDir, "incoming");
  }

  static async open(dataDir: string): Promise<DictationStore> {
    const store = new DictationStore(dataDir);
    await rm(store.#incoming, { recursive: true, force: true });
    await makeFolder(store.#incoming);
    await makeFolder(store.#root);
    return store;
  }

  folderOf(serverId: string): string {
    return join(this.#root, serverId);
  }

  async find(serverId: string): Promise<OfficeDictation | undefined> {
    if (!SERVER_ID.test(serverId)) return undefined;
    return readJson<OfficeDictation>(join(this.folderOf(serverId), METADATA_FILE));
  }

  /** Newest first. A folder that cannot be read is named in `damaged`, and hides no other. */
  async list(): Promise<{ dictations: OfficeDictation[]; damaged: string[] }> {
    const dictations: OfficeDictation[] = [];
    const damaged: string[] = [];
    for (const name of await readdir(this.#root)) {
      const dictation = await this.find(name).catch(() => undefined);
      if (dictation) dictations.push(dictation);
      else if (SERVER_ID.test(name)) damaged.push(name);
    }
    dictations.sort((a, b) => Date.parse(b.receivedAt) - Date.parse(a.receivedAt));
    return { dictations, damaged };
  }

  /**
   * `fill` writes the files and returns the hash of the whole content. Resolves to what the office
   * now holds under this author and id, which for a repeat is the first copy.
   */
  async add(
    metadata: UploadMetadata,
    fill: (folder: string) => Promise<string>,
  ): Promise<{ held: OfficeDictation; outcome: "added" | "repeat" | "conflict" }> {
    const serverId = serverIdFor(metadata);
    const folder = await mkdtemp(join(this.#incoming, "upload-"));
    try {
      const dictation = arrived(metadata, serverId, await fill(folder));
      await writeJson(join(folder, METADATA_FILE), dictation);
      return await this.#lock.acquire(serverId, async () => {
        const held = await this.find(serverId);
        if (held) {
          const same = held.contentSha256 === dictation.contentSha256;
          return { held, outcome: same ? "repeat" : "conflict" } as const;
        }
        await moveDurably(folder, this.folderOf(serverId));
        return { held: dictation, outcome: "added" } as const;
      });
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  }

  /** Resolves to false, and writes nothing, if `change` returns null. */
  update(
    serverId: string,
    change: (held: OfficeDictation) => OfficeDictation | null,
  ): Promise<boolean> {
    return this.#lock.acquire(serverId, async () => {
      const held = await this.find(serverId);
      if (!held) throw new Error(`The office holds no dictation ${serverId}.`);
      const changed = change(held);
      if (changed) await writeJson(join(this.folderOf(serverId), METADATA_FILE), changed);
      return changed !== null;
    });
  }
}
