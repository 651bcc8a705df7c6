import { LIMITS } from "@dictation/protocol";
import { Refusal } from "../refusal";

const MB = 1_000_000;
const PART_BYTES = { metadata: 0.25 * MB, audio: 64 * MB, photo: 10 * MB };

/** An hour at 64 kbps is 29 MB. The upload's last megabyte is for metadata and part headers. */
export const MAX_BYTES = {
  ...PART_BYTES,
  upload: PART_BYTES.audio + LIMITS.photos * PART_BYTES.photo + MB,
};

export function tooLarge(what: keyof typeof MAX_BYTES): Refusal {
  const message = `The ${what} is larger than the limit of ${MAX_BYTES[what] / MB} MB.`;
  return new Refusal(413, "too_large", message);
}
