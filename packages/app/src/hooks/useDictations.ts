import { isUndelivered, type Dictation } from "@dictation/delivery";
import { useValue } from "@legendapp/state/react";
import { useLocalSearchParams } from "expo-router";
import { idsIn, listOf, type ListName } from "../state/dictations/listOrder";
import { useAccount } from "./useAccount";

export function useDictation(id: string): Dictation | undefined {
  const { dictations } = useAccount();
  return useValue(() => dictations.records$[id]!.get());
}

/** The dictation that the route's `id` names. */
export function useRouteDictation(): Dictation | undefined {
  return useDictation(useLocalSearchParams<{ id: string }>().id);
}

export function useListIds(list: ListName): string[] {
  const { dictations } = useAccount();
  // Compared as one string, so that a list renders again only when its rows or their order change.
  const ids = useValue(() => idsIn(list, Object.values(dictations.records$.get())).join());
  return ids ? ids.split(",") : [];
}

export function useUndeliveredCount(list: ListName): number {
  const { dictations } = useAccount();
  return useValue(
    () =>
      Object.values(dictations.records$.get()).filter(
        (it) => isUndelivered(it) && listOf(it) === list,
      ).length,
  );
}

export function useAreAllLoaded(): boolean {
  return useValue(useAccount().dictations.complete$);
}
