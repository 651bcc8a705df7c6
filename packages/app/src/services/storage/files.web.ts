import type { Disk } from "@dictation/storage";
import { transfer, wrap } from "comlink";
import type { AdoptFile, ClaimStorage, DiscardFile, LendFile } from "./contracts";
import type { Opfs } from "./opfs.worker";

export const opfs = wrap<Opfs>(new Worker(new URL("./opfs.worker", window.location.href)));

/** A live take waits for this answer. A slow one counts as room: a write that has none still fails. */
const ROOM_PATIENCE_MS = 300;

/** Open files that were refused room. Chromium doubles a file's share, so smaller ones may fit. */
const cramped = new Set<string>();

/** Reads reuse one buffer. With a new one each, a long render piles up tens of megabytes. */
let returnedBuffer: ArrayBuffer | null = null;

function outgoingBytes(length: number): Uint8Array<ArrayBuffer> {
  const buffer =
    returnedBuffer && returnedBuffer.byteLength >= length
      ? returnedBuffer
      : new ArrayBuffer(length);
  returnedBuffer = null;
  return transfer(new Uint8Array(buffer, 0, length), [buffer]);
}

export const disk: Disk = {
  size: (path) => opfs.size(path),
  async read(path, offset, target) {
    const bytes = await opfs.read(path, offset, outgoingBytes(target.length));
    target.set(bytes);
    returnedBuffer = bytes.buffer;
    return bytes.length;
  },
  append(path, bytes) {
    // A view would be posted with the whole of its buffer.
    const copy = new Uint8Array(bytes);
    return opfs.append(path, transfer(copy, [copy.buffer]));
  },
  async openToAppend(path) {
    await opfs.keepOpen(path);
    return {
      append: (bytes) =>
        disk.append(path, bytes).catch((error: Error) => {
          if (error.name === "QuotaExceededError") cramped.add(path);
          throw error;
        }),
      close() {
        cramped.delete(path);
        return opfs.close(path);
      },
    };
  },
  list: (folder) => opfs.list(folder),
  remove: (path) => opfs.remove(path),
  sha256: (path) => opfs.sha256(path),
  freeBytes: () =>
    new Promise((resolve, reject) => {
      if (cramped.size > 0) return resolve(0);
      opfs.freeBytes().then(resolve, reject);
      setTimeout(() => resolve(Infinity), ROOM_PATIENCE_MS);
    }),
};

/** After a reload, the page before this one takes a moment to let go. */
const HANDOVER_MS = 500;

export const claimStorage: ClaimStorage = (onWaiting) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(onWaiting, HANDOVER_MS);
    const holdUntilClosed = (): Promise<never> => {
      clearTimeout(timer);
      void navigator.storage.persist();
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request("dictations", holdUntilClosed).catch(reject);
  });

export const lendFile: LendFile = async (path) => {
  const uri = URL.createObjectURL(await opfs.file(path));
  return { uri, release: () => discardFile(uri) };
};

export const adoptFile: AdoptFile = async (uri, path) => {
  await disk.append(path, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  discardFile(uri);
};

export const discardFile: DiscardFile = (uri) => URL.revokeObjectURL(uri);
