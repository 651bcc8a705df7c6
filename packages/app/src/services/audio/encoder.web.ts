import {
  BYTES_PER_SAMPLE,
  WAV_HEADER_BYTES,
  byteOffsetOf,
  sampleRateOf,
  samplesIn,
} from "@dictation/audio";
import {
  AudioSample,
  AudioSampleSource,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  getFirstEncodableAudioCodec,
} from "mediabunny";
import { opfs } from "../storage/files.web";
import { ask } from "../storage/opfsHandles";
import type { EncodeAac } from "./contracts";

/** mediabunny's own WAV reader hands over 50 ms at a time, which takes over a third longer. */
const STEP_SECONDS = 2;
/**
 * The muxer keeps a record of every packet, so the usual 20 ms take three times the memory. This is
 * Opus's longest single frame: Chromium joins frames for more, which fails on some sounds.
 */
const OPUS_PACKET_MICROSECONDS = 60_000;
const WRITE_BYTES = 2 ** 20;

/** Uses the browser's own encoder. Chromium on Linux has none for AAC, but has one for Opus. */
export const encodeAac: EncodeAac = async ({ wavPath, outputPath, bitrate, codecs }) => {
  const wav = await opfs.file(wavPath);
  const sampleRate = sampleRateOf(
    new Uint8Array(await wav.slice(0, WAV_HEADER_BYTES).arrayBuffer()),
  );
  const quality = new Quality({ bitrate });
  const codec = await getFirstEncodableAudioCodec(codecs, {
    numberOfChannels: 1,
    sampleRate,
    quality,
  });
  if (!codec) throw new Error("This browser cannot encode AAC, which your office needs.");

  const file = await opfs.handle(outputPath);
  const target = new StreamTarget(await ask(file, (it) => it.createWritable()), {
    chunked: true,
    chunkSize: WRITE_BYTES,
  });
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  const source = new AudioSampleSource({
    codec,
    quality,
    onEncoderConfig({ opus }) {
      if (opus) opus.frameDuration = OPUS_PACKET_MICROSECONDS;
    },
  });
  output.addAudioTrack(source);
  try {
    await output.start();
    for (let from = 0; from < samplesIn(wav.size); from += STEP_SECONDS * sampleRate) {
      const sample = await stepAt(wav, from, sampleRate);
      await source.add(sample).finally(() => sample.close());
    }
    await output.finalize();
  } catch (error) {
    // An open file could not be removed.
    await Promise.allSettled([output.cancel()]);
    throw error;
  }
};

/** The sample takes its buffer over, so that closing it leaves no garbage. */
async function stepAt(wav: Blob, from: number, sampleRate: number): Promise<AudioSample> {
  const to = from + STEP_SECONDS * sampleRate;
  const data = await wav.slice(byteOffsetOf(from), byteOffsetOf(to)).arrayBuffer();
  return new AudioSample(
    new AudioData({
      data,
      transfer: [data],
      format: "s16",
      sampleRate,
      numberOfChannels: 1,
      numberOfFrames: data.byteLength / BYTES_PER_SAMPLE,
      timestamp: (from / sampleRate) * 1e6,
    }),
  );
}
