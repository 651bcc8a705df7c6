import { expect, test } from "vitest";
import { nodeCommand } from "../../testing/nodeCommand";
import { runRecognizer } from "./recognizer";

const JOB = {
  audioPath: "my $HOME; files/audio.m4a",
  vocabulary: "law",
  timeoutMs: 50_000,
  signal: new AbortController().signal,
} as const;

test("arguments reach the command as they are, with nothing expanded", async () => {
  const command = `${nodeCommand("console.log(process.argv.slice(1).join('|'))")} $HOME *`;
  expect(await runRecognizer(command, JOB)).toBe("$HOME|*|my $HOME; files/audio.m4a|law");
});

test.each([
  ["prints nothing", nodeCommand("console.log()"), "printed no text"],
  ["prints too much", nodeCommand("console.log('x'.repeat(1e6))"), "printed more than"],
  ["has been removed", "./no-such-recognizer", "ENOENT"],
])("a command that %s fails with the reason", async (_what, command, reason) => {
  await expect(runRecognizer(command, JOB)).rejects.toThrow(reason);
});

test("a command that never ends is stopped at its time limit", async () => {
  const endless = nodeCommand("setInterval(Date, 1000)");
  await expect(runRecognizer(endless, { ...JOB, timeoutMs: 1 })).rejects.toThrow("took too long");
});
