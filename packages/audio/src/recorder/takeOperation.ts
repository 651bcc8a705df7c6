/** One press of Record, from the microphone to the edit list. */

import type { Placement, Range } from "../edit/editList";
import { NO_MARKS } from "../edit/marks";
import { hasSpeech, soundLevel } from "../waveform/speech";
import { LiveTake } from "./liveTake";
import { phraseSpoken } from "./phrases";
import type { Operation, RecorderContext } from "./recorderContext";
import type { Command, Notice, RecorderView, Report } from "./recorderTypes";
import { TakeWarnings } from "./takeWarnings";

const SPACE_CHECK_SECONDS = 1;
const VOICE_CHECK_SECONDS = 0.25;
/** A headset's noise gate delivers zeros while its wearer thinks. */
const DEAD_SECONDS = 30;
/** Such a headset also delivers zeros until its wearer, who waits for the cue, begins. */
const CUE_IN_ZEROS_SECONDS = 0.5;
/** A shorter press is a slip of the thumb. */
const SLIP_MS = 200;
/** An author who waited longer than this must hear that the microphone gave nothing. */
const SLOW_START_MS = 1000;
const ROOM_BELOW_VOICE_DECIBELS = 15;

/** Null, after telling the author why, if there is no room for a take. */
export async function startTake(
  context: RecorderContext,
  replaced: Range | null,
): Promise<Operation | null> {
  const { recording, line, view } = context;
  const placement: Placement = replaced
    ? { mode: "insert", at: replaced.from, replaces: replaced.to - replaced.from }
    : { mode: view.mode, at: view.cursor };
  if (recording.roomFor(placement) === 0) {
    context.warn("limit");
    return null;
  }

  line.beginTake(context.now);
  context.show({ phase: "starting", notice: null, report: null });
  if (await context.isNearlyFull()) {
    line.close();
    context.warn("storage");
    return null;
  }
  const take = await LiveTake.note(recording, placement);
  context.show({
    take: { placement, before: view.envelope },
    cursor: placement.at,
    marks: NO_MARKS,
    phrase: replaced,
  });
  return new TakeOperation(context, take, view);
}

class TakeOperation implements Operation {
  readonly kind = "take";
  private readonly pressedAt: number;
  private readonly warnings: TakeWarnings;
  private fault: Notice | null = null;
  // Both count samples of the take.
  private spaceCheckedAt = 0;
  private voiceCheckedAt = -Infinity;

  constructor(
    private readonly context: RecorderContext,
    private readonly take: LiveTake,
    private readonly before: RecorderView,
  ) {
    this.pressedAt = context.now;
    this.warnings = new TakeWarnings(context, take);
  }

  async tick(): Promise<Command | null> {
    const { context, take } = this;
    const { loss } = context.line;
    await this.write(loss ? Infinity : context.now);
    if (take.range.to !== context.view.cursor) this.showProgress();
    this.fault ??= loss ? LOSS_NOTICES[loss] : await this.reasonToEnd();
    return this.fault && { type: "pause" };
  }

  async end(reason?: Notice): Promise<void> {
    const { context, take } = this;
    const { line, recording, now } = context;
    if (this.fault ?? reason) line.close();
    // In the background timers may not run, so only the author's own stop waits for more audio.
    if (!this.fault) await this.write(reason ? Infinity : await this.lastBuffer());
    this.fault ??= reason ?? null;

    const sound = await take.close();
    const heldMs = now - this.pressedAt;
    const isWordless = sound > 0 && heldMs >= SLIP_MS && this.wouldSilenceAPhrase();
    const kept = heldMs < SLIP_MS || isWordless ? 0 : sound;
    // Its note on disk keeps the take even if this save fails, so the first reason stands.
    await take.place(kept).catch(async (error: unknown) => {
      this.fault ??= await context.noticeFor(error, "writeFailed");
    });

    if (kept > 0) {
      const spoken = { from: take.placement.at, to: take.placement.at + kept };
      const phrase = phraseSpoken(recording.audio().envelope, spoken);
      context.showEdit({ cursor: spoken.to, phrase, report: this.reportOn(kept) });
    } else {
      const { cursor, envelope, marks, phrase } = this.before;
      context.show({ cursor, envelope, marks, phrase, take: null, report: NOTHING, notice: null });
    }

    const isDeaf = sound === 0 && (this.fault ? isMicrophones(this.fault) : heldMs > SLOW_START_MS);
    const notice = isDeaf ? "nothingRecorded" : (this.fault ?? (isWordless ? "nothingSaid" : null));
    if (notice) context.warn(notice);
    else context.options.onCue("stopped");
    if (notice && isMicrophones(notice)) context.checkPermission();
  }

