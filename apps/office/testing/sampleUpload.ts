/** Valid uploads for the office's own tests to send, whole or spoiled. */

import { createHash, randomBytes, randomUUID } from "node:crypto";
import { receiptSchema, type UploadMetadata } from "@dictation/protocol";
import { aacFile } from "./aacFile";
import type { TestOffice } from "./testOffice";

type Bytes = Uint8Array<ArrayBuffer>;

export interface SampleUpload {
  metadata: UploadMetadata;
  audio: Bytes;
  photos: Bytes[];
}

/** Random bytes between a JPEG's first and last markers. The office does not decode photos. */
export function jpegLike(): Bytes {
  return Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, ...randomBytes(200), 0xff, 0xd9);
}

/** A letter by the lawyer. The metadata describes the given files, unless `changes` says otherwise. */
export async function sampleUpload(
  changes: Partial<UploadMetadata> = {},
  files: { audio?: Bytes; photos?: Bytes[] } = {},
): Promise<SampleUpload> {
  const { audio = await aacFile(2000), photos = [] } = files;
  const sha256 = createHash("sha256").update(audio).digest("hex");
  const metadata: UploadMetadata = {
    id: randomUUID(),
    kind: "dictation",
    authorCode: "HMA",
    templateId: "letter",
    title: "Letter to Müller",
    instruction: "",
    recipientId: "nora-quinn",
    vocabulary: "law",
    recognize: false,
    priority: false,
    barcode: null,
    fields: [],
    durationMs: 2000,
    createdAt: new Date().toISOString(),
    audio: { codec: "aac", sizeBytes: audio.length, sha256 },
    attachments: photos.map(({ length }) => ({
      id: randomUUID(),
      type: "photo",
      sizeBytes: length,
    })),
    ...changes,
  };
  return { metadata, audio, photos };
}

export const AS_MEMO: Partial<UploadMetadata> = {
  kind: "memo",
  recognize: true,
  recipientId: null,
};

export function formOf({ metadata, audio, photos }: SampleUpload): FormData {
  const form = new FormData();
  form.append("metadata", JSON.stringify(metadata));
  form.append("audio", new Blob([audio]), "audio.m4a");
  for (const [index, photo] of photos.entries()) {
    form.append("photo", new Blob([photo]), `${metadata.attachments[index]?.id}.jpg`);
  }
  return form;
}

/** Calls the API with a token. */
export function call(
  office: TestOffice,
  token: string,
  request: `${"GET" | "POST"} /${string}`,
  body?: FormData | Blob,
): Promise<Response> {
  const [method, path] = request.split(" ");
  return office.fetch(office.url + path, {
    method,
    body,
    headers: { Authorization: `Bearer ${token}` },
  });
}

/** Sends an upload as the lawyer, and resolves to its `serverId`. */
export async function deliver(office: TestOffice, upload: SampleUpload): Promise<string> {
  const token = await office.accessToken("lawyer");
  const response = await call(office, token, "POST /dictations", formOf(upload));
  return receiptSchema.parse(await response.json()).serverId;
}

/** A reply's status and JSON body as one object. */
export async function outcomeOf(reply: Promise<Response>): Promise<object> {
  const response = await reply;
  return { status: response.status, ...((await response.json()) as object) };
}
