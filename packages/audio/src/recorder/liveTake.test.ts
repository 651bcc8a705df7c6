import { describe, expect, test } from "vitest";
import { RATE, dictaphone, wait } from "../../testing/dictaphone";
import { noise, seededRandom, speechAndPauses } from "../../testing/signals";

test.each([
  ["a call", (it) => it.microphone.lose("interrupted"), "microphoneInterrupted"],
  ["a headset going off", (it) => it.microphone.lose("unplugged"), "microphoneUnplugged"],
  ["a microphone that stops", (it) => (it.microphone.stalled = true), "microphoneStalled"],
  ["the background", (it) => it.tap("background"), "background"],
])(
  "%s ends the take, saves it and says so, and nothing resumes by itself",
  async (_, strike, notice) => {
    const it = await dictaphone();
    await it.tap("record");
    await wait(10.01);
    await strike(it);
    await wait(2);
    expect(it.view).toMatchObject({ phase: "idle", notice, cursor: 10 * RATE });
    expect(it.onCue).toHaveBeenLastCalledWith("warning");

    it.microphone.stalled = false;
    await wait(20);
    expect(it.microphone.isOn).toBe(false);
    const first = it.microphone.heard(0);
    const resumed = await it.speak(5);
    expect(it.view).toMatchObject({ notice: null, cursor: 15 * RATE });
    await it.expectAudio(first, resumed);
  },
);

describe("a microphone that delivers exact zeros", () => {
  async function dyingOverwrite() {
    const it = await dictaphone({ seconds: 10 });
    const speech = noise(RATE + 77, seededRandom(5));
    it.microphone.source = (length, from) =>
      new Int16Array(length).map((_, i) => speech[from + i] ?? 0);
    await it.tap("mode", { mode: "overwrite" });
    await it.seek(2);
    await it.tap("record");
    return { it, expected: [it.old(0, 2), speech, it.old(3).subarray(77)] };
  }

  test("warns within 3 s and ends the take after 30, and the zeros replace nothing", async () => {
    const { it, expected } = await dyingOverwrite();
    await wait(4);
    expect(it.view).toMatchObject({ phase: "recording", notice: "noSignal" });
    expect(it.onCue).toHaveBeenLastCalledWith("warning");
    await wait(27.5);
    expect(it.view).toMatchObject({ phase: "idle", notice: "microphoneSilent" });
    await it.expectAudio(...expected);
  });

  test("replaces nothing either when the author pauses first", async () => {
    const { it, expected } = await dyingOverwrite();
    await wait(2);
    await it.tap("pause");
    await it.expectAudio(...expected);
  });

  test("for 6 s, as a noise gate does, stays one take, and the warning goes with them", async () => {
    const it = await dictaphone();
    it.microphone.source = (length, from) =>
      from >= 4 * RATE && from < 10 * RATE
        ? new Int16Array(length)
        : noise(length, it.microphone.random);
    await it.tap("record");
    await wait(13.95);
    expect(it.view).toMatchObject({ phase: "recording", notice: null });
    await it.tap("pause");
    expect(it.recording.history.list).toEqual([{ take: 0, start: 0, length: 14 * RATE }]);
  });

  test("from the start still gives the cue that its wearer waits for", async () => {
    const it = await dictaphone();
    it.microphone.source = (length) => new Int16Array(length);
    await it.tap("record");
    await wait(0.6);
    expect(it.onCue.mock.calls).toEqual([["started"]]);
  });

  test("is not what a quiet room is taken for", async () => {
    const it = await dictaphone();
    it.microphone.source = (length) => new Int16Array(length).map((_, i) => (i % 500 ? 0 : 1));
    await it.tap("record");
    await wait(10);
    expect(it.view).toMatchObject({ phase: "recording", notice: "noSpeech" });
  });
});

test.each([2, 4])(
  "an overwrite of %i s that yields no bytes shows an error and changes nothing",
  async (seconds) => {
    const it = await dictaphone({ seconds: 10 });
    const phases = new Set();
    it.recorder.subscribe(() => phases.add(it.view.phase));
    it.microphone.stalled = true;
    await it.tap("mode", { mode: "overwrite" });
    await it.seek(2);
    await it.speak(seconds);
    expect(it.view).toMatchObject({ notice: "nothingRecorded", cursor: 2 * RATE });
    expect(phases).not.toContain("recording");
    await it.expectAudio(it.old());
  },
);

test("a microphone that will not start is reported, and the next take works", async () => {
  const it = await dictaphone();
  await it.tap("record");
  it.microphone.lose("failed");
  await wait(0.05);
  expect(it.view).toMatchObject({ phase: "idle", notice: "nothingRecorded" });
  await it.expectAudio(await it.speak(1));
});

