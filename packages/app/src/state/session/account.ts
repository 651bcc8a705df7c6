/** One user at one office: it owns their records, recordings, workers and locks. */

import {
  Outbox,
  StatusSync,
  systemClock,
  type SendProgress,
  type OfficeApi,
  type DeviceState,
} from "@dictation/delivery";
import { observable, observe, type Observable } from "@legendapp/state";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { microphone } from "../../services/audio/microphone";
import { speaker } from "../../services/audio/speaker";
import { withBackgroundTime } from "../../services/device/backgroundTime";
import { playCue } from "../../services/device/haptics";
import { disk } from "../../services/storage/files";
import { keyValues } from "../../services/storage/keyValues";
import { Dictations } from "../dictations/dictations";
import { DraftActions } from "../dictations/draftActions";
import { DraftPhotos } from "../dictations/draftPhotos";
import { RecordStore } from "../dictations/recordStore";
import { Recordings } from "../recorder/recordings";
import { audioPreparer } from "../sending/prepareAudio";
import { currentDeviceState, foreground$ } from "./deviceState";
import { reportProblem } from "./problems";
import { openSettings, type SavedSettings } from "./settings";

export interface Account {
  api: OfficeApi;
  settings: SavedSettings;
  dictations: Dictations;
  recordings: Recordings;
  photos: DraftPhotos;
  drafts: DraftActions;
  outbox: Outbox;
  status: StatusSync;
  sendProgress$: Observable<Record<string, SendProgress>>;
  close(): Promise<void>;
}

interface AccountOptions {
  serverUrl: string;
  authorCode: string;
  api: OfficeApi;
  onRefused(reason: string): void;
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
  const root = `accounts/${owner.slice(0, 32)}`;
  const dictations = new Dictations(new RecordStore(keyValues, disk, root));
  const { loader } = dictations;
  const [settings] = await Promise.all([openSettings(root), loader.loadOpen()]);
  const recordings = new Recordings(dictations, settings, {
    disk,
    microphone,
    speaker,
    onCue: playCue,
  });
  const photos = new DraftPhotos(dictations);
  const deviceNow = (): DeviceState => currentDeviceState(settings.get().wifiOnly);
  const recoverDrafts = (): Promise<void> =>
    recordings.recover(dictations.all().map(({ id }) => id));

  const sendProgress$ = observable<Record<string, SendProgress>>({});
  const shared = {
    api,
    store: dictations,
    clock: systemClock,
    device: deviceNow(),
    onRefused,
    onError: reportProblem,
  };
  const status = new StatusSync(shared);
  const outbox = new Outbox({
    ...shared,
    authorCode,
    prepareAudio: audioPreparer(dictations, recordings),
    makeRoom: (bytes) => recordings.makeRoom(bytes),
    withBackgroundTime,
    onProgress: (byId) => sendProgress$.set(byId),
  });
  const stopObserving = observe(() => {
    outbox.setDeviceState(deviceNow());
    status.setDeviceState(deviceNow());
  });

  const stopTrimming = foreground$.onChange(({ value: isForeground }) => {
    // What is left over is trimmed the next time.
    if (!isForeground) void Promise.allSettled([loader.trimCopies()]);
  });

  async function loadRest(): Promise<void> {
    const wasIndexed = loader.isIndexed$.peek();
    await loader.loadRest().finally(() => status.start());
    if (wasIndexed) return;
    // Indexing can find open dictations that had no copy.
    outbox.syncNow();
    void recoverDrafts();
  }

  // Drafts is usable while these run.
  const started = Promise.all([
    outbox.start().catch(reportProblem),
    loadRest().catch(reportProblem),
  ]);
  void recoverDrafts();

  async function close(): Promise<void> {
    stopObserving();
    stopTrimming();
    await Promise.all([outbox.stop(), loader.stop(), started.then(() => status.stop())]);
  }

  const drafts = new DraftActions({ dictations, recordings, photos, outbox, settings });
  return {
    api,
    settings,
    dictations,
    recordings,
    photos,
    drafts,
    outbox,
    status,
    sendProgress$,
    close,
  };
}
