import { NO_MARKS, within } from "../edit/marks";
import { Playback, type Passage } from "../playback/playback";
import { woundSeconds } from "./cursorTargets";
import { LiveTake, isNearlyFull } from "./liveTake";
/** The three things that a recorder can be busy with. */
import type { Activity, Deck } from "./recorderContext";
import type { Direction, Notice } from "./recorderTypes";

/** An author who held the button longer than this has spoken, and must hear if nothing was kept. */
const QUICK_TAP_MS = 500;
const LIMIT_WARNING_SECONDS = 60;
/** A memo is too short for a full minute's warning. */
const LIMIT_WARNING_SHARE = 1 / 8;

/** Null, after telling the author why, if there is no room for a take. */
export async function startTake(deck: Deck): Promise<Activity | null> {
  const { recording, options } = deck;
  const { sampleRate, limit } = recording.place;
  const { mode, cursor: at, envelope: before } = deck.view;
  const historyBefore = recording.history;

  deck.show({ phase: "starting", notice: null });
  const isAtLimit = recording.roomFor({ mode, at }) === 0;
  if (isAtLimit || (await isNearlyFull(recording.place))) {
    deck.warn(isAtLimit ? "limit" : "storage");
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
  deck.show({ take: { from: at, before }, marks: NO_MARKS });

  return {
    kind: "take",
    async tick() {
      fault ??= await take.watch();
      if (fault) return false;
      if (at + take.length !== deck.view.cursor) {
        deck.show({ cursor: at + take.length, envelope: recording.envelope(take.list) });
      }
      if (take.hasSound && deck.view.phase === "starting") {
        deck.show({ phase: "recording" });
        options.onCue("started");
      } else if (take.hasSound && take.length >= warnAt) {
        warnAt = Infinity;
        deck.warn("limitNear");
      }
      return true;
    },
    async end(reason) {
      const cause = fault ?? reason;
      deck.show({ phase: "saving", notice: null });
      try {
        await take.finish(!cause);
      } finally {
        if (recording.history === historyBefore)
          deck.show({ cursor: at, envelope: before, take: null });
        else deck.showEdit(at + take.kept);
      }
      const wasMeant = performance.now() - startedAt > QUICK_TAP_MS;
      if (take.kept === 0 && (cause || wasMeant)) await deck.warnOfFailure("nothingRecorded");
      else if (cause) await deck.warnOfFailure(cause);
      else if (take.kept > 0) options.onCue("stopped");
    },
  };
}

export function startPlayback(deck: Deck, passage: Passage): Activity {
  const { place, history } = deck.recording;
  const playback = new Playback(deck.options.speaker, place, history.list, passage);
  const syncCursor = (): void => deck.show({ cursor: playback.cursor });
  deck.show({ phase: "playing", listening: true, cursor: passage.from });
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
export function startWind(deck: Deck, direction: Direction | 0, listening: boolean): Activity {
  const since = performance.now();
  let wound = 0;
  deck.show({ phase: "winding", listening });
  return {
    kind: "wind",
    async tick() {
      const step =
        woundSeconds((performance.now() - since) / 1000) * deck.recording.place.sampleRate - wound;
      wound += step;
      const { cursor, envelope } = deck.view;
      if (direction !== 0)
        deck.show({ cursor: within(cursor + direction * step, envelope.length) });
      return true;
    },
    async end() {},
  };
}
