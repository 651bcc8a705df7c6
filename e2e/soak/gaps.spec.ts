import { WAV_HEADER_BYTES } from "@dictation/audio";
import { expect, test } from "@playwright/test";
import { DECODE_RATE, tapeWav } from "../support/media";
import { gapsIn } from "./gaps";

test("the soak finds one lost buffer and a blank stretch, and passes the tape's own loop", () => {
  const tape = new Int16Array(new Uint8Array(tapeWav().subarray(WAV_HEADER_BYTES)).buffer);
  /** The gaps in 30 s that hold, at each time, the given moment of the tape or else silence. */
  const gapsWith = (tapeTimeAt) =>
    gapsIn(
      new Float32Array(30 * DECODE_RATE).map(
        (_, i) => tape[Math.round(48_000 * tapeTimeAt(i / DECODE_RATE)) % tape.length] ?? 0,
      ),
    ).map(({ at, kind, seconds }) => `${kind} ${seconds.toFixed(2)} at ${Math.round(at)}`);

  expect(gapsWith((t) => t)).toEqual([]);
  expect(gapsWith((t) => (t < 10 ? t : t + 0.05))).toEqual(["skipped 0.05 at 10"]);
  expect(gapsWith((t) => (t < 24 ? t : t + 2))).toEqual(["skipped 2.00 at 24"]);
  expect(gapsWith((t) => (t < 6 || t >= 6.6 ? t : NaN))).toEqual(["blank 0.60 at 6"]);
  expect(gapsWith((t) => (t < 27 ? t : NaN))).toEqual(["blank 3.00 at 27"]);
  expect(gapsWith((t) => (t < 6 ? t : t < 7 ? NaN : t - 1))).toEqual(["delayed 1.00 at 6"]);
});
