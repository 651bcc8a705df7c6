import { readdirSync, readFileSync } from "node:fs";
import { basename, extname, join } from "node:path";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import { expect, test } from "vitest";
import { APP_ROOT, NODE_MODULES, runExpo } from "./expoCli";

registerDynamicLanguage({ kt: kotlin, swift });

const MODULES = join(APP_ROOT, "modules");
const ROOT = join(APP_ROOT, "../..");
const { patchedDependencies } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));
const sources = readdirSync(MODULES, { recursive: true, encoding: "utf8" })
  .filter((path) => /\.(kt|swift)$/.test(path))
  .map((path) => ({
    name: basename(path),
    language: extname(path).slice(1),
    code: readFileSync(join(MODULES, path), "utf8"),
  }));

const linkingFor = (platform: string) =>
  runExpo("autolinking", ["resolve", "-p", platform, "--json"]).then(JSON.parse);
const linking = { apple: linkingFor("apple"), android: linkingFor("android") };

/** The parser marks what it skipped as an error, and stands in an empty node for what it missed. */
function faultyLines(node: SgNode): number[] {
  const { start, end } = node.range();
  const isFaulty = node.kind() === "ERROR" || start.index === end.index;
  return isFaulty ? [start.line + 1] : node.children().flatMap(faultyLines);
}

function matches(code: string, pattern: RegExp): string[] {
  return [...code.matchAll(pattern)].map((match) => match[1]!);
}

function codeIn(language: string): string {
  return sources.flatMap((source) => (source.language === language ? source.code : [])).join("\n");
}

test.each(sources)("$name parses", ({ language, code }) => {
  expect(faultyLines(parse(language, code).root())).toEqual([]);
});

test.each([
  ["swift", "Android only"],
  ["kt", "iOS only"],
])("the %s code defines the module, functions and events that the app uses", (language, others) => {
  const wrapper = readFileSync(
    join(ROOT, "packages/app/src/services/device/nativeModule.ts"),
    "utf8",
  );
  const used = [
    ...matches(wrapper, /NativeModule<\w+>\("(\w+)"\)/g),
    ...matches(wrapper.replace(new RegExp(`${others}.*\n.*`, "g"), ""), /^ {2}(\w+)\(/gm),
  ];
  const definitions = matches(codeIn(language), /\b(?:Name|Events|\w*Function)\((".*?")\)/g);
  expect(matches(definitions.join(), /"(\w+)"/g).sort()).toEqual(used.sort());
});

test("autolinking finds the Swift class", async () => {
  const [name] = matches(codeIn("swift"), /class (\w+): Module/g);
  const { modules } = await linking.apple;
  expect(modules).toContainEqual(
    expect.objectContaining({
      swiftModuleNames: ["DictationNative"],
      modules: [{ name: null, class: name }],
    }),
  );
});

test("autolinking finds the Kotlin class", async () => {
  const [packageName] = matches(codeIn("kt"), /^package (\S+)/gm);
  const [name] = matches(codeIn("kt"), /class (\w+) : Module/g);
  const { modules } = await linking.android;
  const project = expect.objectContaining({
    modules: [{ name: null, classifier: `${packageName}.${name}` }],
  });
  expect(modules).toContainEqual(expect.objectContaining({ projects: [project] }));
});

test.each(Object.entries<string>(patchedDependencies))(
  "%s is patched, still parses, and is built from that source",
  async (release, patchPath) => {
    const name = release.split("@")[0]!;
    for (const diff of readFileSync(join(ROOT, patchPath), "utf8").split("diff --git").slice(1)) {
      const path = matches(diff, /^\+{3} b\/(.*)/gm)[0]!;
      const code = readFileSync(join(NODE_MODULES, name, path), "utf8");
      const added = matches(diff, /^\+(?!\+)(.+)/gm);
      const faults = faultyLines(parse(extname(path).slice(1), code).root());
      const { configuration } = await linking[path.startsWith("ios") ? "apple" : "android"];

      expect(added.filter((line) => !code.includes(line))).toEqual([]);
      // The grammar does not know all that the libraries' own lines use.
      expect(faults.filter((line) => added.includes(code.split("\n")[line - 1]!))).toEqual([]);
      expect(configuration.buildFromSource).toContain(name);
    }
  },
);
