/** Gets an office's tokens and keeps them fresh. */

import { parseJson } from "@dictation/storage";
import { z } from "zod";
import type { Authorization, SecretStore } from "../platform";
import { type OfficeAddress, officeAddressSchema } from "./discovery";
import { exchange, type Network, successOf } from "./exchange";
import { signInRefused, strangeAnswer } from "./officeError";
import { isRefusal } from "./replies";
import { type SignIn, SignInStore } from "./signInStore";

const RENEWAL_MARGIN_MS = 60_000;

const grantSchema = z.object({
  // It goes into a header, so it may hold visible ASCII only.
  access_token: z.string().regex(/^[!-~]+$/),
  refresh_token: z.string().nullish(),
  expires_in: z.coerce.number().positive().nullish(),
});
const invalidGrantSchema = z.object({ error: z.literal("invalid_grant") });

export interface AccessToken {
  value: string;
  /** Whether it has by now reached the end of its life, or nearly. */
  isExpiring(): boolean;
}

/** The access tokens of one sign-in. Both calls are refused once that sign-in has ended. */
export interface Credentials {
  current(): Promise<AccessToken>;
  replace(stale: AccessToken): Promise<AccessToken>;
}

interface TokensOptions extends Network {
  office: OfficeAddress;
  secretStore: SecretStore;
}

export class Tokens {
  private readonly office: OfficeAddress;
  private readonly store: SignInStore;
  private readonly network: Network;

  constructor({ office, secretStore, fetch, clock }: TokensOptions) {
    this.office = officeAddressSchema.parse(office);
    this.store = SignInStore.of(secretStore);
    this.network = { fetch, clock };
  }

  /** Begins a sign-in in place of any other. An `OfficeApi` made before this does not share in it. */
  async redeem({ code, codeVerifier, clientId, redirectUri }: Authorization): Promise<void> {
    const { generation } = this.store;
    const signIn = await this.requestGrant(clientId, {
      grant_type: "authorization_code",
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    });
    await this.store.replace(generation, signIn);
  }

  forget(): Promise<void> {
    return this.store.replace(this.store.generation, null);
  }

  /** Binds to whoever is signed in now, and gives out their tokens only for the office that issued them. */
  credentialsFor(serverUrl: string): Credentials {
    const { generation } = this.store;
    const replace = async (stale: AccessToken): Promise<AccessToken> =>
      this.accessTokenOf(
        await this.store.renew(generation, (signIn) => this.refresh(signIn, stale)),
      );
    const current = async (): Promise<AccessToken> => {
      const signIn = await this.store.read(generation);
      if (signIn.serverUrl !== serverUrl || serverUrl !== this.office.serverUrl)
        throw signInRefused();
      const token = this.accessTokenOf(signIn);
      return token.isExpiring() && signIn.refreshToken ? replace(token) : token;
    };
    return { current, replace };
  }

  private accessTokenOf({ accessToken, renewAt }: SignIn): AccessToken {
    return {
      value: accessToken,
      isExpiring: () => renewAt !== null && this.network.clock.now() >= renewAt,
    };
  }

  private async refresh(signIn: SignIn, stale: AccessToken): Promise<SignIn> {
    // Another caller's refresh came first.
    if (signIn.accessToken !== stale.value) return signIn;
    if (!signIn.refreshToken) throw signInRefused();
    const renewed = await this.requestGrant(signIn.clientId, {
      grant_type: "refresh_token",
      refresh_token: signIn.refreshToken,
    });
    return { ...renewed, refreshToken: renewed.refreshToken ?? signIn.refreshToken };
  }

  private async requestGrant(clientId: string, form: Record<string, string>): Promise<SignIn> {
    const askedAt = this.network.clock.now();
    const reply = await exchange(this.network, this.office.tokenEndpoint, {
      method: "POST",
      headers: { "Content-Type": "application/x-www-form-urlencoded" },
      body: new URLSearchParams({ ...form, client_id: clientId }).toString(),
    });
    const isInvalidGrant = reply.status < 500 && parseJson(reply.body, invalidGrantSchema);
    if (isRefusal(reply) || isInvalidGrant) throw signInRefused();
    const grant = successOf(grantSchema, reply);
    if (!grant) throw strangeAnswer();
    return {
      serverUrl: this.office.serverUrl,
      clientId,
      accessToken: grant.access_token,
      refreshToken: grant.refresh_token || null,
      renewAt: grant.expires_in ? askedAt + usableMs(grant.expires_in * 1000) : null,
    };
  }
}

function usableMs(lifetimeMs: number): number {
  return Math.max(lifetimeMs - RENEWAL_MARGIN_MS, lifetimeMs / 2);
}
