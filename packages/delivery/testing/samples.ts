import type { PairReply } from "@dictation/protocol";
import type { Disk } from "@dictation/storage";
import type { DeviceState } from "../src";
import type { Dictation } from "../src/dictation";

export const ONLINE: DeviceState = { connection: "other", wifiOnly: false, foreground: true };
export const RECIPIENTS = [{ id: "typing-pool", name: "Typing pool" }];

let lastId = 0;

export function nextId(): string {
  lastId += 1;
  return `00000000-0000-4000-8000-${String(lastId).padStart(12, "0")}`;
}

export function pairingFor(authorCode: string, serverVersion = "8.7.300"): PairReply {
  return {
    profile: {
      id: authorCode,
      displayName: authorCode,
      authorCode,
      serverVersion,
      recipients: RECIPIENTS,
    },
    templates: [
      {
        id: "letter",
        name: "Letter",
        defaultRecipientId: "typing-pool",
        defaultVocabulary: "law",
        fields: [],
      },
    ],
    vocabularies: ["none", "law", "medicine", "medical_law"],
    codecs: ["aac"],
  };
}

/** A draft that passes the send check. */
export function sampleDraft(changes: Partial<Dictation> = {}): Dictation {
  return {
    id: nextId(),
    kind: "dictation",
    state: "draft",
    templateId: "letter",
    templateName: "Letter",
    title: "Letter",
    titleTyped: false,
    instruction: "",
    recipientId: "typing-pool",
    vocabulary: "law",
    recognize: false,
    priority: false,
    barcode: null,
    fields: [],
    durationMs: 2000,
    quality: "standard",
    recovered: false,
    attachments: [],
    audio: null,
    delivery: null,
    serverId: null,
    events: [],
    hasText: false,
    errorMessage: null,
    createdAt: "2026-03-02T09:00:00.000Z",
    updatedAt: "2026-03-02T09:00:00.000Z",
    ...changes,
  };
}

export async function writeAudio(
  disk: Disk,
  id: string,
  bytes: Uint8Array,
): Promise<NonNullable<Dictation["audio"]>> {
  const path = `${id}/audio.m4a`;
  await disk.remove(path);
  await disk.append(path, bytes);
  return { path, codec: "aac", sizeBytes: bytes.length, sha256: await disk.sha256(path) };
}
