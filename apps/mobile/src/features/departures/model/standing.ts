import type { Freshness, StationCall } from '@rail/shared/calls/departures';
import { judgeCall } from '@rail/shared/rules/status';

/** A refresh every 30 s that takes its full timeout still comes sooner than this. */
const KEPT_AFTER_MS = 45_000;
const LIVE_CLAIMS_LAST_MS = 600_000;

/** How far the reply on screen can be trusted now. */
export interface Standing {
  /** It is no longer being refreshed, so trains may have come and gone. */
  kept: boolean;
  /** The server's verdict on the feed, lowered by the time that the reply has been kept. */
  feed: Freshness['feed'];
}

interface Receipt {
  receivedMs: number;
  /** It came from disk, the phone is offline, or the latest refresh failed. */
  cutOff: boolean;
}

export function standingOf(reply: Freshness, receipt: Receipt, nowMs: number): Standing {
  const kept = receipt.cutOff || Math.abs(nowMs - receipt.receivedMs) > KEPT_AFTER_MS;
  if (!kept || reply.feed === 'Timetable') return { kept, feed: reply.feed };
  const age = nowMs - (reply.updatedAt ? Date.parse(reply.updatedAt) : receipt.receivedMs);
  return { kept, feed: Math.abs(age) > LIVE_CLAIMS_LAST_MS ? 'Timetable' : 'Delayed' };
}

/**
 * What may still be said of a call. Boarding needs a live feed, and On time a recent one. A
 * cancellation or a long delay stays as the last thing known, since it seldom goes away.
 */
export function aged<Call extends StationCall>(call: Call, { feed }: Standing): Call {
  if (feed === 'Live' || call.status === 'Cancelled' || call.status === 'Departed') return call;
  const verdict = judgeCall({
    scheduledMs: Date.parse(call.scheduledAt),
    estimatedMs: call.estimatedAt === null ? null : Date.parse(call.estimatedAt),
    cancelled: false,
    departed: false,
    announcement: null,
  });
  return feed === 'Timetable' && verdict.status === 'OnTime'
    ? { ...call, status: 'Scheduled', delayMin: 0, estimatedAt: null }
    : { ...call, ...verdict };
}

/** The estimate, or the timetable's time where there is none. */
export function expectedAt(call: StationCall): string {
  return call.estimatedAt ?? call.scheduledAt;
}

/** Whole minutes to `at`, or null when no countdown can be vouched for. */
export function minutesUntil(at: string, { kept, feed }: Standing, nowMs: number): number | null {
  const left = Date.parse(at) - nowMs;
  // Only a live feed knows that a train whose time has passed is still to come.
  if (kept || (left < 0 && feed !== 'Live')) return null;
  return Math.max(0, Math.floor(left / 60_000));
}
