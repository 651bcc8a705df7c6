import { isUndelivered, type Dictation } from "@dictation/delivery";
import { Stack } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { DeliveryStatus } from "../components/sent/DeliveryStatus";
import { RecognizedText } from "../components/sent/RecognizedText";
import { SentAudio } from "../components/sent/SentAudio";
import { Summary } from "../components/sent/Summary";
import { WayOutButton } from "../components/sent/WayOutButton";
import { LeaveTo } from "../components/shell/LeaveTo";
import { useAccount } from "../hooks/useAccount";
import { useWaysOut } from "../hooks/useDelivery";
import { useIsRouteLoaded, useRouteDictation } from "../hooks/useDictations";
import { STATES } from "../state/sending/statusWording";
import { dateAndTime } from "../ui/format";
import { FactRow, Group } from "../ui/Group";
import { Card, Labelled } from "../ui/Layout";
import { Page } from "../ui/Page";

/** A dictation or memo after Send. Nothing that went to the office can be changed here. */
export default function SentDetail(): ReactNode {
  const dictation = useRouteDictation();
  const isLoaded = useIsRouteLoaded();
  // Remembered, so that the way back is still known once the dictation is removed.
  const [isMemo, setIsMemo] = useState(false);
  if (dictation?.kind === "memo" && !isMemo) setIsMemo(true);

  if (!dictation) return isLoaded && <LeaveTo tab={isMemo ? "/memos" : "/sent"} />;
  if (dictation.state === "draft") return <LeaveTo tab={isMemo ? "/memos" : "/"} />;
  return <Detail key={dictation.id} dictation={dictation} />;
}

function Detail({ dictation }: { dictation: Dictation }): ReactNode {
  const { status } = useAccount();
  const { id, audio, events } = dictation;
  const buttons = useWaysOut(dictation).map((way) => (
    <WayOutButton key={way} way={way} dictation={dictation} />
  ));
  useEffect(() => status.watch(id), [status, id]);

  return (
    <Page>
      <Stack.Screen options={{ title: dictation.title }} />
      <Card>
        <DeliveryStatus dictation={dictation} />
        {isUndelivered(dictation) && buttons}
      </Card>
      {dictation.hasText && <RecognizedText dictation={dictation} />}
      {audio && <SentAudio path={audio.path} seconds={dictation.durationMs / 1000} />}
      <Summary dictation={dictation} />
      <Labelled label="History">
        <Group>
          {events.map((event, index) => (
            <FactRow key={index} label={STATES[event.state].label} value={dateAndTime(event.at)} />
          ))}
        </Group>
      </Labelled>
      {!isUndelivered(dictation) && buttons}
    </Page>
  );
}
