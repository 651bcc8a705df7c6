/** Undo and redo. A step holds only what it changed, so a long history of a long list stays small. */

import { z } from "zod";
import { applySplice, countSchema, editListSchema, spliceSchema, type Splice } from "./editList";

const UNDO_STEPS = 100;

/** `cursor` is where the author stood before the edit; undo returns there. */
const stepSchema = spliceSchema.extend({ cursor: countSchema });

export const historySchema = z.object({
  list: editListSchema,
  undo: z.array(stepSchema),
  redo: z.array(stepSchema),
});
export type History = z.infer<typeof historySchema>;

export const EMPTY_HISTORY: History = { list: [], undo: [], redo: [] };

/** A new history, and where it leaves the cursor. */
export interface Change {
  history: History;
  cursor: number;
}

export function edit(history: History, splice: Splice, cursor: number): Change {
  const { list, inverse } = applySplice(history.list, splice);
  return {
    history: { list, undo: [...history.undo, { ...inverse, cursor }].slice(-UNDO_STEPS), redo: [] },
    cursor: inverse.at + inverse.length,
  };
}

export function undo(history: History): Change | null {
  const step = history.undo[history.undo.length - 1];
  if (!step) return null;
  const { cursor } = step;
  const { list, inverse } = applySplice(history.list, step);
  return {
    history: {
      list,
      undo: history.undo.slice(0, -1),
      redo: [...history.redo, { ...inverse, cursor }],
    },
    cursor,
  };
}

export function redo(history: History): Change | null {
  const step = history.redo[history.redo.length - 1];
  if (!step) return null;
  const redone = edit(history, step, step.cursor);
  return { ...redone, history: { ...redone.history, redo: history.redo.slice(0, -1) } };
}
