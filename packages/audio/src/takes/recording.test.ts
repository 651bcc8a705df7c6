import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { expect, test, vi } from "vitest";
import { RATE, dictaphone, wait } from "../../testing/dictaphone";
import { addTake, samplesOf } from "../../testing/recordings";
import { firstDifference, noise, seededRandom, speechAndPauses } from "../../testing/signals";
import { removal } from "../edit/editList";
import { edit, redo, undo } from "../edit/history";
import { BYTE, BYTES_PER_PEAK } from "../waveform/measure";
import { pausesBetween } from "../waveform/pauses";
import { Recording } from "./recording";

const storedLevels = (disk) =>
  disk.bytesOf("draft/peaks-3").filter((_, i) => i % BYTES_PER_PEAK !== BYTE.verdict);

test.each([16_000, 44_100])(
  "1,000 random edits, undos and reloads at %i Hz match a plain array",
  async (sampleRate) => {
    const random = seededRandom(sampleRate);
    const upTo = (most) => Math.round(random() * most);
    const place = { disk: new MemoryDisk(), folder: "draft", sampleRate, limit: Infinity };
    let recording = await Recording.open(place);

    // The model holds each sample's index in one long tape. A gap between takes makes each join show.
    const tape = noise(3_000_000, random);
    let tapeUsed = 0;
    let model = [];
    let past = [];
    let future = [];
    const modelParts = () => {
      const starts = [];
      model.forEach((index, i) => index !== model[i - 1] + 1 && starts.push(i));
      return starts.map((start, i) =>
        tape.subarray(model[start], model[(starts[i + 1] ?? model.length) - 1] + 1),
      );
    };
    const modelEdit = (at, removed, added) => {
      [past, future] = [[...past, model].slice(-100), []];
      model = model.slice(0, at).concat(added, model.slice(at + removed));
    };

    for (let step = 0; step < 1000; step++) {
      const at = upTo(model.length);
      const length = 1 + upTo(random() < 0.2 ? 20 : 0.08 * sampleRate);
      const choice = random();
      if (choice < 0.4) {
        const mode = choice < 0.25 ? "insert" : "overwrite";
        const replaces = choice < 0.1 ? upTo(Math.min(model.length - at, 2 * length)) : 0;
        await addTake(
          recording,
          { mode, at, replaces },
          tape.subarray(tapeUsed, tapeUsed + length),
        );
        modelEdit(
          at,
          mode === "insert" ? replaces : length,
          Array.from({ length }, (_, i) => tapeUsed + i),
        );
        tapeUsed += length + 1;
      } else if (choice < 0.65) {
        const range = choice < 0.41 ? { from: 0, to: model.length } : { from: at, to: at + length };
        await recording.change(edit(recording.history, removal(range), at, sampleRate).history);
        modelEdit(range.from, range.to - range.from, []);
      } else if (choice < 0.8 && past.length > 0) {
        await recording.change(undo(recording.history).history);
        future.push(model);
        model = past.pop();
      } else if (choice < 0.92 && future.length > 0) {
        await recording.change(redo(recording.history).history);
        past.push(model);
        model = future.pop();
      } else {
        await recording.tidy();
        recording = await Recording.open(place);
      }
      const difference = firstDifference(
        await samplesOf(recording),
        modelParts(),
        0.005 * sampleRate,
      );
      expect(difference, `step ${step}`).toBeNull();
      expect([recording.history.undo.length, recording.history.redo.length]).toEqual([
        past.length,
        future.length,
      ]);
    }
  },
);

test.each([null, 48_000])(
  "a kill in the middle of any write loses no more than that write (capturing at %s)",
  async (rate) => {
    const it = await dictaphone({ seconds: 2 });
    it.microphone.rate = rate;
    let kills = [];
    const { append, remove } = MemoryDisk.prototype;
    it.disk.append = (path, bytes) => {
      const torn = it.disk.snapshot();
      void torn.append(path, bytes.subarray(0, (bytes.length >> 1) | 1));
      kills.push(...[it.disk.snapshot(), torn].map((disk) => ({ disk, shown: it.view.cursor })));
      return append.call(it.disk, path, bytes);
    };
    it.disk.remove = (path) => {
      kills.push({ disk: it.disk.snapshot(), shown: it.view.cursor });
      return remove.call(it.disk, path);
    };

    /** `takeAt` is given for an action that records there, and `tailAt` unless it overwrites. */
    async function survives(action, takeAt, tailAt) {
      const before = await samplesOf(it.recording);
      kills = [];
      await action();
      const after = await samplesOf(it.recording);
      expect(kills.length).toBeGreaterThan(1);
      for (const { disk, shown } of kills) {
        const reopened = await Recording.open({ ...it.place, disk });
        const found = await samplesOf(reopened);
        const isAfter = firstDifference(found, [after], 0) === null;
        const end = reopened.recoveredTo;
        if (end === null) {
          expect(isAfter || firstDifference(found, [before], 0) === null).toBe(true);
          expect(isAfter || takeAt === undefined || shown === takeAt).toBe(true);
          continue;
        }
        const tail = before.subarray(tailAt ?? end);
        expect(end).toBeGreaterThanOrEqual(shown);
        expect(
          firstDifference(found.subarray(0, end - 80), [after.subarray(0, end - 80)], 0),
        ).toBeNull();
        expect(firstDifference(found.subarray(end + 80), [tail.subarray(80)], 0)).toBeNull();
        await reopened.change(undo(reopened.history).history);
        expect(firstDifference(await samplesOf(reopened), [before], 0)).toBeNull();
      }
    }

    await it.seek(1);
    await survives(() => it.speak(1.3), RATE, RATE);
    await it.mark(2, 2.75);
    await it.tap("sayAgain");
    await survives(() => it.speak(0.5), 2 * RATE, 2.75 * RATE);
    await it.tap("mode", { mode: "overwrite" });
    await it.seek(0.25);
    await survives(() => it.speak(0.5), 0.25 * RATE);
    await it.mark(0.5, 1.5);
    for (const type of [
      "cut",
      "deleteAll",
      "undo",
      "undo",
      "undo",
      "redo",
      "undo",
      "deleteAll",
      "undo",
      "close",
    ]) {
      await survives(() => it.tap(type));
    }
  },
);

