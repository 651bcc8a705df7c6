import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { beforeEach, expect, type Mock, test, vi } from "vitest";
import { type OfficeApi, StatusSync, systemClock, uploadOf, wasDropped } from "..";
import { MemoryOffice } from "../../testing/memoryOffice";
import { MemoryStore } from "../../testing/memoryStore";
import { ONLINE, RECIPIENTS, sampleDraft, writeAudio } from "../../testing/samples";
import { fakeTime, pass } from "../../testing/scriptedPhone";
import { silence } from "../../testing/scriptedWire";
import type { Dictation } from "../dictation";
import { noAnswer, OfficeError, signInRefused } from "../office/officeError";
import { acknowledged, frozen } from "../outbox/transitions";

const DAY = 86_400_000;

let disk: MemoryDisk;
let office: MemoryOffice;
let store: MemoryStore;
let sync: StatusSync;
let getStatus: Mock<OfficeApi["getStatus"]>;
let onRefused: Mock;
let onError: Mock;

beforeEach(() => {
  fakeTime();
  [disk, office, onRefused, onError] = [new MemoryDisk(), new MemoryOffice(), vi.fn(), vi.fn()];
  store = new MemoryStore(disk);
  const api = office.apiFor("lawyer", disk);
  getStatus = vi.fn(api.getStatus);
  sync = new StatusSync({
    api: { ...api, getStatus },
    store,
    clock: systemClock,
    device: ONLINE,
    onRefused,
    onError,
  });
});

async function sent(agoMs = 0): Promise<{ id: string; serverId: string }> {
  const at = Date.now() - agoMs;
  const queued = frozen(sampleDraft(), RECIPIENTS, "[]", at);
  const dictation: Dictation = {
    ...queued,
    audio: await writeAudio(disk, queued.id, Uint8Array.of(1)),
  };
  await disk.append(`${queued.id}/takes/1.wav`, Uint8Array.of(2));
  const watch = {
    signal: new AbortController().signal,
    beforeFirstByte: async () => {},
    onProgress: () => {},
  };
  const { serverId } = await office
    .apiFor("lawyer", disk)
    .upload(uploadOf(dictation, "lawyer"), watch);
  return { id: store.add(acknowledged(dictation, serverId, at)), serverId };
}

async function leaveFor(ms: number): Promise<void> {
  sync.setDeviceState({ ...ONLINE, foreground: false });
  await pass(ms);
  sync.setDeviceState(ONLINE);
  await pass();
}

test("a refresh brings the state, the history and the text, and done removes only the takes", async () => {
  const { id, serverId } = await sent();
  office.setState(serverId, "in_progress");
  office.setState(serverId, "done", "Dear Sir,");
  await sync.refresh();
  expect(store.get(id)).toMatchObject({ state: "done", hasText: true });
  expect(store.get(id)?.events.map(({ state }) => state)).toEqual([
    "queued",
    "sent",
    "in_progress",
    "done",
  ]);
  expect(store.texts.get(id)).toBe("Dear Sir,");
  expect(await disk.list(id)).toEqual(["audio.m4a"]);
});

test("a refresh picks up text that was corrected after done", async () => {
  const { id, serverId } = await sent();
  for (const text of ["15 mg", "50 mg"]) {
    office.setState(serverId, "done", text);
    await sync.refresh();
    expect(store.texts.get(id)).toBe(text);
  }
});

test("an unchanged or an earlier state writes nothing", async () => {
  const { id, serverId } = await sent();
  office.setState(serverId, "in_progress");
  await sync.refresh();
  const record = store.get(id);
  await sync.refresh();
  office.setState(serverId, "sent");
  await sync.refresh();
  expect(store.get(id)).toBe(record);
});

test("an office that keeps no history still gives one", async () => {
  const { id, serverId } = await sent();
  getStatus.mockResolvedValue({ serverId, state: "done", events: [], recognizedText: null });
  await sync.refresh();
  expect(store.get(id)?.events.map(({ state }) => state)).toEqual(["queued", "sent", "done"]);
});

test("what was just sent shows its text within 5 seconds, and is then left alone", async () => {
  sync.start();
  await pass();
  const { id, serverId } = await sent();
  office.setState(serverId, "done", "Call the court.");
  await pass(5000);
  expect(store.texts.get(id)).toBe("Call the court.");
  await pass(600_000);
  expect(getStatus).toHaveBeenCalledOnce();
});

test("2,000 open dictations cost 40 requests a minute, and each gets its turn", async () => {
  for (let index = 0; index < 2000; index++) await sent(DAY + index);
  sync.start();
  await pass(59_000);
  expect(getStatus).toHaveBeenCalledTimes(40);
  await pass(49 * 60_000);
  expect(new Set(getStatus.mock.calls.map(([serverId]) => serverId)).size).toBe(2000);
});

test.each([{ foreground: false }, { connection: "offline" as const }])(
  "nothing is asked with %j, and polling resumes at once",
  async (change) => {
    await sent(DAY);
    sync.setDeviceState({ ...ONLINE, ...change });
    sync.start();
    await pass(600_000);
    expect(getStatus).not.toHaveBeenCalled();
    sync.setDeviceState(ONLINE);
    await pass();
    expect(getStatus).toHaveBeenCalledOnce();
  },
);

