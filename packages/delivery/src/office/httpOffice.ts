import type { PairReply, Receipt, StatusReply } from "@dictation/protocol";
import { type Disk, SCRATCH_FOLDER } from "@dictation/storage";
import { isAhead } from "../clock";
import type { SendFile } from "../platform";
import { exchange, type Network, orAbort } from "./exchange";
import { contentTypeOf, damagedAudio, writeBody } from "./multipartBody";
import type { OfficeApi, Upload, UploadWatch } from "./officeApi";
import { isOfficeError, OfficeError } from "./officeError";
import { readPairing, readReceipt, readStatus } from "./readAnswers";
import { LONGEST_BUSY_MS, type Reply } from "./reply";
import type { Tokens } from "./tokens";

interface HttpOfficeOptions extends Network {
  tokens: Tokens;
  sendFile: SendFile;
  disk: Disk;
}

type HeaderValues = Record<string, string>;

/** Speaks for one sign-in, to the office that it belongs to. */
export function httpOffice({ tokens, sendFile, disk, ...network }: HttpOfficeOptions): OfficeApi {
  const { serverUrl } = tokens;
  const { clock } = network;
  let busy: OfficeError | null = null;

  /** While a `Retry-After` runs, every call gets that answer again and the office is left alone. */
  async function unlessBusy<Result>(call: () => Promise<Result>): Promise<Result> {
    if (busy?.busyUntil && isAhead(busy.busyUntil, clock.now(), LONGEST_BUSY_MS)) throw busy;
    return call().catch((error: unknown) => {
      if (error instanceof OfficeError && error.busyUntil)
        busy = new OfficeError("unavailable", error.message, error);
      throw error;
    });
  }

  /** A 401 may only mean that the token ran out, so it is a refusal only when a fresh token gets it. */
  async function authorized(
    send: (headers: HeaderValues) => Promise<Reply>,
    signal?: AbortSignal,
  ): Promise<Reply> {
    let token = await orAbort(tokens.current(), signal);
    const sendWithToken = (): Promise<Reply> => send({ Authorization: `Bearer ${token.value}` });
    let reply = await sendWithToken();
    if (reply.status === 401) {
      token = await orAbort(tokens.replace(token), signal);
      reply = await sendWithToken();
    }
    if (reply.status === 401 && token.isExpiring()) {
      throw new OfficeError(
        "unconfirmed",
        "The transfer took longer than your office allows. It needs a faster connection.",
      );
    }
    return reply;
  }

  function ask(method: "GET" | "POST", path: string, signal?: AbortSignal): Promise<Reply> {
    return authorized(
      (headers) => exchange(network, serverUrl + path, { method, headers, signal }),
      signal,
    );
  }

  async function pair(signal?: AbortSignal): Promise<PairReply> {
    return readPairing(await ask("POST", "/pair", signal), clock.now());
  }

  async function getStatus(serverId: string, signal?: AbortSignal): Promise<StatusReply> {
    const reply = await ask("GET", `/dictations/${encodeURIComponent(serverId)}`, signal);
    try {
      return readStatus(reply, serverId, clock.now());
    } catch (error) {
      // A gateway says 404 too. The trouble is this dictation's own only if the office works.
      if (isOfficeError(error, "dropped", "rejected")) await pair(signal);
      throw error;
    }
  }

  async function transfer(path: string, headers: HeaderValues, watch: UploadWatch): Promise<Reply> {
    const { signal, wifiOnly } = watch;
    await watch.beforeFirstByte();
    signal.throwIfAborted();
    let reportedBytes = 0;
    const onProgress = (sentBytes: number, totalBytes: number): void => {
      if (sentBytes === reportedBytes) return;
      reportedBytes = sentBytes;
      watch.onProgress(sentBytes / Math.max(sentBytes, totalBytes));
    };
    try {
      const url = `${serverUrl}/dictations`;
      return await sendFile({ url, headers, path, signal, wifiOnly, onProgress });
    } catch (cause) {
      signal.throwIfAborted();
      throw new OfficeError("broken", "The connection broke during the upload.", { cause });
    }
  }

  async function upload(content: Upload, watch: UploadWatch): Promise<Receipt> {
    const { metadata, audio } = content;
    const path = `${SCRATCH_FOLDER}/upload-${metadata.id}`;
    const headers = { Accept: "application/json", "Content-Type": contentTypeOf(content) };
    try {
      await writeBody(disk, path, content, watch.signal);
      const send = (bearer: HeaderValues): Promise<Reply> =>
        transfer(path, { ...headers, ...bearer }, watch);
      return readReceipt(await authorized(send, watch.signal), metadata, clock.now());
    } catch (error) {
      // The office checks the hash anyway, so the phone reads the file again only after a rejection.
      const isDamaged =
        isOfficeError(error, "rejected") && (await disk.sha256(audio.path)) !== audio.sha256;
      throw isDamaged ? damagedAudio() : error;
    } finally {
      await disk.remove(path);
    }
  }

  return {
    pair: (...call) => unlessBusy(() => pair(...call)),
    upload: (...call) => unlessBusy(() => upload(...call)),
    getStatus: (...call) => unlessBusy(() => getStatus(...call)),
  };
}
