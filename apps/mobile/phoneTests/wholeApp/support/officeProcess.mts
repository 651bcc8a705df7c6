/** Runs the stand-in office for `office.ts`, because Jest cannot load the office's ES modules. */

import { startTestOffice } from "@dictation/office/testing/testOffice";
import { Visitor } from "@dictation/office/testing/visitor";

const office = await startTestOffice(JSON.parse(process.argv[2]!));

const orders = {
  setState: office.setState,
  stored: office.stored,

  /** Fills in the sign-in page, and returns the link that it ends on. */
  async signIn(url: string, userName: string): Promise<string> {
    const visitor = new Visitor(office.fetch);
    const page = await visitor.open(url);
    return (await visitor.submit(page.url, { userName, password: office.password })).url.href;
  },
};
export type Orders = typeof orders;

process.on("message", async ([name, ...values]: [keyof Orders, ...unknown[]]) => {
  process.send?.({ result: await Reflect.apply(orders[name], orders, values) });
});
process.on("disconnect", () => void office.stop());
process.send?.({ result: { url: office.url, caPem: office.caPem } });
