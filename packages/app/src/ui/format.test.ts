import { expect, test } from "vitest";
import { dayAndTime } from "./format";

test.each([
  ["2027-01-09T00:05", "Today 00:05"],
  ["2027-01-08T23:59", "Yesterday 23:59"],
  ["2027-01-07T14:30", "7 Jan 2027, 14:30"],
])("%s reads as %s just after midnight", (at, text) => {
  expect(dayAndTime(at, new Date("2027-01-09T00:10"))).toBe(text);
});
