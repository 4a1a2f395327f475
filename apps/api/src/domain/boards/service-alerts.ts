import type { AlertsReply, ServiceAlert } from '@rail/shared/schemas/alerts';
import {
  activePeriodOverlaps,
  type ActivePeriod,
  type Alert,
  type ResolvedSelector,
} from '../alerts/alerts';
import {
  riderRouteSections,
  routeSectionsOfRun,
  servesSection,
  type RouteSection,
} from '../alerts/rider-route';
import { HOUR_MS, isStale } from '../runs/freshness';
import { expectedArrival } from '../runs/progress';
import type { Run } from '../runs/run';
import { localDate } from '../timetable/time-zone';
import type { ScheduledRun } from '../timetable/timetable';
import { weakMemoize } from '../weak-memoize';
import type { BoardContext, BoardQuery } from './board-context';

/** An alert that holds now and states no end is about today, and about the night that follows. */
const OPEN_END_MS = 4 * HOUR_MS;
/** A connection's later trains are taken to leave within this long of its first. */
const LATER_LEG_MS = 2 * HOUR_MS;

/** Where and when a rider travels. */
interface Travel {
  route: RouteSection[];
  /** The stations where the rider gets on and off, if known. */
  endIds?: (string | undefined)[];
  mayTake: (run: ScheduledRun) => boolean;
  from: number;
  until: number;
}

const unique = <T>(items: T[]): T[] => [...new Set(items)];

const affectedIds = weakMemoize(({ selectors }: Alert) => {
  const tripIds = unique(selectors.flatMap(({ run }) => run?.id ?? []));
  const directions = unique(selectors.map(({ directionId }) => directionId));
  return {
    lineIds: unique(unique(selectors.map(({ lineId, lineIds }) => lineId ?? lineIds ?? [])).flat()),
    stationIds: unique(selectors.flatMap(({ stationId }) => stationId ?? [])),
    tripIds: tripIds.length > 0 ? tripIds : undefined,
    directionId: directions.length === 1 ? directions[0] : undefined,
  };
});

function toServiceAlert(
  context: BoardContext,
  alert: Alert,
  { start, end }: ActivePeriod,
): ServiceAlert {
  return {
    id: alert.id,
    ...affectedIds(alert),
    text: alert.text,
    spokenText: alert.spokenText,
    startsAt: start === undefined ? null : context.toIso(start),
    endsAt: end === undefined ? null : context.toIso(end),
    upcoming: (start ?? 0) > context.now || undefined,
    lastKnownAt: isStale(alert.seenAt, context.now) ? context.toIso(alert.seenAt) : undefined,
  };
}

/** The alert's first period that is not over and falls in the time of travel. */
function periodDuring(
  { now, timetable }: BoardContext,
  alert: Alert,
  from: number,
  until: number,
): ActivePeriod | undefined {
  const isAnotherDay =
    from - now > OPEN_END_MS &&
    localDate(from, timetable.timeZone) !== localDate(now, timetable.timeZone);
  return alert.periods.find((period) => {
    const isAboutToday = period.end === undefined && (period.start ?? 0) <= now;
    return (
      activePeriodOverlaps(period, Math.max(from, now), until) && !(isAboutToday && isAnotherDay)
    );
  });
}

/** Lower is more relevant, and Infinity is not at all. */
function relevance(selector: ResolvedSelector, { route, endIds, mayTake }: Travel): number {
  const { lineId, lineIds, stationId, directionId, run } = selector;
  const isOnRoute = route.some(
    (section) =>
      (run !== undefined || (lineId ?? section.lineId) === section.lineId) &&
      (lineIds === undefined || lineIds.includes(section.lineId)) &&
      (directionId === undefined || (section.directionId ?? directionId) === directionId) &&
      (stationId === undefined || section.stationIds.has(stationId)),
  );
  if (!isOnRoute || (run && !mayTake(run))) return Infinity;
  // A station that the rider only passes through matters least.
  return stationId === undefined || !endIds || endIds.includes(stationId) ? 0 : 2;
}

