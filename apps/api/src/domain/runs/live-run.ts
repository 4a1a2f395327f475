import type { AlertClosure } from '../alerts/alerts';
import type { ScheduledRun, Timetable } from '../timetable/timetable';
import { alignStops, type AlignedStop } from './align-stops';
import type { TrainReport } from './feed-update';
import { DELAYED_AFTER_MS, isStale } from './freshness';
import { buildLiveStopTimes } from './live-stop-times';
import { countPassedStops, isPassengerStop, unreportedStopTime } from './progress';
import type { Run, StopTime } from './run';
import { stationsById } from './stations';
import { reportsOfWholeRun } from './through-trains';
import { vehicleProgress, type VehicleProgress } from './vehicle-progress';

export interface LiveRunInput {
  plan: ScheduledRun;
  extra: boolean;
  /** Empty for a run that the feed has dropped. */
  reports: TrainReport[];
  /** What alerts take out of service. */
  closures?: AlertClosure[];
}

/** The stops that the train had left stay as they were. */
function cancelledStopTimes(stops: AlignedStop[], at: number): StopTime[] {
  const stopTimes = stops.map(({ plan, listed, before }): StopTime => {
    if (before?.passed && !before.cancelled) return { ...before, seq: plan.seq, reported: false };
    // The last estimate keeps a late train's row on the board, for those who are waiting for it.
    const { liveArrival = null, liveDeparture = null } = before ?? {};
    const { arrival, departure } = before ?? plan;
    return {
      ...unreportedStopTime(plan, listed),
      cancelled: true,
      arrival,
      departure,
      liveArrival,
      liveDeparture,
    };
  });
  const passed = countPassedStops(stopTimes, at, at);
  return stopTimes.map((stopTime, index) =>
    stopTime.cancelled && index < passed ? { ...stopTime, passed: true, presumed: true } : stopTime,
  );
}

function skipsEveryStop(stops: AlignedStop[]): boolean {
  return stops.every(({ plan, report }) => !isPassengerStop(plan) || report?.state === 'skipped');
}

function skipClosedStops(stops: AlignedStop[], closures: AlertClosure[]): void {
  for (const stop of closures.length > 0 ? stops : []) {
    const isClosed = closures.some(({ stationId }) => stationId === stop.plan.stationId);
    const wasServed = stop.before?.passed && !stop.before.skipped;
    if (isClosed && !wasServed) stop.report = { state: 'skipped' };
  }
}

function latestReported<K extends keyof TrainReport>(
  reports: TrainReport[],
  field: K,
): TrainReport[K] | undefined {
  return reports.findLast((report) => report[field] !== undefined)?.[field];
}

function newest(times: number[]): number | undefined {
  return times.length > 0 ? Math.max(...times) : undefined;
}

/**
 * The reports that still count. A trip update counts for as long as a feed carries it, whatever its
 * own time, unless that feed lags behind another that has the train. Announcements and positions
 * lapse by their own time.
 */
function currentReports(reports: TrainReport[], feedAt: number): TrainReport[] {
  const updates = reports.filter((report) => !report.positionOnly);
  const latest = newest(updates.map((report) => report.feedAt ?? feedAt)) ?? feedAt;
  return reports.flatMap((report) => {
    const carriedAt = report.feedAt ?? feedAt;
    if (report.positionOnly)
      return isStale(report.at, Math.max(carriedAt, updates.length > 0 ? latest : 0)) ? [] : report;
    if (latest - carriedAt > DELAYED_AFTER_MS) return [];
    if (!isStale(report.at, carriedAt)) return report;
    return { ...report, stops: report.stops.map((stop) => ({ ...stop, announcement: undefined })) };
  });
}

/** Until a run is due to start, a feed that drops it takes back what it said. Later it does not. */
export function isUnderWay({ stopTimes }: Run, at: number): boolean {
  return stopTimes[0]!.passed || stopTimes[0]!.departure <= at;
}

function hasChangesAhead({ stopTimes }: Run): boolean {
  return stopTimes.some(
    ({ passed, listed, skipped, liveDeparture, track }) =>
      !passed && (!listed || skipped || liveDeparture !== null || track !== null),
  );
}

