import { expect, test } from "vitest";
import { leftOutText, photoHint } from "./photoWording";

test("every unreadable file is named, also when others are past the limit", () => {
  expect(leftOutText([], 0)).toBe("");
  expect(leftOutText([{ name: "a.heic" }, { name: "b.tiff" }], 2)).toMatch(
    /^Could not add “a.heic”, “b.tiff”: .* so 2 photos could not be added\.$/,
  );
});

test.each([
  [2, 0, true, "Adding 2 photos…"],
  [0, 0, true, "Limit reached: a dictation has at most 10 photos."],
  [0, 1, true, "Camera access is off. Allow it."],
  [0, 1, false, undefined],
])("%i under way, room for %i, camera denied %s: %s", (underWay, room, camera, hint) => {
  expect(photoHint({ underWay, room, denied: { camera } }, "Allow it.")).toBe(hint);
});
