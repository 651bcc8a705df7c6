/** The recorder's state table: what each command does to the operation that it meets. */

import type { Operation } from "./recorderContext";
import type { Command } from "./recorderTypes";

/**
 * `end`: finish the operation, then run the command. `keep`: run it alongside. `drop`: ignore it.
 * `actOn`: like `end`, but the command is meant for what the operation recorded, so with nothing
 * recorded it does not run.
 */
type Rule = "end" | "keep" | "drop" | "actOn";
type Rules = Record<Operation["kind"], Rule>;

const TAKES_OVER: Rules = { take: "end", playback: "end", wind: "end", leadIn: "end" };
const ALONGSIDE: Rules = { take: "keep", playback: "keep", wind: "keep", leadIn: "keep" };
const IGNORED: Rules = { take: "drop", playback: "drop", wind: "drop", leadIn: "drop" };
const ENDS_A_TAKE: Rules = { ...ALONGSIDE, take: "end", leadIn: "end" };

export const TRANSITIONS: Record<Command["type"], Rules> = {
  record: { ...TAKES_OVER, take: "drop", leadIn: "keep" },
  sayAgain: { ...TAKES_OVER, leadIn: "keep" },
  pause: { ...IGNORED, take: "end" },
  stop: { ...TAKES_OVER, take: "drop" },
  release: { ...IGNORED, wind: "keep" },
  cut: { ...TAKES_OVER, take: "actOn", playback: "keep" },
  undo: { ...TAKES_OVER, take: "actOn", leadIn: "actOn" },

  skip: ENDS_A_TAKE,
  jump: ENDS_A_TAKE,
  stepPause: ENDS_A_TAKE,
  seek: ENDS_A_TAKE,
  shift: ENDS_A_TAKE,
  hold: ENDS_A_TAKE,
  mode: ENDS_A_TAKE,
  mark: ENDS_A_TAKE,
  setMarks: ENDS_A_TAKE,

  play: TAKES_OVER,
  hearRange: TAKES_OVER,
  hearJoin: TAKES_OVER,
  deleteAll: TAKES_OVER,
  redo: TAKES_OVER,
  background: TAKES_OVER,
  leave: TAKES_OVER,
  close: TAKES_OVER,

  speed: ALONGSIDE,
  arrive: ALONGSIDE,
  dismissNotice: ALONGSIDE,
  tick: ALONGSIDE,
};
