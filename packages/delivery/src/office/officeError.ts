export type OfficeErrorKind =
  /** No proper answer to a short request: no network, a timeout, a 5xx, a Wi-Fi login page. */
  | "unreachable"
  /** The sign-in is missing, or the office no longer accepts it. */
  | "refused"
  /** The phone's secret storage cannot be used just now. */
  | "secretsLocked"
  /** A 4xx that says nothing against the sign-in. The office stored nothing. */
  | "rejected"
  /** The office holds other content under this dictation's id. */
  | "conflict"
  /** An upload stalled or broke off. */
  | "broken"
  /** An upload was answered, but neither acknowledged nor rejected. */
  | "unconfirmed"
  /** The encoded audio is no longer what was prepared. */
  | "damagedAudio"
  /** The phone could not put the upload together. */
  | "local";

/** The message is a plain sentence for the author. */
export class OfficeError extends Error {
  override readonly name = "OfficeError";
  readonly kind: OfficeErrorKind;

  constructor(kind: OfficeErrorKind, message: string, cause?: unknown) {
    super(message, { cause });
    this.kind = kind;
  }
}

export function isOfficeError(error: unknown, kind: OfficeErrorKind): boolean {
  return error instanceof OfficeError && error.kind === kind;
}

export function noAnswer(cause?: unknown): OfficeError {
  return new OfficeError(
    "unreachable",
    "Server unreachable. Check the address and your connection. If both are right, ask your office to check its server and certificate.",
    cause,
  );
}

export function strangeAnswer(): OfficeError {
  return new OfficeError(
    "unreachable",
    "Server unreachable. Something answered, but not as a working office server does. Check the address, or try again later.",
  );
}

export function signInRefused(): OfficeError {
  return new OfficeError("refused", "Your office did not accept this sign-in. Sign in again.");
}
