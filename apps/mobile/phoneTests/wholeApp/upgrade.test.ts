import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import tls from "node:tls";
import { afterAll, beforeEach, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native/pure";
import * as SecureStore from "expo-secure-store";
import { audioSystem, network, pathOf, readPicture, readWav, storage, uriOf } from "../fakes";
import { launch, pass, quit, until } from "./support/app";
import { listen, photosIn, speechIn } from "./support/author";
import { button, chosenIn, goBack, openTab, see, tap, viewsWith } from "./support/controls";
import { runOffice } from "./support/office";
import { expectPieces } from "./support/samples";

const FIXTURE = join(__dirname, "../../../../fixtures/version1/phone");
const ACCOUNTS = join(FIXTURE, "files/accounts");
const ACCOUNT = join(ACCOUNTS, readdirSync(ACCOUNTS)[0]!);
const EDITED = "d4a3a3dd-a00d-4efd-835e-115b38a530b2/recording-standard";
const KILLED = "8dc1a2e1-1d27-4638-8e5c-81496df49eb9/recording-high";
const CUT = "75c17bc5-0741-40be-bfbd-ee04c91d0b04/recording-standard";
const ENCODED = "e4a833ae-38e7-41ab-928c-ff88c9ed0a8a/audio.m4a";

const dataDir = mkdtempSync(join(tmpdir(), "version1-office-"));
cpSync(join(FIXTURE, "office"), dataDir, { recursive: true });
const office = runOffice({ dataDir, origin: "https://office.test" });
afterAll(() => rmSync(dataDir, { recursive: true }));

beforeEach(async () => {
  const { connect } = tls;
  const address = { host: "127.0.0.1", port: Number(new URL(office.url).port) };
  jest.spyOn(tls, "connect").mockImplementation((to) => connect(Object.assign({}, to, address)));
  jest.setSystemTime(new Date("2027-01-10T12:00:00Z"));

  cpSync(join(FIXTURE, "files"), join(storage.documents, "dictation"), { recursive: true });
  await AsyncStorage.multiSet(entriesOf("keyValues.json"));
  for (const entry of entriesOf("secureStore.json")) await SecureStore.setItemAsync(...entry);
});
// Node's modules outlive a test file.
afterAll(() => jest.mocked(tls.connect).mockRestore());

function entriesOf(file: string): [string, string][] {
  return Object.entries(JSON.parse(readFileSync(join(FIXTURE, file), "utf8")));
}

function take(recording: string, id: number): Int16Array {
  return readWav(uriOf(join(ACCOUNT, recording, `takes/${id}.wav`))).samples;
}

function shownPhotos(): string[] {
  return viewsWith("source").map(({ props }) => readPicture(pathOf(props.source.uri)).subject);
}

async function expectDrafts(): Promise<void> {
  await tap(/^Killed in mid-take/);
  await see(/0\.6 s was recovered/);
  expect(await listen(2)).toHaveLength(take(KILLED, 0).length + take(KILLED, 41).length);
  await goBack();

  await tap(/^Edited draft.*Priority/);
  const [first, inserted, overwritten] = [take(EDITED, 0), take(EDITED, 111), take(EDITED, 152)];
  const end = first.slice(12_800);
  expectPieces(await listen(2), first.slice(0, 6400), first.slice(9600, 12_800), inserted, end);
  await tap("Redo");
  expectPieces(await listen(2), first.slice(0, 4800), overwritten, inserted.slice(1600), end);
  await tap("Undo", "Undo");
  expectPieces(await listen(2), first.slice(0, 12_800), inserted, end);

  await tap("Details");
  await until(() => expect(shownPhotos()).toEqual(["wound", "chart"]));
  for (const value of ["Two copies", "Müller", "004711"]) screen.getByDisplayValue(value);
  expect(chosenIn("Recipient")).toBe("Tom Adeyemi");
  await goBack();
  await goBack();
}

async function expectHistoryAndSettings(): Promise<void> {
  await openTab("Sent");
  await button(/^Sent letter.*Sent/);
  await tap(/^Done letter.*Done/, "Play");
  await see("Dear Ms Hart, thank you for your letter.");
  await until(() => expect(audioSystem.isSounding()).toBe(true));
  await goBack();
  await openTab("Memos");
  await tap(/^Call the court.*Done/);
  await until(() => screen.getByDisplayValue("Call the court."));
  await goBack();
  await openTab("Settings");
  for (const name of ["Overwrite", "High"]) screen.getAllByRole("radio", { name, checked: true });
}

async function expectDelivery(): Promise<void> {
  await openTab("Sent");
  await button(/^Queued with a cut.*Wi-Fi only is on/);
  await tap(/^Failed letter.*not as long as the recording/, "Retry");
  network.switchTo("WIFI");
  await until(async () => expect(await office.received()).toHaveLength(3));
  await pass(1000);
  const received = new Map((await office.received()).map((it) => [it.metadata.title, it]));

  const [cut, said] = [received.get("Queued with a cut")!, take(CUT, 0)];
  expectPieces(speechIn(cut), said.slice(0, 9600), said.slice(14_400));
  expect(photosIn(cut)).toMatchObject([{ subject: "contract" }]);
  expect(speechIn(received.get("Failed letter")!)).toHaveLength(20_800);
  const encoded = readFileSync(join(received.get("Queued and encoded")!.folder, "audio.m4a"));
  expect(encoded.equals(readFileSync(join(ACCOUNT, ENCODED)))).toBe(true);
}

test("all that version 1 stored on a phone opens whole, with no new sign-in", async () => {
  network.switchTo("CELLULAR");
  await launch();
  await expectDrafts();
  await expectHistoryAndSettings();
  await expectDelivery();

  await quit();
  network.calls = [];
  await launch();
  await button(/^Edited draft/);
  await expectHistoryAndSettings();
  expect(network.calls.filter(({ url }) => url.endsWith("/dictations"))).toEqual([]);
});
