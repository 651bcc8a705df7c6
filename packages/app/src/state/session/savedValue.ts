import { turnsByKey } from "@dictation/protocol";
import { parseJson } from "@dictation/storage";
import { observable, type Observable } from "@legendapp/state";
import { z } from "zod";
import { keyValues } from "../../services/storage/keyValues";

const inTurn = turnsByKey();

/** A small value under one key. A change shows only once it is saved. */
export interface Stored<T> {
  /** Tracked, when called in `useValue` or `observe`. */
  get(): T;
  load(): Promise<void>;
  change(changes: Partial<T>): Promise<void>;
}

export function stored<T extends object>(key: string, schema: z.ZodType<T>, initial: T): Stored<T> {
  const versioned = z.object({ version: z.literal(1), value: schema });
  const value$: Observable<unknown> = observable<unknown>(initial);
  const get = (): T => value$.get() as T;
  return {
    get,
    async load() {
      value$.set(parseJson((await keyValues.getItem(key)) ?? "", versioned)?.value ?? initial);
    },
    change: (changes) =>
      inTurn(key, async () => {
        const value = { ...get(), ...changes };
        await keyValues.setItem(key, JSON.stringify({ version: 1, value }));
        value$.set(value);
      }),
  };
}
