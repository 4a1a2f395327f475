import { currentStationId } from './former-ids';
import type { ScheduledRun, Timetable } from './timetable';
import { DAY_MS, localDate, shiftDate } from './time-zone';

type DateRange = Pick<Timetable, 'firstDate' | 'lastDate' | 'timeZone'>;

/** Until about this hour, most trains still belong to the day before. */
const NIGHT_MS = 4 * 3_600_000;
/** By how much the share of incomplete trips may rise from one edition to the next. */
const MAX_RISE_WITHOUT_STOP_TIMES = 0.1;
/** Higher, since operators also withdraw trips by deleting only their dates. */
const MAX_RISE_WITHOUT_DATES = 0.75;

function coversTime({ firstDate, lastDate, timeZone }: DateRange, ms: number): boolean {
  const date = localDate(ms, timeZone);
  return firstDate <= date && date <= lastDate;
}

/** True when a swap would empty the boards, as with an edition published ahead of its first day. */
export function isTooEarlyForEdition(
  candidate: DateRange,
  current: DateRange,
  now: number,
): boolean {
  const lastNight = now - NIGHT_MS;
  return coversTime(candidate, now)
    ? coversTime(current, now) && !coversTime(candidate, lastNight)
    : coversTime(current, now) || coversTime(current, lastNight);
}

/**
 * The runs that an edition takes over when it comes into use on its first night: those of the day
 * before, some of which are still under way. Their shapes' ids mean nothing in the new edition.
 */
export function overnightRunsToInherit(
  current: Timetable | null,
  candidate: Timetable,
  now: number,
): ScheduledRun[] {
  if (!current || !coversTime(candidate, now) || coversTime(candidate, now - NIGHT_MS)) return [];
  return current.runsOn(shiftDate(candidate.firstDate, -1)).flatMap((run) => {
    const line = candidate.lines.find(
      ({ id, otherIds }) => id === run.lineId || otherIds?.includes(run.lineId),
    );
    const stopTimes = run.stopTimes.map((stopTime) => ({
      ...stopTime,
      stationId: currentStationId(candidate, stopTime.stationId),
    }));
    const parts = run.parts?.map((part) => ({ ...part, shapeId: null }));
    return line
      ? {
          ...run,
          lineId: line.id,
          stopTimes,
          parts,
          shapeId: null,
          tripIndex: undefined,
        }
      : [];
  });
}

/**
 * Why an edition looks cut off, while the one in use can go on instead; otherwise null. A railway
 * that cuts its service lists fewer trips. A damaged file lists them all, and lacks their rows.
 */
export function truncatedEditionReason(
  candidate: Timetable,
  current: Timetable,
  now: number,
): string | null {
  if (daysUntilEditionEnds(current, now) < 0) return null;
  const [next, last] = [candidate.packed.report, current.packed.report];
  const reason = (share: number, lack: string): string =>
    `The new edition looks cut off: ${Math.round(share * 100)}% of its trips have no ${lack}.`;
  if (next.shareWithoutStopTimes - last.shareWithoutStopTimes > MAX_RISE_WITHOUT_STOP_TIMES) {
    return reason(next.shareWithoutStopTimes, 'times in stop_times.txt');
  }
  return next.shareWithoutDates - last.shareWithoutDates > MAX_RISE_WITHOUT_DATES
    ? reason(next.shareWithoutDates, 'date in calendar_dates.txt')
    : null;
}

/** Days from today to the edition's last: 0 on that day, and negative once it has run out. */
export function daysUntilEditionEnds({ lastDate, timeZone }: DateRange, now: number): number {
  return (Date.parse(lastDate) - Date.parse(localDate(now, timeZone))) / DAY_MS;
}
