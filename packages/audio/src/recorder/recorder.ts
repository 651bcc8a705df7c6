import { removal } from "../edit/editList";
import { edit, redo, undo, type Change } from "../edit/history";
import { markedRange, tidyMarks } from "../edit/marks";
import type { Passage } from "../playback/playback";
import type { Recording } from "../takes/recording";
import { destinationOf, passageFor } from "./cursorTargets";
import { startPlayback, startTake, startWind } from "./operations";
import { RecorderContext, type Operation } from "./recorderContext";
import type { Command, Notice, RecorderOptions, RecorderView } from "./recorderTypes";
import { TRANSITIONS } from "./transitions";

const TICK_MS = 33;

/**
 * The dictaphone, as one state machine. Commands run one at a time in the order of the taps, and
 * `TRANSITIONS` says what each does to the take, playback or wind that is going on.
 */
export class Recorder {
  private readonly context: RecorderContext;
  private operation: Operation | null = null;
  private readonly waiting: Command[] = [];
  private working: Promise<void> | null = null;
  private isTickDue = false;

  constructor(recording: Recording, options: RecorderOptions) {
    this.context = new RecorderContext(recording, options);
  }

  get view(): RecorderView {
    return this.context.view;
  }

  get sampleRate(): number {
    return this.context.recording.place.sampleRate;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.context.listeners.add(listener);
    return () => this.context.listeners.delete(listener);
  };

  /** Resolves once no command is waiting. It never rejects: a failure becomes the view's notice. */
  send(command: Command): Promise<void> {
    const last = this.waiting[this.waiting.length - 1];
    // A press that is over before its turn has come never needs the microphone.
    if (command.type === "pause" && last?.type === "record") this.waiting.pop();
    this.waiting.push(command);
    return (this.working ??= Promise.resolve().then(() => this.work()));
  }

  private async work(): Promise<void> {
    for (let command = this.waiting.shift(); command; command = this.waiting.shift()) {
      if (this.view.phase === "closed") continue;
      await this.step(command).catch(() => this.fail());
      if (command.type === "close") this.context.show({ phase: "closed" });
    }
    this.working = null;
    if (!this.operation || this.isTickDue) return;
    this.isTickDue = true;
    setTimeout(() => {
      this.isTickDue = false;
      void this.send({ type: "tick" });
    }, TICK_MS);
  }

  private async step(command: Command): Promise<void> {
    const rule = this.operation ? TRANSITIONS[command.type][this.operation.kind] : "keep";
    if (rule === "drop") return;
    if (rule === "end")
      await this.endOperation(command.type === "background" ? "background" : undefined);
    if (command.type !== "tick") this.operation?.syncCursor?.();
    await this.run(command);
  }

  private async run(command: Command): Promise<void> {
    const { context, sampleRate } = this;
    const {
      cursor,
      marks,
      listening,
      envelope: { length },
    } = this.view;
    const { history } = context.recording;
    switch (command.type) {
      case "tick":
        return this.tick();
      case "record":
        return this.unlessRecovering(async () => this.begin(await startTake(context)));
      case "play":
      case "hearRange":
      case "hearJoin":
        return this.play(passageFor(command.type, this.view, sampleRate));
      case "skip":
      case "jump":
      case "stepPause":
      case "shift":
      case "seek": {
        const to = destinationOf(command, this.view, sampleRate);
        return this.operation?.kind === "playback"
          ? this.play({ from: to, to: length })
          : context.show({ cursor: to });
      }
      case "hold":
        await this.endOperation();
        return this.begin(startWind(context, command.direction, listening));
      case "release":
        return listening ? this.play({ from: cursor, to: length }) : this.endOperation();
      case "mode":
        return context.show({ mode: command.mode });
      case "mark":
        return context.show({ marks: tidyMarks({ ...marks, [command.edge]: cursor }, length) });
      case "setMarks":
        return context.show({ marks: tidyMarks(command.marks, length) });
      case "cut":
      case "deleteAll": {
        const range = markedRange(command.type === "cut" ? marks : { start: 0, end: null }, length);
        return this.change(range && edit(history, removal(range), cursor));
      }
      case "undo":
        return this.change(undo(history));
      case "redo":
        return this.change(redo(history));
      case "dismissNotice":
        return context.show({ notice: null });
      case "close":
        return context.recording.tidy();
      // These do nothing but end an operation.
      case "pause":
      case "stop":
      case "background":
      case "leave":
    }
  }

  private async begin(operation: Operation | null): Promise<void> {
    this.operation = operation;
    await (operation ? this.tick() : this.endOperation());
  }

  private async tick(): Promise<void> {
    if (this.operation && !(await this.operation.tick())) await this.endOperation();
  }

  private async endOperation(reason?: Notice): Promise<void> {
    const { operation } = this;
    this.operation = null;
    try {
      await operation?.end(reason);
    } finally {
      this.context.show({ phase: "idle", listening: false });
    }
  }

  private async play(passage: Passage | null): Promise<void> {
    await this.endOperation();
    if (passage) await this.begin(startPlayback(this.context, passage));
  }

  private change(change: Change | null): Promise<void> {
    return this.unlessRecovering(async () => {
      if (!change) return;
      await this.context.recording.change(change.history);
      this.context.show({ notice: null });
      this.context.showEdit(change.cursor);
    });
  }

  /** A take that could not be read when it ended comes first: an edit would move its place. */
  private async unlessRecovering(action: () => Promise<void>): Promise<void> {
    const { recording } = this.context;
    if (!recording.hasPendingTake) return action();
    await recording.recover();
    if (recording.recoveredTo === null) return action();
    this.context.showEdit(recording.recoveredTo);
    this.context.warn("recovered");
  }

  private async fail(): Promise<void> {
    const notice = this.operation?.kind === "playback" ? "playbackFailed" : "saveFailed";
    // Ending may fail for the same cause, and the one notice covers both.
    await Promise.allSettled([this.endOperation(notice)]);
    await this.context.warnOfFailure(notice);
  }
}
