import { Stack, router } from "expo-router";
import type { ReactNode } from "react";
import { CardList } from "../components/CardList";
import { DraftRow } from "../components/DraftRow";
import { HeaderAction } from "../components/Header";
import { Empty } from "../components/Layout";
import { useListIds } from "../state/hooks";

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
