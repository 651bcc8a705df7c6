/** The counter, and beside it the mode or the reason why nothing can be recorded. */

import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { MODES } from "../../state/recorder/statusWording";
import { counterTime } from "../../ui/format";
import { Segments } from "../../ui/Segments";
import { TIGHT_TEXT, Txt } from "../../ui/Txt";

export function Readout(): ReactNode {
  const isDenied = useRecorderView((view) => view.isMicrophoneDenied);
  return (
    <View style={styles.readout}>
      <Counter />
      <View style={styles.side}>{isDenied ? <Denial /> : <Modes />}</View>
    </View>
  );
}

function Counter(): ReactNode {
  const { sampleRate } = useRecorder();
  const cursor = useRecorderView((view) => counterTime(view.cursor, sampleRate));
  const duration = useRecorderView((view) => counterTime(view.envelope.length, sampleRate));
  return (
    <View accessible style={styles.counter}>
      <Txt {...TIGHT_TEXT} testID="cursor" kind="figure" style={[styles.digits, styles.cursor]}>
        {cursor}
      </Txt>
      <Txt {...TIGHT_TEXT} kind="caption" color="muted" style={styles.digits}>
        of{" "}
        <Txt testID="duration" kind="caption" color="muted">
          {duration}
        </Txt>
      </Txt>
    </View>
  );
}

function Modes(): ReactNode {
  const recorder = useRecorder();
  return (
    <Segments
      label="Mode"
      options={Object.values(MODES)}
      value={useRecorderView((view) => view.mode)}
      onChange={(mode) => void recorder.send({ type: "mode", mode })}
    />
  );
}

function Denial(): ReactNode {
  return (
    <View role="alert" style={styles.denial}>
      <Txt {...TIGHT_TEXT} numberOfLines={2} kind="caption" color="caution">
        Microphone access is off
      </Txt>
      <Txt {...TIGHT_TEXT} kind="caption">
        Allow it to dictate.
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  readout: { flexDirection: "row", alignItems: "center", paddingLeft: theme.space.sm },
  counter: { flex: 1 },
  digits: { fontVariant: ["tabular-nums"] },
  cursor: { lineHeight: theme.space.xxl },
  side: { width: 4 * theme.size.touch },
  denial: {
    justifyContent: "center",
    minHeight: theme.size.touch,
    paddingHorizontal: theme.space.sm,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.cautionTint,
  },
}));
