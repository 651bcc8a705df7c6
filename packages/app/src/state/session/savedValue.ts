import { NewerFormatError, storedFormat, type Reading } from "@dictation/storage";
import { observable, type Observable } from "@legendapp/state";
import AsyncLock from "async-lock";
import { z } from "zod";
import { keyValues } from "../../services/storage/keyValues";

/** A small value under one key. A change shows only once it is saved. */
export interface SavedValue<T> {
  /** Tracked, when called in `useValue` or `observe`. */
  get(): T;
  /** Says what it found. Unless that is whole, the value is the initial one. */
  load(): Promise<Reading<T>["kind"] | "none">;
  /** Rejects if a newer app saved the value. */
  change(changes: Partial<T>): Promise<void>;
}

export function savedValue<T extends object>(
  key: string,
  schema: z.ZodType<T>,
  initial: T,
): SavedValue<T> {
  const lock = new AsyncLock();
  const format = storedFormat(1, z.object({ value: schema }));
  const value$: Observable<unknown> = observable<unknown>(initial);
  const get = (): T => value$.get() as T;
  let isNewer = false;
  return {
    get,
    async load() {
      const text = await keyValues.getItem(key);
      const reading = format.read(text ?? "");
      isNewer = reading.kind === "newer";
      value$.set(reading.value?.value ?? initial);
      return text === null ? "none" : reading.kind;
    },
    change: (changes) =>
      lock.acquire(key, async () => {
        if (isNewer) throw new NewerFormatError();
        const value = { ...get(), ...changes };
        await keyValues.setItem(key, format.write({ value }));
        value$.set(value);
      }),
  };
}
