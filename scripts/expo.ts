/** Expo's command line, kept from its maker's servers. */

import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";

export const ROOT = join(import.meta.dirname, "..");
export const MOBILE = join(ROOT, "apps/mobile");
export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
export const EXPO_ENV: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  DO_NOT_TRACK: "1",
};

/** Silent, unless the command fails. */
export async function runExpo(...args: string[]): Promise<void> {
  const options = { cwd: MOBILE, env: EXPO_ENV, maxBuffer: Infinity };
  try {
    await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], options);
  } catch (cause) {
    const { stdout, stderr } = cause as { stdout: string; stderr: string };
    console.error(stdout + stderr);
    throw new Error(`"expo ${args.join(" ")}" failed. Its output is above.`);
  }
}
