/** What delivery needs of a platform. Implementations hold no rules. */

import type { Reply } from "./office/reply";

export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  /** The file on the app's `Disk` that is the whole body. */
  path: string;
  signal: AbortSignal;
  /** If set, the transfer must not go on where the app cannot abort it on leaving Wi-Fi. */
  wifiOnly?: boolean;
  onProgress(sentBytes: number, totalBytes: number): void;
}

/** POSTs one file. Any HTTP status resolves; a broken or aborted transfer rejects. */
export type SendFile = (request: FileRequest) => Promise<Reply>;

/** Secret storage. Keys hold only letters, digits, ".", "-" and "_". */
export interface SecretStore {
  /** Null if there is no such secret. Rejects while the secret store cannot be read, as on a locked phone. */
  read(key: string): Promise<string | null>;
  write(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** What the office's sign-in page hands back, with all that is needed to redeem it. */
export interface Authorization {
  code: string;
  codeVerifier: string;
  clientId: string;
  redirectUri: string;
}

export type Connection = "offline" | "cellular" | "other";
