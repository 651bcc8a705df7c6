/** Finds the office behind an address, and its sign-in endpoints. */

import { serverAddressSchema } from "@dictation/protocol";
import { z } from "zod";
import { type Clock, systemClock } from "../clock";
import { exchange, type Fetch, successOf } from "./exchange";
import { OfficeError, strangeAnswer } from "./officeError";

const httpsUrlSchema = z.url({ protocol: /^https$/, abort: true });

/** The endpoints share the office's origin, so a password or a token goes nowhere else. */
export const officeAddressSchema = z
  .object({
    serverUrl: httpsUrlSchema,
    authorizationEndpoint: httpsUrlSchema,
    tokenEndpoint: httpsUrlSchema,
  })
  .refine((office) => new Set(Object.values(office).map((url) => new URL(url).origin)).size === 1);
export type OfficeAddress = z.infer<typeof officeAddressSchema>;

const configurationSchema = z.object({
  issuer: z.string().transform((issuer) => issuer.replace(/\/$/, "")),
  authorization_endpoint: z.string(),
  token_endpoint: z.string(),
});

/** A typed path may be the office's base or one of its pages, so the search walks up to the origin. */
export async function discoverOffice(
  serverUrl: string,
  fetch: Fetch,
  clock: Clock = systemClock,
): Promise<OfficeAddress> {
  for (const base of basesOf(serverUrl)) {
    const url = `${base}/.well-known/openid-configuration`;
    const reply = await exchange({ fetch, clock }, url, { method: "GET" });
    // Walking past an office that is only down could end at another office on the same host.
    if (reply.status >= 500 || reply.status === 408 || reply.status === 429) break;
    const configuration = successOf(configurationSchema, reply);
    if (!configuration || base.startsWith(`${configuration.issuer}/`)) continue;
    const office = officeAddressSchema.safeParse({
      serverUrl: base,
      authorizationEndpoint: configuration.authorization_endpoint,
      tokenEndpoint: configuration.token_endpoint,
    });
    if (office.success && configuration.issuer === base) return office.data;
    throw new OfficeError(
      "rejected",
      "This server sends its sign-in to a different address, so it cannot be linked. Ask your office for its exact address.",
    );
  }
  throw strangeAnswer();
}

/** The address and each one above it, longest first. */
function basesOf(serverUrl: string): string[] {
  const address = serverAddressSchema.safeParse(serverUrl);
  if (!address.success) {
    throw new OfficeError("rejected", z.flattenError(address.error).formErrors.join(" "));
  }
  const { origin } = new URL(address.data);
  const segments = address.data.slice(origin.length).split("/");
  return segments.map(
    (_, dropped) => origin + segments.slice(0, segments.length - dropped).join("/"),
  );
}
