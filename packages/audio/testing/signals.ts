/** Test signals, and plain-array versions of the edits to hold the real ones against. */

/** Seeded numbers from 0 to 1. */
export function seededRandom(seed: number) {
  let state = Math.imul(seed + 1, 2_654_435_761) >>> 0;
  return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

/** Noise that never repeats and is never zero. */
export function noise(length: number, random: () => number, amplitude = 12_000) {
  return new Int16Array(length).map(() => Math.round((random() * 2 - 1) * amplitude) || 1);
}

export function tone(length: number, hertz: number, sampleRate: number, from = 0) {
  return new Int16Array(length).map((_, i) =>
    Math.round(16_384 * Math.sin((2 * Math.PI * hertz * (from + i)) / sampleRate)),
  );
}

export function joined(...parts: Int16Array[]) {
  const whole = new Int16Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((offset, part) => (whole.set(part, offset), offset + part.length), 0);
  return whole;
}

/** Null if `actual` is `parts` in a row, sample for sample, apart from a fade beside each join. */
export function firstDifference(actual: Int16Array, parts: Int16Array[], ramp: number) {
  const pieces = parts.filter((part) => part.length > 0);
  const length = pieces.reduce((sum, part) => sum + part.length, 0);
  if (actual.length !== length) return `${actual.length} samples, not ${length}`;
  let position = 0;
  for (const [index, part] of pieces.entries()) {
    for (let i = 0; i < part.length; i++, position++) {
      const mayFade =
        (index > 0 && i < ramp) || (index < pieces.length - 1 && i >= part.length - ramp);
      const isRight = mayFade
        ? Math.abs(actual[position]!) <= Math.abs(part[i]!)
        : actual[position] === part[i];
      if (!isRight) return `sample ${position} is ${actual[position]}, not ${part[i]}`;
    }
  }
  return null;
}

/** Speech and a quiet room in turn, for that many seconds each. */
export function speechAndPauses(sampleRate: number, ...seconds: number[]) {
  const random = seededRandom(seconds.length);
  return joined(
    ...seconds.map((it, i) => noise(Math.round(it * sampleRate), random, i % 2 ? 40 : 12_000)),
  );
}
