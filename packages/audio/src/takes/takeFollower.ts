import {
  WAV_HEADER_BYTES,
  byteOffsetOf,
  bytesOf,
  sampleRateOf,
  samplesIn,
  wavHeader,
} from "../formats/wav";
import { PEAKS_PER_SECOND, peakOf, type Peaks } from "../waveform/peaks";
import { createResampler, type Resampler } from "./resample";
import { appendFrom, readTake, takePath, type RecordingPlace } from "./takeFiles";

/**
 * Reads a take's file as it grows, and learns its length and peaks from the bytes alone. So the
 * same code draws a live take and recovers one after a crash.
 */
export class TakeFollower {
  /** The take to play. One that was captured at another rate is converted into the next number. */
  take: number;
  /** The samples that have been seen so far. */
  length = 0;

  private resampler: Resampler | null = null;
  private headerRead = false;
  private readonly samplesPerPeak: number;

  constructor(
    private readonly place: RecordingPlace,
    private readonly peaks: Peaks,
    readonly captured: number,
  ) {
    this.take = captured;
    this.samplesPerPeak = place.sampleRate / PEAKS_PER_SECOND;
  }

  /** The index after this take's last peak. */
  get peaksEnd(): number {
    return this.take + Math.ceil(this.length / this.samplesPerPeak);
  }

  /** `complete` says that the file has stopped growing, so its last few samples count too. */
  async catchUp(complete: boolean): Promise<void> {
    const captured = await this.samplesOf(this.captured);
    if (captured === 0) return;
    if (!this.headerRead) await this.readHeader();
    const onDisk = this.resampler
      ? await this.convert(this.resampler, captured, complete)
      : captured;
    await this.scanTo(complete ? onDisk : onDisk - (onDisk % this.samplesPerPeak));
  }

  /** Where the exact zeros at the take's end begin, to the nearest peak above. */
  soundEnd(): number {
    let end = this.peaksEnd;
    while (end > this.take && this.peaks.at(end - 1) === 0) end--;
    return Math.min(this.length, (end - this.take) * this.samplesPerPeak);
  }

  /** The same to the sample. A run shorter than one peak is sound that happens to cross zero. */
  async exactSoundEnd(): Promise<number> {
    const end = this.soundEnd();
    if (end === 0) return 0;
    const tail = new Int16Array(Math.min(end, this.samplesPerPeak));
    await readTake(this.place, this.take, end - tail.length, tail);
    const exact =
      end -
      Math.max(
        0,
        tail.reverse().findIndex((sample) => sample !== 0),
      );
    return this.length - exact < this.samplesPerPeak ? this.length : exact;
  }

  private async samplesOf(take: number): Promise<number> {
    return samplesIn(await this.place.disk.size(takePath(this.place, take)));
  }

  private async readHeader(): Promise<void> {
    const { disk, sampleRate } = this.place;
    const header = new Uint8Array(WAV_HEADER_BYTES);
    await disk.read(takePath(this.place, this.captured), 0, header);
    // A power cut can blank the header, which is rewritten after every buffer.
    const capturedRate = sampleRateOf(header) || sampleRate;
    if (capturedRate !== sampleRate) {
      this.take = this.captured + 1;
      this.resampler = createResampler(capturedRate, sampleRate);
      await appendFrom(disk, takePath(this.place, this.take), 0, wavHeader(sampleRate));
    }
    this.headerRead = true;
  }

  private async convert(
    resampler: Resampler,
    captured: number,
    complete: boolean,
  ): Promise<number> {
    const total = resampler.outputLength(captured, complete);
    const { disk, sampleRate } = this.place;
    for (let from = await this.samplesOf(this.take); from < total; from += sampleRate) {
      const output = { from, to: Math.min(total, from + sampleRate) };
      const needed = resampler.inputRange(output);
      const input = new Int16Array(needed.to - needed.from);
      const start = Math.max(0, needed.from);
      await readTake(
        this.place,
        this.captured,
        start,
        input.subarray(start - needed.from, captured - needed.from),
      );
      const converted = bytesOf(resampler.convert(input, output));
      await appendFrom(disk, takePath(this.place, this.take), byteOffsetOf(from), converted);
    }
    return total;
  }

  private async scanTo(end: number): Promise<void> {
    // Peaks that were saved before a crash need no second scan.
    const scanned = (this.peaks.count - this.take) * this.samplesPerPeak;
    this.length = Math.max(this.length, Math.min(end, scanned));
    while (this.length < end) {
      const samples = new Int16Array(Math.min(end - this.length, this.place.sampleRate));
      await readTake(this.place, this.take, this.length, samples);
      for (let i = 0, index = this.peaksEnd; i < samples.length; i += this.samplesPerPeak) {
        this.peaks.set(index++, peakOf(samples.subarray(i, i + this.samplesPerPeak)));
      }
      this.length += samples.length;
    }
  }
}
