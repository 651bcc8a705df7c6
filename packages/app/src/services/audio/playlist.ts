/** One unbroken run of files on an expo-audio playlist, which tells how the run ended. */

import { type AudioPlaylistStatus, createAudioPlaylist } from "expo-audio";
import { lendAudioFocus } from "./audioFocus";

/** A start that the system refuses, as during a call, and an unreadable file raise no event. */
const SILENCE_LIMIT_MS = 3000;
/** Asking for the position blocks on Android's main thread, so it is reckoned from these reports. */
const REPORT_MS = 100;
/** iOS reports no stall, so the reckoning must not run on for long. */
const LONGEST_RECKONING_MS = 3 * REPORT_MS;
/** Android rounds positions to milliseconds. */
const END_MARGIN_SECONDS = 0.01;

export interface PlaylistListener {
  /** The first `count` files have been heard, and the sound goes on. */
  onAdvanced(count: number): void;
  /** The sound ran out after `count` files. One added at the last moment may not be among them. */
  onFinished(count: number): void;
  onInterrupted(): void;
}

export interface Playlist {
  add(uri: string): void;
  position(): { index: number; seconds: number };
  /** Call it once, and at once on an interruption: expo-audio resumes whatever still exists. */
  destroy(): void;
}

/** `uris` must not be empty: Android reports an empty playlist as finished. */
export function startPlaylist(uris: string[], speed: number, listener: PlaylistListener): Playlist {
  const playlist = createAudioPlaylist({
    sources: uris.map((uri) => ({ uri })),
    updateInterval: REPORT_MS,
  });
  let report = { index: 0, seconds: 0, pace: 0, at: 0 };
  let hasSounded = false;
  let silence = setTimeout(listener.onInterrupted, SILENCE_LIMIT_MS);

  const subscription = playlist.addListener("playlistStatusUpdate", (status) => {
    report = {
      index: status.currentIndex,
      // iOS gives NaN for a file that has not loaded.
      seconds: status.currentTime || 0,
      pace: status.playing && !status.isBuffering ? speed : 0,
      at: performance.now(),
    };
    // We never pause, so a pause is the system's: a call, a lost headset or the background.
    const paused = hasSounded && !status.playing && !status.isBuffering;
    if (status.didJustFinish || (paused && isAtEnd(status))) {
      listener.onFinished(status.currentIndex + 1);
    } else if (paused) {
      listener.onInterrupted();
    } else if (status.playing) {
      hasSounded = true;
      clearTimeout(silence);
      silence = setTimeout(listener.onInterrupted, SILENCE_LIMIT_MS);
      listener.onAdvanced(status.currentIndex);
    }
  });
  // Both systems keep the pitch unless they are told otherwise.
  playlist.playbackRate = speed;
  const returnFocus = lendAudioFocus();
  playlist.play();

  return {
    // Unlike the constructor's sources, this one reaches native code as it is, so no bare string.
    add: (uri) => playlist.add({ uri }),
    position: () => {
      const { index, seconds, pace, at } = report;
      const sinceMs = Math.min(performance.now() - at, LONGEST_RECKONING_MS);
      return { index, seconds: seconds + (pace * sinceMs) / 1000 };
    },
    destroy: () => {
      clearTimeout(silence);
      subscription.remove();
      // `clear` silences it, `destroy` only unregisters it, and `release` frees the player.
      playlist.clear();
      playlist.destroy();
      playlist.release();
      returnFocus();
    },
  };
}

function isAtEnd({
  currentIndex,
  trackCount,
  currentTime,
  duration,
}: AudioPlaylistStatus): boolean {
  return (
    currentIndex === trackCount - 1 && duration > 0 && currentTime >= duration - END_MARGIN_SECONDS
  );
}
