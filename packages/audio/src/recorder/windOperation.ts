/** A held wind key, or a finger on the waveform. */

import { within } from "../edit/marks";
import { SKIP_SECONDS } from "./cursorTargets";
import { REACTION_SECONDS } from "./phrases";
import type { Operation, RecorderContext } from "./recorderContext";
import type { Direction } from "./recorderTypes";

const FIRST_SPEED = 8;
const TOP_SPEED = 320;

/** The seconds of audio that pass. A slow tap still moves its 5 s; the speed doubles each second. */
function woundSeconds(heldSeconds: number): number {
  const speedingUp = Math.min(heldSeconds, Math.log2(TOP_SPEED / FIRST_SPEED));
  return (
    SKIP_SECONDS +
    (FIRST_SPEED * (2 ** speedingUp - 1)) / Math.LN2 +
    TOP_SPEED * (heldSeconds - speedingUp)
  );
}

/** With direction 0 the cursor stands still, for the finger to move. */
export function startWind(
  context: RecorderContext,
  direction: Direction | 0,
  listening: boolean,
): Operation {
  const { cursor: origin, envelope } = context.view;
  const { sampleRate } = context.recording.place;
  const since = context.now;

  function placeSeen(secondsAgo: number): number {
    const held = Math.max(0, (context.now - since) / 1000 - secondsAgo);
    return within(origin + direction * woundSeconds(held) * sampleRate, envelope.length);
  }

  context.show({ phase: "winding", listening });
  return {
    kind: "wind",
    async tick() {
      if (direction !== 0) context.moveTo(placeSeen(0));
      return null;
    },
    async end() {
      if (direction === 0) return;
      const isAtAnEnd = placeSeen(0) === (direction < 0 ? 0 : envelope.length);
      context.moveTo(placeSeen(isAtAnEnd ? 0 : REACTION_SECONDS));
    },
  };
}
