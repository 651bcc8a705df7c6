/** The two filters that peaks are measured through, in one loop because phones have no JIT. */

/** Hum, a car's rumble and a microphone's offset lie below this. */
const LOWEST_SPEECH_HERTZ = 190;
/** Only every few samples are filtered. That folds high sounds down, but keeps their power. */
const LOWEST_FILTER_RATE = 6000;
// Together these come close to the K-weighting of ITU-R BS.1770.
const LOWEST_HEARD_HERTZ = 60;
const TREBLE_LIFT = 0.3;
/** A deep voice has at most this much amplitude for each part in the speech band. More is rumble. */
const MOST_BESIDE_BAND = 3;

/** Root mean squares, one for every `span` samples. */
export function filteredAmplitudes(
  samples: Int16Array,
  span: number,
  sampleRate: number,
): { band: Float64Array; weighted: Float64Array } {
  let stride = Math.max(1, Math.floor(sampleRate / LOWEST_FILTER_RATE));
  while (span % stride >= 1) stride--;
  const radiansPerHertz = (2 * Math.PI * stride) / sampleRate;
  // The two sections of a fourth-order Butterworth high-pass.
  const [aGain, a1, a2] = highPass(LOWEST_SPEECH_HERTZ * radiansPerHertz, Math.cos(Math.PI / 8));
  const [bGain, b1, b2] = highPass(LOWEST_SPEECH_HERTZ * radiansPerHertz, Math.sin(Math.PI / 8));
  const leak = Math.exp(-LOWEST_HEARD_HERTZ * radiansPerHertz);

  const band = new Float64Array(Math.ceil(samples.length / span));
  const weighted = new Float64Array(band.length);
  // Earlier inputs and outputs. The first sample stands in for those before it, or an offset would click.
  let [x1, rise1, y1, y2, z1, z2, heard] = [samples[0]!, 0, 0, 0, 0, 0, 0];
  for (let index = 0; index < band.length; index++) {
    const end = Math.min(samples.length, (index + 1) * span);
    let bandEnergy = 0;
    let weightedEnergy = 0;
    for (let i = index * span; i < end; i += stride) {
      const x = samples[i]!;
      const rise = x - x1;
      const y = rise - rise1 + a1 * y1 + a2 * y2;
      const z = y - 2 * y1 + y2 + b1 * z1 + b2 * z2;
      heard = rise + leak * heard;
      const lifted = heard + TREBLE_LIFT * rise;
      bandEnergy += z * z;
      weightedEnergy += lifted * lifted;
      x1 = x;
      rise1 = rise;
      y2 = y1;
      y1 = y;
      z2 = z1;
      z1 = z;
    }
    const count = Math.ceil((end - index * span) / stride);
    band[index] = aGain * bGain * Math.sqrt(bandEnergy / count);
    weighted[index] = Math.min(Math.sqrt(weightedEnergy / count), MOST_BESIDE_BAND * band[index]!);
  }
  return { band, weighted };
}

/** The gain and the two feedback weights of one second-order section. */
function highPass(angle: number, damping: number): [number, number, number] {
  const cosine = Math.cos(angle);
  const width = Math.sin(angle) * damping;
  return [(1 + cosine) / 2 / (1 + width), (2 * cosine) / (1 + width), (width - 1) / (1 + width)];
}
