import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Chores } from '../domain/chores';

const SLICE_MS = 4;

/** Does chores a slice at a time, and lets requests through before, between and after. */
export async function inSlices<Result>(chores: Chores<Result>): Promise<Result> {
  for (;;) {
    await nextTurn();
    const until = performance.now() + SLICE_MS;
    let step = chores.next();
    while (!step.done && performance.now() < until) step = chores.next();
    if (step.done) return nextTurn(step.value);
  }
}
