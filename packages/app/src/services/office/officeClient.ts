/** Binds the office's client to this platform's network, files and secret store. */

import { systemClock, type OfficeAddress, type TokensOptions } from "@dictation/delivery";
import { secretStore } from "../storage/secretStore";

export const network = { fetch, clock: systemClock };

export function signInOptions(office: OfficeAddress): TokensOptions {
  return { ...network, office, secretStore };
}
