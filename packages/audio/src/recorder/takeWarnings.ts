/** What an author should hear of while a take goes on. */

import type { Envelope } from "../waveform/envelope";
import { hasSpeech, isClipping } from "../waveform/speech";
import type { LiveTake } from "./liveTake";
import type { RecorderContext } from "./recorderContext";
import type { Notice } from "./recorderTypes";

const ZEROS_SECONDS = 2.6;
const NO_SPEECH_SECONDS = 5;
/** How far back the voice is judged. */
const RECENT_SECONDS = 5;
const LIMIT_SECONDS = 60;
/** A memo is too short for a full minute's warning. */
const LIMIT_SHARE = 1 / 8;

/** A warning shows while its cause lasts. It buzzes once a take, so a gated headset does not nag. */
export class TakeWarnings {
  private hasSpoken = false;
  private shown: Notice | null = null;
  private readonly buzzed = new Set<Notice>();

  constructor(
    private readonly context: RecorderContext,
    private readonly take: LiveTake,
  ) {}

  update(envelope: Envelope): void {
    const notice = this.dueIn(envelope);
    if (notice === this.shown) return;
    this.shown = notice;
    if (!notice || this.buzzed.has(notice)) return this.context.show({ notice });
    this.buzzed.add(notice);
    this.context.warn(notice);
  }

  private dueIn(envelope: Envelope): Notice | null {
    const { sampleRate, limit } = this.context.recording.place;
    const { range, length, room, trailingZeros } = this.take;
    const recent = { ...range, from: Math.max(range.from, range.to - RECENT_SECONDS * sampleRate) };
    this.hasSpoken ||= hasSpeech(envelope, recent);

    if (trailingZeros >= ZEROS_SECONDS * sampleRate) return "noSignal";
    if (room - length <= Math.min(LIMIT_SECONDS * sampleRate, limit * LIMIT_SHARE))
      return "limitNear";
    if (isClipping(envelope, recent)) return "clipping";
    return this.hasSpoken || length < NO_SPEECH_SECONDS * sampleRate ? null : "noSpeech";
  }
}
