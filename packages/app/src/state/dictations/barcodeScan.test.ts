import { expect, test } from "vitest";
import { NO_SCAN, addReading, verdictOn } from "./barcodeScan";

const verdicts = (...codes) =>
  codes.map((_, i) => verdictOn(codes.slice(0, i + 1).reduce(addReading, NO_SCAN)));

test("only three equal readings in a row are offered, and the offer then stays", () => {
  const offers = verdicts("1B0042", "1B0042", "AB0042", "AB0042", "AB0042", "X", "X", "X").map(
    (it) => it.offer,
  );
  expect(offers).toEqual([...Array(4).fill(undefined), ...Array(4).fill("AB0042")]);
});

test("a long code is refused and not shortened, and the next one keeps its zeros", () => {
  const long = "7".repeat(65);
  const all = verdicts(long, long, long, "004711", "004711", "004711");
  expect(all[2]).toEqual({ refusal: "A barcode has at most 64 characters." });
  expect(all[5]).toEqual({ offer: "004711" });
});
