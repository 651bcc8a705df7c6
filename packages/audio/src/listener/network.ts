/** A small recurrent network that tells the author's speech from all else. docs/sound.md says how it is trained. */

import weights from "./weights.json" with { type: "json" };

/** Weights and inputs are whole numbers over this, because without a JIT every fraction costs an allocation. */
const UNITY = 512;

/** One row for each output: a weight for each input, and last a bias. */
type Rows = number[][];

/** What the network makes of one step, knowing only those before it. */
export interface Impression {
  memory: number[];
  forReview: number[];
}

export function impressionOf(cues: number[], before: Impression | undefined): Impression {
  const { first, onward, back } = weights;
  const features = weighed(first, cues).map((it) => Math.max(0, it));
  const memory = updated(onward.memory, weighed(onward.input, features), before?.memory);
  return { memory, forReview: weighed(back.input, memory) };
}

/** For each step, the log odds that the author speaks. It goes backwards, so each is judged with what followed. */
export function review(impressions: Impression[]): number[] {
  const odds = impressions.map(() => 0);
  let memory: number[] | undefined;
  for (let i = impressions.length - 1; i >= 0; i--) {
    memory = updated(weights.back.memory, impressions[i]!.forReview, memory);
    odds[i] = weighed(weights.last, memory)[0]!;
  }
  return odds;
}

/** One step of a gated recurrent unit, with its gates in PyTorch's order. */
function updated(
  rows: Rows,
  news: number[],
  memory: number[] = Array<number>(rows.length / 3).fill(0),
): number[] {
  const recalled = weighed(rows, memory);
  const size = memory.length;
  return memory.map((old, i) => {
    const relevant = 1 / (1 + Math.exp(-news[i]! - recalled[i]!));
    const kept = 1 / (1 + Math.exp(-news[size + i]! - recalled[size + i]!));
    const fresh = Math.tanh(news[2 * size + i]! + relevant * recalled[2 * size + i]!);
    return fresh + kept * (old - fresh);
  });
}

function weighed(rows: Rows, values: number[]): number[] {
  const inputs = values.map((it) => Math.round(it * UNITY) | 0);
  return rows.map((row) => sumOf(row, inputs) / (UNITY * UNITY));
}

/** Unrolled, since without a JIT the loop costs as much as the arithmetic. */
function sumOf(row: number[], inputs: number[]): number {
  let i = inputs.length;
  let sum = row[i]! * UNITY;
  while (i % 4 > 0) sum += row[--i]! * inputs[i]!;
  while (i > 0) {
    sum += row[--i]! * inputs[i]! + row[--i]! * inputs[i]!;
    sum += row[--i]! * inputs[i]! + row[--i]! * inputs[i]!;
  }
  return sum;
}
