import { describe, expect, test } from "vitest";
import { RATE, dictaphone, wait } from "../../testing/dictaphone";
import { samplesOf } from "../../testing/recordings";
import { firstDifference, joined, noise, seededRandom, tone } from "../../testing/signals";

describe.each([16_000, 44_100])("at %i Hz", (sampleRate) => {
  test("insert moves the tail aside, and pausing and going on continues it", async () => {
    const it = await dictaphone({ seconds: 10, sampleRate });
    await it.seek(5);
    const first = await it.speak(2);
    const second = await it.speak(1);
    expect(it.view.cursor).toBe(8 * sampleRate);
    expect(it.onEdited).toHaveBeenLastCalledWith(13 * sampleRate);
    await it.expectAudio(it.old(0, 5), first, second, it.old(5));
  });

  test("overwrite leaves the rest untouched, and grows the recording past its end", async () => {
    const it = await dictaphone({ seconds: 10, sampleRate });
    await it.tap("mode", { mode: "overwrite" });
    await it.seek(1);
    const inside = await it.speak(2);
    await it.seek(8);
    const past = await it.speak(4);
    expect(it.view.envelope.length).toBe(12 * sampleRate);
    await it.expectAudio(it.old(0, 1), inside, it.old(3, 8), past);
  });

  test("cut removes the marked range, even when it was marked backwards", async () => {
    const it = await dictaphone({ seconds: 12, sampleRate });
    await it.mark(4, 2);
    await it.tap("cut");
    expect(it.view).toMatchObject({ cursor: 2 * sampleRate, marks: { start: null, end: null } });
    await it.expectAudio(it.old(0, 2), it.old(4));
  });
});

test("while a take runs, the view holds both the new recording and the old", async () => {
  const it = await dictaphone({ seconds: 10 });
  it.microphone.source = (length) => new Int16Array(length).fill(100);
  await it.seek(5);
  await it.tap("record");
  await wait(2.05);
  const { cursor, envelope, take } = it.view;
  expect([take.placement.at, cursor, envelope.length]).toEqual([5 * RATE, 7 * RATE, 12 * RATE]);
  expect(envelope.peakAt(6 * RATE)).toBeLessThan(take.before.peakAt(6 * RATE));
  expect(envelope.peakAt(8 * RATE)).toBe(take.before.peakAt(6 * RATE));
});

test("a start mark alone cuts to the end, and an end mark alone from the start", async () => {
  const it = await dictaphone({ seconds: 10 });
  await it.seek(2);
  await it.tap("mark", { edge: "end" });
  await it.tap("cut");
  await it.expectAudio(it.old(2));
  await it.tap("setMarks", { marks: { start: 6 * RATE + 0.3, end: null } });
  await it.tap("cut");
  await it.expectAudio(it.old(2, 8));
});

test("a cut from a crest to a trough does not click", async () => {
  const it = await dictaphone({ original: tone(RATE, 100, RATE) });
  await it.mark(0.2025, 0.5075);
  await it.tap("cut");
  const samples = await samplesOf(it.recording);
  const steps = samples.subarray(1).map((sample, i) => Math.abs(sample - samples[i]) / 2);
  expect(2 * Math.max(...steps)).toBeLessThan(0.05 * 32_768);
  expect(samples.length).toBe(RATE - 0.305 * RATE);
});

test("delete can be undone, and undo returns the cursor to where it stood", async () => {
  const it = await dictaphone({ seconds: 10 });
  await it.seek(7);
  await it.tap("deleteAll");
  await it.expectAudio();
  await it.tap("undo");
  expect(it.view).toMatchObject({ cursor: 7 * RATE, canRedo: true });
  await it.expectAudio(it.old());
  await it.tap("redo");
  await it.expectAudio();
});

test("a take at another rate is converted, and keeps its pitch", async () => {
  const it = await dictaphone({ seconds: 10 });
  it.microphone.rate = 48_000;
  // The second tone is above what 16 kHz can hold, and must not fold back into the speech.
  it.microphone.source = (length, from) => {
    const high = tone(length, 13_000, 48_000, from);
    return tone(length, 1000, 48_000, from).map((sample, i) => sample + high[i] / 2);
  };
  await it.seek(5);
  await it.speak(3);
  await it.tap("close");
  const samples = await samplesOf(it.recording);
  const ideal = tone(3 * RATE, 1000, RATE);
  const errors = ideal
    .map((sample, i) => Math.abs(sample - samples[5 * RATE + i]))
    .subarray(80, -80);
  expect(Math.max(...errors)).toBeLessThan(50);
  await it.expectAudio(it.old(0, 5), samples.subarray(5 * RATE, 8 * RATE), it.old(5));
  expect(await it.disk.list("draft/takes")).toHaveLength(2);
});

