/** The shapes that a phone service and its `.web` twin share, where no lower package states them. */

import type { Codec } from "@dictation/protocol";

export interface EncodeJob {
  wavPath: string;
  /** Must not exist yet; its folder does. */
  outputPath: string;
  bitrate: number;
  /** The codecs that the office takes, best first. Phones always write AAC. */
  codecs: Codec[];
}
export type EncodeAac = (job: EncodeJob) => Promise<void>;
