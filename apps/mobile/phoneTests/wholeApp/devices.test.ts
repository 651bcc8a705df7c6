import { expect, test } from "@jest/globals";
import { diskWrites, haptics, mic, micStart, storage, system } from "../fakes";
import { pass } from "./support/app";
import { beginLetter, dictate, listen } from "./support/author";
import { see, tap } from "./support/controls";
import { runOffice } from "./support/office";
import { expectPieces } from "./support/samples";

const office = runOffice();

test("a microphone that stalls, and a disk that hangs or fills, end the take and keep it", async () => {
  const { freeBytes } = storage;
  const dictateUntil = (notice: RegExp, fault: () => unknown) =>
    dictate(2, async () => {
      await pass(50);
      fault();
      await pass(2000);
      expect(mic.isOn()).toBe(false);
      await see(notice);
      mic.input = "speech";
      storage.freeBytes = freeBytes;
    });

  await beginLetter(office);
  const takes = [
    await dictateUntil(/microphone was interrupted/, () => (mic.input = "stalled")),
    await dictateUntil(/^Storage is nearly full/, () => (storage.freeBytes = 0)),
    await dictateUntil(/^The storage stopped answering/, () => diskWrites.shut()),
  ];
  diskWrites.open();
  expectPieces(await listen(8), ...takes);
});

test("the start cue is felt only once audio is in the file, and playback keeps the screen on", async () => {
  micStart.shut();
  await beginLetter(office);
  await tap("Record");
  await pass(500);
  diskWrites.shut();
  micStart.open();
  await pass(500);
  expect(haptics.felt).toEqual([]);
  diskWrites.open();
  await pass(2000);
  expect(haptics.felt).toEqual(["heavy"]);

  await tap("Pause", "Jump to start", "Play");
  await pass(500);
  expect(system.staysAwake()).toBe(true);
  await pass(3000);
  expect(system.staysAwake()).toBe(false);
});
