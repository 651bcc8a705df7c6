import { test as base, expect } from "@playwright/test";
import { Author } from "./author";
import { Device } from "./device";
import { onTheLoop } from "./media";

export { expect };

/** Every test also fails on an uncaught error, or on a request to any origin but its office's. */
export const test = base.extend({
  setup: [{}, { option: true }],
  async device({ setup }, provide, info) {
    const device = await Device.start(setup);
    await provide(device);
    if (info.status !== "passed")
      await device.page.screenshot({ path: info.outputPath("last.png") });
    await device.stop();
    expect(device.faults).toEqual([]);
  },
  author: ({ device }, provide) => provide(new Author(device)),
  office: ({ device }, provide) => provide(device.office),
});

/**
 * Each piece must be the expected `[from, to, take]`, within the counter's and the decoder's grain.
 * The tape runs on between takes, so a take's first piece says where on it that take began.
 */
export function expectPieces(actual, expected) {
  const starts = new Map();
  const snapped = actual.map(([from, to], i) => {
    const [wantedFrom, , take] = expected[i] ?? [0];
    if (!starts.has(take)) starts.set(take, from - wantedFrom);
    const inTake = wantedFrom + onTheLoop(from - starts.get(take) - wantedFrom);
    return [inTake, inTake + to - from].map((time, j) =>
      Math.abs(time - expected[i]?.[j]) < 0.3 ? expected[i][j] : time,
    );
  });
  expect(snapped).toEqual(expected.map((piece) => piece.slice(0, 2)));
}
