import { setImmediate as nextTurn } from 'node:timers/promises';
import { datesAround } from '../../domain/runs/day-index';
import type { Timetable } from '../../domain/timetable/timetable';

/** Unpacks the days that boards are about to ask for, and lets requests through between them. */
export async function warmUp(timetable: Timetable, now: number): Promise<Timetable> {
  for (const date of datesAround(timetable, now)) {
    await nextTurn();
    timetable.runsOn(date);
  }
  return timetable;
}
