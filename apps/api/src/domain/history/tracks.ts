import type { TrackUsage } from '@rail/shared/schemas/history';
import { expectedDeparture } from '../runs/progress';
import type { StopTime } from '../runs/run';
import type { PastStop } from './past-run';

const RUNS_COUNTED = 20;
/** One run would read as 100%. */
const RUNS_NEEDED = 10;
const SHARE_NEEDED = 0.6;
/** Two trains this close in time cannot share a track. */
const CLEARANCE_MS = 5 * 60_000;
/** A train stands at its first stop for at least this long before it leaves. */
const BOARDING_MS = 5 * 60_000;

export interface TrackPrediction {
  track: string;
  confidence: number;
}

type TrackedStop = PastStop & { track: string };

/** Most used first; of equals, the one met first. */
export function countVisitsByTrack(visits: readonly { track: string }[]): TrackUsage['counts'] {
  const counts = new Map<string, number>();
  for (const { track } of visits) counts.set(track, (counts.get(track) ?? 0) + 1);
  return [...counts].map(([track, count]) => ({ track, count })).sort((a, b) => b.count - a.count);
}

/** Of one train's visits to a station, newest first, the last 20 with a posted track. */
export function recentVisitsWithTrack(visits: readonly PastStop[]): TrackedStop[] {
  return visits
    .filter((visit): visit is TrackedStop => Boolean(visit.track) && visit.outcome !== 'skipped')
    .slice(0, RUNS_COUNTED);
}

/** The most used of the last 20 tracks, unless today's `plannedTrack` puts those runs in doubt. */
export function predictTrackFrom(
  visits: readonly PastStop[],
  plannedTrack?: string,
): TrackPrediction | null {
  const tracked = recentVisitsWithTrack(visits);
  if (tracked.length < RUNS_NEEDED) return null;
  const { track, count } = countVisitsByTrack(tracked)[0]!;

  const hasOtherPlan = (visit: PastStop): boolean =>
    Boolean(plannedTrack && visit.plannedTrack && visit.plannedTrack !== plannedTrack);
  const supporting = tracked.filter((visit) => visit.track === track && !hasOtherPlan(visit));
  // Some feeds name a track only when it differs from the plan, so the runs with none count too.
  const since = tracked[RUNS_COUNTED - 1]?.serviceDate ?? '';
  const untracked =
    plannedTrack && plannedTrack !== track
      ? visits.filter((it) => !it.track && it.outcome === 'served' && it.serviceDate >= since)
      : [];
  const share = supporting.length / (tracked.length + untracked.length);
  return share >= SHARE_NEEDED ? { track, confidence: count / tracked.length } : null;
}

/** The time for which a train takes up a platform. */
export interface TrackOccupancy {
  from: number;
  until: number;
}

export function trackOccupancyOf(stopTime: StopTime, isFirstStop: boolean): TrackOccupancy {
  const until = expectedDeparture(stopTime);
  const dwellMs = Math.max(stopTime.departure - stopTime.arrival, isFirstStop ? BOARDING_MS : 0);
  return { from: until - dwellMs, until };
}

export function occupanciesOverlap(a: TrackOccupancy, b: TrackOccupancy): boolean {
  return a.from <= b.until + CLEARANCE_MS && b.from <= a.until + CLEARANCE_MS;
}
