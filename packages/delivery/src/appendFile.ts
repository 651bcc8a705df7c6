import type { Disk, GrowingFile } from "@dictation/storage";

const CHUNK_BYTES = 1024 * 1024;

/** Copies a whole file onto the end of another, in constant memory. */
export async function appendFile(
  disk: Disk,
  path: string,
  target: GrowingFile,
  signal?: AbortSignal,
): Promise<void> {
  const size = await disk.size(path);
  const chunk = new Uint8Array(Math.min(size, CHUNK_BYTES));
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    signal?.throwIfAborted();
    await target.append(chunk.subarray(0, await disk.read(path, offset, chunk)));
  }
}
