import { nativeModule } from "../device/nativeModule";
import { fileAt } from "../storage/dataFolder";
import type { EncodeAac } from "./contracts";

export const encodeAac: EncodeAac = async ({ wavPath, outputPath, bitrate }) =>
  nativeModule().encodeAac(fileAt(wavPath).uri, fileAt(outputPath).uri, bitrate);
