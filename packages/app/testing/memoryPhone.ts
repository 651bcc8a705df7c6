import { randomUUID } from "node:crypto";
import type { Dictation } from "@dictation/delivery";
import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import type { KeyValues } from "../src/services/storage/contracts";
import { Dictations } from "../src/state/dictations/dictations";
import { emptyDraft } from "../src/state/dictations/emptyDraft";
import { RecordStore } from "../src/state/dictations/recordStore";

export const ACCOUNT = "accounts/a";

/** Like Android's, it cannot read a row of more than 2 MB. */
export class MemoryKeys implements KeyValues {
  constructor(public rows = new Map<string, string>()) {}

  async getAllKeys() {
    return [...this.rows.keys()];
  }

  async getItem(key: string) {
    const value = this.rows.get(key) ?? null;
    if (value && value.length > 2e6) throw new Error("Row too big to fit into CursorWindow");
    return value;
  }

  async setItem(key: string, value: string) {
    this.rows.set(key, value);
  }

  async multiRemove(keys: string[]) {
    for (const key of keys) this.rows.delete(key);
  }
}

export function memoryPhone(disk = new MemoryDisk(), keys = new MemoryKeys()) {
  const open = (root = ACCOUNT) => new Dictations(new RecordStore(keys, disk, root));
  async function launch(root = ACCOUNT) {
    const dictations = open(root);
    await dictations.loader.loadOpen();
    await dictations.loader.loadRest();
    return dictations;
  }
  return { disk, keys, open, launch };
}

export function draft(details: Partial<Dictation> = {}): Dictation {
  return { ...emptyDraft(randomUUID(), "blank", "standard", new Date()), ...details };
}

/** As the outbox and the status sync leave a letter that was sent at that time. */
export function sent(state: Dictation["state"], time = Date.now()): Dictation {
  const at = new Date(time).toISOString();
  const steps = ["queued", "sent", "in_progress", "done"] as const;
  const reached = Math.max(
    0,
    steps.findIndex((step) => step === state),
  );
  return draft({
    state,
    title: `Letter ${at.slice(0, 16).replace("T", " ")}`,
    templateId: "letter",
    templateName: "Letter",
    recipientId: "typing-pool",
    durationMs: 90_000,
    serverId: reached > 0 ? randomUUID() : null,
    events: steps.slice(0, reached + 1).map((step) => ({ state: step, at })),
    delivery: {
      queuedAt: at,
      failures: 0,
      retryAt: null,
      mayBeAtOffice: reached > 0,
      ...(reached > 0 && { sentAt: at }),
      doneSeenAt: state === "done" ? at : null,
    },
    createdAt: at,
    updatedAt: at,
  });
}
