/** One user at one office: their dictations, and the workers that deliver them. */
import {
  Outbox,
  StatusSync,
  systemClock,
  type Activity,
  type OfficeApi,
} from "@dictation/delivery";
import { observable, observe, type Observable } from "@legendapp/state";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { disk } from "../../services/storage/files";
import { keyValues } from "../../services/storage/keyValues";
import { counted } from "../../ui/format";
import { Library } from "../dictations/dictations";
import { RecordStore } from "../dictations/recordStore";
import { recoverDrafts } from "../recorder/recordings";
import { audioPreparer } from "../sending/prepareAudio";
import { currentConditions } from "./deviceState";
import { reportProblem } from "./problems";

export interface Account {
  api: OfficeApi;
  library: Library;
  outbox: Outbox;
  status: StatusSync;
  activity$: Observable<Record<string, Activity>>;
  close(): Promise<void>;
}

interface AccountOptions {
  serverUrl: string;
  authorCode: string;
  api: OfficeApi;
  onRefused(): void;
}

export async function openAccount({
  serverUrl,
  authorCode,
  api,
  onRefused,
}: AccountOptions): Promise<Account> {
  const owner = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    `${serverUrl}\n${authorCode}`,
  );
  const library = new Library(new RecordStore(keyValues, disk, `accounts/${owner.slice(0, 32)}`));
  await library.loadOpen();

  const activity$ = observable<Record<string, Activity>>({});
  const shared = {
    api,
    store: library,
    clock: systemClock,
    conditions: currentConditions(),
    onRefused,
    onError: reportProblem,
  };
  const status = new StatusSync(shared);
  const outbox = new Outbox({
    ...shared,
    authorCode,
    prepareAudio: audioPreparer(library),
    onActivity: (byId) => activity$.set(byId),
  });
  const stopObserving = observe(() => {
    outbox.setConditions(currentConditions());
    status.setConditions(currentConditions());
  });

  async function loadRest(): Promise<void> {
    const { damaged, restored } = await library.loadRest().finally(() => status.start());
    if (damaged === 0) return;
    reportProblem(
      `${counted(damaged, "dictation record")} could not be read. ${restored} came back from the files on this device.`,
    );
    outbox.syncNow();
    void recoverDrafts(library);
  }

  // Drafts is usable while these run.
  const started = Promise.all([
    outbox.start().catch(reportProblem),
    loadRest().catch(reportProblem),
  ]);
  void recoverDrafts(library);

  async function close(): Promise<void> {
    stopObserving();
    await Promise.all([outbox.stop(), started.then(() => status.stop())]);
  }

  return { api, library, outbox, status, activity$, close };
}
