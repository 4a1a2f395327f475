import type {
  BoardReply,
  DayTimetableReply,
  DepartedReply,
  PossibleStop,
} from '@rail/shared/calls/departures';
import type { Station } from '@rail/shared/calls/stations';
import { touchesBoard } from '../alerts/alerts';
import type { Outlook } from '../history/outlook';
import { emptySnapshot } from '../runs/advance';
import { datesAround, dayIndex, DAYS_AHEAD, inTimetableOrder, type Visit } from '../runs/day-index';
import { HOUR_MS, MINUTE_MS } from '../runs/freshness';
import { leavesAt, quietRun } from '../runs/progress';
import type { Run } from '../runs/run';
import { DAY_MS, localDate, momentOfReading, shiftDate } from '../timetable/zone';
import { Moment } from './moment';
import { departureRow, destinationOf, sharedRow } from './rows';
import { currentAlerts } from './service-alerts';

const BOARD_SPAN_MS = 90 * MINUTE_MS;
const DEPARTED_SPAN_MS = HOUR_MS;
const LATER_ROWS = 3;

export interface Journey {
  from: Station;
  to?: Station;
}

/** A timetable shows the plan alone. */
export const NO_OUTLOOK: Outlook = {
  predictTrack: () => null,
  hintsFor: () => [],
  mayAlsoStop: () => [],
  tracksOf: () => ({ trackHistory: [], trackSpreads: [] }),
};

function firstFrom(visits: readonly Visit[], at: number): number {
  let [low, high] = [0, visits.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (visits[middle]!.departure < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The departures from `since` to before `until` of the runs that have no live data. */
function plannedVisits(
  moment: Moment,
  { from, to }: Journey,
  dates: string[],
  [since, until]: [number, number],
  mostPerDate = Infinity,
): Visit[] {
  const found: Visit[] = [];
  for (const date of dates) {
    const visits = dayIndex(moment.timetable, date).departures(from.id, to?.id);
    const limit = found.length + mostPerDate;
    for (let at = firstFrom(visits, since); at < visits.length && found.length < limit; at += 1) {
      const visit = visits[at]!;
      if (visit.departure >= until) break;
      if (!moment.liveRuns.has(visit.run.id)) found.push(visit);
    }
  }
  return found;
}

function laterVisits(moment: Moment, journey: Journey, dates: string[], since: number): Visit[] {
  const found = plannedVisits(moment, journey, dates, [since, Infinity], LATER_ROWS);
  const eve = shiftDate(moment.timetable.firstDate, -1);
  let date = dates.at(-1)! > eve ? dates.at(-1)! : eve;
  for (let days = 0; days < DAYS_AHEAD && found.length < LATER_ROWS; days += 1) {
    date = shiftDate(date, 1);
    found.push(...plannedVisits(moment, journey, [date], [since, Infinity], LATER_ROWS));
  }
  return found;
}

function asOfNow(moment: Moment, { run, index, departure }: Visit): Visit<Run> {
  return { run: moment.current(run), index, departure };
}

function hasLeft({ run, index }: Visit<Run>): boolean {
  return run.calls[index]!.passed;
}

function possibleStops(moment: Moment, { from, to }: Journey): PossibleStop[] {
  const { now, outlook } = moment;
  return outlook
    .mayAlsoStop(from.id, now, now + BOARD_SPAN_MS)
    .flatMap(({ runId, hint, around }) => {
      const run = moment.findRun(runId);
      const onward = run?.calls.filter((call) => call.seq > hint.seq && call.setDown) ?? [];
      if (!run || !onward.some((call) => !to || call.stationId === to.id)) return [];
      return {
        tripId: run.id,
        tripNumber: run.number,
        lineId: run.lineId,
        destination: destinationOf(moment, run),
        stationId: from.id,
        aroundAt: moment.iso(around),
        evidenceCount: hint.evidenceCount,
        runCount: hint.runs.length,
      };
    });
}

export function board(moment: Moment, journey: Journey): BoardReply {
  const { from, to } = journey;
  const { now, timetable } = moment;
  const end = now + BOARD_SPAN_MS + 1;
  const dates = datesAround(timetable, now);
  const live = moment.liveIndex.departures(from.id, to?.id);
  const split = firstFrom(live, end);
  const waiting = live.slice(0, split).filter((visit) => !hasLeft(visit));
  const coming = [...waiting, ...plannedVisits(moment, journey, dates, [now, end])]
    .map((visit) => asOfNow(moment, visit))
    .filter((visit) => !hasLeft(visit))
    .sort(inTimetableOrder);
  const later = [
    ...live.slice(split, split + LATER_ROWS),
    ...laterVisits(moment, journey, dates, end),
  ]
    .sort(inTimetableOrder)
    .slice(0, LATER_ROWS)
    .map((visit) => asOfNow(moment, visit));
  const shows = (runId: string): boolean =>
    [...coming, ...later].some(({ run }) => run.id === runId);
  return {
    departures: coming.map((visit) => sharedRow(moment, visit, to?.id)),
    later: later.map((visit) => sharedRow(moment, visit, to?.id)),
    mayAlsoStop: possibleStops(moment, journey),
    alerts: currentAlerts(moment, (alert) => touchesBoard(alert, to ? [from, to] : [from], shows)),
    ...moment.freshness,
  };
}

export function recentlyDeparted(moment: Moment, from: Station): DepartedReply {
  const { now, timetable } = moment;
  const since = now - DEPARTED_SPAN_MS;
  const leftAt = ({ run, index }: Visit<Run>): number => leavesAt(run.calls[index]!);
  const planned = plannedVisits(moment, { from }, datesAround(timetable, since), [since, now]);
  const departures = [...moment.liveIndex.departures(from.id), ...planned]
    .map((visit) => asOfNow(moment, visit))
    .filter((visit) => hasLeft(visit) && leftAt(visit) >= since)
    .sort((a, b) => leftAt(b) - leftAt(a))
    .map((visit) => sharedRow(moment, visit));
  return { departures, ...moment.freshness };
}

/** Every planned departure of one calendar day, midnight to midnight. */
export function dayTimetable(at: Moment, journey: Journey, day?: string): DayTimetableReply {
  const { timetable, now } = at;
  const today = localDate(now, timetable.timeZone);
  const date = day ?? today;
  const plan = new Moment(emptySnapshot(timetable), NO_OUTLOOK, now);
  const midnight = (days: number): number =>
    momentOfReading(Date.parse(date) + days * DAY_MS, timetable.timeZone);
  const dates = datesAround(timetable, midnight(0.5));
  const departures = plannedVisits(plan, journey, dates, [midnight(0), midnight(1)])
    .sort(inTimetableOrder)
    .map((visit) => departureRow(plan, { ...visit, run: quietRun(visit.run) }, journey.to?.id));
  return { date, today, departures };
}
