/** Where the transport buttons take the cursor, and what the play buttons play. */

import { markedRange, within } from "../edit/marks";
import type { Passage } from "../playback/playback";
import { pauseFrom } from "../waveform/pauses";
import type { Command, RecorderView } from "./recorderTypes";

const SKIP_SECONDS = 5;
/** Playback runs on between two taps. Without this, the second would find the same pause again. */
const RETAP_SECONDS = 0.8;
const JOIN_CONTEXT_SECONDS = 2;
const FIRST_WIND_SPEED = 8;
const TOP_WIND_SPEED = 320;

export type CursorCommand = Extract<
  Command,
  { type: "skip" | "jump" | "stepPause" | "seek" | "shift" }
>;

export function destinationOf(move: CursorCommand, view: RecorderView, sampleRate: number): number {
  const { cursor, envelope } = view;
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
      const allowance = view.listening && move.direction < 0 ? RETAP_SECONDS * sampleRate : 0;
      return pauseFrom(envelope, cursor - allowance, move.direction);
    }
  }
}

/** The seconds of audio that pass while a wind button is held. The speed doubles each second. */
export function woundSeconds(heldSeconds: number): number {
  const speedingUp = Math.min(heldSeconds, Math.log2(TOP_WIND_SPEED / FIRST_WIND_SPEED));
  return (
    (FIRST_WIND_SPEED * (2 ** speedingUp - 1)) / Math.LN2 +
    TOP_WIND_SPEED * (heldSeconds - speedingUp)
  );
}

export function passageFor(
  button: "play" | "hearRange" | "hearJoin",
  view: RecorderView,
  sampleRate: number,
): Passage | null {
  const { cursor, envelope, marks } = view;
  const { length } = envelope;
  if (button === "play") {
    return { from: cursor < length ? cursor : pauseFrom(envelope, length, -1), to: length };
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
