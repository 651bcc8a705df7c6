import type { Peaks } from "../takes/peaks";
import { BYTE, PEAKS_PER_STEP } from "../waveform/measure";
import { verdictAt } from "../waveform/verdicts";
import { Cues } from "./cues";
import { impressionOf, review, type Impression } from "./network";

/** A verdict may change until this many steps are open. Then the older ones are settled. */
const OPEN_STEPS = 40;
const STEPS_SETTLED_AT_ONCE = 20;
/** In between, only these are judged again, which is enough for the tint to follow a live take. */
const NEWEST_STEPS = 10;

/** Notes in a take's peaks where the author speaks. It keeps up with the take, so no edit waits for it. */
export class Listener {
  /** The peaks before this one will not change. */
  settled: number;
  private readonly cues = new Cues();
  private readonly open: Impression[] = [];

  constructor(
    private readonly peaks: Peaks,
    take: number,
    private readonly samplesPerPeak: number,
  ) {
    this.settled = take;
  }

  /** `samples` are those of the peaks from `first` on, and begin at least a step before the new ones. */
  hear(samples: Int16Array, first: number): void {
    const { peaks, open, samplesPerPeak } = this;
    let unjudged = 0;
    for (let from = this.peakOf(open.length); ; from += PEAKS_PER_STEP) {
      const to = from + PEAKS_PER_STEP;
      if ((to - first) * samplesPerPeak > samples.length) break;
      const step = samples.subarray((from - first) * samplesPerPeak, (to - first) * samplesPerPeak);
      open.push(impressionOf(this.cues.next(step, peaks.between(from, to)), open.at(-1)));
      unjudged++;
      if (open.length < OPEN_STEPS) continue;
      this.judge();
      unjudged = 0;
      this.settled = this.peakOf(STEPS_SETTLED_AT_ONCE);
      open.splice(0, STEPS_SETTLED_AT_ONCE);
    }
    this.judge(Math.max(unjudged, NEWEST_STEPS));
  }

  /** Gives the newest `count` steps their verdicts, by all that has been heard. */
  judge(count: number = OPEN_STEPS): void {
    const { peaks, open } = this;
    const odds = review(open.slice(-count));
    for (let i = 0, step = open.length - odds.length; i < odds.length; i++, step++) {
      // Part of a step goes on as the last whole one ended.
      const to = step === open.length - 1 ? peaks.count : this.peakOf(step + 1);
      peaks.fill(BYTE.verdict, verdictAt(odds[i]!), this.peakOf(step), to);
    }
  }

  private peakOf(openStep: number): number {
    return this.settled + openStep * PEAKS_PER_STEP;
  }
}
