import { selectionOf, type Envelope, type Range, type RecorderView } from "@dictation/audio";
import type { PropsWithChildren, ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import { BAR_WIDTH, barsPath, joinsPath, spanOf, xOf, type Viewport } from "./waveShapes";

const NOWHERE: Range = { from: 0, to: 0 };
const TINT = 0.16;

interface WavePictureProps extends PropsWithChildren {
  view: RecorderView;
  viewport: Viewport;
  height: number;
  /** How much of the height, at the bottom, the bars leave free. */
  labelRoom?: number;
  testID?: string;
}

/** Draws a stretch of the recording with its selection, joins and cursor, for the waveform and the overview. */
export function WavePicture({
  view,
  viewport,
  height,
  labelRoom = 0,
  testID,
  children,
}: WavePictureProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const { envelope, cursor, take, marks, mishaps } = view;
  const selection = selectionOf(view) ?? NOWHERE;
  const focus = take ? { from: take.placement.at, to: cursor } : selection;
  const ink = take ? colors.error : colors.accent;

  const room = height - labelRoom;
  const bars = (of: Envelope, range: Range, y = 0.5, reach = 0.45): string =>
    barsPath(of, viewport, range, Math.round(y * room), reach * room);
  const rule = (sample: number | null): string =>
    sample === null ? "" : `M${xOf(viewport, sample).toFixed(1)} 0v${height}`;
  const pin = `h4l-3.5 5V${room}h-1V5l-3.5 -5z`;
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
      <Rect {...spanOf(viewport, selection)} height={height} fill={ink} opacity={TINT} />
      {!take &&
        mishaps.missing.map((range) => (
          <Rect
            key={range.from}
            {...spanOf(viewport, range)}
            height={height}
            fill={colors.caution}
            stroke={colors.caution}
            opacity={2 * TINT}
          />
        ))}
      {/* While overwriting, the audio that is giving way is drawn small and pale above the new. */}
      {take?.placement.mode === "overwrite" && (
        <Path
          d={bars(take.before, { ...focus, to: Math.min(cursor, take.before.length) }, 0.1, 0.1)}
          stroke={colors.wave}
          opacity={0.7}
        />
      )}
      <Path d={rest} stroke={colors.wave} />
      <Path d={bars(envelope, focus)} stroke={ink} />
      <Path d={joinsPath(envelope.corrections, viewport, pin)} fill={colors.notice} />
      <Path d={rule(marks.start) + rule(marks.end)} stroke={colors.accent} strokeWidth={1.5} />
      <Path d={rule(cursor)} stroke={take ? colors.error : colors.text} strokeWidth={2} />
    </Svg>
  );
}
