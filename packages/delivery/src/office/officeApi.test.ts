/** The contract that every `OfficeApi` keeps. */

import { rm } from "node:fs/promises";
import { join } from "node:path";
import { aacFile } from "@dictation/office/testing/aacFile";
import { startTestOffice } from "@dictation/office/testing/testOffice";
import { SCRATCH_FOLDER } from "@dictation/storage";
import { MemoryDisk } from "@dictation/storage/testing/memoryDisk";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { type OfficeApi, type Upload, uploadOf, type UploadWatch } from "..";
import { MemoryOffice } from "../../testing/memoryOffice";
import { clientOf, signInAt } from "../../testing/realSignIn";
import { nextId, sampleDraft, writeAudio } from "../../testing/samples";
import type { Attachment, Dictation } from "../dictation";

interface Subject {
  signIn(userName: string): Promise<OfficeApi>;
  setVersion(version: string): Promise<void>;
  setState(serverId: string, state: "in_progress" | "done", text?: string): Promise<void>;
  drop(serverId: string): Promise<void>;
  held(): Promise<{ metadata: { id: string } }[]>;
  stop(): Promise<void>;
}

const disk = new MemoryDisk();

async function inMemory(): Promise<Subject> {
  const office = new MemoryOffice();
  return {
    signIn: async (userName) => office.apiFor(userName, disk),
    setVersion: async (version) => void (office.version = version),
    setState: async (...change) => office.setState(...change),
    drop: async (serverId) => void office.held.delete(serverId),
    held: async () => [...office.held.values()],
    stop: async () => office.held.clear(),
  };
}

async function overHttps(): Promise<Subject> {
  const office = await startTestOffice();
  return {
    signIn: async (userName) =>
      clientOf(office, await signInAt(office, userName, `${office.url}/desk`), disk),
    drop: (serverId) => rm(join(office.dataDir, "dictations", serverId), { recursive: true }),
    setVersion: (version) => office.restart({ version }),
    setState: office.setState,
    held: office.stored,
    stop: office.stop,
  };
}

function watch(changes: Partial<UploadWatch> = {}): UploadWatch {
  return {
    signal: new AbortController().signal,
    beforeFirstByte: async () => {},
    onProgress: () => {},
    ...changes,
  };
}

async function photo(sizeBytes: number): Promise<Attachment> {
  const id = nextId();
  const bytes = new Uint8Array(sizeBytes).map((_, index) => index % 251);
  bytes.set([0xff, 0xd8, 0xff]);
  await disk.append(`${id}.jpg`, bytes);
  return { id, type: "photo", sizeBytes, path: `${id}.jpg` };
}

