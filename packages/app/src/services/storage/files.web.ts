import type { Disk } from "@dictation/storage";
import { wrap } from "comlink";
import type { AdoptFile, ClaimStorage, DiscardFile, LendFile } from "./contracts";
import type { Opfs } from "./opfs.worker";

export const opfs = wrap<Opfs>(new Worker(new URL("./opfs.worker", window.location.href)));

export const disk: Disk = {
  size: (path) => opfs.size(path),
  async read(path, offset, target) {
    const bytes = await opfs.read(path, offset, target.length);
    target.set(bytes);
    return bytes.length;
  },
  append: (path, bytes) => opfs.append(path, bytes),
  async openToAppend(path) {
    await opfs.keepOpen(path);
    return { append: (bytes) => opfs.append(path, bytes), close: () => opfs.close(path) };
  },
  list: (folder) => opfs.list(folder),
  remove: (path) => opfs.remove(path),
  async sha256(path) {
    const hash = await crypto.subtle.digest("SHA-256", await (await opfs.file(path)).arrayBuffer());
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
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
