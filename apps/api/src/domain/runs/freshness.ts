import type { Freshness } from '@rail/shared/schemas/departures';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** No feed has a real time before this. */
export const EARLIEST_PLAUSIBLE_TIME = Date.UTC(2000, 0);

export const DELAYED_AFTER_MS = 60_000;
export const GPS_MAX_AGE_MS = 2 * MINUTE_MS;
const STALE_AFTER_MS = 10 * MINUTE_MS;
/** How far the operator's clock may run ahead of ours. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Too old to be shown as live. */
export function isStale(reportedAt: number, now: number): boolean {
  return now - reportedAt > STALE_AFTER_MS;
}

export function isFromTheFuture(reportedAt: number, now: number): boolean {
  return reportedAt - now > MAX_CLOCK_SKEW_MS;
}

export function feedState(feedAt: number | null, now: number): Freshness['feed'] {
  if (feedAt === null || isStale(feedAt, now)) return 'Timetable';
  return now - feedAt > DELAYED_AFTER_MS ? 'Delayed' : 'Live';
}
