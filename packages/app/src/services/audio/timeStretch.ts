/** Speeds sound up at the same pitch, for the browser. The phones' players do that themselves. */

import { Stretch, type SampleBuffer } from "@soundtouchjs/core";

/** SoundTouch's defaults are for music, and would skip whole syllables. */
const FOR_SPEECH = { sequenceMs: 40, seekWindowMs: 15, overlapMs: 8 };

export interface Stretched {
  sound: Float32Array<ArrayBuffer>;
  /** The last few hundredths of a second, unchanged. They are played only if no window follows. */
  tail: Float32Array<ArrayBuffer>;
}

/** Returns a function to be given one window after another. Its results join without a seam. */
export function createStretcher(
  sampleRate: number,
  speed: number,
): (samples: Int16Array) => Stretched {
  if (speed === 1) return (samples) => ({ sound: floatsOf(samples, 1), tail: new Float32Array() });

  const stretch = new Stretch({ sampleRate, createBuffers: true });
  stretch.setStretchParameters(FOR_SPEECH);
  stretch.tempo = speed;
  const [input, output] = [stretch.inputBuffer!, stretch.outputBuffer!];
  return (samples) => {
    output.clear();
    // The library works in stereo only.
    input.putSamples(floatsOf(samples, 2));
    stretch.process();
    return { sound: monoOf(output), tail: monoOf(input) };
  };
}

function floatsOf(samples: Int16Array, channels: number): Float32Array<ArrayBuffer> {
  return new Float32Array(samples.length * channels).map(
    (_, index) => samples[Math.floor(index / channels)]! / 32_768,
  );
}

function monoOf(buffer: SampleBuffer): Float32Array<ArrayBuffer> {
  const stereo = new Float32Array(2 * buffer.frameCount);
  buffer.extract(stereo, 0, buffer.frameCount);
  return new Float32Array(buffer.frameCount).map((_, index) => stereo[2 * index]!);
}
