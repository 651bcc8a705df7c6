/** Where the transport buttons take the cursor, and what the play buttons play. */

import { markedRange, within } from "../edit/marks";
import type { Passage } from "../playback/playback";
import { REACH_SECONDS, boundFrom } from "./phrases";
import type { Command, RecorderView } from "./recorderTypes";

export const SKIP_SECONDS = 5;
/** Playback runs on between two taps. Without this, the second would find the same pause again. */
const RETAP_SECONDS = 0.8;
const JOIN_CONTEXT_SECONDS = 2;

export type CursorCommand = Extract<
  Command,
  { type: "skip" | "jump" | "stepPause" | "seek" | "shift" }
>;

export function destinationOf(move: CursorCommand, view: RecorderView, sampleRate: number): number {
  const { cursor, envelope, listening, speed } = view;
  switch (move.type) {
    case "seek":
      return within(move.to, envelope.length);
    case "shift":
      return within(cursor + move.by, envelope.length);
    case "skip":
      return within(cursor + move.direction * SKIP_SECONDS * sampleRate, envelope.length);
    case "jump":
      return move.direction < 0 ? 0 : envelope.length;
    case "stepPause": {
      const allowance = listening && move.direction < 0 ? RETAP_SECONDS * speed * sampleRate : 0;
      return (
        boundFrom(envelope, cursor - allowance, move.direction) ??
        within(cursor + move.direction * REACH_SECONDS * sampleRate, envelope.length)
      );
    }
  }
}

export function passageFor(
  button: "play" | "hearRange" | "hearJoin",
  view: RecorderView,
  sampleRate: number,
): Passage | null {
  const { cursor, envelope, marks } = view;
  const { length } = envelope;
  if (button === "play") {
    const lastPhrase = (): number =>
      destinationOf({ type: "stepPause", direction: -1 }, view, sampleRate);
    return { from: cursor < length ? cursor : lastPhrase(), to: length };
  }
  const range = markedRange(marks, length);
  if (!range || button === "hearRange") return range;
  const context = JOIN_CONTEXT_SECONDS * sampleRate;
  return {
    from: within(range.from - context, length),
    to: within(range.to + context, length),
    skip: range,
  };
}
