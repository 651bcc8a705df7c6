import { describe, expect, test } from "vitest";
import { createStretcher } from "./timeStretch";

const HERTZ = 180;
const WINDOWS = [
  [0, 2],
  [2, 6],
  [6, 6.01],
  [6.01, 9],
];

/** A tone whose loudness tells the time, played in windows as the recorder does. */
function played(rate, speed) {
  const tone = Int16Array.from(
    { length: 9 * rate },
    (_, i) => 3276.8 * (1 + i / rate) * 0.9 * Math.sin((2 * Math.PI * HERTZ * i) / rate),
  );
  const stretch = createStretcher(rate, speed);
  const parts = WINDOWS.map(([from, to]) => stretch(tone.subarray(from * rate, to * rate)));
  const bytes = [...parts.map(({ sound }) => sound), parts.at(-1).tail].map((it) =>
    Buffer.from(it.buffer),
  );
  return new Float32Array(Buffer.concat(bytes).buffer);
}

describe.each([16_000, 44_100])("at %i Hz", (rate) => {
  test.each([1, 1.5, 2])("speed %f keeps the pitch and the pace, with no seam", (speed) => {
    const sound = played(rate, speed);
    const seconds = sound.length / rate;
    const rises = sound.filter((sample, i) => sample >= 0 && sound[i - 1] < 0).length;
    const timeAt = (second) =>
      Math.max(...sound.slice((second - 0.01) * rate, second * rate)) / 0.09 - 1;

    expect(Math.abs(rises / seconds - HERTZ)).toBeLessThan(1);
    for (const second of [1, 2, 3, 4, seconds])
      expect(Math.abs(timeAt(second) - second * speed)).toBeLessThan(0.1);
    expect(timeAt(seconds)).toBeCloseTo(9, 1);

    const steepest = (0.9 * 2 * Math.PI * HERTZ) / rate;
    const beforeTail = sound.slice(0, -0.1 * rate);
    expect(beforeTail.filter((it, i) => Math.abs(it - sound[i - 1]) > 1.1 * steepest)).toHaveLength(
      0,
    );
  });
});
