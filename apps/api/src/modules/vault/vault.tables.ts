import { pgTable, text } from 'drizzle-orm/pg-core';

/** A keyed hash of nothing secret, which tells whether two processes have the same key. */
export const secretChecks = pgTable('secret_checks', {
  name: text().primaryKey(),
  value: text().notNull(),
});
