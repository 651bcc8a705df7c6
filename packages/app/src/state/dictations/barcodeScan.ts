/** A barcode may name a patient, so one reading is not enough to offer it. */

import { barcodeSchema } from "@dictation/protocol";
import { printedCode, type Reading } from "./printedCode";

const EQUAL_READINGS = 3;

export interface Scan {
  readings: Reading[];
  /** An offer stays and keeps its place, so that it cannot change under the finger that takes it. */
  offers: string[];
  refusal?: string;
}

export const NO_SCAN: Scan = { readings: [], offers: [] };

export function addReading(scan: Scan, reading: Reading): Scan {
  const { type, code } = reading;
  const readings = [...scan.readings, reading];
  const count = readings.filter((it) => it.type === type && it.code === code).length;
  if (count < EQUAL_READINGS) return { ...scan, readings };
  // Codes of one type that are in view get read equally often. One that fell behind was a misreading.
  if (count > EQUAL_READINGS)
    return { ...scan, readings: [...readings.filter((it) => it.type !== type), reading] };

  const { data, error } = barcodeSchema.safeParse(printedCode(reading));
  const offers = data ? [...new Set([...scan.offers, data])] : scan.offers;
  return { readings, offers, refusal: error?.issues[0]?.message ?? scan.refusal };
}
