/**
 * The peaks of every take, cached in one file. A take's number is the place where its peaks begin,
 * so an hour of a thousand takes opens with one read.
 */

import { readWhole, type Disk } from "@dictation/storage";
import type { Range } from "../edit/editList";
import { BYTE, BYTES_PER_PEAK, NO_VERDICT, SILENT_PEAK } from "../waveform/measure";
import { appendFrom, type RecordingPlace } from "./takeFiles";

/** Count it up when `measure` changes, and all takes are scanned again. */
const CACHE_VERSION = 3;

export class Peaks {
  count: number;
  /** Whether the file holds bytes that no longer count. It can only grow, so it is written anew. */
  private isFileStale: boolean;
  private saving: Promise<void> | null = null;

  private constructor(
    private readonly disk: Disk,
    private readonly path: string,
    private bytes: Uint8Array,
  ) {
    const damageAt = bytes.indexOf(0);
    this.isFileStale = damageAt >= 0;
    this.count = Math.floor((this.isFileStale ? damageAt : bytes.length) / BYTES_PER_PEAK);
  }

  static async load({ disk, folder }: RecordingPlace): Promise<Peaks> {
    const path = `${folder}/peaks-${CACHE_VERSION}`;
    const peaks = new Peaks(disk, path, await readWhole(disk, path));
    if (peaks.count === 0) await peaks.takeOver(`${folder}/peaks-2`);
    return peaks;
  }

  at(index: number, byte: number = 0): number {
    return index < this.count ? this.bytes[index * BYTES_PER_PEAK + byte]! : SILENT_PEAK;
  }

  /** Fills a range of `target` with one byte of every `stride`th peak from `first` on. */
  copy(byte: number, first: number, stride: number, target: Uint8Array, range: Range): void {
    const { bytes } = this;
    const end = Math.min(range.to, range.from + Math.ceil((this.count - first) / stride));
    const step = stride * BYTES_PER_PEAK;
    for (let i = range.from, at = first * BYTES_PER_PEAK + byte; i < end; i++, at += step)
      target[i] = bytes[at]!;
  }

  between(from: number, to: number): Uint8Array {
    return this.bytes.subarray(from * BYTES_PER_PEAK, to * BYTES_PER_PEAK);
  }

  /** Sets one byte of peaks that have not been saved yet. */
  fill(byte: number, value: number, from: number, to: number): void {
    for (let index = from; index < to; index++) this.bytes[index * BYTES_PER_PEAK + byte] = value;
  }

  add(measured: Uint8Array): void {
    const at = this.count * BYTES_PER_PEAK;
    this.endAt(this.count + measured.length / BYTES_PER_PEAK);
    this.bytes.set(measured, at);
  }

  /** Drops the peaks from `count` on, or fills up to there with silence. */
  endAt(count: number): void {
    const size = count * BYTES_PER_PEAK;
    if (size > this.bytes.length) {
      const larger = new Uint8Array(size * 2);
      larger.set(this.bytes);
      this.bytes = larger;
    }
    this.bytes.fill(SILENT_PEAK, this.count * BYTES_PER_PEAK, size);
    this.isFileStale ||= count < this.count;
    this.count = count;
  }

  /** Never rejects: what does not reach the file is scanned again at the next opening. */
  save(until: number = Infinity): Promise<void> {
    return (this.saving ??= this.write(until)
      .catch(() => void (this.isFileStale = true))
      .finally(() => (this.saving = null)));
  }

  /** That cache lacks only the verdicts, so its takes need no second scan. */
  private async takeOver(path: string): Promise<void> {
    const levels = await readWhole(this.disk, path);
    if (levels.length === 0 || levels.includes(0)) return;
    const count = Math.floor(levels.length / BYTE.verdict);
    const bytes = new Uint8Array(count * BYTES_PER_PEAK).fill(NO_VERDICT);
    for (let i = 0; i < count * BYTE.verdict; i++) bytes[i + ((i / BYTE.verdict) | 0)] = levels[i]!;
    this.add(bytes);
    await this.save();
    await Promise.allSettled([this.disk.remove(path)]);
  }

  private async write(until: number): Promise<void> {
    if (this.isFileStale) await this.disk.remove(this.path);
    this.isFileStale = false;
    await appendFrom(this.disk, this.path, 0, this.between(0, Math.min(until, this.count)));
  }
}
