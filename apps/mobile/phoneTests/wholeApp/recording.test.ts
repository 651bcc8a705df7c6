import { expect, test } from "@jest/globals";
import { audioSystem, loudspeaker, mic, micStart, ownModule, storage, system } from "../fakes";
import { launch, pass, quit } from "./support/app";
import {
  beginLetter,
  dictate,
  filesUnder,
  link,
  listen,
  newLetter,
  onlyArrivalAt,
  send,
  speechIn,
  takeMadeBy,
  turnOn,
} from "./support/author";
import { answer, button, goBack, hold, openTab, see, shownTab, tap } from "./support/controls";
import { runOffice } from "./support/office";
import { expectPhrases, expectPieces, phrasesIn, RATE } from "./support/samples";

const office = runOffice();

test("a letter with an insert, an overwrite and a cut plays and reaches the office as corrected", async () => {
  await beginLetter(office);
  const original = await dictate(22);
  await tap("Jump to start", "Forward 5 seconds");
  const inserted = await dictate(2);
  await tap("Forward 5 seconds", "Overwrite");
  const overwritten = await dictate(1);
  await tap(
    "Jump to end",
    "Rewind 5 seconds",
    "More",
    "Mark end",
    "Rewind 5 seconds",
    "Mark start",
    "Cut",
  );

  const corrected = [
    original.subarray(0, 5 * RATE),
    inserted,
    original.subarray(5 * RATE, 10 * RATE),
    overwritten,
    original.subarray(10 * RATE + overwritten.length, -10 * RATE),
    original.subarray(-5 * RATE),
  ];
  expectPieces(await listen(20), ...corrected);

  await send();
  const letter = await onlyArrivalAt(office);
  expectPieces(speechIn(letter), ...corrected);
  expect(ownModule.encoded).toMatchObject([{ sampleRate: RATE, bitrate: 32_000 }]);
  expect(letter.metadata).toMatchObject({
    authorCode: "HMA",
    recipientId: "nora-quinn",
    audio: { codec: "aac" },
  });
  await button(/Nora Quinn.*Sent/);
  expect(shownTab()).toBe("Sent");
  expect(filesUnder(storage.documents).filter((path) => path.includes("scratch"))).toEqual([]);
});

/** Says phrases of these lengths into a running take, and pauses it after the last. */
async function say(...seconds: number[]): Promise<void> {
  for (const length of seconds) {
    mic.input = "zeros";
    await pass(800);
    mic.input = "speech";
    await pass(length * 1000);
  }
  await tap("Pause");
}

test("phrases said again, shorter and longer, and one cut, leave all of their neighbours", async () => {
  await beginLetter(office);
  const [first, , third, , fifth, , last] = phrasesIn(
    await dictate(2, () => say(2, 2, 2, 2, 2, 2)),
  );

  async function sayAgain(seconds: number): Promise<string> {
    await tap("Say again");
    await pass(1000);
    expect(loudspeaker.heard().length).toBeGreaterThan(0);
    return phrasesIn(await dictate(seconds))[0]!;
  }

  await tap("Previous pause", "Previous pause", "Cut phrase", "Previous pause", "Previous pause");
  const longer = await sayAgain(4);
  await see(/^Replaced 2.[78] s with 4/);
  await tap("Jump to start", "Next pause");
  const shorter = await sayAgain(1);

  await send();
  const sent = speechIn(await onlyArrivalAt(office));
  expectPhrases(sent, first!, shorter, third!, longer, fifth!, last!);
});

test.each([
  ["a call", audioSystem.startCall, audioSystem.endCall, /^Paused because a call/],
  ["another app", system.leaveApp, system.returnToApp, /^Paused because you left the app/],
])("%s ends the take and says so, and only the author goes on", async (_, begin, end, notice) => {
  await beginLetter(office);
  const before = await dictate(2, async () => {
    expect(system.staysAwake()).toBe(true);
    begin();
    await pass(200);
  });
  end();
  await pass(2000);
  await see(notice);
  expect([mic.isOn(), system.staysAwake()]).toEqual([false, false]);

  const after = await dictate(1);
  expectPieces(await listen(4), before, after);
});

test("nothing plays aloud once a headset is off, not even after a visit to another app", async () => {
  await beginLetter(office);
  await dictate(4);
  await tap("Jump to start", "Play");
  await pass(1000);
  audioSystem.switchHeadsetOff();
  loudspeaker.reset();
  await button("Play");

  system.leaveApp();
  await pass(1000);
  system.returnToApp();
  await pass(1000);
  expect([loudspeaker.heard().length, audioSystem.unaskedStarts]).toEqual([0, 0]);
});

test("a headset that goes off during a take loses nothing that was said", async () => {
  await beginLetter(office);
  const said = await dictate(2, async () => {
    audioSystem.switchHeadsetOff();
    await pass(2000);
    await see(/^Paused because the microphone was disconnected/);
  });
  expectPieces(await listen(5), said);
});

test("push-to-talk keeps all up to the release, and nothing if that comes before the microphone starts", async () => {
  await launch();
  await link(office);
  await turnOn("Push-to-talk");
  await newLetter();
  const said = await takeMadeBy(() => hold("Hold to talk", 2450).then(() => mic.position));
  expect(said.length).toBeGreaterThanOrEqual(2.4 * RATE);

  await pass(31_000);
  expect(mic.isOn()).toBe(false);
  micStart.shut();
  await hold("Hold to talk", 50);
  await pass(200);
  micStart.open();
  await pass(1000, 10);
  expect(mic.isOn()).toBe(false);
  expectPieces(await listen(3), said);
});

test("holding Rewind ends a take as the finger lands", async () => {
  await beginLetter(office);
  const said = await dictate(1, () => hold("Rewind 5 seconds", 1000));
  expect(said.length).toBeLessThan(1.3 * RATE);
});

test("a deleted recording comes back with Undo after a restart", async () => {
  await beginLetter(office);
  const said = await dictate(2);
  await tap("More", "Delete recording");
  await answer("Delete");
  await see("Tap Record and speak.");
  await goBack();
  await quit();

  await launch();
  await tap(/^Letter.*0:00/, "Undo");
  expectPieces(await listen(3), said);
});

test("high quality records at 44.1 kHz and is encoded at 64 kbps", async () => {
  await launch();
  await link(office);
  await openTab("Settings");
  await tap("High");
  await newLetter();
  const said = await dictate(2);
  await send();
  expectPieces(speechIn(await onlyArrivalAt(office)), said);
  expect(ownModule.encoded).toMatchObject([{ sampleRate: 44_100, bitrate: 64_000 }]);
});

test("a denied microphone leads to the settings, and the keys return with the permission", async () => {
  Object.assign(mic, { permission: "undetermined", answer: "denied" });
  await beginLetter(office);
  await see("Microphone access is off");
  await tap("Open settings");
  expect(system.settingsOpened).toBe(1);

  mic.permission = "granted";
  system.returnToApp();
  expect((await dictate(1)).length).toBeGreaterThanOrEqual(RATE);
});
