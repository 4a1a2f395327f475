import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export type Database = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'withTransactionAsync'
>;

export function openDatabase(file: string): Promise<Database> {
  return openDatabaseAsync(file);
}
