import fc from "fast-check";
import { expect, test } from "vitest";
import { dictaphone, wait } from "../../testing/dictaphone";
import { samplesOf } from "../../testing/recordings";
import { speechAndPauses } from "../../testing/signals";

const RATE = 2000;
const original = speechAndPauses(RATE, 2, 0.5, 2, 1, 2, 0.5, 2);
const oneOf = fc.constantFrom;
const position = fc.double({ min: -RATE, max: 14 * RATE, noNaN: true });
const command = fc.oneof(
  fc.record({ type: oneOf("record", "pause") }),
  fc.record({
    type: oneOf(
      "record",
      "play",
      "stop",
      "hearRange",
      "hearJoin",
      "release",
      "background",
      "leave",
    ),
  }),
  fc.record({ type: oneOf("sayAgain"), waitsForKey: fc.boolean() }),
  fc.record({ type: oneOf("cut", "deleteAll", "undo", "redo", "dismissNotice") }),
  fc.record({ type: oneOf("skip", "jump", "stepPause", "hold"), direction: oneOf(-1, 1) }),
  fc.oneof(
    fc.record({ type: oneOf("seek"), to: position }),
    fc.record({ type: oneOf("mode"), mode: oneOf("insert", "overwrite") }),
    fc.record({ type: oneOf("speed"), speed: oneOf(1, 1.5, 2) }),
    fc.record({ type: oneOf("arrive"), isMicrophoneAllowed: oneOf(true) }),
    fc.record({ type: oneOf("mark"), edge: oneOf("start", "end") }),
    fc.record({
      type: oneOf("setMarks"),
      marks: fc.record({ start: position, end: fc.option(position) }),
    }),
  ),
);
const taps = fc.array(fc.tuple(command, oneOf(0, 0, 0.005, 0.04, 0.15, 0.7, 2.5)), {
  minLength: 20,
  maxLength: 60,
});

test("any taps at any speed leave a sane recorder, and undo leads back to the start", async () => {
  const property = fc.asyncProperty(taps, async (steps) => {
    const it = await dictaphone({ original, limitSeconds: 11, sampleRate: RATE });
    it.microphone.blocksPlayback = true;
    const faults = [];
    it.recorder.subscribe(() => {
      const { phase, cursor, envelope, marks, notice, phrase } = it.view;
      const checks = {
        cursorInside: Number.isInteger(cursor) && cursor >= 0 && cursor <= envelope.length,
        withinLimit: envelope.length <= 11 * RATE,
        marksInOrder: (marks.start ?? 0) <= (marks.end ?? envelope.length),
        phraseInside:
          !phrase || (0 <= phrase.from && phrase.from < phrase.to && phrase.to <= envelope.length),
        alwaysASelection: phase !== "idle" || (phrase === null) === (envelope.length === 0),
        oneDeviceAtMost: it.microphone.isOn + it.speaker.queues <= 1,
        recordingIsReal: phase !== "recording" || it.microphone.delivered.length > 0,
        idleIsSilent: phase !== "idle" || it.speaker.queues === 0,
        noFailure: !notice?.endsWith("Failed"),
      };
      faults.push(...Object.keys(checks).filter((name) => !checks[name]));
    });

    for (const [tap, pause] of steps) {
      void it.recorder.send(tap);
      if (pause) await wait(pause);
    }
    await it.tap("leave");
    expect([it.view.phase, it.microphone.isOn]).toEqual(["idle", false]);
    await it.expectAudio(await samplesOf(it.recording));

    while (it.recording.history.undo.length > 1) await it.tap("undo");
    expect(faults).toEqual([]);
    // The taps may have undone the earlier audio itself, and then edited.
    if (it.recording.history.list[0]?.take === 0) await it.expectAudio(it.old());
  });
  await fc.assert(property, { seed: 2027, numRuns: 150 });
});

test("a closed recorder does not start the microphone", async () => {
  const it = await dictaphone();
  await it.tap("close");
  await it.tap("record");
  expect([it.view.phase, it.microphone.isOn]).toEqual(["closed", false]);
});
