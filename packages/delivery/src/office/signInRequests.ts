/** The calls to an office's sign-in service. */

import { anyCaseObject } from "@dictation/protocol";
import { z } from "zod";
import { discoverOffice, type OfficeAddress } from "./discovery";
import { exchange, type Network } from "./exchange";
import { OfficeError, signInRefused } from "./officeError";
import { shortRequestError } from "./readAnswers";
import { errorCodeOf, isRefusal, type Reply, successOf, wordsOf } from "./reply";
import type { SignIn } from "./signInStore";

const RENEWAL_MARGIN_MS = 60_000;
const PASSING_OAUTH_ERRORS = ["temporarilyunavailable", "servererror"];

const grantSchema = anyCaseObject({
  // It goes into a header, so it may hold visible ASCII only.
  accessToken: z.string().regex(/^[!-~]+$/),
  refreshToken: z.string().min(1).nullable().catch(null),
  expiresIn: z.coerce.number().positive().nullable().catch(null),
});

export async function requestGrant(
  network: Network,
  { serverUrl, tokenEndpoint }: OfficeAddress,
  form: { client_id: string } & Record<string, string>,
  signal?: AbortSignal,
): Promise<SignIn> {
  const askedAt = network.clock.now();
  const reply = await postForm(network, tokenEndpoint, form, signal);
  const grant = successOf(grantSchema, reply);
  if (!grant) throw grantError(reply, network.clock.now());
  const { expiresIn, ...tokens } = grant;
  const renewAt = expiresIn && askedAt + usableMs(expiresIn * 1000);
  return { ...tokens, serverUrl, clientId: form.client_id, renewAt };
}

/** Does nothing at an office that offers no revocation. It is asked, since that may have changed. */
export async function revoke(network: Network, signIn: SignIn): Promise<void> {
  const { serverUrl, revocationEndpoint } = await discoverOffice(signIn.serverUrl, network);
  if (!revocationEndpoint || serverUrl !== signIn.serverUrl) return;
  for (const token of [signIn.refreshToken, signIn.accessToken])
    if (token) await postForm(network, revocationEndpoint, { token, client_id: signIn.clientId });
}

function postForm(
  network: Network,
  url: string,
  form: Record<string, string>,
  signal?: AbortSignal,
): Promise<Reply> {
  return exchange(network, url, {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams(form).toString(),
    signal,
  });
}

/** Never `rejected`, which would fail a dictation for what is not its fault. */
function grantError(reply: Reply, now: number): OfficeError {
  const code = errorCodeOf(reply);
  const isOAuthRefusal = reply.status <= 400 && code && !PASSING_OAUTH_ERRORS.includes(code);
  if (isOAuthRefusal || isRefusal(reply))
    return signInRefused(
      `Your office's sign-in service refused this sign-in. ${wordsOf(reply)}`.trim(),
    );
  const error = shortRequestError(reply, now);
  if (error.kind !== "rejected") return error;
  return new OfficeError(
    "unavailable",
    `Your office's sign-in service is not working. ${error.message}`,
  );
}

function usableMs(lifetimeMs: number): number {
  return Math.max(lifetimeMs - RENEWAL_MARGIN_MS, lifetimeMs / 2);
}
