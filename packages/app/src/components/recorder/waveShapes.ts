/** The geometry of a waveform, as SVG paths. Its cost depends on the width alone. */

import { barHeight, type Envelope, type Range } from "@dictation/audio";

/** Points from one bar to the next. */
export const BAR_PITCH = 4;
export const BAR_WIDTH = 2.5;
const TICK_SECONDS = [0.5, 1, 2, 5, 10, 30, 60, 120, 300, 600, 1800, 3600];
const TICK_SPACING = 64;

/** The stretch of a recording that a box shows. */
export interface Viewport {
  /** The sample at the box's left edge. */
  from: number;
  samplesPerBar: number;
  width: number;
}

export function xOf({ from, samplesPerBar }: Viewport, sample: number): number {
  return ((sample - from) / samplesPerBar) * BAR_PITCH;
}

/** The visible part of a range, as a rectangle's `x` and `width`. */
export function spanOf(viewport: Viewport, range: Range): { x: number; width: number } {
  const x = Math.max(0, xOf(viewport, range.from));
  return { x, width: Math.max(0, Math.min(viewport.width, xOf(viewport, range.to)) - x) };
}

/** The visible bars whose middles lie in `range`, around the line `y`. */
export function barsPath(
  envelope: Envelope,
  viewport: Viewport,
  range: Range,
  y: number,
  reach: number,
): string {
  const { from, samplesPerBar, width } = viewport;
  const first = Math.max(Math.round(range.from / samplesPerBar), Math.floor(from / samplesPerBar));
  const last = Math.min(
    Math.round(range.to / samplesPerBar),
    from / samplesPerBar + width / BAR_PITCH,
  );
  let path = "";
  for (let bar = first; bar < last; bar++) {
    const x = Math.round(xOf(viewport, (bar + 0.5) * samplesPerBar) * 4) / 4;
    const half = Math.round(barHeight(envelope, bar, samplesPerBar) * reach) + 0.25;
    path += `M${x} ${y - half}v${2 * half}`;
  }
  return path;
}

/** Round times inside the recording, far enough apart to label, in samples. */
export function ticksIn(viewport: Viewport, length: number, sampleRate: number): number[] {
  const samplesPerPoint = viewport.samplesPerBar / BAR_PITCH;
  const step =
    (TICK_SECONDS.find((it) => it * sampleRate >= TICK_SPACING * samplesPerPoint) ?? 3600) *
    sampleRate;
  const end = Math.min(length, viewport.from + viewport.width * samplesPerPoint);
  const ticks: number[] = [];
  for (let tick = Math.max(0, Math.ceil(viewport.from / step)) * step; tick <= end; tick += step)
    ticks.push(tick);
  return ticks;
}

/** Draws `shape` from the top of each visible join. Those that would overlap are drawn once. */
export function joinsPath(joins: number[], viewport: Viewport, shape: string): string {
  const end = viewport.from + (viewport.width / BAR_PITCH) * viewport.samplesPerBar;
  let path = "";
  for (
    let join = firstFrom(joins, viewport.from);
    join <= end;
    join = firstFrom(joins, join + 2 * viewport.samplesPerBar)
  ) {
    path += `M${xOf(viewport, join).toFixed(1)} 0${shape}`;
  }
  return path;
}

function firstFrom(sorted: number[], least: number): number {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! < least) low = middle + 1;
    else high = middle;
  }
  return sorted[low] ?? Infinity;
}
