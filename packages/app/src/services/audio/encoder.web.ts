import { codecSchema } from "@dictation/protocol";
import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
  WAVE,
  getFirstEncodableAudioCodec,
} from "mediabunny";
import { disk, opfs } from "../storage/files.web";
import type { EncodeAac } from "./contracts";

/** Uses the browser's own encoder. Chromium on Linux has none for AAC, but has one for Opus. */
export const encodeAac: EncodeAac = async ({ wavPath, outputPath, bitrate, codecs }) => {
  const input = new Input({ source: new BlobSource(await opfs.file(wavPath)), formats: [WAVE] });
  try {
    const sampleRate = await (await input.getPrimaryAudioTrack())?.getSampleRate();
    const codec = await getFirstEncodableAudioCodec(
      codecSchema.options.filter((it) => codecs.includes(it)),
      {
        numberOfChannels: 1,
        sampleRate,
        bitrate,
      },
    );
    if (!codec) throw new Error("This browser cannot encode AAC, which your office needs.");

    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    await (await Conversion.init({ input, output, audio: { codec, bitrate } })).execute();
    await disk.append(outputPath, new Uint8Array(output.target.buffer!));
  } finally {
    input.dispose();
  }
};
