/** What the recorder says about itself: the counter, what it is doing, and why it stopped. */

import { barHeight, type RecorderView } from "@dictation/audio";
import type { Dictation } from "@dictation/delivery";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { counterTime } from "../../ui/format";
import { Meter } from "../../ui/Meter";
import { Note } from "../../ui/Note";
import { TIGHT_TEXT, Txt } from "../../ui/Txt";
import { MODES, noticeText } from "./wording";

const LEVEL_SECONDS = 0.1;

export function Readout(): ReactNode {
  return (
    <View style={styles.readout}>
      <Counter />
      <View style={styles.state}>
        <PhaseLabel />
        <Level />
      </View>
    </View>
  );
}

function Counter(): ReactNode {
  const { sampleRate } = useRecorder();
  const cursor = useRecorderView((view) => counterTime(view.cursor, sampleRate));
  const duration = useRecorderView((view) => counterTime(view.envelope.length, sampleRate));
  return (
    <View accessible style={styles.counter}>
      <Txt {...TIGHT_TEXT} testID="cursor" kind="figure" style={styles.digits}>
        {cursor}
      </Txt>
      <Txt {...TIGHT_TEXT} kind="detail" color="muted">
        of
      </Txt>
      <Txt {...TIGHT_TEXT} testID="duration" kind="detail" color="muted" style={styles.digits}>
        {duration}
      </Txt>
    </View>
  );
}

function labelOf({ phase, mode, take, cursor, listening }: RecorderView): string {
  if (phase === "starting") return "Starting…";
  if (phase === "saving") return "Saving…";
  if (listening) return "Playing";
  if (!take) return `${MODES[mode].label} mode`;
  const hasAudioAhead = (mode === "insert" ? take.from : cursor) < take.before.length;
  return hasAudioAhead ? MODES[mode].doing : "Recording";
}

function PhaseLabel(): ReactNode {
  const label = useRecorderView(labelOf);
  const tone = useRecorderView(({ mode }) => MODES[mode].tone);
  const isLive = useRecorderView(({ phase }) => phase === "recording");
  return (
    <View style={styles.phase}>
      {isLive && <View style={styles.lamp} />}
      <Txt {...TIGHT_TEXT} testID="phase" kind="label" color={tone} style={styles.shrinking}>
        {label}
      </Txt>
    </View>
  );
}

function Level(): ReactNode {
  const span = LEVEL_SECONDS * useRecorder().sampleRate;
  const level = useRecorderView(({ phase, envelope, cursor }) =>
    phase === "recording" ? barHeight(envelope, cursor / span - 1, span) : 0,
  );
  return <Meter label="Microphone level" fraction={level} tone={level > 0.98 ? "error" : "good"} />;
}

export function RecorderNotice({ kind }: Pick<Dictation, "kind">): ReactNode {
  const recorder = useRecorder();
  const notice = useRecorderView((view) => view.notice);
  return (
    notice && (
      <Note
        tone="caution"
        text={noticeText(notice, kind)}
        onDismiss={() => void recorder.send({ type: "dismissNotice" })}
      />
    )
  );
}

const styles = StyleSheet.create((theme) => ({
  readout: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.space.sm,
    paddingHorizontal: theme.space.sm,
  },
  counter: { flexDirection: "row", alignItems: "baseline", gap: theme.space.xs },
  digits: { fontVariant: ["tabular-nums"] },
  state: { flexBasis: 2.5 * theme.size.touch, flexShrink: 1, gap: theme.space.xs },
  phase: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: theme.space.xs,
  },
  shrinking: { flexShrink: 1 },
  lamp: {
    width: theme.space.md,
    height: theme.space.md,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.error,
  },
}));
