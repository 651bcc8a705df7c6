import { expect, test } from "vitest";
import { NO_MARKS, markedRange, withMark } from "./marks";

test.each([
  ["start 2, end 4, start 6, end 8", [6, 8]],
  ["start 6, end 8, start 2, end 4", [2, 4]],
  ["start 6, end 8, end 4, start 2", [2, 4]],
  ["start 2, end 4, start 3", [3, 4]],
  ["start 2, end 4, end 5", [2, 5]],
  ["start 4, end 2", [2, 4]],
  ["end 4, start 2", [2, 4]],
  ["start 2, end 4, start 6", [6, 10]],
  ["end 4", [0, 4]],
])("%s marks %j", (taps, [from, to]) => {
  const marks = taps
    .split(", ")
    .map((tap) => tap.split(" "))
    .reduce((before, [edge, at]) => withMark(before, edge, Number(at)), NO_MARKS);
  expect(markedRange(marks, 10)).toEqual({ from, to });
});
