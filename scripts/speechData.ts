/** Provides the recordings of human speech that some tests read. Those tests say if they lack them. */

import { existsSync } from "node:fs";
import { SPEECH_FOLDER } from "@dictation/audio/testing/speech";
import { installDebianPackage, isRootOnDebian } from "./programs";

export default function provideSpeechData(): void {
  if (!existsSync(SPEECH_FOLDER) && isRootOnDebian()) installDebianPackage("pocketsphinx-testdata");
}
