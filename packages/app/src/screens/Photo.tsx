import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Picture } from "../components/details/Photos";
import { goBack } from "../components/shell/Header";
import { useAccount } from "../hooks/useAccount";
import { useRouteDictation } from "../hooks/useDictations";
import { useTask } from "../hooks/useTask";
import { Button } from "../ui/Button";
import { confirm } from "../ui/Confirm";

export default function Photo(): ReactNode {
  const { photos } = useAccount();
  const dictation = useRouteDictation();
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const [, run] = useTask();
  const photo = dictation?.attachments.find(({ id }) => id === photoId);
  if (!dictation || !photo) return null;
  const { id, attachments, state } = dictation;
  const title = `Photo ${attachments.indexOf(photo) + 1} of ${attachments.length}`;

  const askToDelete = (): void =>
    run(async () => {
      const agreed = await confirm({
        title: "Delete this photo?",
        message: "It is removed from this dictation.",
        action: "Delete",
      });
      if (agreed) await photos.remove(id, photo).then(goBack);
    });

  return (
    <View style={styles.screen}>
      <Stack.Screen options={{ title }} />
      <Picture accessible aria-label={title} photo={photo} resizeMode="contain" />
      {state === "draft" && (
        <Button look="danger" icon="trash-can-outline" label="Delete" onPress={askToDelete} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    justifyContent: "flex-end",
    gap: theme.space.sm,
    padding: theme.space.sm,
    paddingBottom: theme.space.sm + runtime.insets.bottom,
  },
}));
