import { rmSync } from "node:fs";
import { lightColors } from "@dictation/app/ui/palette";
import { expect, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native/pure";
import { processColor } from "react-native";
import { browser, camera, encoding, isIos, mic, photoLibrary, resizing, storage } from "../fakes";
import { launch, pass, quit, takeComplaints, until } from "./support/app";
import {
  beginLetter,
  dictate,
  filesUnder,
  link,
  listen,
  newLetter,
  onlyArrivalAt,
  photosIn,
  send,
  signIn,
  speechIn,
} from "./support/author";
import {
  answer,
  button,
  choose,
  chosenIn,
  goBack,
  pick,
  scan,
  see,
  tap,
  type,
  viewsWith,
} from "./support/controls";
import { runOffice } from "./support/office";
import { expectPieces } from "./support/samples";

const office = runOffice();

const JPEG_80 = { format: "jpeg", compress: 0.8 };
const CHART = { subject: "chart", width: 800, height: 600 };
const WOUND = {
  subject: "wound",
  width: 16_320,
  height: 12_240,
  exif: { isSideways: true, location: "Ward 4" },
};

test("a QR code names the office, and a cancelled sign-in says so", async () => {
  await launch();
  await tap("Scan QR code");
  await scan(office.url);
  await see(/^This code links to localhost:/);
  await tap("Continue", "Sign in");
  await until(() => expect(browser.page).not.toBeNull());
  await act(() => browser.page!.close(null));
  await see("Sign-in was cancelled.");

  await signIn(office, "lawyer");
  await see("No drafts. Tap + to dictate.");
});

test("the tabs' icons, which are drawn in white, take the theme's colour", async () => {
  await launch();
  await link(office);
  const normal = {
    tabBarItemIconColor: processColor(lightColors.muted),
  };
  const tinted = isIos
    ? { iconImageRenderingMode: "template", standardAppearance: { stacked: { normal } } }
    : { standardAppearance: { normal } };
  await until(() =>
    expect(viewsWith("screenKey").map((tab) => tab.props)).toMatchObject(Array(4).fill(tinted)),
  );
});

test("a failed save takes a choice back and keeps typing, and its notice goes with the next save", async () => {
  await beginLetter(office);
  await tap("Details");
  const { freeBytes } = storage;
  storage.freeBytes = 0;
  await type("Title", "Appeal");
  await see(/^Your change could not be saved/);
  storage.freeBytes = freeBytes;
  await type("Client", "Okonkwo");
  await until(() => expect(screen.queryByText(/could not be saved/)).toBeNull());

  await choose("Recipient", "Tom Adeyemi");
  expect([chosenIn("Recipient"), takeComplaints()]).toEqual(["Tom Adeyemi", []]);

  storage.freeBytes = 0;
  await choose("Recipient", "Typing pool");
  await see(/^Your change could not be saved/);
  // The command that turns a picker back finds no native view here.
  const turnedBack = expect.stringMatching(/^dispatchCommand/);
  expect([chosenIn("Recipient"), takeComplaints()]).toEqual(["Tom Adeyemi", [turnedBack]]);

  await quit();
  await launch();
  await button(/^Appeal.*Client: Okonkwo.* \d\d:\d\d/);
});

test("photos arrive upright, small and without EXIF, also after the app's folder has moved", async () => {
  await beginLetter(office);
  const said = await dictate(2);
  await tap("Details", "Take photo");
  await pick("camera", WOUND);
  await tap("Choose photos");
  await pick("library", CHART);
  await see("Photos (2 of 10)");
  expect(filesUnder(storage.cache)).toEqual([]);
  await quit();
  storage.moveContainer();
  rmSync(storage.cache, { recursive: true });

  await launch();
  await tap(/^Letter.*2 photos/);
  expectPieces(await listen(3), said);
  await send();
  expect(photosIn(await onlyArrivalAt(office))).toEqual([
    { subject: "wound", width: 1536, height: 2048, savedAs: JPEG_80 },
    { ...CHART, savedAs: JPEG_80 },
  ]);
});

test("without the camera, photos come from the library and the barcode is typed", async () => {
  camera.answer = "denied";
  await beginLetter(office);
  await tap("Details", "Take photo");
  await pick("library", CHART);
  await see("Photos (1 of 10)");
  expect(screen.queryByText("Take photo")).toBeNull();
  await tap("Scan barcode", "Type it instead");
  await type("Barcode", "004711");
  await goBack();
  await see("004711");

  camera.permission = "granted";
  photoLibrary.permission = "denied";
  await tap("Details");
  await button("Take photo");
  // Android's picker needs no permission.
  expect(screen.queryAllByText("Choose photos")).toHaveLength(isIos ? 0 : 1);
});

test("a barcode needs three equal readings and a tap, keeps its zeros, and is never shortened", async () => {
  const stored = (): Promise<string> => until(() => screen.getByLabelText("Barcode").props.value);
  await beginLetter(office);
  await tap("Details", "Scan barcode");
  await scan("1B0042", "1B0042", "AB0042", "AB0042");
  expect(screen.queryByText("Use this code")).toBeNull();
  await scan("AB0042");
  await see("AB0042");
  await tap("Cancel");
  expect(await stored()).toBe("");

  await tap("Scan barcode");
  await scan(...Array(3).fill("004711"));
  await tap(/Use this code$/, "Scan barcode");
  await scan(...Array(3).fill("7".repeat(65)));
  await see(/at most 64/);
  expect(screen.queryByText("Use this code")).toBeNull();
  await tap("Cancel");
  expect(await stored()).toBe("004711");
});

test("slow resizing and encoding for one patient leave the next one's letter untouched", async () => {
  await beginLetter(office);
  const aboutA = await dictate(2);
  await tap("Details", "Choose photos");
  resizing.shut();
  encoding.shut();
  await pick("library", CHART);
  await type("Barcode", "PATIENT-A");
  await goBack();
  await send();
  await goBack();
  await goBack();

  await newLetter();
  const aboutB = await dictate(1, async () => {
    resizing.open();
    await pass(500);
    encoding.open();
    await pass(1000);
    await tap("Pause");
  });
  const a = await onlyArrivalAt(office);
  expectPieces(speechIn(a), aboutA);
  expect([a.metadata.barcode, photosIn(a)]).toMatchObject(["PATIENT-A", [CHART]]);

  await send();
  await until(async () => expect(await office.received()).toHaveLength(2));
  const b = (await office.received())[1]!;
  expectPieces(speechIn(b), aboutB);
  expect([b.metadata.barcode, photosIn(b)]).toEqual([null, []]);
});

test("a screen reader can delete a draft, and all its files go", async () => {
  await beginLetter(office);
  await dictate(2);
  await goBack();
  const row = await button(/^Letter.*0:02/);
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await answer("Delete");
  await see("No drafts. Tap + to dictate.");
  expect(filesUnder(storage.documents).filter((path) => path.includes("accounts"))).toEqual([
    expect.stringMatching(/index.complete$/),
  ]);
});

test("a scan ends the take, and Send and next gives the same Recorder a clean draft", async () => {
  await beginLetter(office);
  const screens = (): number => viewsWith("onDismissed").length;
  const depth = screens();
  const said = [
    await dictate(2, async () => {
      await tap("Scan barcode");
      await scan(...Array(3).fill("WRONG"));
      expect(mic.isOn()).toBe(false);
      await tap("Scan again");
      await scan(...Array(3).fill(["PATIENT", "CASE"]).flat());
      expect(screen.getAllByText("Use this code")).toHaveLength(2);
      await tap(/^CASE/);
    }),
  ];
  await tap("Send", "Send and next");
  said.push(await dictate(2));
  await tap("Send", "Send and next");
  await see("Tap Record and speak.");
  expect(screens()).toBe(depth);

  await until(async () => expect(await office.received()).toHaveLength(2));
  const received = await office.received();
  expect(received.map((it) => it.metadata.barcode)).toEqual(["CASE", null]);
  for (const [index, it] of received.entries()) expectPieces(speechIn(it), said[index]!);
  await goBack();
  await see("No drafts. Tap + to dictate.");
});

test("a screen that crashes says that the dictations are safe, and they are", async () => {
  await beginLetter(office);
  await dictate(2);
  await tap("Scan barcode");
  // No decoder reports a list, so the screen does not expect one.
  await scan(...Array(3).fill(["not text"]));
  await see("Your dictations are safe on this device.");
  expect(takeComplaints()).not.toEqual([]);
  await tap("Try again");
  await button(/^Letter.*0:02/);
});
