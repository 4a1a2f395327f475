import type { Timetable } from '../timetable/timetable';
import { reportedTime, type AlignedStop } from './align-stops';
import { MINUTE_MS } from './freshness';
import { countPassed, isPassengerStop, expectedDeparture, unreportedStopTime } from './progress';
import type { StopTime } from './run';

/** What this poll says of a run as a whole. */
export interface RunUpdate {
  at: number;
  /** How long before `at` the run was last heard of. */
  silenceMs: number;
  delayMs?: number;
  nextSeq?: number;
  listsEveryStop: boolean;
}

/** After a longer silence, nobody knows whether the train kept to its last list. */
const MAX_REPORT_GAP_MS = 5 * MINUTE_MS;
/** A stop dropped from the head of a list this long before its estimate has been passed early. */
const EARLY_MS = 2 * MINUTE_MS;
/** A status that never moves on must not hold a train for ever, least of all at its last stop. */
const HOLD_MS = 90 * MINUTE_MS;
const LAST_STOP_HOLD_MS = 5 * MINUTE_MS;
/** A train that still stands this long after its estimate is at least that late. */
const OVERDUE_MS = 5 * MINUTE_MS;

function postedTrack(timetable: Timetable, { said, plan, before }: AlignedStop): string | null {
  if (!said) return null;
  // The timetable's own platform is a plan, unless the feed is moving the train back to it.
  const moved = said.stopId !== plan.stopId || before?.track != null;
  const stopId = said.assignedStopId ?? (moved ? said.stopId : undefined);
  return said.track ?? (stopId === undefined ? null : (timetable.stop(stopId)?.platform ?? null));
}

/** What is said of each stop, with each delay carried forward to the next. */
function applyStopReports(
  timetable: Timetable,
  alignedStops: AlignedStop[],
  update: RunUpdate,
): StopTime[] {
  let delay = reportedTime({ delayMs: update.delayMs }, 0);
  return alignedStops.map((aligned) => {
    const { plan, listed, said } = aligned;
    const stopTime = unreportedStopTime(plan, listed);
    const timed = said?.state ? undefined : said;
    const arrival = reportedTime(timed?.arrival, plan.arrival);
    const departure = reportedTime(timed?.departure, plan.departure);
    const shift =
      departure === undefined ? (arrival ?? NaN) - plan.arrival : departure - plan.departure;
    if (said?.state === 'noData') delay = undefined;
    // An added stop has no real plan, so it has no delay to pass on.
    if (listed && !Number.isNaN(shift)) delay = shift;
    const late = Number.isNaN(shift) ? delay : shift;
    if (late !== undefined) {
      stopTime.liveArrival = arrival ?? plan.arrival + late;
      stopTime.liveDeparture = plan.departure + late;
    }
    stopTime.pickUp = said?.pickUp ?? plan.pickUp;
    stopTime.setDown = said?.setDown ?? plan.setDown;
    stopTime.reported = timed !== undefined;
    // Feeds that list every stop still leave out set-down-only calls and staff stops.
    const missing = !said && update.listsEveryStop && listed && plan.pickUp;
    stopTime.skipped = isPassengerStop(stopTime) && (said?.state === 'skipped' || missing);
    stopTime.track = postedTrack(timetable, aligned);
    stopTime.announcement = said?.announcement ?? null;
    return stopTime;
  });
}

/** Marks the calls that the operator says the train has left, and those that it says it has not. */
function markProgress(calls: StopTime[], alignedStops: AlignedStop[], update: RunUpdate): void {
  const nextIndex = calls.findIndex(
    (stopTime) => stopTime.listed && stopTime.seq === update.nextSeq,
  );
  let left = nextIndex;
  alignedStops.forEach(({ said }, index) => {
    if (said?.progress === 'departed') left = Math.max(left, index + 1);
    if (said?.progress !== 'arrived') return;
    left = Math.max(left, index === alignedStops.length - 1 ? alignedStops.length : index);
  });
  calls.forEach((stopTime, index) => {
    const { said, before } = alignedStops[index]!;
    stopTime.passed = index < left;
    if (stopTime.passed && before?.held && stopTime.liveDeparture === null) {
      stopTime.liveArrival = stopTime.liveDeparture = update.at;
    }
    const waits = index === nextIndex || Boolean(said?.progress ?? said?.announcement);
    const overdue = (said?.at ?? update.at) - expectedDeparture(stopTime);
    const limit = index === calls.length - 1 ? LAST_STOP_HOLD_MS : HOLD_MS;
    stopTime.held = waits && !stopTime.passed && !stopTime.skipped && overdue < limit;
    if (stopTime.held && overdue >= OVERDUE_MS && stopTime.liveDeparture !== null) {
      stopTime.liveDeparture += overdue;
    }
  });
}

