/** A disk whose every call returns, so that none can freeze the recorder. */

import type { Disk } from "@dictation/storage";
import { startWatchdog } from "./watchdog";

/** Ending a take makes several calls, and on a dead disk they must not each wait in full. */
const PATIENCE_AFTER_STALL_MS = 100;
const IMPATIENT_FOR_MS = 1000;

export class DiskStalledError extends Error {
  constructor() {
    super("The storage does not answer.");
  }
}

export function watchedDisk(disk: Disk, patienceMs: () => number): Disk {
  let stalledAt = -Infinity;

  function watch<T>(call: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const isImpatient = performance.now() - stalledAt < IMPATIENT_FOR_MS;
      const watchdog = startWatchdog(isImpatient ? PATIENCE_AFTER_STALL_MS : patienceMs(), () => {
        stalledAt = performance.now();
        reject(new DiskStalledError());
      });
      call.finally(watchdog.stop).then(resolve, reject);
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
