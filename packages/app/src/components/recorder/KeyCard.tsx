/** The raised card under the thumb. No key in it ever moves, and each has room for its word in large text. */

import type { Direction } from "@dictation/audio";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { useSettings } from "../../hooks/useSettings";
import { isTall } from "../../ui/theme";
import { CommandKey, KeyRow, type KeyProps } from "./Key";
import { MainKey, RecordKey, SayAgainKey } from "./MicrophoneKeys";

const HOLD_MS = 350;

export function KeyCard(): ReactNode {
  const { pushToTalk } = useSettings();
  return (
    <View testID="keys" style={styles.card}>
      <KeyRow>
        <CommandKey
          label="Previous pause"
          caption={"Previous\npause"}
          grow={1.25}
          icon="chevron-double-left"
          command={{ type: "stepPause", direction: -1 }}
        />
        <CommandKey
          label="Next pause"
          caption={"Next\npause"}
          icon="chevron-double-right"
          command={{ type: "stepPause", direction: 1 }}
        />
        <CommandKey
          label="Mark start"
          caption={"Mark\nstart"}
          icon="contain-start"
          command={{ type: "mark", edge: "start" }}
        />
        <CutKey />
        <UndoKey />
        {pushToTalk && <RecordKey />}
      </KeyRow>
      <KeyRow>
        <WindKey
          direction={-1}
          label="Rewind 5 seconds"
          caption="Rewind"
          grow={1.15}
          icon="rewind-5"
        />
        <PlayKey />
        <MainKey />
        <SayAgainKey />
        <WindKey
          direction={1}
          label="Forward 5 seconds"
          caption="Forward"
          grow={1.25}
          icon="fast-forward-5"
        />
      </KeyRow>
    </View>
  );
}

function CutKey(): ReactNode {
  const label = useRecorderView(({ marks: { start, end } }) => {
    if (end !== null) return "Cut";
    return start === null ? "Cut phrase" : "Cut to end";
  });
  return (
    <CommandKey
      label={label}
      caption={label.replace(" ", "\n")}
      icon="content-cut"
      command={{ type: "cut" }}
    />
  );
}

function UndoKey(): ReactNode {
  // Undo during a take ends it and takes it back.
  const canUndo = useRecorderView((view) => view.canUndo || view.take !== null);
  return <CommandKey label="Undo" icon="undo" disabled={!canUndo} command={{ type: "undo" }} />;
}

function PlayKey(): ReactNode {
  const isOn = useRecorderView(
    ({ listening, phase }) => listening || phase === "leadIn" || phase === "awaitingKey",
  );
  return (
    <CommandKey
      ground="well"
      grow={0.9}
      label={isOn ? "Stop" : "Play"}
      icon={isOn ? "stop" : "play"}
      command={{ type: isOn ? "stop" : "play" }}
    />
  );
}

function WindKey({ direction, ...key }: KeyProps & { direction: Direction }): ReactNode {
  const recorder = useRecorder();
  return (
    <CommandKey
      {...key}
      ground="well"
      command={{ type: "skip", direction }}
      accessibilityHint="Hold to wind on"
      delayLongPress={HOLD_MS}
      // An overwrite must not run on while the key waits to see whether it is held.
      onPressIn={() => recorder.send({ type: "pause" })}
      onLongPress={() => recorder.send({ type: "hold", direction })}
      onPressOut={() => recorder.send({ type: "release" })}
    />
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  card: {
    gap: theme.space.xs,
    padding: isTall(runtime.screen) ? theme.space.sm : theme.space.xs,
    borderRadius: theme.radius.group - (isTall(runtime.screen) ? 0 : theme.space.xs),
    borderWidth: 1,
    borderColor: theme.colors.line,
    backgroundColor: theme.colors.card,
  },
}));
