import type {
  BoardReply,
  DayTimetableReply,
  DepartedReply,
  PossibleStop,
} from '@rail/shared/schemas/departures';
import type { Station } from '@rail/shared/schemas/stations';
import { affectsBoard } from '../alerts/alerts';
import type { Predictions } from '../history/predictions';
import { emptySnapshot } from '../runs/build-snapshot';
import {
  datesAround,
  dayIndex,
  DAYS_AHEAD,
  inTimetableOrder,
  type RunDeparture,
} from '../runs/day-index';
import { HOUR_MS, MINUTE_MS } from '../runs/freshness';
import { expectedDeparture, unreportedRun } from '../runs/progress';
import type { Run } from '../runs/run';
import { DAY_MS, localDate, wallClockToInstant, shiftDate } from '../timetable/time-zone';
import { BoardContext } from './board-context';
import { buildDepartureRow, destinationOf, cachedDepartureRow } from './rows';
import { currentAlerts } from './service-alerts';

const BOARD_SPAN_MS = 90 * MINUTE_MS;
const DEPARTED_SPAN_MS = HOUR_MS;
const LATER_ROWS = 3;

export interface BoardQuery {
  from: Station;
  to?: Station;
}

/** A timetable shows the plan alone. */
export const NO_PREDICTIONS: Predictions = {
  predictTrack: () => null,
  hintsFor: () => [],
  mayAlsoStop: () => [],
  tracksOf: () => ({ trackHistory: [], trackSpreads: [] }),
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
function scheduledDepartures(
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

function hasLeft({ run, index }: RunDeparture<Run>): boolean {
  return run.calls[index]!.passed;
}

function possibleStops(context: BoardContext, { from, to }: BoardQuery): PossibleStop[] {
  const { now, predictions: outlook } = context;
  return outlook
    .mayAlsoStop(from.id, now, now + BOARD_SPAN_MS)
    .flatMap(({ runId, hint, around }) => {
      const run = context.findRun(runId);
      const onward =
        run?.calls.filter((stopTime) => stopTime.seq > hint.seq && stopTime.setDown) ?? [];
      if (!run || !onward.some((stopTime) => !to || stopTime.stationId === to.id)) return [];
      return {
        tripId: run.id,
        tripNumber: run.number,
        lineId: run.lineId,
        destination: destinationOf(context, run),
        stationId: from.id,
        aroundAt: context.toIso(around),
        evidenceCount: hint.evidenceCount,
        runCount: hint.runs.length,
      };
    });
}

export function buildBoard(context: BoardContext, query: BoardQuery): BoardReply {
  const { from, to } = query;
  const { now, timetable } = context;
  const end = now + BOARD_SPAN_MS + 1;
  const dates = datesAround(timetable, now);
  const live = context.liveIndex.departures(from.id, to?.id);
  const split = firstIndexAtOrAfter(live, end);
  const waiting = live.slice(0, split).filter((visit) => !hasLeft(visit));
  const coming = [...waiting, ...scheduledDepartures(context, query, dates, [now, end])]
    .map((visit) => withCurrentRun(context, visit))
    .filter((visit) => !hasLeft(visit))
    .sort(inTimetableOrder);
  const later = [
    ...live.slice(split, split + LATER_ROWS),
    ...laterDepartures(context, query, dates, end),
  ]
    .sort(inTimetableOrder)
    .slice(0, LATER_ROWS)
    .map((visit) => withCurrentRun(context, visit));
  const shows = (runId: string): boolean =>
    [...coming, ...later].some(({ run }) => run.id === runId);
  return {
    departures: coming.map((visit) => cachedDepartureRow(context, visit, to?.id)),
    later: later.map((visit) => cachedDepartureRow(context, visit, to?.id)),
    mayAlsoStop: possibleStops(context, query),
    alerts: currentAlerts(context, (alert) => affectsBoard(alert, to ? [from, to] : [from], shows)),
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
    .filter((visit) => hasLeft(visit) && leftAt(visit) >= since)
    .sort((a, b) => leftAt(b) - leftAt(a))
    .map((visit) => cachedDepartureRow(context, visit));
  return { departures, ...context.freshness };
}

/** Every planned departure of one calendar day, midnight to midnight. */
export function buildDayTimetable(
  at: BoardContext,
  query: BoardQuery,
  day?: string,
): DayTimetableReply {
  const { timetable, now } = at;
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
  return { date, today, departures };
}
