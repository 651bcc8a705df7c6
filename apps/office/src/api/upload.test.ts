import { readdir, readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { aacFile } from "../../testing/aacFile";
import {
  AS_MEMO,
  call,
  deliver,
  formOf,
  jpegLike,
  outcomeOf,
  sampleUpload,
  type SampleUpload,
} from "../../testing/sampleUpload";
import { startTestOffice, type TestOffice } from "../../testing/testOffice";

let office: TestOffice;
let lawyer: string;
beforeEach(async () => {
  office = await startTestOffice();
  lawyer = await office.accessToken("lawyer");
});
afterEach(() => office.stop());

function send(upload: SampleUpload, token = lawyer): Promise<object> {
  return outcomeOf(call(office, token, "POST /dictations", formOf(upload)));
}

test("a dictation with ten photos is stored byte for byte, and the receipt echoes it", async () => {
  const upload = await sampleUpload(
    { instruction: "Grüße 🖋" },
    { photos: Array.from({ length: 10 }, jpegLike) },
  );
  const { id, audio, attachments } = upload.metadata;
  const receipt = await send(upload);

  const { serverId, folder, metadata } = (await office.stored())[0]!;
  expect(receipt).toEqual({ status: 200, serverId, id, audioSha256: audio.sha256 });
  expect(metadata).toMatchObject(upload.metadata);
  const names = ["audio.m4a", ...attachments.map((photo) => `${photo.id}.jpg`)];
  const files = await Promise.all(names.map((name) => readFile(join(folder, name))));
  expect(files).toEqual([upload.audio, ...upload.photos].map((bytes) => Buffer.from(bytes)));
});

test("repeats get the first serverId, whether simultaneous or after a restart", async () => {
  const upload = await sampleUpload();
  const receipts = await Promise.all(Array.from({ length: 5 }, () => send(upload)));
  const { serverId } = (await office.stored())[0]!;
  await office.setState(serverId, "done", "Typed");
  await office.restart();
  receipts.push(await send(upload));

  expect(receipts).toMatchObject(Array.from({ length: 6 }, () => ({ status: 200, serverId })));
  expect(await office.stored()).toMatchObject([{ metadata: { recognizedText: "Typed" } }]);
  expect(await readdir(join(office.dataDir, "incoming"))).toEqual([]);
});

test("other details, audio or photos under the same id are a conflict", async () => {
  const first = await sampleUpload({}, { photos: [jpegLike()] });
  await send(first);
  const { audio: _audio, ...details } = first.metadata;
  const others = [
    { ...first, metadata: { ...first.metadata, title: "Another" } },
    await sampleUpload(details, { ...first, audio: await aacFile(2000, { seed: 1 }) }),
    { ...first, photos: [jpegLike()] },
  ];
  for (const other of others) expect(await send(other)).toMatchObject({ status: 409 });
  expect(await office.stored()).toMatchObject([{ metadata: first.metadata }]);
});

test("two authors may use the same id", async () => {
  const first = await sampleUpload({ recipientId: "typing-pool" });
  await send(first);
  await send(
    await sampleUpload({ ...first.metadata, authorCode: "IVA" }),
    await office.accessToken("doctor"),
  );
  expect(await office.stored()).toHaveLength(2);
});

test("an old server refuses a new memo, but still acknowledges one that it holds", async () => {
  const memo = await sampleUpload(AS_MEMO);
  const serverId = await deliver(office, memo);
  await office.restart({ version: "8.6.100" });
  expect(await send(memo)).toMatchObject({ status: 200, serverId });
  expect(await send(await sampleUpload(AS_MEMO))).toMatchObject({
    status: 422,
    error: "self_correction_unsupported",
  });
});

test("a failing disk is the server's fault, so that the app tries again", async () => {
  const log = vi.spyOn(console, "error").mockReturnValue();
  onTestFinished(() => log.mockRestore());
  await rm(join(office.dataDir, "dictations"), { recursive: true });
  expect(await send(await sampleUpload())).toMatchObject({ status: 500, error: "server_error" });
  expect(log).toHaveBeenCalledOnce();
});
