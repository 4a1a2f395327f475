import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js/dist/sql-wasm.js';

/** `files` holds what is committed. A statement fails when `fails(sql, values)` says so, with `failure`. */
export const newDisk = () => ({ files: new Map(), fails: () => false, connection: undefined });

/** The part of expo-sqlite that the app uses, on real SQLite. Opening ends the last connection. */
export async function openOn(disk, file) {
  const { Database } = await (globalThis.sqliteEngine ??= initSqlJs({
    wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  }));
  disk.connection?.close();
  const db = (disk.connection = new Database(disk.files.get(file)?.slice()));
  let inTransaction = false;

  const statement =
    (work, { writes }) =>
    async (sql, values) => {
      if (disk.connection !== db) return new Promise(() => {});
      if (disk.fails(sql, values)) throw new Error(disk.failure ?? 'database or disk is full');
      const result = work(sql, values);
      inTransaction = sql === 'BEGIN' || (inTransaction && !/^(COMMIT|ROLLBACK)$/.test(sql));
      if (writes && !inTransaction) disk.files.set(file, db.export());
      return result;
    };
  const run = statement((sql, values) => void db.run(sql, values), { writes: true });
  const rowsOf = (sql) =>
    db
      .exec(sql)
      .flatMap(({ columns, values }) =>
        values.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]]))),
      );

  return {
    execAsync: run,
    runAsync: run,
    getAllAsync: statement(rowsOf, { writes: false }),
    async withTransactionAsync(task) {
      try {
        await run('BEGIN');
        await task();
        await run('COMMIT');
      } catch (error) {
        await run('ROLLBACK');
        throw error;
      }
    },
  };
}
