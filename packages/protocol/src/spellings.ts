/**
 * Schemas that read one meaning from each way that ordinary server stacks write it. They expect
 * numbers as their digits, so that a long id or the version 8.10 stays what the server wrote.
 */

import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

/** As seconds since 1970 this is past the year 5000, and as milliseconds it is 1973. */
const FEWEST_MILLISECONDS = 1e11;

/** One word for `inProgress`, `IN_PROGRESS` and `in-progress`, or for a UUID with and without dashes. */
export function bare(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, "");
}

/** An object whose keys may be in any case style. */
export function anyCaseObject<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const keys = new Map(Object.keys(shape).map((key) => [bare(key), key]));
  const renamed = (value: unknown): unknown =>
    isObject(value)
      ? Object.fromEntries(Object.entries(value).map(([key, it]) => [keys.get(bare(key)), it]))
      : value;
  return z.preprocess(renamed, z.object(shape));
}

export function anyCaseEnum<Name extends string>(names: readonly Name[]): z.ZodType<Name> {
  return z.preprocess((it) => names.find((name) => bare(name) === bare(String(it))), z.enum(names));
}

/** A list without the items that cannot be read. A missing one is empty. */
export function looseList<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .unknown()
    .optional()
    .transform((list) => itemsOf(list).flatMap((it) => item.safeParse(it).data ?? []));
}

/** Gives ISO 8601 in UTC. A time without a zone is local time, as ISO 8601 has it. */
export const anyTimeSchema: z.ZodType<string> = z
  .string()
  .transform(dateOf)
  .pipe(z.date())
  .transform((date) => date.toISOString())
  .pipe(z.iso.datetime());

/** PHP writes a list with gaps as an object, and XML converters leave the brackets off one item. */
function itemsOf(list: unknown): unknown[] {
  const isNumbered = isObject(list) && Object.keys(list).every((key) => /^\d+$/.test(key));
  return isNumbered ? Object.values(list) : [list];
}

function dateOf(text: string): Date {
  const count = Number(/^\/Date\((\d+)/.exec(text)?.[1] ?? text);
  if (count > 0) return new Date(count < FEWEST_MILLISECONDS ? count * 1000 : count);
  // Ruby writes " UTC" or " +0100" after the time, and Java "[Europe/Berlin]" after the offset.
  const iso = parseISO(text.replace(/ UTC$/, "Z").replace(/ (?=[+-])|\[.*]$/g, ""));
  return isValid(iso) || !text.endsWith(" GMT") ? iso : new Date(text);
}

function isObject(value: unknown): value is object {
  return typeof value === "object" && value !== null;
}
