import type { Dictation } from "@dictation/delivery";
import { minutesAndSeconds } from "@dictation/protocol";
import { Stack, router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useRecipientName } from "../../hooks/useDelivery";
import { useDictation } from "../../hooks/useDictations";
import { useTask } from "../../hooks/useTask";
import { Tap } from "../../ui/Tap";
import { DeliveryStatus } from "../sent/DeliveryStatus";
import { refreshButton } from "../shell/Header";
import { DictationCard } from "./DictationCard";
import { DraftRow } from "./DraftRow";
import { PagedCardList } from "./PagedCardList";
import { UnreadableRow } from "./UnreadableRow";

/** More than a screen shows when the list is pulled down. */
const TOP_ROWS = 10;

/** The list of Sent and of Memos. */
export function SentList({
  list,
  leadingIds,
  empty,
}: {
  list: "sent" | "memos";
  /** Drafts to show above what was sent. */
  leadingIds?: string[];
  empty: ReactElement;
}): ReactNode {
  const { dictations, outbox, status } = useAccount();
  const [refreshing, run] = useTask("office");

  function refresh(): void {
    outbox.syncNow();
    run(() => status.refresh(dictations.loaded.watchIds(list).slice(0, TOP_ROWS)));
  }

  return (
    <>
      <Stack.Screen options={{ headerRight: refreshButton(refreshing, refresh) }} />
      <PagedCardList
        list={list}
        leadingIds={leadingIds}
        Row={SentRow}
        empty={empty}
        refreshing={refreshing}
        onRefresh={refresh}
      />
    </>
  );
}

function SentRow({ id }: { id: string }): ReactNode {
  const dictation = useDictation(id);
  if (!dictation) return <UnreadableRow id={id} />;
  return dictation.state === "draft" ? <DraftRow id={id} /> : <SentCard dictation={dictation} />;
}

function SentCard({ dictation }: { dictation: Dictation }): ReactNode {
  const facts = [useRecipientName(dictation), minutesAndSeconds(dictation.durationMs / 1000)];
  return (
    <Tap testID="sent-row" onPress={() => router.navigate(`/dictation/${dictation.id}`)}>
      <DictationCard
        dictation={dictation}
        facts={facts}
        edge={dictation.state === "failed" ? "error" : "line"}
      >
        <DeliveryStatus dictation={dictation} />
      </DictationCard>
    </Tap>
  );
}
