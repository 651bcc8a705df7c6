/** The shapes that a phone service and its `.web` twin share, where no lower package states them. */

/** Readies the data folder. In the browser it waits, after `onWaiting`, for another tab to close. */
export type ClaimStorage = (onWaiting: () => void) => Promise<void>;

/** An address from which an image or a player can load a file of ours, until it is released. */
export type LendFile = (path: string) => Promise<{ uri: string; release(): void }>;

/** Moves a file that a library made, such as a resized photo, to `path` on our disk. */
export type AdoptFile = (uri: string, path: string) => Promise<void>;

/** Deletes a file that a library made, such as the picker's copy of a photo. */
export type DiscardFile = (uri: string) => void;

/** Small texts by key. A change that has resolved outlives a killed app. */
export interface KeyValues {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Whether the microphone may be used. With `ask`, the system may put its question to the user. */
export type MicrophoneAllowed = (ask: boolean) => Promise<boolean>;

export interface EncodeJob {
  wavPath: string;
  /** Must not exist yet; its folder does. */
  outputPath: string;
  bitrate: number;
  /** The codecs that the office takes. Phones always write AAC. */
  codecs: readonly string[];
}
export type EncodeAac = (job: EncodeJob) => Promise<void>;

/** Hands the text to another app, as a `.txt` file. */
export type ShareText = (text: string) => Promise<void>;

export interface PlatformInfo {
  /** What Server Link starts with. */
  suggestedAddress: string;
  signInClient: { clientId: string; redirectUri: string };
  openSettings(): Promise<void>;
  /** Tells the user where to grant a permission that was denied. */
  permissionHelp: string;
}