describe.each([
  ["in memory", inMemory],
  ["over HTTPS with the stand-in", overHttps],
])("an office %s", (_name, start) => {
  let office: Subject;
  let lawyer: OfficeApi;
  let doctor: OfficeApi;
  beforeAll(async () => {
    office = await start();
    [lawyer, doctor] = [await office.signIn("lawyer"), await office.signIn("doctor")];
  });
  afterAll(() => office.stop());

  async function uploadBy(author: OfficeApi, changes: Partial<Dictation> = {}): Promise<Upload> {
    const draft = sampleDraft(changes);
    const audio = await writeAudio(disk, draft.id, await aacFile(draft.durationMs));
    return uploadOf({ ...draft, audio }, (await author.pair()).profile.authorCode);
  }

  async function copiesOf({ metadata: { id } }: Upload): Promise<unknown[]> {
    return (await office.held()).map(({ metadata }) => metadata).filter((held) => held.id === id);
  }

  async function downgradeTo(version: string): Promise<void> {
    await office.setVersion(version);
    onTestFinished(() => office.setVersion("8.7.300"));
  }

  test("pairs each author with their own profile, as often as asked", async () => {
    const pairing = await lawyer.pair();
    expect(pairing.templates.map(({ name }) => name)).toContain("Letter");
    expect(pairing.codecs).toContain("aac");
    expect(await lawyer.pair()).toEqual(pairing);
    expect((await doctor.pair()).profile.authorCode).not.toBe(pairing.profile.authorCode);
  });

  test("has no profile for an account that is no author", async () => {
    await expect((await office.signIn("secretary")).pair()).rejects.toThrow(/^Profile not found/);
  });

  test("says when it is too old to pair", async () => {
    await downgradeTo("7.9.0");
    await expect(lawyer.pair()).rejects.toThrow(/^Server too old/);
  });

  test("pairs at 8.6.100, but takes no memo", async () => {
    await downgradeTo("8.6.100");
    expect((await lawyer.pair()).profile.serverVersion).toBe("8.6.100");
    const memo = await uploadBy(lawyer, { kind: "memo", recognize: true, recipientId: null });
    await expect(lawyer.upload(memo, watch())).rejects.toMatchObject({ kind: "rejected" });
  });

  test("stores long audio, ten photos and awkward text unchanged", async () => {
    const upload = await uploadBy(lawyer, {
      durationMs: 600_000,
      title: 'Müller ./. 王 "§ 823" 🩺',
      instruction: '\r\n--\r\nContent-Disposition: form-data; name="audio"\r\n\r\n<b>\\',
      attachments: await Promise.all(Array.from({ length: 10 }, (_, index) => photo(500 + index))),
    });
    const onProgress = vi.fn();
    const receipt = await lawyer.upload(upload, watch({ onProgress }));
    expect(receipt).toMatchObject({ id: upload.metadata.id, audioSha256: upload.audio.sha256 });
    expect(await copiesOf(upload)).toMatchObject([upload.metadata]);
    expect(onProgress).toHaveBeenLastCalledWith(1);
    expect(await disk.list(SCRATCH_FOLDER)).toEqual([]);
  });

  test("answers a repeat with the first receipt, and other content under its id with a conflict", async () => {
    const upload = await uploadBy(lawyer);
    const receipt = await lawyer.upload(upload, watch());
    expect(await lawyer.upload(upload, watch())).toEqual(receipt);
    const other = await uploadBy(lawyer, { id: upload.metadata.id, title: "Another letter" });
    await expect(lawyer.upload(other, watch())).rejects.toMatchObject({ kind: "conflict" });
    expect(await copiesOf(upload)).toMatchObject([{ title: "Letter" }]);
  });

  test("keeps two authors apart, even under one id", async () => {
    const upload = await uploadBy(lawyer);
    const { serverId } = await lawyer.upload(upload, watch());
    await expect(doctor.upload(upload, watch())).rejects.toMatchObject({
      kind: "forbidden",
      message: expect.stringContaining("author code"),
    });
    await expect(doctor.getStatus(serverId)).rejects.toMatchObject({ kind: "dropped" });
    const doctors = await uploadBy(doctor, { id: upload.metadata.id });
    expect((await doctor.upload(doctors, watch())).serverId).not.toBe(serverId);
  });

  test("rejects an unknown recipient with the reason, however long the audio", async () => {
    const upload = await uploadBy(lawyer, { recipientId: "nobody", durationMs: 1_200_000 });
    await expect(lawyer.upload(upload, watch())).rejects.toMatchObject({
      kind: "rejected",
      message: expect.stringContaining("recipient"),
    });
    expect(await copiesOf(upload)).toEqual([]);
  });

  test.each([
    ["cut short", (bytes: Uint8Array) => bytes.subarray(0, 1000)],
    ["altered", (bytes: Uint8Array) => bytes.with(-100, 7)],
  ])("stores no audio that was %s on the phone", async (_how, spoil) => {
    const upload = await uploadBy(lawyer);
    disk.files.set(upload.audio.path, spoil(disk.bytesOf(upload.audio.path)));
    await expect(lawyer.upload(upload, watch())).rejects.toMatchObject({ kind: "damagedAudio" });
    expect(await copiesOf(upload)).toEqual([]);
  });

  test("gets nothing if the attempt could not be noted, or was cancelled", async () => {
    const upload = await uploadBy(lawyer);
    const reason = new Error("Not now");
    const unnoted = watch({ beforeFirstByte: () => Promise.reject(reason) });
    await expect(lawyer.upload(upload, unnoted)).rejects.toBe(reason);
    await expect(lawyer.upload(upload, watch({ signal: AbortSignal.abort(reason) }))).rejects.toBe(
      reason,
    );
    expect(await copiesOf(upload)).toEqual([]);
  });

  test("says when it has dropped a dictation, and takes the same upload again", async () => {
    const upload = await uploadBy(lawyer);
    const { serverId } = await lawyer.upload(upload, watch());
    await office.drop(serverId);
    await expect(lawyer.getStatus(serverId)).rejects.toMatchObject({ kind: "dropped" });
    const again = await lawyer.upload(upload, watch());
    expect(await lawyer.getStatus(again.serverId)).toMatchObject({ state: "sent" });
    expect(await copiesOf(upload)).toHaveLength(1);
  });

  test("reports the state, the history and the text", async () => {
    const { serverId } = await lawyer.upload(await uploadBy(lawyer), watch());
    expect(await lawyer.getStatus(serverId)).toMatchObject({ state: "sent", recognizedText: null });
    await office.setState(serverId, "in_progress");
    await office.setState(serverId, "done", "Dear Ms Müller,");
    expect(await lawyer.getStatus(serverId)).toMatchObject({
      state: "done",
      events: [{ state: "sent" }, { state: "in_progress" }, { state: "done" }],
      recognizedText: "Dear Ms Müller,",
    });
  });
});
