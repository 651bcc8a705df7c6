import type { ReactNode } from "react";
import { SentList } from "../components/lists/SentList";
import { TabFooter } from "../components/shell/TabFooter";
import { useRetryAll } from "../hooks/useDelivery";
import { useTask } from "../hooks/useTask";
import { Button } from "../ui/Button";
import { Empty } from "../ui/Layout";

export default function Sent(): ReactNode {
  const retryAll = useRetryAll();
  const [busy, run] = useTask();
  return (
    <>
      <SentList
        list="sent"
        empty={
          <Empty
            title="Nothing sent yet."
            hint="Dictations that you send show here with their status."
          />
        }
      />
      {retryAll && (
        <TabFooter>
          <Button label="Retry all" icon="refresh" disabled={busy} onPress={() => run(retryAll)} />
        </TabFooter>
      )}
    </>
  );
}
