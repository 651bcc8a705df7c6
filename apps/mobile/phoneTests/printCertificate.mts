/** Runs in a process of its own, because Jest cannot load the ES modules that make certificates. */

import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { authorityPath, loadCertificate } from "../../office/src/storage/certificate";

const folder = mkdtempSync(join(tmpdir(), "dictation-certificate-"));
const certificate = await loadCertificate(folder, "127.0.0.1");
console.log(JSON.stringify({ ...certificate, ca: readFileSync(authorityPath(folder), "utf8") }));
rmSync(folder, { recursive: true });
