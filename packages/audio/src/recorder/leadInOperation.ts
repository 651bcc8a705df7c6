/** The first half of Say again: the author hears what leads up to the selection. */

import type { Range } from "../edit/editList";
import type { Envelope } from "../waveform/envelope";
import { pauseAt } from "./phrases";
import { watchedPlayback } from "./playbackOperation";
import type { Operation, RecorderContext } from "./recorderContext";

const LEAD_IN_SECONDS = 2;
/** Enough of the pause for the last word to die away, and not for the author to wait. */
const PAUSE_HEARD_SECONDS = 0.25;

function leadInTo(envelope: Envelope, position: number, sampleRate: number): Range {
  const lastWord = pauseAt(envelope, position)?.from ?? position;
  const to = Math.min(position, lastWord + Math.round(PAUSE_HEARD_SECONDS * sampleRate));
  return { from: Math.max(0, to - LEAD_IN_SECONDS * sampleRate), to };
}

export function startLeadIn(
  context: RecorderContext,
  selection: Range,
  waitsForKey: boolean,
): Operation {
  const { line, recording, view } = context;
  const passage = leadInTo(view.envelope, selection.from, recording.place.sampleRate);
  const { playback, advance, stop } = watchedPlayback(context, passage, 1);
  line.getReady();
  context.show({ phase: "leadIn", cursor: passage.from, notice: null, report: null });

  return {
    kind: "leadIn",
    async tick() {
      if (context.view.phase === "awaitingKey") return null;
      if (advance()) {
        context.show({ cursor: playback.cursor });
        return null;
      }
      if (playback.wasInterrupted) return { type: "stop" };
      if (!waitsForKey) return { type: "record" };
      stop();
      line.setSpeakerBusy(false);
      context.show({ phase: "awaitingKey", cursor: selection.from });
      return null;
    },
    async end() {
      stop();
      context.show({ cursor: selection.from });
    },
  };
}
