/** One short request and its whole answer. Everything but the upload goes through here. */

import { parseJson } from "@dictation/storage";
import type { z } from "zod";
import type { Clock } from "../clock";
import { noAnswer } from "./officeError";

/** How long the office may stay silent. */
export const TIMEOUT_MS = 30_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Pick<Response, "status" | "text">>;

export interface Network {
  fetch: Fetch;
  clock: Clock;
}

export interface Reply {
  status: number;
  body: string;
}

interface ShortRequest {
  method: "GET" | "POST";
  headers?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export async function exchange(
  // Taken apart because a browser's fetch throws when it is called as another object's method.
  { fetch, clock }: Network,
  url: string,
  { signal, headers, ...request }: ShortRequest,
): Promise<Reply> {
  signal?.throwIfAborted();
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const cancelTimeout = clock.after(TIMEOUT_MS, abort);
  signal?.addEventListener("abort", abort);
  try {
    const response = await fetch(url, {
      ...request,
      headers: { Accept: "application/json", ...headers },
      // Following a redirect could carry a token to another server.
      redirect: "manual",
      credentials: "omit",
      cache: "no-store",
      signal: controller.signal,
    });
    return { status: response.status, body: await orAbort(response.text(), controller.signal) };
  } catch (cause) {
    signal?.throwIfAborted();
    throw noAnswer(cause);
  } finally {
    cancelTimeout();
    signal?.removeEventListener("abort", abort);
  }
}

/** Stops waiting for `work` when the signal aborts. The work itself goes on. */
export function orAbort<Result>(work: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(signal?.reason);
    if (signal?.aborted) giveUp();
    signal?.addEventListener("abort", giveUp);
    void work.then(resolve, reject).then(() => signal?.removeEventListener("abort", giveUp));
  });
}

/** Null unless the reply is a 2xx with a body of this shape. */
export function successOf<Shape>(schema: z.ZodType<Shape>, reply: Reply): Shape | null {
  return reply.status >= 200 && reply.status < 300 ? parseJson(reply.body, schema) : null;
}
