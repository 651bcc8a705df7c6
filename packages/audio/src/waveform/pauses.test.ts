import { expect, test } from "vitest";
import { RATE, dictaphone } from "../../testing/dictaphone";
import { joined, noise, seededRandom } from "../../testing/signals";
import { pausesBetween } from "./pauses";

async function stopsIn(original) {
  const { envelope } = (await dictaphone({ original })).view;
  return pausesBetween(envelope, 0, envelope.length).map((pause) => pause.bound);
}

test.each([
  ["digital silence", 12_000, 0, 0.3],
  ["a quiet room", 12_000, 40, 0.3],
  ["a loud room", 12_000, 1500, 0.45],
  ["a faint microphone", 300, 4, 0.3],
])(
  "stops once in each pause and never between syllables, in %s",
  async (_, voice, room, shortest) => {
    const random = seededRandom(voice + room);
    const between = (least, most) => Math.round((least + random() * (most - least)) * RATE);
    const parts = [];
    const pauses = [];
    const position = () => parts.reduce((sum, part) => sum + part.length, 0);
    for (let phrase = 0; phrase < 25; phrase++) {
      const from = position();
      if (phrase > 0) parts.push(new Int16Array(between(shortest, 1.5)));
      if (phrase > 0) pauses.push([from, position()]);
      for (let syllable = 0; syllable < 8; syllable++) {
        if (syllable > 0) parts.push(new Int16Array(between(0, 0.15)));
        parts.push(noise(between(0.1, 0.3), random, voice * (0.4 + 0.6 * random())));
      }
    }
    const stops = await stopsIn(
      joined(...parts).map((sample) => sample + Math.round((random() * 2 - 1) * room)),
    );
    expect(stops.map((stop) => pauses.findIndex(([from, to]) => stop > from && stop < to))).toEqual(
      [...pauses.keys()],
    );
  },
);

test("a long think, with a tap on the glass in it, is one pause", async () => {
  const random = seededRandom(2);
  const [speech, room] = [() => noise(2 * RATE, random), () => noise(12 * RATE, random, 50)];
  expect(await stopsIn(joined(speech(), room(), noise(200, random), room(), speech()))).toEqual([
    Math.round(25.51 * RATE),
  ]);
});
