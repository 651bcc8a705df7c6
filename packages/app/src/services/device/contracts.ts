/** The shapes that a phone service and its `.web` twin share, where no lower package states them. */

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
