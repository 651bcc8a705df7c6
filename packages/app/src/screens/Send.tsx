import { checkSend } from "@dictation/delivery";
import { isInQueue, type Dictation } from "@dictation/protocol";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { DeliveryStatus } from "../components/DeliveryStatus";
import { LeaveTo } from "../components/LeaveTo";
import { Note } from "../components/Note";
import { Page } from "../components/Page";
import { Summary } from "../components/Summary";
import { sendDraft } from "../state/drafts";
import { useActivity, useLinked, useRouteDictation } from "../state/hooks";
import { useNow } from "../state/useNow";
import { useTask } from "../state/useTask";

export default function Send(): ReactNode {
  const dictation = useRouteDictation();
  if (!dictation) return <LeaveTo tab="/" />;
  return dictation.state === "draft" ? (
    <Review draft={dictation} />
  ) : (
    <Progress dictation={dictation} />
  );
}

function Review({ draft }: { draft: Dictation }): ReactNode {
  const { account, pairing } = useLinked();
  const { recipients } = pairing.profile;
  const { title, problems } = checkSend(draft, recipients, useNow());
  const [busy, run] = useTask();
  return (
    <Page
      footer={
        <Button
          label="Send now"
          icon="send"
          disabled={busy || problems.length > 0}
          onPress={() => run(() => sendDraft(account, draft.id, recipients))}
        />
      }
    >
      {problems.map(({ message }, index) => (
        <Note key={index} tone="error" text={message} />
      ))}
      {problems.some(({ field }) => field !== "durationMs") && (
        <Button
          look="soft"
          label="Details"
          icon="text-box-edit-outline"
          onPress={() => router.navigate(`/draft/${draft.id}/details`)}
        />
      )}
      <Summary dictation={{ ...draft, title }} />
    </Page>
  );
}

/** Shown only while something is moving. Whatever has to wait does so in Sent. */
function Progress({ dictation }: { dictation: Dictation }): ReactNode {
  const kind = useActivity(dictation.id)?.kind;
  const isMoving = isInQueue(dictation) && kind !== "waiting" && kind !== "retrying";
  return (
    <Page
      footer={
        <>
          <DeliveryStatus dictation={dictation} />
          <Button look="soft" label="Dictate the next one" onPress={() => router.dismissTo("/")} />
        </>
      }
    >
      <Summary dictation={dictation} />
      {!isMoving && <LeaveTo tab="/sent" />}
    </Page>
  );
}
