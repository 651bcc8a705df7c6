import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { expect, test } from "vitest";
import { dictaphone } from "../../testing/dictaphone";

// Users hold files like these. Never change them to fit the code.
const HEADER =
  "524946462400000057415645666d74201000000001000100803e0000007d0000020010006461746100000000";
const EDITS = `{"version":1,"history":{
  "list":[{"take":0,"start":400,"length":1200}],
  "undo":[{"at":0,"length":0,"segments":[{"take":0,"start":0,"length":400}],"cursor":400}],
  "redo":[]},"nextTake":11,"pending":{"mode":"overwrite","at":1000},"recoveredTo":null}`;

test("a version 1 recording opens with its peaks, its history and its unfinished take", async () => {
  const first = new Int16Array(1600).map((_, i) => i + 1);
  const second = new Int16Array(800).fill(-7);
  const disk = new MemoryDisk();
  const wav = (samples) => Buffer.concat([Buffer.from(HEADER, "hex"), Buffer.from(samples.buffer)]);
  await disk.append("draft/edits/4.json", Buffer.from(EDITS));
  await disk.append("draft/takes/0.wav", wav(first));
  await disk.append("draft/takes/11.wav", wav(second));
  await disk.append(
    "draft/peaks",
    Uint8Array.of(125, 142, 152, 159, 164, 169, 173, 176, 179, 181, 0),
  );

  const it = await dictaphone({ disk });
  await it.expectAudio(first.subarray(400, 1400), second);
  expect([0, 1000].map(it.view.envelope.peakAt)).toEqual([152, 49]);
  await it.tap("undo");
  await it.tap("undo");
  await it.expectAudio(first);
});
