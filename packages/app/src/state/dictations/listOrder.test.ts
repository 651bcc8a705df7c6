import { expect, test } from "vitest";
import { emptyDraft } from "./emptyDraft";
import { idsIn } from "./listOrder";

const make = (id, source, minute = 0) =>
  emptyDraft(id, source, "standard", new Date(minute * 60_000));

test("Sent lists what is undelivered first, then the newest, and no draft or memo", () => {
  const all = ["failed", "done", "queued", "sent", "draft"].map((state, minute) => ({
    ...make(state, "blank", minute),
    state,
  }));
  expect(idsIn("sent", [...all, { ...make("memo", "memo"), state: "sent" }])).toEqual([
    "queued",
    "failed",
    "sent",
    "done",
  ]);
});