describe("rewind and forward", () => {
  test("a tap moves exactly 5 s, and stops at the ends", async () => {
    const it = await dictaphone({ seconds: 12 });
    const stops = [];
    for (const direction of [-1, -1, -1, 1, 1, 1]) {
      await it.tap("skip", { direction });
      stops.push(it.view.cursor / RATE);
    }
    expect(stops).toEqual([7, 2, 0, 5, 10, 12]);
  });

  test("holding winds on, faster and faster", async () => {
    const it = await dictaphone({ seconds: 120 });
    await it.tap("hold", { direction: -1 });
    const steps = [];
    for (let second = 0; second < 3; second++) {
      const before = it.view.cursor;
      await wait(1);
      steps.push(before - it.view.cursor);
    }
    expect(steps[1] / steps[0]).toBeCloseTo(2, 0);
    expect(steps[2] / steps[1]).toBeCloseTo(2, 0);
    await it.tap("release");
    const { cursor } = it.view;
    await wait(1);
    expect(it.view).toMatchObject({ phase: "idle", cursor });
  });

  test("letting go returns to what was seen 0.4 s before, unless the wind has reached an end", async () => {
    const it = await dictaphone({ seconds: 120 });
    await it.tap("hold", { direction: -1 });
    await wait(2);
    const seen = it.view.cursor;
    await wait(0.4);
    await it.tap("release");
    expect(Math.abs(it.view.cursor - seen)).toBeLessThan(RATE);

    await it.tap("hold", { direction: -1 });
    while (it.view.cursor > 0) await wait(0.05);
    await it.tap("release");
    expect(it.view.cursor).toBe(0);
  });

  test("during playback it keeps playing", async () => {
    const it = await dictaphone({ seconds: 20 });
    await it.seek(6);
    await it.tap("play");
    await wait(2);
    await it.tap("skip", { direction: -1 });
    await wait(1);
    await it.tap("hold", { direction: 0 });
    await it.seek(19);
    await it.tap("release");
    await wait(2);
    expect(
      firstDifference(it.speaker.heard, [it.old(6, 8), it.old(3, 4), it.old(19)], 0),
    ).toBeNull();
    expect(it.view).toMatchObject({ phase: "idle", cursor: 20 * RATE });
  });

  test("during recording it first ends the take", async () => {
    const it = await dictaphone();
    await it.tap("record");
    await wait(7.95);
    await it.tap("skip", { direction: -1 });
    expect(it.view).toMatchObject({ phase: "idle", cursor: 3 * RATE });
    await it.expectAudio(it.microphone.heard(0));
  });
});

test("the mode that is already chosen leaves a take running; any key that ends one gives the cue", async () => {
  const it = await dictaphone();
  for (const [type, more] of [
    ["mode", { mode: "overwrite" }],
    ["mark", { edge: "start" }],
    ["jump", { direction: 1 }],
    ["undo"],
  ]) {
    await it.tap("record");
    await wait(1);
    await it.tap("mode", { mode: it.view.mode });
    expect([it.view.phase, it.onCue.mock.lastCall]).toEqual(["recording", ["started"]]);
    await it.tap(type, more);
    expect([it.view.phase, it.onCue.mock.lastCall]).toEqual(["idle", ["stopped"]]);
  }
});

describe("playback", () => {
  test.each([0, 1500])("plays every sample once when a window takes %i ms", async (delay) => {
    const it = await dictaphone({ seconds: 40 });
    await it.mark(1.9, 3);
    await it.tap("cut");
    it.speaker.addDelayMs = delay;
    await it.tap("jump", { direction: -1 });
    await it.tap("play");
    await wait(60);
    expect(it.speaker.runs.length > 1).toBe(delay > 0);
    expect(firstDifference(it.speaker.heard, [await samplesOf(it.recording)], 0)).toBeNull();
  });

  test("marks can be set while playing, and both the range and the join heard first", async () => {
    const it = await dictaphone({ seconds: 12 });
    await it.seek(3);
    await it.tap("play");
    await wait(1);
    await it.tap("mark", { edge: "start" });
    await wait(2);
    await it.tap("mark", { edge: "end" });
    expect(it.view.phase).toBe("playing");

    await it.tap("hearRange");
    await wait(3);
    expect(firstDifference(it.speaker.runs.at(-1), [it.old(4, 6)], 0)).toBeNull();
    await it.tap("hearJoin");
    await wait(5);
    expect(firstDifference(it.speaker.runs.at(-1), [it.old(2, 4), it.old(6, 8)], 80)).toBeNull();
    expect(it.view.cursor).toBe(8 * RATE);
    await it.expectAudio(it.old());
  });

  test("at the very end it replays the last phrase, and two taps go back two phrases", async () => {
    const random = seededRandom(3);
    const phrase = () => joined(noise(3 * RATE, random), noise(RATE, random, 60));
    const it = await dictaphone({ original: joined(phrase(), phrase(), phrase()) });
    await it.tap("play");
    expect(it.view.cursor).toBe(7.5 * RATE);
    await wait(0.4);
    await it.tap("stepPause", { direction: -1 });
    expect(it.view).toMatchObject({ phase: "playing", cursor: 3.5 * RATE });
  });

  test("Record does not wait for a window that is still on its way", async () => {
    const it = await dictaphone({ seconds: 10 });
    it.speaker.addDelayMs = 5000;
    void it.recorder.send({ type: "play" });
    void it.recorder.send({ type: "record" });
    await wait(0.2);
    expect([it.view.phase, it.speaker.queues]).toEqual(["recording", 0]);
  });

  test("an interruption stops it for good", async () => {
    const it = await dictaphone({ seconds: 10 });
    await it.seek(0);
    await it.tap("play");
    await wait(3);
    it.speaker.interrupt();
    await wait(5);
    expect(it.view).toMatchObject({ phase: "idle", cursor: 3 * RATE });
    expect([it.speaker.queues, it.speaker.heard.length]).toEqual([0, 3 * RATE]);
  });
});
