import { z } from 'zod';
import { calendarDate } from './envelope';

export const hintKind = z.enum(['MaySkip', 'MayAdd']);
export type HintKind = z.infer<typeof hintKind>;

export const stopChangeHint = z.object({
  tripId: z.string(),
  stationId: z.string(),
  kind: hintKind,
  evidenceCount: z.number(),
  confidence: z.number(),
  /** MaySkip: the `seq` of that stop. MayAdd: the `seq` of the official stop just before it. */
  seq: z.number(),
  /** The runs that were counted, newest first. */
  runs: z.array(
    z.object({ date: calendarDate, outcome: z.enum(['Served', 'Skipped', 'Unknown']) }),
  ),
});
export type StopChangeHint = z.infer<typeof stopChangeHint>;

export const trackHistoryRow = z.object({
  tripNumber: z.string(),
  stationId: z.string(),
  date: calendarDate,
  track: z.string(),
});
export type TrackHistoryRow = z.infer<typeof trackHistoryRow>;

/** Most used first. */
const trackCounts = z.array(z.object({ track: z.string(), count: z.number() }));

/** The tracks that a train used at one station over its last `runs` runs, 20 at most. */
export const trackSpread = z.object({
  stationId: z.string(),
  runs: z.number(),
  counts: trackCounts,
});
export type TrackSpread = z.infer<typeof trackSpread>;

/** GET /v1/stations/{id}/insights */
export const insightsReply = z.object({
  trains: z.array(
    z.object({
      tripNumber: z.string(),
      /** The sample size. */
      runs: z.number(),
      medianDelayMin: z.number(),
      lateRuns: z.number(),
    }),
  ),
  tracks: trackCounts,
});
export type InsightsReply = z.infer<typeof insightsReply>;
