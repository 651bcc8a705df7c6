import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { EXPO_ENV } from "../../../scripts/expo";

export const APP_ROOT = join(import.meta.dirname, "..");
export const NODE_MODULES = join(APP_ROOT, "../../node_modules");

/** Runs one of Expo's commands offline, and returns what it printed. */
export async function runExpo(
  bin: "cli" | "autolinking",
  args: string[],
  cwd: string = APP_ROOT,
): Promise<string> {
  const env = { ...EXPO_ENV, NODE_ENV: "production" as const, CI: "1" };
  const script = join(NODE_MODULES, "expo/bin", bin);
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], { cwd, env });
  return stdout;
}
