import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, gte, inArray, lt, sql } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import { mergeRecords, hasSameFacts, type RunRecord } from '../../domain/history/run-record';
import { recordedRuns } from './history.tables';

const { railway: railwayColumn, ...RECORD } = getTableColumns(recordedRuns);
const WRITERS_LOCK = 7_245_002;

export const recordKey = ({ serviceDate, train }: RunRecord): string => serviceDate + train;

@Injectable()
export class HistoryRepository {
  constructor(private readonly database: Database) {}

  /** Merges records into the stored ones, all or none. Returns how many rows changed. */
  merge(railway: string, records: RunRecord[]): Promise<number> {
    const among = and(
      eq(railwayColumn, railway),
      inArray(RECORD.serviceDate, [...new Set(records.map((it) => it.serviceDate))]),
      inArray(RECORD.train, [...new Set(records.map((it) => it.train))]),
    );
    return this.database.run((db) =>
      db.transaction(async (tx) => {
        // Two backends take turns, or one could overwrite what the other has just added.
        await tx.execute(sql`select pg_advisory_xact_lock(${WRITERS_LOCK})`);
        const rows = await tx.select(RECORD).from(recordedRuns).where(among);
        const stored = new Map(rows.map((row) => [recordKey(row), row]));
        const changed = records.flatMap((record) => {
          const known = stored.get(recordKey(record));
          const merged = known ? mergeRecords(known, record) : record;
          return known && hasSameFacts(known, merged) ? [] : { railway, ...merged };
        });
        if (changed.length === 0) return 0;
        await tx
          .insert(recordedRuns)
          .values(changed)
          .onConflictDoUpdate({
            target: [railwayColumn, RECORD.train, RECORD.serviceDate],
            set: {
              seenAt: sql`excluded.seen_at`,
              cancelled: sql`excluded.cancelled`,
              stops: sql`excluded.stops`,
            },
          });
        return changed.length;
      }),
    );
  }

  /** Each train's latest runs since a date, newest first. A query a train keeps each one short. */
  async *trains(railway: string, since: string, runsEach: number): AsyncGenerator<RunRecord[]> {
    const recent = and(eq(railwayColumn, railway), gte(RECORD.serviceDate, since));
    const trains = await this.database.run((db) =>
      db.selectDistinct({ train: RECORD.train }).from(recordedRuns).where(recent),
    );
    for (const { train } of trains) {
      yield await this.database.run((db) =>
        db
          .select(RECORD)
          .from(recordedRuns)
          .where(and(recent, eq(RECORD.train, train)))
          .orderBy(desc(RECORD.serviceDate))
          .limit(runsEach),
      );
    }
  }

  async deleteBefore(railway: string, serviceDate: string): Promise<void> {
    const old = and(eq(railwayColumn, railway), lt(RECORD.serviceDate, serviceDate));
    await this.database.run((db) => db.delete(recordedRuns).where(old));
  }
}
