/** Provides the recordings of human speech that some tests read. Those tests say if they lack them. */

import { existsSync } from "node:fs";
import { installDebianPackage, isRootOnDebian } from "./programs";

const SPEECH_FOLDER = process.env.SPEECH_DATA ?? "/usr/share/pocketsphinx/test/data";

export default function provideSpeechData(): void {
  if (!existsSync(SPEECH_FOLDER) && isRootOnDebian()) installDebianPackage("pocketsphinx-testdata");
}
