import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import type { IncomingMessage, ServerResponse } from "node:http";
import { createServer, type Server } from "node:https";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import type { FileRequest, SendFile } from "@dictation/delivery";
import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { sendFile } from "../../../packages/app/src/services/office/upload";
import { disk } from "../../../packages/app/src/services/storage/files";
import { trustStore } from "./fakes";
import { FileSystemUploadTask } from "./fakes/uploadTask";

const BODY = randomBytes(300_000);
const { cert, key, ca } = JSON.parse(
  execFileSync(process.execPath, ["--import", "tsx", "printCertificate.mts"], {
    cwd: __dirname,
    encoding: "utf8",
  }),
);
let server: Server;

function send(changes: Partial<FileRequest> = {}): ReturnType<SendFile> {
  return sendFile({
    url: `https://127.0.0.1:${(server.address() as AddressInfo).port}/dictations`,
    headers: { Authorization: "Bearer token", "Content-Type": "multipart/form-data; boundary=b" },
    path: "scratch/body",
    signal: new AbortController().signal,
    onProgress: () => {},
    ...changes,
  });
}

async function arrival(): Promise<{
  request: IncomingMessage;
  body: Buffer;
  reply: ServerResponse;
}> {
  const [request, reply] = await once(server, "request");
  return { request, body: await buffer(request), reply };
}

beforeEach(async () => {
  server = createServer({ cert, key });
  await once(server.listen(0, "127.0.0.1"), "listening");
  trustStore.certificates.push(ca);
  await disk.append("scratch/body", BODY);
});

afterEach(() => {
  server.close().closeAllConnections();
});

test("posts the file as the whole body with our headers, and reports progress to its end", async () => {
  const onProgress = jest.fn();
  const sending = send({ onProgress });
  const { request, body, reply } = await arrival();
  reply.writeHead(201).end("stored");

  expect(await sending).toMatchObject({ status: 201, body: "stored" });
  expect(request.method).toBe("POST");
  expect(request.headers.authorization).toBe("Bearer token");
  expect(request.headers["content-type"]).toBe("multipart/form-data; boundary=b");
  expect(body.equals(BODY)).toBe(true);
  expect(onProgress.mock.calls[0]?.[0]).toBeLessThan(BODY.length);
  expect(onProgress).toHaveBeenLastCalledWith(BODY.length, BODY.length);
});

test("a refusal resolves with its status, text and Retry-After", async () => {
  const sending = send();
  (await arrival()).reply.writeHead(429, { "Retry-After": "20" }).end("not now");
  expect(await sending).toEqual({ status: 429, body: "not now", retryAfter: "20" });
});

test("with Wi-Fi only, the transfer is not handed to a session that outlives the foreground", async () => {
  const start = jest.spyOn(FileSystemUploadTask.prototype, "start");
  server.on("request", (request, reply) => request.resume().on("end", () => reply.end()));
  for (const wifiOnly of [false, true]) await send({ wifiOnly });
  expect(start.mock.calls.map((call) => call[2])).toMatchObject([
    { sessionType: "background" },
    { sessionType: "foreground" },
  ]);
});

test("a lost reply rejects", async () => {
  const sending = send();
  (await arrival()).reply.destroy();
  await expect(sending).rejects.toThrow("Unable to upload");
});

test("an abort rejects and closes the connection", async () => {
  const controller = new AbortController();
  const sending = send({ signal: controller.signal });
  const closed = once((await arrival()).reply, "close");
  controller.abort();

  await expect(sending).rejects.toThrow("aborted");
  await closed;
});

test("an abort that overtakes the native start still rejects", async () => {
  const controller = new AbortController();
  const sending = send({ signal: controller.signal });
  controller.abort();
  await expect(sending).rejects.toThrow("aborted");
});

test("an office whose certificate the phone does not trust gets nothing", async () => {
  const onRequest = jest.fn();
  server.on("request", onRequest);
  trustStore.certificates.length = 0;

  await expect(send()).rejects.toThrow("certificate");
  expect(onRequest).not.toHaveBeenCalled();
});

test("a missing file rejects instead of sending an empty body", async () => {
  await expect(send({ path: "scratch/gone" })).rejects.toThrow("File does not exist");
});
