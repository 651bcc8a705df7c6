import { isUndelivered, type Dictation } from "@dictation/delivery";
import { useValue } from "@legendapp/state/react";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import type { ListName } from "../state/dictations/listOrder";
import { LIST_END, type Unreadable } from "../state/dictations/loadedDictations";
import type { PagedList } from "../state/dictations/recordIndex";
import { reportProblem } from "../state/session/problems";
import { useAccount } from "./useAccount";

export function useDictation(id: string): Dictation | undefined {
  const { loaded } = useAccount().dictations;
  return useValue(() => loaded.watch(id));
}

export function useUnreadable(id: string): Unreadable | undefined {
  const { loaded } = useAccount().dictations;
  return useValue(() => loaded.watchUnreadable(id));
}

/** The dictation that the route's `id` names. */
export function useRouteDictation(): Dictation | undefined {
  return useDictation(useLocalSearchParams<{ id: string }>().id);
}

/** Loads the route's dictation, however old. Until this is true, a missing one may still come. */
export function useIsRouteLoaded(): boolean {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { loader } = useAccount().dictations;
  const [loadedId, setLoadedId] = useState<string>();
  useEffect(() => {
    void loader
      .loadById(id)
      .catch(reportProblem)
      .then(() => setLoadedId(id));
  }, [loader, id]);
  return loadedId === id;
}

export function useListIds(list: ListName): string[] {
  const { loaded } = useAccount().dictations;
  // Compared as one string, so that a list renders again only when its rows or their order change.
  const ids = useValue(() => loaded.watchIds(list).join());
  return ids ? ids.split(",") : [];
}

/** Whether the list has rows beyond those that are loaded. */
export function useOlderRows(list: PagedList): "none" | "some" | "beingIndexed" {
  const { loaded, loader } = useAccount().dictations;
  return useValue(() => {
    const reached = loaded.reached$[list].get();
    if (reached === undefined && !loader.isIndexed$.get()) return "beingIndexed";
    return reached === LIST_END ? "none" : "some";
  });
}

export function useUndeliveredCount(list: ListName): number {
  const { loaded } = useAccount().dictations;
  return useValue(() => loaded.watchList(list).filter(isUndelivered).length);
}
