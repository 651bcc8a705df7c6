/** The server's own TLS certificate. It is kept, because a new one breaks every open tab. */

import "reflect-metadata";
import { KeyObject, X509Certificate } from "node:crypto";
import { isIP } from "node:net";
import { join } from "node:path";
import * as x509 from "@peculiar/x509";
import { readJson, writeDurably, writeJson } from "./durable";

/** Both in PEM. */
export interface Certificate {
  cert: string;
  key: string;
}

export const LOOPBACK_NAMES = ["localhost", "127.0.0.1", "::1"];

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const DAY_MS = 86_400_000;

export function authorityPath(dataDir: string): string {
  return join(dataDir, "ca.pem");
}

export function coversHost(cert: string, host: string): boolean {
  const parsed = new X509Certificate(cert);
  return Boolean(isIP(host) ? parsed.checkIP(host) : parsed.checkHost(host));
}

function expiresSoon(cert: string): boolean {
  return Date.parse(new X509Certificate(cert).validTo) < Date.now() + 30 * DAY_MS;
}

/** The authority's key is never saved, so a device that trusts it trusts this one server only. */
async function issue(host: string): Promise<Certificate & { authority: string }> {
  const authorityKeys = await crypto.subtle.generateKey(ALGORITHM, false, ["sign", "verify"]);
  const serverKeys = await crypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
  const terms = {
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + 365 * DAY_MS),
    signingAlgorithm: ALGORITHM,
  };
  const authority = await x509.X509CertificateGenerator.createSelfSigned({
    ...terms,
    name: `CN=Dictation stand-in office ${crypto.randomUUID().slice(0, 8)}`,
    keys: authorityKeys,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(authorityKeys.publicKey),
    ],
  });
  const server = await x509.X509CertificateGenerator.create({
    ...terms,
    subject: "CN=Dictation stand-in office",
    issuer: authority.subject,
    publicKey: serverKeys.publicKey,
    signingKey: authorityKeys.privateKey,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(
        [...new Set([host, ...LOOPBACK_NAMES])].map((value): x509.JsonGeneralName => ({
          type: isIP(value) ? "ip" : "dns",
          value,
        })),
      ),
      await x509.AuthorityKeyIdentifierExtension.create(authorityKeys.publicKey),
    ],
  });
  return {
    authority: `${authority.toString("pem")}\n`,
    cert: `${server.toString("pem")}\n`,
    key: KeyObject.from(serverKeys.privateKey).export({ type: "pkcs8", format: "pem" }).toString(),
  };
}

export async function loadCertificate(dataDir: string, host: string): Promise<Certificate> {
  const path = join(dataDir, "certificate.json");
  const saved = await readJson<Certificate>(path);
  if (saved && coversHost(saved.cert, host) && !expiresSoon(saved.cert)) return saved;
  const { authority, ...certificate } = await issue(host);
  await writeDurably(authorityPath(dataDir), authority);
  await writeJson(path, certificate);
  return certificate;
}
