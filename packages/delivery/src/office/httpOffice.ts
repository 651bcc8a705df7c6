import type { Receipt } from "@dictation/protocol";
import { type Disk, SCRATCH_FOLDER } from "@dictation/storage";
import type { SendFile } from "../platform";
import { exchange, type Network, orAbort, type Reply } from "./exchange";
import { contentTypeOf, damagedAudio, writeBody } from "./multipartBody";
import type { OfficeApi, Upload, UploadWatch } from "./officeApi";
import { isOfficeError, OfficeError, signInRefused } from "./officeError";
import { isRefusal, readPairing, readReceipt, readStatus } from "./replies";
import type { Tokens } from "./tokens";

interface HttpOfficeOptions extends Network {
  serverUrl: string;
  tokens: Tokens;
  sendFile: SendFile;
  disk: Disk;
}

type HeaderValues = Record<string, string>;

/** Speaks for whoever is signed in when it is made, and never for a later sign-in. */
export function httpOffice({
  serverUrl,
  tokens,
  sendFile,
  disk,
  ...network
}: HttpOfficeOptions): OfficeApi {
  const credentials = tokens.credentialsFor(serverUrl);

  /** A 401 may only mean that the token ran out, so it is a refusal only when a fresh token gets it. */
  async function authorized(
    send: (headers: HeaderValues) => Promise<Reply>,
    signal?: AbortSignal,
  ): Promise<Reply> {
    let token = await orAbort(credentials.current(), signal);
    const sendWithToken = (): Promise<Reply> => send({ Authorization: `Bearer ${token.value}` });
    let reply = await sendWithToken();
    if (reply.status === 401) {
      token = await orAbort(credentials.replace(token), signal);
      reply = await sendWithToken();
    }
    if (reply.status === 401 && token.isExpiring()) {
      throw new OfficeError(
        "unconfirmed",
        "The transfer took longer than your office allows. Try again on a faster connection.",
      );
    }
    if (isRefusal(reply)) throw signInRefused();
    return reply;
  }

  function ask(method: "GET" | "POST", path: string, signal?: AbortSignal): Promise<Reply> {
    return authorized(
      (headers) => exchange(network, serverUrl + path, { method, headers, signal }),
      signal,
    );
  }

  async function transfer(path: string, headers: HeaderValues, watch: UploadWatch): Promise<Reply> {
    const { signal } = watch;
    await watch.beforeFirstByte();
    signal.throwIfAborted();
    let reportedBytes = 0;
    const onProgress = (sentBytes: number, totalBytes: number): void => {
      if (sentBytes === reportedBytes) return;
      reportedBytes = sentBytes;
      watch.onProgress(sentBytes / Math.max(sentBytes, totalBytes));
    };
    try {
      return await sendFile({ url: `${serverUrl}/dictations`, headers, path, signal, onProgress });
    } catch (cause) {
      signal.throwIfAborted();
      throw new OfficeError(
        "broken",
        "The connection broke during the upload. Check your network and try again.",
        cause,
      );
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
      return readReceipt(await authorized(send, watch.signal), metadata);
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
    pair: async (signal) => readPairing(await ask("POST", "/pair", signal)),
    upload,
    getStatus: async (serverId, signal) =>
      readStatus(await ask("GET", `/dictations/${encodeURIComponent(serverId)}`, signal), serverId),
  };
}
