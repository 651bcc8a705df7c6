/** A barcode may name a patient, so one reading is not enough to offer it. */

import { barcodeSchema } from "@dictation/protocol";

const EQUAL_READINGS = 3;

export interface Scan {
  code: string;
  readings: number;
}

export const NO_SCAN: Scan = { code: "", readings: 0 };

/** An offered code stays, so that it cannot change under the finger that confirms it. */
export function addReading(scan: Scan, code: string): Scan {
  if (verdictOn(scan).offer) return scan;
  return { code, readings: code === scan.code ? scan.readings + 1 : 1 };
}

export function verdictOn({ code, readings }: Scan): { offer?: string; refusal?: string } {
  if (readings < EQUAL_READINGS) return {};
  const { data, error } = barcodeSchema.safeParse(code.trim());
  return { offer: data, refusal: error?.issues[0]?.message };
}
