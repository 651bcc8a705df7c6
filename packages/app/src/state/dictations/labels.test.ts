import { expect, test } from "vitest";
import { firstWords, optionsFor } from "./labels";

test.each([
  ["", ""],
  [" Call the\n\ncourt. ", "Call the court."],
  ["Remind the clerk. ".repeat(9), "Remind the clerk. ".repeat(2) + "Remind the…"],
  ["🙂".repeat(99), "🙂".repeat(48) + "…"],
])("a memo is known by its first words, case %#", (text, words) => {
  expect(firstWords(text)).toBe(words);
});

test("a recipient and a vocabulary that the office has dropped stay among the options", () => {
  const { recipients, vocabularies } = optionsFor(
    { recipientId: "gone", vocabulary: "law" },
    { profile: { recipients: [{ id: "nora", name: "Nora" }] }, vocabularies: ["none", "medicine"] },
  );
  expect(recipients.map((it) => it.label)).toEqual(["No recipient", "Nora", "Former recipient"]);
  expect(vocabularies.map((it) => it.label)).toEqual(["None", "Medicine", "Law"]);
});
