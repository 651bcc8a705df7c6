/** The real tokens, HTTP client and outbox, on a scripted network and vitest's fake timers. */

import type { UploadMetadata } from "@dictation/protocol";
import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { onTestFinished, vi } from "vitest";
import {
  type SendProgress,
  type DeviceState,
  httpOffice,
  type OfficeApi,
  Outbox,
  type PrepareAudio,
  type SendFile,
  systemClock,
  Tokens,
  type TokensOptions,
} from "../src";
import type { Dictation } from "../src/dictation";
import { MemorySecretStore } from "./memorySecretStore";
import { MemoryStore } from "./memoryStore";
import { ONLINE, RECIPIENTS, sampleDraft, writeAudio } from "./samples";
import { authorizationOf, json, OFFICE, ScriptedWire } from "./scriptedWire";

export function fakeTime(): void {
  vi.useFakeTimers({ now: new Date(2026, 2, 2, 12) });
  onTestFinished(() => void vi.useRealTimers());
}

export async function pass(ms = 0): Promise<void> {
  await vi.advanceTimersByTimeAsync(ms);
}

export async function signedInPhone(): Promise<ScriptedPhone> {
  fakeTime();
  const phone = new ScriptedPhone();
  await phone.signIn("lawyer");
  await phone.launch();
  return phone;
}

export class ScriptedPhone {
  readonly wire = new ScriptedWire();
  disk = new MemoryDisk();
  secretStore = new MemorySecretStore();
  store = new MemoryStore(this.disk);
  tokens?: Tokens;
  api!: OfficeApi;
  outbox!: Outbox;
  progress: Record<string, SendProgress> = {};
  /** The metadata of each upload that reached the office whole. */
  readonly received: UploadMetadata[] = [];

  readonly accept: SendFile = async ({ path, onProgress }) => {
    const body = this.disk.bytesOf(path);
    const [metadataLine = ""] =
      /^\{.*/m.exec(new TextDecoder().decode(body.subarray(0, 8192))) ?? [];
    const metadata = JSON.parse(metadataLine) as UploadMetadata;
    onProgress(body.length, body.length);
    this.received.push(metadata);
    return json(200, {
      serverId: `at-${metadata.id}`,
      id: metadata.id,
      audioSha256: metadata.audio.sha256,
    });
  };

  readonly sendFile = vi.fn(this.accept);
  readonly encode: PrepareAudio = ({ id, durationMs }) =>
    writeAudio(this.disk, id, new TextEncoder().encode(`${durationMs} ms of ${id}`));
  readonly prepareAudio = vi.fn(this.encode);
  readonly makeRoom = vi.fn(async (_bytes: number) => {});
  readonly onRefused = vi.fn<(reason: string) => void>();
  readonly onError = vi.fn<(error: unknown) => void>();
  private device = ONLINE;

  tokensOptions(office = OFFICE): TokensOptions {
    return { office, secretStore: this.secretStore, fetch: this.wire.fetch, clock: systemClock };
  }

  async signIn(userName: string, office = OFFICE): Promise<void> {
    await this.tokens?.end();
    this.tokens = await Tokens.redeem(this.tokensOptions(office), authorizationOf(userName));
  }

  newApi(tokens = this.tokens!): OfficeApi {
    const { disk, sendFile, wire } = this;
    return httpOffice({ tokens, fetch: wire.fetch, sendFile, disk, clock: systemClock });
  }

  async launch(): Promise<void> {
    const { store, device, prepareAudio, makeRoom, onRefused, onError } = this;
    this.api = this.newApi();
    this.outbox = new Outbox({
      api: this.api,
      makeRoom,
      clock: systemClock,
      authorCode: "lawyer",
      onProgress: (byId) => (this.progress = byId),
      store,
      device,
      prepareAudio,
      onRefused,
      onError,
    });
    await this.outbox.start();
    await pass();
  }

  /** The old outbox winds down on storage that the next launch never sees. */
  async kill(): Promise<void> {
    this.disk = this.disk.snapshot();
    this.secretStore = this.secretStore.snapshot();
    this.tokens = new Tokens(this.tokensOptions());
    this.store = new MemoryStore(this.disk, this.store.all());
    await this.outbox.stop();
  }

  async send(changes: Partial<Dictation> = {}): Promise<string> {
    const id = this.store.add(sampleDraft(changes));
    await this.outbox.send(id, RECIPIENTS);
    await pass();
    return id;
  }

  async set(changes: Partial<DeviceState>): Promise<void> {
    this.device = { ...this.device, ...changes };
    this.outbox.setDeviceState(this.device);
    await pass();
  }

  record(id: string): Dictation {
    return this.store.get(id)!;
  }
}
