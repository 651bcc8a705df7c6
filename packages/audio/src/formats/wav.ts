/** The one WAV layout that the app reads and writes: mono, 16-bit, a 44-byte header. */

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;
const RATE_OFFSET = 24;
/** Players read a file that claims this length up to its real end. */
const UNKNOWN_LENGTH = 0x3fff_f800;

/** Leave out `length` for a file that is still growing. */
export function wavHeader(sampleRate: number, length: number = UNKNOWN_LENGTH): Uint8Array {
  const header = new TextEncoder().encode("RIFF....WAVEfmt ....................data....");
  const view = new DataView(header.buffer, header.byteOffset);
  view.setUint32(4, byteOffsetOf(length) - 8, true);
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channels
  view.setUint32(RATE_OFFSET, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  view.setUint32(40, length * BYTES_PER_SAMPLE, true);
  return header;
}

export function sampleRateOf(header: Uint8Array): number {
  return new DataView(header.buffer, header.byteOffset).getUint32(RATE_OFFSET, true);
}

export function byteOffsetOf(sample: number): number {
  return WAV_HEADER_BYTES + sample * BYTES_PER_SAMPLE;
}

/** Counted from the file's size, because a crash can leave the header behind the data. */
export function samplesIn(fileSize: number): number {
  return Math.max(0, Math.floor((fileSize - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE));
}

/** A view, not a copy. */
export function bytesOf(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}
