/** The real stand-in office, in a process of its own. */

import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import type { StoredDictation, TestOfficeOptions } from "@dictation/office/testing/testOffice";
import { afterAll, beforeAll, beforeEach } from "@jest/globals";
import { trustStore } from "../../fakes";
import type { Orders } from "./officeProcess.mjs";

export interface Office extends Omit<Orders, "stored"> {
  url: string;
  /** What has arrived during the running test, oldest first. */
  received(): Promise<StoredDictation[]>;
}

/** An office for the tests of one file, whose certificate the phone trusts. Give it one order at a time. */
export function runOffice(options: TestOfficeOptions = {}): Office {
  let child: ChildProcess;
  let exited: Promise<unknown[]>;
  let caPem: string;
  let earlier = 0;

  async function reply<Result>(): Promise<Result> {
    const [message] = await Promise.race([once(child, "message"), exited]);
    if (!child.connected) throw new Error("The office's process has ended.");
    return message.result;
  }

  function order<Result>(name: keyof Orders, ...values: unknown[]): Promise<Result> {
    child.send([name, ...values]);
    return reply();
  }

  const office: Office = {
    url: "",
    signIn: (...values) => order("signIn", ...values),
    setState: (...values) => order("setState", ...values),
    received: async () => (await order<StoredDictation[]>("stored")).slice(earlier),
  };

  beforeAll(async () => {
    child = fork(join(__dirname, "officeProcess.mts"), [JSON.stringify(options)], {
      execArgv: ["--import", "tsx"],
    });
    exited = once(child, "exit");
    ({ url: office.url, caPem } = await reply<{ url: string; caPem: string }>());
  });

  beforeEach(async () => {
    trustStore.certificates.push(caPem);
    earlier += (await office.received()).length;
  });

  afterAll(async () => {
    if (child.connected) child.disconnect();
    await exited;
  });

  return office;
}
