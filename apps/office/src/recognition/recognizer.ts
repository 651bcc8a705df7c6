/** Runs the office's own recognition command on one file. */

import { spawn } from "node:child_process";
import { once } from "node:events";
import type { Vocabulary } from "@dictation/protocol";
import { parseArgsStringToArgv } from "string-argv";

const MAX_TEXT_LENGTH = 300_000;
const KEPT_LOG_LENGTH = 300;

interface RecognitionJob {
  audioPath: string;
  vocabulary: Vocabulary;
  timeoutMs: number;
  signal: AbortSignal;
}

/** Splits at spaces outside quotes. No shell is involved, so nothing is expanded. */
export function splitCommand(command: string): { program: string; args: string[] } {
  const [program = "", ...args] = parseArgsStringToArgv(command);
  return { program, args };
}

/** Resolves to the text that the command printed, or rejects with a reason fit for the desk. */
export async function runRecognizer(command: string, job: RecognitionJob): Promise<string> {
  const { program, args } = splitCommand(command);
  // Its own process group lets us end the programs that a script started along with the script.
  const child = spawn(program, [...args, job.audioPath, job.vocabulary], {
    detached: true,
    stdio: ["ignore", "pipe", "pipe"],
  });

  let haltedBecause: string | undefined;
  function halt(reason: string): void {
    haltedBecause ??= reason;
    child.stdout.destroy();
    child.stderr.destroy();
    try {
      if (child.pid) process.kill(-child.pid, "SIGKILL");
    } catch {
      // The group has just ended, or this is Windows, which has none.
      child.kill("SIGKILL");
    }
  }

  let text = "";
  let log = "";
  child.stdout.setEncoding("utf8").on("data", (chunk: string) => {
    text += chunk;
    if (text.length > MAX_TEXT_LENGTH) halt(`printed more than ${MAX_TEXT_LENGTH} characters`);
  });
  child.stderr.setEncoding("utf8").on("data", (chunk: string) => {
    log = (log + chunk).slice(-KEPT_LOG_LENGTH);
  });
  const timer = setTimeout(halt, job.timeoutMs, "took too long");
  const onAbort = (): void => halt("was stopped");
  job.signal.addEventListener("abort", onAbort);

  try {
    const [exitCode, exitSignal] = await once(child, "close");
    if (haltedBecause) throw new Error(`The recognizer ${haltedBecause}.`);
    if (exitCode !== 0) {
      throw new Error(
        `The recognizer ended with ${exitSignal ?? `code ${exitCode}`}. ${log}`.trim(),
      );
    }
    if (!text.trim()) throw new Error("The recognizer printed no text.");
    return text.trim();
  } finally {
    clearTimeout(timer);
    job.signal.removeEventListener("abort", onAbort);
  }
}
