import { supportsSelfCorrection } from "@dictation/protocol";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { SentList } from "../components/lists/SentList";
import { MemoRecorder } from "../components/recorder/MemoRecorder";
import { TabFooter } from "../components/shell/TabFooter";
import { useLinked } from "../hooks/useAccount";
import { Button } from "../ui/Button";
import { Card, Empty } from "../ui/Layout";
import { Txt } from "../ui/Txt";

export default function Memos(): ReactNode {
  const { serverVersion } = useLinked().pairing.profile;
  // Native tabs all stay mounted, and a hidden tab must not hold the microphone.
  const isFocused = useIsFocused();
  return (
    <>
      <SentList
        list="memos"
        empty={
          <Empty
            title="No memos yet."
            hint="Speak for up to 2 minutes, and the text comes back to you."
          />
        }
      />
      <TabFooter>
        {supportsSelfCorrection(serverVersion) ? (
          isFocused && <MemoRecorder />
        ) : (
          <Card edge="caution">
            <Txt kind="title">Needs a newer office server</Txt>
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
