/** The product's limits, stated once for the forms, the recorder and the office. */
export const LIMITS = {
  titleLength: 80,
  instructionLength: 2000,
  fieldLength: 500,
  barcodeLength: 64,
  photos: 10,
  photoLongEdge: 2048,
  /** Audio must be longer than this to be sent. */
  shortestAudioMs: 1000,
  longestAudioMs: { dictation: 60 * 60_000, memo: 2 * 60_000 },
  /** How far an encoded file's length may differ from its source: encoders pad both ends. */
  encoderPaddingMs: 250,
  /** Of any answer of the office. The text of an hour takes under a tenth of it. */
  replyBytes: 1_000_000,
} as const;

export const AUDIO_FORMATS = {
  standard: { sampleRate: 16_000, bitrate: 32_000 },
  high: { sampleRate: 44_100, bitrate: 64_000 },
} as const;
