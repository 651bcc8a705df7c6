import { expect, test } from "vitest";
import { draftAfter, emptyDraft, isBlank } from "./emptyDraft";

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

test("the next draft has nothing of the last, but its recipient where the template names none", () => {
  const last = { ...make("a", LETTER), recipientId: "tom", barcode: "004711", priority: true };
  expect(draftAfter(last, make("b", LETTER))).toEqual(make("b", LETTER));

  const note = { ...LETTER, defaultRecipientId: null };
  const next = draftAfter(last, make("b", note));
  expect(next).toEqual({ ...make("b", note), recipientId: "tom" });
  expect(isBlank(next, [note])).toBe(true);
  expect(isBlank({ ...next, updatedAt: new Date().toISOString() }, [note])).toBe(false);
});

test.each([
  { durationMs: 1 },
  { title: "Hart", titleTyped: true },
  { instruction: "Urgent" },
  { barcode: "004711" },
  { fields: [{ label: "Client", value: "Hart" }] },
  { attachments: [{}] },
  { priority: true },
  { recipientId: "nora" },
])("a draft with %j is not discarded as blank", (detail) => {
  const touched = { ...emptyDraft("id", "blank", "standard", new Date(0)), updatedAt: "later" };
  expect([isBlank(touched, []), isBlank({ ...touched, ...detail }, [])]).toEqual([true, false]);
});
