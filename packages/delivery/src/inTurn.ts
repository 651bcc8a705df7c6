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
