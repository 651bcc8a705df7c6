import { RATE, dictaphone, wait } from "@dictation/audio/testing/dictaphone";
import { expect, test } from "vitest";
import { mishapText, reviewTexts } from "./noticeWording";
import { reportText } from "./statusWording";

test("each edit, undo and redo says what it did", async () => {
  const it = await dictaphone({ seconds: 490, sampleRate: 1000 });
  const steps = [
    [() => it.speak(2), "Recorded 2.0 s"],
    [() => it.tap("deleteAll"), "Deleted 8:12"],
    [() => it.tap("undo"), "Brought back 8:12"],
    [() => it.seek(5).then(() => it.speak(1.5)), "Inserted 1.5 s"],
    [() => it.tap("undo"), "Took back 1.5 s"],
    [() => it.tap("redo"), "Put back 1.5 s"],
    [() => it.mark(1, 5.2).then(() => it.tap("cut")), "Cut 4.2 s"],
    [() => it.tap("undo").then(() => it.tap("redo")), "Cut 4.2 s again"],
    [() => it.mark(1, 4).then(() => it.speak(1)), "Replaced 3.0 s with 1.0 s"],
    [() => it.tap("mode", { mode: "overwrite" }).then(() => it.speak(1)), "Overwrote 1.0 s"],
    [() => it.speak(0.1), "Nothing was recorded"],
  ];
  for (const [step, text] of steps) {
    await step();
    expect(reportText(it.view.report, 1000)).toBe(text);
  }
});

test("the recovery notice says how much came back", async () => {
  const killed = await dictaphone({ seconds: 3 });
  await killed.tap("record");
  await wait(4.25);
  const { view } = await dictaphone({ disk: killed.disk.snapshot() });
  expect(mishapText(view.mishaps, RATE)).toContain("4.2 s was recovered");
});

test("the Send summary says where audio is missing, and that there is no speech", () => {
  const missing = [7, 70].map((at) => ({ from: at * RATE, to: at * RATE + 2048 }));
  expect(reviewTexts({ hasSpeech: false, mishaps: { missing }, sampleRate: RATE })).toEqual([
    "0.1 s of audio is missing at 0:07.0, and more in 1 later place. It plays as silence.",
    "No speech can be heard in this recording. Listen before you send it.",
  ]);
});
