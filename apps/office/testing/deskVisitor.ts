import type { TestOffice } from "./testOffice";
import { Visitor } from "./visitor";

/** A browser in which the secretary has signed in at the desk. */
export async function deskVisitor({ url, password, fetch }: TestOffice): Promise<Visitor> {
  const visitor = new Visitor(fetch);
  await visitor.submit(`${url}/desk/sign-in`, { userName: "secretary", password });
  return visitor;
}
