import type { DayTimetableReply } from '@rail/shared/schemas/departures';
import { emptySnapshot } from '../runs/build-snapshot';
import { serviceDatesAround } from '../runs/day-index';
import { inTimetableOrder } from '../timetable/departure-index';
import { unreportedRun } from '../runs/progress';
import { endOfNight } from '../timetable/night';
import { DAY_MS, localDate, wallClockToInstant } from '../timetable/time-zone';
import { BoardContext, type BoardQuery } from './board-context';
import { NO_PREDICTIONS } from './boards';
import { buildDepartureRow } from './rows';
import { alertsForRider } from './service-alerts';

/** Every scheduled departure of one day by the station's clock, and those that end its night. */
export function buildDayTimetable(
  context: BoardContext,
  query: BoardQuery,
  day?: string,
): DayTimetableReply {
  const { timetable, now } = context;
  const zone = timetable.timeZoneOf(query.from.id);
  const today = localDate(now, zone);
  const date = day ?? today;
  const plan = new BoardContext(emptySnapshot(timetable), NO_PREDICTIONS, now);
  const [start, noon, midnight, morning] = [0, 0.5, 1, 1.25].map((days) =>
    wallClockToInstant(Date.parse(date) + days * DAY_MS, zone),
  ) as [number, number, number, number];
  const scheduled = serviceDatesAround(timetable, noon).flatMap((serviceDate) =>
    timetable.day(serviceDate).departuresBetween([start, morning], query.from.id, query.to?.id),
  );
  const times = scheduled.sort(inTimetableOrder).map(({ departure }) => departure);
  const end = endOfNight(times, date, zone);
  const rows = scheduled
    .filter(({ departure }) => departure < end)
    .map((it) => buildDepartureRow(plan, { ...it, run: unreportedRun(it.run) }, query.to?.id));
  const beforeMidnight = times.filter((time) => time < midnight).length;
  const alerts = alertsForRider(context, query, [start, midnight - 1], ({ id }) =>
    rows.some(({ tripId }) => tripId === id),
  );
  return {
    date,
    today,
    departures: rows.slice(0, beforeMidnight),
    afterMidnight: rows.slice(beforeMidnight),
    alerts,
  };
}
