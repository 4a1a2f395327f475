import { bigint, boolean, date, index, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { RecordedStop } from '../../domain/history/run-record';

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
  },
  (table) => [
    primaryKey({ columns: [table.railway, table.train, table.serviceDate] }),
    index('recorded_runs_by_date').on(table.railway, table.serviceDate),
  ],
);
