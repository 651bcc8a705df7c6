import { NO_MARKS } from "../edit/marks";
import type { Recording } from "../takes/recording";
import { MicrophoneLine } from "./microphoneLine";
import { phraseAt } from "./phrases";
import type { Command, Notice, RecorderOptions, RecorderView } from "./recorderTypes";
import { DiskStalledError } from "./watchedDisk";

/** A take ends while there is still room to save it, and for the system to work. */
const RESERVE_BYTES = 30_000_000;
export const LOW_STORAGE_BYTES = 2 * RESERVE_BYTES;

/** Something that goes on between commands. The recorder runs at most one. */
export interface Operation {
  kind: "take" | "playback" | "wind" | "leadIn";
  /** Brings the view up to date. Once it has run its course, returns the command that follows. */
  tick(): Promise<Command | null>;
  /** `reason` is given when it is not the author who ends it. */
  end(reason?: Notice): Promise<void>;
  /** Puts the cursor where it is at this instant, which may be up to a tick ahead of the view. */
  syncCursor?(): void;
}

type SavedView = Pick<
  RecorderView,
  "envelope" | "take" | "marks" | "canUndo" | "canRedo" | "mishaps"
>;

/** What the recorder and its operations share: the recording, the devices and the view. */
export class RecorderContext {
  view: RecorderView;
  /** When the command that is running was given, which may be a while ago. */
  now = performance.now();
  readonly line: MicrophoneLine;
  readonly listeners = new Set<() => void>();

  constructor(
    readonly recording: Recording,
    readonly options: RecorderOptions,
  ) {
    const saved = this.savedView();
    const cursor = recording.recoveredTo ?? saved.envelope.length;
    this.line = new MicrophoneLine(options.microphone, recording.place.sampleRate);
    this.view = {
      ...saved,
      phase: "idle",
      listening: false,
      mode: options.mode,
      speed: 1,
      cursor,
      phrase: phraseAt(saved.envelope, cursor),
      notice: recording.hasNews ? "mishaps" : null,
      report: null,
      isMicrophoneDenied: false,
    };
    this.lookForMissingAudio();
  }

  show(changes: Partial<RecorderView>): void {
    this.view = { ...this.view, ...changes };
    for (const listener of this.listeners) listener();
  }

  moveTo(cursor: number): void {
    this.show({ cursor, phrase: phraseAt(this.view.envelope, cursor) });
  }

  showEdit(result: Pick<RecorderView, "cursor" | "phrase" | "report">): void {
    this.show({ ...this.savedView(), ...result, notice: null });
    this.options.onEdited(this.view.envelope.length);
  }

  warn(notice: Notice): void {
    this.show({ notice });
    this.options.onCue("warning");
  }

  async isNearlyFull(): Promise<boolean> {
    const free = await this.recording.place.disk.freeBytes();
    if (free < LOW_STORAGE_BYTES) this.options.onStorageLow();
    return free < RESERVE_BYTES;
  }

  /** Platforms word a full disk in many ways, so the disk is asked and not the error. */
  async noticeFor(error: unknown, otherwise: Notice): Promise<Notice> {
    if (error instanceof DiskStalledError) return "diskStalled";
    return (await this.isNearlyFull().catch(() => false)) ? "storage" : otherwise;
  }

  /** A microphone that was withdrawn fails like one that is busy. No tap waits for the answer. */
  checkPermission(): void {
    void this.options.microphone
      .isAllowed(false)
      .catch(() => true)
      .then((isAllowed) => isAllowed || this.show({ isMicrophoneDenied: true, notice: null }));
  }

  /** No tap waits for this. If it fails, Send looks again, and refuses if it fails there too. */
  lookForMissingAudio(): void {
    void this.recording
      .findMissing()
      .catch(() => [])
      .then(() => {
        const { mishaps } = this.recording;
        if (mishaps.missing.length > this.view.mishaps.missing.length)
          this.show({ mishaps, notice: "mishaps" });
      });
  }

  private savedView(): SavedView {
    const { history, mishaps } = this.recording;
    return {
      envelope: this.recording.audio().envelope,
      take: null,
      marks: NO_MARKS,
      canUndo: history.undo.length > 0,
      canRedo: history.redo.length > 0,
      mishaps,
    };
  }
}
