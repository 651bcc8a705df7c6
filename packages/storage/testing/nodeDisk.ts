import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import type { Disk } from "../src";

/** A disk on real files. Like the phones', it opens and closes a file for each call. */
export function nodeDisk(root: string): Disk {
  const at = (path: string) => join(root, path);
  return {
    size: async (path) => fs.statSync(at(path), { throwIfNoEntry: false })?.size ?? 0,
    async read(path, offset, target) {
      const file = fs.openSync(at(path), "r");
      try {
        return fs.readSync(file, target, 0, target.length, offset);
      } finally {
        fs.closeSync(file);
      }
    },
    async append(path, bytes) {
      fs.mkdirSync(dirname(at(path)), { recursive: true });
      fs.appendFileSync(at(path), bytes);
    },
    async openToAppend(path) {
      fs.mkdirSync(dirname(at(path)), { recursive: true });
      const file = fs.openSync(at(path), "a");
      return {
        append: async (bytes) => fs.appendFileSync(file, bytes),
        close: async () => fs.closeSync(file),
      };
    },
    list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
    remove: async (path) => fs.rmSync(at(path), { recursive: true, force: true }),
    async sha256(path) {
      const hash = createHash("sha256");
      await pipeline(fs.createReadStream(at(path)), hash);
      return hash.digest("hex");
    },
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
  };
}
