/** An office that keeps its records in memory. The contract suite holds it to the real one. */

import { createHash } from "node:crypto";
import {
  type OfficeState,
  type PairReply,
  type Receipt,
  type StatusReply,
  supportsSelfCorrection,
  type UploadMetadata,
} from "@dictation/protocol";
import type { Disk } from "@dictation/storage";
import { type OfficeApi, OfficeError, type Upload } from "../src";
import { damagedAudio } from "../src/office/multipartBody";
import { droppedByOffice } from "../src/office/readAnswers";
import { pairingFor } from "./samples";

const AUTHORS = ["lawyer", "doctor"];

interface HeldDictation {
  metadata: UploadMetadata;
  content: string;
  status: StatusReply;
}

export class MemoryOffice {
  readonly held = new Map<string, HeldDictation>();
  version: string;

  constructor(version = "8.7.300") {
    this.version = version;
  }

  /** `disk` is the phone's, from which uploads are read. */
  apiFor(userName: string, disk: Disk): OfficeApi {
    return {
      pair: async (signal) => {
        signal?.throwIfAborted();
        return this.pair(userName);
      },
      upload: async (upload, { signal, beforeFirstByte, onProgress }) => {
        await beforeFirstByte();
        signal.throwIfAborted();
        onProgress(1);
        this.admit(upload.metadata, userName);
        return this.receive(upload, disk);
      },
      getStatus: async (serverId, signal) => {
        signal?.throwIfAborted();
        const held = this.held.get(serverId);
        if (held?.metadata.authorCode === userName) return structuredClone(held.status);
        throw droppedByOffice();
      },
    };
  }

  setState(serverId: string, state: OfficeState, text?: string): void {
    const status = this.held.get(serverId)?.status;
    if (!status) throw new Error(`No dictation ${serverId}`);
    if (state !== status.state) status.events.push({ state, at: new Date().toISOString() });
    status.state = state;
    status.recognizedText = text ?? status.recognizedText;
  }

  private pair(userName: string): PairReply {
    if (!AUTHORS.includes(userName)) throw new OfficeError("rejected", "Profile not found.");
    if (Number.parseInt(this.version, 10) < 8) throw new OfficeError("rejected", "Server too old.");
    return pairingFor(userName, this.version);
  }

  private admit({ authorCode, kind, recipientId }: UploadMetadata, userName: string): void {
    const { profile } = this.pair(userName);
    if (authorCode !== profile.authorCode)
      throw new OfficeError("forbidden", "The author code is not yours.");
    if (kind === "memo" && !supportsSelfCorrection(this.version)) {
      throw new OfficeError("rejected", "Memos need a newer office server.");
    }
    if (kind === "dictation" && !profile.recipients.some(({ id }) => id === recipientId)) {
      throw new OfficeError("rejected", "The recipient is not in your profile.");
    }
  }

  private async receive({ metadata, audio, photos }: Upload, disk: Disk): Promise<Receipt> {
    const hashes = await Promise.all([audio, ...photos].map(({ path }) => disk.sha256(path)));
    if (hashes[0] !== metadata.audio.sha256) throw damagedAudio();
    const content = JSON.stringify([metadata, hashes]);
    const serverId = createHash("sha256")
      .update(`${metadata.authorCode}/${metadata.id}`)
      .digest("hex");
    const events = [{ state: "sent" as const, at: new Date().toISOString() }];
    const status: StatusReply = { serverId, state: "sent", events, recognizedText: null };
    const held = this.held.get(serverId) ?? { metadata, content, status };
    if (held.content !== content) {
      throw new OfficeError("conflict", "The office already holds other content under this id.");
    }
    this.held.set(serverId, held);
    return { serverId, id: metadata.id, audioSha256: metadata.audio.sha256 };
  }
}
