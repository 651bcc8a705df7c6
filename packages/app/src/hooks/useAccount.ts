/** How screens read the open account. */
import { type SendProgress, isUndelivered, type Dictation } from "@dictation/delivery";
import type { PairReply } from "@dictation/protocol";
import { useValue } from "@legendapp/state/react";
import { useLocalSearchParams } from "expo-router";
import { createContext, useContext } from "react";
import { idsIn, listOf, type ListName } from "../state/dictations/emptyDraft";
import type { Account } from "../state/session/account";
import { recipientName } from "../ui/format";

export interface Linked {
  account: Account;
  pairing: PairReply;
  serverUrl: string;
}

export const LinkedContext = createContext<Linked | null>(null);

export function useLinked(): Linked {
  const linked = useContext(LinkedContext);
  if (!linked) throw new Error("This screen needs a linked office.");
  return linked;
}

export function useAccount(): Account {
  return useLinked().account;
}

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

export function useRecipientName({ kind, recipientId }: Dictation): string {
  const { recipients } = useLinked().pairing.profile;
  return kind === "memo" ? "Yourself" : recipientName(recipients, recipientId);
}

export function useSendProgress(id: string): SendProgress | undefined {
  const { sendProgress$ } = useAccount();
  return useValue(() => sendProgress$[id]!.get());
}
