import type { ContentfulStatusCode } from "hono/utils/http-status";

/** A request that the office turns down. Its message is shown to the person who made it. */
export class Refusal extends Error {
  readonly status: ContentfulStatusCode;
  readonly code: string;

  constructor(status: ContentfulStatusCode, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }

  /** Any other error is the server's own fault: its details go to the log, not to the client. */
  static from(error: Error): Refusal {
    if (error instanceof Refusal) return error;
    console.error(error);
    return new Refusal(500, "server_error", "The office server had a fault. Try again later.");
  }
}

export function unknownDictation(): Refusal {
  return new Refusal(404, "dictation_not_found", "The office has no such dictation.");
}
