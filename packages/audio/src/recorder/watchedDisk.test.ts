import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { describe, expect, test, vi } from "vitest";
import { RATE, dictaphone, wait } from "../../testing/dictaphone";
import { samplesOf } from "../../testing/recordings";
import { firstDifference } from "../../testing/signals";

const CALLS = ["append", "read", "size", "freeBytes", "remove", "list", "openToAppend"];
const FAULTS = {
  "never returns": [() => new Promise(() => {}), "diskStalled"],
  fails: [() => Promise.reject(new Error("EIO")), expect.stringMatching(/^(write|save)Failed$/)],
};

describe.each(Object.entries(FAULTS))("a disk call that %s", (_, [fault, notice]) => {
  function spoil({ disk }, calls) {
    const spies = calls.map((call) => vi.spyOn(disk, call).mockImplementation(fault));
    return () => spies.forEach((spy) => spy.mockRestore());
  }

  test.each([["append"], ["read"], ["size"], ["freeBytes"], CALLS].map((it) => [it]))(
    "in mid-take ends it within 3 s with the microphone off, and the next works: %j",
    async (calls) => {
      const it = await dictaphone({ seconds: 2 });
      await it.tap("record");
      await wait(5.05);
      const mend = spoil(it, calls);
      await wait(3);
      expect(it.view).toMatchObject({ phase: "idle", notice });
      expect(it.microphone.isOn).toBe(false);

      mend();
      const kept = it.microphone.heard(0).subarray(0, it.recording.length - 2 * RATE);
      expect(kept.length).toBeGreaterThanOrEqual(5 * RATE);
      await it.expectAudio(it.old(), kept, await it.speak(1));
    },
  );

  test.each([["append"], ["openToAppend"], ["freeBytes"], ["remove"], CALLS].map((it) => [it]))(
    "as a take starts leaves the microphone off and the audio as it was: %j",
    async (calls) => {
      const it = await dictaphone({ seconds: 2 });
      const mend = spoil(it, calls);
      void it.recorder.send({ type: "record" });
      await wait(3);
      expect(it.view).toMatchObject({ phase: "idle", notice, take: null });
      expect(it.microphone.isOn).toBe(false);
      mend();
      await it.expectAudio(it.old());
    },
  );

  test("at Pause keeps the take, and holds up no key for more than 3 s", async () => {
    const it = await dictaphone();
    await it.tap("record");
    await wait(5.05);
    const mend = spoil(it, CALLS);
    const left = vi.fn();
    void it.recorder.send({ type: "leave" }).then(left);
    await wait(3);
    expect([left.mock.calls.length, it.microphone.isOn, it.view.notice]).toEqual([
      1,
      false,
      notice,
    ]);
    mend();
    const said = it.microphone.heard(0).subarray(0, 5 * RATE);
    expect(firstDifference(await samplesOf(it.recording), [said], 0)).toBeNull();
  });

  test("refuses an edit, which does not turn up later", async () => {
    const it = await dictaphone({ seconds: 5 });
    await it.mark(1, 2);
    vi.spyOn(it.disk, "append").mockImplementationOnce((...write) =>
      MemoryDisk.prototype.append.apply(it.disk, write).then(fault),
    );
    await it.tap("cut");
    expect(it.view.notice).toEqual(notice);
    await it.expectAudio(it.old());
  });
});

test("buffers that arrive while the file does not grow pause the take within 2 s", async () => {
  const it = await dictaphone();
  await it.tap("record");
  await wait(5.05);
  const append = it.disk.append.bind(it.disk);
  it.disk.append = (path, bytes) =>
    path.endsWith(".wav") ? new Promise(() => {}) : append(path, bytes);
  await wait(2);
  expect(it.view).toMatchObject({ phase: "idle", notice: "diskStalled" });
  await it.expectAudio(it.microphone.heard(0).subarray(0, 5 * RATE));
});

test("so do writes that report success and store nothing", async () => {
  const it = await dictaphone();
  await it.tap("record");
  await wait(5.05);
  const append = it.disk.append.bind(it.disk);
  it.disk.append = async (path, bytes) => path.endsWith(".wav") || append(path, bytes);
  await wait(2);
  expect(it.view).toMatchObject({ phase: "idle", notice: "writeFailed" });
  await it.expectAudio(it.microphone.heard(0).subarray(0, 5 * RATE));
});

test.each([
  ["play", (speaker) => (speaker.open = () => new Promise(() => {}))],
  ["sayAgain", (speaker) => (speaker.addDelayMs = 1e9)],
])("a speaker that never answers ends %s within 3 s", async (key, spoil) => {
  const it = await dictaphone({ seconds: 5 });
  await it.mark(3, 4);
  spoil(it.speaker);
  await it.tap(key);
  await wait(3);
  expect(it.view).toMatchObject({ phase: "idle", notice: "playbackFailed" });
  expect([it.microphone.isOn, it.speaker.queues]).toEqual([false, 0]);
});

test("a microphone that never opens is given up within 3 s", async () => {
  const it = await dictaphone();
  it.microphone.startDelayMs = 1e9;
  await it.tap("record");
  await wait(3);
  expect([it.view.phase, it.view.notice, it.microphone.isOn]).toEqual([
    "idle",
    "nothingRecorded",
    false,
  ]);
});
