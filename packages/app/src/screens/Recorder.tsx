import { Stack, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DraftBar } from "../components/recorder/DraftBar";
import { DraftControls } from "../components/recorder/DraftControls";
import { OpenRecorder } from "../components/recorder/OpenRecorder";
import { HeaderAction } from "../components/shell/Header";
import { LeaveTo } from "../components/shell/LeaveTo";
import { useRouteDictation } from "../hooks/useDictations";
import { titleOf } from "../state/dictations/labels";
import { isTall } from "../ui/theme";

export default function Recorder(): ReactNode {
  const draft = useRouteDictation();
  if (draft?.state !== "draft") return <LeaveTo tab="/" />;
  const { id } = draft;
  return (
    <View style={styles.screen}>
      <Stack.Screen
        options={{
          title: titleOf(draft),
          headerRight: () => (
            <HeaderAction label="Send" onPress={() => router.navigate(`/draft/${id}/send`)} />
          ),
        }}
      />
      <DraftBar draft={draft} />
      <OpenRecorder id={id}>
        <DraftControls kind={draft.kind} />
      </OpenRecorder>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    gap: isTall(runtime.screen) ? theme.space.sm : theme.space.xxs,
    paddingHorizontal: theme.space.sm,
    paddingBottom:
      (isTall(runtime.screen) ? theme.space.sm : theme.space.xs) + runtime.insets.bottom,
  },
}));
