/** Whether a received file is what its metadata says. */

import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { LIMITS, type UploadMetadata } from "@dictation/protocol";
import { FilePathSource, Input, MP4 } from "mediabunny";
import { Refusal } from "../refusal";

const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff);

/** Null for anything but an MP4 file whose only track is audio. */
async function probe(path: string): Promise<{ codec: string | null; durationMs: number } | null> {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4] });
  try {
    const [track, ...others] = await input.getTracks();
    if (!track?.isAudioTrack() || others.length > 0) return null;
    return { codec: await track.getCodec(), durationMs: (await track.computeDuration()) * 1000 };
  } catch (error) {
    // A failing disk is not the sender's fault.
    if (error instanceof Error && "syscall" in error) throw error;
    return null;
  } finally {
    input.dispose();
  }
}

export async function checkAudio(path: string, declared: UploadMetadata): Promise<void> {
  const found = await probe(path);
  if (!found) throw new Refusal(422, "bad_audio", "The audio is not a complete M4A audio file.");
  if (found.codec !== declared.audio.codec) {
    const message = `The audio's codec is ${found.codec ?? "unknown"}, not the declared ${declared.audio.codec}.`;
    throw new Refusal(422, "wrong_codec", message);
  }
  if (Math.abs(found.durationMs - declared.durationMs) > LIMITS.encoderPaddingMs) {
    const message = `The audio lasts ${Math.round(found.durationMs)} ms, not the declared ${declared.durationMs} ms.`;
    throw new Refusal(422, "wrong_duration", message);
  }
}

export async function checkPhoto(path: string, label: string): Promise<void> {
  const start = await buffer(createReadStream(path, { end: JPEG_SIGNATURE.length - 1 }));
  if (!start.equals(JPEG_SIGNATURE)) throw new Refusal(422, "bad_photo", `${label} is not a JPEG.`);
}
