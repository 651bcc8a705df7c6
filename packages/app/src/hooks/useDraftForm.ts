import type { Dictation } from "@dictation/delivery";
import { useState } from "react";
import { reportOutcome } from "../state/session/problems";
import { useAccount } from "./useAccount";

type Changes = Partial<Dictation>;

interface DraftForm {
  /** The draft with all that has been typed, saved or not. */
  draft: Dictation;
  type(changes: Changes): void;
  choose(changes: Changes): Promise<void>;
}

/** Saves as the author types. Text whose save failed stays in the form, and goes with the next save. */
export function useDraftForm(saved: Dictation): DraftForm {
  const { dictations } = useAccount();
  const [unsaved, setUnsaved] = useState<Changes>({});

  async function save(typed: Changes, chosen: Changes): Promise<void> {
    setUnsaved(typed);
    await dictations.editDraft(saved.id, () => ({ ...typed, ...chosen }));
    setUnsaved((newest) => (newest === typed ? {} : newest));
  }

  return {
    draft: { ...saved, ...unsaved },
    type: (changes) => void reportOutcome("save", save({ ...unsaved, ...changes }, {})),
    choose: (changes) => reportOutcome("save", save(unsaved, changes)),
  };
}
