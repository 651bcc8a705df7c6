import { useEffect, useRef, useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { GestureDetector, useCompetingGestures } from "react-native-gesture-handler";
import { Path, Text as SvgText } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { counterTime } from "../../ui/format";
import { useDrag, usePinch, sliderProps } from "./gestures";
import { MarkGrip } from "./MarkGrip";
import { WavePicture } from "./WavePicture";
import { BAR_PITCH, joinsPath, ticksIn, xOf } from "./waveShapes";

/** How far from the middle the cursor travels during a take, as a share of the width. */
const TAKE_LEAD = 0.25;
const EASE_PER_FRAME = 0.8;

interface WaveformProps {
  width: number;
  height: number;
  samplesPerBar: number;
  /** Above 1 zooms in. */
  onZoom(factor: number): void;
}

/** The recording around the cursor. It scrolls under one finger and zooms under two. */
export function Waveform({ onZoom, ...box }: WaveformProps): ReactNode {
  const recorder = useRecorder();
  const lastX = useRef(0);
  const scrub = useDrag({
    maxPointers: 1,
    minDistance: 4,
    onBegin: ({ absoluteX }) => {
      lastX.current = absoluteX;
    },
    onActivate: () => void recorder.send({ type: "hold", direction: 0 }),
    onUpdate: ({ absoluteX }) => {
      void recorder.send({
        type: "shift",
        by: ((lastX.current - absoluteX) / BAR_PITCH) * box.samplesPerBar,
      });
      lastX.current = absoluteX;
    },
    onDeactivate: () => void recorder.send({ type: "release" }),
  });
  const pinch = usePinch({
    onUpdate: ({ scaleChange }) => onZoom(scaleChange),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(pinch, scrub)}>
      <View style={styles.box}>{box.width > 0 && <MovingWave {...box} />}</View>
    </GestureDetector>
  );
}

function MovingWave({ width, height, samplesPerBar }: Omit<WaveformProps, "onZoom">): ReactNode {
  const recorder = useRecorder();
  const view = useRecorderView((all) => all);
  const { colors, type, space } = useUnistyles().theme;
  const { cursor, take, marks } = view;
  // A take first pushes the cursor along a still picture, which shows the tail moving or going.
  const lead = useEasedBack(
    take && Math.min(width * TAKE_LEAD, ((cursor - take.placement.at) / samplesPerBar) * BAR_PITCH),
  );
  const viewport = {
    from: cursor - ((width / 2 + lead) / BAR_PITCH) * samplesPerBar,
    samplesPerBar,
    width,
  };
  const isInView = (at: number | null): at is number =>
    at !== null && Math.abs(xOf(viewport, at) - width / 2) < width;

  return (
    <>
      <View
        {...sliderProps(
          "Position",
          recorder,
          cursor,
          (direction) => void recorder.send({ type: "skip", direction }),
        )}
      >
        <WavePicture
          testID="waveform"
          view={view}
          viewport={viewport}
          height={height}
          labelRoom={space.lg}
        >
          {/* Where the author only paused and went on. The overview leaves these out. */}
          <Path
            d={joinsPath(view.envelope.joins, viewport, `v${height - space.lg}`)}
            stroke={colors.wave}
            strokeWidth={1}
            strokeDasharray="2 4"
          />
          {ticksIn(viewport, view.envelope.length, recorder.sampleRate).map((tick) => (
            <SvgText
              key={tick}
              x={xOf(viewport, tick) + space.xs}
              y={height - space.xs}
              fill={colors.muted}
              fontSize={type.caption.fontSize}
              fontFamily={Platform.OS === "web" ? "-apple-system, Roboto, sans-serif" : undefined}
            >
              {counterTime(tick, recorder.sampleRate).replace(".0", "")}
            </SvgText>
          ))}
        </WavePicture>
      </View>
      {isInView(marks.start) && <MarkGrip edge="start" at={marks.start} viewport={viewport} />}
      {isInView(marks.end) && <MarkGrip edge="end" at={marks.end} viewport={viewport} />}
    </>
  );
}

/** Follows `value`, and glides to 0 once it is null. */
function useEasedBack(value: number | null): number {
  const [eased, setEased] = useState(0);
  if (value !== null && value !== eased) setEased(value);
  useEffect(() => {
    if (value !== null || eased === 0) return;
    const frame = requestAnimationFrame(() => setEased(Math.floor(eased * EASE_PER_FRAME)));
    return () => cancelAnimationFrame(frame);
  }, [value, eased]);
  return eased;
}

const styles = StyleSheet.create({ box: { position: "absolute", inset: 0, overflow: "hidden" } });
