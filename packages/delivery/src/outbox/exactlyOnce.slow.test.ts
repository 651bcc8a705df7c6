import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { aacFile } from "@dictation/office/testing/aacFile";
import { startTestOffice } from "@dictation/office/testing/testOffice";
import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { expect, onTestFinished, test } from "vitest";
import {
  type Clock,
  discoverOffice,
  httpOffice,
  type OfficeApi,
  Outbox,
  systemClock,
  Tokens,
} from "..";
import { fastClock } from "../../testing/fastClock";
import { type Passage, startFaultyProxy } from "../../testing/faultyProxy";
import { MemorySecretStore } from "../../testing/memorySecretStore";
import { MemoryStore } from "../../testing/memoryStore";
import { nodeSendFile } from "../../testing/nodeSendFile";
import { ONLINE, RECIPIENTS, sampleDraft, writeAudio } from "../../testing/samples";
import { isUndelivered } from "../dictation";

const COUNT = 200;
const SEED = process.env.SEED ?? "1";
const UPLOAD_FAULTS = [
  "cut",
  "cut",
  "cut",
  "lostReply",
  "lostReply",
  "lostReply",
  "5xx",
  "5xx",
  "5xxAfterStoring",
  "stall",
  "appKilled",
  "officeRestarted",
] as const;
const OTHER_EVENTS = ["lostShortReply", "tokenRefreshed", "expiredTokenRefused", "repeatedUpload"];

const clock = fastClock(40);

const sha256 = (content: Buffer | string): Buffer => createHash("sha256").update(content).digest();

function seededRandom(stream: string): () => number {
  let draws = 0;
  return () => sha256(`${SEED}/${stream}/${draws++}`).readUInt32BE() / 2 ** 32;
}

test("200 dictations reach the office once each, through every kind of fault", async () => {
  const [uploadRandom, shortRandom] = [seededRandom("uploads"), seededRandom("short requests")];
  const counts: Record<string, number> = {};
  const count = (event: string): void => void (counts[event] = (counts[event] ?? 0) + 1);
  const receipts = new Set<string>();
  const surprises: unknown[] = [];
  let officeIsUp = Promise.resolve();

  async function forward(passage: Passage): ReturnType<Passage["forward"]> {
    const answer = await passage.forward();
    const body = answer.body.toString();
    if (answer.status === 401) count("expiredTokenRefused");
    if (answer.status !== 200) return answer;
    if (passage.route === "POST /dictations") {
      if (receipts.has(body)) count("repeatedUpload");
      receipts.add(body);
    }
    if (!passage.body.includes("grant_type=refresh_token")) return answer;
    count("tokenRefreshed");
    // The phone then trusts the token for too long, as it does when its clock is set back.
    const overstated = body.replace(/"expires_in":\d+/, '"expires_in":86400');
    return shortRandom() < 0.5 ? { ...answer, body: overstated } : answer;
  }

  async function spoilUpload(passage: Passage): Promise<void> {
    const [fault, share] = [
      UPLOAD_FAULTS[Math.floor(uploadRandom() * UPLOAD_FAULTS.length * 2)],
      uploadRandom(),
    ];
    if (!fault) return passage.answer(await forward(passage));
    if (fault === "cut") passage.cut(share);
    if (fault === "lostReply" || fault === "5xxAfterStoring") await forward(passage);
    if (fault === "lostReply") passage.hangUp();
    if (fault.startsWith("5xx")) passage.answer({ status: 502, body: "<h1>Bad Gateway</h1>" });
    count(fault);
    if (fault !== "appKilled" && fault !== "officeRestarted") return;
    // Both strike at some moment while the office works on the upload.
    const strike = sleep(share * 30).then(() =>
      fault === "appKilled"
        ? killAndRelaunch()
        : (officeIsUp = officeIsUp.then(() => office.restart())),
    );
    const [answer] = await Promise.all([forward(passage), strike]);
    passage.answer(answer);
  }

  const office = await startTestOffice({ accessTokenSeconds: 2 });
  onTestFinished(() => office.stop());
  let isSignedIn = false;
  const proxy = await startFaultyProxy(office, async (passage) => {
    if (passage.route === "POST /dictations") return spoilUpload(passage);
    const answer = await forward(passage);
    if (!isSignedIn || shortRandom() > 0.03) return passage.answer(answer);
    count("lostShortReply");
    passage.hangUp();
  });
  onTestFinished(proxy.stop);
  await office.restart({ origin: proxy.url });

  const { fetch } = office;
  const address = await discoverOffice(proxy.url, { fetch, clock: systemClock });
  let secretStore = new MemorySecretStore();
  let disk = new MemoryDisk();
  let store = new MemoryStore(
    disk,
    Array.from({ length: COUNT }, (_, index) => sampleDraft({ priority: index % 7 === 0 })),
  );
  let encodings = 0;

  function connect(apiClock: Clock): OfficeApi {
    const tokens = new Tokens({ office: address, secretStore, fetch, clock: apiClock });
    const sendFile = nodeSendFile(disk, office.caPem);
    return httpOffice({ tokens, fetch, sendFile, disk, clock: apiClock });
  }

  function newOutbox(ownDisk: MemoryDisk): Outbox {
    return new Outbox({
      api: connect(clock),
      store,
      clock,
      authorCode: profile.authorCode,
      device: ONLINE,
      // As with a real encoder, no two runs give the same bytes.
      prepareAudio: async ({ id, durationMs }) =>
        writeAudio(ownDisk, id, await aacFile(durationMs, { seed: (encodings += 1) })),
      onProgress: () => {},
      onRefused: () => surprises.push("The sign-in was refused."),
      onError: (error) => surprises.push(error),
    });
  }

  /** The killed app winds down on storage that the relaunched one never sees. */
  async function killAndRelaunch(): Promise<void> {
    const killed = outbox;
    [secretStore, disk] = [secretStore.snapshot(), disk.snapshot()];
    store = new MemoryStore(disk, store.all());
    outbox = newOutbox(disk);
    await Promise.all([killed.stop(), outbox.start()]);
  }

  await Tokens.redeem(
    { office: address, secretStore, fetch, clock: systemClock },
    await office.authorize("lawyer"),
  );
  const { profile } = await connect(systemClock).pair();
  isSignedIn = true;
  let outbox = newOutbox(disk);
  for (const { id } of store.all()) await outbox.send(id, RECIPIENTS);
  await outbox.start();
  while (store.all().some(isUndelivered) && surprises.length === 0) {
    await sleep(100);
    for (const { id, delivery, errorMessage } of store
      .all()
      .filter(({ state }) => state === "failed")) {
      expect(delivery?.failures, errorMessage ?? "").toBe(4);
      count("retryTapped");
      await outbox.retry(id);
    }
  }
  await Promise.all([outbox.stop(), officeIsUp]);
  console.info(counts);

  expect(surprises).toEqual([]);
  const atOffice = await Promise.all(
    (await office.stored()).map(async ({ serverId, folder, metadata }) => {
      const hash = sha256(await readFile(join(folder, "audio.m4a"))).toString("hex");
      return `${metadata.id} ${serverId} ${hash}`;
    }),
  );
  const onPhone = store
    .all()
    .map(({ id, serverId, audio }) => `${id} ${serverId} ${audio?.sha256}`);
  expect(atOffice).toHaveLength(COUNT);
  expect(atOffice.sort()).toEqual(onPhone.sort());
  for (const event of [...UPLOAD_FAULTS, ...OTHER_EVENTS])
    expect(counts[event], event).toBeGreaterThan(0);
});
