import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { DraftRow } from "../components/lists/DraftRow";
import { TabFooter } from "../components/shell/TabFooter";
import { useLinked } from "../hooks/useAccount";
import { useListIds } from "../hooks/useDictations";
import { reportProblem } from "../state/session/problems";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { Empty } from "../ui/Layout";

export default function Drafts(): ReactNode {
  const { account, pairing } = useLinked();
  useFocusEffect(
    useCallback(() => {
      account.drafts.discardBlank(pairing.templates).catch(reportProblem);
    }, [account, pairing]),
  );
  return (
    <>
      <CardList
        ids={useListIds("drafts")}
        Row={DraftRow}
        empty={<Empty title="No drafts. Tap + to dictate." />}
      />
      <TabFooter>
        <Button label="New dictation" icon="plus" onPress={() => router.navigate("/templates")} />
      </TabFooter>
    </>
  );
}
