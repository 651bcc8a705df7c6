import {
  type PairReply,
  type Receipt,
  type StatusReply,
  type UploadMetadata,
  uploadMetadataSchema,
} from "@dictation/protocol";
import type { Dictation } from "../dictation";
import { OfficeError } from "./officeError";

/** One author's view of an office. Calls reject with an `OfficeError`, or with their signal's reason. */
export interface OfficeApi {
  pair(signal?: AbortSignal): Promise<PairReply>;
  /** Resolves only with a receipt for this very dictation and audio. It is safe to repeat. */
  upload(upload: Upload, watch: UploadWatch): Promise<Receipt>;
  getStatus(serverId: string, signal?: AbortSignal): Promise<StatusReply>;
}

export interface Upload {
  metadata: UploadMetadata;
  audio: NonNullable<Dictation["audio"]>;
  photos: Dictation["attachments"];
}

export interface UploadWatch {
  signal: AbortSignal;
  wifiOnly?: boolean;
  /** Awaited before each transfer. If it rejects, nothing leaves the phone. */
  beforeFirstByte(): Promise<void>;
  /** Called only when more bytes have left. */
  onProgress(fraction: number): void;
}

/** The schema drops all that is the phone's own business, such as paths and the delivery log. */
export function uploadOf(dictation: Dictation, authorCode: string): Upload {
  const { data: metadata, error } = uploadMetadataSchema.safeParse({ ...dictation, authorCode });
  if (!metadata || !dictation.audio) {
    throw new OfficeError(
      "local",
      "This dictation's details are incomplete. Take it back to Drafts and check them.",
      { cause: error },
    );
  }
  return { metadata, audio: dictation.audio, photos: dictation.attachments };
}
