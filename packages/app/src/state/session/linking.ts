/** The way from an address, through sign-in and pairing, to a stored link. */

import { Tokens, discoverOffice, isOfficeError, type OfficeAddress } from "@dictation/delivery";
import { messageOf } from "@dictation/protocol";
import { ObservableHint, observable } from "@legendapp/state";
import { network, signInOptions } from "../../services/office/officeClient";
import { showSignInPage } from "../../services/office/signInPage";
import { apiFor, link, linkProblem$, resumeLink } from "./link";
import { dismissProblem } from "./problems";

/** Set while a step waits for the office. */
export const linkRequest$ = observable<object | null>(null);

export function cancelLinkRequest(): void {
  (linkRequest$.peek() as AbortController | null)?.abort();
}

export function chooseOffice(serverUrl: string): Promise<void> {
  return showingProblem(() =>
    cancellable(async (signal) => {
      const office = await discoverOffice(serverUrl, network, signal);
      const before = link.get();
      const tokens =
        before.signedIn && before.office ? new Tokens(signInOptions(before.office)) : null;
      if (tokens?.serverUrl === office.serverUrl) return pair(tokens, signal);
      await link.change({ step: "signIn", office, signedIn: false });
      await tokens?.end();
    }),
  );
}

export function signIn(office: OfficeAddress): Promise<void> {
  return showingProblem(async () => {
    const authorization = await showSignInPage(office);
    await cancellable(async (signal) =>
      pair(await Tokens.redeem(signInOptions(office), authorization, signal), signal),
    );
  });
}

export function changeAddress(): Promise<void> {
  return showingProblem(() => link.change({ step: "address" }));
}

async function pair(tokens: Tokens, signal: AbortSignal): Promise<void> {
  try {
    const pairing = await apiFor(tokens).pair(signal);
    await link.change({ signedIn: true, pairing, linkedAt: new Date().toISOString() });
  } catch (error) {
    // After a no from the office, the user may want to try another account.
    const signedIn = isOfficeError(error, "unreachable", "unavailable");
    await link.change({ step: "address", signedIn });
    if (!signedIn) await tokens.end();
    throw error;
  }
  dismissProblem();
  await resumeLink(tokens);
}

async function cancellable(step: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const request = new AbortController();
  linkRequest$.set(ObservableHint.opaque(request));
  try {
    await step(request.signal);
  } catch (error) {
    if (!request.signal.aborted) throw error;
  } finally {
    linkRequest$.set(null);
  }
}

async function showingProblem(step: () => Promise<void>): Promise<void> {
  linkProblem$.set(null);
  await step().catch((error: unknown) => linkProblem$.set(messageOf(error)));
}
