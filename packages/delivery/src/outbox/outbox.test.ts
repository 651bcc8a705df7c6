/** The queue: its order, its waiting, and the author's Send, Retry and return to Drafts. */

import { expect, test, vi } from "vitest";
import { pairingFor, RECIPIENTS, sampleDraft } from "../../testing/samples";
import { pass, signedInPhone } from "../../testing/scriptedPhone";
import { delay, json, LOGIN_PAGE, silence, tokenOf } from "../../testing/scriptedWire";

test("five taps on Send deliver one dictation under its default title", async () => {
  const phone = await signedInPhone();
  const id = phone.store.add(sampleDraft());
  await Promise.all(Array.from({ length: 5 }, () => phone.outbox.send(id, RECIPIENTS, "edits")));
  await pass();
  await phone.outbox.send(id, RECIPIENTS);
  await phone.outbox.retry(id);
  await pass();
  expect(phone.received).toMatchObject([{ id, title: "Letter 2026-03-02", authorCode: "lawyer" }]);
  expect(phone.record(id)).toMatchObject({
    state: "sent",
    serverId: `at-${id}`,
    frozenEdits: undefined,
    events: [{ state: "queued" }, { state: "sent" }],
  });
  expect(phone.progress).toEqual({});
  expect(vi.getTimerCount()).toBe(0);
});

test("a draft without a recipient stays a draft", async () => {
  const phone = await signedInPhone();
  await expect(phone.send({ recipientId: null })).rejects.toThrow("Recipient required");
  expect(phone.store.all()).toMatchObject([{ state: "draft", title: "Letter" }]);
  expect(phone.wire.pair).not.toHaveBeenCalled();
});

test("what was queued offline goes by itself, priority first and then oldest", async () => {
  const phone = await signedInPhone();
  await phone.set({ connection: "offline" });
  const second = phone.store.add(sampleDraft());
  const first = await phone.send();
  await pass(1000);
  await phone.outbox.send(second, RECIPIENTS);
  const urgent = await phone.send({ priority: true });
  expect(phone.progress[first]).toEqual({ kind: "waiting", reason: "offline" });
  expect(phone.wire.pair).not.toHaveBeenCalled();
  await phone.set({ connection: "cellular" });
  expect(phone.received.map(({ id }) => id)).toEqual([urgent, first, second]);
});

test("with Wi-Fi only, leaving Wi-Fi ends the upload and uses up no retry", async () => {
  const phone = await signedInPhone();
  await phone.set({ wifiOnly: true });
  phone.sendFile.mockImplementationOnce(silence);
  const id = await phone.send();
  await phone.set({ connection: "cellular" });
  expect(phone.sendFile.mock.lastCall?.[0].signal.aborted).toBe(true);
  await pass(600_000);
  expect(phone.record(id)).toMatchObject({ state: "queued", delivery: { failures: 0 } });
  expect(phone.progress[id]).toEqual({ kind: "waiting", reason: "wifiOnly" });
  await phone.set({ connection: "other" });
  expect(phone.record(id).state).toBe("sent");
});

test("behind a Wi-Fi login page nothing is uploaded or fails, and a timer finds the office again", async () => {
  const phone = await signedInPhone();
  phone.wire.pair.mockResolvedValue(LOGIN_PAGE);
  const [id] = [await phone.send(), await phone.send()];
  await pass(600_000);
  expect(phone.progress[id]).toEqual({ kind: "waiting", reason: "unreachable" });
  expect(phone.record(id).delivery).toMatchObject({ failures: 0, mayBeAtOffice: false });
  expect(phone.wire.pair.mock.calls.length).toBeLessThan(25);
  phone.wire.pair.mockReset();
  await pass(30_000);
  expect(phone.received).toHaveLength(2);
});

test.each(["the probe", "the upload"])(
  "after %s broke, Sync now does not wait for the timer",
  async (step) => {
    const phone = await signedInPhone();
    (step === "the probe" ? phone.wire.pair : phone.sendFile).mockRejectedValueOnce(
      new TypeError("Network request failed"),
    );
    const id = await phone.send();
    expect(phone.record(id).state).toBe("queued");
    phone.outbox.syncNow();
    await pass();
    expect(phone.record(id).state).toBe("sent");
  },
);

test("turning on Wi-Fi only begins a running upload again, as one that keeps to Wi-Fi", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockImplementationOnce(silence);
  const id = await phone.send();
  await phone.set({ wifiOnly: true });
  expect(phone.sendFile.mock.calls.map(([{ wifiOnly }]) => wifiOnly)).toEqual([false, true]);
  expect(phone.record(id)).toMatchObject({ state: "sent", delivery: { failures: 0 } });
});

