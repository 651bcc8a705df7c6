import { expect, test } from "vitest";
import { z } from "zod";
import { storedFormat } from "./storedFormat";

const format = storedFormat(1, z.object({ text: z.string() }));

test("a value is written with its version, and read back whole", () => {
  const written = format.write({ text: "Müller" });
  expect(written).toBe('{"version":1,"text":"Müller"}');
  expect(format.read(written)).toEqual({ kind: "whole", value: { text: "Müller" } });
});

test.each(["", "\0\0", '{"version":1,"te', "null", '{"text":"a"}', '{"version":1,"text":7}'])(
  "%j is torn",
  (text) => expect(format.read(text)).toEqual({ kind: "torn" }),
);

test.each(['{"version":2}', '{"version":2,"text":"a"}'])("%j is a newer app's", (text) =>
  expect(format.read(text)).toEqual({ kind: "newer" }),
);
