import { statSync, truncateSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { network, storage } from "../fakes";
import { launch, quit, until } from "./support/app";
import {
  beginLetter,
  dictate,
  filesUnder,
  newLetter,
  onlyArrivalAt,
  send,
  speechIn,
} from "./support/author";
import { button, goBack, see, tap } from "./support/controls";
import { runOffice } from "./support/office";
import { expectPieces, RATE } from "./support/samples";

const office = runOffice();

function filesIn(folder: string): string[] {
  return filesUnder(storage.documents).filter((path) => path.includes(folder));
}

test("a queued letter goes as it was cut, though a power cut emptied its edit list", async () => {
  await beginLetter(office);
  const said = await dictate(8);
  await tap("Rewind 5 seconds", "Mark start", "Cut to end");
  network.switchTo("NONE");
  await send();
  await button(/Waiting for network/);
  await quit();

  truncateSync(filesIn("edits").sort().at(-1)!);
  network.switchTo("WIFI");
  await launch();
  expectPieces(speechIn(await onlyArrivalAt(office)), said.subarray(0, -5 * RATE));
});

test("a draft with a short take says where, in the Recorder and the summary, and the rest is sent", async () => {
  await beginLetter(office);
  const said = await dictate(3);
  await goBack();
  await quit();

  const take = filesIn("takes")[0]!;
  truncateSync(take, statSync(take).size - 4096);
  await launch();
  await tap(/^Letter.*0:03/);
  await see(/^0.1 s of audio is missing at 0:0[23]/);
  await tap("Send");
  await see(/^0.1 s of audio is missing/);
  await tap("Send now");
  const sent = speechIn(await onlyArrivalAt(office));
  expectPieces(sent.subarray(0, -2048), said.subarray(0, -2048));
});

test("sending needs room for its own files alone, and takes it from what the office has", async () => {
  await beginLetter(office);
  await dictate(20);
  storage.freeBytes = 29_000_000;
  await send();
  await onlyArrivalAt(office);

  const acknowledged = filesIn("takes")[0];
  storage.freeBytes = 1e9;
  await newLetter();
  await dictate(5);
  expect(filesIn("takes")).toContain(acknowledged);
  storage.freeBytes = 100_000;
  await send();
  await until(async () => expect(await office.received()).toHaveLength(2));
  expect(filesIn("takes")).not.toContain(acknowledged);
});
