import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { beforeEach, expect, test } from "vitest";
import { tempFolder } from "../testing/tempFolder";
import { startTestOffice, type TestOffice } from "../testing/testOffice";

const BUNDLE = "entry-0123456789abcdef0123456789abcdef.js";
const NAVIGATION = { headers: { Accept: "text/html" }, redirect: "manual" } as const;

let office: TestOffice;
beforeEach(async () => {
  const webRoot = await tempFolder();
  await writeFile(join(webRoot, "index.html"), "the app");
  await writeFile(join(webRoot, BUNDLE), "the bundle");
  office = await startTestOffice({ webRoot });
  return office.stop;
});

test("each app route gets the app's page, uncached and kept to its own origin", async () => {
  for (const path of ["/", "/sign-in", "/signed-in?code=1", "/draft/1", "/dictation/1"]) {
    const response = await office.fetch(office.url + path, NAVIGATION);
    expect(await response.text()).toBe("the app");
    expect(response.headers.get("Cache-Control")).toBe("no-cache");
    expect(response.headers.get("Content-Security-Policy")).toContain("default-src 'self'");
  }
});

test("a hashed file is cached for good, and a missing one is a 404", async () => {
  const bundle = await office.fetch(`${office.url}/${BUNDLE}`);
  expect(bundle.headers.get("Cache-Control")).toContain("immutable");
  expect((await office.fetch(`${office.url}/missing.js`)).status).toBe(404);
});

test("under another host name a page is redirected, and an API call is not", async () => {
  const other = `https://127.0.0.1:${office.port}`;
  const page = await office.fetch(`${other}/sent?a=1`, NAVIGATION);
  expect(page.headers.get("Location")).toBe(`${office.url}/sent?a=1`);
  expect((await office.fetch(`${other}/dictations/1`, { redirect: "manual" })).status).toBe(401);
});
