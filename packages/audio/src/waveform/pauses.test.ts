import { describe, expect, test } from "vitest";
import { burst, inRoom, recordingOf } from "../../testing/rooms";
import { joined, noise, seededRandom, tone } from "../../testing/signals";
import { LACKS_SPEECH, SPEECH_RATE as RATE, letter, mixed, phrase } from "../../testing/speech";
import { pausesBetween } from "./pauses";

const envelopeOf = async (samples) => (await recordingOf(samples)).audio().envelope;

async function stopsIn(samples) {
  const envelope = await envelopeOf(samples);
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

test("silence at either end has its bound at that end, and a long pause comes back whole", async () => {
  const random = seededRandom(3);
  const parts = [1, 2, 100, 2, 3].map((seconds, i) =>
    noise(seconds * RATE, random, i % 2 ? 12_000 : 50),
  );
  const envelope = await envelopeOf(joined(...parts));
  const at = (second) =>
    pausesBetween(envelope, second * RATE, second * RATE).map((it) =>
      [it.from, it.bound, it.to].map((at) => +(at / RATE).toFixed(1)),
    );
  expect([0, 2, 4, 102, 108].map(at)).toEqual([
    [[0, 0, 1]],
    [],
    [[3, 102.5, 103]],
    [[3, 102.5, 103]],
    [[105, 108, 108]],
  ]);
});

test.each([50, 1000])("a recording that is only a tone of %i Hz has no pause", async (hertz) => {
  expect(await stopsIn(tone(70 * RATE, hertz, RATE))).toEqual([]);
});

describe.skipIf(LACKS_SPEECH)("human speech", () => {
  /** One stop in each gap and at each end, and no other. */
  async function expectPhrases(samples, phrases) {
    const gapOf = (stop) =>
      phrases.some(({ from, to }) => stop > from && stop < to)
        ? `inside a phrase at ${stop / RATE} s`
        : phrases.filter(({ to }) => to <= stop).length;
    expect((await stopsIn(samples)).map(gapOf)).toEqual([...phrases.keys(), phrases.length]);
  }

  test.each([
    ["hiss", 40],
    ["hiss", 15],
    ["fan", 15],
    ["hum", 0],
    ["car", 0],
  ])("has the same phrases over %s that is %i dB softer", async (room, below) => {
    const { samples, phrases } = letter(Array(12).fill(-28));
    await expectPhrases(inRoom(samples, room, -28 - below), phrases);
  });

  test.each(["voices", "neighbour"])(
    "keeps nine in ten of its gaps, and is parted nowhere else, beside %s 10 dB softer",
    async (room) => {
      const { samples, phrases } = letter(Array(31).fill(-28));
      const stops = await stopsIn(inRoom(samples, room, -38));
      const found = phrases
        .slice(1)
        .filter(({ from }, i) => stops.some((stop) => stop >= phrases[i].to && stop <= from));
      expect(found.length).toBeGreaterThanOrEqual(27);
      expect(stops.filter((at) => phrases.some(({ from, to }) => at > from && at < to))).toEqual(
        [],
      );
    },
  );

  test("has one pause for a long think among other voices", async () => {
    const { samples } = letter([-28, -28]);
    const stops = await stopsIn(
      inRoom(joined(samples, new Int16Array(40 * RATE), samples), "voices", -40),
    );
    expect(stops).toHaveLength(5);
  });

  test("has its bound beside a soft sound in the middle of a short pause, not in it", async () => {
    const [before, soft] = [phrase(0, -25), noise(0.16 * RATE, seededRandom(6), 80)];
    const hush = new Int16Array(0.2 * RATE);
    const stops = await stopsIn(
      inRoom(joined(before, hush, soft, hush, phrase(1, -25)), "hiss", -75),
    );
    const fromMiddle = stops.map((at) => Math.abs((at - before.length) / RATE - 0.28));
    expect(fromMiddle.map((seconds) => seconds > 0.08 && seconds < 0.28)).toEqual([true]);
  });

  test("has the same phrases from a microphone with a large offset", async () => {
    const { samples, phrases } = letter(Array(6).fill(-35));
    await expectPhrases(
      inRoom(samples, "hiss", -70).map((sample) => sample + 8000),
      phrases,
    );
  });

  test("has the same phrases after the zeros of a microphone that wakes up late", async () => {
    const { samples, phrases } = letter([-28, -28]);
    await expectPhrases(inRoom(samples, "fan", -48).fill(0, 0, RATE / 2), phrases);
  });

  test("is still phrases where the voice drops 24 dB, once or for good", async () => {
    const { samples, phrases } = letter([-22, -22, -46, -22, -22, -46, -46, -46]);
    await expectPhrases(inRoom(samples, "fan", -75), phrases);
  });

  test("gains no phrase from the thumb that begins and ends the take", async () => {
    const { samples, phrases } = letter([-30, -30]);
    const knock = burst(0.02, -3);
    const knocked = mixed(mixed(samples, knock), knock, samples.length - knock.length);
    await expectPhrases(inRoom(knocked, "fan", -70), phrases);
  });

  test("has the same pauses from any range, whatever was asked before", async () => {
    const recording = await recordingOf(inRoom(letter(Array(15).fill(-28)).samples, "voices", -38));
    const fresh = () => recording.audio([...recording.history.list]).envelope;
    const all = pausesBetween(fresh(), 0, recording.length);
    const random = seededRandom(5);
    for (let count = 0; count < 100; count++) {
      const from = random() * recording.length;
      const to = from + random() ** 3 * 20 * RATE;
      expect(pausesBetween(fresh(), from, to)).toEqual(
        all.filter((it) => it.to >= from && it.from <= to),
      );
    }
  });
});
