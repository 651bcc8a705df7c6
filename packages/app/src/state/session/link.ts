/** The stored link to an office, the account that it opens, and the ways out of that account. */

import {
  Tokens,
  httpOffice,
  isOfficeError,
  officeAddressSchema,
  signInRefused,
  type OfficeApi,
} from "@dictation/delivery";
import { messageOf, pairReplySchema, timestampSchema, type PairReply } from "@dictation/protocol";
import { SCRATCH_FOLDER } from "@dictation/storage";
import { ObservableHint, observable, when } from "@legendapp/state";
import { z } from "zod";
import { network, signInOptions } from "../../services/office/officeClient";
import { sendFile } from "../../services/office/upload";
import { disk } from "../../services/storage/files";
import { openAccount, type Account } from "./account";
import { clearProblem, dismissProblem, reportProblem } from "./problems";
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

const SIGNED_OUT = { signedIn: false, pairing: null, linkedAt: null };
const UNLINKED: Link = { ...SIGNED_OUT, step: "address", office: null };

export const link = savedValue<Link>("link", linkSchema, UNLINKED);
/** Why the user is on Server Link or Sign-in again. */
export const linkProblem$ = observable<string | null>(null);

const session$ = observable<object | null>(null);
/** An encoder cannot be stopped, so closing can outlast the sign-out. The next account waits for it. */
let lastAccountClosed = Promise.resolve();

/** Tracked, when called in `useValue`. */
export function currentAccount(): Account | null {
  return currentSession()?.account ?? null;
}

export function apiFor(tokens: Tokens): OfficeApi {
  return httpOffice({ ...network, tokens, sendFile, disk });
}

/** Opens the account of the stored link, if there is one. It needs no network. */
export async function resumeLink(newSignIn?: Tokens): Promise<void> {
  const { office, pairing } = link.get();
  if (!office || !pairing) return;
  await lastAccountClosed;
  const tokens = newSignIn ?? new Tokens(signInOptions(office));
  const { pair, upload, getStatus } = apiFor(tokens);
  const account: Account = await openAccount({
    serverUrl: office.serverUrl,
    authorCode: pairing.profile.authorCode,
    api: {
      upload,
      pair: async (signal) => keepPairing(tokens, await answered(pair(signal))),
      getStatus: (...call) => answered(getStatus(...call)),
    },
    onRefused: (reason) => void leaveRefused(account, reason).catch(reportProblem),
  });
  session$.set(ObservableHint.opaque({ account, tokens }));
}

/** Reloads the profile, templates and vocabularies. */
export async function refreshPairing(account: Account): Promise<void> {
  try {
    await account.api.pair();
  } catch (error) {
    if (!isOfficeError(error, "refused")) throw error;
    await leaveRefused(account, messageOf(error));
  }
}

export function unlink(): Promise<void> {
  return leave(UNLINKED);
}

export function signOut(): Promise<void> {
  return leave({ ...SIGNED_OUT, step: "signIn" });
}

function currentSession(): { account: Account; tokens: Tokens } | null {
  return session$.get() as ReturnType<typeof currentSession>;
}

async function answered<Answer>(request: Promise<Answer>): Promise<Answer> {
  const answer = await request;
  clearProblem("office");
  return answer;
}

/** Each probe of the outbox thus reloads the templates and recipients too. */
async function keepPairing(tokens: Tokens, pairing: PairReply): Promise<PairReply> {
  const stored = link.get().pairing;
  if (tokens !== currentSession()?.tokens) return pairing;
  if (pairing.profile.authorCode !== stored?.profile.authorCode) throw signInRefused();
  if (JSON.stringify(pairing) !== JSON.stringify(stored))
    await link.change({ pairing }).catch(reportProblem);
  return pairing;
}

async function leave(changes: Partial<Link>): Promise<void> {
  const session = currentSession();
  if (!session) return;
  await link.change(changes);
  session$.set(null);
  dismissProblem();
  lastAccountClosed = session.account
    .close()
    .then(() => disk.remove(SCRATCH_FOLDER))
    .catch(reportProblem);
  await session.tokens.end();
}

async function leaveRefused(account: Account, reason: string): Promise<void> {
  await when(() => !account.recordings.takeRunning$.get());
  if (account !== currentAccount()) return;
  linkProblem$.set(`${reason} Sign in again. Your dictations are kept.`);
  await signOut();
}
