/** What the recorder needs of a platform. Implementations hold no rules. */

export interface Microphone {
  /**
   * Streams mono 16-bit audio into a new WAV file with a 44-byte header, making its folder if need
   * be. The header states the real rate, which may differ from the one asked for. `onLost` is for
   * a platform that knows when it loses the microphone; the recorder also watches the file.
   */
  capture(path: string, sampleRate: number, onLost: () => void): Promise<Capture>;
}

export interface Capture {
  /** Settles once the microphone is off and the file has stopped growing, even if it rejects. */
  stop(): Promise<void>;
}

export interface Speaker {
  open(sampleRate: number, listener: SpeakerListener): Promise<SpeakerQueue>;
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
  /** How many samples have been heard since `open`. */
  played(): number;
  /** Silences the queue at once, also during an `add`. The listener hears nothing afterwards. */
  close(): void;
}
