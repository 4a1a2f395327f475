import type { SQLiteDatabase } from 'expo-sqlite';

export type Database = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'withTransactionAsync'
>;

/** The library is fetched apart, so that a browser's first board does not wait for it. */
export async function openDatabase(file: string): Promise<Database> {
  const { openDatabaseAsync } = await import('expo-sqlite');
  return openDatabaseAsync(file);
}
