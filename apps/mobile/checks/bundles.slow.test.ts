import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { APP_ROOT, runExpo } from "./expoCli";

const HERMES_MAGIC = "c61fbc03c103191f";
const SERVICES = "packages/app/src/services";
const WEB_ONLY =
  /\.(web|worker)\.\w+$|node_modules\/(mediabunny|@soundtouchjs|@noble|comlink|idb-keyval|barcode-detector|zxing-wasm|react-native-web)\//;
const TEST_ONLY =
  /\.test\.\w+$|\/(phoneTests|apps\/office)\/|packages\/\w+\/testing\/|node_modules\/(@?jest|@?vitest|@testing-library)/;

/** The services that differ by platform. */
const phoneServices = readdirSync(join(APP_ROOT, "../..", SERVICES), {
  recursive: true,
  encoding: "utf8",
})
  .filter((name) => name.includes(".web."))
  .map((name) => `/${SERVICES}/${name.replace(".web.", ".")}`);

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  const output = mkdtempSync(join(tmpdir(), "dictation-export-"));
  let bundle: string;
  let sources: string[];

  beforeAll(async () => {
    await runExpo("cli", ["export", "-p", platform, "--source-maps", "--output-dir", output]);
    const { fileMetadata } = JSON.parse(readFileSync(join(output, "metadata.json"), "utf8"));
    bundle = join(output, fileMetadata[platform].bundle);
    ({ sources } = JSON.parse(readFileSync(`${bundle}.map`, "utf8")));
  });

  afterAll(() => rmSync(output, { recursive: true, force: true }));

  test("is Hermes bytecode", () => {
    expect(readFileSync(bundle).toString("hex", 0, 8)).toBe(HERMES_MAGIC);
  });

  test("holds every phone service and the native module's wrapper", () => {
    const wanted = [...phoneServices, `/${SERVICES}/device/nativeModule.ts`];
    expect(wanted.filter((path) => !sources.some((source) => source.endsWith(path)))).toEqual([]);
  });

  test("holds no browser code", () => {
    expect(sources.filter((source) => WEB_ONLY.test(source))).toEqual([]);
  });

  test("holds no test code", () => {
    expect(sources.filter((source) => TEST_ONLY.test(source))).toEqual([]);
  });
});
