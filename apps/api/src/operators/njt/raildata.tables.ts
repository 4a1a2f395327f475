import { json, pgTable, text } from 'drizzle-orm/pg-core';
import type { RailDataUsage } from './usage';

/** RailData's daily limits belong to the account, so every backend counts in the same row. */
export const raildataAccounts = pgTable('raildata_accounts', {
  account: text().primaryKey(),
  usage: json().$type<RailDataUsage>().notNull(),
});
