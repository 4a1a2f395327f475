import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/accounts.tables';

export const backups = pgTable('backups', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  /** Encrypted on the phone, under a key that the server never sees. Null once deleted. */
  ciphertext: text(),
  /** Counts on through a deletion, so that an old version never matches a new backup. */
  version: integer().notNull(),
});
