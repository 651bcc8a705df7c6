/** `outbox/consequences.ts` says what each kind means for a dictation and for the queue. */
export type OfficeErrorKind =
  /** No proper answer to a short request: no network, a timeout, a Wi-Fi login page. */
  | "unreachable"
  /** The office or its gateway answers, but serves nobody just now. */
  | "unavailable"
  /** The sign-in is missing, or the office no longer accepts it. */
  | "refused"
  /** The sign-in on the phone cannot be read just now. */
  | "secretsLocked"
  /** The office says no to this one request, and nothing against the sign-in. It stored nothing. */
  | "rejected"
  /** The office works, and does not know this `serverId`. */
  | "dropped"
  /** The office accepts the sign-in for its probe, and refuses it for an upload. */
  | "forbidden"
  /** The office holds other content under this dictation's id. */
  | "conflict"
  /** An upload stalled or broke off. */
  | "broken"
  /** An upload was answered, but neither acknowledged nor rejected. */
  | "unconfirmed"
  /** A rate limit or a gateway kept an upload from the office. */
  | "turnedAway"
  /** The encoded audio is no longer what was prepared. */
  | "damagedAudio"
  /** The phone could not put the upload together. */
  | "local";

/** The message is a plain sentence for the author. */
export class OfficeError extends Error {
  override readonly name = "OfficeError";
  /** Set by a 429 or a 503, which speak for the whole office: it wants no request before this time. */
  readonly busyUntil?: number;

  constructor(
    readonly kind: OfficeErrorKind,
    message: string,
    { cause, busyUntil }: { cause?: unknown; busyUntil?: number } = {},
  ) {
    super(message, { cause });
    this.busyUntil = busyUntil;
  }
}

export function isOfficeError(error: unknown, ...kinds: OfficeErrorKind[]): boolean {
  return error instanceof OfficeError && kinds.includes(error.kind);
}

export function noAnswer(cause?: unknown): OfficeError {
  return new OfficeError(
    "unreachable",
    "Server unreachable. Check the address and your connection. If both are right, ask your office to check its server and certificate.",
    { cause },
  );
}

export function strangeAnswer(): OfficeError {
  return new OfficeError(
    "unreachable",
    "Server unreachable. Something answered, but not as a working office server does. Check the address, or try again later.",
  );
}

export function signInRefused(
  message = "Your office no longer accepts this sign-in.",
): OfficeError {
  return new OfficeError("refused", message);
}
