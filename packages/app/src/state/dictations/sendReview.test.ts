import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { emptyDraft } from "./emptyDraft";
import { isMoving, reviewOf } from "./sendReview";

test.each([
  ["memo", 2000, "8.7.300", [], false],
  ["memo", 1000, "8.7.300", ["Record more than 1 second"], false],
  ["memo", 2000, "8.6.100", ["Needs a newer office server"], false],
  ["blank", 2000, "8.6.100", ["Recipient required"], true],
])(
  "a %s draft of %i ms for version %s has the problems %j",
  (source, durationMs, serverVersion, problems, needsDetails) => {
    const draft = { ...emptyDraft(randomUUID(), source, "standard", new Date()), durationMs };
    expect(reviewOf(draft, { recipients: [], serverVersion }, new Date())).toMatchObject({
      problems,
      needsDetails,
    });
  },
);

test.each([
  ["queued", undefined, true],
  ["uploading", { kind: "uploading" }, true],
  ["queued", { kind: "waiting" }, false],
  ["queued", { kind: "retrying" }, false],
  ["failed", undefined, false],
])("%s with progress %j is moving: %s", (state, progress, moving) => {
  expect(isMoving({ state }, progress)).toBe(moving);
});
