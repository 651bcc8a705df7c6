import { beforeEach, expect, test } from "@jest/globals";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from "expo-secure-store";
import { secretStore } from "../../../packages/app/src/services/storage/secretStore";
import { isIos, keychain, storage } from "./fakes";

beforeEach(() => secretStore.write("refresh.token", "first"));

test("keeps, replaces and removes a secret", async () => {
  expect(await secretStore.read("refresh.token")).toBe("first");
  expect(await secretStore.read("other")).toBeNull();
  await secretStore.write("refresh.token", "second");
  expect(await secretStore.read("refresh.token")).toBe("second");
  await secretStore.remove("refresh.token");
  expect(await secretStore.read("refresh.token")).toBeNull();
});

test("a secret stays readable while the phone is locked", async () => {
  keychain.state = "locked";
  expect(await secretStore.read("refresh.token")).toBe("first");
});

test("an unreadable secret store rejects instead of seeming empty", async () => {
  keychain.state = "unavailable";
  await expect(secretStore.read("refresh.token")).rejects.toThrow("not allowed");
});

test("a new installation does not inherit the last one's secrets", async () => {
  storage.reinstall();
  expect(await secretStore.read("refresh.token")).toBeNull();
});

if (isIos) {
  test("a secret cannot be restored to another phone", () => {
    expect(keychain.items.get("refresh.token")?.accessibility).toBe(
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    );
  });
}
