import type { ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useListIds, useOlderRows } from "../../hooks/useDictations";
import { useTask } from "../../hooks/useTask";
import type { PagedList } from "../../state/dictations/recordIndex";
import { Button } from "../../ui/Button";
import { CardList, type CardListProps } from "../../ui/CardList";
import { Empty } from "../../ui/Layout";

/** A list that loads its older rows as the author scrolls. */
export function PagedCardList({
  list,
  leadingIds = [],
  empty,
  ...cards
}: Omit<CardListProps, "ids"> & { list: PagedList; leadingIds?: string[] }): ReactNode {
  const { loader } = useAccount().dictations;
  const older = useOlderRows(list);
  const [busy, run] = useTask();
  const loadOlder = (): void => run(() => loader.loadOlder(list));
  const footers = {
    none: null,
    some: <Button look="soft" label="Show older" disabled={busy} onPress={loadOlder} />,
    beingIndexed: (
      <Empty
        title="Sorting earlier dictations…"
        hint="This happens once. You can dictate meanwhile."
      />
    ),
  };
  return (
    <CardList
      {...cards}
      ids={leadingIds.concat(useListIds(list))}
      empty={older === "none" ? empty : null}
      footer={footers[older]}
      onEndReached={older === "some" ? loadOlder : undefined}
    />
  );
}
