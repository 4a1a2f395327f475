import type { BoardReply, DepartedReply } from '@rail/shared/schemas/departures';
import type { Station } from '@rail/shared/schemas/stations';
import { NO_TRAIN_HISTORY } from '../history/history-index';
import type { Predictions } from '../history/predictions';
import {
  datesAround,
  dayIndex,
  DAYS_AHEAD,
  inTimetableOrder,
  type RunDeparture,
} from '../runs/day-index';
import { HOUR_MS, MINUTE_MS } from '../runs/freshness';
import { expectedDeparture } from '../runs/progress';
import type { Run } from '../runs/run';
import { shiftDate } from '../timetable/time-zone';
import type { BoardContext, BoardQuery } from './board-context';
import { possibleStops } from './possible-stops';
import { cachedDepartureRow } from './rows';
import { alertsForRider } from './service-alerts';

const BOARD_SPAN_MS = 90 * MINUTE_MS;
const DEPARTED_SPAN_MS = HOUR_MS;
const LATER_ROWS = 3;

/** A timetable shows the plan alone. */
export const NO_PREDICTIONS: Predictions = {
  predictTrack: () => null,
  hintsFor: () => [],
  mayAlsoStop: () => [],
  tracksOf: () => ({ trackHistory: [], trackSpreads: [] }),
  historyOf: () => NO_TRAIN_HISTORY,
};

function firstIndexAtOrAfter(visits: readonly RunDeparture[], at: number): number {
  let [low, high] = [0, visits.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (visits[middle]!.departure < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The departures from `since` to before `until` of the runs that have no live data. */
export function scheduledDepartures(
  context: BoardContext,
  { from, to }: BoardQuery,
  dates: string[],
  [since, until]: [number, number],
  maxPerDate = Infinity,
): RunDeparture[] {
  const found: RunDeparture[] = [];
  for (const date of dates) {
    const visits = dayIndex(context.timetable, date).departures(from.id, to?.id);
    const limit = found.length + maxPerDate;
    for (
      let at = firstIndexAtOrAfter(visits, since);
      at < visits.length && found.length < limit;
      at += 1
    ) {
      const visit = visits[at]!;
      if (visit.departure >= until) break;
      if (!context.liveRuns.has(visit.run.id)) found.push(visit);
    }
  }
  return found;
}

function laterDepartures(
  context: BoardContext,
  query: BoardQuery,
  dates: string[],
  since: number,
): RunDeparture[] {
  const found = scheduledDepartures(context, query, dates, [since, Infinity], LATER_ROWS);
  const dayBeforeFirst = shiftDate(context.timetable.firstDate, -1);
  let date = dates.at(-1)! > dayBeforeFirst ? dates.at(-1)! : dayBeforeFirst;
  for (let days = 0; days < DAYS_AHEAD && found.length < LATER_ROWS; days += 1) {
    date = shiftDate(date, 1);
    found.push(...scheduledDepartures(context, query, [date], [since, Infinity], LATER_ROWS));
  }
  return found;
}

function withCurrentRun(
  context: BoardContext,
  { run, index, departure }: RunDeparture,
): RunDeparture<Run> {
  return { run: context.currentRun(run), index, departure };
}

function hasLeft(context: BoardContext, { run, index }: RunDeparture<Run>): boolean {
  return context.hasLeft(run, run.calls[index]!);
}

/** A row that left the board in an outage is not listed as departed. A cancelled one is listed as such. */
function isOver(context: BoardContext, visit: RunDeparture<Run>): boolean {
  const { passed, cancelled, skipped } = visit.run.calls[visit.index]!;
  return passed || ((cancelled || skipped) && hasLeft(context, visit));
}

export function buildBoard(context: BoardContext, query: BoardQuery): BoardReply {
  const { from, to } = query;
  const { now, timetable } = context;
  const end = now + BOARD_SPAN_MS + 1;
  const dates = datesAround(timetable, now);
  const live = context.liveIndex.departures(from.id, to?.id);
  const split = firstIndexAtOrAfter(live, end);
  const waiting = live.slice(0, split).filter((visit) => !hasLeft(context, visit));
  const coming = [...waiting, ...scheduledDepartures(context, query, dates, [now, end])]
    .map((visit) => withCurrentRun(context, visit))
    .sort(inTimetableOrder);
  const later = [
    ...live.slice(split, split + LATER_ROWS),
    ...laterDepartures(context, query, dates, end),
  ]
    .sort(inTimetableOrder)
    .slice(0, LATER_ROWS)
    .map((visit) => withCurrentRun(context, visit));
  const shown = [...coming, ...later];
  const until = Math.max(end, shown.at(-1)?.departure ?? end);
  return {
    departures: coming.map((visit) => cachedDepartureRow(context, visit, to?.id)),
    later: later.map((visit) => cachedDepartureRow(context, visit, to?.id)),
    mayAlsoStop: possibleStops(context, query, end),
    alerts: alertsForRider(context, query, [now, until], ({ id }) =>
      shown.some(({ run }) => run.id === id),
    ),
    ...context.freshness,
  };
}

export function buildRecentlyDeparted(context: BoardContext, from: Station): DepartedReply {
  const { now, timetable } = context;
  const since = now - DEPARTED_SPAN_MS;
  const leftAt = ({ run, index }: RunDeparture<Run>): number =>
    expectedDeparture(run.calls[index]!);
  const planned = scheduledDepartures(context, { from }, datesAround(timetable, since), [
    since,
    now,
  ]);
  const departures = [...context.liveIndex.departures(from.id), ...planned]
    .map((visit) => withCurrentRun(context, visit))
    .filter((visit) => isOver(context, visit) && leftAt(visit) >= since)
    .sort((a, b) => leftAt(b) - leftAt(a))
    .map((visit) => cachedDepartureRow(context, visit));
  return { departures, ...context.freshness };
}
