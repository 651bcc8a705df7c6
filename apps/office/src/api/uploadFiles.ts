/** Streams an upload's files to disk, and holds each against the metadata. */

import { createHash } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { UploadMetadata } from "@dictation/protocol";
import { Refusal } from "../refusal";
import { AUDIO_FILE, photoFile } from "../storage/dictationStore";
import { checkAudio, checkPhoto } from "./mediaChecks";
import { badBody, type Parts } from "./multipart";

/** Resolves to the file's SHA-256 once it is flushed. Nothing past the declared size is written. */
async function saveFile(
  chunks: AsyncIterable<Buffer>,
  path: string,
  sizeBytes: number,
  label: string,
): Promise<string> {
  const hash = createHash("sha256");
  async function* measured(): AsyncGenerator<Buffer> {
    let received = 0;
    for await (const chunk of chunks) {
      received += chunk.length;
      if (received > sizeBytes) break;
      hash.update(chunk);
      yield chunk;
    }
    if (received !== sizeBytes) {
      const message = `${label} does not have the declared size of ${sizeBytes} bytes.`;
      throw new Refusal(422, "wrong_size", message);
    }
  }
  await writeFile(path, measured(), { mode: 0o600, flush: true });
  return hash.digest("hex");
}

/** Resolves to the hash of the whole content: the metadata, which names the audio, and the photos. */
export async function receiveFiles(
  parts: Parts,
  metadata: UploadMetadata,
  folder: string,
): Promise<string> {
  // The schema has put the keys in one order, however the sender wrote them.
  const content = createHash("sha256").update(JSON.stringify(metadata));

  const { value: audio } = await parts.next();
  if (audio?.kind !== "file" || audio.name !== "audio") {
    throw badBody('The second part must be the file "audio".');
  }
  const audioPath = join(folder, AUDIO_FILE);
  const sha256 = await saveFile(audio.chunks, audioPath, metadata.audio.sizeBytes, "The audio");
  if (sha256 !== metadata.audio.sha256) {
    throw new Refusal(422, "wrong_hash", "The audio does not have the declared SHA-256 hash.");
  }
  await checkAudio(audioPath, metadata);

  for (const [index, photo] of metadata.attachments.entries()) {
    const label = `Photo ${index + 1}`;
    const filename = photoFile(photo);
    const { value: part } = await parts.next();
    if (part?.kind !== "file" || part.name !== "photo" || part.filename !== filename) {
      throw badBody(`${label} is missing: expected the file "photo" named ${filename}.`);
    }
    const path = join(folder, filename);
    content.update(await saveFile(part.chunks, path, photo.sizeBytes, label));
    await checkPhoto(path, label);
  }

  const { done } = await parts.next();
  if (!done) throw badBody("The body has a part that the metadata does not declare.");
  return content.digest("hex");
}
