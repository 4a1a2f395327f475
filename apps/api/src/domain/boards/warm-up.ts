import type { SlicedTask } from '../sliced-task';
import { buildNetworkShapes, runLegPaths } from '../position/paths';
import { serviceDatesAround, LOOK_AHEAD_DAYS } from '../runs/day-index';
import type { Timetable } from '../timetable/timetable';
import { localDate, shiftDate } from '../timetable/time-zone';
import { trainNumbers } from '../timetable/trip-lookups';

/** The work on an edition that would otherwise fall on its first requests and its first poll. */
export function* warmUpCaches(timetable: Timetable, now: number): SlicedTask {
  const today = localDate(now, timetable.timeZone);
  const around = serviceDatesAround(timetable, now);
  const ahead = Array.from({ length: LOOK_AHEAD_DAYS }, (_, day) => shiftDate(today, day + 2));
  timetable.pinDays([...around, ...ahead]);
  yield void trainNumbers(timetable.packed);
  // The day after tomorrow is among the dates around now before this runs again.
  for (const date of [...around, ahead[0]!]) {
    const day = timetable.day(date);
    for (const trip of day.trips) yield void day.run(trip);
    for (const { id } of timetable.stations) yield void day.departures(id);
    yield void day.runsWith('feedTripId', '');
  }
  yield* buildNetworkShapes(timetable, today);
  for (const run of timetable.runsOn(today)) yield* runLegPaths(timetable, run);
}
