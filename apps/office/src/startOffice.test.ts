import { expect, onTestFinished, test } from "vitest";
import { tempFolder } from "../testing/tempFolder";
import { DEFAULTS, type OfficeOptions } from "./options";
import { startOffice, type RunningOffice } from "./startOffice";
import { coversHost } from "./storage/certificate";

async function startAndStop(
  dataDir: string,
  changes: Partial<OfficeOptions> = {},
): Promise<RunningOffice> {
  const office = await startOffice({ ...DEFAULTS, port: 0, dataDir, ...changes });
  await office.stop();
  return office;
}

test("the password and the certificate are made once per data folder", async () => {
  const dataDir = await tempFolder();
  const first = await startAndStop(dataDir);
  expect((await startAndStop(dataDir, { password: "given" })).secrets.password).toBe("given");
  const later = await startAndStop(dataDir);
  expect([later.secrets, later.certificate]).toEqual([first.secrets, first.certificate]);
  const other = await startAndStop(await tempFolder());
  expect(other.secrets.password).not.toBe(first.secrets.password);
});

test("a new address gets a new certificate, and a given one must cover it", async () => {
  const dataDir = await tempFolder();
  const origin = "https://office.example";
  const { certificate } = await startAndStop(dataDir);
  const moved = await startAndStop(dataDir, { origin });
  expect(moved.provider.issuer).toBe(origin);
  expect(coversHost(moved.certificate.cert, "office.example")).toBe(true);
  await expect(startAndStop(dataDir, { origin, certificate })).rejects.toThrow(
    "not for office.example",
  );
});

test("a busy port is named", async () => {
  const dataDir = await tempFolder();
  const { port, stop } = await startOffice({ ...DEFAULTS, port: 0, dataDir });
  onTestFinished(stop);
  await expect(startAndStop(dataDir, { port })).rejects.toThrow(`Port ${port} is in use.`);
});
