import { useEffect, useState } from "react";
import { reviewTexts } from "../state/recorder/noticeWording";
import { reportProblem } from "../state/session/problems";
import { useAccount } from "./useAccount";

/** What the author should know about a draft's audio before sending it. Null while it is checked. */
export function useRecordingWarnings(id: string): string[] | null {
  const { recordings } = useAccount();
  const [warnings, setWarnings] = useState<string[] | null>(null);
  useEffect(() => {
    void recordings
      .review(id)
      .then(reviewTexts, reportProblem)
      .then((texts) => setWarnings(texts ?? []));
  }, [recordings, id]);
  return warnings;
}
