import type { TrackHistoryRow, TrackSpread } from '@rail/shared/schemas/history';
import { expectedDeparture } from '../runs/progress';
import type { StopTime } from '../runs/run';
import { atStation, outcomeOf, type RunRecord } from './run-record';

const RUNS_COUNTED = 20;
/** One run would read as 100%. */
const RUNS_NEEDED = 10;
const SHARE_NEEDED = 0.6;
/** Two trains this close in time cannot share a track. */
const CLEARANCE_MS = 5 * 60_000;
/** A train stands at its first stop for at least this long before it leaves. */
const BOARDING_MS = 5 * 60_000;

/** The tracks that one train used at one station, newest first, and how often each. */
export interface TrackLog {
  rows: TrackHistoryRow[];
  counts: TrackSpread['counts'];
}

export interface TrackPrediction {
  track: string;
  confidence: number;
}

/** Most used first; of equals, the one met first. */
export function countTracks(rows: readonly { track: string }[]): TrackSpread['counts'] {
  const counts = new Map<string, number>();
  for (const { track } of rows) counts.set(track, (counts.get(track) ?? 0) + 1);
  return [...counts].map(([track, count]) => ({ track, count })).sort((a, b) => b.count - a.count);
}

/** `records` are one train's, newest first. */
export function trackLogAt(records: readonly RunRecord[], stationId: string): TrackLog {
  const rows = records
    .flatMap(({ number, serviceDate, cancelled, stops }): TrackHistoryRow[] => {
      const stop = stops.find(atStation(stationId));
      if (cancelled || !stop?.track || outcomeOf(stop) === 'skipped') return [];
      return [{ tripNumber: number, stationId, date: serviceDate, track: stop.track }];
    })
    .slice(0, RUNS_COUNTED);
  return { rows, counts: countTracks(rows) };
}

export function predictTrackFrom({ rows, counts: [top] }: TrackLog): TrackPrediction | null {
  if (!top || rows.length < RUNS_NEEDED) return null;
  const confidence = top.count / rows.length;
  return confidence >= SHARE_NEEDED ? { track: top.track, confidence } : null;
}

/** The time for which a train takes up a platform. */
export interface TrackOccupancy {
  from: number;
  until: number;
}

export function occupancyOf(stopTime: StopTime, isFirstStop: boolean): TrackOccupancy {
  const until = expectedDeparture(stopTime);
  const standing = Math.max(stopTime.departure - stopTime.arrival, isFirstStop ? BOARDING_MS : 0);
  return { from: until - standing, until };
}

export function overlaps(a: TrackOccupancy, b: TrackOccupancy): boolean {
  return a.from <= b.until + CLEARANCE_MS && b.from <= a.until + CLEARANCE_MS;
}
