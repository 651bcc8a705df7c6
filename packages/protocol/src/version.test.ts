import { expect, test } from "vitest";
import { supportsSelfCorrection } from "./version";

test.each([
  "8.7.300",
  "8.7.1000",
  "8.10.0",
  "10.0",
  "9",
  "8.7.300.12",
  "9.0.1 (build 77)",
  "v9",
  " 08.07.300-1",
  "Office 2019 v9.1",
])("%s has memos", (version) => {
  expect(supportsSelfCorrection(version)).toBe(true);
});

test.each([
  "8.6.100",
  "8.7.299",
  "8.7.31",
  "8.7",
  "",
  "new",
  "Office 2019 v8.6.100",
  "build 77",
  "9f3c2ab",
])("%j has no memos", (version) => {
  expect(supportsSelfCorrection(version)).toBe(false);
});
