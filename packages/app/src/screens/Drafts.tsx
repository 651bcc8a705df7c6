import { Stack, router } from "expo-router";
import type { ReactNode } from "react";
import { DraftRow } from "../components/lists/DraftRow";
import { HeaderAction } from "../components/shell/Header";
import { useListIds } from "../hooks/useDictations";
import { CardList } from "../ui/CardList";
import { Empty } from "../ui/Layout";

const HEADER = {
  headerRight: (): ReactNode => (
    <HeaderAction label="New dictation" icon="plus" onPress={() => router.navigate("/templates")} />
  ),
};

export default function Drafts(): ReactNode {
  return (
    <>
      <Stack.Screen options={HEADER} />
      <CardList
        ids={useListIds("drafts")}
        Row={DraftRow}
        empty={<Empty title="No drafts. Tap + to dictate." />}
      />
    </>
  );
}
