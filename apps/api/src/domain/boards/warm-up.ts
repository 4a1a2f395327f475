import { mapRuns, runLegs, runPath } from '../position/paths';
import { datesAround, dayIndex, DAYS_AHEAD } from '../runs/day-index';
import type { Timetable } from '../timetable/timetable';
import { localDate, shiftDate } from '../timetable/zone';

/** Work on a new edition that would otherwise fall on one request, with a `yield` at each break. */
export type Chores = Generator<void, void>;

function* indexDays(timetable: Timetable, dates: string[]): Chores {
  for (const date of dates) {
    const day = dayIndex(timetable, date);
    yield;
    day.departures('');
    yield;
  }
}

/** What every board needs. */
export function readyForBoards(timetable: Timetable, now: number): Chores {
  return indexDays(timetable, datesAround(timetable, now));
}

/** What maps and far-off next trains need. */
export function* readyForTheRest(timetable: Timetable, now: number): Chores {
  const today = localDate(now, timetable.timeZone);
  yield* indexDays(
    timetable,
    Array.from({ length: DAYS_AHEAD }, (_, day) => shiftDate(today, day + 2)),
  );
  for (const run of mapRuns(timetable, today)) yield void runPath(timetable, run);
  for (const run of dayIndex(timetable, today).runs) yield void runLegs(timetable, run);
}
