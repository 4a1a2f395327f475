import type { Chores } from '../../domain/boards/warm-up';

const SLICE_MS = 20;

/** Does chores a slice at a time, letting requests in between, for as long as they are wanted. */
export function inSlices(chores: Chores, isWanted: () => boolean, then?: () => void): void {
  const until = performance.now() + SLICE_MS;
  while (isWanted()) {
    if (chores.next().done) return then?.();
    if (performance.now() > until) return void setImmediate(inSlices, chores, isWanted, then);
  }
}
