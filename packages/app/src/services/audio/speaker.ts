import {
  bytesOf,
  type Speaker,
  type SpeakerListener,
  type SpeakerQueue,
  wavHeader,
} from "@dictation/audio";
import { SCRATCH_FOLDER } from "@dictation/storage";
import { newId } from "../device/ids";
import { fileAt } from "../storage/dataFolder";
import { discardFile, disk } from "../storage/files";
import { preparePlayback } from "./audioSession";
import { type Playlist, startPlaylist } from "./playlist";

/** A WAV file with the queue's samples from `start` up to `end`. */
interface PlaybackWindow {
  uri: string;
  start: number;
  end: number;
}

export const speaker: Speaker = {
  async open(sampleRate: number, speed: number, listener: SpeakerListener): Promise<SpeakerQueue> {
    await preparePlayback();
    return new WindowQueue(sampleRate, speed, listener);
  },
};

class WindowQueue implements SpeakerQueue {
  /** Those not yet heard to their end. */
  private readonly windows: PlaybackWindow[] = [];
  private playlist: Playlist | null = null;
  /** How many of the playlist's files come before `windows`. */
  private passed = 0;
  private added = 0;
  private heard = 0;
  private closed = false;

  constructor(
    private readonly sampleRate: number,
    private readonly speed: number,
    private readonly listener: SpeakerListener,
  ) {}

  async add(samples: Int16Array): Promise<void> {
    const path = `${SCRATCH_FOLDER}/${newId()}.wav`;
    await disk.append(path, wavHeader(this.sampleRate, samples.length));
    await disk.append(path, bytesOf(samples));
    const { uri } = fileAt(path);
    if (this.closed) return discardFile(uri);

    this.windows.push({ uri, start: this.added, end: this.added + samples.length });
    this.added += samples.length;
    if (this.playlist) this.playlist.add(uri);
    else this.play();
  }

  played(): number {
    if (this.playlist) {
      const { index, seconds } = this.playlist.position();
      const current = this.windows[index - this.passed];
      if (current) {
        const sample = Math.min(current.start + Math.round(seconds * this.sampleRate), current.end);
        // Between two files and after the last, iOS reports the old index with a time of zero.
        this.heard = Math.max(this.heard, sample);
      }
    }
    return this.heard;
  }

  close(): void {
    this.heard = this.played();
    this.closed = true;
    this.silence();
    for (const { uri } of this.windows.splice(0)) discardFile(uri);
  }

  private play(): void {
    this.passed = 0;
    this.playlist = startPlaylist(
      this.windows.map(({ uri }) => uri),
      this.speed,
      {
        onAdvanced: (count) => this.pass(count),
        onFinished: (count) => {
          // A playlist that has run out does not go on when it grows, so the rest gets a new one.
          this.silence();
          this.pass(count);
          if (this.windows.length > 0) this.play();
          else this.listener.onDrained();
        },
        onInterrupted: () => {
          this.close();
          this.listener.onInterrupted();
        },
      },
    );
  }

  /** Deletes heard files but leaves them listed: on iOS, a removal restarts the current one. */
  private pass(count: number): void {
    for (const { uri, end } of this.windows.splice(0, count - this.passed)) {
      this.passed += 1;
      this.heard = Math.max(this.heard, end);
      discardFile(uri);
    }
  }

  private silence(): void {
    this.playlist?.destroy();
    this.playlist = null;
  }
}
