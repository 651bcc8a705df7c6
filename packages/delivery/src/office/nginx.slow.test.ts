import { readFile } from "node:fs/promises";
import { aacFile } from "@dictation/office/testing/aacFile";
import { startTestOffice } from "@dictation/office/testing/testOffice";
import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { nodeDisk } from "@dictation/storage/testing/nodeDisk";
import { expect, onTestFinished, test, vi } from "vitest";
import { Outbox, waysOut } from "..";
import { fastClock } from "../../testing/fastClock";
import { MemoryStore } from "../../testing/memoryStore";
import { nginxFor } from "../../testing/nginx";
import { clientOf, signInAt } from "../../testing/realSignIn";
import { ONLINE, RECIPIENTS, sampleDraft, writeAudio } from "../../testing/samples";

const PATIENTLY = { timeout: 120_000 };
const manual = await readFile(new URL("../../../../docs/protocol.md", import.meta.url), "utf8");
const [, DOCUMENTED_LINES] = /```nginx\n(.*?)```/s.exec(manual)!;

/** Signs in through the lines that the protocol page gives. */
async function phoneBehindNginx() {
  const office = await startTestOffice();
  onTestFinished(() => office.stop());
  const nginx = await nginxFor(office);
  const lines = DOCUMENTED_LINES.replace("8443", String(office.port));
  await Promise.all([office.restart({ origin: nginx.url }), nginx.serve(lines)]);

  const disk = new MemoryDisk();
  const store = new MemoryStore(disk);
  const api = clientOf(office, await signInAt(office, "lawyer", nginx.url), disk);
  const [reasons, onTrouble] = [new Set(), vi.fn()];
  const outbox = new Outbox({
    api,
    store,
    clock: fastClock(4),
    authorCode: "HMA",
    device: ONLINE,
    prepareAudio: async ({ id, durationMs }) => writeAudio(disk, id, await aacFile(durationMs)),
    onProgress: (byId) => Object.values(byId).forEach(({ message }) => reasons.add(message)),
    onRefused: onTrouble,
    onError: onTrouble,
  });
  await outbox.start();
  onTestFinished(() => outbox.stop().then(() => expect(onTrouble).not.toHaveBeenCalled()));

  async function send(minutes) {
    const id = store.add(sampleDraft({ durationMs: minutes * 60_000 }));
    await outbox.send(id, RECIPIENTS);
    return id;
  }

  async function expectAllToArriveOnce() {
    await expect
      .poll(() => store.all().every(({ state }) => state === "sent"), PATIENTLY)
      .toBe(true);
    const hashes = (await office.stored()).map(({ folder }) =>
      nodeDisk(folder).sha256("audio.m4a"),
    );
    expect(await Promise.all(hashes)).toEqual(store.all().map(({ audio }) => audio.sha256));
  }

  return { nginx, lines, api, store, outbox, reasons, send, expectAllToArriveOnce };
}

test("an hour goes through the documented lines, and its status comes back", async () => {
  const { api, store, send, expectAllToArriveOnce } = await phoneBehindNginx();
  const id = await send(60);
  await expectAllToArriveOnce();
  expect(await api.getStatus(store.get(id).serverId)).toMatchObject({ state: "sent" });
});

test("five minutes are too large for the default limit, and go once the office raises it", async () => {
  const { nginx, lines, store, outbox, send, expectAllToArriveOnce } = await phoneBehindNginx();
  await nginx.serve(lines.replace(/client_max_body_size.*/, ""));
  const [, id] = [await send(3), await send(5)];
  await expect.poll(() => store.get(id).state, PATIENTLY).toBe("failed");
  expect(store.get(id).errorMessage).toMatch(/too large for the office's server/);
  expect(waysOut(store.get(id), true)).toEqual(["retry", "backToDrafts"]);
  await nginx.serve(lines);
  await outbox.retry(id);
  await expectAllToArriveOnce();
});

test("a rate limit slows the queue and fails nothing", async () => {
  const { nginx, lines, reasons, send, expectAllToArriveOnce } = await phoneBehindNginx();
  await nginx.serve(`limit_req zone=slow burst=2 nodelay; ${lines}`);
  for (const minutes of [0.1, 0.2, 0.3]) await send(minutes);
  await expectAllToArriveOnce();
  expect(reasons).toContain("The office's server is getting too many requests.");
});

test("a dead upstream is named and waited for", async () => {
  const { nginx, lines, store, reasons, send, expectAllToArriveOnce } = await phoneBehindNginx();
  await nginx.serve("location / { proxy_pass http://unix:dead.sock; }");
  const id = await send(1);
  await expect
    .poll(() => reasons, PATIENTLY)
    .toContain("The office's server does not answer its gateway.");
  await nginx.serve(lines);
  await expectAllToArriveOnce();
  expect(store.get(id).delivery.failures).toBe(0);
});
