import { describe, expect, test } from "vitest";
import { loudnessOf } from "../../testing/loudness";
import { addTake, samplesOf } from "../../testing/recordings";
import { burst, inRoom, recordingOf } from "../../testing/rooms";
import { firstDifference, joined, noise, seededRandom, tone } from "../../testing/signals";
import {
  LACKS_SPEECH,
  SPEECH_RATE as RATE,
  letter,
  mixed,
  phrase,
  scaled,
} from "../../testing/speech";
import { removal } from "../edit/editList";
import { edit } from "../edit/history";
import { WAV_HEADER_BYTES } from "../formats/wav";
import { render, renderWav } from "./render";

async function rendered(recording, from = 0, length = recording.length - from) {
  const samples = new Int16Array(length);
  // A copy of the list gets an envelope that remembers nothing.
  await render(recording.audio([...recording.history.list]), from, samples);
  return samples;
}

const levelled = async (...takes) => rendered(await recordingOf(...takes));
const lufs = (samples, { from, to } = {}) => loudnessOf(samples.subarray(from, to), RATE);
const expectSame = (actual, expected) => expect(firstDifference(actual, [expected], 0)).toBeNull();

function expectNoClipping(output, input) {
  const isSpoilt = (sample, i) =>
    Math.abs(sample) > Math.max(30_000, Math.abs(input[i])) || sample * input[i] < 0;
  expect(output.findIndex(isSpoilt)).toBe(-1);
}

function expectAtLevel(samples, ranges = [{}]) {
  expect(ranges.map((range) => lufs(samples, range)).filter((it) => Math.abs(it + 21) > 3)).toEqual(
    [],
  );
}

test.each([30, 1000, 30_000])(
  "noise and tones of amplitude %i are left exactly as they are",
  async (amplitude) => {
    const random = seededRandom(amplitude);
    const beep = (seconds) =>
      scaled(tone(seconds * RATE, 700, RATE), 20 * Math.log10(amplitude / 16_384));
    const sounds = [0.2, 0.513, 3, 45].flatMap((seconds) => [
      noise(seconds * RATE, random, amplitude),
      beep(seconds),
    ]);
    const samples = joined(...sounds.flatMap((sound) => [sound, noise(0.777 * RATE, random, 2)]));
    expectSame(await levelled(samples), samples);
  },
);

describe.skipIf(LACKS_SPEECH)("human speech", () => {
  const ROOMS = [
    ["hiss", 45],
    ["fan", 15],
    ["car", 0],
    ["voices", 10],
  ];

  test.each([-50, -33, -12])("at %i LUFS comes out at −21 ± 3, in any room", async (input) => {
    const { samples, phrases } = letter(Array(6).fill(input));
    expectAtLevel(await levelled(samples), [{}, ...phrases]);
    for (const [room, below] of ROOMS)
      expectAtLevel(await levelled(inRoom(samples, room, input - below)));
  });

  test("that is near the target is left exactly as it is", async () => {
    const samples = inRoom(letter([-21, -23, -20, -21, -19, -22]).samples, "fan", -55);
    expectSame(await levelled(samples), samples);
  });

  test("is at level in every phrase when the voice drops 24 dB, with one gain for each", async () => {
    const { samples, phrases } = letter([-22, -22, -46, -22, -22, -46, -46, -46]);
    const input = inRoom(samples, "fan", -75);
    const output = await levelled(input);
    expectAtLevel(output, phrases);
    for (const { from, to } of phrases) {
      const gains = Float32Array.from(input.subarray(from, to))
        .map((sample, i) => (Math.abs(sample) > 100 ? output[from + i] / sample : 0))
        .filter(Boolean)
        .sort();
      expect(gains.at(-1) / gains[0]).toBeLessThan(1.02);
    }
  });

  test("is at level around a closer correction, even with no pause beside it", async () => {
    const takes = [phrase(1, -42), phrase(0, -18), phrase(3, -42)];
    let end = 0;
    expectAtLevel(
      await levelled(...takes),
      takes.map(({ length }) => ({ from: end, to: (end += length) })),
    );
  });

  test.each([
    ["knock", 0.01],
    ["cough", 0.08],
  ])("is not ducked by one %s, which does not clip", async (_, seconds) => {
    const { samples, phrases } = letter([-45, -45]);
    const outburst = burst(seconds, -6);
    const { from, to } = phrases[1];
    const input = mixed(inRoom(samples, "fan", -75), outburst, from + RATE);
    const output = await levelled(input);
    expectAtLevel(output, [phrases[0]]);
    expectAtLevel(
      joined(
        output.subarray(from, from + RATE),
        output.subarray(from + RATE + outburst.length, to),
      ),
    );
    expectNoClipping(output, input);
  });

  test.each([
    ["fan", 3],
    ["fan", 30],
    ["car", 3],
  ])("does not raise a take of %s noise of %i s between soft phrases", async (room, seconds) => {
    const soft = inRoom(letter([-48, -48]).samples, "hiss", -78);
    const take = inRoom(new Int16Array(seconds * RATE), room, -45);
    const output = await levelled(soft, take, soft);
    expect(lufs(output, { from: soft.length, to: soft.length + take.length })).toBeLessThan(-40);
    expectAtLevel(output, [{ to: soft.length }, { from: -soft.length }]);
  });

  test("does not raise other voices to its level in a long think", async () => {
    const { samples } = letter([-35, -35]);
    const output = await levelled(
      inRoom(joined(samples, new Int16Array(30 * RATE), samples), "voices", -50),
    );
    expect(lufs(output, { from: samples.length, to: -samples.length })).toBeLessThan(-28);
  });

  test("sounds the same from any start as in the sent file, and never clips at a cut", async () => {
    const random = seededRandom(9);
    const { samples } = letter([-45, -45, -20, -14, -35, -48]);
    const endless = joined(...Array.from({ length: 20 }, (_, i) => phrase(i, -30 - i)));
    const recording = await recordingOf(
      inRoom(joined(samples, new Int16Array(130 * RATE), endless, samples), "hiss", -75),
    );
    const somewhere = () => Math.floor(random() * (recording.length - 2 * RATE));
    for (let count = 0; count < 60; count++) {
      const at = somewhere();
      await recording.change(
        edit(recording.history, removal({ from: at, to: at + 999 }), at, RATE).history,
      );
      await addTake(recording, { mode: "insert", at }, noise(100 + 3 * count, random, 20_000));
    }

    await renderWav(recording.audio(), "sent.wav");
    const sent = new Int16Array(
      recording.place.disk.bytesOf("sent.wav").slice(WAV_HEADER_BYTES).buffer,
    );
    const spoken = await samplesOf(recording);
    expectNoClipping(sent, spoken);
    for (let count = 0; count < 200; count++) {
      const [from, length] = [somewhere(), Math.ceil(random() * 2 * RATE)];
      expectSame(await rendered(recording, from, length), sent.subarray(from, from + length));
    }
  });
});
