import type { Dictation } from "@dictation/delivery";
import { Stack, router, useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DraftBar } from "../components/recorder/DraftBar";
import { CutKeys, ModeKeys, PreviewKeys } from "../components/recorder/EditKeys";
import { KeyCard } from "../components/recorder/Key";
import { Readout, RecorderNotice } from "../components/recorder/Readout";
import { MainKeys, StepKeys } from "../components/recorder/TransportKeys";
import { WaveCard } from "../components/recorder/WaveCard";
import { MicrophoneDenied } from "../components/shell/Denied";
import { HeaderAction } from "../components/shell/Header";
import { LeaveTo } from "../components/shell/LeaveTo";
import { useRouteDictation } from "../hooks/useDictations";
import { RecorderContext, useMicrophoneDenied, useOpenRecorder } from "../hooks/useRecorder";
import { titleOf } from "../state/dictations/labels";

export default function Recorder(): ReactNode {
  const draft = useRouteDictation();
  return draft?.state === "draft" ? (
    <DraftRecorder key={draft.id} draft={draft} />
  ) : (
    <LeaveTo tab="/" />
  );
}

function DraftRecorder({ draft }: { draft: Dictation }): ReactNode {
  const recorder = useOpenRecorder(draft.id);
  const denied = useMicrophoneDenied();
  // The screen stays mounted under Details and Send, where the microphone must not run on.
  useFocusEffect(useCallback(() => () => void recorder?.send({ type: "leave" }), [recorder]));

  async function openSummary(): Promise<void> {
    await recorder?.send({ type: "leave" });
    router.navigate(`/draft/${draft.id}/send`);
  }

  return (
    <View style={styles.screen}>
      <Stack.Screen
        options={{
          title: titleOf(draft),
          headerRight: () => <HeaderAction label="Send" onPress={openSummary} />,
        }}
      />
      <DraftBar draft={draft} />
      {recorder && (
        <RecorderContext value={recorder}>
          <Readout />
          <View style={styles.wave}>
            <WaveCard blankText={denied ? "Nothing recorded yet." : "Tap Record and speak."} />
            <View style={styles.notice}>
              <RecorderNotice kind={draft.kind} />
            </View>
          </View>
          {denied ? (
            <MicrophoneDenied />
          ) : (
            <KeyCard>
              <PreviewKeys />
              <CutKeys />
              <ModeKeys />
              <StepKeys />
              <MainKeys />
            </KeyCard>
          )}
        </RecorderContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    paddingBottom: theme.space.sm + runtime.insets.bottom,
  },
  wave: { flex: 1, marginBottom: theme.space.xs },
  notice: {
    position: "absolute",
    top: theme.space.xs,
    left: theme.space.xs,
    right: theme.space.xs,
  },
}));
