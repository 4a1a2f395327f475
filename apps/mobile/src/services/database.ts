import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export type Database = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'withTransactionAsync'
>;

export const openDatabase: (file: string) => Promise<Database> = openDatabaseAsync;
