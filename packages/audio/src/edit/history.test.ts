import { expect, test } from "vitest";
import { RATE, dictaphone, wait } from "../../testing/dictaphone";

test("a long take that was undone by mistake stays behind further Undos, also after a restart", async () => {
  const first = await dictaphone({ seconds: 2 });
  const [one, two] = [await first.speak(10), await first.speak(6)];
  await first.tap("undo");
  await first.tap("undo");
  const later = await first.speak(1);
  await first.tap("close");

  const it = await dictaphone({ disk: first.disk });
  const states = [[later], [], [one], [one, two], [one], []];
  for (const takes of states.slice(1)) {
    await it.tap("undo");
    await it.expectAudio(first.old(), ...takes);
  }
  for (const takes of states.reverse().slice(1)) {
    await it.tap("redo");
    await it.expectAudio(first.old(), ...takes);
  }
});

test("a short one is let go, so that Undo stays simple", async () => {
  const it = await dictaphone({ seconds: 2 });
  await it.speak(15);
  await it.tap("undo");
  await it.speak(1);
  await it.tap("undo");
  await it.tap("undo");
  await it.expectAudio();
});

test.each(["undo", "cut"])(
  "%s while a take is still starting leaves the earlier audio and the marks, and says so",
  async (key) => {
    const it = await dictaphone({ seconds: 5 });
    it.microphone.startDelayMs = 500;
    await it.mark(1, 2);
    await it.tap("record");
    await wait(0.3);
    await it.tap(key);
    expect(it.view).toMatchObject({
      marks: { start: RATE, end: 2 * RATE },
      report: { action: "record", added: 0 },
    });
    await it.expectAudio(it.old());
  },
);
