import type { Range } from "../edit/editList";
import { hasMark, tidyMarks, withMark } from "../edit/marks";
import type { Passage } from "../playback/playback";
import { destinationOf, passageFor } from "./cursorTargets";
import { removeRange, stepHistory } from "./edits";
import { startLeadIn } from "./leadInOperation";
import { nextTakeReplaces, phraseAt, selectionOf } from "./phrases";
import { startPlayback } from "./playbackOperation";
import type { Operation, RecorderContext } from "./recorderContext";
import type { Command, Notice, RecorderView } from "./recorderTypes";
import { startTake } from "./takeOperation";
import { TRANSITIONS } from "./transitions";
import { startWind } from "./windOperation";

/** Runs one command at a time. `TRANSITIONS` says what each does to the operation that is going on. */
export class StateMachine {
  private operation: Operation | null = null;

  constructor(private readonly context: RecorderContext) {}

  get isBusy(): boolean {
    return this.operation !== null;
  }

  /** Never rejects: a failure becomes the view's notice. */
  async handle(command: Command): Promise<void> {
    await this.step(command).catch((error: unknown) => this.fail(error));
    if (command.type === "close") this.context.show({ phase: "closed" });
  }

  private get view(): RecorderView {
    return this.context.view;
  }

  private async step(command: Command): Promise<void> {
    const rule = this.operation ? TRANSITIONS[command.type][this.operation.kind] : "keep";
    if (rule === "drop") return;
    if (rule !== "keep") {
      const { history } = this.context.recording;
      await this.endOperation(command.type === "background" ? "background" : undefined);
      if (rule === "actOn" && this.context.recording.history === history) return;
    }
    if (command.type !== "tick") this.operation?.syncCursor?.();
    await this.run(command);
  }

  private async run(command: Command): Promise<void> {
    const { context, view } = this;
    const { sampleRate } = context.recording.place;
    const { cursor, marks, listening, envelope } = view;
    const isPlaying = this.operation?.kind === "playback";
    switch (command.type) {
      case "tick":
        return this.tick();
      case "record":
        return this.record();
      case "sayAgain":
        return this.sayAgain(command.waitsForKey);
      case "play":
      case "hearRange":
      case "hearJoin":
        return this.play(passageFor(command.type, view, sampleRate));
      case "skip":
      case "jump":
      case "stepPause":
      case "shift":
      case "seek": {
        const to = destinationOf(command, view, sampleRate);
        return isPlaying ? this.playFrom(to) : context.moveTo(to);
      }
      case "hold":
        await this.endOperation();
        return this.begin(startWind(context, command.direction, listening));
      case "release":
        await this.endOperation();
        return listening ? this.playFrom(this.view.cursor) : undefined;
      case "speed":
        context.show({ speed: command.speed });
        return isPlaying ? this.playFrom(cursor) : undefined;
      case "mode":
        return context.show({ mode: command.mode });
      case "mark":
        return context.show({ marks: withMark(marks, command.edge, cursor), notice: null });
      case "setMarks":
        return context.show({ marks: tidyMarks(command.marks, envelope.length) });
      case "cut":
        return this.cut();
      case "deleteAll":
        return removeRange(context, { from: 0, to: envelope.length }, "delete");
      case "undo":
      case "redo":
        return stepHistory(context, command.type);
      case "arrive":
        if (command.isMicrophoneAllowed && envelope.length === 0 && !this.operation)
          context.line.getReady();
        return context.show({ isMicrophoneDenied: !command.isMicrophoneAllowed });
      case "dismissNotice":
        return context.show({ notice: null });
      case "background":
      case "leave":
        return context.line.close();
      case "close":
        context.line.close();
        return context.recording.tidy();
      // These do nothing but end an operation.
      case "pause":
      case "stop":
    }
  }

  private async record(): Promise<void> {
    const replaced = nextTakeReplaces(this.view) ? selectionOf(this.view) : null;
    await this.endOperation();
    await this.begin(await startTake(this.context, replaced));
  }

  private async sayAgain(waitsForKey: boolean): Promise<void> {
    let selection = this.selectionOrAsk();
    if (!selection) return;
    if (this.operation) {
      const { envelope, marks, phrase } = this.view;
      const earlier = phraseAt(envelope, Math.max(0, selection.from - 1));
      if (!earlier || selection.from === 0) return;
      const isMarked = selection !== phrase;
      selection = { from: earlier.from, to: selection.to };
      await this.endOperation();
      this.context.show(
        isMarked ? { marks: { ...marks, start: earlier.from } } : { phrase: selection },
      );
    }
    await this.begin(startLeadIn(this.context, selection, waitsForKey));
  }

  private async cut(): Promise<void> {
    const { listening } = this.view;
    if (!this.selectionOrAsk()) return;
    const { phrase } = this.view;
    await this.endOperation();
    // What was tinted at the tap goes, even if playback has crossed into the next phrase since.
    this.context.show({ phrase });
    await removeRange(this.context, selectionOf(this.view)!, "cut");
    if (listening) await this.playFrom(this.view.cursor);
  }

  private selectionOrAsk(): Range | null {
    const selection = selectionOf(this.view);
    const { marks, envelope } = this.view;
    if (!selection && envelope.length > 0)
      this.context.warn(hasMark(marks) ? "emptyRange" : "needsMarks");
    return selection;
  }

  private playFrom(from: number): Promise<void> {
    return this.play({ from, to: this.view.envelope.length });
  }

  private async play(passage: Passage | null): Promise<void> {
    await this.endOperation();
    if (passage) await this.begin(startPlayback(this.context, passage));
  }

  private async begin(operation: Operation | null): Promise<void> {
    this.operation = operation;
    await (operation ? this.tick() : this.endOperation());
  }

  private async tick(): Promise<void> {
    const next = await this.operation?.tick();
    if (next) await this.step(next);
  }

  private async endOperation(reason?: Notice): Promise<void> {
    const { operation } = this;
    this.operation = null;
    try {
      await operation?.end(reason);
    } finally {
      if (this.view.phase !== "idle") this.context.show({ phase: "idle", listening: false });
    }
  }

  private async fail(error: unknown): Promise<void> {
    const { context, operation } = this;
    context.line.close();
    const notice = await context.noticeFor(error, FAILURES[operation?.kind ?? "none"]);
    // Ending may fail for the same cause, and the one notice covers both.
    await Promise.allSettled([this.endOperation(notice)]);
    if (operation?.kind !== "take") context.warn(notice);
  }
}

const FAILURES = {
  take: "writeFailed",
  playback: "playbackFailed",
  leadIn: "playbackFailed",
  wind: "playbackFailed",
  none: "saveFailed",
} as const;
