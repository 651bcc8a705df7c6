import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";
import { stillVideo } from "./media";

const wasm = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

/** A label with up to three striped codes, one under the other, each given as `format: text`. */
export async function labelVideo(codes) {
  const rows = await Promise.all(
    Object.entries(codes).map(async ([format, text]) => {
      const { data, width } = (await writeBarcode(text, { format })).symbol;
      return data.subarray(0, width);
    }),
  );
  return stillVideo(
    (x, y) => y % 160 > 60 && rows[Math.floor(y / 160)]?.[Math.floor(x / 3) - 40] === 0,
  );
}
