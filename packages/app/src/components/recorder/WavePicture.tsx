import { markedRange, type Envelope, type Range, type RecorderView } from "@dictation/audio";
import type { PropsWithChildren, ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import { BAR_WIDTH, barsPath, spanOf, xOf, type Viewport } from "./waveShapes";
import { MODES } from "./wording";

interface WavePictureProps extends PropsWithChildren {
  view: RecorderView;
  viewport: Viewport;
  height: number;
  testID?: string;
}

/** Draws a stretch of the recording with its take, marks and cursor, for the waveform and the overview. */
export function WavePicture({
  view,
  viewport,
  height,
  testID,
  children,
}: WavePictureProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const { envelope, cursor, take, marks, mode } = view;
  const modeTone = MODES[mode].tone;
  const tone = take ? modeTone : "error";
  const focus = take
    ? { from: take.from, to: cursor }
    : (markedRange(marks, envelope.length) ?? { from: 0, to: 0 });
  // While overwriting, the audio that is giving way is drawn small and pale above the new.
  const replaced = take &&
    mode === "overwrite" && { from: take.from, to: Math.min(cursor, take.before.length) };

  const bars = (of: Envelope, range: Range, y = 0.5, reach = 0.45): string =>
    barsPath(of, viewport, range, Math.round(y * height), reach * height);
  const rule = (sample: number | null): string =>
    sample === null ? "" : `M${xOf(viewport, sample).toFixed(1)} 0v${height}`;
  const rest =
    bars(envelope, { from: 0, to: focus.from }) +
    bars(envelope, { from: focus.to, to: envelope.length });

  return (
    <Svg
      testID={testID}
      width={viewport.width}
      height={height}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    >
      {children}
      <Rect {...spanOf(viewport, focus)} height={height} fill={colors[tone]} opacity={0.12} />
      {replaced ? (
        <Path d={bars(take.before, replaced, 0.1, 0.1)} stroke={colors.wave} opacity={0.7} />
      ) : null}
      <Path d={rest} stroke={colors.wave} />
      <Path d={bars(envelope, focus)} stroke={colors[tone]} />
      <Path d={rule(marks.start) + rule(marks.end)} stroke={colors.error} strokeWidth={1.5} />
      <Path d={rule(cursor)} stroke={colors[modeTone]} />
    </Svg>
  );
}
