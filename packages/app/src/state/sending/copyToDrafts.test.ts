import { randomUUID } from "node:crypto";
import { Recording, renderWav } from "@dictation/audio";
import { addTake } from "@dictation/audio/testing/recordings";
import { noise, seededRandom } from "@dictation/audio/testing/signals";
import { expect, test } from "vitest";
import { ACCOUNT, memoryPhone, sent } from "../../../testing/memoryPhone";
import { Recordings } from "../recorder/recordings";
import { copyToDrafts, hasTakes } from "./copyToDrafts";

async function failedLetter() {
  const phone = memoryPhone();
  const { disk } = phone;
  const dictations = await phone.launch();
  const letter = { ...sent("failed"), instruction: "Two copies", errorMessage: "No." };
  const path = `${dictations.folderOf(letter.id)}/photos/a.jpg`;
  letter.attachments = [{ id: randomUUID(), type: "photo", sizeBytes: 2, path }];
  await dictations.add(letter, () => disk.append(path, Uint8Array.of(7, 8)));
  const open = (it) =>
    Recording.open({
      disk,
      folder: dictations.recordingFolderOf(it),
      sampleRate: 16_000,
      limit: 1e7,
    });
  const recording = await open(letter);
  await addTake(recording, { mode: "insert", at: 0 }, noise(32_000, seededRandom(1)));
  await addTake(recording, { mode: "overwrite", at: 8000 }, noise(8000, seededRandom(2)));
  async function soundOf(it) {
    await renderWav((await open(it)).audio(), `${it.id}.wav`);
    return disk.sha256(`${it.id}.wav`);
  }
  const parts = { dictations, disk, recordings: new Recordings(dictations, null, { disk }) };
  return { phone, parts, letter, soundOf };
}

test("a copy is a draft with the same sound, details and photos, and outlives the original", async () => {
  const { phone, parts, letter, soundOf } = await failedLetter();
  const [sound, copyId] = [await soundOf(letter), randomUUID()];
  await copyToDrafts(parts, letter.id, copyId);
  expect(parts.dictations.get(letter.id)).toMatchObject({
    state: "failed",
    delivery: { wasCopied: true },
  });
  await parts.dictations.remove(letter.id);

  const [copy] = (await phone.launch()).all();
  expect(copy).toMatchObject({
    id: copyId,
    state: "draft",
    instruction: "Two copies",
    delivery: null,
    errorMessage: null,
  });
  expect(await soundOf(copy)).toBe(sound);
  expect([...phone.disk.bytesOf(copy.attachments[0].path)]).toEqual([7, 8]);
});

test("without room for a copy it says so, and leaves nothing behind", async () => {
  const { phone, parts, letter } = await failedLetter();
  const before = await phone.disk.list(ACCOUNT);
  phone.disk.free = 50_000;
  await expect(copyToDrafts(parts, letter.id, randomUUID())).rejects.toThrow(/free storage/);
  expect(await phone.disk.list(ACCOUNT)).toEqual(before);
});

test("there is nothing to copy once the takes have gone to make room", async () => {
  const { parts, letter } = await failedLetter();
  expect(await hasTakes(parts, letter)).toBe(true);
  await parts.dictations.removeTakes(letter.id);
  expect(await hasTakes(parts, letter)).toBe(false);
});
