/** A hidden tab runs on by itself. */
export function withBackgroundTime<Result>(job: () => Promise<Result>): Promise<Result> {
  return job();
}
