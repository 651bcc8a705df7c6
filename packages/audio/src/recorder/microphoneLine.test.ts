import { expect, test } from "vitest";
import { RATE, dictaphone, wait } from "../../testing/dictaphone";

async function arrived(options) {
  const it = await dictaphone(options);
  it.microphone.startDelayMs = 250;
  await it.tap("arrive", { isMicrophoneAllowed: true });
  return it;
}

/** Makes every write take as long as on a busy phone. */
function slowDown(disk, ms) {
  const append = disk.append.bind(disk);
  disk.append = (...write) =>
    new Promise((resolve) => setTimeout(() => resolve(append(...write)), ms));
}

test.each([0.41, 0.449, 0.451, 7.33, 29])(
  "a press %f s after an empty draft opens keeps all from 50 ms before it, and nothing earlier",
  async (seconds) => {
    const it = await arrived();
    await wait(seconds);
    const pressedAt = performance.now();
    await it.tap("record");
    await wait(2);
    await it.tap("pause");
    await it.expectAudio(it.microphone.heard(pressedAt - 50));
  },
);

test.each([0, 60])(
  "quick bursts lose and repeat nothing when a write takes %i ms",
  async (writeMs) => {
    const it = await arrived();
    if (writeMs) slowDown(it.disk, writeMs);
    await wait(1);
    const bursts = [];
    for (const [held, gap] of [
      [0.4, 0.01],
      [0.25, 0.04],
      [0.63, 0.18],
      [0.3, 0.5],
      [1, 0.001],
      [0.22, 5],
    ]) {
      const from = Math.max(performance.now() - 50, bursts.at(-1)?.[1] ?? 0);
      void it.recorder.send({ type: "record" });
      await wait(held);
      void it.recorder.send({ type: "pause" });
      bursts.push([from, performance.now() + it.microphone.untilNextBuffer()]);
      await wait(gap);
    }
    await it.expectAudio(...bursts.map(([from, to]) => it.microphone.heard(from, to)));
  },
);

test.each([
  ["on leaving", (it) => it.tap("leave")],
  ["in the background", (it) => it.tap("background")],
  ["after 30 s without a take", () => wait(1.1)],
])("the microphone stays open after a take, and closes %s", async (_, strike) => {
  const it = await dictaphone();
  const said = await it.speak(40);
  await wait(29);
  expect(it.microphone.isOn).toBe(true);
  await strike(it);
  expect(it.microphone.isOn).toBe(false);
  await it.expectAudio(said);
});

test("it does not open for a draft that has audio, nor without the permission", async () => {
  expect((await arrived({ seconds: 1 })).microphone.isOn).toBe(false);
  const it = await dictaphone();
  await it.tap("arrive", { isMicrophoneAllowed: false });
  expect([it.microphone.isOn, it.view.isMicrophoneDenied]).toEqual([false, true]);
});

test("where it must close to play, it opens again afterwards", async () => {
  const it = await dictaphone();
  it.microphone.blocksPlayback = true;
  await it.speak(2);
  await it.tap("play");
  expect(it.microphone.isOn).toBe(false);
  await wait(2.1);
  expect(it.microphone.isOn).toBe(true);
});

test("one that died while it waited is opened anew, and nothing is said of it", async () => {
  const it = await dictaphone();
  const first = await it.speak(1);
  it.microphone.stalled = true;
  await wait(3);
  it.microphone.stalled = false;
  expect([it.microphone.isOn, it.view.notice]).toEqual([false, null]);
  await it.expectAudio(first, await it.speak(1));
});

test.each([0, 2.05])(
  "a permission withdrawn %f s into a take is not blamed on a call",
  async (seconds) => {
    const it = await dictaphone();
    await it.tap("record");
    await wait(seconds);
    it.microphone.allowed = false;
    await wait(1);
    expect(it.view).toMatchObject({ phase: "idle", isMicrophoneDenied: true, notice: null });
    expect(it.recording.length).toBe(Math.floor(seconds) * RATE);
  },
);
