import { parseJson } from "@dictation/storage";
import { observable, type Observable } from "@legendapp/state";
import AsyncLock from "async-lock";
import { z } from "zod";
import { keyValues } from "../../services/storage/keyValues";

/** A small value under one key. A change shows only once it is saved. */
export interface SavedValue<T> {
  /** Tracked, when called in `useValue` or `observe`. */
  get(): T;
  load(): Promise<void>;
  change(changes: Partial<T>): Promise<void>;
}

export function savedValue<T extends object>(
  key: string,
  schema: z.ZodType<T>,
  initial: T,
): SavedValue<T> {
  const lock = new AsyncLock();
  const versioned = z.object({ version: z.literal(1), value: schema });
  const value$: Observable<unknown> = observable<unknown>(initial);
  const get = (): T => value$.get() as T;
  return {
    get,
    async load() {
      value$.set(parseJson((await keyValues.getItem(key)) ?? "", versioned)?.value ?? initial);
    },
    change: (changes) =>
      lock.acquire(key, async () => {
        const value = { ...get(), ...changes };
        await keyValues.setItem(key, JSON.stringify({ version: 1, value }));
        value$.set(value);
      }),
  };
}
