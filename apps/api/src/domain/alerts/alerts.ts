import { isStale, LONG_AGO } from '../runs/freshness';
import { isWithinReach, matchRun } from '../runs/match';
import type { AlertReport, AlertScope } from '../runs/reading';
import { stationNamedBy, stationsOf } from '../runs/stations';
import type { PlannedRun, Timetable } from '../timetable/timetable';

const FAR_OFF = Date.UTC(2200, 0);

type Period = AlertReport['periods'][number];

/** Every field that is present must match. */
interface Scope {
  lineId?: string;
  stationId?: string;
  directionId?: number;
  run?: PlannedRun;
}

/** An alert, with its scopes in the timetable's terms. */
export interface Alert extends Omit<AlertReport, 'scopes'> {
  scopes: Scope[];
}

/** Undefined for a scope that names something outside this railway, such as a bus route. */
function resolveScope(timetable: Timetable, given: AlertScope, now: number): Scope | undefined {
  const { routeId, stopId, train, directionId } = given;
  const run =
    train && isWithinReach(timetable, train, now) ? matchRun(timetable, train, now) : undefined;
  const lineId = routeId === undefined ? given.lineId : timetable.lineOfRoute(routeId);
  const stationId = stationNamedBy(timetable, given);
  if ((train && !run) || (routeId !== undefined && lineId === undefined)) return undefined;
  const namesStation = (stopId ?? stationId) !== undefined;
  if (namesStation && !stationsOf(timetable).has(stationId ?? '')) return undefined;
  return { lineId: lineId ?? run?.lineId, stationId, directionId, run };
}

/** Feeds write an open bound as a time far off, such as the year 1 or 9999. */
function withOpenBounds({ start = LONG_AGO, end = FAR_OFF }: Period): Period {
  return { start: start > LONG_AGO ? start : undefined, end: end < FAR_OFF ? end : undefined };
}

export function resolveAlerts(timetable: Timetable, reports: AlertReport[], now: number): Alert[] {
  const once = new Map(reports.map((report) => [report.id, report]));
  return [...once.values()].flatMap((report) => {
    const given = report.scopes.length > 0 ? report.scopes : [{}];
    const scopes = given.flatMap((scope) => resolveScope(timetable, scope, now) ?? []);
    return scopes.length > 0
      ? [{ ...report, scopes, periods: report.periods.map(withOpenBounds) }]
      : [];
  });
}

/** The period that holds now. While the feed is down, only one with a stated end goes on. */
export function currentPeriod(alert: Alert, now: number): Period | undefined {
  const periods = alert.periods.length > 0 ? alert.periods : [{}];
  return periods.find(
    ({ start = -Infinity, end }) =>
      start <= now && (end === undefined ? !isStale(alert.seenAt, now) : now < end),
  );
}

/** `stations` are the board's own, then the rider's other one. `shows` knows the board's trains. */
export function touchesBoard(
  alert: Alert,
  stations: { id: string; lineIds: string[] }[],
  shows: (runId: string) => boolean,
): boolean {
  return alert.scopes.some(
    ({ lineId, stationId, run }) =>
      (!run || shows(run.id)) &&
      (stationId === undefined ? stations.slice(0, 1) : stations).some(
        ({ id, lineIds }) =>
          (stationId ?? id) === id && (lineId === undefined || lineIds.includes(lineId)),
      ),
  );
}

export function touchesRun(alert: Alert, run: PlannedRun): boolean {
  return alert.scopes.some(
    (scope) =>
      (scope.run ?? run).id === run.id &&
      (scope.lineId ?? run.lineId) === run.lineId &&
      (scope.directionId ?? run.directionId) === run.directionId &&
      (scope.stationId === undefined || run.calls.some((c) => c.stationId === scope.stationId)),
  );
}
