/** Long work with a `yield` at each break, so that requests can be answered in between. */
export type SlicedTask<Result = void> = Generator<void, Result>;

/** Runs a task with no break, for a caller that cannot wait. */
export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
