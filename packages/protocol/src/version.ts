import { compare, validate } from "compare-versions";

const FIRST_WITH_SELF_CORRECTION = "8.7.300";

/** Memos need self-correction. A version that cannot be read counts as too old. */
export function supportsSelfCorrection(serverVersion: string): boolean {
  const version = serverVersion.trim();
  return validate(version) && compare(version, FIRST_WITH_SELF_CORRECTION, ">=");
}
