/** What becomes of a dictation when an attempt goes wrong. */

import { expect, test } from "vitest";
import { nextId, RECIPIENTS } from "../../testing/samples";
import { pass, signedInPhone } from "../../testing/scriptedPhone";
import { delay, json, LOGIN_PAGE, silence } from "../../testing/scriptedWire";
import type { Dictation } from "../dictation";
import { canReturnToDrafts } from "./waysOut";

const TOO_LARGE = json(413, { error: "too_large", message: "The upload is too large." });
const CONNECTION_LOST = new Error("The network connection was lost.");

test.each([
  ["a 500", json(500, {})],
  ["a 408", json(408, { error: "timeout", message: "Too slow" })],
  ["a redirect", { status: 302, body: "" }],
  ["an empty 200", { status: 200, body: "" }],
  ["a Wi-Fi login page", LOGIN_PAGE],
])("%s is retried after 5 seconds, and holds up no other dictation", async (_what, reply) => {
  const phone = await signedInPhone();
  phone.sendFile.mockResolvedValueOnce(reply);
  const [id, other] = [await phone.send(), await phone.send()];
  expect(phone.progress).toEqual({ [id]: { kind: "retrying", at: Date.now() + 5000 } });
  expect(canReturnToDrafts(phone.record(id))).toBe(false);
  await pass(5000);
  expect(phone.received.map((metadata) => metadata.id)).toEqual([other, id]);
});

test.each([{ id: nextId() }, { audioSha256: "0".repeat(64) }])(
  "a receipt with the wrong %j is no acknowledgement",
  async (wrong) => {
    const phone = await signedInPhone();
    phone.sendFile.mockImplementation(async (request) =>
      json(200, { ...JSON.parse((await phone.accept(request)).body), ...wrong }),
    );
    const id = await phone.send();
    await pass(155_000);
    expect(phone.record(id)).toMatchObject({ state: "failed", serverId: null });
  },
);

test("a 4xx fails at once with the office's words, and the dictation can go back to Drafts", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockResolvedValue(TOO_LARGE);
  const id = await phone.send();
  expect(phone.record(id)).toMatchObject({
    state: "failed",
    errorMessage: expect.stringMatching(
      /too large for the office's server.*The upload is too large/,
    ),
  });
  await phone.outbox.returnToDrafts(id);
  expect(phone.record(id)).toMatchObject({
    state: "draft",
    audio: null,
    delivery: null,
    errorMessage: null,
  });
  expect(phone.disk.files.size).toBe(0);
});

test("a 4xx after a broken attempt, or a 409, does not free the dictation for editing", async () => {
  const phone = await signedInPhone();
  phone.sendFile
    .mockRejectedValueOnce(CONNECTION_LOST)
    .mockResolvedValueOnce(json(409, {}))
    .mockResolvedValue(TOO_LARGE);
  const ids = [await phone.send(), await phone.send()];
  await pass(5000);
  for (const id of ids) {
    await expect(phone.outbox.returnToDrafts(id)).rejects.toThrow(/may already have/);
    expect(phone.record(id).state).toBe("failed");
  }
});

test("a lapsed sign-in asks for a new one once, and loses nothing", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockResolvedValue(json(401, {}));
  phone.wire.token.mockResolvedValue(json(400, { error: "invalid_grant" }));
  await phone.send();
  await phone.send();
  await pass(600_000);
  expect(phone.onRefused).toHaveBeenCalledOnce();
  const waiting = { state: "queued", delivery: { failures: 0, mayBeAtOffice: false } };
  expect(phone.store.all()).toMatchObject([waiting, waiting]);
});

test("a 403 fails its dictation with the reason, and after one sign-in the rest go", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockResolvedValueOnce(json(403, { error: "no", message: "Not for this ward." }));
  const [refused, other] = [await phone.send(), await phone.send()];
  await phone.signIn("lawyer");
  await phone.launch();
  const reason = expect.stringContaining("Not for this ward.");
  expect(phone.onRefused.mock.calls).toEqual([[reason]]);
  expect(phone.record(refused)).toMatchObject({ state: "failed", errorMessage: reason });
  expect(phone.received).toMatchObject([{ id: other }]);
});

test("uploads that outlast their tokens sign nobody out", async () => {
  const phone = await signedInPhone();
  await phone.set({ foreground: false });
  const outlast = (): ReturnType<typeof phone.accept> => delay(3_700_000).then(() => json(401, {}));
  phone.sendFile.mockImplementationOnce(outlast).mockImplementationOnce(outlast);
  const id = await phone.send();
  await pass(2 * 3_700_000 + 5000);
  expect(phone.record(id).state).toBe("sent");
  expect(phone.onRefused).not.toHaveBeenCalled();
});

