import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const quotaAllowances = pgTable('allowances', {
  /** A keyed hash of the limit's name and of whom it counts. */
  key: text().primaryKey(),
  spent: integer().notNull(),
  expiresAt: bigint({ mode: 'number' }).notNull(),
});
