import type { PlannedRun, Timetable } from './timetable';
import { DAY_MS, localDate, shiftDate } from './zone';

type Span = Pick<Timetable, 'firstDate' | 'lastDate' | 'timeZone'>;

/** Until about this hour, most trains still belong to the day before. */
const NIGHT_MS = 4 * 3_600_000;

function covers({ firstDate, lastDate, timeZone }: Span, ms: number): boolean {
  const date = localDate(ms, timeZone);
  return firstDate <= date && date <= lastDate;
}

/** True when a swap would empty the boards, as with an edition published ahead of its first day. */
export function mustWait(offered: Span, current: Span, now: number): boolean {
  const lastNight = now - NIGHT_MS;
  return covers(offered, now)
    ? covers(current, now) && !covers(offered, lastNight)
    : covers(current, now) || covers(current, lastNight);
}

/**
 * The runs that an edition takes over when it comes into use on its first night: those of the day
 * before, some of which are still under way. Their shapes' ids mean nothing in the new edition.
 */
export function lastNightOf(
  current: Timetable | null,
  offered: Span & Pick<Timetable, 'lines'>,
  now: number,
): PlannedRun[] {
  if (!current || !covers(offered, now) || covers(offered, now - NIGHT_MS)) return [];
  return current
    .runsOn(shiftDate(offered.firstDate, -1))
    .filter(({ lineId }) => offered.lines.some(({ id }) => id === lineId))
    .map((run) => ({ ...run, shapeId: null }));
}

/** Days from today to the edition's last: 0 on that day, and negative once it has run out. */
export function daysLeft({ lastDate, timeZone }: Span, now: number): number {
  return (Date.parse(lastDate) - Date.parse(localDate(now, timeZone))) / DAY_MS;
}
