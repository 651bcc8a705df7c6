import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { RecorderContext, useOpenRecorder } from "../../hooks/useRecorder";
import { Button } from "../../ui/Button";
import { Card, Empty } from "../../ui/Layout";
import { Note } from "../../ui/Note";

const SLOW_MS = 700;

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
  if (!failure) return <SlowOpening />;
  return (
    <Card>
      <Note tone="caution" text={`The recording could not be opened. ${failure}`} />
      <Button look="soft" label="Try again" onPress={onRetry} />
    </Card>
  );
}

/** Opening takes this long only when the peaks must be scanned again. */
function SlowOpening(): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <Empty title="Opening the recording…" />;
}
