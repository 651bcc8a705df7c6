import { expect, test } from "vitest";
import { darkColors, lightColors } from "./palette";

function luminance(hex) {
  const [r, g, b] = [...Buffer.from(hex.slice(1), "hex")]
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const TONES = ["accent", "good", "caution", "error", "notice"];
const GROUNDS = ["page", "bar", "card", "field", "well"];
const PAIRS = [
  ...["text", "muted", ...TONES].flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ["text", `${tone}Tint`],
    ["onAccent", tone],
  ]),
];

test.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s text has a contrast of 4.5 on each ground", (_, colors) => {
  const weak = PAIRS.filter((pair) => {
    const [low, high] = pair.map((role) => luminance(colors[role])).sort((a, b) => a - b);
    return high / low < 4.5;
  });
  expect(weak).toEqual([]);
});