function listsEveryStop(reports: TrainReport[], stops: AlignedStop[]): boolean {
  return (
    reports.some((report) => report.listsEveryStop && report.stops.length > 0) &&
    stops.some(({ report }) => report)
  );
}

function locateVehicle(
  timetable: Timetable,
  plan: ScheduledRun,
  stops: AlignedStop[],
  reports: TrainReport[],
  estimatesAt: number,
): VehicleProgress | undefined {
  let position = reports.findLast(
    ({ nextSeq, nextStopId, fix }) => (nextSeq ?? nextStopId ?? fix) !== undefined,
  );
  if (!position) return undefined;
  // A whole list can number its stops afresh, and says itself how far the train is.
  if (listsEveryStop(reports, stops))
    position = { key: position.key, at: position.at, fix: position.fix, stops: [] };
  const hasEstimates =
    latestReported(reports, 'delayMs') !== undefined ||
    stops.some(({ report }) => report && !report.state);
  const useGps = !hasEstimates || isStale(estimatesAt, position.at);
  return vehicleProgress(timetable, plan, stops, position, useGps);
}

/** One run after one poll, or undefined when too little is known to make a run of it. */
export function buildLiveRun(
  timetable: Timetable,
  input: LiveRunInput,
  before: Run | undefined,
  feedAt: number,
): Run | undefined {
  const { plan, extra, closures = [] } = input;
  const reports = reportsOfWholeRun(timetable, plan, currentReports(input.reports, feedAt));
  const updates = reports.filter((report) => !report.positionOnly);
  const stops = alignStops(timetable, plan.stopTimes, before?.stopTimes ?? [], reports);
  skipClosedStops(stops, closures);

  const dropped = updates.length === 0 && before && isUnderWay(before, feedAt) ? before : undefined;
  const staysCancelled = reports.length === 0 && dropped?.cancelled === true;
  const keepsLastKnown = dropped !== undefined && !dropped.cancelled && hasChangesAhead(dropped);
  const cancellation = closures.find(({ stationId }) => stationId === undefined);
  const state = latestReported(reports, 'state');
  const cancelled = Boolean(staysCancelled || cancellation || state) || skipsEveryStop(stops);

  const leading = updates.length > 0 ? updates : reports;
  const carriedAt = newest(leading.map((report) => report.feedAt ?? feedAt));
  const measuredAt = newest(leading.map((report) => report.at));
  // An estimate that is older than its feed gets a minute's grace, in which it can be put back.
  const at = carriedAt === undefined ? feedAt : Math.max(measuredAt!, carriedAt - DELAYED_AFTER_MS);
  const stopTimes = cancelled
    ? cancelledStopTimes(stops, at)
    : buildLiveStopTimes(timetable, stops, {
        at,
        measuredAt: updates.length > 0 ? measuredAt : undefined,
        silenceMs: at - (before?.confirmedAt ?? -Infinity),
        delayMs: latestReported(reports, 'delayMs'),
        vehicle: locateVehicle(timetable, plan, stops, reports, at),
        listsEveryStop: listsEveryStop(reports, stops),
        keepsLastKnown,
      });
  if (stopTimes.length < 2) return undefined;

  const confirmedAt =
    cancellation?.seenAt ??
    (keepsLastKnown && dropped.heardAt !== null ? undefined : (carriedAt ?? closures[0]?.seenAt));
  const last = stopTimes.at(-1)!;
  const isExtended = !last.listed && plan.stopTimes.length > 0;
  const headsign =
    reports.findLast((report) => report.hasOwnSchedule)?.destination ??
    (isExtended ? '' : plan.destination);
  // A spread with further fields is several times slower, and this is done for each train in a poll.
  return Object.assign({}, plan, {
    destination: headsign || stationsById(timetable).get(last.stationId)?.name || '',
    stopTimes,
    cancelled,
    hidden: staysCancelled ? dropped.hidden : state === 'deleted',
    heardAt: newest(reports.map((report) => report.at)) ?? before?.heardAt ?? null,
    confirmedAt: confirmedAt ?? before?.confirmedAt ?? null,
    extra,
    fix: latestReported(reports, 'fix') ?? before?.fix ?? null,
    crowding: latestReported(reports, 'crowding'),
  });
}
