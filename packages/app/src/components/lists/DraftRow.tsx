import type { Dictation } from "@dictation/delivery";
import { minutesAndSeconds } from "@dictation/protocol";
import { router } from "expo-router";
import { useRef, type ReactNode } from "react";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "../../hooks/useAccount";
import { useDictation } from "../../hooks/useDictations";
import { useTask } from "../../hooks/useTask";
import { titleOf } from "../../state/dictations/labels";
import { Chip } from "../../ui/Chip";
import { confirm } from "../../ui/Confirm";
import { Icon } from "../../ui/Icon";
import { Line } from "../../ui/Layout";
import { Tap } from "../../ui/Tap";
import { DictationCard, TimeOfDay } from "./DictationCard";
import { UnreadableRow } from "./UnreadableRow";

export function DraftRow({ id }: { id: string }): ReactNode {
  const draft = useDictation(id);
  return draft ? <SwipeableDraft draft={draft} /> : <UnreadableRow id={id} />;
}

function SwipeableDraft({ draft }: { draft: Dictation }): ReactNode {
  const { drafts } = useAccount();
  const row = useRef<SwipeableMethods>(null);
  // A mouse that swipes also clicks when it lets go.
  const isSwiped = useRef(false);
  const [, run] = useTask();

  const askToDelete = (): void =>
    run(async () => {
      const agreed = await confirm({
        title: `Delete “${titleOf(draft)}”?`,
        message: "Its recording and photos are deleted too. This cannot be undone.",
        action: "Delete",
      });
      row.current?.close();
      if (agreed) await drafts.delete(draft.id);
    });

  return (
    <Swipeable
      ref={row}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableWillOpen={askToDelete}
      renderRightActions={() => (
        <Tap aria-label="Delete draft" onPress={askToDelete} style={styles.delete}>
          <Icon name="trash-can-outline" color="error" />
        </Tap>
      )}
    >
      <Tap
        onPress={() => isSwiped.current || router.navigate(`/draft/${draft.id}`)}
        accessibilityActions={[{ name: "delete", label: "Delete draft" }]}
        onAccessibilityAction={askToDelete}
      >
        <DictationCard
          dictation={draft}
          facts={[draft.kind === "memo" ? "Not sent yet" : draft.templateName]}
          edge={draft.recovered ? "caution" : "line"}
        >
          <Line wrap>
            <Chip
              label={minutesAndSeconds(draft.durationMs / 1000)}
              tone="accent"
              icon="waveform"
            />
            {draft.recovered && <Chip label="Recording recovered" tone="caution" />}
            <TimeOfDay at={draft.updatedAt} />
          </Line>
        </DictationCard>
      </Tap>
    </Swipeable>
  );
}

const styles = StyleSheet.create((theme) => ({
  delete: {
    width: 2 * theme.size.touch,
    alignItems: "center",
    marginLeft: theme.space.sm,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.errorTint,
  },
}));
