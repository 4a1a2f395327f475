import type { RunPart, ScheduledRun, Timetable } from '../timetable/timetable';
import { DAY_MS, localDate, serviceDayOrigin, shiftDate } from '../timetable/time-zone';
import { serviceDatesAround, LOOK_AHEAD_DAYS } from './day-index';
import { HOUR_MS } from './freshness';
import type { TrainKey, TrainReport } from './feed-update';

/** Further than this from its run, a train number names another day's train. */
const SAME_RUN_WITHIN_MS = 6 * HOUR_MS;
/** A train that starts this early in its service day can be given the date of the day before. */
const NIGHT_MS = 4 * HOUR_MS;

/** The planned first departure that a key states. */
export function reportedStartTime(
  timetable: Timetable,
  key: TrainKey,
  date: string,
): number | undefined {
  if (key.startSeconds === undefined) return undefined;
  return serviceDayOrigin(date, timetable.timeZone) + key.startSeconds * 1000;
}

/** False for a run so far off that it is not worth looking up. */
export function isInMatchWindow(timetable: Timetable, key: TrainKey, now: number): boolean {
  const { serviceDate, near } = key;
  const at = serviceDate === undefined ? (near ?? now) : Date.parse(serviceDate);
  const daysBack = timetable.lookBackDays + (serviceDate === undefined ? 1 : 2);
  return at > now - daysBack * DAY_MS && at < now + LOOK_AHEAD_DAYS * DAY_MS;
}

export function timeGapToRun({ stopTimes }: ScheduledRun, at: number): number {
  return Math.max(0, stopTimes[0]!.departure - at, at - stopTimes.at(-1)!.arrival);
}

function hasDirection({ directionId }: ScheduledRun | RunPart, key: TrainKey): boolean {
  return (key.directionId ?? directionId) === directionId;
}

function partsNamedBy(timetable: Timetable, run: ScheduledRun, key: TrainKey): RunPart[] {
  return (run.parts ?? []).filter((part) => {
    if (key.feedTripId !== undefined) return part.feedTripId === key.feedTripId;
    if (key.number !== undefined) return part.number === key.number;
    const start = reportedStartTime(timetable, key, part.serviceDate);
    const gap = run.stopTimes[part.firstIndex]!.departure - (start ?? NaN);
    // A feed that goes by the calendar writes 24:30 as 00:30.
    return part.routeId === key.routeId && hasDirection(part, key) && (gap === 0 || gap === DAY_MS);
  });
}

/** Undefined for a key that speaks of the whole train, such as by a number that its parts share. */
export function matchPart(
  timetable: Timetable,
  run: ScheduledRun,
  key: TrainKey,
): RunPart | undefined {
  const named = partsNamedBy(timetable, run, key);
  return named.length === 1 ? named[0] : undefined;
}

function candidatesOn(timetable: Timetable, key: TrainKey, date: string): ScheduledRun[] {
  const day = timetable.day(date);
  if (key.feedTripId !== undefined) {
    const { feedTripId } = key;
    // The later part of a through train can have the next day's date.
    const isOnDate = (run: ScheduledRun): boolean =>
      (run.parts?.find((part) => part.feedTripId === feedTripId) ?? run).serviceDate === date;
    const runs = day.runsWith('feedTripId', feedTripId).filter(isOnDate);
    if (runs.length > 0) return runs;
    return timetable.day(shiftDate(date, -1)).runsWith('feedTripId', feedTripId).filter(isOnDate);
  }
  if (key.number !== undefined) return day.runsWith('number', key.number);
  const start = reportedStartTime(timetable, key, date);
  const alike = day
    .runsWith('routeId', key.routeId ?? '')
    .filter((run) =>
      run.parts
        ? partsNamedBy(timetable, run, key).length > 0
        : hasDirection(run, key) && run.stopTimes[0]!.departure === start,
    );
  return alike.length === 1 ? alike : [];
}

function nearestRun(timetable: Timetable, key: TrainKey, at: number): ScheduledRun | undefined {
  const near = key.near ?? at;
  const dates =
    key.serviceDate === undefined ? serviceDatesAround(timetable, near) : [key.serviceDate];
  const byNumber = key.feedTripId === undefined && key.serviceDate === undefined;
  let best: ScheduledRun | undefined;
  let bestDistance = byNumber ? SAME_RUN_WITHIN_MS : Infinity;
  for (const date of dates) {
    const candidates = candidatesOn(timetable, key, date);
    // A trip that repeats by frequency is told apart by its start.
    const start = candidates.length > 1 ? reportedStartTime(timetable, key, date) : undefined;
    for (const run of candidates) {
      const offStart = Math.abs(
        run.stopTimes[0]!.departure - (start ?? run.stopTimes[0]!.departure),
      );
      const distance = timeGapToRun(run, near) + 2 * offStart;
      if (distance < bestDistance) [best, bestDistance] = [run, distance];
    }
  }
  return best;
}

/** The run that starts in the first hours of `serviceDate`, if the key's own time is near it. */
function nightRunOn(
  timetable: Timetable,
  key: TrainKey,
  serviceDate: string,
): ScheduledRun | undefined {
  const { near } = key;
  if (near === undefined) return undefined;
  const run = nearestRun(timetable, { ...key, serviceDate }, near);
  const nightEnd = serviceDayOrigin(serviceDate, timetable.timeZone) + NIGHT_MS;
  const fits =
    run && run.stopTimes[0]!.departure < nightEnd && timeGapToRun(run, near) < SAME_RUN_WITHIN_MS;
  return fits ? run : undefined;
}

/**
 * The timetable's run that a live report speaks of. Some feeds date a train that runs after midnight
 * by the calendar where the timetable has the day before, or the reverse. The report's own times
 * show when that has happened.
 */
export function matchRun(
  timetable: Timetable,
  key: TrainKey,
  at: number,
): ScheduledRun | undefined {
  const stated = nearestRun(timetable, key, at);
  const { serviceDate, startSeconds } = key;
  if (serviceDate === undefined) return stated;
  const near = key.near ?? reportedStartTime(timetable, key, serviceDate);
  if (near === undefined || (stated && timeGapToRun(stated, near) < SAME_RUN_WITHIN_MS))
    return stated;
  const daySeconds = DAY_MS / 1000;
  const dayBefore = {
    ...key,
    serviceDate: shiftDate(serviceDate, -1),
    startSeconds: startSeconds === undefined ? undefined : (startSeconds % daySeconds) + daySeconds,
  };
  const overnight = nearestRun(timetable, dayBefore, at);
  const fits =
    overnight &&
    timeGapToRun(overnight, near) < SAME_RUN_WITHIN_MS &&
    localDate(near, timetable.timeZone) === serviceDate;
  // A start of 00:30 can also be a service date's 24:30, so by itself it only picks the nearer run.
  const isNearer = (run: ScheduledRun): boolean =>
    !stated || timeGapToRun(run, key.near ?? at) < timeGapToRun(stated, key.near ?? at);
  return fits && isNearer(overnight)
    ? overnight
    : (nightRunOn(timetable, key, shiftDate(serviceDate, 1)) ?? stated);
}

/** True for a report of another service that shares the feed, such as a bus. */
export function isOnUnservedRoute(timetable: Timetable, { key, at }: TrainReport): boolean {
  if (key.routeId === undefined || timetable.lineOfRoute(key.routeId) !== undefined) return false;
  return !isInMatchWindow(timetable, key, at) || !matchRun(timetable, key, at);
}
