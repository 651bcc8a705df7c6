/** A multipart body as a sequence of parts, with no file ever held in memory. */

import { on } from "node:events";
import type { IncomingMessage } from "node:http";
import { finished, type Readable } from "node:stream";
import busboy, { type Busboy } from "busboy";
import { Refusal } from "../refusal";
import { MAX_BYTES, tooLarge } from "./uploadLimits";

type Part =
  | { kind: "field"; name: string; value: string; truncated: boolean }
  | { kind: "file"; name: string; filename?: string; chunks: AsyncIterable<Buffer> };

export type Parts = AsyncGenerator<Part, undefined>;

export function badBody(message: string): Refusal {
  return new Refusal(400, "bad_body", message);
}

function unreadable(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  return badBody(`The body is not valid multipart/form-data: ${(error as Error).message}.`);
}

/** Marks a failed read as the sender's fault. A failed write stays the server's. */
async function* chunksOf(file: Readable): AsyncGenerator<Buffer> {
  try {
    for await (const chunk of file) yield chunk;
  } catch (error) {
    throw unreadable(error);
  }
}

function parse(request: IncomingMessage): Busboy {
  const parser = busboy({
    headers: request.headers,
    // A second field is enough to tell that the body is wrong.
    limits: { fields: 2, fieldSize: MAX_BYTES.metadata },
  });
  const announce = (part: Part): boolean => parser.emit("part", part);
  parser.on("field", (name, value, { valueTruncated }) => {
    announce({ kind: "field", name, value, truncated: valueTruncated });
  });
  parser.on("file", (name, file, { filename }) => {
    file.on("error", (error) => parser.destroy(error));
    announce({ kind: "file", name, filename, chunks: chunksOf(file) });
  });
  parser.on("error", () => request.unpipe(parser).resume());

  let received = 0;
  request.on("data", (chunk: Buffer) => {
    received += chunk.length;
    if (received > MAX_BYTES.upload) parser.destroy(tooLarge("upload"));
  });
  finished(request, (error) => error && parser.destroy(error));
  // Not `pipeline`, which destroys the request on a refusal, so that its sender never reads why.
  return request.pipe(parser);
}

/** A file must be read to its end before the next part is asked for. */
export async function* readParts(request: IncomingMessage): Parts {
  if (Number(request.headers["content-length"]) > MAX_BYTES.upload) throw tooLarge("upload");
  try {
    for await (const [part] of on(parse(request), "part", { close: ["close"] })) yield part;
  } catch (error) {
    throw unreadable(error);
  } finally {
    request.unpipe();
  }
}
