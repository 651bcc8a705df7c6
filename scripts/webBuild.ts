/** Builds the browser app, unless the last build was made from the same sources. */

import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { MOBILE, ROOT, runExpo } from "./expo";

export const WEB_ROOT = join(MOBILE, "dist");
const STAMP = join(WEB_ROOT, ".source-hash");

/** Anything else counts as a source, so that an oversight costs a build and never serves a stale one. */
const NOT_A_SOURCE =
  /^(\..*|node_modules|dist|ios|android|testing|phoneTests|checks|.*\.test\.tsx?)$/;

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

/** Left to itself, the barcode reader would fetch this from a CDN. */
export function publishBarcodeReader(): Promise<void> {
  const wasm = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
  return cp(wasm, join(MOBILE, "public/zxing_reader.wasm"));
}

/** Resolves to `WEB_ROOT`. */
export async function ensureWebBuild(): Promise<string> {
  await publishBarcodeReader();
  const sourceHash = await hashSources();
  if (existsSync(STAMP) && (await readFile(STAMP, "utf8")) === sourceHash) return WEB_ROOT;

  console.log("Building the browser app. The first build takes a minute or two.");
  await rm(STAMP, { force: true });
  await runExpo("export", "--platform", "web");
  await writeFile(STAMP, sourceHash);
  return WEB_ROOT;
}
