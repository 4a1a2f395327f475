import type { Timetable } from '../timetable/timetable';
import { delayAt, reportedTime, type AlignedStop } from './align-stops';
import { MINUTE_MS } from './freshness';
import {
  countPassedStops,
  expectedDeparture,
  isPassengerStop,
  unreportedStopTime,
} from './progress';
import type { StopTime } from './run';
import type { VehicleProgress } from './vehicle-progress';

/** What this poll says of a run as a whole. */
export interface RunUpdate {
  /** A stop whose time is before this has been passed. */
  at: number;
  /** When the progress behind this poll's estimates was measured. Absent when it brought none. */
  measuredAt?: number;
  /** How long before `at` the feed last carried the run. */
  silenceMs: number;
  delayMs?: number;
  vehicle?: VehicleProgress;
  listsEveryStop: boolean;
  /** The feed has dropped a run that is under way, so what was last known of it stands. */
  keepsLastKnown: boolean;
}

/** After a longer silence, nobody knows whether the train kept to its last list. */
const MAX_REPORT_GAP_MS = 5 * MINUTE_MS;
/** A train can pass a stop this long before its estimate. */
const EARLY_MS = 2 * MINUTE_MS;
/** A status that never moves on must not hold a train for ever, least of all at its last stop. */
const HOLD_MS = 90 * MINUTE_MS;
const LAST_STOP_HOLD_MS = 5 * MINUTE_MS;
/** A train that still stands this long after its estimate is at least that late. */
const OVERDUE_MS = 5 * MINUTE_MS;

function postedTrack(timetable: Timetable, { plan, report }: AlignedStop): string | null {
  const stopId = report?.assignedStopId ?? report?.stopId;
  const stop = stopId === undefined ? undefined : timetable.stop(stopId);
  return report?.track ?? (stop?.stationId === plan.stationId ? stop.platform : null);
}

/** A late train makes up time in a timetabled wait, and an early one waits for its riders. */
function departureAfter(arrival: number, { plan }: AlignedStop, isLast: boolean): number {
  return plan.pickUp && !isLast ? Math.max(arrival, plan.departure) : arrival;
}

/** A carried delay shrinks in a timetabled wait, as far as the next estimate shows that it does. */
function delayAfterWait(stops: AlignedStop[], index: number, delay: number): number {
  const { arrival, departure } = stops[index]!.plan;
  if (arrival === departure) return delay;
  const next = stops.find(({ report }, at) => at > index && report && !report.state);
  const nextDelay = (next && delayAt(next)) ?? delay;
  return Math.min(delay, Math.max(0, nextDelay, delay - (departure - arrival)));
}

/** What is said of each stop, with each delay carried forward to the next. */
function applyStopReports(
  timetable: Timetable,
  stops: AlignedStop[],
  update: RunUpdate,
): StopTime[] {
  let carriedDelay = reportedTime({ delayMs: update.delayMs }, 0);
  return stops.map((aligned, index) => {
    const { plan, listed, report } = aligned;
    const stopTime = unreportedStopTime(plan, listed);
    const timed = report?.state ? undefined : report;
    const arrival = reportedTime(timed?.arrival, plan.arrival);
    const departure =
      reportedTime(timed?.departure, plan.departure) ??
      (arrival && departureAfter(arrival, aligned, index === stops.length - 1));
    if (report?.state === 'noData') carriedDelay = undefined;
    let delay = departure === undefined ? carriedDelay : departure - plan.departure;
    if (delay !== undefined) {
      stopTime.liveArrival = arrival ?? plan.arrival + delay;
      if (departure === undefined) delay = delayAfterWait(stops, index, delay);
      stopTime.liveDeparture = plan.departure + delay;
    }
    // An added stop has no real plan, so it has no delay to pass on.
    if (listed) carriedDelay = delay;
    stopTime.pickUp = report?.pickUp ?? plan.pickUp;
    stopTime.setDown = report?.setDown ?? plan.setDown;
    stopTime.reported = timed !== undefined;
    // Feeds that list every stop still leave out set-down-only and staff stops.
    const missing = !report && update.listsEveryStop && listed && plan.pickUp;
    stopTime.skipped = isPassengerStop(stopTime) && (report?.state === 'skipped' || missing);
    stopTime.track = postedTrack(timetable, aligned);
    stopTime.announcement = report?.announcement ?? null;
    return stopTime;
  });
}

