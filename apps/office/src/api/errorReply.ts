import type { IncomingMessage } from "node:http";
import { finished } from "node:stream";
import type { ErrorReply } from "@dictation/protocol";
import type { HttpBindings } from "@hono/node-server";
import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import { Refusal } from "../refusal";
import { MAX_BYTES } from "./uploadLimits";

/** Enough for an upload well past the limit to learn why it was refused. */
const MAX_DISCARDED_BYTES = 4 * MAX_BYTES.upload;

function discardBody(request: IncomingMessage): IncomingMessage {
  let discarded = 0;
  request.on("data", (chunk: Buffer) => {
    discarded += chunk.length;
    if (discarded > MAX_DISCARDED_BYTES) request.destroy();
  });
  return request.resume();
}

/**
 * Sends the whole reply at once, but ends the exchange only after the request has ended. Browsers
 * and phones read nothing until they have sent everything, and would take a closed connection for a
 * network fault and send it all again.
 */
export function errorReply(error: Error, { incoming, outgoing }: HttpBindings): Response {
  const { status, code, message } = Refusal.from(error);
  const body = JSON.stringify({ error: code, message } satisfies ErrorReply);
  outgoing.writeHead(status, {
    "Content-Type": "application/json",
    "Content-Length": Buffer.byteLength(body),
    ...(status === 401 && { "WWW-Authenticate": `Bearer error="${code}"` }),
  });
  outgoing.write(body);
  finished(discardBody(incoming), () => outgoing.end());
  return RESPONSE_ALREADY_SENT;
}
