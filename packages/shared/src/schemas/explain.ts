import { z } from 'zod';
import { freshness, trainStatus } from './departures';
import { hintKind, hintReason } from './history';

export const TRIP_FACTS_LIMITS = {
  stops: 120,
  hints: 20,
  alerts: 5,
  name: 100,
  alert: 300,
} as const;

const name = z.string().max(TRIP_FACTS_LIMITS.name);
const count = z.int().min(0).max(10_000);

/** `HH:mm` on the operator's clock. With no date, it does not name one run. */
const clockTime = z.iso.time({ precision: -1 });

const stopFacts = z.strictObject({
  name,
  scheduled: clockTime,
  estimated: clockTime.nullable(),
  passed: z.boolean(),
  skipped: z.boolean(),
  /** The operator added this stop to today's run. */
  added: z.boolean(),
  track: name.nullable(),
  trackPredicted: z.boolean(),
  /** The stop that the screen features. */
  highlighted: z.boolean(),
  /** It counts as passed only because its time is over. */
  presumed: z.boolean().optional(),
  endsHere: z.boolean().optional(),
});
export type StopFacts = z.infer<typeof stopFacts>;

/** POST /v1/explain: what the screen shows. Any other field, such as an id, is refused. */
export const tripFacts = z.strictObject({
  destination: name,
  status: trainStatus,
  delayMin: count,
  /** The station at which `status` and `delayMin` apply. */
  statusAt: name.optional(),
  /** When the status was last reported, if it is no longer current. */
  lastKnownAt: clockTime.optional(),
  /** The rider reads times as `5:42 PM`. */
  hour12: z.boolean().optional(),
  feed: freshness.shape.feed,
  stops: z.array(stopFacts).max(TRIP_FACTS_LIMITS.stops),
  hints: z
    .array(
      z.strictObject({
        station: name,
        kind: hintKind,
        evidenceCount: count,
        runCount: count,
        reason: hintReason.strict().optional(),
      }),
    )
    .max(TRIP_FACTS_LIMITS.hints),
  alerts: z.array(z.string().max(TRIP_FACTS_LIMITS.alert)).max(TRIP_FACTS_LIMITS.alerts),
});
export type TripFacts = z.infer<typeof tripFacts>;

export const explainReply = z.object({ text: z.string() });
export type ExplainReply = z.infer<typeof explainReply>;
