import { readdirSync, readFileSync } from "node:fs";
import { basename, extname, join } from "node:path";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import { describe, expect, test } from "vitest";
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

describe.each(sources)("$name", ({ language, code }) => {
  test("parses", () => {
    expect(faultyLines(parse(language, code).root())).toEqual([]);
  });

  test.each(["(", ")", "{", "}"])("would not parse without its last %s", (bracket) => {
    const at = code.lastIndexOf(bracket);
    const broken = code.slice(0, at) + code.slice(at + 1);
    expect(faultyLines(parse(language, broken).root())).not.toEqual([]);
  });
});

test("the native code defines the module and the functions that the app calls", () => {
  const wrapper = readFileSync(
    join(APP_ROOT, "../../packages/app/src/services/device/nativeModule.ts"),
    "utf8",
  );
  const name = matches(wrapper, /requireOptionalNativeModule<\w+>\("(\w+)"\)/g);
  const defined = (language: string): string[] =>
    matches(codeIn(language), /\b(?:Name|AsyncFunction)\("(\w+)"\)/g);

  expect(name).toHaveLength(1);
  expect(defined("swift")).toEqual([...name, ...matches(wrapper, /\n {2}(\w+)\(.*Promise/g)]);
  expect(defined("kt")).toEqual([
    ...name,
    ...matches(wrapper, /(?<!iOS only.*)\n {2}(\w+)\(.*Promise/g),
  ]);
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
