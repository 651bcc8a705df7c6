/** Real, silent AAC-LC files, made without an encoder. */

import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

/** In the order of AAC's sampling frequency index. */
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];
const SAMPLES_PER_FRAME = 1024;
/** Makes 32 kbps at 16 kHz, so that a file has the size of a real one. */
const FRAME_BYTES = 256;
/** The start of a byte-aligned data element, which decoders skip. */
const DATA_ELEMENT = 0x81;
/** One channel with no spectral bands, then the frame's end mark. */
const SILENT_CHANNEL = [0x01, 0x18, 0x20, 0x07];

function silentFrame(seed: number): Uint8Array {
  const frame = new Uint8Array(FRAME_BYTES);
  const dataEnd = FRAME_BYTES - SILENT_CHANNEL.length;
  frame.set([DATA_ELEMENT, dataEnd - 2]);
  new DataView(frame.buffer).setFloat64(2, seed);
  frame.set(SILENT_CHANNEL, dataEnd);
  return frame;
}

/** Five bits of object type (2 is AAC-LC), four of frequency index, four of channel count. */
function audioSpecificConfig(sampleRate: number): Uint8Array {
  const index = SAMPLE_RATES.indexOf(sampleRate);
  if (index < 0) throw new RangeError(`AAC has no sample rate of ${sampleRate} Hz.`);
  const bits = (2 << 11) | (index << 7) | (1 << 3);
  return Uint8Array.of(bits >> 8, bits & 0xff);
}

/** A mono M4A file, rounded up to whole frames. Its bytes depend on the arguments alone. */
export async function aacFile(
  durationMs: number,
  { sampleRate = 16_000, seed = 0 }: { sampleRate?: number; seed?: number } = {},
): Promise<Uint8Array<ArrayBuffer>> {
  const description = audioSpecificConfig(sampleRate);
  const decoderConfig = { codec: "mp4a.40.2", numberOfChannels: 1, sampleRate, description };
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource("aac");
  output.addAudioTrack(source);
  output.setMetadataTags({ creationTime: new Date(0) });
  await output.start();

  const frame = silentFrame(seed);
  const frameSeconds = SAMPLES_PER_FRAME / sampleRate;
  for (let index = 0; index * frameSeconds * 1000 < durationMs; index++) {
    const packet = new EncodedPacket(frame, "key", index * frameSeconds, frameSeconds);
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}
