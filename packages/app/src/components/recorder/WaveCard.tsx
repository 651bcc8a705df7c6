import { voiceLevel } from "@dictation/audio";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRecorderView } from "../../hooks/useRecorder";
import { phaseText } from "../../state/recorder/statusWording";
import { Meter } from "../../ui/Meter";
import { TIGHT_TEXT, Txt } from "../../ui/Txt";
import { CommandKey } from "./Key";
import { Overview } from "./Overview";

interface WaveCardProps extends PropsWithChildren {
  /** How many samples the waveform shows. */
  shown?: number;
  /** A key at the end of the overview's row. */
  action?: ReactNode;
}

/** What the recorder is doing, over the waveform if there is one, over the overview. */
export function WaveCard({ shown = 0, action, children }: WaveCardProps): ReactNode {
  return (
    <View style={styles.card}>
      <PhaseLine />
      {children}
      <View style={styles.strip}>
        <CommandKey
          label="Jump to start"
          caption="Start"
          icon="page-first"
          command={{ type: "jump", direction: -1 }}
        />
        <Overview shown={shown} />
        <CommandKey
          label="Jump to end"
          caption="End"
          icon="page-last"
          command={{ type: "jump", direction: 1 }}
        />
        {action}
      </View>
    </View>
  );
}

function PhaseLine(): ReactNode {
  const isLive = useRecorderView(({ phase }) => phase === "recording");
  return (
    <View style={styles.phase}>
      {isLive && <View style={styles.lamp} />}
      <Txt
        {...TIGHT_TEXT}
        testID="phase"
        kind="label"
        color={isLive ? "error" : "muted"}
        style={styles.words}
      >
        {useRecorderView(phaseText)}
      </Txt>
      {isLive && <Level />}
    </View>
  );
}

function Level(): ReactNode {
  const level = useRecorderView(({ envelope, cursor }) => voiceLevel(envelope, cursor));
  const isTooLoud = useRecorderView(({ notice }) => notice === "clipping");
  return (
    <View style={styles.level}>
      <Meter label="Microphone level" fraction={level} tone={isTooLoud ? "caution" : "good"} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.line,
    backgroundColor: theme.colors.card,
  },
  phase: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    paddingTop: theme.space.xs,
    paddingHorizontal: theme.space.md,
  },
  words: { flexShrink: 1 },
  level: { flex: 1 },
  lamp: {
    width: theme.space.md,
    height: theme.space.md,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.error,
  },
  strip: { flexDirection: "row", alignItems: "center" },
}));
