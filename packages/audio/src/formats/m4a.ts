/** Reads an M4A file's codec and length from its headers, to check an encoder's work. */

import type { Codec } from "@dictation/protocol";
import type { Disk } from "@dictation/storage";
import type { Range } from "../edit/editList";

const CODECS: Record<string, Codec> = { mp4a: "aac", Opus: "opus" };
const INCOMPLETE = "The encoder's file is not complete audio.";

export async function inspectM4a(
  disk: Disk,
  path: string,
): Promise<{ codec: Codec; durationMs: number }> {
  async function bytesAt(offset: number): Promise<DataView> {
    const bytes = new Uint8Array(32);
    await disk.read(path, offset, bytes);
    return new DataView(bytes.buffer);
  }

  /** The contents of the boxes that fill `range`, by type. */
  async function boxesIn({ from, to }: Range): Promise<Map<string, Range>> {
    const boxes = new Map<string, Range>();
    for (let offset = from; offset < to;) {
      const head = await bytesAt(offset);
      const isLarge = head.getUint32(0) === 1;
      // Our files are far below 4 GB, so the low half of a 64-bit number is all of it.
      const size = isLarge ? head.getUint32(12) : head.getUint32(0) || to - offset;
      if (size < 8 || offset + size > to) throw new Error(INCOMPLETE);
      boxes.set(typeAt(head, 4), { from: offset + (isLarge ? 16 : 8), to: offset + size });
      offset += size;
    }
    return boxes;
  }

  async function find(range: Range, [type, ...deeper]: string[]): Promise<Range> {
    if (type === undefined) return range;
    const box = (await boxesIn(range)).get(type);
    if (!box) throw new Error(INCOMPLETE);
    return find(box, deeper);
  }

  const file = { from: 0, to: await disk.size(path) };
  const data = await find(file, ["mdat"]);
  const media = await find(file, ["moov", "trak", "mdia"]);
  const timing = await bytesAt((await find(media, ["mdhd"])).from);
  const description = await bytesAt((await find(media, ["minf", "stbl", "stsd"])).from);

  const codec = CODECS[typeAt(description, 12)];
  if (!codec || data.from === data.to) throw new Error(INCOMPLETE);
  const [scaleAt, durationAt] = timing.getUint8(0) === 1 ? [20, 28] : [12, 16];
  return { codec, durationMs: (1000 * timing.getUint32(durationAt)) / timing.getUint32(scaleAt) };
}

function typeAt(view: DataView, offset: number): string {
  return String.fromCharCode(...new Uint8Array(view.buffer, offset, 4));
}
