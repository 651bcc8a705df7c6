import { NewerFormatError } from "@dictation/storage";
import AsyncLock from "async-lock";
import type { Authorization, SecretStore } from "../platform";
import type { OfficeAddress } from "./discovery";
import type { Network } from "./exchange";
import { OfficeError, signInRefused } from "./officeError";
import { requestGrant, revoke } from "./signInRequests";
import { readSignIn, removeSignIn, type SignIn, writeSignIn } from "./signInStore";

const LOCKED = "Your sign-in cannot be read just now. Unlock the phone.";

export interface AccessToken {
  value: string;
  /** Whether it has by now reached the end of its life, or nearly. */
  isExpiring(): boolean;
}

export interface TokensOptions extends Network {
  office: OfficeAddress;
  secretStore: SecretStore;
}

/** Keeps one sign-in's tokens fresh. End it before the next sign-in begins. */
export class Tokens {
  private hasEnded = false;
  private readonly lock = new AsyncLock();

  /** Takes up the sign-in that the secret store holds. */
  constructor(private readonly options: TokensOptions) {}

  /** Begins a sign-in. */
  static async redeem(
    options: TokensOptions,
    { code, codeVerifier, clientId, redirectUri }: Authorization,
    signal?: AbortSignal,
  ): Promise<Tokens> {
    const form = {
      grant_type: "authorization_code",
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
      client_id: clientId,
    };
    const signIn = await requestGrant(options, options.office, form, signal);
    const tokens = new Tokens(options);
    await tokens.withSecrets(removeSignIn);
    await tokens.withSecrets((secrets) => writeSignIn(secrets, signIn));
    return tokens;
  }

  /** The only office that these tokens may go to. */
  get serverUrl(): string {
    return this.options.office.serverUrl;
  }

  async current(): Promise<AccessToken> {
    const signIn = await this.read();
    const token = this.accessTokenOf(signIn);
    return token.isExpiring() && signIn.refreshToken ? this.replace(token) : token;
  }

  /** Runs one refresh at a time, and none if another caller's came first. */
  replace(stale: AccessToken): Promise<AccessToken> {
    return this.lock.acquire("refresh", async () => {
      const signIn = await this.read();
      const isStale = signIn.accessToken === stale.value;
      return this.accessTokenOf(isStale ? await this.refresh(signIn) : signIn);
    });
  }

  /** Resolves once the tokens have left the phone. Revoking them is tried once, and not waited for. */
  async end(): Promise<void> {
    const last = this.read();
    const removed = this.withSecrets(async (secrets) => {
      this.hasEnded = true;
      await removeSignIn(secrets);
    });
    void Promise.allSettled([last.then((signIn) => revoke(this.options, signIn))]);
    await removed;
  }

  private async read(): Promise<SignIn> {
    const signIn = await this.withSecrets(readSignIn);
    if (signIn?.serverUrl !== this.serverUrl) throw signInRefused();
    return signIn;
  }

  private async refresh({ clientId, refreshToken }: SignIn): Promise<SignIn> {
    if (!refreshToken) throw signInRefused();
    const form = { grant_type: "refresh_token", refresh_token: refreshToken, client_id: clientId };
    const renewed = await requestGrant(this.options, this.options.office, form);
    await this.withSecrets((secrets) => writeSignIn(secrets, renewed));
    return renewed;
  }

  private accessTokenOf({ accessToken, renewAt }: SignIn): AccessToken {
    return {
      value: accessToken,
      isExpiring: () => renewAt !== null && this.options.clock.now() >= renewAt,
    };
  }

  /** Once this sign-in has ended, the secret store may hold the next user's. */
  private withSecrets<Result>(job: (secrets: SecretStore) => Promise<Result>): Promise<Result> {
    return this.lock.acquire("secrets", async () => {
      if (this.hasEnded) throw signInRefused();
      return job(this.options.secretStore).catch((cause: unknown) => {
        const message = cause instanceof NewerFormatError ? cause.message : LOCKED;
        throw new OfficeError("secretsLocked", message, { cause });
      });
    });
  }
}
