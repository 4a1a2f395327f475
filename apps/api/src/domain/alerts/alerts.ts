import { groupBy } from '../group-by';
import { serviceDatesAround, LOOK_AHEAD_DAYS } from '../runs/day-index';
import type { AlertReport, AlertSelector, TrainKey } from '../runs/feed-update';
import { EARLIEST_PLAUSIBLE_TIME } from '../runs/freshness';
import { isInMatchWindow, matchPart, matchRun } from '../runs/match-run';
import type { Snapshot } from '../runs/run';
import { resolveStationId, stationsById } from '../runs/stations';
import { stopsLostWith } from '../runs/through-trains';
import { shiftDate } from '../timetable/time-zone';
import type { RunPart, ScheduledRun, Timetable } from '../timetable/timetable';
import { weakMemoize } from '../weak-memoize';

const LATEST_PLAUSIBLE_TIME = Date.UTC(2200, 0);

export type ActivePeriod = AlertReport['periods'][number];

/** Every field that is present must match. */
export interface ResolvedSelector {
  lineId?: string;
  /** Any of these: the lines of a route type. */
  lineIds?: string[];
  stationId?: string;
  directionId?: number;
  run?: ScheduledRun;
  /** The one of the run's trips that is named, where it has several. */
  part?: RunPart;
}

/** An alert in the timetable's terms. It has at least one period, and they are in order. */
export interface Alert extends Omit<AlertReport, 'scopes'> {
  selectors: ResolvedSelector[];
}

/** A run, or with `stationId` one of its stops, that an alert takes out of service. */
export interface AlertClosure {
  run: ScheduledRun;
  stationId?: string;
  seenAt: number;
  reason: string;
}

export function activePeriodOverlaps(period: ActivePeriod, from: number, until: number): boolean {
  const { start = -Infinity, end = Infinity } = period;
  return start <= until && from < end;
}

function overlapsRun(period: ActivePeriod, { stopTimes }: ScheduledRun): boolean {
  return activePeriodOverlaps(period, stopTimes[0]!.departure, stopTimes.at(-1)!.arrival);
}

/** A trip with no date means its run on each day of a stated period, or else the nearest. */
function runsNamed(
  { timetable, liveRuns }: Snapshot,
  train: TrainKey,
  periods: ActivePeriod[],
  now: number,
): ScheduledRun[] {
  if (!isInMatchWindow(timetable, train, now)) return [];
  const around = serviceDatesAround(timetable, now);
  const ahead = Array.from({ length: LOOK_AHEAD_DAYS - 1 }, (_, day) =>
    shiftDate(around.at(-1)!, day + 1),
  );
  const runs = periods.flatMap((period) => {
    if (train.serviceDate === undefined && period.end !== undefined) {
      const within = [...around, ...ahead]
        .flatMap((serviceDate) => matchRun(timetable, { ...train, serviceDate }, now) ?? [])
        .filter((run) => overlapsRun(period, run));
      if (within.length > 0) return within;
    }
    const run = matchRun(timetable, train, Math.max(now, period.start ?? now));
    return run && (overlapsRun(period, run) || activePeriodOverlaps(period, now, now)) ? run : [];
  });
  if (runs.length > 0) return [...new Set(runs)];
  return [...liveRuns.values()].filter(
    ({ extra, feedTripId, serviceDate }) =>
      extra &&
      feedTripId === train.feedTripId &&
      serviceDate === (train.serviceDate ?? serviceDate),
  );
}

/** The basic route type of each hundred of extended ones: railways, metros and trams. */
const BASIC_ROUTE_TYPES: Record<number, number> = { 1: 2, 4: 1, 9: 0 };

const basicRouteType = (type: number): number | undefined =>
  BASIC_ROUTE_TYPES[Math.floor(type / 100)];

const routeTypeCache = weakMemoize<Timetable, Map<number, string[]>>(() => new Map());

function lineIdsOfRouteType(timetable: Timetable, routeType: number): string[] {
  const cache = routeTypeCache(timetable);
  if (!cache.has(routeType)) {
    const routes = timetable.packed.routes.filter(
      ({ type }) =>
        type === routeType ||
        basicRouteType(type) === routeType ||
        type === basicRouteType(routeType),
    );
    const ids = new Set(routes.map(({ lineId }) => lineId));
    cache.set(
      routeType,
      timetable.lines.map(({ id }) => id).filter((id) => ids.has(id)),
    );
  }
  return cache.get(routeType)!;
}

