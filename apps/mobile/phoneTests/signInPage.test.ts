import { expect, test } from "@jest/globals";
import { showSignInPage } from "../../../packages/app/src/services/office/signInPage";
import { browser } from "./fakes";

const OFFICE = {
  serverUrl: "https://office.test",
  authorizationEndpoint: "https://office.test/auth?policy=staff%20only",
  tokenEndpoint: "https://office.test/token",
};
let asked: URLSearchParams;

async function signInEndingWith(answer: Record<string, string> | null) {
  const signIn = showSignInPage(OFFICE);
  while (!browser.page) await new Promise(setImmediate);
  asked = new URL(browser.page.url).searchParams;
  const query = new URLSearchParams({ state: asked.get("state")!, ...answer });
  browser.page.close(answer && `${asked.get("redirect_uri")}?${query}`);
  return signIn;
}

test("an endpoint's own query stays beside the request's", async () => {
  expect(await signInEndingWith({ code: "granted" })).toMatchObject({ code: "granted" });
  expect(asked.get("policy")).toBe("staff only");
  expect(asked.get("code_challenge")).toHaveLength(43);
});

test.each<[Record<string, string> | null, RegExp]>([
  [null, /^Sign-in was cancelled/],
  [
    { error: "access_denied", error_description: "Your account is locked." },
    /^Your account is locked/,
  ],
  [{ error: "invalid_scope" }, /answered "invalid_scope"/],
  [{ error: "access_denied", error_description: "Call us", state: "another" }, /^Sign-in failed/],
])("a page that ends with %j gives the true reason", async (answer, reason) => {
  await expect(signInEndingWith(answer)).rejects.toThrow(reason);
});
