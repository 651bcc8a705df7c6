import type { Recorder } from "@dictation/audio";
import { microphone } from "../../services/audio/microphone";
import { platformInfo } from "../../services/device/platformInfo";
import { foreground$ } from "../session/deviceState";
import { reportProblem } from "../session/problems";

/** A browser grants the permission without the page ever leaving the foreground. */
const RECHECK_MS = 1000;

/** Tells a recorder of the permission and the foreground, until the returned function is called. */
export function showRecorder(recorder: Recorder): () => void {
  let isShown = true;

  function arrive(ask: boolean): void {
    microphone.isAllowed(ask).then((isMicrophoneAllowed) => {
      if (isShown && foreground$.peek())
        void recorder.send({ type: "arrive", isMicrophoneAllowed });
    }, reportProblem);
  }

  // Asked on arrival, so that no question stands between a press of Record and the first word.
  arrive(true);
  const timer = setInterval(() => recorder.view.isMicrophoneDenied && arrive(false), RECHECK_MS);
  const stopWatching = foreground$.onChange(({ value }) =>
    value ? arrive(false) : void recorder.send({ type: "background" }),
  );
  return () => {
    isShown = false;
    clearInterval(timer);
    stopWatching();
    void recorder.send({ type: "leave" });
  };
}

/** Where the system will still put its question, that is quicker than its settings. */
export async function askForMicrophone(): Promise<void> {
  if (!(await microphone.isAllowed(true))) await platformInfo.openSettings();
}
