import { expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { launch, quit } from "./support/app";
import { beginLetter, dictate, link, onlyArrivalAt, send } from "./support/author";
import { button, openTab, see } from "./support/controls";
import { runOffice } from "./support/office";

const office = runOffice();

test("a key store that fails at Send, holds a newer link or is wiped costs no dictation", async () => {
  await beginLetter(office);
  await dictate(2);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await send();
  await onlyArrivalAt(office);
  await quit();

  await AsyncStorage.setItem("link", '{"version":2}');
  await launch();
  await see("Needs a newer app");
  await quit();
  expect(await AsyncStorage.getItem("link")).toBe('{"version":2}');

  await AsyncStorage.clear();
  await launch();
  await link(office);
  await see("No drafts. Tap + to dictate.");
  await openTab("Sent");
  await button(/^Letter.*Sent/);
});