test("a recovered take is announced until the author has seen it, and only its end is scanned", async () => {
  const first = await dictaphone();
  await first.tap("record");
  await wait(30.55);
  const disk = first.disk.snapshot();
  const read = vi.spyOn(disk, "read");
  await Recording.open({ ...first.place, disk });
  expect(read.mock.calls.reduce((sum, call) => sum + call[2].length, 0)).toBeLessThan(5 * RATE);

  const second = await dictaphone({ disk });
  expect(second.view).toMatchObject({
    notice: "mishaps",
    mishaps: { recovered: 30.5 * RATE },
    cursor: 30.5 * RATE,
    canUndo: true,
  });
  await second.tap("close");
  expect((await dictaphone({ disk })).view.notice).toBeNull();
});

test("a take goes only when neither the list nor the history refers to it", async () => {
  const it = await dictaphone({ seconds: 1 });
  await it.speak(1);
  await it.tap("undo");
  await it.recording.tidy();
  expect(await it.disk.list("draft/takes")).toHaveLength(2);
  await it.tap("deleteAll");
  await it.tap("close");
  expect(await it.disk.list("draft/takes")).toEqual(["0.wav"]);
});

test("with every edit list lost, all takes return in the order they were spoken", async () => {
  const it = await dictaphone({ seconds: 2 });
  await it.seek(1);
  const later = await it.speak(1);
  await it.disk.remove("draft/edits");
  const reopened = await dictaphone({ disk: it.disk });
  expect(reopened.view.notice).toBe("mishaps");
  await reopened.expectAudio(it.old(), later);
});

test("a list that cannot be read just now is not replaced", async () => {
  const it = await dictaphone({ seconds: 2 });
  const files = [...it.disk.files.keys()];
  vi.spyOn(it.disk, "read").mockRejectedValue(new Error("EIO"));
  await expect(Recording.open(it.place)).rejects.toThrow("EIO");
  expect([...it.disk.files.keys()]).toEqual(files);
});

test.each([0, 150, 250])("peaks lost after the first %i are scanned again", async (kept) => {
  const it = await dictaphone({ seconds: 2 });
  await it.speak(1);
  const levels = storedLevels(it.disk);
  it.disk.files.set("draft/peaks-3", it.disk.bytesOf("draft/peaks-3").slice(0, kept));
  await Recording.open(it.place);
  expect(storedLevels(it.disk)).toEqual(levels);
});

test("peaks without verdicts are taken over with no scan, and give the same pauses", async () => {
  const it = await dictaphone({ original: speechAndPauses(RATE, 2, 1, 2, 0.6, 2) });
  const disk = it.disk.snapshot();
  const levels = storedLevels(disk);
  disk.files.set("draft/peaks-2", levels);
  await disk.remove("draft/peaks-3");
  const read = vi.spyOn(disk, "read");
  const { envelope } = (await Recording.open({ ...it.place, disk })).audio();
  expect(read.mock.calls.filter(([path]) => path.endsWith(".wav"))).toEqual([]);
  const pauses = pausesBetween(envelope, 0, envelope.length);
  expect(pauses.map(({ bound }) => (bound / RATE).toFixed(1))).toEqual(["2.5", "5.3"]);
  expect([storedLevels(disk), disk.files.has("draft/peaks-2")]).toEqual([levels, false]);
});

test("opening, editing and stepping read no audio, and playing reads only a window", async () => {
  const { disk } = await dictaphone({ seconds: 300 });
  await wait(0);
  const read = vi.spyOn(disk, "read");
  const audioRead = () =>
    read.mock.calls
      .filter(([path]) => path.endsWith(".wav"))
      .reduce((sum, call) => sum + call[2].length / 2, 0);
  const it = await dictaphone({ disk });
  await wait(0);
  // The check that the take's end is intact.
  expect(audioRead()).toBe(0.01 * RATE);
  read.mockClear();
  await it.mark(100, 200);
  await it.tap("cut");
  await it.tap("undo");
  await it.tap("stepPause", { direction: -1 });
  expect(audioRead()).toBe(0);
  await it.tap("play");
  expect(audioRead()).toBe(RATE);
});
