import { Playback, type Passage } from "../playback/playback";
import { REACTION_SECONDS, phraseHeard } from "./phrases";
import type { Operation, RecorderContext } from "./recorderContext";
import { startWatchdog } from "./watchdog";

const STANDSTILL_MS = 2900;

export interface WatchedPlayback {
  playback: Playback;
  /** False once there is nothing more to hear. Throws if the sound failed or stands still. */
  advance(): boolean;
  stop(): void;
}

export function watchedPlayback(
  { options, recording, line }: RecorderContext,
  passage: Passage,
  speed: number,
): WatchedPlayback {
  line.setSpeakerBusy(true);
  const playback = new Playback(options.speaker, recording, passage, speed);
  let isStuck = false;
  let heardTo = playback.cursor;
  const watchdog = startWatchdog(STANDSTILL_MS, () => (isStuck = true));
  return {
    playback,
    advance() {
      if (isStuck) throw new Error("The speaker does not play.");
      const { cursor } = playback;
      if (cursor > heardTo) watchdog.feed(STANDSTILL_MS);
      heardTo = cursor;
      return playback.advance();
    },
    stop() {
      watchdog.stop();
      playback.stop();
    },
  };
}

export function startPlayback(context: RecorderContext, passage: Passage): Operation {
  const { envelope, speed } = context.view;
  const { playback, advance, stop } = watchedPlayback(context, passage, speed);
  const late = REACTION_SECONDS * speed * context.recording.place.sampleRate;

  function syncCursor(): void {
    const { cursor } = playback;
    const phrase = phraseHeard(envelope, { from: passage.from, to: cursor }, late);
    context.show({ cursor, phrase });
  }

  context.show({ phase: "playing", listening: true, cursor: passage.from });
  return {
    kind: "playback",
    syncCursor,
    async tick() {
      syncCursor();
      return advance() ? null : { type: "stop" };
    },
    // Stop is tapped late too, so the phrase that was tinted stays so.
    async end() {
      stop();
      syncCursor();
    },
  };
}
