import { z } from 'zod';
import { calendarDate, isoInstant } from './envelope';

export const hintKind = z.enum(['MaySkip', 'MayAdd']);
export type HintKind = z.infer<typeof hintKind>;

const stopOutcome = z.enum(['Served', 'Skipped', 'Unknown']);
export type StopOutcome = z.infer<typeof stopOutcome>;

/**
 * A hint's main evidence. `Trains`: the last `count` trains of its line and direction showed the
 * change. `Runs`: the train itself did, on `count` of its last `total` runs.
 */
export const hintReason = z.object({
  basis: z.enum(['Trains', 'Runs']),
  count: z.number(),
  total: z.number(),
});
export type HintReason = z.infer<typeof hintReason>;

/** Of `total` predictions with a known outcome, how many came true. */
const score = z.object({ right: z.number(), total: z.number() });
export type PredictionScore = z.infer<typeof score>;

const recentTrain = z.object({
  tripNumber: z.string(),
  scheduledAt: isoInstant,
  outcome: stopOutcome,
});
export type RecentTrain = z.infer<typeof recentTrain>;

/** The backend sends every field. The optional ones are absent from replies stored by 0.2.0. */
export const stopChangeHint = z.object({
  tripId: z.string(),
  stationId: z.string(),
  kind: hintKind,
  /** How many of `runs` show the change. Under 3 when today's trains raised the hint. */
  evidenceCount: z.number(),
  /** The chance that the hint comes true. */
  confidence: z.number(),
  /** MaySkip: the `seq` of that stop. MayAdd: the `seq` of the official stop just before it. */
  seq: z.number(),
  /** The train's own last runs, newest first. */
  runs: z.array(z.object({ date: calendarDate, outcome: stopOutcome })),
  /** About when the train reaches the station. Never an official time. */
  aroundAt: isoInstant.optional(),
  reason: hintReason.optional(),
  /** The last trains of the same line and direction at the station, newest first. */
  trains: z.array(recentTrain).optional(),
  /** The same in the other direction. */
  oppositeTrains: z.array(recentTrain).optional(),
  /** How hints with the same evidence have come out here. Null until there are enough. */
  score: score.nullable().optional(),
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
export const trackUsage = z.object({
  stationId: z.string(),
  runs: z.number(),
  counts: trackCounts,
});
export type TrackUsage = z.infer<typeof trackUsage>;

/** GET /v1/stations/{id}/insights */
export const insightsReply = z.object({
  trains: z.array(
    z.object({
      tripNumber: z.string(),
      /** Its timetable time at the station, as `HH:mm`. */
      time: z.string().optional(),
      destination: z.string().nullable().optional(),
      lineId: z.string().nullable().optional(),
      /** The sample size. */
      runs: z.number(),
      medianDelayMin: z.number(),
      lateRuns: z.number(),
    }),
  ),
  tracks: trackCounts,
});
export type InsightsReply = z.infer<typeof insightsReply>;

/** GET /v1/scorecard: how this deployment's hints and predicted tracks have come out. */
export const scorecardReply = z.object({
  hints: z.array(
    z.object({
      kind: hintKind,
      strong: score,
      weak: score,
      patterns: z.array(score.extend({ pattern: z.string() })),
    }),
  ),
  tracks: score,
});
export type ScorecardReply = z.infer<typeof scorecardReply>;