/** Marks the stops that the operator says the train has left, and those that it says it has not. */
function markProgress(stopTimes: StopTime[], stops: AlignedStop[], update: RunUpdate): void {
  const { vehicle } = update;
  // A position never takes a train past a stop whose own estimate is still to come.
  const stillToCome = stopTimes.findIndex(
    (one) => one.reported && (one.liveDeparture ?? 0) > (vehicle?.at ?? 0) + EARLY_MS,
  );
  let left = Math.min(vehicle?.leftCount ?? 0, stillToCome < 0 ? Infinity : stillToCome);
  stops.forEach(({ report }, index) => {
    if (report?.progress === 'departed') left = Math.max(left, index + 1);
    if (report?.progress !== 'arrived') return;
    left = Math.max(left, index === stops.length - 1 ? stops.length : index);
  });
  stopTimes.forEach((stopTime, index) => {
    const { report, reportedAt = update.at, before } = stops[index]!;
    stopTime.passed = index < left;
    const justLeft = stopTime.passed && before?.held && update.silenceMs <= MAX_REPORT_GAP_MS;
    if (justLeft && stopTime.liveDeparture === null) {
      stopTime.liveArrival = stopTime.liveDeparture = update.at;
    }
    const isNext = index === vehicle?.nextIndex;
    const waits = isNext || Boolean(report?.progress ?? report?.announcement);
    const mayHaveEnded = index === stops.length - 1 && !vehicle?.isBetweenStops;
    const dueAt = expectedDeparture(stopTime);
    const isCurrent = update.at - dueAt < (mayHaveEnded ? LAST_STOP_HOLD_MS : HOLD_MS);
    stopTime.held = waits && !stopTime.passed && !stopTime.skipped && isCurrent;
    stopTime.arrived =
      stopTime.held && (report?.progress === 'arrived' || (isNext && vehicle.isStopped));
    const overdue = reportedAt - dueAt;
    if (stopTime.held && overdue >= OVERDUE_MS && stopTime.liveDeparture !== null) {
      stopTime.liveDeparture += overdue;
    }
  });
}

/** Keeps what was known of the stops that the feed has dropped as the train passed them. */
function restorePassedStops(stopTimes: StopTime[], stops: AlignedStop[], update: RunUpdate): void {
  const firstReported = stops.findIndex(({ report }) => report && report.state !== 'skipped');
  const dueBy = update.at + (firstReported < 0 ? 0 : EARLY_MS);
  const timed = stopTimes.find((stopTime) => stopTime.reported && stopTime.liveArrival !== null);
  const delay = timed ? timed.liveArrival! - timed.arrival : Infinity;
  const wasWatched = update.silenceMs <= MAX_REPORT_GAP_MS;
  let ahead = false;
  stops.forEach(({ report, before }, index) => {
    const stopTime = stopTimes[index]!;
    ahead ||= stopTime.held;
    if (report || !before || before.cancelled || ahead) return;
    const leading = firstReported < 0 || index < firstReported;
    const settled =
      before.outcome !== 'unknown' || (before.passed && !before.presumed && !update.measuredAt);
    const known = before.skipped || before.liveDeparture !== null;
    // A train gains time by skipping, so this poll's delay counts, not only the last one's estimate.
    const wentBy = before.skipped && (stopTime.passed || stopTime.departure + delay <= dueBy);
    const due = wentBy || (known && (before.passed || expectedDeparture(before) <= dueBy));
    // A delay for the whole trip can undo a guess that the train had left.
    const guessed = !before.reported && update.delayMs !== undefined && !stopTime.passed;
    const dropped = leading && (settled || (due && !guessed));
    if (!dropped && !(update.listsEveryStop && before.outcome === 'served')) return;
    // Feeds drop a whole train as it reaches its last stop.
    const seenLeaving = wasWatched && (firstReported >= 0 || index === stops.length - 1);
    stopTimes[index] = {
      ...before,
      seq: stopTime.seq,
      listed: stopTime.listed,
      reported: false,
      liveDeparture: before.liveDeparture && Math.min(before.liveDeparture, update.at),
      passed: true,
      presumed: !stopTime.passed && !seenLeaving && (before.presumed || !before.passed),
      arrived: false,
      held: false,
      outcome: before.reported && wasWatched ? 'served' : before.outcome,
    };
  });
}

