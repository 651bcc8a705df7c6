import { expect, test } from "@jest/globals";
import { audioSystem, encoding, keychain, network, ownModule, storage, system } from "../fakes";
import { launch, pass, quit } from "./support/app";
import {
  beginLetter,
  dictate,
  link,
  newLetter,
  onlyArrivalAt,
  send,
  signIn,
  speechIn,
  turnOn,
} from "./support/author";
import { answer, button, openTab, see, tap } from "./support/controls";
import { runOffice } from "./support/office";
import { expectPieces } from "./support/samples";

const office = runOffice();
const otherOffice = runOffice();

function uploads(): string[] {
  return network.calls.map(({ url }) => url).filter((url) => url.endsWith("/dictations"));
}

async function leave(row: string, action: string): Promise<string | undefined> {
  await openTab("Settings");
  await tap(row);
  return answer(action);
}

test("with Wi-Fi only, a letter waits on mobile data and across a restart, then goes by itself", async () => {
  await launch();
  await link(office);
  await turnOn("Wi-Fi only");
  network.switchTo("CELLULAR");
  await newLetter();
  const said = await dictate(2);
  await send();
  await see(/^Wi-Fi only is on/);
  await quit();
  await launch();
  await pass(60_000, 1000);
  expect(uploads()).toEqual([]);

  network.switchTo("WIFI");
  expectPieces(speechIn(await onlyArrivalAt(office)), said);
});

test("nothing partial is sent when the disk is full or the encoder's file is wrong", async () => {
  await beginLetter(office);
  const said = await dictate(2);
  encoding.shut();
  await send();
  await see(/^Keep the app open/);
  expect(system.staysAwake()).toBe(true);
  const { freeBytes } = storage;
  storage.freeBytes = 5000;
  encoding.open();
  await tap(/Failed.*not enough free storage/);
  storage.freeBytes = freeBytes;

  for (const fault of ["unfinished", "tooShort", "notM4a", "noFile"] as const) {
    ownModule.fault = fault;
    ownModule.encoded = [];
    await tap("Retry");
    await see(/^The audio could not be prepared/);
    expect(ownModule.encoded).toHaveLength(1);
  }
  expect(uploads()).toEqual([]);

  ownModule.fault = null;
  await tap("Retry");
  expectPieces(speechIn(await onlyArrivalAt(office)), said);
});

test("a letter stays queued and the app linked while the keychain cannot be read", async () => {
  await beginLetter(office);
  await dictate(2);
  keychain.state = "unavailable";
  await quit();
  await launch();
  await tap(/^Letter.*0:02/);
  await send();
  await see(/^Your sign-in cannot be read just now/);
  expect(uploads()).toEqual([]);

  keychain.state = "unlocked";
  await pass(60_000, 1000);
  await onlyArrivalAt(office);
});

test("a queued letter is hidden from another user and another office, and goes once to its own", async () => {
  await beginLetter(office);
  const said = await dictate(2);
  network.switchTo("NONE");
  await send();
  await see("Waiting for network");
  expect(await leave("Sign out", "Sign out")).toMatch(/1 unsent dictation/);
  await button("Sign in");
  network.switchTo("WIFI");

  async function expectNothingOfIt(): Promise<void> {
    await see("No drafts. Tap + to dictate.");
    await openTab("Sent");
    await see("Nothing sent yet.");
    await pass(60_000, 1000);
    expect(uploads()).toEqual([]);
  }
  await signIn(office, "doctor");
  await expectNothingOfIt();
  await leave("Unlink server", "Unlink");
  await link(otherOffice);
  await expectNothingOfIt();

  await leave("Unlink server", "Unlink");
  await link(office);
  expectPieces(speechIn(await onlyArrivalAt(office)), said);
  expect(uploads()).toEqual([`${office.url}/dictations`]);
});

test("a sent letter shows the office's text, and its player never resumes by itself", async () => {
  await beginLetter(office);
  await dictate(8);
  await send();
  await office.setState((await onlyArrivalAt(office)).serverId, "done", "Dear Ms Hart");
  await pass(60_000, 1000);
  await tap(/Nora Quinn.*Done/);
  await see("Dear Ms Hart");

  const { startCall, endCall, switchHeadsetOff } = audioSystem;
  const { leaveApp, returnToApp } = system;
  for (const events of [
    [startCall, endCall],
    [leaveApp, returnToApp],
    [switchHeadsetOff, leaveApp, returnToApp],
  ]) {
    await tap("Play");
    await pass(1000);
    expect([audioSystem.isSounding(), system.staysAwake()]).toEqual([true, true]);
    for (const event of events) {
      event();
      await pass(500);
    }
    expect([audioSystem.isSounding(), audioSystem.unaskedStarts]).toEqual([false, 0]);
  }
});
