/**
 * On a busy machine Chromium's fake microphone drops audio before the app gets it. So the tape is
 * played inside the app's own audio graph, and every gap that is found is the app's.
 */

import type { Page } from "@playwright/test";
import { tapeWav } from "../support/media";

declare let tapeClock: AudioContext;

/** Call before the microphone opens. */
export async function playTapeInPage(page: Page): Promise<void> {
  await page.evaluate(async (wav) => {
    const buffer = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(wav.buffer);
    AudioContext.prototype.createMediaStreamSource = function (this: AudioContext) {
      const tape = new AudioBufferSourceNode(this, { buffer, loop: true });
      tape.start();
      Object.assign(globalThis, { tapeClock: this });
      return tape as AudioNode as MediaStreamAudioSourceNode;
    };
  }, new Uint8Array(tapeWav()));
}

export function tapeSeconds(page: Page): Promise<number> {
  return page.evaluate(() => tapeClock.currentTime);
}
