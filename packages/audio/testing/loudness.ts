/** An EBU R 128 meter that shares nothing with the app: the `ebur128` Rust crate, as WebAssembly. */

import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

interface Meter {
  memory: WebAssembly.Memory;
  __wbindgen_malloc(bytes: number): number;
  ebur128_integrated_mono(sampleRate: number, address: number, length: number): number;
}

// The package's own entry loads only through a bundler. All that the module imports reports a panic.
const file = createRequire(import.meta.url).resolve("ebur128-wasm/ebur128_wasm_bg.wasm");
const panic = (): never => {
  throw new Error("The loudness meter failed.");
};
const meter = new WebAssembly.Instance(new WebAssembly.Module(readFileSync(file)), {
  "./ebur128_wasm_bg.js": new Proxy({}, { get: () => panic }),
}).exports as unknown as Meter;

/** Integrated loudness, in LUFS. */
export function loudnessOf(samples: ArrayLike<number>, sampleRate: number): number {
  const address = meter.__wbindgen_malloc(4 * samples.length);
  const input = new Float32Array(meter.memory.buffer, address, samples.length);
  for (let i = 0; i < input.length; i++) input[i] = samples[i]! / 32_768;
  return meter.ebur128_integrated_mono(sampleRate, address, samples.length);
}
