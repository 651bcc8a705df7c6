/** Without fsync, a power cut can leave any recent file empty, short or zeroed. */

import { NewerFormatError } from "@dictation/storage";
import fc from "fast-check";
import { expect, test } from "vitest";
import { RATE, dictaphone, wait } from "../../testing/dictaphone";
import { samplesOf } from "../../testing/recordings";
import { firstDifference, joined } from "../../testing/signals";
import { durationMsOf, freezeEdits, frozenAudio } from "./frozenEdits";
import { Recording } from "./recording";

const DAMAGES = {
  empty: () => new Uint8Array(),
  short: (bytes) => bytes.slice(0, Math.max(bytes.length >> 1, bytes.length - 4096)),
  zeroed: (bytes) => new Uint8Array(bytes.length),
  zeroedEnd: (bytes) => bytes.slice().fill(0, bytes.length >> 1),
};

function damage(disk, path, how) {
  disk.files.set(path, DAMAGES[how](disk.bytesOf(path)));
}

const newest = (disk, folder) => [...disk.files.keys()].findLast((path) => path.includes(folder));
const isSame = (a, b) => firstDifference(a, [b], 0) === null;

async function eightSecondsLessFive() {
  const it = await dictaphone();
  await it.speak(8);
  await it.mark(2, 7);
  await it.tap("cut");
  return it;
}

test("a sent dictation is rendered from its frozen list, whatever became of the saved one", async () => {
  const { recording, disk, place } = await eightSecondsLessFive();
  const sent = { frozenEdits: await freezeEdits(recording), durationMs: 3000 };
  damage(disk, newest(disk, "edits"), "empty");
  expect((await frozenAudio(await Recording.open(place), sent)).list).toEqual(
    recording.history.list,
  );
});

test("one that holds only its length goes if that is right, and fails openly if not", async () => {
  const { recording, disk, place } = await eightSecondsLessFive();
  expect((await frozenAudio(recording, { durationMs: 3000 })).envelope.length).toBe(3 * RATE);
  await expect(frozenAudio(recording, { durationMs: 2000 })).rejects.toThrow("last edit was lost");
  damage(disk, newest(disk, "edits"), "empty");
  await expect(frozenAudio(await Recording.open(place), { durationMs: 3000 })).rejects.toThrow(
    "last edit was lost",
  );
});

test("a draft's lost edit is told until the author has seen it", async () => {
  const { disk, place } = await eightSecondsLessFive();
  damage(disk, newest(disk, "edits"), "empty");
  await Recording.open(place);
  const it = await dictaphone({ disk });
  expect(it.view).toMatchObject({ notice: "mishaps", mishaps: { loss: "edit" } });
  await it.tap("close");
  expect((await dictaphone({ disk })).view.notice).toBeNull();
});

test.each(Object.keys(DAMAGES))(
  "a noted take returns whole though its peaks are %s",
  async (how) => {
    const first = await dictaphone();
    await first.tap("record");
    await wait(60.05);
    const disk = first.disk.snapshot();
    damage(disk, newest(disk, "peaks"), how);
    const it = await dictaphone({ disk });
    await it.tap("close");
    await it.expectAudio(first.microphone.heard(0));
    expect(it.view.envelope.peakAt(59 * RATE)).toBe(first.view.envelope.peakAt(59 * RATE));
  },
);

test("with a take 4 KB short, the rest plays and can be sent, and the author is told where", async () => {
  const first = await dictaphone({ seconds: 3 });
  const second = await first.speak(2);
  const sentBefore = { frozenEdits: await freezeEdits(first.recording), durationMs: 5000 };
  damage(first.disk, "draft/takes/0.wav", "short");

  const it = await dictaphone({ disk: first.disk });
  await it.seek(0);
  const gap = { from: 3 * RATE - 2048, to: 3 * RATE };
  expect(it.view).toMatchObject({ notice: "mishaps", mishaps: { missing: [gap] } });
  await it.tap("play");
  await wait(6);
  const rest = joined(first.old().subarray(0, gap.from), new Int16Array(2048));
  expect(firstDifference(it.speaker.heard, [rest, second], 80)).toBeNull();

  await expect(frozenAudio(it.recording, sentBefore)).rejects.toThrow("audio was lost");
  const sentAfter = { frozenEdits: await freezeEdits(it.recording), durationMs: 5000 };
  expect((await frozenAudio(it.recording, sentAfter)).envelope.length).toBe(5 * RATE);
});

test("a list that a newer app wrote is left untouched", async () => {
  const { disk, place } = await dictaphone({ seconds: 1 });
  await disk.append("draft/edits/9.json", Buffer.from('{"version":2}'));
  const files = new Map(disk.files);
  await expect(Recording.open(place)).rejects.toThrow(NewerFormatError);
  expect([...disk.files].every(([path, bytes]) => files.get(path) === bytes)).toBe(true);
  expect(disk.files.size).toBe(files.size);
});

test("cut audio is never sent, intact audio never deleted, and a loss never silent", async () => {
  const sampleRate = 2000;
  const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const step = fc.tuple(
    fc.constantFrom("insert", "overwrite", "sayAgain", "cut", "deleteAll", "undo", "redo"),
    share,
    share,
  );
  const harm = fc.tuple(fc.nat(), fc.constantFrom(...Object.keys(DAMAGES)));
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 1, maxLength: 6 }),
    fc.array(harm, { minLength: 1, maxLength: 4 }),
    fc.boolean(),
    async (steps, harms, isInMidTake) => {
      const it = await dictaphone({ seconds: 3, sampleRate });
      for (const [key, a, b] of steps) {
        const seconds = it.recording.length / sampleRate;
        const isTake = key === "insert" || key === "overwrite";
        await (isTake ? it.seek(a * seconds) : it.mark(a * seconds, b * seconds));
        await (isTake ? it.tap("mode", { mode: key }) : it.tap(key));
        if (isTake || key === "sayAgain") await it.speak(0.6);
      }
      const sent = {
        frozenEdits: await freezeEdits(it.recording),
        durationMs: durationMsOf(it.recording),
      };
      if (isInMidTake) await it.tap("record").then(() => wait(1.25));
      const open = (disk) => Recording.open({ ...it.place, disk });
      const unharmed = await open(it.disk.snapshot());
      const whole = await samplesOf(unharmed);

      const disk = it.disk.snapshot();
      const paths = [...disk.files.keys()];
      const harmed = harms.map(([index]) => paths[index % paths.length]);
      harms.forEach(([, how], i) => damage(disk, harmed[i], how));
      await it.tap("close");
      // Once in the background at launch, and then by the author.
      await open(disk);
      const found = await open(disk);

      await found.findMissing();
      const { recovered, loss, missing } = found.mishaps;
      const isTold =
        loss !== undefined || missing.length > 0 || recovered !== unharmed.mishaps.recovered;
      expect(isTold || isSame(await samplesOf(found), whole)).toBe(true);

      for (const record of isInMidTake ? [] : [sent, { durationMs: sent.durationMs }]) {
        const audio = await frozenAudio(found, record).catch(() => null);
        expect(!audio || isSame(await samplesOf(found, audio.list), whole)).toBe(true);
      }

      await found.tidy();
      const wanted = unharmed.history.list.map(({ take }) => `draft/takes/${take}.wav`);
      expect(wanted.filter((path) => !harmed.includes(path) && !disk.files.has(path))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 400 });
});