describe("push-to-talk", () => {
  test("keeps the buffer that arrives after release", async () => {
    const it = await dictaphone();
    await it.tap("record");
    await wait(8.399);
    await it.tap("pause");
    expect(it.view.envelope.length).toBe(8.4 * RATE);
  });

  test.each([0, 0.01, 0.05])(
    "released after %f s leaves the microphone off and the audio as it was",
    async (held) => {
      const it = await dictaphone({ seconds: 3 });
      await it.tap("mode", { mode: "overwrite" });
      await it.seek(1);
      void it.recorder.send({ type: "record" });
      if (held) await wait(held);
      await it.tap("pause");
      await wait(1);
      expect(it.view).toMatchObject({ phase: "idle", notice: null });
      expect(it.microphone.isOn).toBe(false);
      expect(it.onCue).not.toHaveBeenCalledWith("started");
      await it.expectAudio(it.old());
    },
  );

  test("cues the author only once audio is in the file", async () => {
    const it = await dictaphone();
    const samplesAtCue = {};
    it.onCue.mockImplementation(
      (cue) => (samplesAtCue[cue] = (it.disk.bytesOf("draft/takes/0.wav").length - 44) / 2),
    );
    await it.speak(1);
    expect(samplesAtCue).toEqual({ started: 0.1 * RATE, stopped: RATE });
  });
});

test.each([
  ["a covered microphone", speechAndPauses(RATE, 0, 9), "noSpeech"],
  ["a late start", speechAndPauses(RATE, 0, 4, 5), null],
  ["a pause for thought", speechAndPauses(RATE, 1, 8), null],
  [
    "a voice that clips",
    speechAndPauses(RATE, 9).map((it) => Math.max(-32_768, Math.min(32_767, 8 * it))),
    "clipping",
  ],
])(
  "the take goes on through %s, with one buzz if the author should know",
  async (_, said, notice) => {
    const it = await dictaphone();
    it.microphone.source = (length, from) => said.slice(from, from + length);
    await it.tap("record");
    await wait(8);
    expect(it.view).toMatchObject({ phase: "recording", notice });
    expect(it.onCue.mock.calls.flat()).toEqual(notice ? ["started", "warning"] : ["started"]);
  },
);

describe("a full disk", () => {
  test("ends the take while there is still room to save it, and refuses the next", async () => {
    const it = await dictaphone({ seconds: 2 });
    it.disk.free = 30_100_000;
    await it.tap("record");
    await wait(6);
    expect(it.view).toMatchObject({ phase: "idle", notice: "storage" });
    await it.tap("record");
    expect(it.view).toMatchObject({ phase: "idle", notice: "storage" });
    await it.expectAudio(it.old(), it.microphone.heard(0));
  });

  test("that comes in mid-take keeps all that reached the file", async () => {
    const it = await dictaphone({ seconds: 2 });
    await it.tap("record");
    await wait(3.05);
    it.disk.free = 0;
    await wait(2);
    expect(it.view).toMatchObject({ phase: "idle", notice: "storage", cursor: 5 * RATE });
    const kept = it.microphone.heard(0).subarray(0, 3 * RATE);
    await it.expectAudio(it.old(), kept);
    it.disk.free = 1e9;
    await it.expectAudio(it.old(), kept, await it.speak(1));
  });

  test("refuses an edit, and changes nothing", async () => {
    const it = await dictaphone({ seconds: 5 });
    await it.mark(1, 2);
    it.disk.free = 10;
    await it.tap("cut");
    await it.tap("cut");
    expect(it.view.notice).toBe("storage");
    await it.expectAudio(it.old());
  });
});

describe("the length limit", () => {
  test("warns a minute ahead, then stops an insert without dropping the tail", async () => {
    const it = await dictaphone({ seconds: 418, limitSeconds: 480, sampleRate: 1000 });
    await it.seek(100);
    await it.tap("record");
    await wait(1.9);
    expect(it.view.notice).toBeNull();
    await wait(0.5);
    expect(it.view).toMatchObject({ phase: "recording", notice: "limitNear" });
    await wait(61);
    expect(it.view).toMatchObject({ phase: "idle", notice: "limit" });
    await it.expectAudio(it.old(0, 100), it.microphone.heard(0).subarray(0, 62_000), it.old(100));
  });

  test("refuses an insert into a full recording, and allows an overwrite", async () => {
    const it = await dictaphone({ seconds: 10, limitSeconds: 10 });
    await it.seek(2);
    await it.tap("record");
    expect(it.view).toMatchObject({ phase: "idle", notice: "limit" });
    await it.tap("mode", { mode: "overwrite" });
    await it.expectAudio(it.old(0, 2), await it.speak(1), it.old(3));
  });
});
