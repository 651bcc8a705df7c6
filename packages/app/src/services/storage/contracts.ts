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
  multiRemove(keys: string[]): Promise<void>;
}