/** Keeps what was known of the stops that the feed has dropped as the train passed them. */
function restorePassedStops(
  calls: StopTime[],
  alignedStops: AlignedStop[],
  update: RunUpdate,
): void {
  const firstReported = alignedStops.findIndex((aligned) => aligned.said);
  const dueBy = update.at + (firstReported < 0 ? 0 : EARLY_MS);
  const timed = calls.find((stopTime) => stopTime.reported && stopTime.liveArrival !== null);
  const delay = timed ? timed.liveArrival! - timed.arrival : Infinity;
  let ahead = false;
  alignedStops.forEach(({ said, before }, index) => {
    const stopTime = calls[index]!;
    ahead ||= stopTime.held;
    if (said || !before || ahead) return;
    const leading = firstReported < 0 || index < firstReported;
    const settled = before.outcome !== 'unknown';
    const known = before.skipped || before.liveDeparture !== null;
    // A train gains time by skipping, so this poll's word counts, not only the last one's estimate.
    const wentBy = before.skipped && (stopTime.passed || stopTime.departure + delay <= dueBy);
    const due = wentBy || (known && (before.passed || expectedDeparture(before) <= dueBy));
    // A delay for the whole trip can undo a guess that the train had left.
    const guessed = !before.reported && update.delayMs !== undefined && !stopTime.passed;
    const dropped = leading && (settled || (due && !guessed));
    if (!dropped && !(update.listsEveryStop && before.outcome === 'served')) return;
    const served = before.reported && update.silenceMs <= MAX_REPORT_GAP_MS;
    calls[index] = {
      ...before,
      seq: stopTime.seq,
      listed: stopTime.listed,
      reported: false,
      liveDeparture: before.liveDeparture && Math.min(before.liveDeparture, update.at),
      passed: true,
      held: false,
      outcome: served ? 'served' : before.outcome,
    };
  });
}

function keepTimesInOrder(calls: StopTime[]): void {
  let earliest = -Infinity;
  for (const stopTime of calls) {
    if (stopTime.liveDeparture === null) continue;
    stopTime.liveDeparture = Math.max(stopTime.liveDeparture, earliest);
    stopTime.liveArrival = Math.max(
      Math.min(stopTime.liveArrival!, stopTime.liveDeparture),
      earliest,
    );
    if (!stopTime.skipped && (stopTime.reported || stopTime.passed))
      earliest = stopTime.liveDeparture;
  }
}

function outcomeOf(
  stopTime: StopTime,
  { said }: AlignedStop,
  leftByReport: boolean,
): StopTime['outcome'] {
  if (!isPassengerStop(stopTime)) return 'unknown';
  if (stopTime.skipped) return 'skipped';
  if (!said || !stopTime.reported) return stopTime.outcome;
  const timeWentBy = stopTime.liveDeparture !== null && stopTime.liveDeparture < said.at;
  return leftByReport || timeWentBy ? 'served' : 'unknown';
}

function recordTrackChange(stopTime: StopTime, before: StopTime | undefined): void {
  if (!before) return;
  const last = before.track ?? before.previousTrack;
  if (stopTime.passed) stopTime.track ??= last;
  if (stopTime.track !== last) stopTime.previousTrack = last;
  else stopTime.previousTrack = before.track === null ? null : before.previousTrack;
}

/** A run's calls after one poll. An added stop that the feed no longer lists is gone. */
export function buildLiveStopTimes(
  timetable: Timetable,
  alignedStops: AlignedStop[],
  update: RunUpdate,
): StopTime[] {
  const calls = applyStopReports(timetable, alignedStops, update);
  markProgress(calls, alignedStops, update);
  const leftByReport = calls.findLastIndex((stopTime) => stopTime.passed) + 1;
  restorePassedStops(calls, alignedStops, update);
  keepTimesInOrder(calls);
  const stays = calls.map(
    (stopTime, index) => stopTime.listed || stopTime.passed || alignedStops[index]!.said,
  );
  const passed = countPassed(calls, update.at, update.at);
  calls.forEach((stopTime, index) => {
    stopTime.passed = index < passed;
    if (stopTime.passed)
      stopTime.outcome = outcomeOf(stopTime, alignedStops[index]!, index < leftByReport);
    recordTrackChange(stopTime, alignedStops[index]!.before);
  });
  return calls.filter((_, index) => stays[index]);
}
