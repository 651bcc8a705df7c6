/** What goes into the recorder and what comes out. Positions and lengths are in samples. */

import type { Microphone, Speaker } from "../devices";
import type { Mode, Placement, Range } from "../edit/editList";
import type { Marks } from "../edit/marks";
import type { Mishaps } from "../takes/recording";
import type { Envelope } from "../waveform/envelope";

export type Direction = -1 | 1;

export const SPEEDS = [1, 1.5, 2] as const;
export type Speed = (typeof SPEEDS)[number];

export type Command =
  | { type: "record" | "pause" | "play" | "stop" | "hearRange" | "hearJoin" }
  /** With `waitsForKey`, the take begins only at the next `record`. */
  | { type: "sayAgain"; waitsForKey: boolean }
  | { type: "skip" | "jump" | "stepPause"; direction: Direction }
  | { type: "seek"; to: number }
  | { type: "shift"; by: number }
  /** A held wind button, or with direction 0 a finger on the waveform. Both last until `release`. */
  | { type: "hold"; direction: Direction | 0 }
  | { type: "release" }
  | { type: "mode"; mode: Mode }
  | { type: "speed"; speed: Speed }
  | { type: "mark"; edge: keyof Marks }
  | { type: "setMarks"; marks: Marks }
  | { type: "cut" | "deleteAll" | "undo" | "redo" }
  /** The recorder has come into view. */
  | { type: "arrive"; isMicrophoneAllowed: boolean }
  | { type: "dismissNotice" | "background" | "leave" | "close" | "tick" };

export type Phase =
  | "idle"
  | "starting"
  | "recording"
  | "saving"
  | "playing"
  | "winding"
  | "leadIn"
  | "awaitingKey"
  | "closed";

export type Notice =
  | "mishaps"
  | "needsMarks"
  | "emptyRange"
  | "saveFailed"
  | "playbackFailed"
  // While a take goes on:
  | "noSignal"
  | "noSpeech"
  | "clipping"
  | "limitNear"
  // Why one ended:
  | "background"
  | "microphoneInterrupted"
  | "microphoneUnplugged"
  | "microphoneStalled"
  | "microphoneSilent"
  | "nothingRecorded"
  | "nothingSaid"
  | "storage"
  | "diskStalled"
  | "writeFailed"
  | "limit";

/** What the last edit did. */
export interface Report {
  action: "record" | "insert" | "overwrite" | "replace" | "cut" | "delete" | "undo" | "redo";
  added: number;
  removed: number;
}

export type Cue = "started" | "stopped" | "warning";

/** All that a screen shows. Each change makes a new object. */
export interface RecorderView {
  phase: Phase;
  /** Playing, or winding with playback to follow. */
  listening: boolean;
  mode: Mode;
  speed: Speed;
  cursor: number;
  /** The phrase that a tap would mean now. Null where no pause is near. */
  phrase: Range | null;
  /** Includes the take that is running. */
  envelope: Envelope;
  /** While a take runs: where it goes, and the recording as it was before. It ends at the cursor. */
  take: { placement: Placement; before: Envelope } | null;
  marks: Marks;
  canUndo: boolean;
  canRedo: boolean;
  notice: Notice | null;
  report: Report | null;
  mishaps: Mishaps;
  isMicrophoneDenied: boolean;
}

export interface RecorderOptions {
  microphone: Microphone;
  speaker: Speaker;
  mode: Mode;
  onCue(cue: Cue): void;
  /** Called after each edit, with the recording's new length. */
  onEdited(length: number): void;
  /** Called well before the disk is too full to record, so that room can be made. */
  onStorageLow(): void;
}
