import type { TestOffice } from "@dictation/office/testing/testOffice";
import type { Disk } from "@dictation/storage";
import { discoverOffice, httpOffice, type OfficeApi, systemClock, Tokens } from "../src";
import { MemorySecretStore } from "./memorySecretStore";
import { nodeSendFile } from "./nodeSendFile";

/** `url` may be that of a proxy in front of the office. */
export async function signInAt(
  office: TestOffice,
  userName: string,
  url = office.url,
): Promise<Tokens> {
  const network = { fetch: office.fetch, clock: systemClock };
  const options = {
    ...network,
    office: await discoverOffice(url, network),
    secretStore: new MemorySecretStore(),
  };
  return Tokens.redeem(options, await office.authorize(userName));
}

export function clientOf(
  office: TestOffice,
  tokens: Tokens,
  disk: Disk,
  sendFile = nodeSendFile(disk, office.caPem),
): OfficeApi {
  return httpOffice({ tokens, disk, sendFile, fetch: office.fetch, clock: systemClock });
}
