import { Recording } from "../takes/recording";
import type { RecordingPlace } from "../takes/takeFiles";
import { RecorderContext } from "./recorderContext";
import type { Command, RecorderOptions, RecorderView } from "./recorderTypes";
import { StateMachine } from "./stateMachine";
import { watchedDisk } from "./watchedDisk";

const TICK_MS = 33;
const DISK_PATIENCE_MS = 1800;
/** No word is at stake yet, and at launch the disk has much else to do. */
const OPENING_PATIENCE_MS = 10_000;
/** After a cut the next phrase is selected, and a bouncing thumb must not take that too. */
const BOUNCE_MS = 300;

/** The dictaphone. It notes when each command was given, and runs them in that order. */
export class Recorder {
  private readonly context: RecorderContext;
  private readonly machine: StateMachine;
  private readonly waiting: { command: Command; at: number }[] = [];
  private lastTap: { command: Command; at: number } | null = null;
  private working: Promise<void> | null = null;
  private isTickDue = false;

  private constructor(
    readonly recording: Recording,
    options: RecorderOptions,
  ) {
    this.context = new RecorderContext(recording, options);
    this.machine = new StateMachine(this.context);
  }

  static async open(place: RecordingPlace, options: RecorderOptions): Promise<Recorder> {
    let patienceMs = OPENING_PATIENCE_MS;
    const disk = watchedDisk(place.disk, () => patienceMs);
    const recording = await Recording.open({ ...place, disk });
    patienceMs = DISK_PATIENCE_MS;
    return new Recorder(recording, options);
  }

  get view(): RecorderView {
    return this.context.view;
  }

  get sampleRate(): number {
    return this.recording.place.sampleRate;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.context.listeners.add(listener);
    return () => this.context.listeners.delete(listener);
  };

  /** Resolves once no command is waiting. It never rejects: a failure becomes the view's notice. */
  send(command: Command): Promise<void> {
    this.waiting.push({ command, at: performance.now() });
    return (this.working ??= Promise.resolve().then(() => this.work()));
  }

  private async work(): Promise<void> {
    for (let next = this.waiting.shift(); next; next = this.waiting.shift()) {
      const { command, at } = next;
      if (this.isPointless(command, at)) continue;
      if (command.type !== "tick") this.lastTap = next;
      this.context.now = at;
      await this.machine.handle(command);
    }
    this.working = null;
    if (!this.machine.isBusy) return this.context.line.setSpeakerBusy(false);
    if (this.isTickDue) return;
    this.isTickDue = true;
    setTimeout(() => {
      this.isTickDue = false;
      void this.send({ type: "tick" });
    }, TICK_MS);
  }

  private isPointless(command: Command, at: number): boolean {
    const { view, lastTap } = this;
    if (view.phase === "closed") return true;
    if (command.type === "mode") return command.mode === view.mode;
    return command.type === "cut" && lastTap?.command.type === "cut" && at - lastTap.at < BOUNCE_MS;
  }
}
