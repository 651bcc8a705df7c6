import { useState, type PropsWithChildren, type ReactNode } from "react";
import { RecorderContext, useOpenRecorder } from "../../hooks/useRecorder";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Layout";
import { Note } from "../../ui/Note";

/** Gives its children a draft's recorder once that is open, or says why it did not open. */
export function OpenRecorder({ id, children }: PropsWithChildren<{ id: string }>): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return (
    <Attempt key={`${id}/${attempt}`} id={id} onRetry={() => setAttempt(attempt + 1)}>
      {children}
    </Attempt>
  );
}

function Attempt({
  id,
  onRetry,
  children,
}: PropsWithChildren<{ id: string; onRetry(): void }>): ReactNode {
  const { recorder, failure } = useOpenRecorder(id);
  if (recorder) return <RecorderContext value={recorder}>{children}</RecorderContext>;
  if (!failure) return null;
  return (
    <Card>
      <Note tone="caution" text={`The recording could not be opened. ${failure}`} />
      <Button look="soft" label="Try again" onPress={onRetry} />
    </Card>
  );
}
