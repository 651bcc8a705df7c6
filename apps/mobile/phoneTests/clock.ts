import { jest } from "@jest/globals";

export function pass(ms: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(ms);
}

/** Runs the fake clock for just as long as the work takes. */
export async function settle<T>(work: Promise<T>): Promise<T> {
  const pending = Symbol();
  for (;;) {
    const result = await Promise.race([work, pass(1).then((): typeof pending => pending)]);
    if (result !== pending) return result;
  }
}
