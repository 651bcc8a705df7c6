/** The way from an address, through sign-in and pairing, to an open account, and back out. */

import {
  Tokens,
  discoverOffice,
  httpOffice,
  isOfficeError,
  officeAddressSchema,
  systemClock,
  type OfficeAddress,
  type OfficeApi,
} from "@dictation/delivery";
import { messageOf, pairReplySchema, timestampSchema } from "@dictation/protocol";
import { SCRATCH_FOLDER } from "@dictation/storage";
import { ObservableHint, observable, when } from "@legendapp/state";
import { z } from "zod";
import { showSignInPage } from "../../services/office/signInPage";
import { sendFile } from "../../services/office/upload";
import { disk } from "../../services/storage/files";
import { secretStore } from "../../services/storage/secretStore";
import { openAccount, type Account } from "./account";
import { reportProblem } from "./problems";
import { savedValue } from "./savedValue";

const linkSchema = z.object({
  /** Which screen asks for what is missing, while there is no pairing. */
  step: z.enum(["address", "signIn"]),
  office: officeAddressSchema.nullable(),
  /** Whether the secret store holds a sign-in at that office. */
  signedIn: z.boolean(),
  pairing: pairReplySchema.nullable(),
  linkedAt: timestampSchema.nullable(),
});
export type Link = z.infer<typeof linkSchema>;

export const link = savedValue<Link>("link", linkSchema, {
  step: "address",
  office: null,
  signedIn: false,
  pairing: null,
  linkedAt: null,
});

const account$ = observable<object | null>(null);
/** An encoder cannot be stopped, so closing can outlast the sign-out. The next account waits for it. */
let lastAccountClosed = Promise.resolve();
/** Why the user is on Server Link or Sign-in again. */
export const linkProblem$ = observable<string | null>(null);

/** Tracked, when called in `useValue`. */
export function currentAccount(): Account | null {
  return account$.get() as Account | null;
}

/** Opens the account of the stored link, if there is one. It needs no network. */
export async function resumeLink(): Promise<void> {
  const { office, pairing } = link.get();
  if (!office || !pairing) return;
  await lastAccountClosed;
  const account = await openAccount({
    serverUrl: office.serverUrl,
    authorCode: pairing.profile.authorCode,
    api: apiFor(office),
    onRefused: () => void leaveRefused(account).catch(reportProblem),
  });
  account$.set(ObservableHint.opaque(account));
}

export function chooseOffice(serverUrl: string): Promise<void> {
  return showingProblem(async () => {
    const office = await discoverOffice(serverUrl, fetch);
    const before = link.get();
    if (before.signedIn && before.office?.serverUrl === office.serverUrl) return pair(office);
    await link.change({ step: "signIn", office, signedIn: false });
    await tokensFor(office).forget();
  });
}

export function signIn(office: OfficeAddress): Promise<void> {
  return showingProblem(async () => {
    const authorization = await showSignInPage(office);
    if (!authorization) throw new Error("Sign-in was cancelled.");
    await tokensFor(office).redeem(authorization);
    await pair(office);
  });
}

export function changeAddress(): Promise<void> {
  return showingProblem(() => link.change({ step: "address" }));
}

/** Reloads the profile, templates and vocabularies. */
export async function refreshPairing(account: Account): Promise<void> {
  const pairing = await account.api.pair().catch((error: unknown) => {
    if (isOfficeError(error, "refused")) return null;
    throw error;
  });
  if (account !== currentAccount()) return;
  if (pairing?.profile.authorCode === link.get().pairing?.profile.authorCode)
    await link.change({ pairing });
  else await leaveRefused(account);
}

export function unlink(): Promise<void> {
  return leave({ step: "address" });
}

export async function signOut(): Promise<void> {
  const { office } = link.get();
  await leave({ step: "signIn", signedIn: false });
  if (office) await tokensFor(office).forget();
}

async function pair(office: OfficeAddress): Promise<void> {
  try {
    const pairing = await apiFor(office).pair();
    await link.change({ office, signedIn: true, pairing, linkedAt: new Date().toISOString() });
  } catch (error) {
    // After a no from the office, the user may want to try another account.
    const signedIn = isOfficeError(error, "unreachable");
    await link.change({ step: "address", signedIn });
    if (!signedIn) await tokensFor(office).forget();
    throw error;
  }
  await resumeLink();
}

async function leave(changes: Partial<Link>): Promise<void> {
  const account = currentAccount();
  await link.change({ ...changes, pairing: null, linkedAt: null });
  account$.set(null);
  if (!account) return;
  lastAccountClosed = account
    .close()
    .then(() => disk.remove(SCRATCH_FOLDER))
    .catch(reportProblem);
}

async function leaveRefused(account: Account): Promise<void> {
  await when(() => !account.recordings.takeRunning$.get());
  if (account !== currentAccount()) return;
  linkProblem$.set(
    "Your office no longer accepts this sign-in. Sign in again. Your dictations are kept.",
  );
  await signOut();
}

async function showingProblem(step: () => Promise<void>): Promise<void> {
  linkProblem$.set(null);
  await step().catch((error: unknown) => linkProblem$.set(messageOf(error)));
}

function tokensFor(office: OfficeAddress): Tokens {
  return new Tokens({ office, secretStore, fetch, clock: systemClock });
}

function apiFor(office: OfficeAddress): OfficeApi {
  return httpOffice({
    serverUrl: office.serverUrl,
    tokens: tokensFor(office),
    fetch,
    sendFile,
    disk,
    clock: systemClock,
  });
}
