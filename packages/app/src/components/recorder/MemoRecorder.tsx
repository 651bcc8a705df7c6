import { useEffect, type ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useListIds } from "../../hooks/useDictations";
import { RecorderContext, useMicrophoneDenied, useOpenRecorder } from "../../hooks/useRecorder";
import { useTask } from "../../hooks/useTask";
import { reportProblem } from "../../state/session/problems";
import { MicrophoneDenied } from "../shell/Denied";
import { DeleteKey, ModeKeys } from "./EditKeys";
import { Key, KeyCard, KeyRow, useIsEmpty } from "./Key";
import { Overview } from "./Overview";
import { Readout, RecorderNotice } from "./Readout";
import { MainKeys } from "./TransportKeys";

/** A small recorder on the one memo that has not been sent yet. */
export function MemoRecorder(): ReactNode {
  const { drafts } = useAccount();
  const [id] = useListIds("memoDrafts");
  useEffect(() => {
    if (!id) drafts.ensureMemo().catch(reportProblem);
  }, [drafts, id]);
  return id ? <OpenMemo key={id} id={id} /> : null;
}

function OpenMemo({ id }: { id: string }): ReactNode {
  const recorder = useOpenRecorder(id);
  const denied = useMicrophoneDenied();
  if (denied) return <MicrophoneDenied />;
  return (
    recorder && (
      <RecorderContext value={recorder}>
        <KeyCard>
          <RecorderNotice kind="memo" />
          <Readout />
          <KeyRow>
            <DeleteKey />
            <Overview shown={Infinity} />
            <SendKey id={id} />
          </KeyRow>
          <ModeKeys />
          <MainKeys />
        </KeyCard>
      </RecorderContext>
    )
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
