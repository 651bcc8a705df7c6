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

export const JPEG_QUALITY = 0.8;

export type PhotoSource = "camera" | "library";

export interface PickedPhoto {
  uri: string;
  name?: string | null;
}

export interface PhotoPicker {
  /** The sources that the user has said no to. It asks nothing. */
  deniedSources(): Promise<Record<PhotoSource, boolean>>;
  /** The picker's own copies, which the caller discards. Null if the camera is not allowed. */
  pick(source: PhotoSource, most: number): Promise<PickedPhoto[] | null>;
  /** Always encodes anew: that writes the upright pixels alone, without EXIF and its location. */
  toSmallJpeg(uri: string): Promise<string>;
}
