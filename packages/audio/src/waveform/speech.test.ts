import { describe, expect, test } from "vitest";
import { dictaphone, wait } from "../../testing/dictaphone";
import { burst, inRoom, recordingOf } from "../../testing/rooms";
import { joined, noise, seededRandom, tone } from "../../testing/signals";
import {
  LACKS_SPEECH,
  SPEECH_RATE as RATE,
  letter,
  mixed,
  phrase,
  scaled,
} from "../../testing/speech";
import { barHeight } from "./bars";
import { hasSpeech, isClipping, soundLevel, voiceLevel } from "./speech";

const silence = (seconds) => new Int16Array(seconds * RATE);
const envelopeOf = async (...takes) => (await recordingOf(...takes)).audio().envelope;
const ask = async (question, samples) =>
  question(await envelopeOf(samples), { from: 0, to: samples.length });

test.each([
  ["hiss", -80],
  ["fan", -35],
  ["hum", -20],
  ["car", -20],
])("%s at %i LUFS is no speech, even with knocks in it", async (room, lufs) => {
  const knocked = [0, 3, 3.2, 3.4, 3.7, 8].reduce(
    (samples, second, i) => mixed(samples, burst(0.005 + 0.004 * i, -6), second * RATE),
    inRoom(silence(10), room, lufs),
  );
  expect(await ask(hasSpeech, knocked)).toBe(false);
});

test("a steady sound that is louder than any room counts as speech", async () => {
  expect(await ask(hasSpeech, tone(RATE, 440, RATE))).toBe(true);
  expect(await ask(hasSpeech, noise(50 * RATE, seededRandom(1)))).toBe(true);
});

test("a muted microphone's hiss brings a warning, and leaves a recording with no speech", async () => {
  const it = await dictaphone();
  it.microphone.source = (length) => noise(length, it.microphone.random, 6);
  await it.tap("record");
  await wait(6);
  expect(it.view).toMatchObject({ phase: "recording", notice: "noSpeech" });
  await it.tap("pause");
  expect(hasSpeech(it.view.envelope, { from: 0, to: it.recording.length })).toBe(false);
});

describe.skipIf(LACKS_SPEECH)("human speech", () => {
  test.each([
    [-55, "hiss", -75],
    [-30, "fan", -35],
    [-30, "car", -30],
    [-30, "voices", -40],
  ])("at %i LUFS is heard over %s at %i LUFS", async (voice, room, lufs) => {
    expect(await ask(hasSpeech, inRoom(letter([voice]).samples, room, lufs))).toBe(true);
  });

  test("is heard in one soft word of a long take", async () => {
    const go = phrase(4, -45).subarray(0, 0.2 * RATE);
    expect(await ask(hasSpeech, inRoom(joined(silence(40), go, silence(20)), "fan", -65))).toBe(
      true,
    );
  });

  test("on both sides of a wordless take does not count for it", async () => {
    const [before, take] = [phrase(0, -25), inRoom(silence(1), "fan", -50)];
    const envelope = await envelopeOf(before, take, phrase(1, -25));
    const range = { from: before.length, to: before.length + take.length };
    expect(hasSpeech(envelope, range)).toBe(false);
    expect(soundLevel(envelope, range)).toBeCloseTo(-51, -0.5);
  });

  test("clips when it is too loud, but not for one knock", async () => {
    const speech = phrase(3, -21);
    expect(await ask(isClipping, scaled(speech, 16))).toBe(true);
    expect(await ask(isClipping, mixed(speech, burst(0.03, 20), RATE))).toBe(false);
  });

  test.each(["hum", "car"])("moves the meter, and %s that is as loud does not", async (room) => {
    const { samples, phrases } = letter([-25, -25, -25]);
    const envelope = await envelopeOf(inRoom(samples, room, -25));
    for (const { from } of phrases) {
      expect(voiceLevel(envelope, from)).toBeLessThan(0.15);
      expect(voiceLevel(envelope, from + 0.3 * RATE)).toBeGreaterThan(0.35);
    }
  });

  test.each([
    [-21, "hiss", -70],
    [-50, "hiss", -70],
    [-30, "car", -30],
  ])(
    "at %i LUFS is drawn large, and its pauses flat over %s at %i LUFS",
    async (voice, room, lufs) => {
      const { samples, phrases } = letter([voice, room === "hiss" ? -45 : voice, voice]);
      const envelope = await envelopeOf(inRoom(joined(samples, silence(40)), room, lufs));
      const tallest = (from, to, width = RATE / 10) =>
        Math.max(
          ...Array.from({ length: Math.floor(to / width) - Math.ceil(from / width) }, (_, i) =>
            barHeight(envelope, Math.ceil(from / width) + i, width),
          ),
        );
      for (const { from, to } of phrases) {
        expect(tallest(from, to)).toBeGreaterThan(0.6);
        expect(tallest(to, to + RATE / 2)).toBeLessThan(0.2);
      }
      expect(tallest(0, samples.length, 8 * RATE)).toBeGreaterThan(0.6);
      for (const width of [RATE / 10, 8 * RATE])
        expect(tallest(samples.length, envelope.length, width)).toBeLessThan(0.25);
    },
  );
});
