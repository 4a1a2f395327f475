import type { Database } from '@/platform/database';
import { ticketRecordFormat, type TicketRecord } from '../model/ticketFormats';

/** Entry N takes the file from `user_version` N to N + 1. Released entries never change. */
const MIGRATIONS = [
  `CREATE TABLE tickets (
    operator_ticket_id TEXT PRIMARY KEY NOT NULL,
    record TEXT NOT NULL,
    key_id TEXT,
    barcode TEXT
  )`,
];

interface EncryptedBarcode {
  keyId: string;
  /** Not a BLOB: on the web, expo-sqlite reads one from memory that the next row overwrites. */
  base64: string;
}

export interface TicketRow {
  record: TicketRecord;
  encrypted: EncryptedBarcode | null;
}

export interface StoredRows {
  rows: TicketRow[];
  /** The operator's ids of the rows that cannot be read. */
  damaged: string[];
}

interface Columns {
  operator_ticket_id: string;
  record: string;
  key_id: string | null;
  barcode: string | null;
}

/** On the web a failed query hides SQLite's reason, which only `execAsync` passes on. */
function select<Row>(db: Database, sql: string): Promise<Row[]> {
  return db.getAllAsync<Row>(sql).catch(async (failure) => {
    await db.execAsync(sql);
    throw failure;
  });
}

export async function migrate(db: Database): Promise<void> {
  const [pragma] = await select<{ user_version: number }>(db, 'PRAGMA user_version');
  const version = pragma!.user_version;
  if (version > MIGRATIONS.length) throw new Error('A newer app wrote the ticket database');
  for (const [step, sql] of MIGRATIONS.slice(version).entries()) {
    await db.withTransactionAsync(() =>
      db.execAsync(`${sql}; PRAGMA user_version = ${version + step + 1}`),
    );
  }
}

export async function readRows(db: Database): Promise<StoredRows> {
  const rows: TicketRow[] = [];
  const damaged: string[] = [];
  for (const columns of await select<Columns>(db, 'SELECT * FROM tickets')) {
    const { key_id: keyId, barcode: base64 } = columns;
    try {
      const stored = JSON.parse(columns.record);
      const record = ticketRecordFormat.parse(stored, stored.version ?? 1);
      rows.push({ record, encrypted: keyId && base64 ? { keyId, base64 } : null });
    } catch {
      damaged.push(columns.operator_ticket_id);
    }
  }
  return { rows, damaged };
}

/** Writes the rows in one transaction. Gives those that reached the disk, and why others did not. */
export async function writeRows<Row extends TicketRow>(
  db: Database,
  rows: Row[],
): Promise<{ written: Row[]; failures: unknown[] }> {
  const written: Row[] = [];
  const failures: unknown[] = [];
  const write = ({ record, encrypted }: Row): Promise<unknown> =>
    db.runAsync('INSERT OR REPLACE INTO tickets VALUES (?, ?, ?, ?)', [
      record.operatorTicketId,
      JSON.stringify({ ...record, version: ticketRecordFormat.version }),
      encrypted?.keyId ?? null,
      encrypted?.base64 ?? null,
    ]);
  try {
    await db.withTransactionAsync(async () => {
      for (const row of rows)
        await write(row).then(
          () => written.push(row),
          (failure) => failures.push(failure),
        );
    });
    return { written, failures };
  } catch (failure) {
    return { written: [], failures: [...failures, failure] };
  }
}

export function deleteRows(db: Database, operatorTicketIds: string[]): Promise<void> {
  return db.withTransactionAsync(async () => {
    for (const id of operatorTicketIds)
      await db.runAsync('DELETE FROM tickets WHERE operator_ticket_id = ?', [id]);
  });
}
