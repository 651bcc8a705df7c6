/** The shapes that a phone service and its `.web` twin share, where no lower package states them. */

export interface EncodeJob {
  wavPath: string;
  /** Must not exist yet; its folder does. */
  outputPath: string;
  bitrate: number;
  /** The codecs that the office takes. Phones always write AAC. */
  codecs: readonly string[];
}
export type EncodeAac = (job: EncodeJob) => Promise<void>;
