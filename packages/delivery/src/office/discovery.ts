/** Finds the office behind an address, and its sign-in endpoints. */

import { anyCaseObject, serverAddressSchema } from "@dictation/protocol";
import { z } from "zod";
import { exchange, type Network } from "./exchange";
import { OfficeError, strangeAnswer } from "./officeError";
import { shortRequestError } from "./readAnswers";
import { isPassingTrouble, successOf } from "./reply";

const httpsUrlSchema = z.url({ protocol: /^https$/, abort: true });

/** The endpoints share the office's origin, so a password or a token goes nowhere else. */
export const officeAddressSchema = z
  .object({
    serverUrl: httpsUrlSchema,
    authorizationEndpoint: httpsUrlSchema,
    tokenEndpoint: httpsUrlSchema,
    revocationEndpoint: httpsUrlSchema.optional(),
  })
  .refine((office) => new Set(Object.values(office).map((url) => new URL(url).origin)).size === 1);
export type OfficeAddress = z.infer<typeof officeAddressSchema>;

const configurationSchema = anyCaseObject({
  issuer: z.string().transform((issuer) => serverAddressSchema.safeParse(issuer).data ?? issuer),
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
  revocationEndpoint: z.string().catch(""),
});

/** A typed path may be the office's base or one of its pages, so the search walks up to the origin. */
export async function discoverOffice(
  serverUrl: string,
  network: Network,
  signal?: AbortSignal,
): Promise<OfficeAddress> {
  for (const base of basesOf(serverUrl)) {
    const url = `${base}/.well-known/openid-configuration`;
    const reply = await exchange(network, url, { method: "GET", signal });
    // Walking past an office that is only down could end at another office on the same host.
    if (isPassingTrouble(reply)) throw shortRequestError(reply, network.clock.now());
    const configuration = successOf(configurationSchema, reply);
    if (!configuration || base.startsWith(`${configuration.issuer}/`)) continue;
    const { issuer, revocationEndpoint, ...required } = { ...configuration, serverUrl: base };
    const office =
      officeAddressSchema.safeParse({ ...required, revocationEndpoint }).data ??
      officeAddressSchema.safeParse(required).data;
    if (office && issuer === base) return office;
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
