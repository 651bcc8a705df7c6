import { useValue } from "@legendapp/state/react";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { reportOutcome } from "../state/session/problems";
import { useAccount } from "./useAccount";
import { useListIds } from "./useDictations";

/**
 * The tab's recorder takes an empty memo and keeps it until it is sent. Every other unsent memo is
 * listed, so none is hidden, and none gets the next one's words.
 */
export function useUnsentMemos(canRecord: boolean): { inRecorder?: string; listed: string[] } {
  const { dictations, drafts } = useAccount();
  const ids = useListIds("memoDrafts");
  const [taken, take] = useState<string>();
  const inRecorder = ids.find((id) => canRecord && id === taken);

  useFocusEffect(
    useCallback(() => {
      if (canRecord && !inRecorder) void reportOutcome("task memo", drafts.emptyMemo().then(take));
    }, [drafts, canRecord, inRecorder]),
  );

  const listed = useValue(() =>
    ids.filter((id) => id !== inRecorder && dictations.loaded.watch(id)?.durationMs),
  );
  return { inRecorder, listed };
}
