import { once } from "node:events";
import type { ClientRequest, IncomingMessage } from "node:http";
import { request } from "node:https";
import { text } from "node:stream/consumers";
import type { Disk } from "@dictation/storage";
import type { SendFile } from "../src";

const CHUNK_BYTES = 128 * 1024;

/** Streams a file of `disk` through one reused buffer. It trusts the authority `ca`, and no other. */
export function nodeSendFile(disk: Disk, ca: string): SendFile {
  return async ({ url, headers, path, signal, onProgress }) => {
    const totalBytes = await disk.size(path);
    const outgoing = request(url, {
      method: "POST",
      headers: { ...headers, "Content-Length": totalBytes },
      agent: false,
      ca,
      signal,
    });
    async function writeFile(): Promise<void> {
      const chunk = new Uint8Array(CHUNK_BYTES);
      for (let offset = 0; offset < totalBytes; offset += CHUNK_BYTES) {
        const count = await disk.read(path, offset, chunk);
        await write(outgoing, chunk.subarray(0, count));
        onProgress(offset + count, totalBytes);
      }
      outgoing.end();
    }
    async function readReply(): ReturnType<SendFile> {
      const [incoming] = (await once(outgoing, "response")) as [IncomingMessage];
      return {
        status: incoming.statusCode ?? 0,
        body: await text(incoming),
        retryAfter: incoming.headers["retry-after"],
      };
    }
    // A server may answer before it has the whole body, so only the reply settles the call.
    return new Promise<Awaited<ReturnType<SendFile>>>((resolve, reject) => {
      outgoing.on("error", reject);
      readReply().then(resolve, reject);
      writeFile().catch(reject);
    }).finally(() => outgoing.destroy());
  };
}

function write(outgoing: ClientRequest, bytes: Uint8Array): Promise<void> {
  return new Promise((resolve, reject) => {
    outgoing.write(bytes, (error) => (error ? reject(error) : resolve()));
  });
}
