import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import type { ClientRequest } from "node:http";
import { request } from "node:https";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import type { UploadMetadata } from "@dictation/protocol";
import { afterAll, afterEach, expect, test } from "vitest";
import { call, formOf, jpegLike, outcomeOf, sampleUpload } from "../../testing/sampleUpload";
import { startTestOffice } from "../../testing/testOffice";

const office = await startTestOffice();
const token = await office.accessToken("lawyer");
const good = await sampleUpload();
const { audio } = good.metadata;
const photo = { id: randomUUID(), type: "photo", sizeBytes: 206 } as const;

const unfinished = (): Promise<string[]> => readdir(join(office.dataDir, "incoming"));
const send = (body?: FormData | Blob): Promise<object> =>
  outcomeOf(call(office, token, "POST /dictations", body));

/** Sends half of a body, and leaves the request open. */
async function sendHalf(form: FormData, headers = {}): Promise<ClientRequest> {
  const body = await new Response(form).blob();
  const upload = request(`${office.url}/dictations`, {
    method: "POST",
    ca: office.caPem,
    headers: { Authorization: `Bearer ${token}`, "Content-Type": body.type, ...headers },
  });
  upload.write(Buffer.from(await body.slice(0, body.size >> 1).arrayBuffer()));
  return upload;
}

afterEach(async () => {
  expect(await office.stored()).toEqual([]);
  expect(await unfinished()).toEqual([]);
});
afterAll(() => office.stop());

test.each<[string, Partial<UploadMetadata>, number, string]>([
  ["no recipient", { recipientId: null }, 400, "Recipient required"],
  ["a long title", { title: "x".repeat(81) }, 400, "at most 80 characters"],
  [
    "a photo id that is a path",
    { attachments: [{ ...photo, id: "../x" }] },
    400,
    "attachments.0.id",
  ],
  ["one photo id twice", { attachments: [photo, photo] }, 400, "same id"],
  ["a photo that is not sent", { attachments: [photo] }, 400, "Photo 1 is missing"],
  ["another author's code", { authorCode: "IVA" }, 403, "author code"],
  ["too much text", { templateId: "x".repeat(250_000) }, 413, "0.25 MB"],
  ["too much audio", { audio: { ...audio, sizeBytes: 64_000_001 } }, 413, "64 MB"],
  ["too large a photo", { attachments: [{ ...photo, sizeBytes: 10_000_001 }] }, 413, "10 MB"],
  ["another author's recipient", { recipientId: "rosa-lind" }, 422, "recipient"],
  ["too small a size", { audio: { ...audio, sizeBytes: 10 } }, 422, "declared size"],
  ["too large a size", { audio: { ...audio, sizeBytes: 99_999 } }, 422, "declared size"],
  ["the wrong hash", { audio: { ...audio, sha256: "0".repeat(64) } }, 422, "SHA-256"],
  ["the wrong codec", { audio: { ...audio, codec: "opus" } }, 422, "not the declared opus"],
  ["the wrong length", { durationMs: 2400 }, 422, "not the declared 2400 ms"],
])("metadata with %s is refused with the cause", async (_what, changes, status, cause) => {
  const outcome = await send(formOf(await sampleUpload(changes)));
  expect(outcome).toMatchObject({ status, message: expect.stringContaining(cause) });
});

test.each([
  ["audio that is no M4A", { audio: jpegLike() }, "bad_audio"],
  ["audio that was cut short", { audio: good.audio.slice(0, -2000) }, "wrong_duration"],
  ["a photo that is no JPEG", { photos: [jpegLike(), good.audio] }, "bad_photo"],
])("%s is refused, though its size and hash are as declared", async (_what, files, error) => {
  expect(await send(formOf(await sampleUpload({}, files)))).toMatchObject({ status: 422, error });
});

test("a body of the wrong shape is refused", async () => {
  const audioFirst = formOf(good);
  audioFirst.delete("metadata");
  const whole = await new Response(formOf(good)).blob();
  const bodies = [
    undefined,
    new Blob(["{}"], { type: "application/json" }),
    audioFirst,
    formOf({ ...good, photos: [jpegLike()] }),
    whole.slice(0, -2000, whole.type),
  ];
  for (const body of bodies)
    expect(await send(body)).toMatchObject({ status: 400, error: "bad_body" });
});

test("metadata that is not JSON is refused", async () => {
  const form = formOf(good);
  form.set("metadata", "{");
  expect(await send(form)).toMatchObject({ status: 400, error: "bad_metadata" });
});

test.each([
  ["unknown_recipient", {}],
  ["too_large", { "Content-Length": 200_000_000 }],
])("%s is answered while the body is still on its way", async (error, headers) => {
  const upload = await sendHalf(formOf(await sampleUpload({ recipientId: "gone" })), headers);
  const [response] = await once(upload, "response");
  expect(await json(response)).toMatchObject({ error });
  upload.destroy();
});

test("a refusal reaches a client that reads only after it has sent everything", async () => {
  const form = formOf(await sampleUpload({ recipientId: "gone" }));
  const upload = await sendHalf(form, { Connection: "close" });
  const [response] = await once(upload, "response");
  await once(upload.end(Buffer.alloc(30_000_000)), "finish");
  expect(await json(response)).toMatchObject({ error: "unknown_recipient" });
});

test("an upload that breaks off leaves nothing behind", async () => {
  const upload = await sendHalf(formOf(good));
  await expect.poll(unfinished, { timeout: 20_000 }).toHaveLength(1);
  await once(upload.destroy(), "error");
  await expect.poll(unfinished, { timeout: 20_000 }).toEqual([]);
});

test("a restart drops an upload that is under way", async () => {
  const upload = await sendHalf(formOf(good));
  await expect.poll(unfinished, { timeout: 20_000 }).toHaveLength(1);
  const [[error]] = await Promise.all([once(upload, "error"), office.restart()]);
  expect(error).toMatchObject({ code: "ECONNRESET" });
});
