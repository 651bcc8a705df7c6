/** A recording is a list of pieces of takes. All positions and lengths are whole samples. */

import { z } from "zod";

export const countSchema = z.int().nonnegative();

export const editListSchema = z.array(
  z.object({ take: countSchema, start: countSchema, length: countSchema }),
);
export type EditList = z.infer<typeof editListSchema>;
export type Segment = EditList[number];

/** The one edit: `length` samples from `at` give way to `segments`. */
export const spliceSchema = z.object({
  at: countSchema,
  length: countSchema,
  segments: editListSchema,
});
export type Splice = z.infer<typeof spliceSchema>;

export const modeSchema = z.enum(["insert", "overwrite"]);
export type Mode = z.infer<typeof modeSchema>;

/** Where a take goes. An insert can take the place of a range, whatever its own length. */
export const placementSchema = z.object({
  mode: modeSchema,
  at: countSchema,
  replaces: countSchema.optional(),
});
export type Placement = z.infer<typeof placementSchema>;

/** `to` is the first sample after the range. */
export interface Range {
  from: number;
  to: number;
}

export function lengthOf(list: EditList): number {
  return list.reduce((sum, segment) => sum + segment.length, 0);
}

export function removal({ from, to }: Range): Splice {
  return { at: from, length: to - from, segments: [] };
}

/** An overwrite may reach past the end, which makes the recording longer. */
export function takeSplice(
  { mode, at, replaces = 0 }: Placement,
  take: number,
  length: number,
): Splice {
  return {
    at,
    length: mode === "insert" ? replaces : length,
    segments: [{ take, start: 0, length }],
  };
}

/** Also returns the splice that takes this one back. */
export function applySplice(list: EditList, splice: Splice): { list: EditList; inverse: Splice } {
  const [head, rest] = splitAt(list, splice.at);
  const [removed, tail] = splitAt(rest, splice.length);
  return {
    list: join(join(head, splice.segments), tail),
    inverse: { at: splice.at, length: lengthOf(splice.segments), segments: removed },
  };
}

/** The segment that holds `position`, and how far into it that is. Past the end, there is none. */
export function locate(list: EditList, position: number): { index: number; offset: number } {
  let offset = position;
  let index = 0;
  for (; index < list.length && offset >= list[index]!.length; index++)
    offset -= list[index]!.length;
  return { index, offset };
}

function splitAt(list: EditList, position: number): [EditList, EditList] {
  const { index, offset } = locate(list, position);
  const head = list.slice(0, index);
  const tail = list.slice(index);
  if (tail[0] && offset > 0) {
    const { take, start, length } = tail[0];
    head.push({ take, start, length: offset });
    tail[0] = { take, start: start + offset, length: length - offset };
  }
  return [head, tail];
}

/** Pieces that were spoken in one go become one again, so every boundary in a list is a real join. */
function join(head: EditList, tail: EditList): EditList {
  const last = head[head.length - 1];
  const first = tail[0];
  if (!last || last.take !== first?.take || last.start + last.length !== first.start) {
    return head.concat(tail);
  }
  return head.slice(0, -1).concat({ ...last, length: last.length + first.length }, tail.slice(1));
}
