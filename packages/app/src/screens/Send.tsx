import type { Dictation } from "@dictation/delivery";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { DeliveryStatus } from "../components/sent/DeliveryStatus";
import { Summary } from "../components/sent/Summary";
import { LeaveTo } from "../components/shell/LeaveTo";
import { useLinked } from "../hooks/useAccount";
import { useSendProgress } from "../hooks/useDelivery";
import { useRouteDictation } from "../hooks/useDictations";
import { useLeaveTo } from "../hooks/useLeaveTo";
import { useNow } from "../hooks/useNow";
import { useRecordingWarnings } from "../hooks/useRecordingWarnings";
import { useTask } from "../hooks/useTask";
import { isMoving, reviewOf } from "../state/dictations/sendReview";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { Page } from "../ui/Page";

export default function Send(): ReactNode {
  const {
    account: { drafts },
    pairing,
  } = useLinked();
  const dictation = useRouteDictation();
  const [busy, run] = useTask();
  const [nextId, setNextId] = useState<string>();
  // The Recorder underneath takes the next draft, so the stack does not grow.
  useLeaveTo(nextId ? `/draft/${nextId}` : null);

  if (!dictation) return <LeaveTo tab="/" />;
  const isSending = busy || nextId !== undefined;
  if (dictation.state !== "draft" && !isSending) return <Progress dictation={dictation} />;
  return (
    <Review
      draft={dictation}
      isSending={isSending}
      onSend={() => run(() => drafts.send(dictation.id, pairing.profile.recipients))}
      onSendAndNext={() => run(() => drafts.sendAndNext(dictation, pairing).then(setNextId))}
    />
  );
}

interface ReviewProps {
  draft: Dictation;
  isSending: boolean;
  onSend(): void;
  onSendAndNext(): void;
}

function Review({ draft, isSending, onSend, onSendAndNext }: ReviewProps): ReactNode {
  const { title, problems, needsDetails } = reviewOf(draft, useLinked().pairing.profile, useNow());
  const warnings = useRecordingWarnings(draft.id);
  // A take that was running is still being saved, so the length is not known yet.
  if (!warnings) return null;
  const disabled = isSending || problems.length > 0;
  return (
    <Page
      footer={
        <>
          <Button label="Send now" icon="send" disabled={disabled} onPress={onSend} />
          {draft.kind === "dictation" && (
            <Button
              look="soft"
              label="Send and next"
              icon="microphone-plus"
              disabled={disabled}
              onPress={onSendAndNext}
            />
          )}
        </>
      }
    >
      {problems.map((text) => (
        <Note key={text} tone="error" text={text} />
      ))}
      {draft.durationMs > 0 &&
        warnings.map((text) => <Note key={text} tone="caution" text={text} />)}
      {needsDetails && (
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

/** Shown only while something is moving. Whatever has to wait does so in its list. */
function Progress({ dictation }: { dictation: Dictation }): ReactNode {
  const progress = useSendProgress(dictation.id);
  if (dictation.kind === "memo") return <LeaveTo tab="/memos" />;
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
      {!isMoving(dictation, progress) && <LeaveTo tab="/sent" />}
    </Page>
  );
}
