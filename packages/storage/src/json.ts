import type { z } from "zod";

/** Null for text that is cut short, or that is not what the schema describes. */
export function parseJson<T>(text: string, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
