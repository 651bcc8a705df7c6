/** Sets up the barcode decoder that expo-camera takes from a browser's global scope. */

import { BarcodeDetector, prepareZXingModule, type BarcodeDetectorOptions } from "barcode-detector";

// It would otherwise come from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => "/zxing_reader.wasm" } });

/** Left to guess, it takes the "/A" in a Code 39 for an escaped "!". Phones do not. */
globalThis.BarcodeDetector = class extends BarcodeDetector {
  constructor({ formats }: BarcodeDetectorOptions = {}) {
    super({ formats: formats?.map((it) => (it === "code_39" ? "code_39_standard" : it)) });
  }
};
