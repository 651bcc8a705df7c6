import { useEffect, type ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useListIds } from "../../hooks/useDictations";
import { useIsEmpty } from "../../hooks/useRecorder";
import { useTask } from "../../hooks/useTask";
import { reportProblem } from "../../state/session/problems";
import { Key } from "./Key";
import { KeyCard } from "./KeyCard";
import { MessageRow } from "./MessageRow";
import { OpenRecorder } from "./OpenRecorder";
import { Readout } from "./Readout";
import { WaveCard } from "./WaveCard";

/** A small recorder on the one memo that has not been sent yet. */
export function MemoRecorder(): ReactNode {
  const { drafts } = useAccount();
  const [id] = useListIds("memoDrafts");
  useEffect(() => {
    if (!id) drafts.ensureMemo().catch(reportProblem);
  }, [drafts, id]);
  if (!id) return null;
  return (
    <OpenRecorder id={id}>
      <Readout />
      <WaveCard action={<SendKey id={id} />} />
      <MessageRow kind="memo" />
      <KeyCard />
    </OpenRecorder>
  );
}

function SendKey({ id }: { id: string }): ReactNode {
  const { drafts } = useAccount();
  const [, run] = useTask();
  return (
    <Key
      label="Send memo"
      caption="Send"
      icon="send"
      ink="accent"
      disabled={useIsEmpty()}
      onPress={() => run(() => drafts.send(id, []))}
    />
  );
}
