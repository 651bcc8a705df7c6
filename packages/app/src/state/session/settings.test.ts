import { beforeEach, expect, test, vi } from "vitest";
import { keyValues } from "../../services/storage/keyValues";
import { dismissProblem, problem$ } from "./problems";
import { openSettings } from "./settings";

vi.mock("../../services/storage/keyValues", async () => {
  const { MemoryKeys } = await import("../../../testing/memoryPhone");
  return { keyValues: new MemoryKeys() };
});

const CHOSEN = { pushToTalk: true, defaultMode: "overwrite", quality: "high", wifiOnly: true };
const stored = (version) => JSON.stringify({ version, value: CHOSEN });

beforeEach(() => {
  keyValues.rows.clear();
  dismissProblem();
});

test("the device's settings carry over to the first account, and the next has its own", async () => {
  keyValues.rows.set("settings", stored(1));
  vi.spyOn(keyValues, "setItem").mockRejectedValueOnce(new Error("SQLITE_FULL"));
  expect((await openSettings("a")).get()).toEqual(CHOSEN);
  expect((await openSettings("a")).get()).toEqual(CHOSEN);
  const other = await openSettings("b");
  await other.change({ quality: "high" });
  expect(other.get()).toMatchObject({ pushToTalk: false, wifiOnly: false, quality: "high" });
  expect((await openSettings("a")).get()).toEqual(CHOSEN);
  expect(problem$.get()).toBeNull();
});

test("a newer app's settings are untouched, and the author is told", async () => {
  keyValues.rows.set("a/settings", stored(2));
  await expect((await openSettings("a")).change({ wifiOnly: false })).rejects.toThrow("newer");
  expect(problem$.get().message).toMatch("newer version");
  expect(keyValues.rows.get("a/settings")).toBe(stored(2));
});

test("torn settings give way to the standard ones, with a word said", async () => {
  keyValues.rows.set("a/settings", stored(1).slice(0, 30));
  expect((await openSettings("a")).get().defaultMode).toBe("insert");
  expect(problem$.get().message).toMatch("could not be read");
});
