/** An HTTP answer, and what can be read from it whichever call it answers. */

import { anyCaseObject, bare, looseList } from "@dictation/protocol";
import { parse } from "lossless-json";
import { z } from "zod";

export const LONGEST_BUSY_MS = 15 * 60_000;
/** A server's words are stored in a record and shown in a row, so their length is bounded. */
const WORDS_LENGTH = 500;

export interface Reply {
  status: number;
  body: string;
  retryAfter?: string | null;
}

const text = looseList(z.string()).transform((lines) => lines.join(" ").trim());
const wordKeys = { message: text, errorDescription: text, detail: text, title: text };
const innerErrorSchema = anyCaseObject({ code: text, ...wordKeys });

/** The protocol's error body, OAuth's, RFC 9457's, and those that web frameworks write by default. */
const errorSchema = anyCaseObject({
  error: z.union([innerErrorSchema, text]),
  errors: looseList(innerErrorSchema),
  code: text,
  ...wordKeys,
}).transform(({ error, errors, ...outer }) => {
  const inner = typeof error === "string" ? { ...outer, code: error || outer.code } : error;
  const wordings = [inner, ...errors].flatMap((it) => [
    it.message,
    it.errorDescription,
    it.detail,
    it.title,
  ]);
  return { code: inner.code, words: wordings.find(Boolean) ?? inner.code };
});

/** Null unless the body is JSON of this shape. Numbers reach the schema as their digits. */
function bodyOf<Shape>(schema: z.ZodType<Shape>, { body }: Reply): Shape | null {
  try {
    // `trim` also takes off the byte-order mark that the phones' uploaders leave.
    return schema.parse(parse(body.trim(), null, { parseNumber: String, onDuplicateKey() {} }));
  } catch {
    return null;
  }
}

export function isSuccess({ status }: Reply): boolean {
  return status >= 200 && status < 300;
}

/** Null unless the reply is a 2xx with a body of this shape. */
export function successOf<Shape>(schema: z.ZodType<Shape>, reply: Reply): Shape | null {
  return isSuccess(reply) ? bodyOf(schema, reply) : null;
}

/** In the spelling of `bare`. Empty if there is none. */
export function errorCodeOf(reply: Reply): string {
  return bare(bodyOf(errorSchema, reply)?.code ?? "");
}

/** What the server says about a failure, as a sentence. Empty for a web page. */
export function wordsOf(reply: Reply): string {
  const plainText = /^\s*[<[{]/.test(reply.body) ? "" : reply.body.trim();
  const words = (bodyOf(errorSchema, reply)?.words ?? plainText).slice(0, WORDS_LENGTH);
  return words.replace(/[^.!?]$/, "$&.");
}

/** A 403 that comes as a web page is a gateway speaking, and says nothing about the sign-in. */
export function isGatewayBlock({ status, body }: Reply): boolean {
  return status === 403 && /^\s*</.test(body);
}

export function isRefusal(reply: Reply): boolean {
  return reply.status === 401 || (reply.status === 403 && !isGatewayBlock(reply));
}

/** Whether the same request may well get another answer later. */
export function isPassingTrouble(reply: Reply): boolean {
  return reply.status >= 500 || [408, 429].includes(reply.status) || isGatewayBlock(reply);
}

/** For a 429 or a 503, the time that `Retry-After` names, or else `now`. */
export function busyUntilOf({ status, retryAfter }: Reply, now: number): number | undefined {
  if (status !== 429 && status !== 503) return undefined;
  const waitMs = Number(retryAfter) * 1000 || Date.parse(retryAfter ?? "") - now || 0;
  return now + Math.min(Math.max(waitMs, 0), LONGEST_BUSY_MS);
}
