import { useState } from "react";
import { useRecorderView } from "../../hooks/useRecorder";
import { BAR_PITCH } from "./waveShapes";

/** In peaks per bar. This shows about 10 s, so a 5 s rewind stays in view. */
const USUAL_SCALE = 12;

export interface Zoom {
  samplesPerBar: number;
  canGoIn: boolean;
  canGoOut: boolean;
  /** Above 1 zooms in. */
  by(factor: number): void;
}

/** The zoom of a waveform of that width. */
export function useZoom(width: number): Zoom {
  const [wanted, setWanted] = useState(USUAL_SCALE);
  const bars = Math.max(1, width / BAR_PITCH);
  const samplesPerPeak = useRecorderView(({ envelope }) => envelope.samplesPerPeak);
  // The cursor stays in the middle, so all is in view once the recording fits in half the width.
  const widest = useRecorderView(({ envelope }) =>
    Math.max(USUAL_SCALE, Math.ceil((2 * envelope.length) / samplesPerPeak / bars)),
  );
  const scale = Math.min(widest, Math.round(wanted));
  return {
    samplesPerBar: scale * samplesPerPeak,
    canGoIn: scale > 1,
    canGoOut: scale < widest,
    by: (factor) =>
      setWanted((before) => Math.max(1, Math.min(widest, Math.min(widest, before) / factor))),
  };
}
