/** Sample rate conversion with a windowed sinc. It keeps no state, so it can resume after a crash. */

import type { Range } from "../edit/editList";

const ZERO_CROSSINGS = 12;
/** Cutting off a little below the lower rate's limit leaves the filter room to fall. */
const BANDWIDTH = 0.92;

export interface Resampler {
  /** How much output so much input gives. Until the input is `complete`, its last samples wait. */
  outputLength(inputLength: number, complete: boolean): number;
  /** The input that an output range is made from. It may reach outside the file. */
  inputRange(output: Range): Range;
  convert(input: Int16Array, output: Range): Int16Array;
}

export function createResampler(fromRate: number, toRate: number): Resampler {
  const cutoff = BANDWIDTH * Math.min(1, toRate / fromRate);
  const reach = Math.ceil(ZERO_CROSSINGS / cutoff);
  const kernels = new Map<number, Float32Array>();
  const inputAt = (output: number): number => Math.floor((output * fromRate) / toRate);

  function kernelAt(output: number): Float32Array {
    const phase = (output * fromRate) % toRate;
    let kernel = kernels.get(phase);
    if (!kernel) {
      kernel = new Float32Array(2 * reach + 1).map((_, tap) => {
        const angle = Math.PI * (tap - reach - phase / toRate);
        const window = 0.5 + 0.5 * Math.cos(angle / (reach + 1));
        return angle === 0 ? cutoff : (window * Math.sin(angle * cutoff)) / angle;
      });
      kernels.set(phase, kernel);
    }
    return kernel;
  }

  return {
    outputLength: (inputLength, complete) =>
      Math.max(0, Math.floor(((inputLength - (complete ? 0 : reach)) * toRate) / fromRate)),
    inputRange: ({ from, to }) => ({
      from: inputAt(from) - reach,
      to: inputAt(to - 1) + reach + 1,
    }),
    convert: (input, { from, to }) =>
      new Int16Array(to - from).map((_, i) => {
        const kernel = kernelAt(from + i);
        const start = inputAt(from + i) - inputAt(from);
        let sum = 0;
        for (let tap = 0; tap < kernel.length; tap++) sum += kernel[tap]! * input[start + tap]!;
        return Math.max(-32_768, Math.min(32_767, Math.round(sum)));
      }),
  };
}
