import { canReturnToDrafts, type Dictation } from "@dictation/delivery";
import { Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { DeliveryStatus } from "../components/sent/DeliveryStatus";
import { RecognizedText } from "../components/sent/RecognizedText";
import { SentAudio } from "../components/sent/SentAudio";
import { Summary } from "../components/sent/Summary";
import { LeaveTo } from "../components/shell/LeaveTo";
import { useAccount } from "../hooks/useAccount";
import { useAreAllLoaded, useRouteDictation } from "../hooks/useDictations";
import { useTask } from "../hooks/useTask";
import { STATES } from "../state/sending/statusWording";
import { Button } from "../ui/Button";
import { confirm } from "../ui/Confirm";
import { dateAndTime } from "../ui/format";
import { FactRow, Group } from "../ui/Group";
import { Card, Labelled } from "../ui/Layout";
import { Page } from "../ui/Page";

/** A dictation or memo after Send. Nothing that went to the office can be changed here. */
export default function SentDetail(): ReactNode {
  const dictation = useRouteDictation();
  const isLoaded = useAreAllLoaded();
  // Remembered, so that the way back is still known once the dictation is removed.
  const [isMemo, setIsMemo] = useState(false);
  if (dictation?.kind === "memo" && !isMemo) setIsMemo(true);

  if (!dictation) return isLoaded && <LeaveTo tab={isMemo ? "/memos" : "/sent"} />;
  if (dictation.state === "draft") return <LeaveTo tab={isMemo ? "/memos" : "/"} />;
  return <Detail key={dictation.id} dictation={dictation} />;
}

function Detail({ dictation }: { dictation: Dictation }): ReactNode {
  const { drafts, outbox } = useAccount();
  const { id, state, audio, events } = dictation;
  const [busy, run] = useTask();

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: "Remove from this device?",
      message: "Its audio, photos and text are deleted here. The office keeps its copy.",
      action: "Remove",
    });
    if (agreed) await drafts.delete(id);
  }

  return (
    <Page>
      <Stack.Screen options={{ title: dictation.title }} />
      <Card>
        <DeliveryStatus dictation={dictation} />
        {state === "failed" && (
          <Button label="Retry" disabled={busy} onPress={() => run(() => outbox.retry(id))} />
        )}
        {canReturnToDrafts(dictation) && (
          <Button
            look="soft"
            label={dictation.kind === "memo" ? "Take back" : "Back to Drafts"}
            disabled={busy}
            onPress={() => run(() => outbox.returnToDrafts(id))}
          />
        )}
      </Card>
      {dictation.hasText && <RecognizedText dictation={dictation} />}
      {audio && <SentAudio path={audio.path} seconds={dictation.durationMs / 1000} />}
      <Summary dictation={dictation} />
      <Labelled label="History">
        <Group>
          {events.map((event, index) => (
            <FactRow key={index} label={STATES[event.state].label} value={dateAndTime(event.at)} />
          ))}
        </Group>
      </Labelled>
      {state === "done" && (
        <Button look="danger" label="Remove from this device" onPress={() => run(askToRemove)} />
      )}
    </Page>
  );
}
