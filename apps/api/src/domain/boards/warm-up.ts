import type { SlicedTask } from '../sliced-task';
import { buildNetworkShapes, runLegs } from '../position/paths';
import { datesAround, dayIndex, DAYS_AHEAD } from '../runs/day-index';
import type { Timetable } from '../timetable/timetable';
import { localDate, shiftDate } from '../timetable/time-zone';

/** The work on an edition that would otherwise fall on its first requests and its first poll. */
export function* warmUpCaches(timetable: Timetable, now: number): SlicedTask {
  const today = localDate(now, timetable.timeZone);
  const around = datesAround(timetable, now);
  const ahead = Array.from({ length: DAYS_AHEAD }, (_, day) => shiftDate(today, day + 2));
  for (const date of [...around, ...ahead]) {
    yield* timetable.runsOnInSlices(date);
    yield* dayIndex(timetable, date).indexStations();
  }
  for (const date of around) {
    for (const field of ['id', 'feedTripId', 'number'] as const) {
      yield void dayIndex(timetable, date).runsWith(field, '');
    }
  }
  yield* buildNetworkShapes(timetable, today);
  for (const run of dayIndex(timetable, today).runs) yield* runLegs(timetable, run);
}
