import { NO_MARKS } from "../edit/marks";
import type { Recording } from "../takes/recording";
import { isNearlyFull } from "./liveTake";
import type { Notice, RecorderOptions, RecorderView } from "./recorderTypes";

/** Something that goes on between commands. The recorder runs at most one. */
export interface Operation {
  kind: "take" | "playback" | "wind";
  /** Brings the view up to date. False once the operation should end. */
  tick(): Promise<boolean>;
  /** `reason` is given when it is not the author who ends it. */
  end(reason?: Notice): Promise<void>;
  /** Puts the cursor where it is at this instant, which may be up to a tick ahead of the view. */
  syncCursor?(): void;
}

/** What the recorder and its operations share: the recording, the devices and the view. */
export class RecorderContext {
  view: RecorderView;
  readonly listeners = new Set<() => void>();

  constructor(
    readonly recording: Recording,
    readonly options: RecorderOptions,
  ) {
    const { recoveredTo } = recording;
    this.view = {
      ...this.savedView(),
      phase: "idle",
      listening: false,
      mode: options.mode,
      cursor: recoveredTo ?? recording.length,
      notice: recoveredTo === null ? null : "recovered",
    };
  }

  show(changes: Partial<RecorderView>): void {
    this.view = { ...this.view, ...changes };
    for (const listener of this.listeners) listener();
  }

  showEdit(cursor: number): void {
    this.show({ ...this.savedView(), cursor });
    this.options.onEdited(this.view.envelope.length);
  }

  warn(notice: Notice): void {
    this.show({ notice });
    this.options.onCue("warning");
  }

  /** Platforms word a full disk in many ways, so the disk is asked and not the error. */
  async warnOfFailure(otherwise: Notice): Promise<void> {
    const full = await isNearlyFull(this.recording.place).catch(() => false);
    this.warn(full ? "storage" : otherwise);
  }

  private savedView(): Pick<RecorderView, "envelope" | "take" | "marks" | "canUndo" | "canRedo"> {
    const { undo, redo } = this.recording.history;
    return {
      envelope: this.recording.envelope(),
      take: null,
      marks: NO_MARKS,
      canUndo: undo.length > 0,
      canRedo: redo.length > 0,
    };
  }
}
