import { Injectable } from '@nestjs/common';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import type { DrizzleDatabase } from '../../common/database/connections';
import { Database } from '../../common/database/database';
import {
  areRunRecordsEquivalent,
  mergeRunRecords,
  runIdOf,
  type RunRecord,
} from '../../domain/history/run-record';
import { SCORE_DECAY_FACTOR, Scorecard, type ScoreRow } from '../../domain/history/scorecard';
import { packedTrains, predictionScores, recordedRuns } from './history.tables';
import {
  listStoredTrainKeys,
  railwayColumn,
  readRecordedRuns,
  readStoredTrains,
  RECORD_COLUMNS,
  savePackedTrains,
  type StoredTrain,
  type TrainPageQuery,
} from './stored-trains';

const WRITERS_LOCK = 7_245_002;
/** The embedded database shares the request thread, so each read is kept to about this many runs. */
const RUNS_PER_READ = 400;
const TRAINS_PER_READ = { min: 10, max: 100 };

async function addScores(db: DrizzleDatabase, railway: string, rows: ScoreRow[]): Promise<void> {
  if (rows.length === 0) return;
  const { kind, pattern, right, total, strongRight, strongTotal, recentRight } = predictionScores;
  await db
    .insert(predictionScores)
    .values(rows.map((row) => ({ railway, ...row })))
    .onConflictDoUpdate({
      target: [predictionScores.railway, kind, pattern],
      set: {
        right: sql`${right} + excluded.right`,
        total: sql`${total} + excluded.total`,
        strongRight: sql`${strongRight} + excluded.strong_right`,
        strongTotal: sql`${strongTotal} + excluded.strong_total`,
        recentRight: sql`${recentRight} * ${SCORE_DECAY_FACTOR}::float8 ^ excluded.total + excluded.recent_right`,
      },
    });
}

async function saveRuns(db: DrizzleDatabase, railway: string, records: RunRecord[]): Promise<void> {
  await db
    .insert(recordedRuns)
    .values(records.map((record) => ({ railway, ...record })))
    .onConflictDoUpdate({
      target: [railwayColumn, RECORD_COLUMNS.train, RECORD_COLUMNS.serviceDate],
      set: {
        seenAt: sql`excluded.seen_at`,
        cancelled: sql`excluded.cancelled`,
        stops: sql`excluded.stops`,
        lineId: sql`excluded.line_id`,
        directionId: sql`excluded.direction_id`,
        predictions: sql`excluded.predictions`,
      },
    });
  // A backfill can change runs that are packed already. Those trains are packed again when read.
  const [earliest] = records.map(({ serviceDate }) => serviceDate).sort();
  const trains = records.map(({ train }) => train);
  await db
    .delete(packedTrains)
    .where(
      and(
        eq(packedTrains.railway, railway),
        inArray(packedTrains.train, trains),
        gte(packedTrains.lastDate, earliest!),
      ),
    );
}

@Injectable()
export class HistoryRepository {
  constructor(private readonly database: Database) {}

  /** Merges records into the stored ones, all or none. Returns how many rows changed. */
  merge(railway: string, records: RunRecord[]): Promise<number> {
    const among = and(
      eq(railwayColumn, railway),
      inArray(RECORD_COLUMNS.serviceDate, [...new Set(records.map((it) => it.serviceDate))]),
      inArray(RECORD_COLUMNS.train, [...new Set(records.map((it) => it.train))]),
    );
    return this.asOnlyWriter(async (tx) => {
      const rows = await tx.select(RECORD_COLUMNS).from(recordedRuns).where(among);
      const stored = new Map(rows.map((row) => [runIdOf(row), row]));
      const newScores = new Scorecard();
      const changed = records.flatMap((record) => {
        const known = stored.get(runIdOf(record));
        if (!known?.predictions) newScores.add(record.predictions ?? []);
        const merged = known ? mergeRunRecords(known, record) : record;
        return known && areRunRecordsEquivalent(known, merged) ? [] : merged;
      });
      if (changed.length > 0) await saveRuns(tx, railway, changed);
      await addScores(tx, railway, newScores.rows);
      return changed.length;
    });
  }

  /** Every train, a page at a time, with its runs from `recentFrom` on in full. */
  async *trains(railway: string, recentFrom: string): AsyncGenerator<StoredTrain[]> {
    const { min, max } = TRAINS_PER_READ;
    for (let page = { railway, after: '', size: min }; ;) {
      const { trains, runsRead } = await this.readAndPack(page, recentFrom);
      yield trains;
      if (trains.length < page.size) return;
      const size = Math.floor((page.size * RUNS_PER_READ) / Math.max(1, runsRead));
      page = { railway, after: trains.at(-1)!.train, size: Math.max(min, Math.min(max, size)) };
    }
  }

  /** Each train's latest runs in full, newest first. */
  async *recordsByTrain(railway: string, runsEach: number): AsyncGenerator<RunRecord[]> {
    const page = { railway, after: '', size: Number.MAX_SAFE_INTEGER };
    for (const name of await this.database.run((db) => listStoredTrainKeys(db, page))) {
      const wanted = [{ name, after: '-infinity' }];
      yield* (
        await this.database.run((db) => readRecordedRuns(db, railway, wanted, runsEach))
      ).values();
    }
  }

  async scorecard(railway: string): Promise<Scorecard> {
    const rows = await this.database.run((db) =>
      db.select().from(predictionScores).where(eq(predictionScores.railway, railway)),
    );
    return new Scorecard(rows);
  }

  deleteBefore(railway: string, serviceDate: string): Promise<void> {
    return this.asOnlyWriter(async (tx) => {
      await tx
        .delete(recordedRuns)
        .where(and(eq(railwayColumn, railway), lt(RECORD_COLUMNS.serviceDate, serviceDate)));
      await tx
        .delete(packedTrains)
        .where(and(eq(packedTrains.railway, railway), lt(packedTrains.lastDate, serviceDate)));
    });
  }

  private async readAndPack(
    page: TrainPageQuery,
    recentFrom: string,
  ): ReturnType<typeof readStoredTrains> {
    let read: Awaited<ReturnType<typeof readStoredTrains>> | undefined;
    await this.asOnlyWriter(async (tx) => {
      read = await readStoredTrains(tx, page, recentFrom);
      await savePackedTrains(tx, read.repacked);
    }).catch((error: unknown) => {
      // On a full disk the cache cannot be saved, but what was read is still good.
      if (!read) throw error;
    });
    return read!;
  }

  /** Two backends take turns, or one could overwrite what the other has just added. */
  private asOnlyWriter<T>(work: (tx: DrizzleDatabase) => Promise<T>): Promise<T> {
    return this.database.run((db) =>
      db.transaction(async (tx) => {
        await tx.execute(sql`select pg_advisory_xact_lock(${WRITERS_LOCK})`);
        return work(tx);
      }),
    );
  }
}
