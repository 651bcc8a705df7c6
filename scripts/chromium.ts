/** The Chromium of the browser tests and the benchmarks. */

import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { chromium } from "@playwright/test";
import { findProgram, installDebianPackage, isRootOnDebian } from "./programs";

const CANDIDATES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "/opt/google/chrome/chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

export function findChromium(): string | undefined {
  const { CHROMIUM_PATH } = process.env;
  if (!CHROMIUM_PATH) return findProgram(...CANDIDATES, chromium.executablePath());
  if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
  throw new Error(`CHROMIUM_PATH names ${CHROMIUM_PATH}, which does not exist.`);
}

export function provideChromium(): void {
  if (findChromium()) return;
  console.log("No Chromium found, so one is being installed. CHROMIUM_PATH can name your own.");
  if (isRootOnDebian()) return installDebianPackage("chromium");
  const playwright = createRequire(import.meta.url).resolve("@playwright/test/cli");
  execFileSync(process.execPath, [playwright, "install", "chromium"], { stdio: "inherit" });
}
