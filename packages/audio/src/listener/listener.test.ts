import { describe, expect, test } from "vitest";
import { dictaphone, wait } from "../../testing/dictaphone";
import { samplesOf } from "../../testing/recordings";
import { inRoom, recordingOf } from "../../testing/rooms";
import { LACKS_SPEECH, SPEECH_RATE, letter } from "../../testing/speech";
import { Recording } from "../takes/recording";
import { createResampler } from "../takes/resample";
import { BYTE, NO_VERDICT } from "../waveform/measure";
import { pausesBetween } from "../waveform/pauses";

function verdictsOf(recording) {
  const { envelope } = recording.audio();
  return [...envelope.levels(BYTE.verdict, 0, envelope.peakCount)];
}

function stopsOf(recording) {
  const pauses = pausesBetween(recording.audio().envelope, 0, recording.length);
  return pauses.map(({ bound }) => (bound * SPEECH_RATE) / recording.place.sampleRate);
}

/** For each gap between the phrases, how many stops it has. */
function stopsPerGap(recording, phrases) {
  const stops = stopsOf(recording);
  return phrases
    .slice(1)
    .map(({ from }, i) => stops.filter((stop) => stop > phrases[i].to && stop < from).length);
}

async function dictating(samples, sampleRate) {
  const it = await dictaphone({ sampleRate });
  it.microphone.source = (length, from) => samples.slice(from, from + length);
  await it.tap("record");
  await wait(samples.length / sampleRate - 0.25);
  return it;
}

describe.skipIf(LACKS_SPEECH)("among other voices", () => {
  function said() {
    const { samples, phrases } = letter(Array(5).fill(-28));
    return { samples: inRoom(samples, "voices", -42), phrases };
  }

  test("a live take ends with the verdicts of one heard at once, and reopens with them", async () => {
    const it = await dictating(said().samples, SPEECH_RATE);
    await it.tap("pause");
    const live = verdictsOf(it.recording);
    expect(live).not.toContain(NO_VERDICT);
    expect(verdictsOf(await recordingOf(await samplesOf(it.recording)))).toEqual(live);
    expect(verdictsOf(await Recording.open(it.place))).toEqual(live);
  });

  test("a take at high quality has its phrases too", async () => {
    const { samples, phrases } = said();
    const resampler = createResampler(SPEECH_RATE, 44_100);
    const length = resampler.outputLength(samples.length - 100, true);
    const it = await dictating(resampler.convert(samples, { from: 0, to: length }), 44_100);
    await it.tap("pause");
    expect(stopsPerGap(it.recording, phrases)).toEqual([1, 1, 1, 1]);
  });

  test("a take that was cut short by a kill keeps its phrases, up to its end", async () => {
    const { samples, phrases } = said();
    const it = await dictating(samples.subarray(0, phrases[4].from + SPEECH_RATE), SPEECH_RATE);
    const recovered = await Recording.open({ ...it.place, disk: it.disk.snapshot() });
    expect(stopsPerGap(recovered, phrases)).toEqual([1, 1, 1, 1]);
    expect(stopsOf(recovered)).toHaveLength(5);
  });
});
