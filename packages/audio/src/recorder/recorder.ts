import { removal } from "../edit/editList";
import { edit, redo, undo, type Change } from "../edit/history";
import { markedRange, tidyMarks } from "../edit/marks";
import type { Passage } from "../playback/playback";
import type { Recording } from "../takes/recording";
import { destinationOf, passageFor } from "./cursorTargets";
import { startPlayback, startTake, startWind } from "./operations";
import { Deck, type Activity } from "./recorderContext";
import type { Command, Notice, RecorderOptions, RecorderView } from "./recorderTypes";
import { TRANSITIONS } from "./transitions";

const TICK_MS = 33;

/**
 * The dictaphone, as one state machine. Commands run one at a time in the order of the taps, and
 * `TRANSITIONS` says what each does to the take, playback or wind that is going on.
 */
export class Recorder {
  private readonly deck: Deck;
  private activity: Activity | null = null;
  private readonly waiting: Command[] = [];
  private working: Promise<void> | null = null;
  private isTickDue = false;

  constructor(recording: Recording, options: RecorderOptions) {
    this.deck = new Deck(recording, options);
  }

  get view(): RecorderView {
    return this.deck.view;
  }

  get sampleRate(): number {
    return this.deck.recording.place.sampleRate;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.deck.listeners.add(listener);
    return () => this.deck.listeners.delete(listener);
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
      if (command.type === "close") this.deck.show({ phase: "closed" });
    }
    this.working = null;
    if (!this.activity || this.isTickDue) return;
    this.isTickDue = true;
    setTimeout(() => {
      this.isTickDue = false;
      void this.send({ type: "tick" });
    }, TICK_MS);
  }

  private async step(command: Command): Promise<void> {
    const rule = this.activity ? TRANSITIONS[command.type][this.activity.kind] : "keep";
    if (rule === "drop") return;
    if (rule === "end")
      await this.endActivity(command.type === "background" ? "background" : undefined);
    if (command.type !== "tick") this.activity?.syncCursor?.();
    await this.run(command);
  }

  private async run(command: Command): Promise<void> {
    const { deck, sampleRate } = this;
    const {
      cursor,
      marks,
      listening,
      envelope: { length },
    } = this.view;
    const { history } = deck.recording;
    switch (command.type) {
      case "tick":
        return this.tick();
      case "record":
        return this.unlessRecovering(async () => this.begin(await startTake(deck)));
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
        return this.activity?.kind === "playback"
          ? this.play({ from: to, to: length })
          : deck.show({ cursor: to });
      }
      case "hold":
        await this.endActivity();
        return this.begin(startWind(deck, command.direction, listening));
      case "release":
        return listening ? this.play({ from: cursor, to: length }) : this.endActivity();
      case "mode":
        return deck.show({ mode: command.mode });
      case "mark":
        return deck.show({ marks: tidyMarks({ ...marks, [command.edge]: cursor }, length) });
      case "setMarks":
        return deck.show({ marks: tidyMarks(command.marks, length) });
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
        return deck.show({ notice: null });
      case "close":
        return deck.recording.tidy();
      // These do nothing but end an activity.
      case "pause":
      case "stop":
      case "background":
      case "leave":
    }
  }

  private async begin(activity: Activity | null): Promise<void> {
    this.activity = activity;
    await (activity ? this.tick() : this.endActivity());
  }

  private async tick(): Promise<void> {
    if (this.activity && !(await this.activity.tick())) await this.endActivity();
  }

  private async endActivity(reason?: Notice): Promise<void> {
    const { activity } = this;
    this.activity = null;
    try {
      await activity?.end(reason);
    } finally {
      this.deck.show({ phase: "idle", listening: false });
    }
  }

  private async play(passage: Passage | null): Promise<void> {
    await this.endActivity();
    if (passage) await this.begin(startPlayback(this.deck, passage));
  }

  private change(change: Change | null): Promise<void> {
    return this.unlessRecovering(async () => {
      if (!change) return;
      await this.deck.recording.change(change.history);
      this.deck.show({ notice: null });
      this.deck.showEdit(change.cursor);
    });
  }

  /** A take that could not be read when it ended comes first: an edit would move its place. */
  private async unlessRecovering(action: () => Promise<void>): Promise<void> {
    const { recording } = this.deck;
    if (!recording.hasPendingTake) return action();
    await recording.recover();
    if (recording.recoveredTo === null) return action();
    this.deck.showEdit(recording.recoveredTo);
    this.deck.warn("recovered");
  }

  private async fail(): Promise<void> {
    const notice = this.activity?.kind === "playback" ? "playbackFailed" : "saveFailed";
    // Ending may fail for the same cause, and the one notice covers both.
    await Promise.allSettled([this.endActivity(notice)]);
    await this.deck.warnOfFailure(notice);
  }
}
