/**
 * The browser's disk. Only a worker may append to a file in place, so that a kill loses nothing.
 * A live take shares this thread, so nothing here blocks it for long, and nothing is flushed.
 */

import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { expose, transfer } from "comlink";
import {
  ask,
  close,
  fileAt,
  folderAt,
  keepOpen,
  type OpenFile,
  remove,
  sizeOf,
  snapshotOf,
  withOpenFile,
  writeByCopy,
} from "./opfsHandles";

const MISSING = "NotFoundError";
type Bytes = Uint8Array<ArrayBuffer>;

const FULL = new DOMException("Storage is full.", "QuotaExceededError");
const HASH_STEP_BYTES = 2 ** 20;
const ROOM_PROBE = "room-probe";
/** Chromium grants a file its room in powers of two. The largest is above every warning level. */
const PROBE_SIZES = [64, 32, 16, 8, 4, 2, 1].map((mebibytes) => mebibytes * 2 ** 20);

function ifError<Result>(name: string, result: Result): (error: Error) => Result {
  return (error) => {
    if (error.name === name) return result;
    throw error;
  };
}

/** The probe is a hole and costs no writing. Its one real byte finds a disk that is itself full. */
function canGrow(probe: OpenFile, size: number): boolean {
  try {
    probe.truncate(size);
    return probe.write(Uint8Array.of(0), { at: 0 }) === 1;
  } catch {
    return false;
  } finally {
    probe.truncate(0);
  }
}

const opfs = {
  keepOpen,
  close,
  file: snapshotOf,

  handle: (path: string): Promise<FileSystemFileHandle> => fileAt(path, true),

  size: (path: string): Promise<number> => sizeOf(path).catch(ifError(MISSING, 0)),

  read: (path: string, at: number, bytes: Bytes): Promise<Bytes> =>
    withOpenFile(path, false, (file) =>
      transfer(bytes.subarray(0, file.read(bytes, { at })), [bytes.buffer]),
    ),

  async append(path: string, bytes: Bytes): Promise<void> {
    let at: number | undefined;
    try {
      await withOpenFile(path, true, (file) => {
        at = file.getSize();
        if (file.write(bytes, { at }) !== bytes.length) throw FULL;
      });
    } catch (error) {
      if ((error as Error).name !== FULL.name) throw error;
      if (at === undefined) throw FULL;
      // This saves the edit list of a take that used up the quota.
      await writeByCopy(path, at, bytes).catch(() => Promise.reject(FULL));
    }
  },

  list: (path: string): Promise<string[]> =>
    folderAt(path)
      .then((folder) => ask(folder.keys(), (names) => Array.fromAsync(names)))
      .catch(ifError(MISSING, [])),

  remove: (path: string): Promise<void> => remove(path).catch(ifError(MISSING, undefined)),

  async sha256(path: string): Promise<string> {
    const hash = sha256.create();
    const bytes = new Uint8Array(HASH_STEP_BYTES);
    for (let at = 0, count = bytes.length; count === bytes.length; at += count) {
      count = await withOpenFile(path, false, (file) => file.read(bytes, { at }));
      hash.update(bytes.subarray(0, count));
    }
    return bytesToHex(hash.digest());
  },

  /** Chromium's estimate always shows gigabytes to spare, so the last megabytes are tried out. */
  async freeBytes(): Promise<number> {
    const room = await withOpenFile(
      ROOM_PROBE,
      true,
      (probe) => PROBE_SIZES.find((size) => canGrow(probe, size)) ?? 0,
    ).catch(ifError(FULL.name, 0));
    if (room !== PROBE_SIZES[0]) return room;
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return Math.max(room, quota - usage);
  },
};

export type Opfs = typeof opfs;
expose(opfs);
