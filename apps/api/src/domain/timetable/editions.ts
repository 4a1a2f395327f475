import type { ScheduledRun, Timetable } from './timetable';
import { DAY_MS, localDate, shiftDate } from './time-zone';

type DateRange = Pick<Timetable, 'firstDate' | 'lastDate' | 'timeZone'>;

/** Until about this hour, most trains still belong to the day before. */
const NIGHT_MS = 4 * 3_600_000;

function coversTime({ firstDate, lastDate, timeZone }: DateRange, ms: number): boolean {
  const date = localDate(ms, timeZone);
  return firstDate <= date && date <= lastDate;
}

/** True when a swap would empty the boards, as with an edition published ahead of its first day. */
export function isTooEarlyToSwap(candidate: DateRange, current: DateRange, now: number): boolean {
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
  candidate: DateRange & Pick<Timetable, 'lines'>,
  now: number,
): ScheduledRun[] {
  if (!current || !coversTime(candidate, now) || coversTime(candidate, now - NIGHT_MS)) return [];
  return current
    .runsOn(shiftDate(candidate.firstDate, -1))
    .filter(({ lineId }) => candidate.lines.some(({ id }) => id === lineId))
    .map((run) => ({ ...run, shapeId: null }));
}

/** Days from today to the edition's last: 0 on that day, and negative once it has run out. */
export function daysLeft({ lastDate, timeZone }: DateRange, now: number): number {
  return (Date.parse(lastDate) - Date.parse(localDate(now, timeZone))) / DAY_MS;
}
