import {
  belongsInRetryAll,
  isUndelivered,
  waysOut,
  type Dictation,
  type SendProgress,
  type WayOut,
} from "@dictation/delivery";
import { useValue } from "@legendapp/state/react";
import { useEffect, useState } from "react";
import { newId } from "../services/device/ids";
import { disk } from "../services/storage/files";
import { recipientName } from "../state/dictations/labels";
import { copyToDrafts, hasTakes } from "../state/sending/copyToDrafts";
import { backlogOf } from "../state/sending/statusWording";
import type { Account } from "../state/session/account";
import { reportProblem } from "../state/session/problems";
import { useAccount, useLinked } from "./useAccount";

export function useRecipientName(dictation: Dictation): string {
  const { recipients } = useLinked().pairing.profile;
  if (dictation.kind === "memo") return "Yourself";
  return dictation.recipientName ?? recipientName(recipients, dictation.recipientId);
}

export function useSendProgress(id: string): SendProgress | undefined {
  const { sendProgress$ } = useAccount();
  return useValue(() => sendProgress$[id]!.get());
}

export function useWaysOut(dictation: Dictation): WayOut[] {
  const account = useAccount();
  const [canBeEdited, setCanBeEdited] = useState(false);
  useEffect(() => {
    hasTakes({ ...account, disk }, dictation).then(setCanBeEdited, reportProblem);
  }, [account, dictation]);
  return waysOut(dictation, canBeEdited);
}

export function useCopyToDrafts(): (id: string) => Promise<void> {
  const account = useAccount();
  return (id) => copyToDrafts({ ...account, disk }, id, newId());
}

/** Null while there is nothing to retry. */
export function useRetryAll(): (() => Promise<void>) | null {
  const account = useAccount();
  const failedIds = (): string[] =>
    undeliveredOf(account)
      .filter(belongsInRetryAll)
      .map(({ id }) => id);
  return useValue(() => failedIds().length > 0) ? () => account.outbox.retry(...failedIds()) : null;
}

/** What has yet to reach the office, and why. Empty if nothing. */
export function useBacklog(): string {
  const account = useAccount();
  return useValue(() => backlogOf(undeliveredOf(account), account.sendProgress$.get()));
}

/** Tracked, when called in `useValue`. */
function undeliveredOf({ dictations: { loaded } }: Account): Dictation[] {
  return [...loaded.watchList("sent"), ...loaded.watchList("memos")].filter(isUndelivered);
}
