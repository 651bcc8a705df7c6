import type { Dictation } from "@dictation/delivery";
import { minutesAndSeconds } from "@dictation/protocol";
import { Stack, router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useRecipientName } from "../../hooks/useDelivery";
import { useAreAllLoaded, useDictation, useListIds } from "../../hooks/useDictations";
import { useTask } from "../../hooks/useTask";
import { CardList } from "../../ui/CardList";
import { Tap } from "../../ui/Tap";
import { DeliveryStatus } from "../sent/DeliveryStatus";
import { refreshButton } from "../shell/Header";
import { DictationCard } from "./DictationCard";

/** The list of Sent and of Memos. */
export function SentList({
  list,
  empty,
}: {
  list: "sent" | "memos";
  empty: ReactElement;
}): ReactNode {
  const { outbox, status } = useAccount();
  const ids = useListIds(list);
  const complete = useAreAllLoaded();
  const [refreshing, run] = useTask();

  function refresh(): void {
    outbox.syncNow();
    run(() => status.refresh());
  }

  return (
    <>
      <Stack.Screen options={{ headerRight: refreshButton(refreshing, refresh) }} />
      <CardList
        ids={ids}
        Row={SentRow}
        empty={complete ? empty : null}
        refreshing={refreshing}
        onRefresh={refresh}
      />
    </>
  );
}

function SentRow({ id }: { id: string }): ReactNode {
  const dictation = useDictation(id);
  return dictation ? <SentCard dictation={dictation} /> : null;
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
