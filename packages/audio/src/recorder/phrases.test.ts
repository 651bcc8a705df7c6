import { describe, expect, test } from "vitest";
import { RATE, dictaphone, wait } from "../../testing/dictaphone";
import { noise, speechAndPauses, tone } from "../../testing/signals";
import { selectionOf } from "./phrases";

/** Phrases at 0–3, 4–7, 8–11 and 12–15 s, so their bounds are at 3.5, 7.5 and 11.5 s. */
const letter = () => dictaphone({ original: speechAndPauses(RATE, 3, 1, 3, 1, 3, 1, 3) });

function selected({ view }) {
  const range = selectionOf(view);
  return range && [range.from, range.to].map((at) => Math.round((10 * at) / RATE) / 10);
}

function willSay({ microphone }, ...seconds) {
  const said = speechAndPauses(RATE, ...seconds);
  let at = 0;
  microphone.source = (length) => said.slice(at, (at += length));
}

describe("the selection", () => {
  test("is the last phrase at the end, and the phrase that a pause step lands on", async () => {
    const it = await letter();
    const seen = [selected(it)];
    for (const direction of [-1, -1, -1, -1, 1]) {
      await it.tap("stepPause", { direction });
      seen.push(selected(it));
    }
    expect(seen.map(String)).toEqual([
      "11.5,15",
      "11.5,15",
      "7.5,11.5",
      "3.5,7.5",
      "0,3.5",
      "3.5,7.5",
    ]);
  });

  test.each([
    [6.5, [3.5, 7.5]],
    [7.8, [3.5, 7.5]],
    [8.35, [3.5, 7.5]],
    [8.5, [7.5, 11.5]],
  ])("allows for a late tap while playing at %f s, and Stop keeps it", async (at, expected) => {
    const it = await letter();
    await it.seek(5);
    await it.tap("play");
    await wait(at - 5);
    expect(selected(it)).toEqual(expected);
    await it.tap("stop");
    expect(selected(it)).toEqual(expected);
  });

  test("is never a phrase that playback began after", async () => {
    const it = await letter();
    await it.seek(9);
    await it.tap("stepPause", { direction: -1 });
    await it.tap("play");
    await wait(0.6);
    expect(selected(it)).toEqual([7.5, 11.5]);
  });

  test("allows the same time by the clock at double speed", async () => {
    const it = await letter();
    await it.seek(5);
    await it.tap("speed", { speed: 2 });
    await it.tap("play");
    await wait(1.85);
    await it.tap("stop");
    expect([it.view.cursor / RATE, selected(it)]).toEqual([8.7, [3.5, 7.5]]);
  });

  test("is the phrase just spoken during a take and after it, also after a long think", async () => {
    const it = await letter();
    willSay(it, 2, 1, 2, 50);
    await it.seek(3.5);
    await it.tap("record");
    await wait(1.55);
    expect(selected(it)).toEqual([3.5, 5]);
    await wait(43.4);
    await it.tap("pause");
    expect(selected(it)).toEqual([6, 48.5]);
  });

  test("after a take that no pause parts from older words, holds none of them", async () => {
    const it = await letter();
    await it.seek(5);
    await it.speak(1);
    expect(selected(it)).toEqual([5, 6]);
  });

  test.each(["cut", "sayAgain"])(
    "is not guessed with no pause in 30 s: %s asks for marks",
    async (key) => {
      const it = await dictaphone({ original: tone(45 * RATE, 440, RATE) });
      await it.tap(key);
      expect(it.view).toMatchObject({ phase: "idle", notice: "needsMarks" });
      await it.tap("stepPause", { direction: -1 });
      expect(it.view.cursor).toBe(15 * RATE);
      await it.expectAudio(it.old());
    },
  );
});

