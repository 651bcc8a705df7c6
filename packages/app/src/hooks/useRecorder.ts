import type { Recorder, RecorderView } from "@dictation/audio";
import { messageOf } from "@dictation/protocol";
import { useFocusEffect } from "expo-router";
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { showRecorder } from "../state/recorder/showRecorder";
import { useAccount } from "./useAccount";

export const RecorderContext = createContext<Recorder | null>(null);

interface Opening {
  recorder?: Recorder;
  failure?: string;
}

/** Keeps a draft's recorder open while the component is mounted. */
export function useOpenRecorder(id: string): Opening {
  const { recordings } = useAccount();
  const [opening, setOpening] = useState<Opening>({});
  useEffect(() => {
    let close = (): void => {};
    const unmounted = new Promise<void>((resolve) => (close = resolve));
    recordings
      .withRecorder(id, (recorder) => {
        setOpening({ recorder });
        return unmounted;
      })
      .catch((error: unknown) => setOpening({ failure: messageOf(error) }));
    return close;
  }, [recordings, id]);

  // A screen stays mounted under the next one, where the microphone must not run on.
  const { recorder } = opening;
  useFocusEffect(useCallback(() => recorder && showRecorder(recorder), [recorder]));
  return opening;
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

export function useIsEmpty(): boolean {
  return useRecorderView(({ envelope }) => envelope.length === 0);
}