/** The one rule for whom an alert concerns. Among equals, the operator's order is kept. */
function alertsFor(context: BoardContext, travel: Travel): ServiceAlert[] {
  const found: { alert: ServiceAlert; rank: number }[] = [];
  for (const alert of context.snapshot.alerts) {
    let [rank, namesTrain] = [Infinity, false];
    for (const selector of alert.selectors) {
      const own = relevance(selector, travel);
      rank = Math.min(rank, own);
      namesTrain ||= own < Infinity && selector.run !== undefined;
    }
    if (rank === Infinity) continue;
    const period =
      periodDuring(context, alert, travel.from, travel.until) ??
      (namesTrain ? periodDuring(context, alert, context.now, Infinity) : undefined);
    if (!period) continue;
    const isLaterOn = (period.start ?? 0) > Math.max(context.now, travel.from);
    found.push({ alert: toServiceAlert(context, alert, period), rank: rank + (isLaterOn ? 1 : 0) });
  }
  return found.sort((a, b) => a.rank - b.rank).map(({ alert }) => alert);
}

function isDirect({ stopTimes }: ScheduledRun, { from, to }: BoardQuery): boolean {
  const first = stopTimes.findIndex(({ stationId, pickUp }) => stationId === from.id && pickUp);
  return (
    first >= 0 && stopTimes.slice(first + 1).some(({ stationId }) => !to || stationId === to.id)
  );
}

/**
 * The alerts for a rider who leaves a station between two moments, on one of the listed direct
 * trains or on a connection.
 */
export function alertsForRider(
  context: BoardContext,
  query: BoardQuery,
  [from, until]: [number, number],
  isListed: Travel['mayTake'],
): ServiceAlert[] {
  const { timetable, snapshot, now } = context;
  if (snapshot.alerts.length === 0) return [];
  const route = riderRouteSections(
    timetable,
    localDate(from, timetable.timeZone),
    query.from,
    query.to,
  );
  const mayBeLeg = (run: Run): boolean =>
    run.stopTimes.some(
      (stopTime, index) =>
        stopTime.departure <= until + LATER_LEG_MS &&
        servesSection(route, run, index) &&
        (stopTime.departure >= from || (from <= now && !context.hasLeft(run, stopTime))),
    );
  const mayTake = (run: ScheduledRun): boolean =>
    isListed(run) ||
    (query.to !== undefined && !isDirect(run, query) && mayBeLeg(context.currentRun(run)));
  return alertsFor(context, { route, endIds: [query.from.id, query.to?.id], mayTake, from, until });
}

export function alertsForRun(context: BoardContext, run: Run): ServiceAlert[] {
  const last = run.stopTimes.at(-1)!;
  return alertsFor(context, {
    route: routeSectionsOfRun(run),
    mayTake: ({ id }) => id === run.id,
    from: run.stopTimes[0]!.departure,
    until: Math.max(expectedArrival(last), last.passed ? 0 : context.now),
  });
}

/** Every alert that is not over and, given a rider's stations, which of them are the rider's own. */
export function buildAlerts(context: BoardContext, query?: BoardQuery): AlertsReply {
  const { now, snapshot } = context;
  const all = snapshot.alerts.flatMap((alert) => {
    const period = periodDuring(context, alert, now, Infinity);
    return period ? toServiceAlert(context, alert, period) : [];
  });
  const own =
    query && alertsForRider(context, query, [now, Infinity], (run) => isDirect(run, query));
  const { alertsAt } = snapshot;
  return {
    alerts: all.filter(({ upcoming }) => !upcoming),
    upcoming: all
      .filter(({ upcoming }) => upcoming)
      .sort((a, b) => Date.parse(a.startsAt!) - Date.parse(b.startsAt!)),
    ownIds: own?.map(({ id }) => id),
    updatedAt: alertsAt === null ? null : context.toIso(alertsAt),
    // Alerts change slowly, and some sources are asked only every few minutes.
    feed: alertsAt === null || isStale(alertsAt, now) ? 'Timetable' : 'Live',
  };
}
