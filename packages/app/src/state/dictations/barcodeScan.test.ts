import { expect, test } from "vitest";
import { NO_SCAN, addReading } from "./barcodeScan";

const times = (count, ...codes) => Array(count).fill(codes).flat(Infinity);
const scanOf = (...codes) =>
  codes
    .flat()
    .map((code) => (typeof code === "string" ? { type: "code128", code } : code))
    .reduce(addReading, NO_SCAN);

test("a code is offered at its third reading, and a misreading before it is not", () => {
  expect(scanOf(times(2, "1B0042"), times(2, "AB0042")).offers).toEqual([]);
  expect(scanOf(times(2, "1B0042"), times(3, "AB0042")).offers).toEqual(["AB0042"]);
});

test("a misreading that recurs now and then is never offered", () => {
  expect(scanOf(times(50, times(4, "AB0042"), "1B0042")).offers).toEqual(["AB0042"]);
});

test("all the codes of a label are offered, also one that is read far less often", () => {
  const slow = { type: "code39", code: "WARD" };
  const { offers } = scanOf(times(3, times(15, "PATIENT", "CASE"), slow));
  expect(offers).toEqual(["PATIENT", "CASE", "WARD"]);
});

test("a long code is refused and not shortened, and the next one keeps its zeros", () => {
  expect(scanOf(times(3, "7".repeat(65)), times(3, "004711"))).toMatchObject({
    offers: ["004711"],
    refusal: "A barcode has at most 64 characters.",
  });
});
