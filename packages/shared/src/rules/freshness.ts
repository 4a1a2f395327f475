import type { Freshness } from '../schemas/freshness';

export const DELAYED_AFTER_MS = 60_000;
export const STALE_AFTER_MS = 10 * 60_000;
export const POSITION_MAX_AGE_MS = 2 * 60_000;

/** Too old to be shown as anything but last known. */
export function isStale(reportedMs: number, nowMs: number): boolean {
  return nowMs - reportedMs > STALE_AFTER_MS;
}

export function feedState(reportedMs: number | null, nowMs: number): Freshness['feed'] {
  if (reportedMs === null || isStale(reportedMs, nowMs)) return 'Timetable';
  return nowMs - reportedMs > DELAYED_AFTER_MS ? 'Delayed' : 'Live';
}

/** There was a live feed, and it has gone stale. */
export function isOutage({ feed, updatedAt }: Partial<Freshness>): boolean {
  return feed === 'Timetable' && Boolean(updatedAt);
}

/** The freshness of a reply that is no longer being refreshed. It is never `Live`. */
export function cachedReplyFreshness({ feed, updatedAt }: Freshness, nowMs: number): Freshness {
  // A reply from far in the future means a wrong clock, and so an unknown age.
  const age = updatedAt === null ? Infinity : Math.abs(nowMs - Date.parse(updatedAt));
  return {
    updatedAt,
    feed: feed === 'Timetable' || age > STALE_AFTER_MS ? 'Timetable' : 'Delayed',
  };
}
