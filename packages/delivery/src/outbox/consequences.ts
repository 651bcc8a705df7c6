import type { OfficeErrorKind } from "../office/officeError";

interface Consequence {
  /** One that `waits` uses up no retry. One that `retries` fails when none is left. */
  dictation: "waits" | "retries" | "fails";
  /** Whether this attempt may have left the dictation at the office. */
  mayHaveArrived: boolean;
  /** A busy office makes the queue wait, whatever stands here. */
  queue: "goesOn" | "waits" | "needsSignIn";
}

/** What each way that an attempt can go wrong means for its dictation, and for the others. */
export const CONSEQUENCES: Record<OfficeErrorKind, Consequence> = {
  unreachable: { dictation: "waits", mayHaveArrived: false, queue: "waits" },
  unavailable: { dictation: "waits", mayHaveArrived: false, queue: "waits" },
  secretsLocked: { dictation: "waits", mayHaveArrived: false, queue: "waits" },
  refused: { dictation: "waits", mayHaveArrived: false, queue: "needsSignIn" },
  broken: { dictation: "retries", mayHaveArrived: true, queue: "goesOn" },
  unconfirmed: { dictation: "retries", mayHaveArrived: true, queue: "goesOn" },
  turnedAway: { dictation: "retries", mayHaveArrived: false, queue: "goesOn" },
  // It fails first, or it would end each new sign-in too.
  forbidden: { dictation: "fails", mayHaveArrived: false, queue: "needsSignIn" },
  rejected: { dictation: "fails", mayHaveArrived: false, queue: "goesOn" },
  conflict: { dictation: "fails", mayHaveArrived: true, queue: "goesOn" },
  dropped: { dictation: "fails", mayHaveArrived: true, queue: "goesOn" },
  damagedAudio: { dictation: "fails", mayHaveArrived: false, queue: "goesOn" },
  local: { dictation: "fails", mayHaveArrived: false, queue: "goesOn" },
};
