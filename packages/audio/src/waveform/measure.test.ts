import { expect, test } from "vitest";
import { noise, seededRandom, tone } from "../../testing/signals";
import {
  BYTE,
  BYTES_PER_PEAK,
  DECIBEL,
  LEAD_PEAKS,
  LOUDEST_PEAK,
  SILENT_PEAK,
  measure,
} from "./measure";

test.each([1000, 16_000, 44_100])(
  "any chunks give the same bytes, and never 0, at %i Hz",
  (rate) => {
    const random = seededRandom(rate);
    const span = rate / 100;
    const samples = noise(3 * rate + 7, random, 30_000).map((sample, i) =>
      i > rate && i < 1.5 * rate ? 0 : 2000 + sample * Math.sin((9 * i) / rate) ** 6,
    );
    const chunks = [];
    for (let from = 0, to; from < samples.length; from = to) {
      to = from + Math.ceil(random() * 20) * span;
      const lead = Math.min(from, LEAD_PEAKS * span);
      chunks.push(...measure(samples.subarray(from - lead, to), lead, rate));
    }
    expect(chunks).toEqual([...measure(samples, 0, rate)]);
    expect(chunks).not.toContain(0);
  },
);

test("only exact zeros are silent", () => {
  const samples = new Int16Array(320).fill(1, 319);
  const peaks = measure(samples, 0, 16_000);
  expect([peaks[BYTE.raw], peaks[BYTES_PER_PEAK + BYTE.raw]]).toEqual([
    SILENT_PEAK,
    SILENT_PEAK + 1,
  ]);
});

test.each([16_000, 44_100])(
  "the speech band holds vowels and an s, but no hum or offset, at %i Hz",
  (rate) => {
    const decibelsOf = (samples) =>
      (measure(samples, 0, rate).at(BYTE.step - BYTES_PER_PEAK) - LOUDEST_PEAK) / DECIBEL;
    for (const hertz of [400, 1000, 5000])
      expect(decibelsOf(tone(rate, hertz, rate))).toBeCloseTo(-9, 0);
    expect(decibelsOf(tone(rate, 50, rate))).toBeLessThan(-54);
    expect(decibelsOf(new Int16Array(rate / 100).fill(16_000))).toBeLessThan(-90);
  },
);