test("while the secret store is locked it stays linked and queued, and then sends", async () => {
  const phone = await signedInPhone();
  phone.secretStore.locked = true;
  const id = await phone.send();
  await pass(600_000);
  expect(phone.progress[id]).toMatchObject({ message: expect.stringMatching(/Unlock the phone/) });
  phone.secretStore.locked = false;
  await pass(30_000);
  expect(phone.record(id).state).toBe("sent");
  expect(phone.onRefused).not.toHaveBeenCalled();
});

test("one author's queue never goes under another's sign-in, and goes once when they return", async () => {
  const phone = await signedInPhone();
  await phone.set({ connection: "offline" });
  await phone.send();
  await phone.signIn("doctor");
  await phone.set({ connection: "other" });
  await phone.kill();
  await phone.launch();
  expect(phone.onRefused).toHaveBeenCalledTimes(2);
  await phone.signIn("lawyer");
  await phone.launch();
  expect(phone.sendFile.mock.calls.map(([request]) => tokenOf(request))).toEqual([
    "lawyer-access-3",
  ]);
});

test("encoding reports its progress, takes the office's codecs and outlasts a loss of network", async () => {
  const phone = await signedInPhone();
  phone.wire.pair.mockResolvedValue(
    json(200, { ...pairingFor("lawyer"), codecs: ["aac", "opus"] }),
  );
  phone.prepareAudio.mockImplementation(async (dictation, job) => {
    job.onProgress(0.257);
    await delay(90_000);
    return phone.encode(dictation, job);
  });
  const id = await phone.send();
  await phone.set({ connection: "offline" });
  expect(phone.progress[id]).toEqual({ kind: "preparing", fraction: 0.25 });
  await pass(90_000);
  await phone.set({ connection: "other" });
  expect(phone.record(id).state).toBe("sent");
  expect(phone.prepareAudio.mock.calls).toMatchObject([[{ id }, { codecs: ["aac", "opus"] }]]);
});

test("audio that was still being encoded at a return to Drafts is never sent", async () => {
  const phone = await signedInPhone();
  phone.prepareAudio.mockImplementation((...job) => delay(5000).then(() => phone.encode(...job)));
  const id = await phone.send({ durationMs: 9000 });
  await phone.outbox.returnToDrafts(id);
  await phone.store.update(id, (draft) => ({ ...draft, durationMs: 4000 }));
  await phone.outbox.send(id, RECIPIENTS);
  await pass(10_000);
  const { path, sha256 } = phone.record(id).audio!;
  expect(new TextDecoder().decode(phone.disk.bytesOf(path))).toMatch(/^4000 ms/);
  expect(phone.received).toMatchObject([{ audio: { sha256 } }]);
  expect(phone.onError).not.toHaveBeenCalled();
});

test("a return to Drafts at any moment either succeeds with nothing sent, or is turned down", async () => {
  const endings = new Set<string>();
  for (let moment = 0; moment <= 70; moment += 5) {
    const phone = await signedInPhone();
    phone.wire.pair.mockImplementation(() => delay(10).then(() => json(200, pairingFor("lawyer"))));
    phone.prepareAudio.mockImplementation((...job) => delay(10).then(() => phone.encode(...job)));
    const id = await phone.send();
    phone.store.beforeSave = () => delay(10);
    await pass(moment);
    const [returned] = await Promise.allSettled([phone.outbox.returnToDrafts(id), pass(1000)]);
    const { state } = phone.record(id);
    endings.add(
      `${returned.status}, ${state}, ${phone.received.length} sent, ${phone.disk.files.size} kept`,
    );
    expect(phone.onError).not.toHaveBeenCalled();
  }
  expect([...endings]).toEqual([
    "fulfilled, draft, 0 sent, 0 kept",
    "rejected, sent, 1 sent, 1 kept",
  ]);
});

test("stopping ends the upload, keeps it queued and leaves no timer", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockImplementation(silence);
  const id = await phone.send();
  await phone.outbox.stop();
  expect(phone.record(id)).toMatchObject({
    state: "queued",
    delivery: { failures: 0, mayBeAtOffice: true },
  });
  expect([...phone.disk.files.keys()]).toEqual([`${id}/audio.m4a`]);
  expect(vi.getTimerCount()).toBe(0);
});

test("a clock that is set back does not postpone a retry", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockResolvedValueOnce(json(503, {}));
  const id = await phone.send();
  vi.setSystemTime(Date.now() - 86_400_000);
  await pass(5000);
  expect(phone.record(id).state).toBe("sent");
});
