/** A disk whose every call returns, so that none can freeze the recorder. */

import type { Disk } from "@dictation/storage";
import { startWatchdog } from "./watchdog";

/** Ending a take makes several calls, and on a dead disk they must not each wait in full. */
const PATIENCE_WHILE_STALLED_MS = 100;

export class DiskStalledError extends Error {
  constructor() {
    super("The storage does not answer.");
  }
}

export function watchedDisk(disk: Disk, patienceMs: () => number): Disk {
  let isStalled = false;

  function watch<T>(call: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const watchdog = startWatchdog(isStalled ? PATIENCE_WHILE_STALLED_MS : patienceMs(), () => {
        isStalled = true;
        reject(new DiskStalledError());
      });
      call
        .finally(() => {
          isStalled = false;
          watchdog.stop();
        })
        .then(resolve, reject);
    });
  }

  return {
    size: (path) => watch(disk.size(path)),
    read: (path, offset, target) => watch(disk.read(path, offset, target)),
    append: (path, bytes) => watch(disk.append(path, bytes)),
    list: (folder) => watch(disk.list(folder)),
    remove: (path) => watch(disk.remove(path)),
    sha256: (path) => watch(disk.sha256(path)),
    freeBytes: () => watch(disk.freeBytes()),
    async openToAppend(path) {
      const opening = disk.openToAppend(path);
      const file = await watch(opening).catch((error: unknown) => {
        void Promise.allSettled([opening.then((late) => late.close())]);
        throw error;
      });
      return { append: (bytes) => watch(file.append(bytes)), close: () => watch(file.close()) };
    },
  };
}
