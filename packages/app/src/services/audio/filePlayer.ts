/**
 * Keeps expo-audio's file player from sounding unasked. It resumes by itself after a call or the
 * background, perhaps aloud, and tells us only afterwards. So one that has stopped has no volume.
 */

import type { AudioPlayer } from "expo-audio";
import { preparePlayback } from "./audioSession";

const END_MARGIN_SECONDS = 0.1;

export async function startPlayer(player: AudioPlayer): Promise<void> {
  await preparePlayback();
  const { currentTime, duration } = player;
  if (duration > 0 && currentTime >= duration - END_MARGIN_SECONDS) await player.seekTo(0, 0, 0);
  player.volume = 1;
  player.play();
}

export function stopPlayer(player: AudioPlayer): void {
  player.volume = 0;
  player.pause();
}

export function skipPlayer(player: AudioPlayer, seconds: number): Promise<void> {
  // Without the zeros, iOS may land anywhere near.
  return player.seekTo(Math.max(0, player.currentTime + seconds), 0, 0);
}

/** Makes a pause by the system last. Returns a function that ends the watch. */
export function watchPlayer(player: AudioPlayer): () => void {
  let wasPlaying = false;
  const subscription = player.addListener("playbackStatusUpdate", () => {
    // Read from the player, since an event can be older than the last tap.
    const { playing, isBuffering, volume } = player;
    if (isBuffering) return;
    const isUnwanted = playing ? volume === 0 : wasPlaying;
    wasPlaying = playing;
    if (isUnwanted) stopPlayer(player);
  });
  return () => subscription.remove();
}
