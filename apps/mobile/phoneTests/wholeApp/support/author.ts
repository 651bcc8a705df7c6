/** The steps that an author takes again and again. */

import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { WAV_HEADER_BYTES, sampleRateOf } from "@dictation/audio";
import type { StoredDictation } from "@dictation/office/testing/testOffice";
import { expect } from "@jest/globals";
import { act, screen } from "@testing-library/react-native/pure";
import {
  browser,
  loudspeaker,
  mic,
  ownModule,
  type Picture,
  readPicture,
  signal,
  storage,
} from "../../fakes";
import { launch, pass, until } from "./app";
import { button, openTab, see, switchOn, tap, type } from "./controls";
import type { Office } from "./office";
import { expectPieces } from "./samples";

export async function signIn(office: Office, userName: string): Promise<void> {
  await tap("Sign in");
  await until(() => expect(browser.page).not.toBeNull());
  const link = await office.signIn(browser.page!.url, userName);
  await act(() => browser.page!.close(link));
  await button("New dictation");
}

export async function link(office: Office, userName: string = "lawyer"): Promise<void> {
  await type("Server address", office.url);
  await tap("Continue");
  await signIn(office, userName);
}

export async function newLetter(): Promise<void> {
  await openTab("Drafts");
  await tap("New dictation", /^Letter.*Vocabulary/);
  await see(/^(Tap Record and speak|Dictating needs the microphone)/);
}

/** From a new installation to the Recorder of an empty letter. */
export async function beginLetter(office: Office): Promise<void> {
  await launch();
  await link(office);
  await newLetter();
}

/** The take that `action` made, once it is checked to be all that the microphone heard meanwhile. */
export async function takeMadeBy(action: () => Promise<number>): Promise<Int16Array> {
  const takes = (): string[] => filesUnder(storage.documents).filter((it) => it.includes("takes"));
  const [before, pressedAt] = [takes(), mic.position];
  const releasedAt = await action();
  await until(() => expect(screen.getByTestId("phase").props.children).toMatch(/ mode$/));

  const file = readFileSync(takes().find((path) => !before.includes(path))!);
  const stored = new Int16Array(Uint8Array.from(file.subarray(WAV_HEADER_BYTES)).buffer);
  const take = stored.subarray(0, stored.findLastIndex((sample) => sample !== 0) + 1);
  // The fake counts in whole buffers, and a tap lasts up to two more.
  const buffer = sampleRateOf(file) / 10;
  const from = Array.from({ length: 4 * buffer }, (_, i) => pressedAt - buffer + i).find((start) =>
    signal(start, 8).every((sample, i) => sample === take[i]),
  )!;
  const sound = take.filter((sample) => sample !== 0);
  expectPieces(sound, signal(from, sound.length));
  expect(from + sound.length).toBeGreaterThanOrEqual(releasedAt);
  return take;
}

/** Records until `end` has ended the take. */
export function dictate(
  seconds: number,
  end: () => Promise<unknown> = () => tap("Pause"),
): Promise<Int16Array> {
  return takeMadeBy(async () => {
    await tap("Record");
    await pass(seconds * 1000);
    const releasedAt = mic.position;
    await end();
    return releasedAt;
  });
}

/** Plays the whole recording, which lasts at most `seconds`, and returns what could be heard. */
export async function listen(seconds: number): Promise<Int16Array> {
  loudspeaker.reset();
  await tap("Jump to start", "Play");
  await pass(seconds * 1000);
  await button("Play");
  return loudspeaker.heard();
}

export async function turnOn(setting: string): Promise<void> {
  await openTab("Settings");
  await switchOn(setting);
}

export function send(): Promise<void> {
  return tap("Send", "Send now");
}

export async function onlyArrivalAt(office: Office): Promise<StoredDictation> {
  await until(async () => expect(await office.received()).not.toEqual([]));
  await pass(1000);
  const received = await office.received();
  expect(received).toHaveLength(1);
  return received[0]!;
}

/** The samples from which the encoder made the very file that the office holds. */
export function speechIn({ folder }: StoredDictation): Int16Array {
  const file = readFileSync(join(folder, "audio.m4a"));
  const job = ownModule.encoded.find(({ aac }) => file.equals(aac));
  if (!job) throw new Error("The office holds a file that the encoder did not write.");
  return job.samples;
}

export function photosIn({ folder, metadata }: StoredDictation): Picture[] {
  return metadata.attachments.map(({ id }) => readPicture(join(folder, `${id}.jpg`)));
}

export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}
