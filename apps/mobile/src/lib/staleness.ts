import { cachedReplyFreshness } from '@rail/shared/rules/freshness';
import { lastKnownTimeToShow } from '@rail/shared/rules/last-known';
import type { Freshness, StopTimeReply } from '@rail/shared/schemas/departures';

/** A refresh every 30 s that takes its full timeout still comes sooner than this. */
const REFRESH_OVERDUE_MS = 45_000;

/** How far the reply on screen can be trusted now. Its `feed` ages while it is not refreshed. */
export interface Staleness extends Freshness {
  /** It is no longer being refreshed, so trains may have come and gone. */
  outdated: boolean;
}

interface FetchInfo {
  receivedMs: number;
  /** It came from disk, the phone is offline, or the latest refresh failed. */
  notRefreshing: boolean;
}

export function stalenessOf(reply: Freshness, fetchInfo: FetchInfo, nowMs: number): Staleness {
  const outdated =
    fetchInfo.notRefreshing || Math.abs(nowMs - fetchInfo.receivedMs) > REFRESH_OVERDUE_MS;
  const { feed, updatedAt } = outdated ? cachedReplyFreshness(reply, nowMs) : reply;
  return { outdated, feed, updatedAt };
}

/** The estimate, or the timetable's time where there is none. */
export function expectedAt(stopTime: StopTimeReply): string {
  return stopTime.estimatedAt ?? stopTime.scheduledAt;
}

/** The stop's time `at` has gone by, and no current report says that the train is still to come. */
export function isPresumedPast(
  stop: StopTimeReply,
  at: string,
  staleness: Staleness,
  nowMs: number,
): boolean {
  if (Date.parse(at) >= nowMs) return false;
  return (
    staleness.outdated ||
    stop.basis === 'Timetable' ||
    Boolean(lastKnownTimeToShow(stop, staleness))
  );
}

/** Whole minutes to `at`, or null when no countdown can be vouched for. */
export function minutesUntil(
  at: string,
  { outdated, feed }: Staleness,
  nowMs: number,
): number | null {
  const left = Date.parse(at) - nowMs;
  // Only a live feed knows that a train whose time has passed is still to come.
  if (outdated || (left < 0 && feed !== 'Live')) return null;
  return Math.max(0, Math.floor(left / 60_000));
}
