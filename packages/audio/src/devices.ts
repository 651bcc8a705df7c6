/** What the recorder needs of a platform. Implementations hold no rules. */

export interface Microphone {
  /** Whether it must be closed for anything to be played. */
  blocksPlayback: boolean;
  /** With `ask`, the system may put its question to the user. */
  isAllowed(ask: boolean): Promise<boolean>;
  /**
   * Begins to open it, and returns the function that closes it, also while it is still opening.
   * The listener hears nothing after that call, and it may be opened again at once.
   */
  open(sampleRate: number, listener: MicrophoneListener): () => void;
}

/** `interrupted` is a call or another app. `failed` is a microphone that did not open. */
export type MicrophoneLoss = "interrupted" | "unplugged" | "failed";

export interface MicrophoneListener {
  /** Mono audio, the listener's to keep. The rate may differ from the one that was asked for. */
  onSamples(samples: Int16Array, sampleRate: number): void;
  /** For a platform that knows. The recorder also notices when samples just stop coming. */
  onLost(cause: MicrophoneLoss): void;
}

export interface Speaker {
  /** At a `speed` above 1 the pitch is kept. */
  open(sampleRate: number, speed: number, listener: SpeakerListener): Promise<SpeakerQueue>;
}

export interface SpeakerListener {
  /** All that was added has been played. */
  onDrained(): void;
  /** The system stopped the sound: a call, or a headset that went away. It must not resume. */
  onInterrupted(): void;
}

export interface SpeakerQueue {
  /** Plays these samples after those added before. The first call starts the sound. */
  add(samples: Int16Array): Promise<void>;
  /** How many of the added samples have been heard. */
  played(): number;
  /** Silences the queue at once, also during an `add`. The listener hears nothing afterwards. */
  close(): void;
}
