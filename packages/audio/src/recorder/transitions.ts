/** The recorder's state table: what each command does to the operation that it meets. */

import type { Command } from "./recorderTypes";

/** `end`: finish the operation, then run the command. `keep`: run it alongside. `drop`: ignore it. */
type Rule = "end" | "keep" | "drop";
type Rules = Record<"take" | "playback" | "wind", Rule>;

const TAKES_OVER: Rules = { take: "end", playback: "end", wind: "end" };
const ALONGSIDE: Rules = { take: "keep", playback: "keep", wind: "keep" };
const ENDS_A_TAKE: Rules = { take: "end", playback: "keep", wind: "keep" };

export const TRANSITIONS: Record<Command["type"], Rules> = {
  record: { take: "drop", playback: "end", wind: "end" },
  pause: { take: "end", playback: "drop", wind: "drop" },
  stop: { take: "drop", playback: "end", wind: "end" },
  release: { take: "drop", playback: "drop", wind: "keep" },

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
  cut: TAKES_OVER,
  deleteAll: TAKES_OVER,
  undo: TAKES_OVER,
  redo: TAKES_OVER,
  background: TAKES_OVER,
  leave: TAKES_OVER,
  close: TAKES_OVER,

  dismissNotice: ALONGSIDE,
  tick: ALONGSIDE,
};
