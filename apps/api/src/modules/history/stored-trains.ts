import { and, desc, eq, getTableColumns, gt, gte, lte, sql } from 'drizzle-orm';
import type { DrizzleDatabase } from '../../common/database/connections';
import type { PackedTrain } from '../../domain/history/history-index';
import {
  emptyPackedRuns,
  RUNS_PER_TRAIN,
  upsertPackedRun,
  type PackedRuns,
} from '../../domain/history/packed-runs';
import { toPastRun } from '../../domain/history/past-run';
import type { RunRecord } from '../../domain/history/run-record';
import { groupBy } from '../../domain/group-by';
import { packedTrains, recordedRuns } from './history.tables';

export const { railway: railwayColumn, ...RECORD_COLUMNS } = getTableColumns(recordedRuns);

/** One train as the database holds it: older runs packed, and recent ones in full. */
export interface StoredTrain extends PackedTrain {
  recent: RunRecord[];
}

type PackedRow = typeof packedTrains.$inferSelect;

export interface TrainPageQuery {
  railway: string;
  /** The last train of the page before. */
  after: string;
  size: number;
}

/** `select distinct` would read every run. This takes one step in the primary key for each train. */
export async function listStoredTrainKeys(
  db: DrizzleDatabase,
  { railway, after, size }: TrainPageQuery,
): Promise<string[]> {
  const firstAfter = (train: unknown): unknown =>
    sql`(select train from ${recordedRuns} where railway = ${railway} and train > ${train} order by train limit 1)`;
  const rows = await db.select({ train: sql<string>`name` }).from(sql`(
    with recursive listed(name) as (
      select ${firstAfter(after)}
      union all select ${firstAfter(sql`name`)} from listed where name is not null
    ) select name from listed where name is not null limit ${size}) page`);
  return rows.map(({ train }) => train);
}

/** Each train's latest runs after its own date, newest first. */
export async function readRecordedRuns(
  db: DrizzleDatabase,
  railway: string,
  wanted: { name: string; after: string }[],
  runsEach: number,
): Promise<Map<string, RunRecord[]>> {
  const { train, serviceDate } = RECORD_COLUMNS;
  const runs = db
    .select(RECORD_COLUMNS)
    .from(recordedRuns)
    .where(and(eq(railwayColumn, railway), eq(train, sql`name`), gt(serviceDate, sql`after`)))
    .orderBy(desc(serviceDate))
    .limit(runsEach)
    .as('runs');
  const rows = await db
    .select({ run: runs._.selectedFields })
    .from(
      sql`json_to_recordset(${JSON.stringify(wanted)}::text::json) as wanted(name text, after date)`,
    )
    .crossJoinLateral(runs);
  return groupBy(
    rows.map(({ run }) => run).sort((a, b) => (a.serviceDate < b.serviceDate ? 1 : -1)),
    (run) => run.train,
  );
}

function fromRow({ stations, tracks, base64Values }: PackedRow): PackedRuns {
  // The copy has a buffer of its own, where `Buffer.from` would share a pooled one.
  const { buffer } = new Uint8Array(Buffer.from(base64Values, 'base64'));
  return { stations, tracks, values: new Int16Array(buffer) };
}

/** Reads a page of trains, and packs their runs before `recentFrom`. `repacked` is worth saving. */
export async function readStoredTrains(
  db: DrizzleDatabase,
  page: TrainPageQuery,
  recentFrom: string,
): Promise<{ trains: StoredTrain[]; repacked: PackedRow[]; runsRead: number }> {
  const { railway, after } = page;
  const names = await listStoredTrainKeys(db, page);
  if (names.length === 0) return { trains: [], repacked: [], runsRead: 0 };
  const rows = await db
    .select()
    .from(packedTrains)
    .where(
      and(
        eq(packedTrains.railway, railway),
        gte(packedTrains.train, after),
        lte(packedTrains.train, names.at(-1)!),
      ),
    );
  const packed = new Map(rows.map((row) => [row.train, row]));
  const wanted = names.map((name) => ({ name, after: packed.get(name)?.lastDate ?? '-infinity' }));
  const unpacked = await readRecordedRuns(db, railway, wanted, RUNS_PER_TRAIN);

  const repacked: PackedRow[] = [];
  const trains = names.map((train): StoredTrain => {
    const [row, records] = [packed.get(train), unpacked.get(train) ?? []];
    const older = records.filter(({ serviceDate }) => serviceDate < recentFrom);
    const runs = older
      .map(toPastRun)
      .reduce(upsertPackedRun, row ? fromRow(row) : emptyPackedRuns());
    const { number, lineId } = older[0] ?? row ?? records[0]!;
    if (older[0]) {
      const { stations, tracks, values } = runs;
      const base64Values = Buffer.from(values.buffer).toString('base64');
      const lastDate = older[0].serviceDate;
      repacked.push({ railway, train, number, lineId, lastDate, stations, tracks, base64Values });
    }
    return { train, number, lineId, runs, recent: records.slice(0, records.length - older.length) };
  });
  return { trains, repacked, runsRead: [...unpacked.values()].flat().length };
}

export async function savePackedTrains(db: DrizzleDatabase, rows: PackedRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insert(packedTrains)
    .values(rows)
    .onConflictDoUpdate({
      target: [packedTrains.railway, packedTrains.train],
      set: {
        number: sql`excluded.number`,
        lineId: sql`excluded.line_id`,
        lastDate: sql`excluded.last_date`,
        stations: sql`excluded.stations`,
        tracks: sql`excluded.tracks`,
        base64Values: sql`excluded.base64_values`,
      },
    });
}
