import { test as base, expect } from "@playwright/test";
import { Author } from "./author";
import { Device } from "./device";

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

/** Each piece must be the expected stretch of its take, within the counter's and the decoder's grain. */
export function expectPieces(actual, expected) {
  const snapped = actual.map((piece, i) =>
    piece.map((time, j) => (Math.abs(time - expected[i]?.[j]) < 0.3 ? expected[i][j] : time)),
  );
  expect(snapped).toEqual(expected);
}
