export type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another. A job's failure reaches its own caller and stops no later job. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}

/** The same for each key. Jobs under different keys run side by side. */
export function turnsByKey(): <Result>(key: string, job: () => Promise<Result>) => Promise<Result> {
  const turns = new Map<string, InTurn>();
  return (key, job) => {
    const inTurn = turns.get(key) ?? takingTurns();
    turns.set(key, inTurn);
    return inTurn(job);
  };
}
