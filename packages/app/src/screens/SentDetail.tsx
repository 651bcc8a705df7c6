import { canReturnToDrafts } from "@dictation/delivery";
import type { Dictation } from "@dictation/protocol";
import { useValue } from "@legendapp/state/react";
import { Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { confirm } from "../components/Confirm";
import { DeliveryStatus } from "../components/DeliveryStatus";
import { FactRow, Group } from "../components/Group";
import { Card, Labelled } from "../components/Layout";
import { LeaveTo } from "../components/LeaveTo";
import { Page } from "../components/Page";
import { RecognizedText } from "../components/RecognizedText";
import { SentAudio } from "../components/SentAudio";
import { Summary } from "../components/Summary";
import { useAccount, useRouteDictation } from "../state/hooks";
import { deleteDictation } from "../state/recordings";
import { STATES } from "../state/statusRules";
import { useTask } from "../state/useTask";
import { dateAndTime } from "../ui/format";

/** A dictation or memo after Send. Nothing that went to the office can be changed here. */
export default function SentDetail(): ReactNode {
  const dictation = useRouteDictation();
  const isLoaded = useValue(useAccount().library.complete$);
  // Remembered, so that the way back is still known once the dictation is removed.
  const [isMemo, setIsMemo] = useState(false);
  if (dictation?.kind === "memo" && !isMemo) setIsMemo(true);

  if (!dictation) return isLoaded && <LeaveTo tab={isMemo ? "/memos" : "/sent"} />;
  if (dictation.state === "draft") return <LeaveTo tab={isMemo ? "/memos" : "/"} />;
  return <Detail key={dictation.id} dictation={dictation} />;
}

function Detail({ dictation }: { dictation: Dictation }): ReactNode {
  const { library, outbox } = useAccount();
  const { id, state, audio, events } = dictation;
  const [busy, run] = useTask();

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: "Remove from this device?",
      message: "Its audio, photos and text are deleted here. The office keeps its copy.",
      action: "Remove",
    });
    if (agreed) await deleteDictation(library, id);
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
