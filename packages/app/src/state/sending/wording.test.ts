import { expect, test } from "vitest";
import { draft, sent } from "../../../testing/memoryPhone";
import { leaveQuestion, removeQuestion } from "./questions";
import { backlogOf, statusOf } from "./statusWording";
import { wayOutWording } from "./wayOutWording";

const NOON = new Date(2026, 2, 2, 12).getTime();
const dropped = { ...sent("failed"), serverId: "7" };

test("a row that waits gives the last reason and the time of the next try", () => {
  const queued = { ...sent("queued"), errorMessage: "It broke." };
  expect(statusOf(queued, { kind: "retrying", at: NOON }).detail).toBe(
    "It broke. Next try at 12:00:00.",
  );
  expect(
    statusOf(queued, { kind: "waiting", reason: "heldUp", message: "Busy.", at: NOON }),
  ).toMatchObject({
    label: "Waiting",
    detail: "Busy. Next try at 12:00:00.",
  });
});

test("only a memo that is done without text says that none was recognized", () => {
  const memo = { ...sent("done"), kind: "memo" };
  const details = [memo, { ...memo, hasText: true }, sent("done")].map((it) => statusOf(it).detail);
  expect(details).toEqual([expect.stringMatching(/no text/), undefined, undefined]);
});

test("the backlog names what still waits, and why", () => {
  const queued = sent("queued");
  expect(backlogOf([], {})).toBe("");
  expect(
    backlogOf([queued, sent("failed")], { [queued.id]: { kind: "waiting", reason: "wifiOnly" } }),
  ).toMatch(/^1 dictation still to send\. Wi-Fi only is on.* 1 dictation failed/);
});

test("a copy warns that the office may have the first, unless it said that it has not", () => {
  expect(wayOutWording("copyToDrafts", sent("failed")).hint).toMatch(/may already have/);
  expect(wayOutWording("copyToDrafts", dropped).hint).toBeUndefined();
});

test("Remove promises a copy at the office only where there is one", () => {
  expect(removeQuestion(sent("sent")).message).toMatch(/keeps its copy/);
  expect(removeQuestion(dropped).message).toMatch(/may have no copy/);
});

test("leaving counts all that holds speech and is not at the office", () => {
  const dictations = [draft(), draft({ durationMs: 900 }), sent("queued"), dropped, sent("done")];
  expect(leaveQuestion("Unlink", dictations).message).toMatch(/^You have 3 unsent dictations/);
});
