/** A loopback proxy in front of a test office, which spoils requests on real sockets. */

import { once } from "node:events";
import type { IncomingMessage, ServerResponse } from "node:http";
import { createServer, request } from "node:https";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import type { TestOffice } from "@dictation/office/testing/testOffice";

/** One request in the proxy's hands. To do nothing with it is a stall. */
export interface Passage {
  route: string;
  body: Buffer;
  /** Passes the request on, and resolves to the office's whole answer. */
  forward(): Promise<Answer>;
  /** Passes on this share of the body, then cuts both connections. */
  cut(share: number): void;
  answer(answer: Answer): void;
  hangUp(): void;
}

export interface Answer {
  status: number;
  headers?: IncomingMessage["headers"];
  body: Buffer | string;
}

export interface FaultyProxy {
  url: string;
  stop(): void;
}

export async function startFaultyProxy(
  office: TestOffice,
  handle: (passage: Passage) => Promise<void>,
): Promise<FaultyProxy> {
  const server = createServer(
    { cert: office.certPem, key: office.keyPem },
    (incoming, outgoing) => {
      // When one side's connection breaks, so does the other's.
      buffer(incoming)
        .then((body) => handle(passageOf(office, incoming, body, outgoing)))
        .catch(() => outgoing.destroy());
    },
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `https://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

function passageOf(
  office: TestOffice,
  { method, url, headers }: IncomingMessage,
  body: Buffer,
  outgoing: ServerResponse,
): Passage {
  const hangUp = (): void => void outgoing.destroy();
  const open = (): ReturnType<typeof request> =>
    request(office.url, { path: url, method, headers, ca: office.caPem, agent: false }).on(
      "error",
      hangUp,
    );
  return {
    route: `${method} ${url}`,
    body,
    hangUp,
    async forward() {
      const onward = open().end(body);
      const [reply] = (await once(onward, "response")) as [IncomingMessage];
      return { status: reply.statusCode ?? 0, headers: reply.headers, body: await buffer(reply) };
    },
    cut(share) {
      const onward = open();
      onward.write(body.subarray(0, Math.floor(body.length * share)), () => {
        onward.destroy();
        hangUp();
      });
    },
    answer(answer) {
      const { "content-length": _length, ...answerHeaders } = answer.headers ?? {};
      outgoing.writeHead(answer.status, answerHeaders).end(answer.body);
    },
  };
}
