import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Rect } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { useDrag, useSize } from "./gestures";
import { WavePicture } from "./WavePicture";
import { BAR_PITCH, spanOf } from "./waveShapes";

const STRIP_HEIGHT = 28;
/** Room for the cursor at either end. */
const MARGIN = 2;

/** The whole recording in one strip. A touch goes there. `shown` is how many samples the waveform shows. */
export function Overview({ shown }: { shown: number }): ReactNode {
  const recorder = useRecorder();
  const [{ width }, onLayout] = useSize();

  function seek({ x }: { x: number }): void {
    void recorder.send({
      type: "seek",
      to: ((x - MARGIN) / (width - 2 * MARGIN)) * recorder.view.envelope.length,
    });
  }

  const touch = useDrag({
    minDistance: 1,
    onBegin: (event) => {
      void recorder.send({ type: "hold", direction: 0 });
      seek(event);
    },
    onUpdate: seek,
    onFinalize: () => void recorder.send({ type: "release" }),
  });

  return (
    <View style={styles.room}>
      <GestureDetector gesture={touch}>
        <View aria-hidden testID="overview" onLayout={onLayout} style={styles.target}>
          {width > 0 && <Strip width={width} shown={shown} />}
        </View>
      </GestureDetector>
    </View>
  );
}

function Strip({ width, shown }: { width: number; shown: number }): ReactNode {
  const view = useRecorderView((all) => all);
  const { colors, space } = useUnistyles().theme;
  const samplesPerPoint = Math.max(1, view.envelope.length / (width - 2 * MARGIN));
  const viewport = {
    from: -MARGIN * samplesPerPoint,
    samplesPerBar: BAR_PITCH * samplesPerPoint,
    width,
  };
  return (
    <WavePicture view={view} viewport={viewport} height={STRIP_HEIGHT}>
      <Rect
        {...spanOf(viewport, { from: view.cursor - shown / 2, to: view.cursor + shown / 2 })}
        height={STRIP_HEIGHT}
        rx={space.xs}
        fill={colors.well}
      />
    </WavePicture>
  );
}

const styles = StyleSheet.create((theme) => ({
  room: { flex: 4 },
  target: { height: theme.size.touch, justifyContent: "center", overflow: "hidden" },
}));
