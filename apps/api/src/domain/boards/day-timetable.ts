import type { DayTimetableReply } from '@rail/shared/schemas/departures';
import { emptySnapshot } from '../runs/build-snapshot';
import { datesAround, inTimetableOrder } from '../runs/day-index';
import { unreportedRun } from '../runs/progress';
import { DAY_MS, localDate, wallClockToInstant } from '../timetable/time-zone';
import { BoardContext, type BoardQuery } from './board-context';
import { NO_PREDICTIONS, scheduledDepartures } from './boards';
import { buildDepartureRow } from './rows';
import { alertsForRider } from './service-alerts';

/** Every planned departure of one calendar day, midnight to midnight. */
export function buildDayTimetable(
  context: BoardContext,
  query: BoardQuery,
  day?: string,
): DayTimetableReply {
  const { timetable, now } = context;
  const today = localDate(now, timetable.timeZone);
  const date = day ?? today;
  const plan = new BoardContext(emptySnapshot(timetable), NO_PREDICTIONS, now);
  const midnight = (days: number): number =>
    wallClockToInstant(Date.parse(date) + days * DAY_MS, timetable.timeZone);
  const dates = datesAround(timetable, midnight(0.5));
  const departures = scheduledDepartures(plan, query, dates, [midnight(0), midnight(1)])
    .sort(inTimetableOrder)
    .map((visit) =>
      buildDepartureRow(plan, { ...visit, run: unreportedRun(visit.run) }, query.to?.id),
    );
  const alerts = alertsForRider(context, query, [midnight(0), midnight(1) - 1], ({ id }) =>
    departures.some(({ tripId }) => tripId === id),
  );
  return { date, today, departures, alerts };
}
