/** One short request and its whole answer. Everything but the upload goes through here. */

import { LIMITS } from "@dictation/protocol";
import type { Clock } from "../clock";
import { noAnswer, OfficeError } from "./officeError";
import type { Reply } from "./reply";

/** How long the office may stay silent. */
export const TIMEOUT_MS = 30_000;

const TOO_LARGE = `The server's answer is larger than the ${LIMITS.replyBytes / 1e6} MB that this app reads. Ask your office about it.`;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface Network {
  fetch: Fetch;
  clock: Clock;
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
      // The phones' `fetch` drops the `cache` option, and their caches must not keep recognized text.
      headers: { Accept: "application/json", "Cache-Control": "no-cache, no-store", ...headers },
      // Following a redirect could carry a token to another server.
      redirect: "manual",
      credentials: "omit",
      cache: "no-store",
      signal: controller.signal,
    });
    return {
      status: response.status,
      retryAfter: response.headers.get("Retry-After"),
      body: await orAbort(limitedTextOf(response), controller.signal),
    };
  } catch (cause) {
    abort();
    signal?.throwIfAborted();
    throw cause instanceof OfficeError ? cause : noAnswer(cause);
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

async function limitedTextOf({ body }: Response): Promise<string> {
  const reader = body?.getReader();
  const decoder = new TextDecoder();
  let [text, bytes] = ["", 0];
  for (let read = await reader?.read(); read?.value; read = await reader?.read()) {
    bytes += read.value.length;
    if (bytes > LIMITS.replyBytes) throw new OfficeError("unavailable", TOO_LARGE);
    text += decoder.decode(read.value, { stream: true });
  }
  return text;
}
