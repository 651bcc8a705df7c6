import { LIMITS } from "@dictation/protocol";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "../../hooks/useAccount";
import { useDictation } from "../../hooks/useDictations";
import { useIsEmpty } from "../../hooks/useRecorder";
import { useTask } from "../../hooks/useTask";
import { useSize } from "./gestures";
import { Key } from "./Key";
import { KeyCard } from "./KeyCard";
import { MessageRow } from "./MessageRow";
import { OpenRecorder } from "./OpenRecorder";
import { Readout } from "./Readout";
import { WaveCard } from "./WaveCard";

/** The recorder without its waveform. It keeps its room between one memo and the next. */
export function MemoRecorder({ id }: { id?: string }): ReactNode {
  const [{ height }, onLayout] = useSize();
  // Native tabs all stay mounted, and a hidden tab must not hold the microphone.
  const isFocused = useIsFocused();
  return (
    <View onLayout={onLayout} style={styles.recorder(height)}>
      {id && isFocused ? <Controls id={id} /> : null}
    </View>
  );
}

function Controls({ id }: { id: string }): ReactNode {
  const isLongEnough = (useDictation(id)?.durationMs ?? 0) > LIMITS.shortestAudioMs;
  return (
    <OpenRecorder id={id}>
      <Readout />
      {/* Made anew once there is enough to send, which takes its "too short" away. */}
      <WaveCard action={<SendKey key={String(isLongEnough)} id={id} />} />
      <MessageRow kind="memo" />
      <KeyCard />
    </OpenRecorder>
  );
}

function SendKey({ id }: { id: string }): ReactNode {
  const { drafts } = useAccount();
  const [, run] = useTask();
  return (
    <Key
      label="Send memo"
      caption="Send"
      icon="send"
      ink="accent"
      disabled={useIsEmpty()}
      onPress={() => run(() => drafts.send(id, []))}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  recorder: (minHeight: number) => ({ minHeight, gap: theme.space.xs }),
}));