test("an unreachable office changes nothing: polls stay quiet and a refresh says so", async () => {
  const { id } = await sent();
  const record = store.get(id);
  getStatus.mockRejectedValue(noAnswer());
  sync.start();
  await pass(60_000);
  await expect(sync.refresh()).rejects.toThrow(/^Server unreachable/);
  expect(store.get(id)).toBe(record);
  expect(onError).not.toHaveBeenCalled();
});

test("one that the office dropped says so, fails no refresh, and comes right if the office finds it", async () => {
  const [{ id, serverId }, archived] = [await sent(), await sent()];
  office.setState(archived.serverId, "done");
  await sync.refresh();
  const held = office.held.get(serverId)!;
  office.held.clear();
  await sync.refresh();
  await sync.refresh();
  expect(store.all().map(wasDropped)).toEqual([true, false]);
  expect(store.get(id)?.errorMessage).toMatch(/no longer has/);
  office.held.set(serverId, held);
  await sync.refresh();
  expect(store.get(id)).toMatchObject({ state: "sent", errorMessage: null });
});

test("dictations that the office has trouble with hide no other's status", async () => {
  const known = await sent(DAY);
  for (let index = 0; index < 9; index++) {
    await sent();
    getStatus.mockRejectedValueOnce(new OfficeError("rejected", "A fault."));
  }
  office.setState(known.serverId, "done");
  await expect(sync.refresh()).rejects.toThrow("A fault.");
  expect(store.get(known.id)?.state).toBe("done");
});

test("text that comes weeks after done arrives at a pull, and follows while the dictation is open", async () => {
  const { id, serverId } = await sent();
  office.setState(serverId, "done");
  sync.start();
  await pass();
  await leaveFor(20 * DAY);
  office.setState(serverId, "done", "First");
  await sync.refresh([id]);
  expect(store.texts.get(id)).toBe("First");
  office.setState(serverId, "done", "Second");
  const close = sync.watch(id);
  await pass();
  expect(store.texts.get(id)).toBe("Second");
  office.setState(serverId, "done", "Third");
  await pass(5000);
  close();
  office.setState(serverId, "done", "Fourth");
  await pass(600_000);
  expect(store.texts.get(id)).toBe("Third");
});

test("20 that have been open for an hour cost at most 300 requests an hour, and delay no fresh one", async () => {
  for (let index = 0; index < 20; index++) await sent(3_600_000);
  sync.start();
  for (let minute = 0; minute < 60; minute++) await pass(59_000).then(() => leaveFor(1000));
  expect(getStatus.mock.calls.length).toBeGreaterThanOrEqual(200);
  expect(getStatus.mock.calls.length).toBeLessThanOrEqual(300);
  const fresh = await sent();
  await pass(60_000);
  expect(getStatus.mock.calls.filter(([serverId]) => serverId === fresh.serverId)).toHaveLength(12);
});

test("a refusal is reported once and ends the polling", async () => {
  await Promise.all([sent(), sent(), sent()]);
  getStatus.mockRejectedValue(signInRefused());
  sync.start();
  await pass(60_000);
  expect(onRefused).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});

test("text that cannot be saved is reported once, and the dictation stays open until it is", async () => {
  const { id, serverId } = await sent();
  office.setState(serverId, "done", "Dear Sir,");
  const saveText = vi.spyOn(store, "saveText").mockRejectedValue(new Error("ENOSPC"));
  sync.start();
  await pass(60_000);
  expect(onError).toHaveBeenCalledOnce();
  expect(store.get(id)).toMatchObject({ state: "sent", hasText: false });
  saveText.mockRestore();
  await pass(5000);
  expect(store.get(id)).toMatchObject({ state: "done", hasText: true });
});

test("neither a refresh nor a stop waits for a poll that hangs", async () => {
  const { id, serverId } = await sent();
  getStatus.mockImplementationOnce((_serverId, signal) => silence({ signal }));
  sync.start();
  await pass();
  office.setState(serverId, "in_progress");
  await sync.refresh();
  expect(store.get(id)?.state).toBe("in_progress");
  getStatus.mockImplementation((_serverId, signal) => silence({ signal }));
  await pass(5000);
  await sync.stop();
  await pass();
  expect(getStatus).toHaveBeenCalledTimes(3);
  expect(vi.getTimerCount()).toBe(0);
});

test("audio goes 30 days after the app first saw done, and unfinished work never does", async () => {
  const [done, open, failed] = [await sent(90 * DAY), await sent(90 * DAY), await sent(90 * DAY)];
  await store.update(failed.id, (record) => ({ ...record, state: "failed", serverId: null }));
  office.setState(done.serverId, "done", "Dear Sir,");
  await pass(10 * DAY);
  sync.start();
  await pass();
  await leaveFor(29 * DAY);
  expect(await disk.list(done.id)).toEqual(["audio.m4a"]);
  await leaveFor(DAY);
  expect(await disk.list(done.id)).toEqual([]);
  expect(store.get(done.id)).toMatchObject({ state: "done", audio: null, hasText: true });
  for (const { id } of [open, failed]) expect(await disk.list(id)).toEqual(["audio.m4a", "takes"]);
});
