import type { Dictation } from "@dictation/delivery";
import { useValue } from "@legendapp/state/react";
import { useEffect } from "react";
import type { TextKind } from "../state/dictations/dictations";
import { reportProblem } from "../state/session/problems";
import { useAccount } from "./useAccount";

/** The office's text and the author's correction, which is empty if there is none. Null until read. */
export function useTexts({ id }: Dictation): Record<TextKind, string> | null {
  const { dictations } = useAccount();
  useEffect(() => {
    for (const kind of ["recognized", "edited"] as const)
      dictations.readText(id, kind).catch(reportProblem);
  }, [dictations, id]);
  const recognized = useValue(dictations.texts$[id]!.recognized);
  const edited = useValue(dictations.texts$[id]!.edited);
  return recognized === undefined || edited === undefined ? null : { recognized, edited };
}
