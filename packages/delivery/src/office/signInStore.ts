/** The phone's one sign-in, as the secret store holds it. */

import { parseJson } from "@dictation/storage";
import AsyncLock from "async-lock";
import { z } from "zod";
import type { SecretStore } from "../platform";
import { OfficeError, signInRefused } from "./officeError";

const KEYS = {
  label: "office.sign-in",
  access: "office.access-token",
  refresh: "office.refresh-token",
};

/** Says whose the tokens are. It is removed first and written last, so a crash never mixes two sign-ins. */
const labelSchema = z.object({
  version: z.literal(1),
  serverUrl: z.string(),
  clientId: z.string(),
  /** Null if the office gave the access token no lifetime. */
  renewAt: z.number().nullable(),
});

export interface SignIn extends Omit<z.infer<typeof labelSchema>, "version"> {
  accessToken: string;
  refreshToken: string | null;
}

const stores = new WeakMap<SecretStore, SignInStore>();

export class SignInStore {
  /** Rises whenever a sign-in begins or ends. Work that began under an earlier number is refused. */
  generation = 0;
  private readonly secretStore: SecretStore;
  private readonly lock = new AsyncLock();

  /** All users of one secret store share one store, or they could undo each other's writes. */
  static of(secretStore: SecretStore): SignInStore {
    const store = stores.get(secretStore) ?? new SignInStore(secretStore);
    stores.set(secretStore, store);
    return store;
  }

  private constructor(secretStore: SecretStore) {
    this.secretStore = secretStore;
  }

  async read(generation: number): Promise<SignIn> {
    const [labelText, accessToken, refreshToken] = await this.withSecrets((secretStore) =>
      Promise.all([
        secretStore.read(KEYS.label),
        secretStore.read(KEYS.access),
        secretStore.read(KEYS.refresh),
      ]),
    );
    this.assertCurrent(generation);
    const label = parseJson(labelText ?? "", labelSchema);
    if (!label || !accessToken) throw signInRefused();
    return { ...label, accessToken, refreshToken };
  }

  /** Ends the present sign-in at once, and begins `next` if there is one. */
  async replace(generation: number, next: SignIn | null): Promise<void> {
    this.assertCurrent(generation);
    this.generation += 1;
    await this.withSecrets(async (secretStore) => {
      for (const key of [KEYS.label, KEYS.refresh, KEYS.access]) await secretStore.remove(key);
      if (next) await write(secretStore, next);
    });
  }

  /** Runs one renewal at a time. Returning `current` itself writes nothing. */
  renew(generation: number, renewal: (current: SignIn) => Promise<SignIn>): Promise<SignIn> {
    return this.lock.acquire(`renewal ${generation}`, async () => {
      const current = await this.read(generation);
      const renewed = await renewal(current);
      this.assertCurrent(generation);
      if (renewed !== current) await this.withSecrets((secretStore) => write(secretStore, renewed));
      return renewed;
    });
  }

  private assertCurrent(generation: number): void {
    if (generation !== this.generation) throw signInRefused();
  }

  private async withSecrets<Result>(
    job: (secretStore: SecretStore) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await this.lock.acquire("secrets", () => job(this.secretStore));
    } catch (cause) {
      throw new OfficeError(
        "secretsLocked",
        "The phone's secure storage is not available. Unlock the phone and try again.",
        cause,
      );
    }
  }
}

async function write(
  secretStore: SecretStore,
  { accessToken, refreshToken, ...label }: SignIn,
): Promise<void> {
  if (refreshToken) await secretStore.write(KEYS.refresh, refreshToken);
  await secretStore.write(KEYS.access, accessToken);
  await secretStore.write(KEYS.label, JSON.stringify({ ...label, version: 1 }));
}
