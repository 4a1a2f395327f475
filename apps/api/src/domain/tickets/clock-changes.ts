import { DAY_MS, isoInZone } from '../timetable/time-zone';

/** Longer than a yearly pass. */
const DAYS_AHEAD = 400;

/** Clocks change only on a quarter of an hour. */
const STEP_MS = 15 * 60_000;

/** The first moment of each UTC offset that the zone takes after `nowMs`, in order. */
export function clockChangesAfter(nowMs: number, zone: string): string[] {
  const offsetAt = (ms: number): string => isoInZone(ms, zone).slice(-6);
  const today = nowMs - (nowMs % DAY_MS);
  const changes = [];
  for (let day = today; day < today + DAYS_AHEAD * DAY_MS; day += DAY_MS) {
    const before = offsetAt(day);
    if (offsetAt(day + DAY_MS) === before) continue;
    let at = day;
    while (offsetAt(at) === before) at += STEP_MS;
    if (at > nowMs) changes.push(isoInZone(at, zone));
  }
  return changes;
}
