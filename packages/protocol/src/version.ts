import { compare } from "compare-versions";

const FIRST_WITH_SELF_CORRECTION = "8.7.300";

/** Memos need self-correction. Only the number counts, and a version without one is too old. */
export function supportsSelfCorrection(serverVersion: string): boolean {
  const [number = "0"] =
    /\d+(\.\d+){1,2}/.exec(serverVersion) ?? /^v?\d+\b/i.exec(serverVersion) ?? [];
  return compare(number, FIRST_WITH_SELF_CORRECTION, ">=");
}
