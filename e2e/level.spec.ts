import { bytesOf, wavHeader } from "@dictation/audio";
import { loudnessOf } from "@dictation/audio/testing/loudness";
import { inRoom } from "@dictation/audio/testing/rooms";
import { LACKS_SPEECH, SPEECH_RATE, letter } from "@dictation/audio/testing/speech";
import { DECODE_RATE } from "./support/media";
import { expect, test } from "./support/test";

test.skip(LACKS_SPEECH, "It needs the recordings of human speech.");

test.use({
  // oxlint-disable-next-line no-empty-pattern
  async setup({}, provide) {
    const samples = inRoom(letter([-48, -48, -48]).samples, "fan", -70);
    await provide({
      sound: Buffer.concat([wavHeader(SPEECH_RATE, samples.length), bytesOf(samples)]),
    });
  },
});

test("a voice at −48 LUFS reaches the office at −21 ± 3", async ({ author }) => {
  await author.link();
  await author.beginDictation();
  await author.speak(7);
  const decoded = await author.samplesOf(await author.send());
  const loudness = loudnessOf(
    decoded.map((sample) => sample * 32_768),
    DECODE_RATE,
  );
  expect(Math.abs(loudness + 21)).toBeLessThan(3);
});
