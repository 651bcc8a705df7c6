import { expect } from "@jest/globals";

export const RATE = 16_000;
const RAMP = 0.005 * RATE;

/** Every sample is that of its piece, except that it may be softer within 5 ms of a join. */
export function expectPieces(actual: Int16Array, ...pieces: Int16Array[]): void {
  expect(pieces.map(({ length }) => length)).not.toContain(0);
  expect(actual.length).toBe(pieces.reduce((sum, { length }) => sum + length, 0));
  let start = 0;
  for (const piece of pieces) {
    const end = start + piece.length;
    const firstWrong = piece.findIndex((sample, index) => {
      const isAtJoin =
        (start > 0 && index < RAMP) || (end < actual.length && index >= piece.length - RAMP);
      const gain = actual[start + index]! / sample;
      return isAtJoin ? gain < 0 || gain > 1 : gain !== 1;
    });
    expect({ start, firstWrong }).toEqual({ start, firstWrong: -1 });
    start = end;
  }
}

/** Names each phrase between silences by its length and its signs, which levelling leaves alone. */
export function phrasesIn(samples: Int16Array): string[] {
  const signs = Array.from(samples, (sample) => "-0+"[Math.sign(sample) + 1]).join("");
  return signs.split(/0{1000,}/).filter((phrase) => phrase.length > 0);
}

export function expectPhrases(actual: Int16Array, ...phrases: string[]): void {
  const found = phrasesIn(actual).map((heard) =>
    phrases.findIndex(
      (said) =>
        said.length === heard.length &&
        heard.split("").every((sign, i) => sign === "0" || sign === said[i]),
    ),
  );
  expect(found).toEqual([...phrases.keys()]);
}
