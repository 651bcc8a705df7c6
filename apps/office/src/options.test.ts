import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { tempFolder } from "../testing/tempFolder";
import { parseOptions } from "./options";
import { loadCertificate } from "./storage/certificate";

test("by default only this computer can reach the office", () => {
  expect(parseOptions([], {})).toMatchObject({ host: "127.0.0.1", dataDir: "office-data" });
});

test("options and the password are read", () => {
  const args = "--port 9000 --host 0.0.0.0 --origin Office.Example/ --server-version 8.6.100";
  expect(parseOptions(args.split(" "), { OFFICE_PASSWORD: "secret" })).toMatchObject({
    port: 9000,
    origin: "https://office.example",
    version: "8.6.100",
    password: "secret",
  });
});

test.each([
  ["--port eighty", "--port: Give a number"],
  ["--port 70000", "--port: Give a number"],
  ["--prot 80", "Unknown option '--prot'"],
  ["--host localhost:80", "without a port"],
  ["--host 0.0.0.0", "--origin"],
  ["--origin http://office.example", "https://"],
  ["--origin office.example/dictation", "no path"],
  ["--cert cert.pem", "Give --key too"],
  ["--cert missing.pem --key missing.pem", "missing.pem"],
  ["--server-version new", "Give a version"],
  ["--recognizer ./no-such-recognizer", "not found"],
  ["--recognizer=", "not found"],
])("%s is refused with the reason", (args, reason) => {
  expect(() => parseOptions(args.split(" "), {})).toThrow(reason);
});

test("a certificate is taken only with its own key", async () => {
  const folder = await tempFolder();
  const [certPath, keyPath] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const args = ["--cert", certPath, "--key", keyPath];
  const certificate = await loadCertificate(folder, "one.example");
  await writeFile(certPath, certificate.cert);
  await writeFile(keyPath, certificate.key);
  expect(parseOptions(args, {})).toMatchObject({ certificate });
  await writeFile(keyPath, (await loadCertificate(folder, "other.example")).key);
  expect(() => parseOptions(args, {})).toThrow("matching pair");
});
