import { expect, test } from "vitest";
import { addTake } from "../../testing/recordings";
import { recordingOf } from "../../testing/rooms";
import { noise, seededRandom } from "../../testing/signals";

test("an insert makes two corrections, and pausing and going on makes none", async () => {
  const take = (length) => noise(length, seededRandom(length));
  const recording = await recordingOf(take(1000), take(1600), take(500));
  await addTake(recording, { mode: "insert", at: 2000 }, take(300));
  const { joins, corrections } = recording.audio().envelope;
  expect({ joins, corrections }).toEqual({
    joins: [1000, 2000, 2300, 2900],
    corrections: [2000, 2300],
  });
});
