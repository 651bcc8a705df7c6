/** The phone's one sign-in, as the secret store holds it. Calls must not overlap. */

import { NewerFormatError, storedFormat } from "@dictation/storage";
import { z } from "zod";
import type { SecretStore } from "../platform";

const KEYS = {
  label: "office.sign-in",
  access: "office.access-token",
  refresh: "office.refresh-token",
};

/** Says whose the tokens are. It is removed first and written last, so a crash never mixes two sign-ins. */
const labelSchema = z.object({
  serverUrl: z.string(),
  clientId: z.string(),
  /** Null if the office gave the access token no lifetime. */
  renewAt: z.number().nullable(),
});
const labelFormat = storedFormat(1, labelSchema);

export interface SignIn extends z.infer<typeof labelSchema> {
  accessToken: string;
  refreshToken: string | null;
}

export async function readSignIn(secrets: SecretStore): Promise<SignIn | null> {
  const [labelText, accessToken, refreshToken] = await Promise.all([
    secrets.read(KEYS.label),
    secrets.read(KEYS.access),
    secrets.read(KEYS.refresh),
  ]);
  const { kind, value: label } = labelFormat.read(labelText ?? "");
  if (kind === "newer") throw new NewerFormatError();
  return label && accessToken ? { ...label, accessToken, refreshToken } : null;
}

export async function writeSignIn(
  secrets: SecretStore,
  { accessToken, refreshToken, ...label }: SignIn,
): Promise<void> {
  if (refreshToken) await secrets.write(KEYS.refresh, refreshToken);
  await secrets.write(KEYS.access, accessToken);
  await secrets.write(KEYS.label, labelFormat.write(label));
}

export async function removeSignIn(secrets: SecretStore): Promise<void> {
  for (const key of [KEYS.label, KEYS.refresh, KEYS.access]) await secrets.remove(key);
}
