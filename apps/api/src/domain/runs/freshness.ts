import type { Freshness } from '@rail/shared/calls/departures';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** No feed has a real time before this. */
export const LONG_AGO = Date.UTC(2000, 0);

export const DELAYED_AFTER_MS = 60_000;
export const FIX_FRESH_MS = 2 * MINUTE_MS;
const STALE_AFTER_MS = 10 * MINUTE_MS;
/** How far the operator's clock may run ahead of ours. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

/** Too old to be shown as live. */
export function isStale(saidAt: number, now: number): boolean {
  return now - saidAt > STALE_AFTER_MS;
}

export function isFromTheFuture(saidAt: number, now: number): boolean {
  return saidAt - now > CLOCK_SLACK_MS;
}

export function feedState(feedAt: number | null, now: number): Freshness['feed'] {
  if (feedAt === null || isStale(feedAt, now)) return 'Timetable';
  return now - feedAt > DELAYED_AFTER_MS ? 'Delayed' : 'Live';
}
