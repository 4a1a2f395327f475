import type { Timetable } from './timetable';
import { DAY_MS, localDate } from './zone';

type Span = Pick<Timetable, 'firstDate' | 'lastDate' | 'timeZone'>;

/** Until about this hour, most trains still belong to the day before. */
const NIGHT_MS = 4 * 3_600_000;

function covers({ firstDate, lastDate, timeZone }: Span, ms: number): boolean {
  const date = localDate(ms, timeZone);
  return firstDate <= date && date <= lastDate;
}

/** True when a swap would empty the boards, as with an edition published ahead of its first day. */
export function mustWait(offered: Span, current: Span, now: number): boolean {
  return covers(current, now) && !(covers(offered, now) && covers(offered, now - NIGHT_MS));
}

/** Days from today to the edition's last: 0 on that day, and negative once it has run out. */
export function daysLeft({ lastDate, timeZone }: Span, now: number): number {
  return (Date.parse(lastDate) - Date.parse(localDate(now, timeZone))) / DAY_MS;
}
