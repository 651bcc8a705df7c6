import { expect, test } from "vitest";
import { emptyDraft } from "./emptyDraft";

const LETTER = {
  id: "letter",
  name: "Letter",
  defaultRecipientId: "nora",
  defaultVocabulary: "law",
  fields: ["Client"],
};
const make = (id, source, minute = 0) =>
  emptyDraft(id, source, "standard", new Date(minute * 60_000));

test("a draft starts from its template, with recognition on if that has a vocabulary", () => {
  expect(make("a", LETTER)).toMatchObject({
    title: "Letter",
    recipientId: "nora",
    recognize: true,
    fields: [{ label: "Client", value: "" }],
  });
  expect(make("a", { ...LETTER, defaultVocabulary: "none" }).recognize).toBe(false);
  expect(make("a", "memo")).toMatchObject({ kind: "memo", recognize: true, recipientId: null });
});