/** None for a selector that names something outside this railway, such as a bus route. */
function resolveSelector(
  snapshot: Snapshot,
  given: AlertSelector,
  periods: ActivePeriod[],
  now: number,
): ResolvedSelector[] {
  const { timetable } = snapshot;
  const { routeId, routeType, stopId, train, directionId } = given;
  const lineId = routeId === undefined ? given.lineId : timetable.lineOfRoute(routeId);
  const stationId = resolveStationId(timetable, given);
  const namesStation = (stopId ?? stationId) !== undefined;
  if (namesStation && !stationsById(timetable).has(stationId ?? '')) return [];
  if (train) {
    const runs = runsNamed(snapshot, train, periods, now);
    return runs.map((run) => ({
      lineId: lineId ?? run.lineId,
      stationId,
      run,
      part: matchPart(timetable, run, train),
    }));
  }
  if (routeId === undefined && routeType !== undefined) {
    const lineIds = lineIdsOfRouteType(timetable, routeType);
    if (lineIds.length === 0) return [];
    if (lineIds.length < timetable.lines.length) return [{ lineIds, stationId, directionId }];
  }
  return routeId !== undefined && lineId === undefined ? [] : [{ lineId, stationId, directionId }];
}

/**
 * The ids by which alerts name this railway: the timetable's, and any that the feed sets beside one
 * of its routes, since the two files often disagree. Null when the timetable gives none.
 */
function ownAgencyIds({ timetable }: Snapshot, reports: AlertReport[]): Set<string> | null {
  const { agencyIds } = timetable;
  if (agencyIds.length === 0) return null;
  const ids = new Set(agencyIds);
  for (const { agencyId, routeId } of reports.flatMap(({ scopes }) => scopes)) {
    if (agencyId && routeId && timetable.lineOfRoute(routeId)) ids.add(agencyId);
  }
  return ids;
}

/** Feeds write an open bound as a time far off, such as the year 1 or 9999. */
function withOpenBounds({ start = 0, end = Infinity }: ActivePeriod): ActivePeriod {
  return {
    start: start > EARLIEST_PLAUSIBLE_TIME ? Math.min(start, LATEST_PLAUSIBLE_TIME) : undefined,
    end: end < LATEST_PLAUSIBLE_TIME ? end : undefined,
  };
}

export function resolveAlerts(snapshot: Snapshot, reports: AlertReport[], now: number): Alert[] {
  const agencyIds = ownAgencyIds(snapshot, reports);
  const isOtherAgency = ({ agencyId, routeId, stopId, train }: AlertSelector): boolean => {
    if (!agencyId || routeId || train || agencyIds?.has(agencyId) !== false) return false;
    // Beside a station, an id that the timetable lacks is likely to be the railway's own.
    return !stopId || snapshot.timetable.packed.otherAgencyIds.includes(agencyId);
  };
  const uniqueReports = new Map(reports.map((report) => [report.id, report]));
  return [...uniqueReports.values()].flatMap(({ scopes, ...report }) => {
    const periods = (report.periods.length > 0 ? report.periods : [{}])
      .map(withOpenBounds)
      .sort((a, b) => (a.start ?? 0) - (b.start ?? 0));
    const unended = periods.filter((period) => activePeriodOverlaps(period, now, Infinity));
    const selectors = (scopes.length > 0 ? scopes : [{}])
      .filter((given) => !isOtherAgency(given))
      .flatMap((given) =>
        resolveSelector(snapshot, given, unended.slice(0, LOOK_AHEAD_DAYS + 1), now),
      );
    return selectors.length > 0 && unended.length > 0
      ? { ...report, selectors, periods: unended }
      : [];
  });
}

/** By run id. Only an alert that names a train cancels it: one for a whole line is too often loose. */
export const alertClosuresByRun = weakMemoize(
  (alerts: readonly Alert[]): Map<string, AlertClosure[]> => {
    const named = alerts
      .filter((alert) => alert.noService)
      .flatMap(({ selectors, seenAt, text }) =>
        selectors.flatMap(({ run, part, stationId }) =>
          run
            ? {
                run,
                part: stationId ? undefined : part,
                stationId,
                seenAt,
                reason: text.split('\n', 1)[0]!,
              }
            : [],
        ),
      );
    const cancelled = new Set(named.map(({ part }) => part));
    const closures = named.flatMap(({ part, ...closure }) => {
      const { run } = closure;
      const parts = run.parts?.filter((one) => cancelled.has(one));
      const lost = part && stopsLostWith(run, parts!);
      return lost?.map(({ stationId }) => ({ ...closure, stationId })) ?? closure;
    });
    return groupBy(closures, ({ run }) => run.id);
  },
);
