import { expect, test } from "vitest";
import { problem$, reportOutcome, reportProblem } from "./problems";

const shown = () => problem$.get()?.message;

test("a problem goes when work with its cause succeeds, and no other success hides it", async () => {
  await reportOutcome("save", Promise.reject(new Error("Not saved")));
  await reportOutcome("office", Promise.resolve());
  expect(shown()).toBe("Not saved");
  await reportOutcome("save", Promise.resolve());
  expect(shown()).toBeUndefined();
});

test("a problem with no cause does not go with the cause of the one before it", async () => {
  reportProblem("Not saved", "save");
  reportProblem("A record was damaged");
  await reportOutcome("save", Promise.resolve());
  expect(shown()).toBe("A record was damaged");
});
