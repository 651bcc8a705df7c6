import { supportsSelfCorrection } from "@dictation/protocol";
import type { ReactNode } from "react";
import { SentList } from "../components/lists/SentList";
import { MemoRecorder } from "../components/recorder/MemoRecorder";
import { TabFooter } from "../components/shell/TabFooter";
import { useLinked } from "../hooks/useAccount";
import { useUnsentMemos } from "../hooks/useUnsentMemos";
import { TOO_OLD_FOR_MEMOS } from "../state/dictations/sendReview";
import { Button } from "../ui/Button";
import { Card, Divider, Empty } from "../ui/Layout";
import { Txt } from "../ui/Txt";

export default function Memos(): ReactNode {
  const { serverVersion } = useLinked().pairing.profile;
  const canRecord = supportsSelfCorrection(serverVersion);
  const { inRecorder, listed } = useUnsentMemos(canRecord);
  return (
    <>
      <SentList
        list="memos"
        leadingIds={listed}
        empty={
          <Empty
            title="No memos yet."
            hint="Speak for up to 2 minutes, and the text comes back to you."
          />
        }
      />
      <Divider />
      <TabFooter>
        {canRecord ? (
          <MemoRecorder id={inRecorder} />
        ) : (
          <Card edge="caution">
            <Txt kind="title">{TOO_OLD_FOR_MEMOS}</Txt>
            <Txt kind="detail" color="muted">
              Your office runs version {serverVersion}. Ask it about an update.
            </Txt>
            <Button label="Record" icon="microphone" disabled />
          </Card>
        )}
      </TabFooter>
    </>
  );
}
