import type { EncodeAac } from "./contracts";
import { fileAt } from "./dataFolder";
import { nativeModule } from "./nativeModule";

export const encodeAac: EncodeAac = async ({ wavPath, outputPath, bitrate }) =>
  nativeModule().encodeAac(fileAt(wavPath).uri, fileAt(outputPath).uri, bitrate);
