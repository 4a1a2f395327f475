import type { BoardReply, DepartedReply } from '@rail/shared/schemas/departures';
import type { Station } from '@rail/shared/schemas/stations';
import { NO_TRAIN_HISTORY } from '../history/history-index';
import type { Predictions } from '../history/predictions';
import { serviceDatesAround, LOOK_AHEAD_DAYS } from '../runs/day-index';
import { inTimetableOrder, type RunDeparture } from '../timetable/departure-index';
import { HOUR_MS, MINUTE_MS } from '../runs/freshness';
import { expectedDeparture } from '../runs/progress';
import type { Run } from '../runs/run';
import { DAY_MS, shiftDate } from '../timetable/time-zone';
import type { BoardContext, BoardQuery } from './board-context';
import { buildPossibleStops } from './possible-stops';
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

function firstIndexAtOrAfter(runDepartures: readonly RunDeparture[], at: number): number {
  let [low, high] = [0, runDepartures.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (runDepartures[middle]!.departure < at) low = middle + 1;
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
    const runDepartures = context.timetable.day(date).departures(from.id, to?.id);
    const limit = found.length + maxPerDate;
    for (
      let at = firstIndexAtOrAfter(runDepartures, since);
      at < runDepartures.length && found.length < limit;
      at += 1
    ) {
      const runDeparture = runDepartures[at]!;
      if (runDeparture.departure >= until) break;
      if (!context.liveRuns.has(runDeparture.run.id)) found.push(runDeparture);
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
  for (let days = 0; days < LOOK_AHEAD_DAYS && found.length < LATER_ROWS; days += 1) {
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
  return context.hasLeft(run, run.stopTimes[index]!);
}

/** A row that left the board in an outage is not listed as departed. A cancelled one is listed as such. */
function isOver(context: BoardContext, runDeparture: RunDeparture<Run>): boolean {
  const { passed, cancelled, skipped } = runDeparture.run.stopTimes[runDeparture.index]!;
  return passed || ((cancelled || skipped) && hasLeft(context, runDeparture));
}

export function buildBoard(context: BoardContext, query: BoardQuery): BoardReply {
  const { from, to } = query;
  const { now, timetable } = context;
  const end = now + BOARD_SPAN_MS + 1;
  const dates = serviceDatesAround(timetable, now);
  const live = context.liveIndex.departures(from.id, to?.id);
  const split = firstIndexAtOrAfter(live, end);
  const waiting = live.slice(0, split).filter((runDeparture) => !hasLeft(context, runDeparture));
  const coming = [...waiting, ...scheduledDepartures(context, query, dates, [now, end])]
    .map((runDeparture) => withCurrentRun(context, runDeparture))
    .sort(inTimetableOrder);
  const later = [
    ...live.slice(split, split + LATER_ROWS),
    ...laterDepartures(context, query, dates, end),
  ]
    .sort(inTimetableOrder)
    .slice(0, LATER_ROWS)
    .map((runDeparture) => withCurrentRun(context, runDeparture));
  const shown = [...coming, ...later];
  // With no direct train, the rider is offered connections, which may leave up to a day from now.
  const until = Math.max(end, shown.at(-1)?.departure ?? now + DAY_MS);
  return {
    departures: coming.map((runDeparture) => cachedDepartureRow(context, runDeparture, to?.id)),
    later: later.map((runDeparture) => cachedDepartureRow(context, runDeparture, to?.id)),
    mayAlsoStop: buildPossibleStops(context, query, end),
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
    expectedDeparture(run.stopTimes[index]!);
  const planned = scheduledDepartures(context, { from }, serviceDatesAround(timetable, since), [
    since,
    now,
  ]);
  const departures = [...context.liveIndex.departures(from.id), ...planned]
    .map((runDeparture) => withCurrentRun(context, runDeparture))
    .filter((runDeparture) => isOver(context, runDeparture) && leftAt(runDeparture) >= since)
    .sort((a, b) => leftAt(b) - leftAt(a))
    .map((runDeparture) => cachedDepartureRow(context, runDeparture));
  return { departures, ...context.freshness };
}
