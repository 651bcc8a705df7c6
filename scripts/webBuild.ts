/** Builds the browser app, unless the last build was made from the same sources. */

import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";

const ROOT = join(import.meta.dirname, "..");
const MOBILE = join(ROOT, "apps/mobile");
export const WEB_ROOT = join(MOBILE, "dist");
const STAMP = join(WEB_ROOT, ".source-hash");

/** Anything else counts as a source, so that an oversight costs a build and never serves a stale one. */
const NOT_A_SOURCE =
  /^(\..*|node_modules|dist|ios|android|testing|phoneTests|checks|.*\.test\.tsx?)$/;

const { resolve } = createRequire(join(MOBILE, "package.json"));

async function sourcesIn(folder: string): Promise<string[]> {
  const entries = await readdir(join(ROOT, folder), { withFileTypes: true });
  const nested = entries
    .filter(({ name }) => !NOT_A_SOURCE.test(name))
    .map(async (entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(path) : [path];
    });
  return (await Promise.all(nested)).flat();
}

async function hashSources(): Promise<string> {
  const paths = ["bun.lock", ...(await sourcesIn("apps/mobile")), ...(await sourcesIn("packages"))];
  const hash = createHash("sha256");
  for (const path of paths.sort()) {
    hash.update(`\0${path}\0`).update(await readFile(join(ROOT, path)));
  }
  return hash.digest("hex");
}

async function exportWeb(): Promise<void> {
  try {
    await promisify(execFile)(process.execPath, [resolve("expo/bin/cli"), "export", "-p", "web"], {
      cwd: MOBILE,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", DO_NOT_TRACK: "1" },
      maxBuffer: Infinity,
    });
  } catch (cause) {
    const { stdout, stderr } = cause as { stdout: string; stderr: string };
    console.error(stdout + stderr);
    throw new Error("The browser app did not build. Expo's output is above.");
  }
}

/** Resolves to `WEB_ROOT`. */
export async function ensureWebBuild(): Promise<string> {
  // Left to itself, the barcode reader would fetch this from a CDN.
  await cp(
    resolve("zxing-wasm/reader/zxing_reader.wasm"),
    join(MOBILE, "public/zxing_reader.wasm"),
  );
  const sourceHash = await hashSources();
  if (existsSync(STAMP) && (await readFile(STAMP, "utf8")) === sourceHash) return WEB_ROOT;

  console.log("Building the browser app. The first build takes a minute or two.");
  await rm(STAMP, { force: true });
  await exportWeb();
  await writeFile(STAMP, sourceHash);
  return WEB_ROOT;
}
