/** Tells the type checker what only the file names say: the routes, and the `.web` twins. */

import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { MOBILE, ROOT, runExpo } from "./expo";

const APP = join(ROOT, "packages/app/src");
const WEB_SUFFIX = /\.web\.tsx?$/;

/** Callers are checked against the phone file, so its twin must be able to take its place. */
function twinCheck(phoneFile: string): string {
  const [phone, web] = [phoneFile, `${phoneFile}.web`].map((path) => JSON.stringify(path));
  return `(await import(${web})) satisfies typeof import(${phone});\n`;
}

// Expo's way to write the route types without a dev server.
await runExpo("customize", "tsconfig.json");

const checks = (await readdir(APP, { recursive: true }))
  .filter((file) => WEB_SUFFIX.test(file))
  .map((file) => twinCheck(join(APP, file.replace(WEB_SUFFIX, ""))));
await writeFile(join(MOBILE, ".expo/types/webTwins.ts"), checks);
