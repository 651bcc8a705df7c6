import { expect, test } from "vitest";
import { fallsThrough } from "./doubleTap";

const first = { control: "template", time: 1000, x: 200, y: 90 };
const second = { control: "priority", time: 1180, x: 206, y: 84 };

test.each([
  ["the second half of a double tap", {}, true],
  ["the same control again", { control: "template" }, false],
  ["a later tap", { time: 1400 }, false],
  ["a tap elsewhere", { x: 240 }, false],
  ["a key of a keyboard", { x: undefined, y: undefined }, false],
])("tells whether %s was meant", (_, change, expected) => {
  expect(fallsThrough(first, { ...second, ...change })).toBe(expected);
});
