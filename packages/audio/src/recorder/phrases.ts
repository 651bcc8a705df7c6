/** Which phrase a tap means. A phrase runs from the bound in one pause to the bound in the next. */

import type { Range } from "../edit/editList";
import { hasMark, markedRange } from "../edit/marks";
import type { Envelope } from "../waveform/envelope";
import { PEAKS_PER_SECOND } from "../waveform/measure";
import { pausesBetween, type Pause } from "../waveform/pauses";
import type { Direction, RecorderView } from "./recorderTypes";

/** How long after hearing or seeing something a thumb answers. */
export const REACTION_SECONDS = 0.4;
/** With no pause this near, there is no telling where a phrase ends. */
export const REACH_SECONDS = 30;
/** Most phrases are short, so the search begins close by. */
const SEARCHES_SECONDS = [1, 2, 4, 8, 16, REACH_SECONDS];

/** What Say again and Cut act on. Marks that hold no range select nothing, not the phrase. */
export function selectionOf({ marks, envelope, phrase }: RecorderView): Range | null {
  return hasMark(marks) ? markedRange(marks, envelope.length) : phrase;
}

/** Whether Record would replace the selection, and not go in at the cursor. */
export function nextTakeReplaces({ phase, marks: { start, end } }: RecorderView): boolean {
  return phase === "leadIn" || phase === "awaitingKey" || (start ?? Infinity) < (end ?? 0);
}

/** The next bound before (-1) or after (1) `position`. The recording's ends are bounds too. */
export function boundFrom(
  envelope: Envelope,
  position: number,
  direction: Direction,
): number | null {
  for (const seconds of SEARCHES_SECONDS) {
    const furthest = position + direction * seconds * PEAKS_PER_SECOND * envelope.samplesPerPeak;
    const found = pausesBetween(
      envelope,
      Math.min(position, furthest),
      Math.max(position, furthest),
    )
      .filter(({ bound }) => (bound - position) * direction > 0)
      .at(direction > 0 ? 0 : -1);
    if (found) return found.bound;
    if (direction < 0 && furthest <= 0) return 0;
    if (direction > 0 && furthest >= envelope.length) return envelope.length;
  }
  return null;
}

export function pauseAt(envelope: Envelope, position: number): Pause | undefined {
  return pausesBetween(envelope, position, position)[0];
}

/** On a bound it is the phrase that begins there, and at the very end the last one. */
export function phraseAt(envelope: Envelope, cursor: number): Range | null {
  if (envelope.length === 0) return null;
  const position = Math.min(cursor, envelope.length - 1);
  // Counted from the speech, so that a long think after it does not put it out of reach.
  const pause = pauseAt(envelope, position);
  const inside = pause && position < pause.bound ? Math.max(0, pause.from - 1) : position;
  const from = boundFrom(envelope, inside + 1, -1);
  const to = boundFrom(envelope, inside, 1);
  return from === null || to === null ? null : { from, to };
}

/** For `late` samples after a pause it is still the phrase before, if that was in `heard`. */
export function phraseHeard(envelope: Envelope, heard: Range, late: number): Range | null {
  const pause = pausesBetween(envelope, heard.to - late, heard.to).at(-1);
  return phraseAt(envelope, pause && pause.from > heard.from ? pause.from - 1 : heard.to);
}

/** A take's last phrase. It never reaches into older audio, even where no pause parts the two. */
export function phraseSpoken(envelope: Envelope, take: Range): Range | null {
  const lastSound = (pauseAt(envelope, take.to - 1)?.from ?? take.to) - 1;
  // Nothing has been said in it yet, so the author still means what came before.
  if (lastSound < take.from) {
    const earlier = phraseAt(envelope, Math.max(0, lastSound));
    return earlier && { from: earlier.from, to: take.to };
  }
  const bound = boundFrom(envelope, lastSound + 1, -1);
  const reach = REACH_SECONDS * PEAKS_PER_SECOND * envelope.samplesPerPeak;
  if (bound === null) return lastSound - take.from <= reach ? take : null;
  const isFirst = (pauseAt(envelope, bound)?.from ?? bound) <= take.from + envelope.samplesPerPeak;
  return isFirst ? take : { from: bound, to: take.to };
}
