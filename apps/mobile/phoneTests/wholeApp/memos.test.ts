import { existsSync, readFileSync } from "node:fs";
import { beforeEach, expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native/pure";
import { mic, network, sharedFiles, system } from "../fakes";
import { launch, pass, quit, until } from "./support/app";
import { dictate, link, onlyArrivalAt, send, speechIn } from "./support/author";
import { answer, button, goBack, openTab, see, tap, type } from "./support/controls";
import { runOffice } from "./support/office";
import { expectPieces, RATE } from "./support/samples";

const office = runOffice();

beforeEach(async () => {
  await launch();
  await link(office);
  await openTab("Memos");
});

async function sendMemo(): Promise<void> {
  await tap("Send memo");
  await until(() => expect(screen.getByTestId("duration").props.children).toBe("0:00.0"));
}

test("a memo stops at two minutes, and its text can be corrected, copied and shared", async () => {
  await tap("Record");
  await pass(121_000, 1000);
  await see(/^The 2-minute limit is reached/);
  expect(mic.isOn()).toBe(false);
  await sendMemo();
  const memo = await onlyArrivalAt(office);
  expect(speechIn(memo)).toHaveLength(120 * RATE);
  expect(memo.metadata).toMatchObject({ kind: "memo", recognize: true, recipientId: null });

  await office.setState(memo.serverId, "done", "Call the curt");
  await pass(60_000, 1000);
  await tap(/^Call the curt.*Done/, "Share");
  await type("Text", "Call Frau Müller");
  await office.setState(memo.serverId, "done", "Call the cart");
  await pass(10_000, 1000);
  await see("Call the cart");
  await tap("Copy", "Share");
  // The other app may read its file long after the sheet has closed.
  await until(() =>
    expect(sharedFiles.map(({ path }) => readFileSync(path, "utf8"))).toEqual([
      "Call the curt",
      "Call Frau Müller",
    ]),
  );
  expect(system.clipboard).toBe("Call Frau Müller");
  await goBack();
  await button(/^Call Frau Müller/);

  await quit();
  await launch();
  await button("New dictation");
  expect(sharedFiles.filter(({ path }) => existsSync(path))).toEqual([]);
});

test("a memo that is taken back neither hides the next one nor gets its words", async () => {
  network.switchTo("NONE");
  const first = await dictate(2);
  await sendMemo();
  const second = await dictate(3);
  await tap(/^Memo.*Waiting/, "Take back");
  await button(/^Memo.*Not sent yet.*0:02/);

  network.switchTo("WIFI");
  await sendMemo();
  const third = await dictate(1.5);
  await sendMemo();
  await tap(/^Memo.*Not sent yet.*0:02/);
  await send();
  await until(async () => expect(await office.received()).toHaveLength(3));
  for (const [index, memo] of (await office.received()).entries())
    expectPieces(speechIn(memo), [second, third, first][index]!);
  await button("Record");
});

test("a memo whose recording was deleted takes the quality that is chosen next", async () => {
  await dictate(2);
  await tap("More", "Delete recording");
  await answer("Delete");
  await openTab("Settings");
  await tap("High");
  await openTab("Memos");
  await dictate(2);
  await sendMemo();
  const memo = await onlyArrivalAt(office);
  expect(speechIn(memo).length / memo.metadata.durationMs).toBeCloseTo(44.1, 1);
});