function restoreLastKnown(stopTimes: StopTime[], stops: AlignedStop[]): void {
  stops.forEach(({ before }, index) => {
    const stopTime = stopTimes[index]!;
    if (!before || stopTime.passed) return;
    const { arrival, departure, liveArrival, liveDeparture, track } = before;
    Object.assign(stopTime, { arrival, departure, liveArrival, liveDeparture, track });
    stopTime.skipped ||= before.skipped;
  });
}

function keepTimesInOrder(stopTimes: StopTime[]): void {
  let earliest = -Infinity;
  for (const stopTime of stopTimes) {
    if (stopTime.liveDeparture === null) continue;
    stopTime.liveDeparture = Math.max(stopTime.liveDeparture, earliest);
    stopTime.liveArrival = Math.max(
      Math.min(stopTime.liveArrival!, stopTime.liveDeparture),
      earliest,
    );
    if (!stopTime.skipped && (stopTime.reported || stopTime.passed))
      earliest = stopTime.liveDeparture;
  }
  // A carried delay must not keep a train at one stop after the feed has it at the next.
  let latest = Infinity;
  for (let index = stopTimes.length - 1; index >= 0; index -= 1) {
    const stopTime = stopTimes[index]!;
    if (stopTime.liveDeparture === null) continue;
    if (stopTime.reported) latest = stopTime.liveArrival!;
    else if (stopTime.liveDeparture > latest) {
      stopTime.liveDeparture = latest;
      stopTime.liveArrival = Math.min(stopTime.liveArrival!, latest);
    }
  }
}

function outcomeOf(
  stopTime: StopTime,
  { reportedAt }: AlignedStop,
  leftByReport: boolean,
): StopTime['outcome'] {
  if (!isPassengerStop(stopTime)) return 'unknown';
  if (stopTime.skipped) return 'skipped';
  if (reportedAt === undefined || !stopTime.reported) return stopTime.outcome;
  const timeWentBy = stopTime.liveDeparture !== null && stopTime.liveDeparture < reportedAt;
  return leftByReport || timeWentBy ? 'served' : 'unknown';
}

function recordTrackChange(stopTime: StopTime, before: StopTime | undefined): void {
  if (!before) return;
  const last = before.track ?? before.previousTrack;
  if (stopTime.passed) stopTime.track ??= last;
  if (stopTime.track !== last) stopTime.previousTrack = last;
  else stopTime.previousTrack = before.track === null ? null : before.previousTrack;
}

/** How many stops the operator's data, and not only the clock, shows the train to have left. */
function countConfirmed(stopTimes: StopTime[], { measuredAt = -Infinity }: RunUpdate): number {
  const isConfirmed = ({ passed, presumed, skipped, liveDeparture }: StopTime): boolean =>
    passed ? !presumed : !skipped && (liveDeparture ?? Infinity) < measuredAt;
  return stopTimes.findLastIndex(isConfirmed) + 1;
}

/** A run's stops after one poll. An added stop that the feed no longer lists is gone. */
export function buildLiveStopTimes(
  timetable: Timetable,
  stops: AlignedStop[],
  update: RunUpdate,
): StopTime[] {
  const stopTimes = applyStopReports(timetable, stops, update);
  markProgress(stopTimes, stops, update);
  const leftByReport = stopTimes.findLastIndex((stopTime) => stopTime.passed) + 1;
  restorePassedStops(stopTimes, stops, update);
  if (update.keepsLastKnown) restoreLastKnown(stopTimes, stops);
  keepTimesInOrder(stopTimes);
  const stays = stopTimes.map(
    ({ listed, passed }, index) =>
      listed || passed || update.keepsLastKnown || stops[index]!.report,
  );
  const passed = countPassedStops(stopTimes, update.at, update.at);
  const lastServed = stopTimes.findLastIndex(({ setDown, skipped }) => setDown && !skipped);
  const confirmed = countConfirmed(stopTimes, update);
  stopTimes.forEach((stopTime, index) => {
    stopTime.passed = index < passed;
    stopTime.departedOnward =
      stopTime.passed && (index < lastServed || stops[index]!.before?.departedOnward === true);
    stopTime.presumed = stopTime.passed && index >= confirmed;
    if (stopTime.passed)
      stopTime.outcome = outcomeOf(stopTime, stops[index]!, index < leftByReport);
    recordTrackChange(stopTime, stops[index]!.before);
  });
  return stopTimes.filter((_, index) => stays[index]);
}
