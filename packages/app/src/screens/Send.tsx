import { checkSend, isInQueue, type Dictation } from "@dictation/delivery";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { DeliveryStatus } from "../components/sent/DeliveryStatus";
import { Summary } from "../components/sent/Summary";
import { LeaveTo } from "../components/shell/LeaveTo";
import { useLinked } from "../hooks/useAccount";
import { useSendProgress } from "../hooks/useDelivery";
import { useRouteDictation } from "../hooks/useDictations";
import { useNow } from "../hooks/useNow";
import { useRecordingWarnings } from "../hooks/useRecordingWarnings";
import { useTask } from "../hooks/useTask";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { Page } from "../ui/Page";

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
  const warnings = useRecordingWarnings(draft.id);
  const [busy, run] = useTask();
  // A take that was running is still being saved, so the length is not known yet.
  if (!warnings) return null;
  return (
    <Page
      footer={
        <Button
          label="Send now"
          icon="send"
          disabled={busy || problems.length > 0}
          onPress={() => run(() => account.drafts.send(draft.id, recipients))}
        />
      }
    >
      {problems.map(({ message }, index) => (
        <Note key={index} tone="error" text={message} />
      ))}
      {draft.durationMs > 0 &&
        warnings.map((text) => <Note key={text} tone="caution" text={text} />)}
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
  const kind = useSendProgress(dictation.id)?.kind;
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
