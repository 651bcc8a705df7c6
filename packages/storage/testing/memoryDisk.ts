import { createHash } from "node:crypto";
import type { Disk } from "../src";

/** A disk in memory that can fill up. Like a real one, it writes what fits before it fails. */
export class MemoryDisk implements Disk {
  files = new Map<string, Uint8Array>();
  free = 2 ** 40;

  async size(path: string) {
    return this.files.get(path)?.length ?? 0;
  }

  async read(path: string, offset: number, target: Uint8Array) {
    const part = this.bytesOf(path).subarray(offset, offset + target.length);
    target.set(part);
    return part.length;
  }

  async append(path: string, bytes: Uint8Array) {
    const fitting = bytes.subarray(0, Math.min(bytes.length, this.free));
    const old = this.files.get(path) ?? new Uint8Array();
    const length = old.length + fitting.length;
    const hasRoom = length <= old.buffer.byteLength && this.grown.has(old);
    const file = new Uint8Array(hasRoom ? old.buffer : new ArrayBuffer(length * 2), 0, length);
    if (!hasRoom) file.set(old);
    file.set(fitting, old.length);
    this.grown.delete(old);
    this.grown.add(file);
    this.files.set(path, file);
    this.free -= fitting.length;
    if (fitting.length < bytes.length) throw new Error("ENOSPC: no space left on device");
  }

  async openToAppend(path: string) {
    await this.append(path, new Uint8Array());
    return { append: (bytes: Uint8Array) => this.append(path, bytes), close: async () => {} };
  }

  async list(folder: string) {
    const inside = [...this.files.keys()].filter((path) => path.startsWith(`${folder}/`));
    return [...new Set(inside.map((path) => path.slice(folder.length + 1).split("/")[0]!))];
  }

  async remove(target: string) {
    for (const path of this.files.keys()) {
      if (path === target || path.startsWith(`${target}/`)) this.files.delete(path);
    }
  }

  async sha256(path: string) {
    return createHash("sha256").update(this.bytesOf(path)).digest("hex");
  }

  async freeBytes() {
    return this.free;
  }

  bytesOf(path: string) {
    const file = this.files.get(path);
    if (!file) throw new Error(`ENOENT: ${path}`);
    return file;
  }

  /** What a relaunch would find if the app were killed now. */
  snapshot() {
    const copy = new MemoryDisk();
    copy.files = new Map(this.files);
    return copy;
  }

  /** Files whose spare capacity is this disk's to use. */
  private grown = new WeakSet<Uint8Array>();
}
