/** Made at first start and kept, so that a restart signs nobody out. */

import { generateKeyPair, randomBytes, randomInt } from "node:crypto";
import { join } from "node:path";
import { promisify } from "node:util";
import type { JWK } from "oidc-provider";
import { readJson, writeJson } from "./durable";

export interface Secrets {
  password: string;
  cookieKey: string;
  signingKey: JWK;
}

/** No look-alikes, since the password is read off a terminal and typed on a phone. */
const PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789";

function makePassword(): string {
  const character = (): string => PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length));
  const group = (): string => Array.from({ length: 4 }, character).join("");
  return Array.from({ length: 3 }, group).join("-");
}

export async function loadSecrets(dataDir: string): Promise<Secrets> {
  const path = join(dataDir, "secrets.json");
  const saved = await readJson<Secrets>(path);
  if (saved) return saved;
  const { privateKey } = await promisify(generateKeyPair)("rsa", { modulusLength: 2048 });
  const secrets: Secrets = {
    password: makePassword(),
    cookieKey: randomBytes(32).toString("base64url"),
    signingKey: privateKey.export({ format: "jwk" }),
  };
  await writeJson(path, secrets);
  return secrets;
}
