import { expect, test } from "vitest";
import { subjectOf } from "./subject";

test.each([
  ["004711", "Ng", "7", "004711"],
  [null, "Ng ", "7", "Patient: Ng"],
  [null, " ", "7", "Case: 7"],
  [null, "", "", undefined],
])("barcode %j, patient %j and case %j show as %j", (barcode, patient, number, subject) => {
  const fields = [
    { label: "Patient", value: patient },
    { label: "Case", value: number },
  ];
  expect(subjectOf({ barcode, fields })).toBe(subject);
});
