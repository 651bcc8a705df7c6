/** Writes an upload's whole body to one file, since the phones' uploader sends nothing else. */

import type { Disk } from "@dictation/storage";
import type { Upload } from "./officeApi";
import { OfficeError } from "./officeError";

const CHUNK_BYTES = 1024 * 1024;

interface Part {
  head: string;
  file?: { path: string; sizeBytes: number; damaged(): OfficeError };
}

export function contentTypeOf(upload: Upload): string {
  return `multipart/form-data; boundary=${boundaryOf(upload)}`;
}

export function damagedAudio(): OfficeError {
  return new OfficeError(
    "damagedAudio",
    "The compressed audio was damaged on this phone. Retry makes it again from your recording.",
  );
}

export async function writeBody(
  disk: Disk,
  path: string,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  const parts = partsOf(upload);
  const delimiter = `--${boundaryOf(upload)}`;
  const chunk = new Uint8Array(CHUNK_BYTES);
  const appendText = (text: string): Promise<void> =>
    disk.append(path, new TextEncoder().encode(text));
  try {
    await disk.remove(path);
    // Filling the disk would also end a take that is being recorded meanwhile.
    const needed = parts.reduce((sum, { file }) => sum + (file?.sizeBytes ?? 0), CHUNK_BYTES);
    if ((await disk.freeBytes()) < needed) throw noStorage();
    for (const [index, { head, file }] of parts.entries()) {
      await appendText(`${index === 0 ? "" : "\r\n"}${delimiter}\r\n${head}`);
      if (!file) continue;
      if ((await disk.size(file.path)) !== file.sizeBytes) throw file.damaged();
      for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
        signal.throwIfAborted();
        await disk.append(path, chunk.subarray(0, await disk.read(file.path, offset, chunk)));
      }
    }
    await appendText(`\r\n${delimiter}--\r\n`);
  } catch (cause) {
    signal.throwIfAborted();
    throw cause instanceof OfficeError ? cause : noStorage(cause);
  }
}

/**
 * No content can hold this, since all of it was fixed before the audio's hash was known. The prefix
 * sets it apart from the hash in the metadata, which some parsers would take for a boundary.
 */
function boundaryOf({ audio }: Upload): string {
  return `part-${audio.sha256.slice(0, 40)}`;
}

/** Headers hold only fixed words and checked ids. All that the author typed is inside the JSON. */
function partsOf({ metadata, audio, photos }: Upload): Part[] {
  const fileHead = (name: string, filename: string, type: string): string =>
    `Content-Disposition: form-data; name="${name}"; filename="${filename}"\r\nContent-Type: ${type}\r\n\r\n`;
  return [
    {
      head:
        'Content-Disposition: form-data; name="metadata"\r\n' +
        `Content-Type: application/json; charset=utf-8\r\n\r\n${JSON.stringify(metadata)}`,
    },
    {
      head: fileHead("audio", "audio.m4a", "audio/mp4"),
      file: { ...audio, damaged: damagedAudio },
    },
    ...photos.map((photo) => ({
      head: fileHead("photo", `${photo.id}.jpg`, "image/jpeg"),
      file: { ...photo, damaged: damagedPhoto },
    })),
  ];
}

function damagedPhoto(): OfficeError {
  return new OfficeError(
    "local",
    "A photo is missing or damaged on this phone. Move the dictation back to Drafts and attach it again.",
  );
}

function noStorage(cause?: unknown): OfficeError {
  return new OfficeError(
    "local",
    "The upload could not be written to this phone's storage. Free some space, then tap Retry.",
    cause,
  );
}
