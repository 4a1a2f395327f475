import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SlicedTask } from '../domain/sliced-task';

const SLICE_MS = 4;

/** Runs a task a slice at a time, and lets requests through before, between and after. */
export async function runInSlices<Result>(task: SlicedTask<Result>): Promise<Result> {
  for (;;) {
    await nextTurn();
    const until = performance.now() + SLICE_MS;
    let step = task.next();
    while (!step.done && performance.now() < until) step = task.next();
    if (step.done) return nextTurn(step.value);
  }
}
