import { useEffect, useState } from "react";
import { lendFile } from "../services/storage/files";
import { reportProblem } from "../state/session/problems";

/** An address for an image or a player to load one of our files from. */
export function useFileUri(path: string): string | null {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const loan = lendFile(path).catch(reportProblem);
    void loan.then((file) => setUri(file?.uri ?? null));
    return () => void loan.then((file) => file?.release());
  }, [path]);
  return uri;
}
