/** Writes an upload's whole body to one file, since the phones' uploader sends nothing else. */

import { messageOf } from "@dictation/protocol";
import type { Disk } from "@dictation/storage";
import { appendFile } from "../appendFile";
import type { Upload } from "./officeApi";
import { OfficeError } from "./officeError";

/** More than the metadata and the parts' headers can take. */
const TEXT_BYTES = 256 * 1024;
const NO_ROOM = "There is not enough free storage to send this dictation. Free some, then retry.";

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

export function roomForBody({ audio, photos }: Upload): number {
  return photos.reduce((sum, photo) => sum + photo.sizeBytes, audio.sizeBytes + TEXT_BYTES);
}

export async function writeBody(
  disk: Disk,
  path: string,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  async function startAfresh(): Promise<void> {
    await disk.remove(path);
    if ((await disk.freeBytes()) < roomForBody(upload)) throw new OfficeError("local", NO_ROOM);
  }
  // Filling the disk would also end a take that is being recorded meanwhile.
  await startAfresh();
  try {
    await writeParts(disk, path, upload, signal);
  } catch (cause) {
    if (signal.aborted || cause instanceof OfficeError) throw cause;
    await startAfresh();
    const message = `The upload could not be written to this phone's storage. ${messageOf(cause)}`;
    throw new OfficeError("local", message, { cause });
  }
}

async function writeParts(
  disk: Disk,
  path: string,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  const delimiter = `--${boundaryOf(upload)}`;
  const body = await disk.openToAppend(path);
  const appendText = (text: string): Promise<void> => body.append(new TextEncoder().encode(text));
  try {
    for (const [index, { head, file }] of partsOf(upload).entries()) {
      await appendText(`${index === 0 ? "" : "\r\n"}${delimiter}\r\n${head}`);
      if (!file) continue;
      if ((await disk.size(file.path)) !== file.sizeBytes) throw file.damaged();
      await appendFile(disk, file.path, body, signal);
    }
    await appendText(`\r\n${delimiter}--\r\n`);
  } finally {
    await body.close();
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
    "A photo is missing or damaged on this phone. Take the dictation back to Drafts and attach it again.",
  );
}
