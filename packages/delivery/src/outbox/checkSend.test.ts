import { expect, test } from "vitest";
import { RECIPIENTS, sampleDraft } from "../../testing/samples";
import type { Dictation } from "../dictation";
import { checkSend, type SendCheck } from "./checkSend";

function check(changes: Partial<Dictation>): SendCheck {
  return checkSend(sampleDraft(changes), RECIPIENTS, new Date(2026, 2, 2, 23, 59));
}

test.each<[string, Partial<Dictation>, string]>([
  ["an untouched title gets the local date", {}, "Letter 2026-03-02"],
  ["a blank title gets the default", { title: " \t", titleTyped: true }, "Letter 2026-03-02"],
  ["a typed title stays as typed", { title: "Letter ", titleTyped: true }, "Letter "],
  [
    "a long template name leaves room for the date",
    { templateName: "x".repeat(99) },
    `${"x".repeat(69)} 2026-03-02`,
  ],
  [
    "shortening halves no character",
    { templateName: "🩺".repeat(50) },
    `${"🩺".repeat(34)} 2026-03-02`,
  ],
  [
    "a memo needs no recipient",
    { kind: "memo", templateName: "Memo", recognize: true, recipientId: null },
    "Memo 2026-03-02",
  ],
  ["just over a second is enough", { durationMs: 1001 }, "Letter 2026-03-02"],
])("%s", (_behaviour, changes, title) => {
  expect(check(changes)).toEqual({ title, problems: [] });
});

test("every problem is named with its field", () => {
  expect(check({ durationMs: 1000, recipientId: null }).problems).toEqual([
    { field: "durationMs", message: "Record more than 1 second" },
    { field: "recipientId", message: "Recipient required" },
  ]);
});

test("a recipient who has left blocks the send", () => {
  expect(check({ recipientId: "retired" }).problems).toEqual([
    { field: "recipientId", message: expect.stringContaining("Choose another") },
  ]);
});