  private lastBuffer(): Promise<number> {
    this.context.show({ phase: "saving" });
    return this.context.line.endTake(this.context.now);
  }

  private async write(until: number): Promise<void> {
    const { context } = this;
    await this.take.write(context.line.drain(until)).catch(async (error: unknown) => {
      context.line.close();
      this.fault = await context.noticeFor(error, "writeFailed");
    });
  }

  private showProgress(): void {
    const { context, take } = this;
    const { sampleRate } = context.recording.place;
    const envelope = take.envelope();
    const isCheckDue = take.length - this.voiceCheckedAt >= VOICE_CHECK_SECONDS * sampleRate;
    const phrase = isCheckDue ? phraseSpoken(envelope, take.range) : context.view.phrase;
    // A replacement that stays wordless is dropped, so a tap then means no earlier phrase.
    const earliest = take.placement.replaces ? take.range.from : 0;
    const { to } = take.range;
    context.show({
      cursor: to,
      envelope,
      phrase: phrase && { from: Math.max(earliest, phrase.from), to },
    });

    const isLive =
      take.trailingZeros < take.length || take.length >= CUE_IN_ZEROS_SECONDS * sampleRate;
    if (isLive && context.view.phase === "starting") {
      context.show({ phase: "recording", isMicrophoneDenied: false });
      context.options.onCue("started");
    }
    if (isCheckDue) {
      this.voiceCheckedAt = take.length;
      this.warnings.update(envelope);
    }
  }

  private async reasonToEnd(): Promise<Notice | null> {
    const { context, take } = this;
    const { sampleRate } = context.recording.place;
    if (take.length >= take.room) return "limit";
    if (take.trailingZeros >= DEAD_SECONDS * sampleRate) return "microphoneSilent";
    if (take.length - this.spaceCheckedAt < SPACE_CHECK_SECONDS * sampleRate) return null;
    this.spaceCheckedAt = take.length;
    if (await context.isNearlyFull()) return "storage";
    void take.follower.savePeaks();
    return null;
  }

  /** Only if it is both unlike speech and far softer: a doubtful take is kept, and can be undone. */
  private wouldSilenceAPhrase(): boolean {
    const { range, placement } = this.take;
    if (!placement.replaces) return false;
    const envelope = this.take.envelope();
    const old = { from: placement.at, to: placement.at + placement.replaces };
    const drop = soundLevel(this.before.envelope, old) - soundLevel(envelope, range);
    return drop > ROOM_BELOW_VOICE_DECIBELS && !hasSpeech(envelope, range);
  }

  private reportOn(added: number): Report {
    const { at, replaces } = this.take.placement;
    const lengthBefore = this.before.envelope.length;
    const removed = lengthBefore + added - this.context.recording.length;
    if (replaces) return { action: "replace", added, removed };
    if (at === lengthBefore) return { action: "record", added, removed };
    return { action: removed > 0 ? "overwrite" : "insert", added, removed };
  }
}

const NOTHING: Report = { action: "record", added: 0, removed: 0 };

const LOSS_NOTICES = {
  interrupted: "microphoneInterrupted",
  unplugged: "microphoneUnplugged",
  stalled: "microphoneStalled",
  failed: "nothingRecorded",
} as const;

function isMicrophones(notice: Notice): boolean {
  return notice === "nothingRecorded" || notice.startsWith("microphone");
}
