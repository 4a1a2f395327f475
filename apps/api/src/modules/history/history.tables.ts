import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import type { RecordedStop } from '../../domain/history/run-record';
import type { ScoredPrediction, ScoreRow } from '../../domain/history/scorecard';

/** One row for each run. Stops are only ever read with their run, so they are one value. */
export const recordedRuns = pgTable(
  'recorded_runs',
  {
    railway: text().notNull(),
    train: text().notNull(),
    number: text().notNull(),
    serviceDate: date().notNull(),
    seenAt: bigint({ mode: 'number' }).notNull(),
    cancelled: boolean().notNull(),
    stops: json().$type<RecordedStop[]>().notNull(),
    lineId: text(),
    directionId: integer(),
    predictions: json().$type<ScoredPrediction[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.railway, table.train, table.serviceDate] }),
    index('recorded_runs_by_date').on(table.railway, table.serviceDate),
  ],
);

/**
 * A cache that makes the start quick: each train's last runs up to `lastDate`, as `PackedRuns`.
 * A missing row is rebuilt from `recorded_runs`, so a change of format only has to empty it.
 */
export const packedTrains = pgTable(
  'packed_trains',
  {
    railway: text().notNull(),
    train: text().notNull(),
    number: text().notNull(),
    lineId: text(),
    lastDate: date().notNull(),
    stations: json().$type<string[]>().notNull(),
    tracks: json().$type<string[]>().notNull(),
    base64Values: text('base64_values').notNull(),
  },
  (table) => [primaryKey({ columns: [table.railway, table.train] })],
);

/** The totals of `recorded_runs.predictions`. They outlast the runs. */
export const predictionScores = pgTable(
  'prediction_scores',
  {
    railway: text().notNull(),
    kind: text().$type<ScoreRow['kind']>().notNull(),
    pattern: text().notNull(),
    right: bigint({ mode: 'number' }).notNull(),
    total: bigint({ mode: 'number' }).notNull(),
    strongRight: bigint({ mode: 'number' }).notNull(),
    strongTotal: bigint({ mode: 'number' }).notNull(),
    recentRight: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.railway, table.kind, table.pattern] })],
);
