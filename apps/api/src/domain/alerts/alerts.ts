import { isStale, EARLIEST_PLAUSIBLE_TIME } from '../runs/freshness';
import { isInMatchWindow, matchRun } from '../runs/match-run';
import type { AlertReport, AlertSelector } from '../runs/feed-update';
import { resolveStationId, stationsById } from '../runs/stations';
import type { ScheduledRun, Timetable } from '../timetable/timetable';

const LATEST_PLAUSIBLE_TIME = Date.UTC(2200, 0);

type ActivePeriod = AlertReport['periods'][number];

/** Every field that is present must match. */
interface ResolvedSelector {
  lineId?: string;
  stationId?: string;
  directionId?: number;
  run?: ScheduledRun;
}

/** An alert, with its scopes in the timetable's terms. */
export interface Alert extends Omit<AlertReport, 'scopes'> {
  scopes: ResolvedSelector[];
}

/** Undefined for a scope that names something outside this railway, such as a bus route. */
function resolveSelector(
  timetable: Timetable,
  given: AlertSelector,
  now: number,
): ResolvedSelector | undefined {
  const { routeId, stopId, train, directionId } = given;
  const run =
    train && isInMatchWindow(timetable, train, now) ? matchRun(timetable, train, now) : undefined;
  const lineId = routeId === undefined ? given.lineId : timetable.lineOfRoute(routeId);
  const stationId = resolveStationId(timetable, given);
  if ((train && !run) || (routeId !== undefined && lineId === undefined)) return undefined;
  const namesStation = (stopId ?? stationId) !== undefined;
  if (namesStation && !stationsById(timetable).has(stationId ?? '')) return undefined;
  return { lineId: lineId ?? run?.lineId, stationId, directionId, run };
}

/** Feeds write an open bound as a time far off, such as the year 1 or 9999. */
function withOpenBounds({
  start = EARLIEST_PLAUSIBLE_TIME,
  end = LATEST_PLAUSIBLE_TIME,
}: ActivePeriod): ActivePeriod {
  return {
    start: start > EARLIEST_PLAUSIBLE_TIME ? start : undefined,
    end: end < LATEST_PLAUSIBLE_TIME ? end : undefined,
  };
}

export function resolveAlerts(timetable: Timetable, reports: AlertReport[], now: number): Alert[] {
  const uniqueReports = new Map(reports.map((report) => [report.id, report]));
  return [...uniqueReports.values()].flatMap((report) => {
    const given = report.scopes.length > 0 ? report.scopes : [{}];
    const scopes = given.flatMap((scope) => resolveSelector(timetable, scope, now) ?? []);
    return scopes.length > 0
      ? [{ ...report, scopes, periods: report.periods.map(withOpenBounds) }]
      : [];
  });
}

/** The period that holds now. While the feed is down, only one with a stated end goes on. */
export function currentPeriod(alert: Alert, now: number): ActivePeriod | undefined {
  const periods = alert.periods.length > 0 ? alert.periods : [{}];
  return periods.find(
    ({ start = -Infinity, end }) =>
      start <= now && (end === undefined ? !isStale(alert.seenAt, now) : now < end),
  );
}

/** `stations` are the board's own, then the rider's other one. `shows` knows the board's trains. */
export function affectsBoard(
  alert: Alert,
  stations: { id: string; lineIds: string[] }[],
  isOnBoard: (runId: string) => boolean,
): boolean {
  return alert.scopes.some(
    ({ lineId, stationId, run }) =>
      (!run || isOnBoard(run.id)) &&
      (stationId === undefined ? stations.slice(0, 1) : stations).some(
        ({ id, lineIds }) =>
          (stationId ?? id) === id && (lineId === undefined || lineIds.includes(lineId)),
      ),
  );
}

export function affectsRun(alert: Alert, run: ScheduledRun): boolean {
  return alert.scopes.some(
    (scope) =>
      (scope.run ?? run).id === run.id &&
      (scope.lineId ?? run.lineId) === run.lineId &&
      (scope.directionId ?? run.directionId) === run.directionId &&
      (scope.stationId === undefined || run.calls.some((c) => c.stationId === scope.stationId)),
  );
}
