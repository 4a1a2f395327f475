import type { Freshness, StopTimeReply } from '@rail/shared/schemas/departures';
import { computeStatus } from '@rail/shared/rules/status';

/** A refresh every 30 s that takes its full timeout still comes sooner than this. */
const STALE_AFTER_MS = 45_000;
const LIVE_STATUS_TTL_MS = 600_000;

/** How far the reply on screen can be trusted now. */
export interface Staleness {
  /** It is no longer being refreshed, so trains may have come and gone. */
  kept: boolean;
  /** The server's verdict on the feed, lowered by the time that the reply has been kept. */
  feed: Freshness['feed'];
}

interface FetchInfo {
  receivedMs: number;
  /** It came from disk, the phone is offline, or the latest refresh failed. */
  cutOff: boolean;
}

export function stalenessOf(reply: Freshness, fetchInfo: FetchInfo, nowMs: number): Staleness {
  const kept = fetchInfo.cutOff || Math.abs(nowMs - fetchInfo.receivedMs) > STALE_AFTER_MS;
  if (!kept || reply.feed === 'Timetable') return { kept, feed: reply.feed };
  const age = nowMs - (reply.updatedAt ? Date.parse(reply.updatedAt) : fetchInfo.receivedMs);
  return { kept, feed: Math.abs(age) > LIVE_STATUS_TTL_MS ? 'Timetable' : 'Delayed' };
}

/**
 * What may still be said of a call. Boarding needs a live feed, and On time a recent one. A
 * cancellation or a long delay stays as the last thing known, since it seldom goes away.
 */
export function withoutStaleStatus<Stop extends StopTimeReply>(
  stopTime: Stop,
  { feed }: Staleness,
): Stop {
  if (feed === 'Live' || stopTime.status === 'Cancelled' || stopTime.status === 'Departed')
    return stopTime;
  const verdict = computeStatus({
    scheduledMs: Date.parse(stopTime.scheduledAt),
    estimatedMs: stopTime.estimatedAt === null ? null : Date.parse(stopTime.estimatedAt),
    cancelled: false,
    departed: false,
    announcement: null,
  });
  return feed === 'Timetable' && verdict.status === 'OnTime'
    ? { ...stopTime, status: 'Scheduled', delayMin: 0, estimatedAt: null }
    : { ...stopTime, ...verdict };
}

/** The estimate, or the timetable's time where there is none. */
export function expectedAt(stopTime: StopTimeReply): string {
  return stopTime.estimatedAt ?? stopTime.scheduledAt;
}

/** Whole minutes to `at`, or null when no countdown can be vouched for. */
export function minutesUntil(at: string, { kept, feed }: Staleness, nowMs: number): number | null {
  const left = Date.parse(at) - nowMs;
  // Only a live feed knows that a train whose time has passed is still to come.
  if (kept || (left < 0 && feed !== 'Live')) return null;
  return Math.max(0, Math.floor(left / 60_000));
}
