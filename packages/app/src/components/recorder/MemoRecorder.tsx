import { useEffect, type ReactNode } from "react";
import { useAccount, useListIds } from "../../hooks/useAccount";
import {
  RecorderContext,
  useMicrophoneDenied,
  useOpenRecorder,
  useRecorder,
} from "../../hooks/useRecorder";
import { useTask } from "../../hooks/useTask";
import { ensureMemoDraft, sendDraft } from "../../state/dictations/draftActions";
import { reportProblem } from "../../state/session/problems";
import { MicrophoneDenied } from "../shell/Denied";
import { DeleteKey, ModeKeys } from "./EditKeys";
import { Key, KeyCard, KeyRow, useIsEmpty } from "./Key";
import { Overview } from "./Overview";
import { Readout, RecorderNotice } from "./Readout";
import { MainKeys } from "./TransportKeys";

/** A small recorder on the one memo that has not been sent yet. */
export function MemoRecorder(): ReactNode {
  const { dictations } = useAccount();
  const [id] = useListIds("memoDrafts");
  useEffect(() => {
    if (!id) ensureMemoDraft(dictations).catch(reportProblem);
  }, [dictations, id]);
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
  const account = useAccount();
  const recorder = useRecorder();
  const [, run] = useTask();
  const send = (): Promise<void> =>
    recorder.send({ type: "leave" }).then(() => sendDraft(account, id, []));
  return (
    <Key
      label="Send memo"
      caption="Send"
      icon="send"
      ink="accent"
      disabled={useIsEmpty()}
      onPress={() => run(send)}
    />
  );
}
