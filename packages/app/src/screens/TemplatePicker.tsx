import { VOCABULARY_NAMES } from "@dictation/protocol";
import { Stack, router } from "expo-router";
import type { ReactNode } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { refreshButton } from "../components/shell/Header";
import { useLinked } from "../hooks/useAccount";
import { useTask } from "../hooks/useTask";
import type { DraftSource } from "../state/dictations/emptyDraft";
import { recipientName } from "../state/dictations/labels";
import { refreshPairing } from "../state/session/link";
import { Card } from "../ui/Layout";
import { Tap } from "../ui/Tap";
import { Txt } from "../ui/Txt";

export default function TemplatePicker(): ReactNode {
  const {
    account,
    pairing: { templates, profile },
  } = useLinked();
  const [refreshing, runRefresh] = useTask("office");
  const [, runChoice] = useTask();

  const refresh = (): void => runRefresh(() => refreshPairing(account));
  const choose = (source: DraftSource): void =>
    runChoice(async () => router.replace(`/draft/${await account.drafts.create(source)}`));

  return (
    <ScrollView
      nestedScrollEnabled
      contentInsetAdjustmentBehavior="automatic"
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
    >
      <Stack.Screen options={{ headerRight: refreshButton(refreshing, refresh) }} />
      <View style={styles.list}>
        {templates.map((template) => (
          <Option
            key={template.id}
            name={template.name}
            facts={`${recipientName(profile.recipients, template.defaultRecipientId)} · Vocabulary: ${VOCABULARY_NAMES[template.defaultVocabulary]}`}
            onPress={() => choose(template)}
          />
        ))}
        {templates.length === 0 && (
          <Option
            name="Blank dictation"
            facts="Your office has no templates for you."
            onPress={() => choose("blank")}
          />
        )}
      </View>
    </ScrollView>
  );
}

function Option({
  name,
  facts,
  onPress,
}: {
  name: string;
  facts: string;
  onPress(): void;
}): ReactNode {
  return (
    <Tap onPress={onPress}>
      <Card>
        <Txt kind="title">{name}</Txt>
        <Txt kind="detail" color="muted">
          {facts}
        </Txt>
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  list: {
    gap: theme.space.md,
    padding: theme.space.lg,
    paddingBottom: theme.space.lg + runtime.insets.bottom,
  },
}));
