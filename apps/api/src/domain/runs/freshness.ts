import { DELAYED_AFTER_MS, STALE_AFTER_MS } from '@rail/shared/rules/freshness';

export { DELAYED_AFTER_MS, feedState, isStale } from '@rail/shared/rules/freshness';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** No feed has a real time before this. */
export const EARLIEST_PLAUSIBLE_TIME = Date.UTC(2000, 0);

/** How far the operator's clock may run ahead of ours. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** When `feedState` next changes, if no newer report comes. */
export function nextFeedStateChange(reportedAt: number | null, now: number): number {
  const changes = [DELAYED_AFTER_MS, STALE_AFTER_MS].map((age) => (reportedAt ?? Infinity) + age);
  return changes.find((at) => at >= now) ?? Infinity;
}

export function isFromTheFuture(reportedAt: number, now: number): boolean {
  return reportedAt - now > MAX_CLOCK_SKEW_MS;
}
