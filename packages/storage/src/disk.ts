/**
 * The app's data folder, as the platform-free packages see it. Paths are relative and use `/`.
 * Files only grow or go: phones cannot replace a file atomically, and no call waits for an fsync.
 */
export interface Disk {
  /** 0 for a missing file. */
  size(path: string): Promise<number>;
  /** Fills `target` from `offset`, and returns the count: less only at the file's end. Rejects for a missing file. */
  read(path: string, offset: number, target: Uint8Array): Promise<number>;
  /** Creates the file and its folders if need be. The caller may reuse `bytes` once this resolves. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** For a file that grows in many small steps. `size` and `read` go on working while it is open. */
  openToAppend(path: string): Promise<GrowingFile>;
  /** The names of a folder's files and folders. None for a missing folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** In lowercase hex. */
  sha256(path: string): Promise<string>;
  freeBytes(): Promise<number>;
}

/** One call at a time. */
export interface GrowingFile {
  /** Once this resolves, the bytes outlive a killed app, and the caller may reuse them. */
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Derived files live here. The folder is swept at launch and at sign-out. */
export const SCRATCH_FOLDER = "scratch";
