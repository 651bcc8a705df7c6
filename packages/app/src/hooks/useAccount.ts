import type { PairReply } from "@dictation/protocol";
import { createContext, useContext } from "react";
import type { Account } from "../state/session/account";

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
