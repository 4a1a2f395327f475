/** Long work with a `yield` at each break, so that requests can be answered in between. */
export type Chores<Result = void> = Generator<void, Result>;

/** Does chores with no break, for a caller that cannot wait. */
export function atOnce<Result>(chores: Chores<Result>): Result {
  let step = chores.next();
  while (!step.done) step = chores.next();
  return step.value;
}
