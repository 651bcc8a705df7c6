/** Records one long take in real time in four browsers at once, and checks what each office gets. */

import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import type { StoredDictation } from "@dictation/office/testing/testOffice";
import { messageOf, minutesAndSeconds } from "@dictation/protocol";
import { expect } from "@playwright/test";
import { Author } from "../support/author";
import { Device } from "../support/device";
import { DECODE_RATE } from "../support/media";
import { gapsIn } from "./gaps";
import { playTapeInPage, tapeSeconds } from "./steadyTape";

const BROWSERS = 4;
const LOOK_EVERY_SECONDS = 10;
/** For the taps. */
const LENGTH_SLACK_SECONDS = 1;

/** Returns how long the take lasted on the tape. Throws as soon as the counter stands still. */
async function dictate(author: Author, seconds: number): Promise<number> {
  await author.tap("Record");
  await author.until("cursor", 0.1);
  const tapeAtStart = await tapeSeconds(author.page);
  const start = performance.now();
  const elapsed = (): number => (performance.now() - start) / 1000;
  for (let shown = 0; elapsed() < seconds;) {
    await sleep(LOOK_EVERY_SECONDS * 1000);
    const before = shown;
    shown = await author.seconds("cursor");
    if (shown === before) throw new Error(`The counter stopped at ${minutesAndSeconds(shown)}.`);
  }
  const lasted = (await tapeSeconds(author.page)) - tapeAtStart;
  await author.tap("Pause");
  await author.untilIdle();
  return lasted;
}

/** In parts, since half an hour is too much for one message from the page. */
async function decode({ page }: Author, { folder }: StoredDictation): Promise<Float32Array> {
  const decoded = await page.evaluateHandle(
    async ([file, rate]) =>
      (await new OfflineAudioContext(1, 1, rate).decodeAudioData(file.buffer)).getChannelData(0),
    [new Uint8Array(await readFile(join(folder, "audio.m4a"))), DECODE_RATE] as const,
  );
  const samples = new Float32Array(await decoded.evaluate((all) => all.length));
  for (let at = 0, size = 60 * DECODE_RATE; at < samples.length; at += size)
    samples.set(
      await decoded.evaluate((all, { from, to }) => all.slice(from, to), {
        from: at,
        to: at + size,
      }),
      at,
    );
  return samples;
}

/** Prints what it finds, and returns whether nothing was lost. */
async function soak(
  author: Author,
  seconds: number,
  say: (line: string) => void,
): Promise<boolean> {
  const { office, faults } = author.device;
  const lasted = await dictate(author, seconds);
  await author.tap("Send", "Send now");
  await expect.poll(() => office.stored(), { timeout: 60_000 + 500 * seconds }).toHaveLength(1);
  const samples = await decode(author, (await office.stored())[0]!);

  const length = samples.length / DECODE_RATE;
  const gaps = gapsIn(samples);
  say(`recorded for ${lasted.toFixed(1)} s, and the office has ${length.toFixed(1)} s`);
  for (const gap of gaps)
    say(`${Math.round(gap.seconds * 1000)} ms ${gap.kind} at ${minutesAndSeconds(gap.at)}`);
  for (const fault of faults) say(fault);
  return length >= lasted - LENGTH_SLACK_SECONDS && gaps.length === 0 && faults.length === 0;
}

const { values } = parseArgs({ options: { minutes: { type: "string", default: "30" } } });
const minutes = Number(values.minutes);
if (!(minutes > 0 && minutes <= 59)) {
  console.error("--minutes takes a number above 0 and up to 59.");
  process.exit(2);
}

const authors: Author[] = [];
try {
  while (authors.length < BROWSERS) {
    const author = new Author(await Device.start());
    authors.push(author);
    await author.link();
    await playTapeInPage(author.page);
    await author.beginDictation();
  }
  console.log(`Recording ${minutes} min in ${authors.length} browsers.`);
  const results = await Promise.all(
    authors.map((author, index) => {
      const say = (line: string): void => console.log(`Browser ${index + 1}: ${line}`);
      return soak(author, 60 * minutes, say).catch((error: unknown) => say(messageOf(error)));
    }),
  );
  const whole = results.filter(Boolean).length;
  const hasPassed = whole === authors.length;
  console.log(`${hasPassed ? "PASSED" : "FAILED"}: ${whole} of ${authors.length} arrived whole.`);
  process.exitCode = hasPassed ? 0 : 1;
} finally {
  await Promise.all(authors.map(({ device }) => device.stop()));
}
