import { setImmediate as nextTurn } from 'node:timers/promises';
import { readyToServe } from '../../domain/boards/warm-up';
import type { Timetable } from '../../domain/timetable/timetable';

const SLICE_MS = 4;

/** Prepares an edition a slice at a time, and lets requests through in between. */
export async function warmUp(timetable: Timetable, now: number): Promise<Timetable> {
  const chores = readyToServe(timetable, now);
  for (let until = 0; !chores.next().done;) {
    if (performance.now() < until) continue;
    await nextTurn();
    until = performance.now() + SLICE_MS;
  }
  return timetable;
}
