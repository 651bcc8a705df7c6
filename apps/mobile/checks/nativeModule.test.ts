import { readdirSync, readFileSync } from "node:fs";
import { basename, extname, join } from "node:path";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import { expect, test } from "vitest";
import { APP_ROOT, runExpo } from "./expoCli";

registerDynamicLanguage({ kt: kotlin, swift });

const MODULES = join(APP_ROOT, "modules");
const sources = readdirSync(MODULES, { recursive: true, encoding: "utf8" })
  .filter((path) => /\.(kt|swift)$/.test(path))
  .map((path) => ({
    name: basename(path),
    language: extname(path).slice(1),
    code: readFileSync(join(MODULES, path), "utf8"),
  }));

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
    join(APP_ROOT, "../../packages/app/src/services/device/nativeModule.ts"),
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
  const { modules } = JSON.parse(
    await runExpo("autolinking", ["resolve", "-p", "apple", "--json"]),
  );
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
  const { modules } = JSON.parse(
    await runExpo("autolinking", ["resolve", "-p", "android", "--json"]),
  );
  const project = expect.objectContaining({
    modules: [{ name: null, classifier: `${packageName}.${name}` }],
  });
  expect(modules).toContainEqual(expect.objectContaining({ projects: [project] }));
});
