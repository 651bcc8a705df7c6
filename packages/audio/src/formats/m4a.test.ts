import { aacFile } from "@dictation/office/testing/aacFile";
import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { expect, test } from "vitest";
import { inspectM4a } from "./m4a";
import { wavHeader } from "./wav";

async function inspect(bytes) {
  const disk = new MemoryDisk();
  await disk.append("audio.m4a", bytes);
  return inspectM4a(disk, "audio.m4a");
}

test("reads the codec and the length", async () => {
  expect(await inspect(await aacFile(6400))).toEqual({ codec: "aac", durationMs: 6400 });
});

test("a file that is cut short anywhere, or is no M4A, is refused", async () => {
  const whole = await aacFile(200);
  for (let length = 0; length < whole.length; length++) {
    await expect(inspect(whole.subarray(0, length))).rejects.toThrow("not complete");
  }
  await expect(inspect(wavHeader(16_000))).rejects.toThrow("not complete");
});
