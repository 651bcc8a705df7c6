/** The three things that a recorder can be busy with. */

import { NO_MARKS, within } from "../edit/marks";
import { Playback, type Passage } from "../playback/playback";
import { woundSeconds } from "./cursorTargets";
import { LiveTake, isNearlyFull } from "./liveTake";
import type { Operation, RecorderContext } from "./recorderContext";
import type { Direction, Notice } from "./recorderTypes";

/** An author who held the button longer than this has spoken, and must hear if nothing was kept. */
const QUICK_TAP_MS = 500;
const LIMIT_WARNING_SECONDS = 60;
/** A memo is too short for a full minute's warning. */
const LIMIT_WARNING_SHARE = 1 / 8;

/** Null, after telling the author why, if there is no room for a take. */
export async function startTake(context: RecorderContext): Promise<Operation | null> {
  const { recording, options } = context;
  const { sampleRate, limit } = recording.place;
  const { mode, cursor: at, envelope: before } = context.view;
  const historyBefore = recording.history;

  context.show({ phase: "starting", notice: null });
  const isAtLimit = recording.roomFor({ mode, at }) === 0;
  if (isAtLimit || (await isNearlyFull(recording.place))) {
    context.warn(isAtLimit ? "limit" : "storage");
    return null;
  }

  const take = await LiveTake.note(recording, { mode, at });
  let fault: Notice | null = await take.start(options.microphone).then(
    () => null,
    () => "microphoneLost",
  );
  let warnAt =
    take.room - Math.min(LIMIT_WARNING_SECONDS * sampleRate, limit * LIMIT_WARNING_SHARE);
  const startedAt = performance.now();
  context.show({ take: { from: at, before }, marks: NO_MARKS });

  return {
    kind: "take",
    async tick() {
      fault ??= await take.watch();
      if (fault) return false;
      if (at + take.length !== context.view.cursor) {
        context.show({ cursor: at + take.length, envelope: recording.envelope(take.list) });
      }
      if (take.hasSound && context.view.phase === "starting") {
        context.show({ phase: "recording" });
        options.onCue("started");
      } else if (take.hasSound && take.length >= warnAt) {
        warnAt = Infinity;
        context.warn("limitNear");
      }
      return true;
    },
    async end(reason) {
      const cause = fault ?? reason;
      context.show({ phase: "saving", notice: null });
      try {
        await take.finish(!cause);
      } finally {
        if (recording.history === historyBefore)
          context.show({ cursor: at, envelope: before, take: null });
        else context.showEdit(at + take.kept);
      }
      const wasMeant = performance.now() - startedAt > QUICK_TAP_MS;
      if (take.kept === 0 && (cause || wasMeant)) await context.warnOfFailure("nothingRecorded");
      else if (cause) await context.warnOfFailure(cause);
      else if (take.kept > 0) options.onCue("stopped");
    },
  };
}

export function startPlayback(context: RecorderContext, passage: Passage): Operation {
  const { place, history } = context.recording;
  const playback = new Playback(context.options.speaker, place, history.list, passage);
  const syncCursor = (): void => context.show({ cursor: playback.cursor });
  context.show({ phase: "playing", listening: true, cursor: passage.from });
  return {
    kind: "playback",
    syncCursor,
    tick() {
      syncCursor();
      return playback.advance();
    },
    async end() {
      playback.stop();
      syncCursor();
    },
  };
}

/** With direction 0 the cursor stands still, for a finger to move. */
export function startWind(
  context: RecorderContext,
  direction: Direction | 0,
  listening: boolean,
): Operation {
  const since = performance.now();
  let wound = 0;
  context.show({ phase: "winding", listening });
  return {
    kind: "wind",
    async tick() {
      const step =
        woundSeconds((performance.now() - since) / 1000) * context.recording.place.sampleRate -
        wound;
      wound += step;
      const { cursor, envelope } = context.view;
      if (direction !== 0)
        context.show({ cursor: within(cursor + direction * step, envelope.length) });
      return true;
    },
    async end() {},
  };
}
