import type { Recorder, RecorderView } from "@dictation/audio";
import { messageOf } from "@dictation/protocol";
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from "react";
import { microphoneAllowed } from "../services/audio/microphone";
import { foreground$ } from "../state/session/deviceState";
import { reportProblem } from "../state/session/problems";
import { useAccount } from "./useAccount";

export const RecorderContext = createContext<Recorder | null>(null);

/** Keeps a draft's recorder open while the component is mounted. Null until it has opened. */
export function useOpenRecorder(id: string): Recorder | null {
  const { recordings } = useAccount();
  const [recorder, setRecorder] = useState<Recorder | null>(null);
  useEffect(() => {
    let close = (): void => {};
    const unmounted = new Promise<void>((resolve) => (close = resolve));
    recordings
      .withRecorder(id, (opened) => {
        setRecorder(opened);
        return unmounted;
      })
      .catch((error: unknown) =>
        reportProblem(
          `The recording could not be opened. Check that there is free storage. ${messageOf(error)}`,
        ),
      );
    return close;
  }, [recordings, id]);
  return recorder;
}

export function useRecorder(): Recorder {
  const recorder = useContext(RecorderContext);
  if (!recorder) throw new Error("This control needs an open recorder.");
  return recorder;
}

/** Renders again only when the selected value changes. The view itself changes 30 times a second. */
export function useRecorderView<T>(select: (view: RecorderView) => T): T {
  const recorder = useRecorder();
  return useSyncExternalStore(recorder.subscribe, () => select(recorder.view));
}

/** Asks on arrival, so that no question stands between a press of Record and the first word. */
export function useMicrophoneDenied(): boolean {
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    microphoneAllowed(true).then((allowed) => setDenied(!allowed), reportProblem);
    // The user may come back from the system's settings.
    return foreground$.onChange(({ value }) => {
      if (value)
        microphoneAllowed(false).then((allowed) => allowed && setDenied(false), reportProblem);
    });
  }, []);
  return denied;
}
