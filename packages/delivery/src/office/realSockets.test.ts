/** The outbox and the stand-in office, with a proxy between them that misbehaves. */

import { aacFile } from "@dictation/office/testing/aacFile";
import { startTestOffice, type TestOffice } from "@dictation/office/testing/testOffice";
import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { nodeDisk } from "@dictation/storage/testing/nodeDisk";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { Outbox, systemClock, type Tokens } from "..";
import { type FaultyProxy, type Passage, startFaultyProxy } from "../../testing/faultyProxy";
import { MemoryStore } from "../../testing/memoryStore";
import { clientOf, signInAt } from "../../testing/realSignIn";
import { ONLINE, RECIPIENTS, sampleDraft, writeAudio } from "../../testing/samples";

const PATIENTLY = { timeout: 50_000 };
const passOn = async (passage: Passage): Promise<void> => passage.answer(await passage.forward());
const handle = vi.fn(passOn);
const [onProgress, onTrouble] = [vi.fn(), vi.fn()];
let office: TestOffice;
let proxy: FaultyProxy;
let tokens: Tokens;

beforeEach(async () => {
  vi.resetAllMocks();
  office = await startTestOffice();
  proxy = await startFaultyProxy(office, handle);
  await office.restart({ origin: proxy.url });
  tokens = await signInAt(office, "lawyer", proxy.url);
  return async () => {
    proxy.stop();
    await office.stop();
  };
});

async function launch(disk: MemoryDisk, store: MemoryStore): Promise<Outbox> {
  const api = clientOf(office, tokens, disk);
  const outbox = new Outbox({
    api,
    store,
    clock: systemClock,
    authorCode: (await api.pair()).profile.authorCode,
    device: ONLINE,
    // At this sample rate the test file has 64 kbps.
    prepareAudio: async ({ id, durationMs }) =>
      writeAudio(disk, id, await aacFile(durationMs, { sampleRate: 32_000 })),
    onProgress,
    onRefused: onTrouble,
    onError: onTrouble,
  });
  onTestFinished(() => outbox.stop());
  await outbox.start();
  return outbox;
}

test("29 MB that break off at 60%, with the app killed during the retry, arrive once and whole", async () => {
  const disk = new MemoryDisk();
  const store = new MemoryStore(disk);
  const id = store.add(sampleDraft({ durationMs: 3_600_000 }));
  let uploads = 0;
  handle.mockImplementation(async (passage) => {
    if (passage.route !== "POST /dictations") return passOn(passage);
    uploads += 1;
    if (uploads === 1) passage.cut(0.6);
    if (uploads > 2) await passOn(passage);
  });
  const outbox = await launch(disk, store);
  await outbox.send(id, RECIPIENTS);
  await expect.poll(() => store.get(id)?.delivery?.failures, PATIENTLY).toBe(1);
  await outbox.retry(id);
  await expect.poll(() => uploads, PATIENTLY).toBe(2);
  expect(await office.stored()).toEqual([]);

  const laterDisk = disk.snapshot();
  const laterStore = new MemoryStore(laterDisk, store.all());
  await outbox.stop();
  await launch(laterDisk, laterStore);
  await expect.poll(() => laterStore.get(id)?.state, PATIENTLY).toBe("sent");

  const { audio, serverId } = laterStore.get(id)!;
  const stored = await office.stored();
  expect(stored).toMatchObject([{ serverId }]);
  expect(audio?.sizeBytes).toBeGreaterThan(28_800_000);
  expect(await nodeDisk(stored[0]!.folder).sha256("audio.m4a")).toBe(audio?.sha256);
  expect(onTrouble).not.toHaveBeenCalled();
});

test("ending a sign-in revokes both its tokens at the office", async () => {
  const { value } = await tokens.replace(await tokens.current());
  const [{ body }] = handle.mock.lastCall!;
  const statusOf = async (path, request) =>
    (await office.fetch(proxy.url + path, { method: "POST", ...request })).status;
  const tryBoth = () =>
    Promise.all([
      statusOf("/pair", { headers: { Authorization: `Bearer ${value}` } }),
      statusOf("/oidc/token", { body: new URLSearchParams(String(body)) }),
    ]);
  expect(await tryBoth()).toEqual([200, 200]);
  await tokens.end();
  await expect.poll(tryBoth, PATIENTLY).toEqual([401, 400]);
});

test("a redirect to another origin is not followed, and nothing is uploaded", async () => {
  const reachedElsewhere = vi.fn(passOn);
  const elsewhere = await startFaultyProxy(office, reachedElsewhere);
  onTestFinished(elsewhere.stop);
  const disk = new MemoryDisk();
  const store = new MemoryStore(disk);
  const outbox = await launch(disk, store);
  handle.mockImplementation(async ({ answer }) =>
    answer({ status: 307, headers: { location: `${elsewhere.url}/pair` }, body: "" }),
  );
  const id = store.add(sampleDraft());
  await outbox.send(id, RECIPIENTS);
  await expect
    .poll(() => onProgress.mock.lastCall?.[0][id], PATIENTLY)
    .toEqual({ kind: "waiting", reason: "unreachable" });
  expect(reachedElsewhere).not.toHaveBeenCalled();
  expect(store.get(id)?.delivery?.mayBeAtOffice).toBe(false);
});
