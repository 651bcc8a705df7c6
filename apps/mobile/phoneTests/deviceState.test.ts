import { afterEach, expect, jest, test } from "@jest/globals";
import { withBackgroundTime } from "../../../packages/app/src/services/device/backgroundTime";
import {
  currentDeviceState,
  watchDeviceState,
} from "../../../packages/app/src/state/session/deviceState";
import { pass } from "./clock";
import { isIos, network, ownModule } from "./fakes";

jest.useFakeTimers();
afterEach(network.forgetApp);

test.each([
  ["Wi-Fi", "WIFI", false, "other"],
  ["a hotspot", "WIFI", true, "cellular"],
  ["a VPN over Wi-Fi", "VPN", false, "other"],
  ["a VPN over mobile data", "VPN", true, "cellular"],
  ["a flat mobile plan", "CELLULAR", false, "cellular"],
  ["flight mode", "NONE", true, "offline"],
] as const)("%s, of type %s and metered %s, counts as %s", async (_, type, isMetered, expected) => {
  watchDeviceState();
  await pass(10);
  network.switchTo(type, { isMetered });
  expect(currentDeviceState(true).connection).toBe(expected);
});

test("iOS has background time from one job into the next, and gives it back after a failure", async () => {
  const held = () => ownModule.backgroundTasks.size > 0;
  expect(await withBackgroundTime(async () => held())).toBe(isIos);
  expect(held()).toBe(isIos);
  await expect(withBackgroundTime(() => Promise.reject(new Error("No")))).rejects.toThrow("No");
  await pass(1000);
  expect(held()).toBe(false);
});
