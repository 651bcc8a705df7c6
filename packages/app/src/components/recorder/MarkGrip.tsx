import type { Marks } from "@dictation/audio";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { useRecorder } from "../../hooks/useRecorder";
import { Icon } from "../../ui/Icon";
import { useDrag, sliderProps } from "./gestures";
import { BAR_PITCH, xOf, type Viewport } from "./waveShapes";

const NUDGE_SECONDS = 0.1;

/** The handle of a mark. The start's is at the top and the end's at the bottom, so they never overlap. */
export function MarkGrip({
  edge,
  at,
  viewport,
}: {
  edge: keyof Marks;
  at: number;
  viewport: Viewport;
}): ReactNode {
  const recorder = useRecorder();
  // Counted from the marks at the first touch, since they swap when one is dragged past the other.
  const grabbed = useRef({ marks: recorder.view.marks, x: 0 });

  function move(marks: Marks, samples: number): void {
    void recorder.send({
      type: "setMarks",
      marks: { ...marks, [edge]: (marks[edge] ?? 0) + samples },
    });
  }

  const drag = useDrag({
    minDistance: 1,
    onBegin: ({ absoluteX }) => {
      grabbed.current = { marks: recorder.view.marks, x: absoluteX };
    },
    onUpdate: ({ absoluteX }) =>
      move(
        grabbed.current.marks,
        ((absoluteX - grabbed.current.x) / BAR_PITCH) * viewport.samplesPerBar,
      ),
  });

  return (
    <GestureDetector gesture={drag}>
      <View
        {...sliderProps(
          edge === "start" ? "Start of the cut" : "End of the cut",
          recorder,
          at,
          (direction) => move(recorder.view.marks, direction * NUDGE_SECONDS * recorder.sampleRate),
        )}
        style={[styles.target, styles[edge], { left: xOf(viewport, at) }]}
      >
        <View style={styles.knob}>
          <Icon name="arrow-left-right" color="onAccent" size={16} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: {
    position: "absolute",
    width: theme.size.touch,
    height: theme.size.touch,
    marginLeft: -theme.size.touch / 2,
    alignItems: "center",
  },
  start: { top: 0 },
  end: { bottom: 0, justifyContent: "flex-end" },
  knob: {
    margin: theme.space.xs,
    padding: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
  },
}));
