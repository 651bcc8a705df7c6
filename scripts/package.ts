/** `npm run package`: one tarball with the stand-in office and the browser app, and no dependencies. */

import { execFileSync } from "node:child_process";
import { cp, mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { build } from "esbuild";
import project from "../package.json" with { type: "json" };
import { ensureWebBuild } from "./webBuild";

const DIST = join(import.meta.dirname, "../dist");
const ENTRY = join(import.meta.dirname, "../apps/office/src/bin.ts");
const BIN = "office.js";

/** Bundled CommonJS libraries load Node's own modules with `require`, which an ES module lacks. */
const DEFINE_REQUIRE = `const require = process.getBuiltinModule("module").createRequire(import.meta.url);`;

async function stage(folder: string): Promise<void> {
  await cp(await ensureWebBuild(), join(folder, "web"), { recursive: true });
  await build({
    entryPoints: [ENTRY],
    outfile: join(folder, BIN),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    banner: { js: DEFINE_REQUIRE },
    // oidc-provider tells its models apart by their class names.
    keepNames: true,
  });
  const { name, version, description, engines } = project;
  const manifest = { name, version, description, engines, type: "module", bin: BIN };
  await writeFile(join(folder, "package.json"), JSON.stringify(manifest, null, 2));
}

const folder = await mkdtemp(join(tmpdir(), "dictation-package-"));
try {
  await stage(folder);
  await rm(DIST, { recursive: true, force: true });
  await mkdir(DIST);
  const tarball = execFileSync("npm", ["pack", "--loglevel=error", "--pack-destination", DIST], {
    cwd: folder,
    encoding: "utf8",
  });
  console.log(`Packed. Run it with: npx ./dist/${tarball.trim()}`);
} finally {
  await rm(folder, { recursive: true });
}
