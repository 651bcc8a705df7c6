/** The keys that record. They are red only while the microphone does. */

import { nextTakeReplaces, type RecorderView } from "@dictation/audio";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsEmpty, useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { useSettings } from "../../hooks/useSettings";
import { askForMicrophone } from "../../state/recorder/showRecorder";
import { MODES } from "../../state/recorder/statusWording";
import { reportProblem } from "../../state/session/problems";
import type { Tone } from "../../ui/palette";
import { TIGHT_TEXT, Txt } from "../../ui/Txt";
import { CommandKey, Key, type KeyProps } from "./Key";

/** A thumb drifts while its owner talks, and that must not end the take. */
const THUMB_DRIFT = 1000;

type KeyLook = Pick<KeyProps, "ground" | "ink" | "accessibilityHint">;

function toneOf(view: RecorderView): Tone {
  if (view.phase === "recording") return "error";
  return nextTakeReplaces(view) ? "accent" : MODES[view.mode].tone;
}

export function MainKey(): ReactNode {
  const { pushToTalk } = useSettings();
  const isDenied = useRecorderView((view) => view.isMicrophoneDenied);
  const replaces = useRecorderView(nextTakeReplaces) && !isDenied;
  const AllowedKey = pushToTalk ? HoldKey : RecordKey;
  const Chosen = isDenied ? AllowKey : AllowedKey;
  return (
    <View style={styles.main}>
      <Chosen
        ground={useRecorderView(toneOf)}
        ink="onAccent"
        accessibilityHint={replaces ? "Replaces the selection" : undefined}
      />
      {/* Beside the key and not in it, so that its name stays the one that the author knows. */}
      {replaces && (
        <View aria-hidden style={styles.tagRow}>
          <Txt {...TIGHT_TEXT} kind="caption" color="accent" style={styles.tag}>
            replaces
          </Txt>
        </View>
      )}
    </View>
  );
}

function AllowKey(look: KeyLook): ReactNode {
  return (
    <Key
      {...look}
      label="Open settings"
      caption="Settings"
      icon="microphone-off"
      onPress={() => askForMicrophone().catch(reportProblem)}
    />
  );
}

export function RecordKey(look: KeyLook): ReactNode {
  const isTaking = useRecorderView(({ phase }) => phase === "starting" || phase === "recording");
  const label = isTaking ? "Pause" : "Record";
  return (
    <CommandKey
      label={label}
      icon={isTaking ? "pause" : "microphone"}
      ink={useRecorderView(toneOf)}
      disabled={useRecorderView((view) => view.isMicrophoneDenied)}
      command={{ type: isTaking ? "pause" : "record" }}
      {...look}
    />
  );
}

function HoldKey(look: KeyLook): ReactNode {
  const recorder = useRecorder();
  return (
    <Key
      {...look}
      label="Hold to talk"
      icon="gesture-tap-hold"
      pressRetentionOffset={THUMB_DRIFT}
      cancelable={false}
      onPressIn={() => recorder.send({ type: "record" })}
      onPressOut={() => recorder.send({ type: "pause" })}
      // Without it, a touch browser ends a long press with its own menu.
      onLongPress={() => {}}
    />
  );
}

export function SayAgainKey(): ReactNode {
  const { pushToTalk } = useSettings();
  const isDenied = useRecorderView((view) => view.isMicrophoneDenied);
  const isLeadingIn = useRecorderView(({ phase }) => phase === "leadIn" || phase === "awaitingKey");
  return (
    <CommandKey
      label="Say again"
      accessibilityHint={isLeadingIn ? "Reaches one phrase further back" : undefined}
      icon="repeat-variant"
      ground="accentTint"
      ink="accent"
      grow={1.2}
      disabled={useIsEmpty() || isDenied}
      command={{ type: "sayAgain", waitsForKey: pushToTalk }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  main: { flex: 1.45, flexDirection: "row" },
  tagRow: {
    position: "absolute",
    bottom: -theme.space.sm,
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "none",
  },
  tag: {
    paddingHorizontal: theme.space.xs,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.accent,
    backgroundColor: theme.colors.accentTint,
  },
}));
