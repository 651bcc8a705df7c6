import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { expect, test } from "vitest";
import { prepareZXingModule, readBarcodes, writeBarcode } from "zxing-wasm";
import { printedCode } from "./printedCode";

const wasm = createRequire(import.meta.url).resolve("zxing-wasm/full/zxing_full.wasm");
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

test.each(["01234505", "01234514", "01234523", "01234531", "01234543", "01234565", "11234593"])(
  "the UPC-E %s comes out of the browser's decoder as it is printed",
  async (printed) => {
    const { image } = await writeBarcode(printed, { format: "UPCE", scale: 3 });
    const [{ text }] = await readBarcodes(image);
    expect(text).toHaveLength(13);
    expect(printedCode({ type: "upc_e", code: text })).toBe(printed);
  },
);

test.each([
  ["upc_e", "01234565", "01234565"],
  ["ean13", "0036000291452", "036000291452"],
  ["ean13", "036000291452", "036000291452"],
  ["upc_a", "036000291452", "036000291452"],
  ["ean13", "4006381333931", "4006381333931"],
  ["codabar", "A004711B", "004711"],
  ["codabar", "004711", "004711"],
  ["code128", "]C110AB\u001d217", "10AB 217"],
  ["code128", "\u001d10AB\u001d217", "10AB 217"],
  ["code128", "0036000291452", "0036000291452"],
  ["qr", "Müller\r\n1961-04-02\rWard\t4\n", "Müller\n1961-04-02\nWard 4"],
])("%s read as %j is %j", (type, code, printed) => {
  expect(printedCode({ type, code })).toBe(printed);
});
