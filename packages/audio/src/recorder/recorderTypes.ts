/** What goes into the recorder and what comes out. Positions and lengths are in samples. */

import type { Microphone, Speaker } from "../devices";
import type { Mode } from "../edit/editList";
import type { Marks } from "../edit/marks";
import type { Envelope } from "../waveform/envelope";

export type Direction = -1 | 1;

export type Command =
  | { type: "record" | "pause" | "play" | "stop" | "hearRange" | "hearJoin" }
  | { type: "skip" | "jump" | "stepPause"; direction: Direction }
  | { type: "seek"; to: number }
  | { type: "shift"; by: number }
  /** A held wind button, or with direction 0 a finger on the waveform. Both last until `release`. */
  | { type: "hold"; direction: Direction | 0 }
  | { type: "release" }
  | { type: "mode"; mode: Mode }
  | { type: "mark"; edge: keyof Marks }
  | { type: "setMarks"; marks: Marks }
  | { type: "cut" | "deleteAll" | "undo" | "redo" }
  | { type: "dismissNotice" | "background" | "leave" | "close" | "tick" };

export type Phase = "idle" | "starting" | "recording" | "saving" | "playing" | "winding" | "closed";

export type Notice =
  | "recovered"
  | "background"
  | "microphoneLost"
  | "microphoneSilent"
  | "nothingRecorded"
  | "storage"
  | "limitNear"
  | "limit"
  | "saveFailed"
  | "playbackFailed";

export type Cue = "started" | "stopped" | "warning";

/** All that a screen shows. Each change makes a new object. */
export interface RecorderView {
  phase: Phase;
  /** Playing, or winding with playback to follow. */
  listening: boolean;
  mode: Mode;
  cursor: number;
  /** Includes the take that is running. */
  envelope: Envelope;
  /** While a take runs: where it began, and the recording as it was before. It ends at the cursor. */
  take: { from: number; before: Envelope } | null;
  marks: Marks;
  canUndo: boolean;
  canRedo: boolean;
  notice: Notice | null;
}

export interface RecorderOptions {
  microphone: Microphone;
  speaker: Speaker;
  mode: Mode;
  onCue(cue: Cue): void;
  /** Called after each edit, with the recording's new length. */
  onEdited(length: number): void;
}
