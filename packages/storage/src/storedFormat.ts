import { z } from "zod";
import { parseJson } from "./json";

/** `newer` was written by a later app, and must be left as it is. */
export type Reading<T> = { kind: "whole"; value: T } | { kind: "torn" | "newer"; value?: never };

/** How one kind of value is stored: as JSON that states its version. */
export interface StoredFormat<T> {
  read(text: string): Reading<T>;
  write(value: T): string;
}

export class NewerFormatError extends Error {
  constructor() {
    super("A newer version of the app saved this. Update the app to open it.");
  }
}

const stampedSchema = z.looseObject({ version: z.int() });

/** `schema` must read every version up to `version`. */
export function storedFormat<T extends object>(
  version: number,
  schema: z.ZodType<T>,
): StoredFormat<T> {
  return {
    read(text) {
      const stamped = parseJson(text, stampedSchema);
      if (stamped && stamped.version > version) return { kind: "newer" };
      const { data } = schema.safeParse(stamped);
      return data ? { kind: "whole", value: data } : { kind: "torn" };
    },
    write: (value) => JSON.stringify({ version, ...value }),
  };
}