describe("Say again", () => {
  async function onThirdPhrase() {
    const it = await letter();
    await it.seek(9);
    const { from, to } = selectionOf(it.view);
    return { it, head: it.old(0, from / RATE), tail: it.old(to / RATE) };
  }

  test.each([1, 9])(
    "replaces the phrase and nothing else with %i s, as one step",
    async (seconds) => {
      const { it, head, tail } = await onThirdPhrase();
      await it.tap("sayAgain");
      await wait(0.5);
      await it.expectAudio(head, await it.speak(seconds), tail);
      expect(it.view.report).toMatchObject({ action: "replace", added: seconds * RATE });
      await it.tap("undo");
      await it.expectAudio(it.old());
    },
  );

  test.each([false, true])(
    "plays 2 s up to the last word, and cues once audio is in the file (microphone closed to play: %s)",
    async (blocksPlayback) => {
      const { it } = await onThirdPhrase();
      Object.assign(it.microphone, { blocksPlayback, startDelayMs: 250 });
      const atCue = [];
      it.onCue.mockImplementation(() => atCue.push(it.view.cursor - it.view.take.placement.at));
      await it.tap("sayAgain");
      await wait(1.9);
      expect([it.view.phase, it.microphone.isOn, atCue]).toEqual(["leadIn", !blocksPlayback, []]);
      expect(it.view.cursor / RATE).toBeCloseTo(7.15, 0);
      await wait(0.6);
      expect([it.view.phase, it.speaker.heard.length]).toEqual(["recording", 2 * RATE]);
      expect(atCue[0]).toBeGreaterThan(0);
    },
  );

  test("reaches a phrase further back with each tap, as far as the start", async () => {
    const { it, tail } = await onThirdPhrase();
    const seen = [];
    for (let taps = 0; taps < 4; taps++) {
      await it.tap("sayAgain", { waitsForKey: true });
      await wait(0.3);
      seen.push(selected(it)[0]);
    }
    expect(seen).toEqual([7.5, 3.5, 0, 0]);
    await it.expectAudio(await it.speak(1), tail);
  });

  test("with push-to-talk waits for the key", async () => {
    const { it, head, tail } = await onThirdPhrase();
    await it.tap("sayAgain", { waitsForKey: true });
    await wait(10);
    expect([it.view.phase, it.onCue.mock.calls]).toEqual(["awaitingKey", []]);
    await it.expectAudio(head, await it.speak(2), tail);
  });

  test("during a take replaces the phrase just spoken, and can be done over and over", async () => {
    const it = await dictaphone();
    willSay(it, 2, 1, 60);
    await it.tap("record");
    await wait(4.95);
    const first = it.microphone.heard(0);
    await it.tap("sayAgain");
    const { from } = selectionOf(it.view);
    expect(selected(it)).toEqual([2.5, 5]);
    await it.speak(3);
    await it.tap("sayAgain");
    await it.expectAudio(first.subarray(0, from), await it.speak(1));
  });

  test.each([
    ["no audio", (it) => (it.microphone.stalled = true), "nothingRecorded"],
    [
      "only the room",
      (it) => (it.microphone.source = (n) => noise(n, it.microphone.random, 40)),
      "nothingSaid",
    ],
  ])("changes nothing if the take holds %s", async (_, spoil, notice) => {
    const { it } = await onThirdPhrase();
    spoil(it);
    await it.tap("sayAgain");
    await it.speak(2);
    expect([it.view.notice, selected(it)]).toEqual([notice, [7.5, 11.5]]);
    await it.expectAudio(it.old());
  });

  test.each([
    ["Stop", (it) => it.tap("stop")],
    ["Undo", (it) => it.tap("undo")],
    ["a call", (it) => it.speaker.interrupt()],
  ])("is called off by %s during the lead-in", async (_, strike) => {
    const { it } = await onThirdPhrase();
    await it.tap("sayAgain");
    await wait(1);
    await strike(it);
    await wait(5);
    expect(it.view.phase).toBe("idle");
    await it.expectAudio(it.old());
  });

  test("cut short by a kill returns in the phrase's place", async () => {
    const { it, head, tail } = await onThirdPhrase();
    await it.tap("sayAgain");
    await it.tap("record");
    await wait(1.55);
    const relaunched = await dictaphone({ disk: it.disk.snapshot() });
    await relaunched.expectAudio(head, it.microphone.heard(0), tail);
  });

  test("is allowed in a full recording, up to the room that it makes", async () => {
    const it = await dictaphone({ seconds: 10, limitSeconds: 10 });
    await it.mark(2, 4);
    await it.tap("sayAgain");
    await it.expectAudio(it.old(0, 2), (await it.speak(3)).subarray(0, 2 * RATE), it.old(4));
  });
});

test.each(["insert", "overwrite"])(
  "with both marks, Record replaces the range in %s mode",
  async (mode) => {
    const it = await letter();
    await it.tap("mode", { mode });
    await it.mark(2, 5);
    await it.expectAudio(it.old(0, 2), await it.speak(1), it.old(5));
  },
);

describe("Cut phrase", () => {
  test("while playing takes the phrase just heard, and playing goes on with the next", async () => {
    const it = await letter();
    await it.seek(5);
    const { from, to } = selectionOf(it.view);
    await it.tap("play");
    await wait(3.3);
    await it.tap("cut");
    expect(it.view).toMatchObject({
      phase: "playing",
      report: { action: "cut", removed: to - from },
    });
    expect(it.view.cursor / RATE).toBeCloseTo(3.5, 1);
    await it.expectAudio(it.old(0, from / RATE), it.old(to / RATE));
  });

  test("selects the next phrase whatever the pauses were, and a bouncing thumb leaves that", async () => {
    const it = await dictaphone({ original: speechAndPauses(RATE, 2, 0.4, 2, 3, 2) });
    await it.seek(3);
    await it.tap("cut");
    await wait(0.15);
    await it.tap("cut");
    expect(selected(it)[1]).toBeCloseTo(4.7, 1);
    await wait(0.5);
    await it.tap("cut");
    expect(it.recording.length / RATE).toBeCloseTo(2.35, 1);
  });
});
