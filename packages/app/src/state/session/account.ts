/** One user at one office: their dictations, and the workers that deliver them. */
import {
  Outbox,
  StatusSync,
  systemClock,
  type SendProgress,
  type OfficeApi,
} from "@dictation/delivery";
import { observable, observe, type Observable } from "@legendapp/state";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { disk } from "../../services/storage/files";
import { keyValues } from "../../services/storage/keyValues";
import { counted } from "../../ui/format";
import { Dictations } from "../dictations/dictations";
import { RecordStore } from "../dictations/recordStore";
import { recoverDrafts } from "../recorder/recordings";
import { audioPreparer } from "../sending/prepareAudio";
import { currentDeviceState } from "./deviceState";
import { reportProblem } from "./problems";

export interface Account {
  api: OfficeApi;
  dictations: Dictations;
  outbox: Outbox;
  status: StatusSync;
  sendProgress$: Observable<Record<string, SendProgress>>;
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
  const dictations = new Dictations(
    new RecordStore(keyValues, disk, `accounts/${owner.slice(0, 32)}`),
  );
  await dictations.loadOpen();

  const sendProgress$ = observable<Record<string, SendProgress>>({});
  const shared = {
    api,
    store: dictations,
    clock: systemClock,
    device: currentDeviceState(),
    onRefused,
    onError: reportProblem,
  };
  const status = new StatusSync(shared);
  const outbox = new Outbox({
    ...shared,
    authorCode,
    prepareAudio: audioPreparer(dictations),
    onProgress: (byId) => sendProgress$.set(byId),
  });
  const stopObserving = observe(() => {
    outbox.setDeviceState(currentDeviceState());
    status.setDeviceState(currentDeviceState());
  });

  async function loadRest(): Promise<void> {
    const { damaged, restored } = await dictations.loadRest().finally(() => status.start());
    if (damaged === 0) return;
    reportProblem(
      `${counted(damaged, "dictation record")} could not be read. ${restored} came back from the files on this device.`,
    );
    outbox.syncNow();
    void recoverDrafts(dictations);
  }

  // Drafts is usable while these run.
  const started = Promise.all([
    outbox.start().catch(reportProblem),
    loadRest().catch(reportProblem),
  ]);
  void recoverDrafts(dictations);

  async function close(): Promise<void> {
    stopObserving();
    await Promise.all([outbox.stop(), started.then(() => status.stop())]);
  }

  return { api, dictations, outbox, status, sendProgress$, close };
}
