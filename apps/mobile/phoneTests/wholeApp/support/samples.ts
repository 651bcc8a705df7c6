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
