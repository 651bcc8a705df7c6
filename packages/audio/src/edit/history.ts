/** Undo and redo. A step holds only what it changed, so a long history of a long list stays small. */

import { z } from "zod";
import {
  applySplice,
  countSchema,
  editListSchema,
  lengthOf,
  spliceSchema,
  type Splice,
} from "./editList";

const UNDO_STEPS = 100;
/** Less than this is quicker to say again than to find. */
const WORTH_KEEPING_SECONDS = 15;

/** `cursor` is where the author stood before the edit; undo returns there. */
const stepSchema = spliceSchema.extend({ cursor: countSchema });
type Step = z.infer<typeof stepSchema>;

export const historySchema = z.object({
  list: editListSchema,
  undo: z.array(stepSchema),
  redo: z.array(stepSchema),
});
export type History = z.infer<typeof historySchema>;

export const EMPTY_HISTORY: History = { list: [], undo: [], redo: [] };

/** A new history, where it leaves the cursor, and how many samples came and went. */
export interface Change {
  history: History;
  cursor: number;
  added: number;
  removed: number;
}

export function edit(history: History, splice: Splice, cursor: number, sampleRate: number): Change {
  const undone = lengthOf(history.redo.flatMap((step) => step.segments));
  const kept = undone > WORTH_KEEPING_SECONDS * sampleRate ? withDetour(history) : history;
  return apply({ ...kept, redo: [] }, { ...splice, cursor });
}

export function undo(history: History): Change | null {
  const step = history.undo.at(-1);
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
    ...amountsOf(inverse),
  };
}

export function redo(history: History): Change | null {
  const step = history.redo.at(-1);
  return step ? apply({ ...history, redo: history.redo.slice(0, -1) }, step) : null;
}

function apply(history: History, step: Step): Change {
  const { list, inverse } = applySplice(history.list, step);
  const steps = [...history.undo, { ...inverse, cursor: step.cursor }];
  return {
    history: { ...history, list, undo: steps.slice(-UNDO_STEPS) },
    cursor: inverse.at + inverse.length,
    ...amountsOf(inverse),
  };
}

function amountsOf(inverse: Splice): Pick<Change, "added" | "removed"> {
  return { added: inverse.length, removed: lengthOf(inverse.segments) };
}

/** As if all had been redone and then taken back by edits, so that undo passes through it again. */
function withDetour(history: History): History {
  let ahead = history;
  for (let change = redo(ahead); change; change = redo(ahead)) ahead = change.history;
  return { ...history, undo: [...ahead.undo, ...history.redo] };
}
