import { WAV_HEADER_BYTES, byteOffsetOf, bytesOf, sampleRateOf, wavHeader } from "../formats/wav";
import { Listener } from "../listener/listener";
import { LEAD_PEAKS, PEAKS_PER_SECOND, SILENT_PEAK, measure } from "../waveform/measure";
import type { Peaks } from "./peaks";
import { createResampler, type Resampler } from "./resample";
import { appendFrom, readTake, takeLength, takePath, type RecordingPlace } from "./takeFiles";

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
  private listener: Listener | null = null;
  private headerRead = false;
  private readonly samplesPerPeak: number;

  constructor(
    readonly place: RecordingPlace,
    private readonly peaks: Peaks,
    readonly captured: number,
    private readonly isLive: boolean = false,
  ) {
    this.take = captured;
    this.samplesPerPeak = place.sampleRate / PEAKS_PER_SECOND;
  }

  /** The index after this take's last peak. */
  get peaksEnd(): number {
    return this.take + Math.ceil(this.length / this.samplesPerPeak);
  }

  /**
   * Returns how many samples the captured file holds. `complete` says that it has stopped growing,
   * so its last few count too.
   */
  async catchUp(complete: boolean): Promise<number> {
    const captured = await takeLength(this.place, this.captured);
    if (captured === 0) return 0;
    if (!this.headerRead) await this.readHeader();
    const onDisk = this.resampler
      ? await this.convert(this.resampler, captured, complete)
      : captured;
    await this.scanTo(complete ? onDisk : onDisk - (onDisk % this.samplesPerPeak));
    if (complete) this.listener?.judge();
    return captured;
  }

  /** Where the exact zeros at the take's end begin, going by its peaks. */
  soundEnd(): number {
    let end = this.peaksEnd;
    while (end > this.take && this.peaks.at(end - 1) === SILENT_PEAK) end--;
    return Math.min(this.length, (end - this.take) * this.samplesPerPeak);
  }

  /** With its peaks on disk, recovering a long take scans only its last seconds. */
  savePeaks(): Promise<void> {
    return this.peaks.save(this.listener?.settled ?? this.take);
  }

  private async readHeader(): Promise<void> {
    const { disk, sampleRate } = this.place;
    const header = new Uint8Array(WAV_HEADER_BYTES);
    await disk.read(takePath(this.place, this.captured), 0, header);
    // A power cut can blank the header.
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
    for (let from = await takeLength(this.place, this.take); from < total; from += sampleRate) {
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
      const { sampleRate } = this.place;
      const lead = Math.min(this.length, LEAD_PEAKS * this.samplesPerPeak);
      const samples = new Int16Array(lead + Math.min(end - this.length, sampleRate));
      await readTake(this.place, this.take, this.length - lead, samples);
      this.peaks.endAt(this.peaksEnd);
      this.peaks.add(measure(samples, lead, sampleRate));
      if (this.isLive) this.listener ??= new Listener(this.peaks, this.take, this.samplesPerPeak);
      this.listener?.hear(samples, this.peaksEnd - lead / this.samplesPerPeak);
      this.length += samples.length - lead;
    }
  }
}