test("after a lost reply, any number of taps repeats the very same bytes once", async () => {
  const phone = await signedInPhone();
  const bodies: string[] = [];
  phone.sendFile.mockImplementation(async (request) => {
    if (bodies.push(await phone.disk.sha256(request.path)) === 1) throw CONNECTION_LOST;
    return phone.accept(request);
  });
  const id = await phone.send();
  for (let tap = 0; tap < 5; tap++)
    await Promise.all([phone.outbox.send(id, RECIPIENTS), phone.outbox.retry(id)]);
  await pass();
  expect(bodies).toEqual([bodies[0], bodies[0]]);
  expect(phone.store.all()).toMatchObject([{ state: "sent" }]);
  expect(phone.prepareAudio).toHaveBeenCalledOnce();
});

test("killed during a retry, it is queued again with its count and its audio, and the stale body is replaced", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockRejectedValueOnce(CONNECTION_LOST).mockImplementation(silence);
  const id = await phone.send();
  await pass(5000);
  const { path } = phone.sendFile.mock.lastCall![0];
  const body = await phone.disk.sha256(path);
  await phone.kill();
  expect(phone.record(id).state).toBe("uploading");
  await phone.set({ connection: "offline" });
  await phone.launch();
  expect(phone.record(id)).toMatchObject({
    state: "queued",
    delivery: { failures: 1, mayBeAtOffice: true },
  });
  await phone.set({ connection: "other" });
  expect(phone.sendFile).toHaveBeenCalledTimes(3);
  expect(await phone.disk.sha256(path)).toBe(body);
  expect(phone.prepareAudio).toHaveBeenCalledOnce();
});

test("a failed encoding fails the dictation with its reason, and nothing is sent", async () => {
  const phone = await signedInPhone();
  phone.prepareAudio.mockRejectedValueOnce(new Error("Storage is full."));
  const id = await phone.send();
  expect(phone.record(id)).toMatchObject({ state: "failed", errorMessage: "Storage is full." });
  expect(canReturnToDrafts(phone.record(id))).toBe(true);
  expect(phone.sendFile).not.toHaveBeenCalled();
});

test.each([
  ["is known to be full", 300, /not enough free storage/],
  ["fails for its own reason", 2 ** 40, /could not be written.*ENOSPC/],
])(
  "if the disk %s, no part of a body is sent or left, and Retry works later",
  async (_when, reported, reason) => {
    const phone = await signedInPhone();
    Object.assign(phone.disk, { free: 300, freeBytes: async () => reported });
    const id = await phone.send();
    expect(phone.record(id).errorMessage).toMatch(reason);
    expect([...phone.disk.files.keys()]).toEqual([`${id}/audio.m4a`]);
    expect(phone.sendFile).not.toHaveBeenCalled();
    Object.assign(phone.disk, { free: 2 ** 40, freeBytes: async () => 2 ** 40 });
    await phone.outbox.retry(id);
    await pass();
    expect(phone.record(id)).toMatchObject({ state: "sent", errorMessage: null });
  },
);

test("room is made for the body before it is written", async () => {
  const phone = await signedInPhone();
  phone.disk.free = 300;
  phone.makeRoom.mockImplementation(async (bytes) => void (phone.disk.free = bytes));
  expect(phone.record(await phone.send()).state).toBe("sent");
});

test.each<[string, (next: Dictation) => boolean, number]>([
  ["the encoded audio", ({ audio }) => audio !== null, 0],
  ["the attempt", ({ state }) => state === "uploading", 0],
  ["the receipt", ({ state }) => state === "sent", 1],
])("a failure to save %s is reported, and tried again later", async (_what, fails, uploads) => {
  const phone = await signedInPhone();
  const full = new Error("Database or disk is full");
  phone.store.beforeSave = (next) => (fails(next) ? Promise.reject(full) : undefined);
  const id = await phone.send();
  expect(phone.onError.mock.calls).toEqual([[full]]);
  expect(phone.sendFile).toHaveBeenCalledTimes(uploads);
  phone.store.beforeSave = () => {};
  await pass(30_000);
  expect(phone.record(id).state).toBe("sent");
});

test("encoded audio that was lost is made again by Retry", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockRejectedValueOnce(CONNECTION_LOST);
  const id = await phone.send();
  phone.disk.files.clear();
  await pass(5000);
  expect(phone.record(id).errorMessage).toMatch(/damaged/);
  await phone.outbox.retry(id);
  await pass();
  expect(phone.record(id).state).toBe("sent");
});

test("a dictation is never sent without one of its photos", async () => {
  const phone = await signedInPhone();
  const id = await phone.send({
    attachments: [{ id: nextId(), type: "photo", sizeBytes: 9, path: "gone.jpg" }],
  });
  expect(phone.record(id).errorMessage).toMatch(/photo is missing/);
  expect(canReturnToDrafts(phone.record(id))).toBe(true);
  expect(phone.sendFile).not.toHaveBeenCalled();
});

test("Opus goes to no office that has not asked for it", async () => {
  const phone = await signedInPhone();
  phone.prepareAudio.mockImplementation(async (...job) => ({
    ...(await phone.encode(...job)),
    codec: "opus",
  }));
  const id = await phone.send();
  expect(phone.record(id).errorMessage).toMatch(/audio format/);
  expect(phone.sendFile).not.toHaveBeenCalled();
});
